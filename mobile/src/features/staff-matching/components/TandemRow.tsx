import { DAY_MS } from '@tandem/domain/common/values'
import type { ActiveTandem } from '@tandem/domain/matching/schemas'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/Button'
import { ListRow } from '@/components/ListRow'
import { SelectableRow } from '@/components/SelectableRow'
import { Tag } from '@/components/Tag'
import { useWide } from '@/hooks/useLook'
import type { Selection } from '@/hooks/useSelection'
import { formatDate, timeAgo } from '@/i18n/format'
import { describePair, namesOf } from '../describe'

const LONG_SILENCE_MS = 14 * DAY_MS
const isQuiet = ({ lastActivityAt }: ActiveTandem) => Date.now() - Date.parse(lastActivityAt) > LONG_SILENCE_MS

export function TandemRow({
  tandem,
  ticked,
  onEnd,
}: {
  tandem: ActiveTandem
  ticked: Selection<ActiveTandem>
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
    <SelectableRow name={names} ticked={ticked.has(tandem)} onToggle={() => ticked.toggle(tandem)}>
      <ListRow title={names} subtitle={facts.join(' · ')} trailing={trailing}>
        {!wide && activity}
      </ListRow>
    </SelectableRow>
  )
}
