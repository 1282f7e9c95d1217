import type { RouteInput, RouteName, RouteOutput } from '@tandem/domain/api/routes'
import { changedFields, isSameValue, pickFields, type Edit, type EditableFields } from '@tandem/domain/common/edit'
import { Refusal } from '@tandem/domain/common/refusal'
import { useEffect, useState } from 'react'
import type { FieldValues, UseFormReset } from 'react-hook-form'
import { useWrite } from './useApi'
import type { useSchemaForm } from './useSchemaForm'

/** What a form holds, and what its author saw before typing. A form keeps the second as its default values. */
export interface FormVersions {
  values: EditableFields
  seen: EditableFields
}

export function setVersions<Values extends FieldValues>(reset: UseFormReset<Values>, { values, seen }: FormVersions) {
  reset(seen as Values)
  reset(values as Values, { keepDefaultValues: true })
}

/** A field that was changed both here and somewhere else. */
export interface EditConflict<Values> {
  field: keyof Values
  mine: Values
  theirs: Values
  keep: (whose: 'mine' | 'theirs') => void
  dismiss: () => void
}

interface EditOptions<Name extends RouteName, Values extends FieldValues, Fields extends FieldValues> {
  form: ReturnType<typeof useSchemaForm<Values, Fields>>
  /** The record as last read. Fields that the author has not touched follow it. */
  saved: EditableFields | undefined
  /** `whole` has every field, for a record that may not exist. */
  toInput: (edit: Edit<Fields>, whole: Edit<Fields>) => RouteInput<Name>
  /** A last question before the edit is sent. */
  isMeant?: (edit: Edit<Fields>) => Promise<boolean>
  onSuccess: (output: RouteOutput<Name>) => unknown
}

/** Saves what a form's author changed, with what they saw. Show its `conflict` in an `EditConflictDialog`. */
export function useEdit<Name extends RouteName, Values extends FieldValues, Fields extends FieldValues>(
  name: Name,
  { form, saved, toInput, isMeant, onSuccess }: EditOptions<Name, Values, Fields>,
) {
  const { reset, getValues } = form
  const seen = form.formState.defaultValues as EditableFields
  const [contested, setContested] = useState<EditableFields>({})
  const write = useWrite(name, {
    onSuccess,
    onError(error) {
      const current = error instanceof Refusal && error.details.current
      return current ? setContested(current) : form.showRefusal(error)
    },
  })

  useEffect(() => {
    if (!saved) return
    const values = getValues()
    const outdated = changedFields(seen, saved).filter((field) => isSameValue(values[field], seen[field]))
    if (outdated.length === 0) return
    const news = pickFields(saved, outdated)
    setVersions(reset, { values: { ...values, ...news }, seen: { ...seen, ...news } })
  }, [saved, seen, getValues, reset])

  const submitOver = (base: EditableFields) =>
    form.handleSubmit(async (fields) => {
      const editOf = (names: string[]) =>
        ({ ...pickFields(fields, names), seen: pickFields(base, names) }) as Edit<Fields>
      const edit = editOf(changedFields(base, getValues()).filter((field) => field in fields))
      if (!isMeant || (await isMeant(edit))) write.mutate(toInput(edit, editOf(Object.keys(fields))))
    })()

  function conflictOver(field: string): EditConflict<Values> {
    const { [field]: current, ...others } = contested
    const versions = { mine: getValues(), theirs: { ...getValues(), [field]: current } }
    function keep(whose: keyof typeof versions) {
      const nowSeen = { ...seen, [field]: current }
      setVersions(reset, { values: versions[whose], seen: nowSeen })
      setContested(others)
      if (Object.keys(others).length === 0) void submitOver(nowSeen)
    }
    return { field, ...versions, keep, dismiss: () => setContested({}) }
  }

  const [field] = Object.keys(contested)
  return {
    submit: () => submitOver(seen),
    isPending: write.isPending,
    conflict: field ? conflictOver(field) : undefined,
  }
}
