import type { Tone } from '@tandem/theme/colors'
import type { PropsWithChildren } from 'react'
import { useFormState, type FieldValues, type Path } from 'react-hook-form'
import type { useSchemaForm } from '@/hooks/useSchemaForm'
import { FormDialog } from './FormDialog'
import { FormField } from './FormField'
import { Text } from './Text'

interface ReasonDialogProps<Input extends FieldValues, Output extends FieldValues> extends PropsWithChildren {
  form: ReturnType<typeof useSchemaForm<Input, Output>>
  /** The form's field for the reason. It takes the focus unless it is optional. */
  field: { name: Path<Input>; label: string; hint?: string; limit?: number; optional?: boolean }
  title: string
  /** Whom the action concerns, where the title cannot name them all. */
  names?: string
  /** What the action will do. */
  message?: string
  submitLabel: string
  tone?: Tone
  submitting: boolean
  onSubmit: (values: Output) => void
  onClose: () => void
}

/** Asks why, before an action such as rejecting or ending. Children go under the reason. */
export function ReasonDialog<Input extends FieldValues, Output extends FieldValues>(
  props: ReasonDialogProps<Input, Output>,
) {
  const { form, field, names, message, tone = 'danger', onSubmit, children, ...dialog } = props
  const { optional, ...input } = field
  const { isDirty } = form.getFieldState(field.name, useFormState({ control: form.control }))
  return (
    <FormDialog
      {...dialog}
      tone={tone}
      error={form.formError}
      hasUnsavedText={isDirty}
      onSubmit={form.handleSubmit((values) => onSubmit(values))}
    >
      {!!names && <Text variant="strong">{names}</Text>}
      {!!message && <Text tone="muted">{message}</Text>}
      <FormField multiline autoFocus={!optional} control={form.control} {...input} />
      {children}
    </FormDialog>
  )
}
