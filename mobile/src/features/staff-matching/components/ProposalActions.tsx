import type { Proposal } from '@tandem/domain/matching/schemas'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/Button'
import { useRead } from '@/hooks/useApi'
import type { Selection } from '@/hooks/useSelection'
import type { ProposalDecisions } from '../useProposalDecisions'
import { BulkActionsBar } from './lists'

export function ProposalActions({
  ticked,
  decisions,
  language,
}: {
  ticked: Selection<Proposal>
  decisions: ProposalDecisions
  language?: string
}) {
  const { t } = useTranslation()
  const counts = useRead('getMatchingCounts', { language }).data
  const count = ticked.items.length
  if (count > 0) {
    return (
      <BulkActionsBar ticked={ticked}>
        <Button
          label={t('matching.proposals.confirmSelected', { count })}
          loading={decisions.isConfirming}
          onPress={() => decisions.confirmMany(ticked.items)}
        />
        <Button
          variant="outline"
          tone="danger"
          label={t('matching.proposals.rejectSelected', { count })}
          loading={decisions.isRejecting}
          onPress={() => decisions.reject(ticked.items)}
        />
      </BulkActionsBar>
    )
  }
  if (!counts?.withoutWarning) return null
  const { withoutWarning, lastProposedAt } = counts
  return (
    <View className="border-t border-line px-4 py-2">
      <Button
        variant="outline"
        tone="primary"
        icon="check-double"
        label={
          decisions.isConfirmingClear
            ? t('matching.proposals.confirming', { done: Math.max(decisions.clearAtStart - withoutWarning, 0) })
            : t('matching.proposals.confirmClear', { count: withoutWarning })
        }
        loading={decisions.isConfirmingClear}
        onPress={() => decisions.confirmClear(withoutWarning, { language, proposedBy: lastProposedAt ?? undefined })}
      />
    </View>
  )
}
