import type { Control, FieldValues, Path } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { FormField } from '@/components/FormField'

interface CodeFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>
  hint?: string
  onSubmitEditing?: () => void
}

export function CodeField<Values extends { code: string }, Output>(props: CodeFieldProps<Values, Output>) {
  const { t } = useTranslation()
  return (
    <FormField
      name={'code' as Path<Values>}
      label={t('auth.reset.code')}
      autoComplete="one-time-code"
      autoCapitalize="characters"
      autoCorrect={false}
      {...props}
    />
  )
}
