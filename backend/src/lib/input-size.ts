import { Refusal } from '@tandem/domain/common/refusal'

const LONGEST_LIST = 1000
const MOST_VALUES = 20_000
const DEEPEST = 12

/** A schema checks every item of a list before the list's length, so oversized input must not reach one. */
export function refuseOversized(input: unknown): void {
  let values = 0
  function walk(value: unknown, path: string[]): void {
    if (typeof value !== 'object' || value === null) return
    const size = ArrayBuffer.isView(value)
      ? value.byteLength
      : (Array.isArray(value) ? value : Object.keys(value)).length
    const field = path.join('.').slice(0, 200) || undefined
    if (size > LONGEST_LIST) throw new Refusal('invalid', 'refusals.request.listTooLong', { field })
    if ((values += size) > MOST_VALUES || path.length > DEEPEST)
      throw new Refusal('invalid', 'refusals.request.tooManyValues', { field })
    for (const [key, item] of Object.entries(value)) if (typeof item === 'object') walk(item, [...path, key])
  }
  walk(input, [])
}
