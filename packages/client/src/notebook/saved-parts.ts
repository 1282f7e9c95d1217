import { jsonBytes } from '@tandem/domain/common/bytes'
import type { StoredItem } from '@tandem/domain/notebook/items'
import { readJson, type DeviceStorage } from '../storage'
import { ignore } from '../serial-queue'

// The copy is saved in sixteen parts, by the first digit of each id, so that one change rewrites a small value. Each
// part says up to which revision it is complete, so any mix of parts, from any tab or an interrupted save, is sound.
export const PARTS = [...'0123456789abcdef']
// Together 2.6 MB, of the 6 MB that Android allows.
const PART_BYTES = 160_000
const keyOf = (part: string) => `notebook:copy:${part}`

export interface SavedPart {
  revision: number
  bookmark?: string
  items: StoredItem[]
  /** The revision of each item. Release 0.1.0 kept none, and no bookmark. */
  itemRevisions?: number[]
  /** The day of each journal entry that was left out for room, by id. */
  leftOut?: Record<string, string>
}

/** Leaves out journal entries until the rest fits. Those changed last stay, since a backup is least likely to have them. */
function serialise(part: SavedPart, bytes: number): string {
  let excess = jsonBytes(part) - bytes
  if (excess <= 0) return JSON.stringify(part)
  const leftOut = { ...part.leftOut }
  const kept = part.items
    .map((item, index) => ({ item, revision: part.itemRevisions?.[index] ?? 0 }))
    .sort((a, b) => a.revision - b.revision)
    .filter(({ item }) => {
      if (excess <= 0 || item.kind !== 'journal') return true
      leftOut[item.id] = item.date
      excess -= jsonBytes(item.body)
      return false
    })
  const [items, itemRevisions] = [kept.map(({ item }) => item), kept.map(({ revision }) => revision)]
  return JSON.stringify({ ...part, items, itemRevisions, leftOut })
}

export const readParts = (storage: DeviceStorage) =>
  Promise.all(PARTS.map((name) => readJson<SavedPart>(storage, keyOf(name))))

/** On a full device the part is saved without its journal entries, or else stays as it was. */
export const savePart = (storage: DeviceStorage, name: string, part: SavedPart) =>
  storage
    .setItem(keyOf(name), serialise(part, PART_BYTES))
    .catch(() => storage.setItem(keyOf(name), serialise(part, 0)))
    .catch(ignore)
