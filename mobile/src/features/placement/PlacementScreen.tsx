import { hasPlacementTest } from '@tandem/domain/placement/bands'
import { Redirect, useLocalSearchParams, useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { QueryState } from '@/components/QueryState'
import { Screen } from '@/components/Screen'
import { useRead } from '@/hooks/useApi'
import { QuestionStep } from './components/QuestionStep'
import { ResultStep } from './components/ResultStep'

function PlacementTest({ language }: { language: string }) {
  const { t } = useTranslation()
  const router = useRouter()
  const query = useRead('getPlacement', { language })
  const attempt = query.data?.attempt
  const title = t('placement.title', { language })
  const levelStep = `/level/${language}` as const

  if (attempt?.result) return <ResultStep title={title} language={language} result={attempt.result} />
  if (attempt?.question) {
    return (
      <QuestionStep
        key={`${attempt.id} ${attempt.question.number}`}
        title={title}
        language={language}
        attemptId={attempt.id}
        question={attempt.question}
        onBack={() => router.replace(levelStep)}
      />
    )
  }
  return (
    <Screen back title={title}>
      <QueryState query={query}>{() => <Redirect href={levelStep} />}</QueryState>
    </Screen>
  )
}

/** It takes the place of the level step, so that both lead back to where the learner came from. */
export function PlacementScreen() {
  const { language } = useLocalSearchParams<{ language: string }>()
  return hasPlacementTest(language) ? <PlacementTest language={language} /> : <Redirect href="/" />
}
