import { z } from 'zod'

export const PageRequest = z.object({
  cursor: z.string().max(2000).optional().describe('The `nextCursor` of the page before.'),
  limit: z.coerce.number<number>().int().min(1).max(200).default(50),
})
export type PageRequest = z.infer<typeof PageRequest>

export interface Page<Item> {
  items: Item[]
  nextCursor: string | null
}

export function pageOf<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() })
}

/** A boolean in a query string. */
export const QueryFlag = z.union([z.boolean(), z.stringbool()])
