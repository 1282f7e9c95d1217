import { setImmediate as yieldToOthers } from 'node:timers/promises'
import { inChunks } from '../../lib/collections'

/** Learners are read this many at a time, which takes a few milliseconds. */
export const READ_BATCH = 400
/** Proposals are written this many to a transaction, during which a message cannot be stored in SQLite. */
export const PAIR_BATCH = 150

/** SQLite answers on the server's one thread, so long work has to let chat through between its steps. */
export async function inBatches<Item, Result>(
  items: Item[],
  size: number,
  work: (batch: Item[], fractionDone: number) => Promise<Result> | Result,
): Promise<Result[]> {
  const results: Result[] = []
  for (const [index, batch] of inChunks(items, size).entries()) {
    if (index > 0) await yieldToOthers()
    results.push(await work(batch, (index * size) / items.length))
  }
  return results
}
