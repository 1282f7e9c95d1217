import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { HeroCard } from '@/components/Card'
import { Tag } from '@/components/Tag'
import { Heading, Text } from '@/components/Text'
import { useAccount } from '@/hooks/useSession'

const steps = ['approval', 'search', 'meet'] as const

const stages = {
  pending: { icon: 'hourglass-half', tone: 'warning', step: 0 },
  queued: { icon: 'magnifying-glass', tone: 'primary', step: 1 },
  paused: { icon: 'pause', tone: 'neutral', step: 1 },
} as const

export function StatusHero({ stage }: { stage: keyof typeof stages }) {
  const { t } = useTranslation()
  const university = useAccount().university.name
  const { icon, tone, step } = stages[stage]
  const progress = t('home.awaiting.progress', { number: step + 1, step: t(`home.awaiting.steps.${steps[step]}`) })
  return (
    <HeroCard>
      <View aria-live="polite" className="gap-2">
        <Tag icon={icon} tone={tone} label={t(`home.awaiting.${stage}.status`)} />
        <Heading variant="title" tone="onSolid">
          {t(`home.awaiting.${stage}.title`)}
        </Heading>
        <Text tone="onSolid">{t(`home.awaiting.${stage}.message`, { university })}</Text>
      </View>
      <View accessible role="img" aria-label={progress} className="flex-row gap-2">
        {steps.map((name, index) => (
          <View key={name} className="flex-1 gap-1.5">
            <View className={`h-2.5 rounded-full ${index <= step ? 'bg-on-solid' : 'bg-info-edge'}`} />
            <Text variant={index === step ? 'label' : 'small'} tone="onSolid" maxFontSizeMultiplier={1.3}>
              {t(`home.awaiting.steps.${name}`)}
            </Text>
          </View>
        ))}
      </View>
    </HeroCard>
  )
}
