import type { Wording } from '@tandem/domain/common/faults'
import { parseOrRefuse, Refusal } from '@tandem/domain/common/refusal'
import { Change, CHANGED_ELSEWHERE } from '@tandem/domain/notebook/changes'
import { transaction } from '../../lib/database/transaction'
import { announceChange, userRoom } from '../../lib/live'
import { lockActiveLearner } from '../users/users'
import { openEditor } from './editor'
import { requireNotebookBookmark } from './read'
import { addReceipts, findReceipts } from './receipts'

interface RefusedChange {
  id: string
  message: Wording
  fields?: string[]
}

/** Applies changes in order, each once however often it is sent. Gives those that were refused. */
export function changeNotebook(
  userId: string,
  sent: { id: string }[],
  bookmark?: string,
): Promise<{ refused: RefusedChange[] }> {
  return transaction(async () => {
    await lockActiveLearner(userId, 'refusals.access.notActive')
    await requireNotebookBookmark(userId, bookmark)

    const refused: RefusedChange[] = []
    async function attempt(id: string, work: () => unknown) {
      try {
        await work()
      } catch (error) {
        if (!(error instanceof Refusal)) throw error
        refused.push({ id, message: error.wording })
      }
    }

    const changes: Change[] = []
    for (const each of sent) await attempt(each.id, () => changes.push(parseOrRefuse(Change, each)))
    const seen = await findReceipts(
      userId,
      changes.map(({ id }) => id),
    )
    const editor = await openEditor(userId, changes)
    const applied: string[] = []
    for (const change of changes) {
      if (seen.has(change.id)) continue
      seen.add(change.id)
      await attempt(change.id, async () => {
        const fields = await editor.apply(change)
        // With no receipt, a repeat is told of the same conflict.
        if (fields.length > 0) refused.push({ id: change.id, message: CHANGED_ELSEWHERE, fields })
        else applied.push(change.id)
      })
    }

    await editor.save()
    await addReceipts(userId, applied)
    if (applied.length > 0 || refused.some(({ fields }) => fields)) announceChange([userRoom(userId)], 'notebook')
    return { refused }
  })
}
