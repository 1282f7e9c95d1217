import type { Report } from '@tandem/domain/reports/report'
import { NewStep, textLimitOf } from '@tandem/domain/reports/steps'
import { useTranslation } from 'react-i18next'
import { FormSheet } from '@/components/FormSheet'
import { Text } from '@/components/Text'
import { FormTextField } from '@/components/TextField'
import { Checkbox } from '@/components/Toggles'
import { useField, useSchemaForm } from '@/hooks/useSchemaForm'
import { useTakeStep } from '../hooks'
import { stepLooks, type WrittenAction } from '../looks'

export function StepSheet({ report, action, onClose }: { report: Report; action: WrittenAction; onClose: () => void }) {
  const { t } = useTranslation()
  const form = useSchemaForm(NewStep, { reportId: report.id, action, text: '', endTandem: false })
  const endTandem = useField(form.control, 'endTandem')
  const step = useTakeStep({ onDone: onClose, onError: form.showRefusal })
  const other = report.otherUniversity
  const reachesNobody = action === 'escalate' && other?.hasCoordinator === false
  const names = {
    reporter: report.reporter.displayName,
    reported: report.reported.displayName,
    university: other?.name ?? '',
  }

  return (
    <FormSheet
      title={t(`reportDesk.actions.${action}.title`, names)}
      tone={stepLooks[action].tone === 'danger' ? 'danger' : 'primary'}
      submitLabel={t(`reportDesk.actions.${action}.label`)}
      submitting={step.isPending}
      error={form.formError}
      hasUnsavedText={!!form.formState.dirtyFields.text}
      onSubmit={form.handleSubmit((values) => step.mutate(values))}
      onClose={onClose}
    >
      <Text tone="muted">
        {reachesNobody
          ? t('reportDesk.detail.otherUnstaffed', { contactEmail: other.contactEmail })
          : t(`reportDesk.actions.${action}.message`)}
      </Text>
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
    </FormSheet>
  )
}
