import { useTranslation } from 'react-i18next'
import { EmptyState } from '@/components/EmptyState'
import { ListDetail } from '@/components/ListDetail'
import { Screen } from '@/components/Screen'
import { usePagedRead } from '@/hooks/useApi'
import { useWide } from '@/hooks/useLook'
import { LearnerDetail } from './components/LearnerDetail'
import { LearnerList } from './components/LearnerList'
import { SelectionBar } from './components/SelectionBar'
import { useLearnerSelection } from './useLearnerSelection'
import { useLearnersParams } from './useLearnersParams'

export function LearnersScreen() {
  const { t } = useTranslation()
  const query = useLearnersParams()
  const { filter, openId, open } = query
  const learners = usePagedRead('listLearners', filter, { keepPrevious: true })
  const selection = useLearnerSelection(filter, learners.items)
  const listInView = useWide() || !openId

  return (
    <Screen scroll={false} footer={listInView && selection.items.length > 0 && <SelectionBar selection={selection} />}>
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
    </Screen>
  )
}
