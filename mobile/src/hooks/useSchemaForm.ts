import { zodResolver } from '@hookform/resolvers/zod'
import { Refusal } from '@tandem/domain/common/refusal'
import { useForm, type DefaultValues, type FieldValues, type Path } from 'react-hook-form'
import type { z } from 'zod'
import { errorMessage } from '@/i18n/format'

/** A form checked by one of the domain's schemas, the same one that the server uses. */
export function useSchemaForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
) {
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues })

  /** Puts the server's message beside the field that it names, or else in `formError`. Returns that field. */
  function showRefusal(error: unknown): Path<Input> | undefined {
    const named = error instanceof Refusal ? error.details.field?.split('.')[0] : undefined
    const field = named && named in form.getValues() ? (named as Path<Input>) : undefined
    form.setError(field ?? 'root', { message: errorMessage(error) }, { shouldFocus: true })
    return field
  }

  return { ...form, showRefusal, formError: form.formState.errors.root?.message }
}
