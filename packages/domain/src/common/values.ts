import { z } from 'zod'
import { fault } from './faults'

export const Id = z.uuid(fault('rules.values.id')).toLowerCase()

/** An ISO 8601 moment in UTC, such as 2027-03-28T16:00:00.000Z. */
export const Instant = z.iso.datetime()

export const Done = z.object({ done: z.literal(true) })
export type Done = z.infer<typeof Done>

export const Nothing = z.object({})

const Scalar = z.union([z.string(), z.number(), z.boolean(), z.null()])

/** What one field of a form can hold. */
export const FieldValue = z.union([Scalar, z.array(Scalar).max(100)])
export type FieldValue = z.infer<typeof FieldValue>

export const MINUTE_MS = 60_000
export const HOUR_MS = 60 * MINUTE_MS
export const DAY_MS = 24 * HOUR_MS

/** The most records that one request may act on. */
export const BULK_LIMIT = 500
export const bulkListOf = <Item extends z.ZodType>(item: Item) =>
  z
    .array(item)
    .min(1, fault('rules.choose.atLeastOne'))
    .max(BULK_LIMIT, fault({ key: 'rules.choose.atMost', facts: { max: BULK_LIMIT } }))
export const IdList = bulkListOf(Id)

/** Lists as long as one request may hold. */
export const inBulkLists = <Item>(items: readonly Item[]): Item[][] =>
  Array.from({ length: Math.ceil(items.length / BULK_LIMIT) }, (_, n) =>
    items.slice(n * BULK_LIMIT, (n + 1) * BULK_LIMIT),
  )

/** A list in which repeats count once. */
export function setOf<Item extends z.ZodType>(item: Item) {
  return z.array(item).overwrite((items) => [...new Set(items)])
}
