import { z } from 'zod'

const LONGEST_PAGE = 200

export const PageRequest = z.object({
  cursor: z.string().max(2000).optional().describe('The `nextCursor` of the page before.'),
  limit: z.coerce.number<number>().int().min(1).max(LONGEST_PAGE).default(50),
})
export type PageRequest = z.infer<typeof PageRequest>

export interface Page<Item> {
  items: Item[]
  nextCursor: string | null
}

/** Every item of a list, page after page. */
export async function readAllPages<Item>(read: (request: PageRequest) => Promise<Page<Item>>): Promise<Item[]> {
  const items: Item[] = []
  let cursor: string | undefined
  do {
    const page = await read({ cursor, limit: LONGEST_PAGE })
    items.push(...page.items)
    cursor = page.nextCursor ?? undefined
  } while (cursor)
  return items
}

export function pageOf<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() })
}

/** A boolean in a query string. */
export const QueryFlag = z.union([z.boolean(), z.stringbool()])
