import type { Proposal } from '@tandem/domain/matching/schemas'
import { useEffect, useEffectEvent } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'
import { EmptyState } from '@/components/EmptyState'
import { ListDetail } from '@/components/ListDetail'
import { ListRow } from '@/components/ListRow'
import { PagedList } from '@/components/PagedList'
import { SelectableRow } from '@/components/SelectableRow'
import { Tag, TagRow } from '@/components/Tag'
import { usePagedRead, useRead } from '@/hooks/useApi'
import { type Selection, useSelection } from '@/hooks/useSelection'
import { describePair, namesOf } from '../describe'
import { useMatchingParams } from '../useMatchingParams'
import { useProposalDecisions } from '../useProposalDecisions'
import { WarningTags } from './FitDetail'
import { LIST_WIDTH, type TabProps, SelectAll } from './lists'
import { ProposalActions } from './ProposalActions'
import { ProposalDetail } from './ProposalDetail'
import { RefusedProposals } from './RefusedProposals'
import { ScoreMark } from './ScoreBar'

function ProposalRow({ proposal, ticked }: { proposal: Proposal; ticked: Selection<Proposal> }) {
  const { t } = useTranslation()
  const { proposalId, openProposal } = useMatchingParams()
  const names = namesOf(proposal.learners)
  const isOpen = proposal.id === proposalId
  return (
    <SelectableRow name={names} ticked={ticked.has(proposal)} onToggle={() => ticked.toggle(proposal)} isOpen={isOpen}>
      <ListRow
        title={names}
        subtitle={describePair(proposal)}
        trailing={<ScoreMark fit={proposal} />}
        selected={isOpen}
        onPress={() => openProposal(proposal.id)}
      >
        <TagRow>
          {proposal.isAskedFor && <Tag tone="primary" icon="user-group" label={t('ownPartner.askedFor')} />}
          {proposal.fluentIds.length > 0 && <Tag tone="accent" label={t('fluent.speaker')} />}
          <WarningTags fit={proposal} />
        </TagRow>
      </ListRow>
    </SelectableRow>
  )
}

export function ProposalsTab({ language, filter }: TabProps) {
  const { t } = useTranslation()
  const { proposalId, openProposal } = useMatchingParams()
  const proposals = usePagedRead('listProposals', { language })
  const { proposals: count, unmatched } = useRead('getMatchingCounts', { language }).data ?? {}
  const ticked = useSelection(proposals.items)
  const decisions = useProposalDecisions(() => openProposal(undefined))
  const open = proposals.items.find(({ id }) => id === proposalId)

  const isGone = !!proposalId && !open && !proposals.isFetching
  const close = useEffectEvent(() => openProposal(undefined))
  useEffect(() => {
    if (isGone) close()
  }, [isGone])

  const list = (
    <>
      <SelectAll ticked={ticked} caption={count === undefined ? '' : t('matching.proposals.count', { count })}>
        {filter}
      </SelectAll>
      {decisions.refused.length + decisions.changedMeanwhile > 0 && (
        <ScrollView style={{ maxHeight: 240, flexGrow: 0, flexShrink: 0 }} contentContainerStyle={{ padding: 12 }}>
          <RefusedProposals decisions={decisions} />
        </ScrollView>
      )}
      <PagedList
        query={proposals}
        renderItem={(proposal) => <ProposalRow proposal={proposal} ticked={ticked} />}
        empty={
          <EmptyState
            icon="shuffle"
            title={language ? t('matching.proposals.emptyIn', { language }) : t('matching.proposals.empty')}
            message={t(unmatched === 0 ? 'matching.proposals.nobodyToPair' : 'matching.proposals.emptyHint')}
          />
        }
      />
      <ProposalActions ticked={ticked} decisions={decisions} language={language} />
    </>
  )
  return (
    <ListDetail
      listWidth={LIST_WIDTH}
      list={list}
      detail={open && <ProposalDetail key={open.id} proposal={open} decisions={decisions} />}
      placeholder={
        proposals.items.length > 0 && (
          <EmptyState
            icon="user-group"
            title={t('matching.proposals.choose')}
            message={t('matching.proposals.chooseHint')}
          />
        )
      }
    />
  )
}
