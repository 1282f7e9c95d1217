import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import type { EditConflict } from '@/hooks/useEdit'
import { Button } from './Button'
import { Card } from './Card'
import { Dialog } from './Dialog'
import { Text } from './Text'

/** Each field's label and, unless it is plain text, how its value is shown. */
export type FieldViews<Values> = {
  [Name in keyof Values]?: { label: string; show?: (value: Values[Name]) => ReactNode }
}

interface EditConflictDialogProps<Values> {
  conflict: EditConflict<Values> | undefined
  fields: FieldViews<NoInfer<Values>>
}

/** Shows both versions of a field and asks which stays. Closing it changes neither. */
export function EditConflictDialog<Values>({ conflict, fields }: EditConflictDialogProps<Values>) {
  const { t } = useTranslation()
  if (!conflict) return null
  const { field, keep, dismiss } = conflict
  const { label = String(field), show = (value: unknown) => String(value ?? '') } = fields[field] ?? {}

  return (
    <Dialog visible title={t('saving.conflict.title')} onClose={dismiss}>
      <Text tone="muted">{t('saving.conflict.message', { label })}</Text>
      {(['theirs', 'mine'] as const).map((whose) => {
        const shown = show(conflict[whose][field]) || t('saving.conflict.empty')
        return (
          <Card key={`${String(field)} ${whose}`} title={t(`saving.conflict.${whose}.title`)}>
            {typeof shown === 'string' ? <Text selectable>{shown}</Text> : shown}
            <Button variant="outline" label={t(`saving.conflict.${whose}.keep`)} onPress={() => keep(whose)} />
          </Card>
        )
      })}
    </Dialog>
  )
}
