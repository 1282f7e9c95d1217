import { hasPlacementTest } from '@tandem/domain/placement/bands'
import type { Target } from '@tandem/domain/profiles/profile'
import { levels, type Level } from '@tandem/domain/profiles/traits'
import { Redirect, useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/Button'
import { HeroCard } from '@/components/Card'
import { RadioCard } from '@/components/RadioCard'
import { Screen } from '@/components/Screen'
import { Heading, Text } from '@/components/Text'
import { TestInvitation } from '@/features/placement/components/TestInvitation'
import { useWrite } from '@/hooks/useApi'
import { useGoBack } from '@/hooks/useGoBack'
import { useAccount } from '@/hooks/useSession'
import { describeLevel, levelName } from '@/i18n/format'
import { updateAccount } from '@/stores/session'
import { showToast } from '@/stores/toast'
import { confirmLosingTestedLevels } from './testedLevels'

const selfAssessedLevels = levels.filter((level) => level !== 'A0')

function LevelChoice({ target }: { target: Target }) {
  const { t } = useTranslation()
  const goBack = useGoBack()
  const { language } = target
  const [picked, setPicked] = useState(target.levelSource === 'self_assessed' ? target.level : undefined)
  const hasTest = hasPlacementTest(language)
  const setLevel = useWrite('setLevel', {
    onSuccess(account, { level }) {
      updateAccount(account)
      showToast(t('onboarding.level.saved', { language, level }))
      goBack()
    },
  })
  async function save(level: Level) {
    if (await confirmLosingTestedLevels([target], 'replacing')) setLevel.mutate({ language, level })
  }
  const saving = setLevel.isPending ? setLevel.variables.level : undefined
  const beginner = (
    <Button
      variant="outline"
      icon="seedling"
      label={t('onboarding.level.beginner')}
      loading={saving === 'A0'}
      onPress={() => save('A0')}
    />
  )

  return (
    <Screen
      back
      title={t('onboarding.level.title', { language })}
      footer={
        picked && <Button label={t('onboarding.level.save')} loading={saving === picked} onPress={() => save(picked)} />
      }
    >
      <HeroCard>
        <View className="gap-1">
          <Heading variant="title" tone="onSolid">
            {t('onboarding.level.question', { language })}
          </Heading>
          {target.levelSource && (
            <Text variant="strong" tone="onSolid">
              {t('placement.current', { level: describeLevel(target) })}
            </Text>
          )}
          {!hasTest && <Text tone="onSolid">{t('onboarding.level.why')}</Text>}
        </View>
        {hasTest ? <TestInvitation language={language} /> : beginner}
      </HeroCard>
      {hasTest && beginner}
      <Heading>{t('onboarding.level.pick')}</Heading>
      <View role="radiogroup" aria-label={t('onboarding.level.pick')} className="gap-2">
        {selfAssessedLevels.map((level) => (
          <RadioCard
            key={level}
            title={levelName(level)}
            hint={t(`onboarding.level.canDo.${level}`)}
            selected={level === picked}
            onPress={() => setPicked(level)}
          />
        ))}
      </View>
    </Screen>
  )
}

export function LevelScreen() {
  const { language } = useLocalSearchParams<{ language: string }>()
  const target = useAccount().profile?.targets.find((one) => one.language === language)
  return target ? <LevelChoice key={language} target={target} /> : <Redirect href="/" />
}
