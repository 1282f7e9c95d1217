import { DAY_MS } from '@tandem/domain/common/values'
import { type TandemFilter, tandemOrders } from '@tandem/domain/matching/contract'
import type { ActiveTandem } from '@tandem/domain/matching/contract-shapes'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/Button'
import { ChoiceChips } from '@/components/Chips'
import { EmptyState } from '@/components/EmptyState'
import { ListRow } from '@/components/ListRow'
import { PagedList } from '@/components/PagedList'
import { Tag } from '@/components/Tag'
import { SearchField } from '@/components/TextField'
import { TickableRow } from '@/components/TickableRow'
import { usePagedRead } from '@/hooks/useApi'
import { useWide } from '@/hooks/useLook'
import { useSearch } from '@/hooks/useSearch'
import { formatDate, timeAgo } from '@/i18n/format'
import { describePair, namesOf } from '../describe'
import { type Ticked, useTicked } from '../useTicked'
import { EndTandemsSheet } from './EndTandemsSheet'
import { type TabProps, TickAll, TickedBar } from './lists'

const LONG_SILENCE_MS = 14 * DAY_MS
const isQuiet = ({ lastActivityAt }: ActiveTandem) => Date.now() - Date.parse(lastActivityAt) > LONG_SILENCE_MS

function TandemRow({
  tandem,
  ticked,
  onEnd,
}: {
  tandem: ActiveTandem
  ticked: Ticked<ActiveTandem>
  onEnd: () => void
}) {
  const { t } = useTranslation()
  const wide = useWide()
  const { learners, messageCount, callCount, lastActivityAt, startedAt } = tandem
  const counts = [
    messageCount > 0 && t('matching.tandems.messages', { count: messageCount }),
    callCount > 0 && t('matching.tandems.calls', { count: callCount }),
  ].filter(Boolean)
  const summary = t('matching.tandems.activity', {
    counts: counts.join(', '),
    count: messageCount + callCount,
    ago: timeAgo(lastActivityAt),
  })
  const names = namesOf(learners)
  const facts = [
    describePair(tandem),
    ...learners.filter(({ isOwn }) => !isOwn).map(({ universityName }) => universityName),
    t('matching.tandems.started', { date: formatDate(startedAt) }),
  ]
  const activity = (
    <View>
      <Tag
        tone={isQuiet(tandem) ? 'warning' : 'neutral'}
        label={counts.length > 0 ? summary : t('matching.tandems.silent')}
      />
    </View>
  )
  const trailing = (
    <View className="flex-row items-center gap-4">
      {wide && activity}
      <Button
        variant="ghost"
        tone="danger"
        label={t('matching.tandems.end')}
        aria-label={t('matching.tandems.endOne', { names })}
        onPress={onEnd}
      />
    </View>
  )
  return (
    <TickableRow name={names} ticked={ticked.has(tandem)} onToggle={() => ticked.toggle(tandem)}>
      <ListRow title={names} subtitle={facts.join(' · ')} trailing={trailing}>
        {!wide && activity}
      </ListRow>
    </TickableRow>
  )
}

export function TandemsTab({ language, filter }: TabProps) {
  const { t } = useTranslation()
  const { search, field } = useSearch()
  const [order, setOrder] = useState<TandemFilter['order']>('newest')
  const wanted = search || undefined
  const tandems = usePagedRead('listActiveTandems', { language, order, search: wanted }, { keepPrevious: true })
  const ticked = useTicked(tandems.items)
  const [ending, setEnding] = useState<ActiveTandem[]>()
  const empty =
    wanted || language ? (
      <EmptyState icon="magnifying-glass" title={t('matching.tandems.noneFound')} />
    ) : (
      <EmptyState icon="comments" title={t('matching.tandems.empty')} message={t('matching.tandems.emptyHint')} />
    )

  return (
    <View className="flex-1 bg-surface">
      <View className="flex-row flex-wrap items-center gap-x-6 gap-y-2 px-4 pt-2">
        <View className="w-[428px] max-w-full">
          <SearchField label={t('matching.tandems.search')} {...field} />
        </View>
        <ChoiceChips
          hideLabel
          label={t('matching.tandems.orderBy')}
          options={tandemOrders.map((value) => ({ value, label: t(`matching.tandems.order.${value}`) }))}
          value={order}
          onChange={setOrder}
        />
      </View>
      <TickAll ticked={ticked} caption={t('matching.selection.all')}>
        {filter}
      </TickAll>
      <PagedList
        query={tandems}
        empty={empty}
        renderItem={(tandem) => <TandemRow tandem={tandem} ticked={ticked} onEnd={() => setEnding([tandem])} />}
      />
      {ticked.items.length > 0 && (
        <TickedBar ticked={ticked}>
          <Button
            tone="danger"
            label={t('matching.tandems.endSelected', { count: ticked.items.length })}
            onPress={() => setEnding(ticked.items)}
          />
        </TickedBar>
      )}
      {ending && <EndTandemsSheet tandems={ending} onClose={() => setEnding(undefined)} />}
    </View>
  )
}
