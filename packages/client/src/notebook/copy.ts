import type { NotebookPage } from '@tandem/domain/notebook/contract'
import type { StoredItem } from '@tandem/domain/notebook/items'
import { readJson, type DeviceStorage } from '../storage'
import { ignore } from '../tasks'

// The copy is saved in sixteen parts, by the first digit of each id, so that one change rewrites a small value. Each
// part says up to which revision it is complete, so any mix of parts, from any tab or an interrupted save, is sound.
const PARTS = [...'0123456789abcdef']
const PART_CHARACTERS = 200_000
const keyOf = (part: string) => `notebook:copy:${part}`

interface SavedPart {
  revision: number
  items: StoredItem[]
}

/** A part that is too large keeps its latest changes, and is fetched whole after a restart. */
function serialise({ revision, items }: SavedPart): string {
  const text = JSON.stringify({ revision, items })
  if (text.length <= PART_CHARACTERS) return text
  return serialise({ revision: 0, items: items.slice(Math.ceil(items.length / 4)) })
}

export type Copy = ReturnType<typeof createCopy>

/** What the server holds, as far as this device knows. */
export function createCopy(storage: DeviceStorage) {
  /** In the order of their last change. */
  const items = new Map<string, StoredItem>()
  let revision = 0
  // Saving every part once a run spares the next run a long catch-up for the part that changed least.
  let unsaved = new Set(PARTS)

  function remove(id: string) {
    items.delete(id)
    unsaved.add(id.charAt(0))
  }

  return {
    items: items as ReadonlyMap<string, StoredItem>,
    revision: () => revision,

    /** Gives whether an earlier run has synced. */
    async restore(): Promise<boolean> {
      const parts = await Promise.all(PARTS.map((part) => readJson<SavedPart>(storage, keyOf(part))))
      for (const item of parts.flatMap((part) => part?.items ?? [])) items.set(item.id, item)
      revision = Math.min(...parts.map((part) => part?.revision ?? 0))
      return parts.some((part) => part !== null)
    },

    add(page: NotebookPage) {
      for (const item of page.items) {
        remove(item.id)
        if (item.kind !== 'deleted') items.set(item.id, item)
      }
      const deleted = new Set(page.items.filter(({ kind }) => kind === 'deleted').map(({ id }) => id))
      for (const item of items.values()) if (item.kind === 'word' && deleted.has(item.listId)) remove(item.id)
      revision = page.revision
    },

    reset() {
      items.clear()
      revision = 0
      unsaved = new Set(PARTS)
    },

    /** On a full device the copy stays in memory, and the next run fetches what is missing. */
    async save() {
      const parts = new Map([...unsaved].map((part) => [part, { revision, items: [] as StoredItem[] }]))
      unsaved = new Set()
      for (const item of items.values()) parts.get(item.id.charAt(0))?.items.push(item)
      await Promise.all([...parts].map(([part, saved]) => storage.setItem(keyOf(part), serialise(saved)).catch(ignore)))
    },

    /** Makes room on the device for what cannot be fetched again. */
    evict: () => Promise.all(PARTS.map((part) => storage.removeItem(keyOf(part)))),
  }
}
