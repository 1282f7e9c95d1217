import type { Report } from '@tandem/domain/reports/report'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { TagRow } from '@/components/Tag'
import { useTakeStep } from '../hooks'
import { needsText, stepLooks, type ActionWithText } from '../looks'

/** The report's next steps. The buttons that write to a learner are on PartyCard. */
export function StepButtons({ report, onWrite }: { report: Report; onWrite: (action: ActionWithText) => void }) {
  const { t } = useTranslation()
  const step = useTakeStep()
  const actions = report.actions.filter((action) => action !== 'contact_reporter' && action !== 'contact_reported')
  return (
    <TagRow>
      {actions.map((action) => (
        <Button
          key={action}
          variant={action === 'resolve' ? 'solid' : 'outline'}
          label={t(`staffReports.actions.${action}.label`)}
          loading={step.isPending && step.variables.action === action}
          onPress={() => (needsText(action) ? onWrite(action) : step.mutate({ reportId: report.id, action }))}
          {...stepLooks[action]}
        />
      ))}
    </TagRow>
  )
}
