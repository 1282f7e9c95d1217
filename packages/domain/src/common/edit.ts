import { z } from 'zod'
import { parseOrRefuse, Refusal } from './refusal'
import { FieldValue } from './values'

// An edit holds the fields that its author changed, and under `seen` what each of them was before.

export type EditableFields = Record<string, FieldValue | undefined>
export type Edit<Fields> = Partial<Fields> & { seen?: { [Name in keyof Fields]?: FieldValue } }

type EditShape<Shape extends z.ZodRawShape> = { [Name in keyof Shape]: z.ZodOptional<Shape[Name]> } & {
  seen: z.ZodOptional<z.ZodObject<{ [Name in keyof Shape]: z.ZodOptional<typeof FieldValue> }>>
}

/** The input of a route that edits a record with these fields. */
export function editOf<Shape extends z.ZodRawShape>({ shape }: z.ZodObject<Shape>) {
  const optionalFields = (schemaOf: (field: z.core.$ZodType) => z.core.$ZodType) =>
    z.object(Object.fromEntries(Object.entries(shape).map(([name, field]) => [name, z.optional(schemaOf(field))])))
  // A default would turn a field that was left out into a change.
  const changes = optionalFields((field) => (field instanceof z.ZodDefault ? field.unwrap() : field))
  const seen = optionalFields(() => FieldValue)
    .optional()
    .describe('What each changed field was when the edit began. Fields that are left out then stay as they are.')
  return changes.extend({ seen }) as unknown as z.ZodObject<EditShape<Shape>>
}

/** Compared as text, since a form holds 20 as "20", and nothing as "". */
export const isSameValue = (one: FieldValue | undefined, other: FieldValue | undefined) =>
  String(one ?? '') === String(other ?? '')

export const changedFields = (before: EditableFields, after: EditableFields) =>
  Object.keys(after).filter((name) => !isSameValue(before[name], after[name]))

export function pickFields<Fields extends EditableFields>(fields: Fields, names: string[]) {
  return Object.fromEntries(names.map((name) => [name, fields[name] ?? null])) as Partial<Fields>
}

/** Lays an edit over the record as it is now. It is refused whole if it would replace a value that its author has not seen. */
export function mergeEdit<Fields extends EditableFields>(current: Fields, edit: Edit<NoInfer<Fields>>): Fields {
  const seen: EditableFields = edit.seen ?? {}
  const sent = Object.keys(current).filter((name) => edit[name] !== undefined)
  const changes = pickFields(edit as Fields, sent)
  const contested = changedFields(current, changes).filter(
    (name) => seen[name] !== undefined && !isSameValue(seen[name], current[name]),
  )
  if (contested.length > 0) {
    throw new Refusal('conflict', 'refusals.request.editConflict', {
      field: contested[0],
      current: pickFields(current, contested) as Record<string, FieldValue>,
    })
  }
  return { ...current, ...changes }
}

/** For a PUT, which without `seen` replaces the whole record. Rules that span fields are checked on the result. */
export function mergeOrReplace<Fields extends EditableFields>(
  schema: z.ZodType<Fields>,
  current: NoInfer<Required<Fields>>,
  edit: Edit<NoInfer<Fields>>,
): Fields {
  return parseOrRefuse(schema, edit.seen ? mergeEdit<Fields>(current as Fields, edit) : edit)
}
