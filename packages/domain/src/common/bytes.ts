/** Two seconds at 400 kbit/s, so that several pages at once still arrive before a read times out. */
export const PAGE_BYTES = 100_000

const encoder = new TextEncoder()

/** The size as JSON in UTF-8, which is what a network carries and a phone stores. */
export const jsonBytes = (value: unknown) => encoder.encode(JSON.stringify(value)).length

/** The first items that fit together. The very first is always taken, so that a caller who goes on makes progress. */
export function firstThatFit<Item>(items: Item[], bytes: number, sizeOf: (item: Item) => number = jsonBytes): Item[] {
  let room = bytes
  const firstBeyond = items.findIndex((item) => (room -= sizeOf(item)) < 0)
  return firstBeyond < 0 ? items : items.slice(0, Math.max(1, firstBeyond))
}

export const lastThatFit = <Item>(items: Item[], bytes: number) => firstThatFit([...items].reverse(), bytes).reverse()
