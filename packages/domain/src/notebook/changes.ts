import { z } from 'zod'
import { Id } from '../common/values'
import { JOURNAL_LIMIT, JournalFields, ListFields, NotebookItem, WordFields, type StoredItem } from './items'

const ChangeId = Id.describe('Chosen by the device. A change that was applied once is never applied again.')
const edit = { id: ChangeId, action: z.literal('edit'), itemId: Id }

/** An edit names only the fields that it changes, so that two devices can change different ones. */
const Edit = z.discriminatedUnion('kind', [
  z.object({ ...edit, kind: z.literal('list'), fields: ListFields.partial() }),
  z.object({ ...edit, kind: z.literal('word'), fields: WordFields.partial() }),
  z.object({
    ...edit,
    kind: z.literal('journal'),
    fields: JournalFields.partial(),
    baseBody: z
      .string()
      .max(2 * JOURNAL_LIMIT)
      .optional()
      .describe('The text that was edited. A stored text that differs from it is kept as another entry.'),
  }),
])
export type Edit = z.infer<typeof Edit>

export const Change = z.discriminatedUnion('action', [
  z.object({ id: ChangeId, action: z.literal('create'), item: NotebookItem }),
  Edit,
  z.object({ id: ChangeId, action: z.literal('delete'), itemId: Id }),
])
export type Change = z.infer<typeof Change>

export const targetOf = (change: Change) => (change.action === 'create' ? change.item.id : change.itemId)

/** What the learner typed for this change, and would lose with it. */
export function typedTextOf(change: Change): string {
  if (change.action === 'delete') return ''
  const fields: Record<string, unknown> = change.action === 'create' ? change.item : change.fields
  return ['name', 'term', 'translation', 'example', 'body']
    .map((name) => fields[name])
    .filter(Boolean)
    .join('\n')
}

function applyEdit(current: NotebookItem, change: Edit): StoredItem[] {
  const edited = { ...current, ...change.fields } as NotebookItem
  if (current.kind !== 'journal' || change.kind !== 'journal' || change.fields.body === undefined) return [edited]
  const rewritten = { ...current, ...change.fields, isOtherVersion: undefined }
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
