import { zodResolver } from '@hookform/resolvers/zod'
import { readFault, withStockFaults } from '@tandem/domain/common/faults'
import { Refusal } from '@tandem/domain/common/refusal'
import { useEffect, useEffectEvent } from 'react'
import {
  useController,
  useForm,
  type Control,
  type DefaultValues,
  type FieldValues,
  type Path,
  type Resolver,
} from 'react-hook-form'
import type { z } from 'zod'
import { i18n } from '@/i18n'
import { errorMessage, inWords } from '@/i18n/format'

/** Errors are nested as their fields are. */
function putInWords(errors: object): void {
  if ('message' in errors && typeof errors.message === 'string') errors.message = inWords(readFault(errors.message))
  for (const [name, inner] of Object.entries(errors)) if (name !== 'ref' && inner instanceof Object) putInWords(inner)
}

function resolverFor<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
): Resolver<Input, unknown, Output> {
  const resolve = zodResolver<Input, unknown, Output, typeof schema>(schema, withStockFaults)
  return async (values, context, options) => {
    const result = await resolve(values, context, options)
    putInWords(result.errors)
    return result
  }
}

/** A form checked by one of the domain's schemas, the same one that the server uses. */
export function useSchemaForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
) {
  const form = useForm<Input, unknown, Output>({ resolver: resolverFor(schema), defaultValues })

  /** Puts the server's message beside the field that it names, or else in `formError`. Returns that field. */
  function showRefusal(error: unknown): Path<Input> | undefined {
    const named = error instanceof Refusal ? error.details.field?.split('.')[0] : undefined
    const field = named && named in form.getValues() ? (named as Path<Input>) : undefined
    form.setError(field ?? 'root', { message: errorMessage(error) }, { shouldFocus: true })
    return field
  }

  const { errors } = form.formState
  // An error that was set by hand has no type, and a new check would clear it.
  const checkAgain = useEffectEvent(() => {
    for (const [name, error] of Object.entries(errors))
      if (name !== 'root' && (error?.type || !error?.message)) void form.trigger(name as Path<Input>)
  })
  useEffect(() => {
    const translateErrors = () => checkAgain()
    i18n.on('languageChanged', translateErrors)
    return () => i18n.off('languageChanged', translateErrors)
  }, [])

  const formError = errors.root?.message
  const hasErrors = Object.keys(errors).length > 0
  return {
    ...form,
    showRefusal,
    formError,
    /** For the footer of a long form, whose field at fault may be scrolled out of view. */
    problem: formError ?? (hasErrors ? i18n.t('common.checkFields') : undefined),
  }
}

/** One field as the props of a picker or a group of chips. */
export function useField<Values extends FieldValues, Name extends Path<Values>, Output>(
  control: Control<Values, unknown, Output>,
  name: Name,
) {
  const { field, fieldState } = useController({ control, name })
  return { value: field.value, onChange: field.onChange, error: fieldState.error?.message }
}
