import type { Learner } from '@tandem/domain/learners/contract'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '@/components/EmptyState'
import { ListDetail } from '@/components/ListDetail'
import { Screen } from '@/components/Screen'
import { useBulkMessage } from '@/features/staff-bulk-message/useBulkMessage'
import { usePagedRead } from '@/hooks/useApi'
import { useWide } from '@/hooks/useLook'
import { LearnerDetail } from './components/LearnerDetail'
import { LearnerList } from './components/LearnerList'
import { SelectionBar } from './components/SelectionBar'
import { useLearnerSelection } from './useLearnerSelection'
import { useLearnersParams, type Filter } from './useLearnersParams'

/** A message is filled in for the language that put the learner on the list. */
function recipientOf({ id, displayName, profile }: Learner, { language, unmatched }: Filter) {
  const waitingIn = unmatched ? profile.targets.find(({ waitingSince }) => waitingSince)?.language : undefined
  return { learnerId: id, name: displayName, language: language ?? waitingIn }
}

export function LearnersScreen() {
  const { t } = useTranslation()
  const query = useLearnersParams()
  const { filter, openId, open } = query
  const learners = usePagedRead('listLearners', filter, { keepPrevious: true })
  const selection = useLearnerSelection(filter, learners.items)
  const listInView = useWide() || !openId
  const message = useBulkMessage({ onSent: () => selection.tickAll(false) })
  const write = () => message.writeTo(selection.items.map((learner) => recipientOf(learner, filter)))

  return (
    <Screen
      scroll={false}
      footer={listInView && selection.items.length > 0 && <SelectionBar selection={selection} onWrite={write} />}
    >
      <ListDetail
        listWidth={420}
        list={<LearnerList query={query} learners={learners} selection={selection} />}
        detail={openId && <LearnerDetail key={openId} learnerId={openId} onClose={() => open(undefined)} />}
        placeholder={
          <EmptyState
            icon="user-group"
            title={t('learners.placeholder.title')}
            message={t('learners.placeholder.message')}
          />
        }
      />
      {message.dialog}
    </Screen>
  )
}
