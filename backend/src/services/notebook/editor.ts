import { Refusal } from '@tandem/domain/common/refusal'
import {
  applyChange,
  conflictsOf,
  fingerprintOf,
  targetOf,
  typedTextOf,
  type Change,
} from '@tandem/domain/notebook/changes'
import { requireBelowLimit, type ItemKind, type StoredItem } from '@tandem/domain/notebook/items'
import { findOwnCall } from '../calls/own-calls'
import { findOwnMeeting } from '../meetings/own-meetings'
import { countItems, deleteWordsOf, findItems, findWordsOf, writeItems } from './items'

const listIdOf = (item: StoredItem | undefined) => (item?.kind === 'word' ? item.listId : undefined)

/** A journal entry can be linked only to a call or a meeting of its author. */
async function requireOwnLinks(userId: string, written?: StoredItem, current?: StoredItem): Promise<void> {
  if (written?.kind !== 'journal') return
  const { callSessionId: callId, meetingId } = written
  const before = current?.kind === 'journal' ? current : undefined
  if (callId && callId !== before?.callSessionId && !(await findOwnCall(userId, callId)))
    throw new Refusal('invalid', 'refusals.notebook.foreignCall')
  if (meetingId && meetingId !== before?.meetingId && !(await findOwnMeeting(userId, meetingId)))
    throw new Refusal('invalid', 'refusals.meetings.notFound')
}

/** Applies one request's changes in memory, so that they take a few queries in all. */
export async function openEditor(userId: string, changes: Change[]) {
  const ids = changes.flatMap((change) => [
    targetOf(change),
    (change.action === 'create' && listIdOf(change.item)) || change.id,
  ])
  const items = await findItems(userId, ids)
  const unsaved = new Map<string, StoredItem>()
  const counts = new Map<ItemKind, number>()

  async function save() {
    await writeItems(userId, [...unsaved.values()])
    unsaved.clear()
  }

  async function makeRoomFor(kind: ItemKind) {
    if (!counts.has(kind)) await save()
    const count = counts.get(kind) ?? (await countItems(userId, kind))
    counts.set(kind, count)
    requireBelowLimit(kind, count)
    counts.set(kind, count + 1)
  }

  /** The list's deletion is saved first, so that its revision is above those of the deleted words. */
  async function emptyList(listId: string) {
    await save()
    await deleteWordsOf(userId, listId)
    for (const item of items.values()) if (listIdOf(item) === listId) items.delete(item.id)
  }

  async function requireAllSeen(item: StoredItem, seen: Set<number>) {
    if (item.kind === 'deleted') return
    if (item.kind === 'list') await save()
    const going = item.kind === 'list' ? [item, ...(await findWordsOf(userId, item.id))] : [item]
    if (going.every((each) => seen.has(fingerprintOf(each)))) return
    throw new Refusal('conflict', 'refusals.notebook.unseenText')
  }

  /** Gives the fields of an edit that were left as they are. Rejects with a Refusal, and then nothing has changed. */
  async function apply(change: Change): Promise<string[]> {
    const current = items.get(targetOf(change))
    if (current && change.action === 'delete' && change.seen) await requireAllSeen(current, new Set(change.seen))
    const written = applyChange(current, change)
    // An edit of a deleted item is ignored, unless it holds typed text that would be lost.
    if (change.action === 'edit' && written.length === 0 && typedTextOf(change)) {
      throw new Refusal('not_found', 'refusals.notebook.itemGone')
    }
    await requireOwnLinks(userId, written[0], current)
    for (const item of written) {
      if (item.kind === 'deleted' || item.id === current?.id) continue
      if (item.kind === 'word' && items.get(item.listId)?.kind !== 'list') {
        throw new Refusal('not_found', 'refusals.notebook.listGone')
      }
      if (items.has(item.id)) throw new Refusal('conflict', 'refusals.notebook.idTaken')
      await makeRoomFor(item.kind)
    }
    for (const item of written) {
      items.set(item.id, item)
      unsaved.set(item.id, item)
    }
    if (change.action === 'delete') {
      counts.clear()
      if (current?.kind === 'list') await emptyList(current.id)
    }
    return conflictsOf(current, change)
  }

  return { apply, save }
}
