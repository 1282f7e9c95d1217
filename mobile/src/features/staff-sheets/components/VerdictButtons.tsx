import { SheetDecision, sheetLimits, Verdict, verdicts, type ActivitySheet } from '@tandem/domain/sheets/sheet'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/Button'
import { ReasonDialog } from '@/components/ReasonDialog'
import { useWrite } from '@/hooks/useApi'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import { showToast } from '@/stores/toast'

type Refusing = Extract<Verdict, 'reject' | 'withdraw'>
const isRefusing = (verdict: Verdict): verdict is Refusing => verdicts[verdict].to === 'rejected'

interface VerdictProps {
  sheet: ActivitySheet
  onDecided: () => void
}

function useDecision(onDecided: () => void, onError?: (error: Error) => unknown) {
  const { t } = useTranslation()
  return useWrite('decideOnSheet', {
    onError,
    onSuccess(_done, { verdict }) {
      showToast(t(`staffSheets.done.${verdict}`))
      onDecided()
    },
  })
}

function VerdictDialog({
  sheet,
  verdict,
  onDecided,
  onClose,
}: VerdictProps & { verdict: Refusing; onClose: () => void }) {
  const { t } = useTranslation()
  const form = useSchemaForm(SheetDecision, { sheetId: sheet.id, revision: sheet.revision, verdict, reason: '' })
  const decide = useDecision(onDecided, form.showRefusal)
  return (
    <ReasonDialog
      form={form}
      title={t(`staffSheets.reasonFor.${verdict}`, { title: sheet.title })}
      field={{
        name: 'reason',
        label: t('staffSheets.reason'),
        hint: t('staffSheets.reasonHint'),
        limit: sheetLimits.reason,
      }}
      submitLabel={t(`staffSheets.verdict.${verdict}`)}
      submitting={decide.isPending}
      onSubmit={decide.mutate}
      onClose={onClose}
    />
  )
}

/** `hidden` takes the buttons away, but not a reason that is being typed. */
export function VerdictButtons({ sheet, hidden, onDecided }: VerdictProps & { hidden: boolean }) {
  const { t } = useTranslation()
  const [refusing, setRefusing] = useState<Refusing>()
  const decide = useDecision(onDecided)
  const open = hidden ? [] : Verdict.options.filter((verdict) => verdicts[verdict].from === sheet.status)
  return (
    <View className="flex-row gap-2">
      {open.map((verdict) => {
        const label = t(`staffSheets.verdict.${verdict}`)
        return isRefusing(verdict) ? (
          <Button
            key={verdict}
            variant="outline"
            tone="danger"
            icon="xmark"
            label={label}
            onPress={() => setRefusing(verdict)}
          />
        ) : (
          <Button
            key={verdict}
            icon="check"
            label={label}
            loading={decide.isPending}
            onPress={() => decide.mutate({ sheetId: sheet.id, revision: sheet.revision, verdict })}
          />
        )
      })}
      {refusing && (
        <VerdictDialog sheet={sheet} verdict={refusing} onDecided={onDecided} onClose={() => setRefusing(undefined)} />
      )}
    </View>
  )
}
