import type { Seat } from './seat'

/** A learner may have several seats. */
export const countLearners = (seats: readonly Seat[]) => new Set(seats.map(({ learnerId }) => learnerId)).size

/** The distinct items, the most frequent first. Ties are in the order of the keys, so that every server agrees. */
export function mostCommon<Item>(items: readonly Item[], keyOf: (item: Item) => string = String): Item[] {
  const groups = new Map<string, Item[]>()
  for (const item of items) addTo(groups, keyOf(item), item)
  return [...groups]
    .sort(([keyA, a], [keyB, b]) => b.length - a.length || (keyA < keyB ? -1 : 1))
    .map(([, group]) => group[0]!)
}

export function addTo<Key, Value>(groups: Map<Key, Value[]>, key: Key, value: Value): void {
  const group = groups.get(key)
  if (group) group.push(value)
  else groups.set(key, [value])
}
