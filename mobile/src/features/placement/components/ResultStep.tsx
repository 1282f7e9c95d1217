import type { PlacementResult } from '@tandem/domain/placement/contract'
import { TEST_LENGTH } from '@tandem/domain/placement/next-band'
import { isPassed, PASS_PERCENT, type BandScore } from '@tandem/domain/placement/score'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/Button'
import { Card, HeroCard } from '@/components/Card'
import { ProgressBar } from '@/components/ProgressBar'
import { Screen } from '@/components/Screen'
import { Heading, Text } from '@/components/Text'
import { useGoBack } from '@/hooks/useGoBack'
import { levelName } from '@/i18n/format'

function BandRow({ score }: { score: BandScore }) {
  const { t } = useTranslation()
  const { band, asked, correct } = score
  return (
    <View className="gap-1">
      <View className="flex-row justify-between gap-3">
        <Text variant="label" className="shrink">
          {levelName(band)}
        </Text>
        <Text variant="small" tone="muted">
          {t('placement.result.band', { correct, asked })}
        </Text>
      </View>
      <ProgressBar value={correct / asked} label={levelName(band)} tone={isPassed(score) ? 'primary' : 'neutral'} />
    </View>
  )
}

interface ResultStepProps {
  title: string
  language: string
  result: PlacementResult
}

export function ResultStep({ title, language, result: { level, correct, bands } }: ResultStepProps) {
  const { t } = useTranslation()
  const goBack = useGoBack()
  return (
    <Screen back title={title} footer={<Button label={t('common.continue')} onPress={goBack} />}>
      <HeroCard tone="primary">
        <View className="gap-1">
          <Text variant="label" tone="onSolid">
            {t('placement.result.heading', { language })}
          </Text>
          <Heading variant="display" tone="onSolid">
            {levelName(level)}
          </Heading>
        </View>
        <Text tone="onSolid">{level === 'A0' ? t('placement.result.A0') : t(`onboarding.level.canDo.${level}`)}</Text>
      </HeroCard>
      <Card title={t('placement.result.score', { correct, total: TEST_LENGTH })}>
        {bands.map((score) => (
          <BandRow key={score.band} score={score} />
        ))}
        <Text variant="small" tone="muted">
          {t('placement.result.rule', { percent: PASS_PERCENT })}
        </Text>
      </Card>
      <Text variant="small" tone="muted" className="text-center">
        {t('placement.result.estimate')}
      </Text>
    </Screen>
  )
}
