import type { Report } from '@tandem/domain/reports/report'
import { NewStep, textLimitOf } from '@tandem/domain/reports/steps'
import { useTranslation } from 'react-i18next'
import { ReasonDialog } from '@/components/ReasonDialog'
import { Checkbox } from '@/components/Toggles'
import { useField, useSchemaForm } from '@/hooks/useSchemaForm'
import { useTakeStep } from '../hooks'
import { stepLooks, type ActionWithText } from '../looks'

export function StepDialog({
  report,
  action,
  onClose,
}: {
  report: Report
  action: ActionWithText
  onClose: () => void
}) {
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
    <ReasonDialog
      form={form}
      title={t(`staffReports.actions.${action}.title`, names)}
      message={
        reachesNobody
          ? t('staffReports.detail.otherUnstaffed', { contactEmail: other.contactEmail })
          : t(`staffReports.actions.${action}.message`)
      }
      field={{ name: 'text', label: t(`staffReports.actions.${action}.field`), limit: textLimitOf(action) }}
      tone={stepLooks[action].tone === 'danger' ? 'danger' : 'primary'}
      submitLabel={t(`staffReports.actions.${action}.label`)}
      submitting={step.isPending}
      onSubmit={step.mutate}
      onClose={onClose}
    >
      {action === 'resolve' && report.isTandemActive && (
        <Checkbox label={t('staffReports.endTandemToo')} value={!!endTandem.value} onChange={endTandem.onChange} />
      )}
    </ReasonDialog>
  )
}
