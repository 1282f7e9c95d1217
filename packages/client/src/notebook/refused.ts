import type { Wording } from '@tandem/domain/common/faults'
import {
  applyChange,
  editFrom,
  fingerprintOf,
  pickFields,
  targetOf,
  type Change,
} from '@tandem/domain/notebook/changes'
import type { NotebookItem } from '@tandem/domain/notebook/items'
import type { ServerCopy } from './server-copy'
import type { QueuedChange } from './queue'
import { findItem, type NotebookView } from './view'

/** What the device keeps of a change that the server has refused. */
export function toRefused(
  change: Change,
  { message, fields }: { message: Wording; fields?: string[] },
  copy: ServerCopy,
) {
  const item = change.action === 'create' ? undefined : copy.lastKnown(change.itemId)
  const word = change.action === 'create' ? change.item : item
  const list = word?.kind === 'word' ? copy.lastKnown(word.listId) : undefined
  const unsaved = fields && change.action === 'edit' ? { ...change, fields: pickFields(change.fields, fields) } : change
  return { change: unsaved, refusal: message, item, list }
}

/** Deletes what the learner sees of an item, and nothing that another device has written since. */
export function deletionOf(itemId: string, view: NotebookView, id: string): Change {
  const going = [findItem(view, itemId) ?? [], view.words.filter(({ listId }) => listId === itemId)].flat()
  return { id, action: 'delete', itemId, seen: going.map(fingerprintOf) }
}

/** The items as these changes would have left them. */
function replay(refused: QueuedChange[]): NotebookItem[] {
  const items = new Map<string, NotebookItem>()
  for (const { change, item } of refused) {
    const unconditional = change.action === 'edit' ? { ...change, base: undefined } : change
    const [result] = applyChange(items.get(targetOf(change)) ?? item, unconditional)
    if (result && result.kind !== 'deleted') items.set(result.id, result)
  }
  return [...items.values()]
}

/**
 * The changes that carry out a refused one after all, and the refused ones that they settle: all that concern the same
 * deleted entry or list. What was deleted stays so, and the work comes back under new ids.
 */
export function overrideRefusal(chosen: QueuedChange, view: NotebookView, newId: () => string) {
  const { change } = chosen
  if (change.action === 'delete') return { changes: [deletionOf(change.itemId, view, newId())], settled: [chosen] }
  const current = findItem(view, targetOf(change))
  if (current) {
    const edit = editFrom(current, change.action === 'edit' ? change.fields : change.item, newId())
    return { changes: edit ? [edit] : [], settled: [chosen] }
  }

  // Of the changes to a word that never reached the server, only the first knows its list.
  const list = view.refused.find((each) => each.list && targetOf(each.change) === targetOf(change))?.list
  const newList = list && !findItem(view, list.id) ? { ...list, id: newId() } : undefined
  const inDeletedList = view.refused.filter((each) => newList && each.list?.id === list?.id)
  const targets = new Set([chosen, ...inDeletedList].map((each) => targetOf(each.change)))
  const settled = view.refused.filter((each) => targets.has(targetOf(each.change)))
  const items = replay(settled).map((item): NotebookItem => {
    const id = newId()
    if (item.kind === 'word') return { ...item, id, listId: newList?.id ?? item.listId }
    // A new entry can be refused for its call or meeting, which a restored backup may lack.
    return item.kind === 'journal' && change.action === 'create'
      ? { ...item, id, callSessionId: null, meetingId: undefined }
      : { ...item, id }
  })
  const lacksList = items.some((item) => item.kind === 'word' && !newList && !findItem(view, item.listId))
  if (items.length === 0 || lacksList) return undefined
  const changes = [newList ?? [], items].flat().map((item): Change => ({ id: newId(), action: 'create', item }))
  return { changes, settled }
}
