import type { LanguageBalance } from '@tandem/domain/matching/schemas'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Card } from '@/components/Card'
import { EmptyState } from '@/components/EmptyState'
import { QueryState } from '@/components/QueryState'
import { Scroller } from '@/components/Scroller'
import { Tag } from '@/components/Tag'
import { Text } from '@/components/Text'
import { useRead } from '@/hooks/useApi'
import { languageName } from '@/i18n/format'
import { LegendItem } from './ScoreBar'

const fills = { learners: 'bg-warning', ownSpeakers: 'bg-info', partnerSpeakers: 'bg-accent' }
type Series = keyof typeof fills

/** Leaves room for the figure after the longest bar. */
const LONGEST_BAR_PERCENT = 75

function Bar({ balance, series, scale }: { balance: LanguageBalance; series: Series[]; scale: number }) {
  const shown = series.filter((one) => balance[one] > 0)
  return (
    <View className="flex-row items-center gap-0.5">
      {shown.map((one) => (
        <View
          key={one}
          className={`h-3 min-w-0.5 rounded-sm ${fills[one]}`}
          style={{ width: `${(balance[one] / scale) * LONGEST_BAR_PERCENT}%` }}
        />
      ))}
      <Text variant="caption" tone="muted" className="pl-1">
        {shown.map((one) => balance[one]).join(' + ') || 0}
      </Text>
    </View>
  )
}

function BalanceRow({ balance, scale }: { balance: LanguageBalance; scale: number }) {
  const { t } = useTranslation()
  const { language, offered } = balance
  return (
    <View className="flex-row flex-wrap items-center gap-x-4 gap-y-1.5 border-t border-line pt-3">
      <View
        accessible
        role="img"
        aria-label={t('matching.balance.row', { ...balance })}
        className="min-w-64 flex-1 flex-row items-center gap-3"
      >
        <Text variant="strong" className="w-28">
          {languageName(language)}
        </Text>
        <View className="flex-1">
          <Bar balance={balance} series={['learners']} scale={scale} />
          <Bar balance={balance} series={['ownSpeakers', 'partnerSpeakers']} scale={scale} />
        </View>
      </View>
      <View className="w-[380px] max-w-full">
        {balance.shortage > 0 && (
          <Tag
            tone="warning"
            icon="bullhorn"
            label={t('matching.balance.recruit', { count: balance.shortage, offered })}
          />
        )}
      </View>
    </View>
  )
}

function BalanceChart({ items }: { items: LanguageBalance[] }) {
  const { t } = useTranslation()
  if (items.length === 0) {
    return (
      <EmptyState icon="chart-simple" title={t('matching.balance.empty')} message={t('matching.balance.emptyHint')} />
    )
  }
  const scale = Math.max(...items.flatMap((one) => [one.learners, one.ownSpeakers + one.partnerSpeakers]))
  return (
    <Card title={t('matching.balance.title')}>
      <Text variant="small" tone="muted">
        {t('matching.balance.hint')}
      </Text>
      <View className="flex-row flex-wrap gap-x-5 gap-y-1">
        {(Object.keys(fills) as Series[]).map((series) => (
          <LegendItem key={series} fill={fills[series]} label={t(`matching.balance.${series}`)} />
        ))}
      </View>
      {items.map((balance) => (
        <BalanceRow key={balance.language} balance={balance} scale={scale} />
      ))}
    </Card>
  )
}

export function BalanceTab() {
  return (
    <Scroller contentContainerStyle={{ padding: 16 }}>
      <QueryState query={useRead('getLanguageBalance')}>{({ items }) => <BalanceChart items={items} />}</QueryState>
    </Scroller>
  )
}
