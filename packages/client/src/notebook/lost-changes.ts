import { editFrom, type Change } from '@tandem/domain/notebook/changes'
import type { NotebookPage } from '@tandem/domain/notebook/contract'
import type { ServerCopy } from './server-copy'

/**
 * Compares the device's copy with the whole of a restored notebook. `lost` puts back what only the device has, and
 * `contested` are edits of items that another device has changed since the restore. Revisions follow the clock, so those
 * of the backup are below the lost ones, and those made since are above.
 */
export function findLostChanges(copy: ServerCopy, pages: NotebookPage[], newId: () => string) {
  const onServer = new Map(
    pages.flatMap(({ items, itemRevisions }) =>
      items.map((item, index) => [item.id, { item, revision: itemRevisions[index]! }] as const),
    ),
  )
  const seenRevision = [...copy.items.keys()].reduce((highest, id) => Math.max(highest, copy.revisionOf(id)), 0)
  const backupRevision = [...onServer.values()].reduce(
    (highest, { revision }) => (revision <= seenRevision ? Math.max(highest, revision) : highest),
    0,
  )
  const isDeleted = (id: string) => onServer.get(id)?.item.kind === 'deleted'
  const listsChangedSince = new Set(
    [...onServer.values()].map(
      ({ item, revision }) => revision > backupRevision && item.kind === 'word' && item.listId,
    ),
  )
  const lost: Change[] = []
  const contested: Change[] = []

  const listsFirst = [...copy.items.values()].sort((a, b) => Number(b.kind === 'list') - Number(a.kind === 'list'))
  for (const item of listsFirst) {
    const theirs = onServer.get(item.id)
    if (theirs?.item.kind === 'deleted' || (item.kind === 'word' && isDeleted(item.listId))) continue
    const revision = copy.revisionOf(item.id)
    const isNewer = revision > (theirs?.revision ?? 0)
    if (item.kind === 'deleted') {
      if (isNewer && !listsChangedSince.has(item.id)) lost.push({ id: newId(), action: 'delete', itemId: item.id })
    } else if (!theirs) {
      lost.push({ id: newId(), action: 'create', item })
    } else {
      const edit = editFrom(theirs.item, { ...item, isOtherVersion: undefined }, newId())
      if (edit && isNewer) lost.push(edit)
      // A copy with no bookmark does not know when each item changed, and is most likely just behind.
      else if (edit && revision > backupRevision && !copy.lacksBookmark()) contested.push(edit)
    }
  }
  return { lost, contested }
}
