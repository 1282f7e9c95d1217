import type { MatchingCounts, UnmatchedSeat } from '@tandem/domain/matching/schemas'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Avatar } from '@/components/Avatar'
import { EmptyState } from '@/components/EmptyState'
import { ListDetail } from '@/components/ListDetail'
import { ListRow } from '@/components/ListRow'
import { PagedList } from '@/components/PagedList'
import { Tag } from '@/components/Tag'
import { Text } from '@/components/Text'
import { causeName } from '@/features/matching/DiagnosisText'
import { usePagedRead, useRead } from '@/hooks/useApi'
import { languageName, languageNames, timeSince } from '@/i18n/format'
import { useMatchingParams } from '../useMatchingParams'
import { LIST_WIDTH, type TabProps } from './lists'
import { SeatPane } from './SeatPane'

function UnmatchedRow({ learner, waitingSince, cause, privateCause }: UnmatchedSeat) {
  const { t } = useTranslation()
  const { seat, openSeat } = useMatchingParams()
  const { id, language, displayName, nativeLanguages } = learner
  const canActNow = cause === 'awaiting_run' || privateCause?.kind === 'awaiting_approval'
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
      <Tag tone={canActNow ? 'primary' : 'neutral'} label={causeName({ cause, privateCause })} />
    </ListRow>
  )
}

/** The list has a row for each language. Listed and unlisted learners add up to the Dashboard's figure. */
function UnmatchedCount({ unmatched, unmatchedLearners, waitingLearners }: MatchingCounts) {
  const { t } = useTranslation()
  const proposed = waitingLearners - unmatchedLearners
  return [
    unmatched > unmatchedLearners
      ? t('matching.unmatched.countByLanguage', { count: unmatchedLearners, rows: unmatched })
      : t('matching.unmatched.count', { count: unmatchedLearners }),
    proposed > 0 && ` ${t('matching.unmatched.proposed', { count: proposed })}`,
  ]
}

function NobodyUnmatched({ language, areProposed }: { language?: string; areProposed: boolean }) {
  const { t } = useTranslation()
  const who = areProposed ? 'allProposed' : 'nobody'
  return (
    <EmptyState
      icon="circle-check"
      tone="primary"
      title={language ? t(`matching.unmatched.${who}In`, { language }) : t(`matching.unmatched.${who}`)}
      message={t('matching.unmatched.emptyHint')}
    />
  )
}

export function UnmatchedTab({ language, filter }: TabProps) {
  const { t } = useTranslation()
  const { seat, openSeat } = useMatchingParams()
  const unmatched = usePagedRead('listUnmatched', { language })
  const counts = useRead('getMatchingCounts', { language }).data
  const list = (
    <>
      <View className="min-h-12 flex-row flex-wrap items-center gap-x-4 border-b border-line px-4 py-1">
        <Text variant="small" tone="muted" className="grow basis-[180px]">
          {!!counts?.unmatched && <UnmatchedCount {...counts} />}
        </Text>
        {filter}
      </View>
      <PagedList
        query={unmatched}
        keyOf={({ learner }) => learner.id + learner.language}
        renderItem={(item) => <UnmatchedRow {...item} />}
        empty={<NobodyUnmatched language={language} areProposed={!!counts?.waitingLearners} />}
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
