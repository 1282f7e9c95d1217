import { DESCRIPTION_LIMIT, ReportReason, type MyReport } from '@tandem/domain/reports/report'
import type { MyTandem } from '@tandem/domain/tandems/contract'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { Field } from '@/components/Field'
import { RadioCard } from '@/components/RadioCard'
import { Screen } from '@/components/Screen'
import { TextField } from '@/components/TextField'
import { useAccount } from '@/hooks/useSession'
import { useReportForm } from '../useReportForm'
import { AttachedMessagesField } from './AttachedMessagesField'

interface ReportFormProps {
  tandem: MyTandem
  firstSeq: number | undefined
  onSent: (report: MyReport) => void
}

export function ReportForm({ tandem, firstSeq, onSent }: ReportFormProps) {
  const { t } = useTranslation()
  const { reason, description, messages, problem, isSending, send } = useReportForm(tandem.id, firstSeq, onSent)
  const { displayName: name, university } = tandem.partner
  const isLocal = university?.id === useAccount().university.id
  return (
    <Screen
      back
      title={t('reports.action')}
      subtitle={name}
      footer={
        <>
          <Banner tone="danger" message={problem} />
          <Button tone="danger" icon="flag" label={t('reports.form.send')} loading={isSending} onPress={send} />
        </>
      }
    >
      <Banner icon="lock" message={t(isLocal ? 'reports.form.privacy' : 'reports.form.privacyAcross', { name })} />
      <Field label={t('reports.form.reason')} error={reason.error}>
        <View role="radiogroup" aria-label={t('reports.form.reason')} className="gap-2">
          {ReportReason.options.map((option) => (
            <RadioCard
              key={option}
              title={t(`reports.reasons.${option}`)}
              hint={t(`reports.reasonHints.${option}`)}
              selected={option === reason.value}
              onPress={() => reason.onChange(option)}
            />
          ))}
        </View>
      </Field>
      {reason.value === 'harassment' && <Banner tone="warning" message={t('reports.form.emergency')} />}
      <TextField multiline label={t('reports.form.description')} limit={DESCRIPTION_LIMIT} {...description} />
      <AttachedMessagesField tandem={tandem} firstSeq={firstSeq} {...messages} />
    </Screen>
  )
}
