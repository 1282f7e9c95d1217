import { useRead } from '@/hooks/useApi'
import { DiagnosisText } from './DiagnosisText'

/** Why the signed-in learner is still waiting in this language. It is an aside, so nothing shows until it has loaded. */
export function MyDiagnosis({ language }: { language: string }) {
  const diagnosis = useRead('getMyDiagnoses').data?.items.find((item) => item.language === language)
  return diagnosis ? <DiagnosisText reader="learner" diagnosis={diagnosis} language={language} /> : null
}
