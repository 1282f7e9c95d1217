import type { Learner } from '@tandem/domain/learners/contract'
import type { ComponentProps } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { ListRow } from '@/components/ListRow'
import { PagedList } from '@/components/PagedList'
import { Header } from '@/components/Screen'
import { SelectableRow } from '@/components/SelectableRow'
import { Tag } from '@/components/Tag'
import { describeExchange, learnerTagOf } from '../describe'
import type { LearnerSelection } from '../useLearnerSelection'
import type { LearnersParams } from '../useLearnersParams'
import { LearnerFilters } from './LearnerFilters'
import { NoLearners } from './NoLearners'

interface LearnerListProps {
  query: LearnersParams
  learners: ComponentProps<typeof PagedList<Learner>>['query'] & { isPlaceholderData: boolean }
  selection: LearnerSelection
}

function LearnerRow({ learner, query, selection }: { learner: Learner } & Omit<LearnerListProps, 'learners'>) {
  const { id, displayName: name } = learner
  const isOpen = id === query.openId
  return (
    <SelectableRow
      name={name}
      ticked={selection.has(learner)}
      onToggle={() => selection.toggle(learner)}
      isOpen={isOpen}
    >
      <ListRow
        title={name}
        subtitle={describeExchange(learner)}
        trailing={<Tag {...learnerTagOf(learner)} />}
        selected={isOpen}
        onPress={() => query.open(id)}
      />
    </SelectableRow>
  )
}

export function LearnerList({ query, learners, selection }: LearnerListProps) {
  const { t } = useTranslation()
  const selectAll = learners.items.length > 0 && (
    <Button
      variant="ghost"
      label={t('learners.selection.all')}
      loading={selection.isGathering}
      disabled={learners.isPlaceholderData}
      onPress={selection.selectAll}
    />
  )
  return (
    <>
      <Header title={t('navigation.learners')} actions={selectAll} />
      <PagedList
        query={learners}
        header={<LearnerFilters query={query} />}
        empty={<NoLearners query={query} />}
        renderItem={(learner) => <LearnerRow learner={learner} query={query} selection={selection} />}
      />
    </>
  )
}
