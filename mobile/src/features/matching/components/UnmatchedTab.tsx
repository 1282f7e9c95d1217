import type { UnmatchedSeat } from '@tandem/domain/matching/contract-shapes'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Avatar } from '@/components/Avatar'
import { EmptyState } from '@/components/EmptyState'
import { ListDetail } from '@/components/ListDetail'
import { ListRow } from '@/components/ListRow'
import { PagedList } from '@/components/PagedList'
import { Tag } from '@/components/Tag'
import { Text } from '@/components/Text'
import { usePagedRead, useRead } from '@/hooks/useApi'
import { languageName, languageNames, timeSince } from '@/i18n/format'
import { useMatchingAddress } from '../useMatchingAddress'
import { causeName } from './DiagnosisText'
import { LIST_WIDTH, type TabProps } from './lists'
import { SeatPane } from './SeatPane'

function UnmatchedRow({ learner, waitingSince, cause }: UnmatchedSeat) {
  const { t } = useTranslation()
  const { seat, openSeat } = useMatchingAddress()
  const { id, language, displayName, nativeLanguages } = learner
  return (
    <ListRow
      leading={<Avatar name={displayName} />}
      title={displayName}
      subtitle={t('learners.exchange', { speaks: languageNames(nativeLanguages), learns: languageName(language) })}
      trailing={
        <Text variant="small" tone="muted">
          {timeSince(waitingSince)}
        </Text>
      }
      selected={seat?.learnerId === id && seat.language === language}
      onPress={() => openSeat({ learnerId: id, language })}
    >
      <Tag tone={cause === 'awaiting_run' ? 'primary' : 'neutral'} label={causeName(cause)} />
    </ListRow>
  )
}

export function UnmatchedTab({ language, filter }: TabProps) {
  const { t } = useTranslation()
  const { seat, openSeat } = useMatchingAddress()
  const unmatched = usePagedRead('listUnmatched', { language })
  const count = useRead('getMatchingCounts', { language }).data?.unmatched
  const list = (
    <>
      <View className="min-h-12 flex-row flex-wrap items-center gap-x-4 border-b border-line px-4 py-1">
        <Text variant="small" tone="muted" className="grow">
          {!!count && t('matching.unmatched.count', { count })}
        </Text>
        {filter}
      </View>
      <PagedList
        query={unmatched}
        keyOf={({ learner }) => learner.id + learner.language}
        renderItem={(item) => <UnmatchedRow {...item} />}
        empty={
          <EmptyState
            icon="circle-check"
            tone="primary"
            title={t('matching.unmatched.empty')}
            message={t('matching.unmatched.emptyHint')}
          />
        }
      />
    </>
  )
  return (
    <ListDetail
      listWidth={LIST_WIDTH}
      list={list}
      detail={seat && <SeatPane key={seat.learnerId + seat.language} seat={seat} onClose={() => openSeat()} />}
      placeholder={
        unmatched.items.length > 0 && (
          <EmptyState icon="link" title={t('matching.unmatched.choose')} message={t('matching.unmatched.chooseHint')} />
        )
      }
    />
  )
}
