import type { Question } from '@tandem/domain/placement/contract'
import { TEST_LENGTH } from '@tandem/domain/placement/next-band'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { noTranslateRef } from '@/components/pageTranslation'
import { ProgressBar } from '@/components/ProgressBar'
import { RadioCard } from '@/components/RadioCard'
import { Screen } from '@/components/Screen'
import { languageProps, Text } from '@/components/Text'
import { useOnline } from '@/stores/connection'
import { useAnswer } from '../hooks'
import { Prompt } from './Prompt'

interface QuestionStepProps {
  title: string
  language: string
  attemptId: string
  question: Question
  onBack: () => void
}

export function QuestionStep({ title, language, attemptId, question, onBack }: QuestionStepProps) {
  const { t } = useTranslation()
  const online = useOnline()
  const answer = useAnswer(language)
  // Null is "I don't know". It is a choice like the others, so that a double tap cannot skip the next question.
  const [choice, setChoice] = useState<number | null>()
  const { number, options } = question
  const progress = t('placement.progress', { number, total: TEST_LENGTH })

  const next = (
    <Button
      label={t(number === TEST_LENGTH ? 'placement.finish' : 'placement.next')}
      disabled={choice === undefined}
      loading={answer.isPending}
      onPress={() => choice !== undefined && answer.mutate({ language, attemptId, number, choice })}
    />
  )

  return (
    <Screen title={title} subtitle={progress} back={onBack} footer={online && next}>
      <ProgressBar value={(number - 1) / TEST_LENGTH} label={progress} />
      {online ? (
        <>
          <Prompt language={language} question={question} filling={choice == null ? undefined : options[choice]} />
          <View role="radiogroup" aria-label={t('placement.chooseAnswer')} className="gap-2">
            <View ref={noTranslateRef()} className="gap-2" {...languageProps(language)}>
              {options.map((option, index) => (
                <RadioCard key={option} title={option} selected={choice === index} onPress={() => setChoice(index)} />
              ))}
            </View>
            <View className="pt-2">
              <RadioCard title={t('placement.dontKnow')} selected={choice === null} onPress={() => setChoice(null)} />
            </View>
          </View>
          {number === 1 && (
            <Text variant="small" tone="muted" className="text-center">
              {t('placement.saved')}
            </Text>
          )}
        </>
      ) : (
        <EmptyState icon="wifi" tone="warning" title={t('common.offline')} message={t('placement.offlineHint')} />
      )}
    </Screen>
  )
}
