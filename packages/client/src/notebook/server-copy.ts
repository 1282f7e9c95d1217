import type { NotebookPage } from '@tandem/domain/notebook/contract'
import type { NotebookItem, StoredItem } from '@tandem/domain/notebook/items'
import type { DeviceStorage } from '../storage'
import { PARTS, readParts, savePart } from './saved-parts'

export type ServerCopy = ReturnType<typeof createServerCopy>

/** What the server holds, as far as this device knows. */
export function createServerCopy(storage: DeviceStorage) {
  /** With the marks of what was deleted, so that a restored backup brings nothing back. */
  const items = new Map<string, StoredItem>()
  const revisions = new Map<string, number>()
  /** The day of each journal entry that the device had no room for. It is fetched when it is wanted. */
  const leftOut = new Map<string, string>()
  /** As they last were, for a form that was still open on one. */
  const deletedThisRun = new Map<string, NotebookItem>()
  let position: Pick<NotebookPage, 'revision' | 'bookmark'> = { revision: 0 }
  let lacksBookmark = false
  // Saving every part once a run spares the next run a long catch-up for the part that changed least.
  let unsaved = new Set(PARTS)

  function put(item: StoredItem, revision: number) {
    items.set(item.id, item)
    revisions.set(item.id, revision)
    leftOut.delete(item.id)
  }

  function lastKnown(id: string): NotebookItem | undefined {
    const item = items.get(id)
    return item && item.kind !== 'deleted' ? item : deletedThisRun.get(id)
  }

  function removeDeleted(ids: Set<string>) {
    if (ids.size === 0) return
    for (const item of items.values()) {
      if (item.kind === 'deleted' || !(ids.has(item.id) || (item.kind === 'word' && ids.has(item.listId)))) continue
      deletedThisRun.set(item.id, item)
      items.delete(item.id)
      unsaved.add(item.id.charAt(0))
    }
  }

  function add(page: NotebookPage) {
    page.items.forEach((item, index) => item.kind !== 'deleted' && put(item, page.itemRevisions[index]!))
    removeDeleted(new Set(page.items.filter(({ kind }) => kind === 'deleted').map(({ id }) => id)))
    page.items.forEach((item, index) => item.kind === 'deleted' && put(item, page.itemRevisions[index]!))
    for (const { id } of page.items) unsaved.add(id.charAt(0))
    position = { revision: page.revision, bookmark: page.bookmark }
  }

  return {
    items: items as ReadonlyMap<string, StoredItem>,
    leftOut: leftOut as ReadonlyMap<string, string>,
    revisionOf: (id: string) => revisions.get(id) ?? 0,
    position: () => position,
    /** Whether it holds items of which the server cannot say if it has lost them. */
    lacksBookmark: () => lacksBookmark,
    lastKnown,
    add,

    /** Gives whether an earlier run has synced. */
    async load(): Promise<boolean> {
      const parts = await readParts(storage)
      const found = parts.filter((part) => part !== null).sort((a, b) => b.revision - a.revision)
      for (const part of found) {
        part.items.forEach((item, index) => put(item, part.itemRevisions?.[index] ?? part.revision))
        for (const [id, date] of Object.entries(part.leftOut ?? {})) leftOut.set(id, date)
      }
      position = { revision: Math.min(...parts.map((part) => part?.revision ?? 0)), bookmark: found[0]?.bookmark }
      lacksBookmark = found.some((part) => part.items.length > 0 && !part.itemRevisions)
      return found.length > 0
    },

    /** Takes in entries that were left out. One that was deleted meanwhile comes as its mark. */
    fill(page: NotebookPage) {
      page.items.forEach((item, index) => put(item, page.itemRevisions[index]!))
      position = { ...position, bookmark: page.bookmark }
    },

    replaceWith(pages: NotebookPage[]) {
      for (const map of [items, revisions, leftOut]) map.clear()
      pages.forEach(add)
      lacksBookmark = false
      unsaved = new Set(PARTS)
    },

    async save() {
      const names = [...unsaved]
      unsaved = new Set()
      const saveOne = (name: string) => {
        const own = [...items.values()].filter(({ id }) => id.startsWith(name))
        return savePart(storage, name, {
          ...position,
          items: own,
          itemRevisions: own.map(({ id }) => revisions.get(id)!),
          leftOut: Object.fromEntries([...leftOut].filter(([id]) => id.startsWith(name))),
        })
      }
      await Promise.all(names.map(saveOne))
    },
  }
}
