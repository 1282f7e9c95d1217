import { z } from 'zod'
import { Id } from '../common/values'
import {
  JOURNAL_LIMIT,
  JournalFields,
  ListFields,
  itemLimits,
  NotebookItem,
  WordFields,
  type StoredItem,
} from './items'

const ChangeId = Id.describe('Chosen by the device. A change that was applied once is never applied again.')

function editOf<Kind extends string, Shape extends z.ZodRawShape>(kind: Kind, fields: z.ZodObject<Shape>) {
  return z.object({
    id: ChangeId,
    action: z.literal('edit'),
    itemId: Id,
    kind: z.literal(kind),
    fields: fields.partial(),
    base: fields
      .partial()
      .optional()
      .describe('What the author saw in those fields. One that has changed since keeps its value, and is refused.'),
  })
}

/** An edit names only the fields that it changes, so that two devices can change different ones. */
const NotebookEdit = z.discriminatedUnion('kind', [
  editOf('list', ListFields),
  editOf('word', WordFields),
  editOf('journal', JournalFields).extend({
    baseBody: z
      .string()
      .max(2 * JOURNAL_LIMIT)
      .optional()
      .describe('The text that was edited. A stored text that differs from it is kept as another entry.'),
  }),
])
export type NotebookEdit = z.infer<typeof NotebookEdit>

export const Change = z.discriminatedUnion('action', [
  z.object({ id: ChangeId, action: z.literal('create'), item: NotebookItem }),
  NotebookEdit,
  z.object({
    id: ChangeId,
    action: z.literal('delete'),
    itemId: Id,
    seen: z
      .array(z.number())
      .max(2 * itemLimits.word)
      .optional()
      .describe("The fingerprints of the item and a list's words. If any other text would go too, nothing is deleted."),
  }),
])
export type Change = z.infer<typeof Change>

export const targetOf = (change: Change) => (change.action === 'create' ? change.item.id : change.itemId)

export function textOf(fields: Record<string, unknown>): string {
  return ['name', 'term', 'translation', 'example', 'body']
    .map((name) => fields[name])
    .filter(Boolean)
    .join('\n')
}

/** What the learner typed for this change, and would lose with it. */
export function typedTextOf(change: Change): string {
  if (change.action === 'delete') return ''
  return textOf(change.action === 'create' ? change.item : change.fields)
}

/** The 32-bit FNV-1a hash of an item's text, over its UTF-16 code units. */
export function fingerprintOf(item: StoredItem): number {
  const text = textOf(item)
  let hash = 0x811c9dc5
  for (let index = 0; index < text.length; index++) hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193)
  return hash >>> 0
}

export const pickFields = (values: object, names: string[]) =>
  Object.fromEntries(Object.entries(values).filter(([name]) => names.includes(name)))

/** The names of the values that the item does not have. */
export const differingFields = (item: Record<string, unknown>, values: Record<string, unknown>) =>
  Object.keys(values).filter(
    (name) => values[name] !== undefined && JSON.stringify(values[name]) !== JSON.stringify(item[name]),
  )

/** The edit that gives these values to an item that its author saw as `seen`, if any of them differs. */
export function editFrom(seen: NotebookItem, values: Record<string, unknown>, id: string): NotebookEdit | undefined {
  const names = differingFields(seen, values)
  if (names.length === 0) return undefined
  // Two texts of one entry need no question, since both are kept.
  const { body: baseBody, ...base } = pickFields(seen, names)
  const fields = pickFields(values, names)
  return { id, action: 'edit', kind: seen.kind, itemId: seen.id, fields, base, baseBody } as NotebookEdit
}

export const CHANGED_ELSEWHERE = { key: 'rules.notebook.changedElsewhere' } as const

/** The fields in which the edit would replace a value that its author has not seen. */
export function conflictsOf(current: StoredItem | undefined, change: Change): string[] {
  if (change.action !== 'edit' || current?.kind !== change.kind) return []
  const changedSince = differingFields(current, change.base ?? {})
  return differingFields(current, change.fields).filter((name) => name !== 'body' && changedSince.includes(name))
}

function applyEdit(current: NotebookItem, change: NotebookEdit): StoredItem[] {
  const fields = { ...change.fields, ...pickFields(current, conflictsOf(current, change)) }
  const edited = { ...current, ...fields } as NotebookItem
  if (current.kind !== 'journal' || change.kind !== 'journal' || change.fields.body === undefined) return [edited]
  const rewritten = { ...current, ...fields, isOtherVersion: undefined }
  const replacesUnseenText = current.body !== change.baseBody && current.body !== rewritten.body
  return replacesUnseenText ? [rewritten, { ...current, id: change.id, isOtherVersion: true }] : [rewritten]
}

/** The items that a change writes, given the one that it is about. The device and the server both go by this. */
export function applyChange(current: StoredItem | undefined, change: Change): StoredItem[] {
  if (current?.kind === 'deleted') return []
  if (change.action === 'delete') return [{ id: change.itemId, kind: 'deleted' }]
  if (change.action === 'create') return current ? [] : [change.item]
  return current?.kind === change.kind ? applyEdit(current, change) : []
}
