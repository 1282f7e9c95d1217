import type { MatchingCounts, UnmatchedSeat } from '@tandem/domain/matching/schemas'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { ListDetail } from '@/components/ListDetail'
import { ListRow } from '@/components/ListRow'
import { PagedList } from '@/components/PagedList'
import { SelectableRow } from '@/components/SelectableRow'
import { Tag } from '@/components/Tag'
import { Text } from '@/components/Text'
import { causeName } from '@/features/matching/DiagnosisText'
import { useBulkMessage } from '@/features/staff-bulk-message/useBulkMessage'
import { readWholeList, usePagedRead, useRead } from '@/hooks/useApi'
import { useSelection, type Selection } from '@/hooks/useSelection'
import { languageName, languageNames, timeSince } from '@/i18n/format'
import { useMatchingParams } from '../useMatchingParams'
import { FluentRunOffer } from './FluentRunOffer'
import { BulkActionsBar, LIST_WIDTH, type TabProps } from './lists'
import { SeatPane } from './SeatPane'

type ListedSeat = UnmatchedSeat & { id: string }

const withId = (seat: UnmatchedSeat): ListedSeat => ({ ...seat, id: seat.learner.id + seat.learner.language })

const recipientsOf = (seats: UnmatchedSeat[]) =>
  seats.map(({ learner: { id, displayName, language } }) => ({ learnerId: id, name: displayName, language }))

function UnmatchedRow({ item, ticked }: { item: ListedSeat; ticked: Selection<ListedSeat> }) {
  const { learner, waitingSince, cause, privateCause } = item
  const { t } = useTranslation()
  const { seat, openSeat } = useMatchingParams()
  const { id, language, displayName, nativeLanguages } = learner
  const canActNow = cause === 'awaiting_run' || privateCause?.kind === 'awaiting_approval'
  const isOpen = seat?.learnerId === id && seat.language === language
  return (
    <SelectableRow name={displayName} ticked={ticked.has(item)} onToggle={() => ticked.toggle(item)} isOpen={isOpen}>
      <ListRow
        title={displayName}
        subtitle={t('learners.exchange', { speaks: languageNames(nativeLanguages), learns: languageName(language) })}
        trailing={
          <Text variant="small" tone="muted">
            {timeSince(waitingSince)}
          </Text>
        }
        selected={isOpen}
        onPress={() => openSeat({ learnerId: id, language })}
      >
        <Tag tone={canActNow ? 'primary' : 'neutral'} label={causeName({ cause, privateCause })} />
      </ListRow>
    </SelectableRow>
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
  const items = useMemo(() => unmatched.items.map(withId), [unmatched.items])
  const ticked = useSelection(items, language)
  const message = useBulkMessage({ onSent: () => ticked.tickAll(false) })
  const everyone = () => readWholeList('listUnmatched', { language }).then(recipientsOf)
  const list = (
    <>
      <View className="min-h-12 flex-row flex-wrap items-center justify-end gap-x-4 border-b border-line px-4 py-1">
        <Text variant="small" tone="muted" className="grow basis-[180px]">
          {!!counts?.unmatched && <UnmatchedCount {...counts} />}
        </Text>
        {filter}
        {items.length > 0 && (
          <Button
            variant="ghost"
            icon="pen"
            label={t('bulkMessage.writeToAll')}
            loading={message.isGathering}
            onPress={() => message.writeToGathered(everyone)}
          />
        )}
      </View>
      <PagedList
        query={{ ...unmatched, items }}
        renderItem={(item) => <UnmatchedRow item={item} ticked={ticked} />}
        empty={<NobodyUnmatched language={language} areProposed={!!counts?.waitingLearners} />}
      />
      {ticked.items.length > 0 && (
        <BulkActionsBar ticked={ticked}>
          <Button
            icon="pen"
            label={t('bulkMessage.write')}
            onPress={() => message.writeTo(recipientsOf(ticked.items))}
          />
        </BulkActionsBar>
      )}
      {!language && ticked.items.length === 0 && <FluentRunOffer />}
      {message.dialog}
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
