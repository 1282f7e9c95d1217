import type { Fit } from '@tandem/domain/matching/schemas'
import { scoreWeights } from '@tandem/domain/matching/score'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Text } from '@/components/Text'
import { formatScore } from '../describe'

const parts = [
  { part: 'time', fill: 'bg-info' },
  { part: 'interests', fill: 'bg-accent' },
  { part: 'level', fill: 'bg-primary' },
] as const

/** The three parts end to end, on a track that is a score of 1. The figures always stand beside it. */
function ScoreBar({ fit, className }: { fit: Fit; className: string }) {
  return (
    <View aria-hidden className={`flex-row overflow-hidden rounded-full bg-line ${className}`}>
      {parts.map(({ part, fill }) => (
        <View key={part} className={fill} style={{ width: `${fit.parts[part] * 100}%` }} />
      ))}
    </View>
  )
}

/** For the end of a list row. */
export function ScoreMark({ fit }: { fit: Fit }) {
  const { t } = useTranslation()
  const score = formatScore(fit.score)
  return (
    <View accessible role="img" aria-label={t('matching.fit.score', { score })} className="items-end gap-1">
      <Text variant="strong">{score}</Text>
      <ScoreBar fit={fit} className="h-1.5 w-16" />
    </View>
  )
}

export function ScoreBreakdown({ fit }: { fit: Fit }) {
  const { t } = useTranslation()
  return (
    <View className="gap-2">
      <ScoreBar fit={fit} className="h-3" />
      <View className="flex-row flex-wrap gap-x-6 gap-y-2">
        {parts.map(({ part, fill }) => (
          <View key={part}>
            <LegendItem fill={fill} label={t(`matching.fit.part.${part}`)} />
            <Text variant="label" className="pl-4">
              {t('matching.fit.outOf', { value: formatScore(fit.parts[part]), most: formatScore(scoreWeights[part]) })}
            </Text>
          </View>
        ))}
      </View>
    </View>
  )
}

/** One entry of a chart's legend. `fill` is a background class. */
export function LegendItem({ fill, label }: { fill: string; label: string }) {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <View className={`h-2.5 w-2.5 rounded-sm ${fill}`} />
      <Text variant="small" tone="muted" className="shrink">
        {label}
      </Text>
    </View>
  )
}
