import type { Proposal } from '@tandem/domain/matching/schemas'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { DetailHeader } from '@/components/ListDetail'
import { Scroller } from '@/components/Scroller'
import { Text } from '@/components/Text'
import { timeAgo } from '@/i18n/format'
import { describePair, mayStart, namesOf } from '../describe'
import { useMatchingParams } from '../useMatchingParams'
import type { ProposalDecisions } from '../useProposalDecisions'
import { FitDetail } from './FitDetail'

export function ProposalDetail({ proposal, decisions }: { proposal: Proposal; decisions: ProposalDecisions }) {
  const { t } = useTranslation()
  const { openProposal, openSeat } = useMatchingParams()

  return (
    <>
      <DetailHeader
        title={namesOf(proposal.learners)}
        subtitle={describePair(proposal)}
        onClose={() => openProposal(undefined)}
      />
      <Scroller contentContainerStyle={{ padding: 16, gap: 4 }}>
        {proposal.isAskedFor && (
          <View className="pb-2">
            <Banner
              tone="primary"
              icon="user-group"
              title={t('ownPartner.askedFor')}
              message={t('ownPartner.askedForHint')}
            />
          </View>
        )}
        <FitDetail fit={proposal} learners={proposal.learners} />
        {proposal.learners
          .filter(({ isOwn }) => isOwn)
          .map(({ id, language, displayName }) => (
            <Button
              key={id}
              variant="ghost"
              label={t('matching.proposals.otherPartnerFor', { name: displayName })}
              onPress={() => openSeat({ learnerId: id, language })}
            />
          ))}
      </Scroller>
      <View className="flex-row flex-wrap items-center justify-end gap-2 border-t border-line bg-surface px-4 py-2">
        <Text variant="small" tone="muted" className="grow basis-[120px]">
          {t('matching.proposals.lapses', { when: timeAgo(proposal.lapsesAt) })}
        </Text>
        <Button
          icon="check"
          label={t('matching.proposals.confirm')}
          loading={decisions.isConfirming}
          disabled={!mayStart(proposal)}
          onPress={() => decisions.confirmOne(proposal)}
        />
        <Button
          variant="outline"
          tone="danger"
          label={t('matching.proposals.reject')}
          loading={decisions.isRejecting}
          onPress={() => decisions.reject([proposal])}
        />
      </View>
    </>
  )
}
