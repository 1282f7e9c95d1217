import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { formatList } from '@/i18n/format'
import type { ProposalDecisions } from '../useProposalDecisions'

const MOST_SHOWN = 20

/** The proposals that the last decision could not be applied to, each with the reason. */
export function RefusedProposals({
  decisions: { refused, changedMeanwhile, dismissRefused },
}: {
  decisions: ProposalDecisions
}) {
  const { t } = useTranslation()
  const lines = refused
    .slice(0, MOST_SHOWN)
    .map(({ names, message }): string => t('matching.proposals.refusal', { names: formatList(names), message }))
  if (refused.length > MOST_SHOWN)
    lines.push(t('matching.proposals.moreRefused', { count: refused.length - MOST_SHOWN }))
  if (changedMeanwhile > 0) lines.push(t('matching.proposals.changedMeanwhile', { count: changedMeanwhile }))
  const count = refused.length + changedMeanwhile
  return (
    <Banner tone="danger" title={t('matching.proposals.refused', { count })} message={lines.join('\n')}>
      <View className="flex-row">
        <Button variant="outline" tone="neutral" label={t('common.close')} onPress={dismissRefused} />
      </View>
    </Banner>
  )
}
