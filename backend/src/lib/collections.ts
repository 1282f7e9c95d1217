import { setImmediate as yieldToOthers } from 'node:timers/promises'

export function groupBy<Item, Key>(items: Iterable<Item>, keyOf: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>()
  for (const item of items) {
    const key = keyOf(item)
    const group = groups.get(key)
    if (group) group.push(item)
    else groups.set(key, [item])
  }
  return groups
}

export function byId<Item extends { id: string }>(items: Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]))
}

export function inChunks<Item>(items: Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, n) => items.slice(n * size, (n + 1) * size))
}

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
