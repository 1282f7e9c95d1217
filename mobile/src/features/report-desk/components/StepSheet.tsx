import type { Report } from '@tandem/domain/reports/report'
import { NewStep, textLimitOf } from '@tandem/domain/reports/steps'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { Sheet } from '@/components/Sheet'
import { Text } from '@/components/Text'
import { FormTextField } from '@/components/TextField'
import { Checkbox } from '@/components/Toggles'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import { confirmDiscard } from '@/stores/confirm'
import { useTakeStep } from '../hooks'
import { stepLooks, type WrittenAction } from '../looks'

export function StepSheet({ report, action, onClose }: { report: Report; action: WrittenAction; onClose: () => void }) {
  const { t } = useTranslation()
  const form = useSchemaForm(NewStep, { reportId: report.id, action, text: '', endTandem: false })
  const endTandem = useController({ control: form.control, name: 'endTandem' }).field
  const step = useTakeStep({ onDone: onClose, onError: form.showRefusal })
  const names = {
    reporter: report.reporter.displayName,
    reported: report.reported.displayName,
    university: report.otherUniversity?.name ?? '',
  }

  return (
    <Sheet
      visible
      title={t(`reportDesk.actions.${action}.title`, names)}
      onClose={async () => (!form.getValues('text')?.trim() || (await confirmDiscard())) && onClose()}
      footer={
        <Button
          tone={stepLooks[action].tone === 'danger' ? 'danger' : 'primary'}
          label={t(`reportDesk.actions.${action}.label`)}
          loading={step.isPending}
          onPress={form.handleSubmit((values) => step.mutate(values))}
        />
      }
    >
      <Text tone="muted">{t(`reportDesk.actions.${action}.message`)}</Text>
      <FormTextField
        multiline
        autoFocus
        control={form.control}
        name="text"
        label={t(`reportDesk.actions.${action}.field`)}
        limit={textLimitOf(action)}
      />
      {action === 'resolve' && report.isTandemActive && (
        <Checkbox label={t('reportDesk.endTandemToo')} value={!!endTandem.value} onChange={endTandem.onChange} />
      )}
      <Banner tone="danger" message={form.formError} />
    </Sheet>
  )
}
