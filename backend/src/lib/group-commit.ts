import { Refusal } from '@tandem/domain/common/refusal'
import { inChunks } from './collections'
import { isOutage, isRejectedRow } from './database/errors'
import { isInTransaction } from './database/transaction-scope'
import { logFailure } from './log'

interface Waiting<Item, Result> {
  item: Item
  resolve: (result: Result) => void
  reject: (error: unknown) => void
}

const LARGEST_GROUP = 400

/** Unlike an outage this is final, so that no outbox repeats the item for ever. */
function refuseRow(error: unknown): Refusal {
  logFailure('storing a row', error)
  return new Refusal('conflict', 'refusals.server.notStored')
}

/**
 * Gathers the items that arrive while a group is being committed into the next group, in arrival order,
 * so that one disk sync serves them all. `commit` is one transaction, and gives a result or an error for each item.
 */
export function groupCommit<Item, Result>(
  commit: (items: Item[]) => Promise<(Result | Error)[]>,
): (item: Item) => Promise<Result> {
  const waiting: Waiting<Item, Result>[] = []
  let busy = false

  async function settle(group: Waiting<Item, Result>[]): Promise<void> {
    try {
      const results = await commit(group.map(({ item }) => item))
      results.forEach((result, index) => {
        if (result instanceof Error) group[index]!.reject(result)
        else group[index]!.resolve(result)
      })
    } catch (error) {
      // One item may have spoilt the commit. Halving finds it, and stores the others.
      if (group.length > 1 && !isOutage(error)) {
        for (const half of inChunks(group, Math.ceil(group.length / 2))) await settle(half)
      } else {
        for (const { reject } of group) reject(isRejectedRow(error) ? refuseRow(error) : error)
      }
    }
  }

  async function commitNextGroup() {
    await settle(waiting.splice(0, LARGEST_GROUP))
    busy = waiting.length > 0
    if (busy) setImmediate(commitNextGroup)
  }

  return (item) =>
    new Promise((resolve, reject) => {
      // A caller's own transaction must not take in other people's items, nor wait for a group that waits for it.
      if (isInTransaction()) return void settle([{ item, resolve, reject }])
      waiting.push({ item, resolve, reject })
      if (!busy) setImmediate(commitNextGroup)
      busy = true
    })
}
