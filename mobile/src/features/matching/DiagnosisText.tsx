import type { Diagnosis, PrivateCause, PrivateFindings, UnmatchedCause } from '@tandem/domain/matching/diagnosis'
import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/Button'
import { Text } from '@/components/Text'
import { useRead } from '@/hooks/useApi'
import { i18n } from '@/i18n'
import { type Reader, SuggestedChange } from './SuggestedChange'

interface DiagnosisTextProps {
  diagnosis: Diagnosis & Partial<PrivateFindings> & { isProposed?: boolean }
  /** The language that the learner is waiting in. */
  language: string
  reader: Reader
}

/** A few words, for a coordinator's tag or list row. */
export const causeName = ({ cause, privateCause }: { cause: UnmatchedCause; privateCause?: PrivateCause | null }) =>
  i18n.t(`diagnosis.cause.${privateCause?.kind ?? cause}`)

/** The learners whom each cause is about: those who got furthest through the rules. */
const countedBy = {
  no_speakers: 'speakers',
  speakers_want_other: 'speakers',
  mode: 'reciprocal',
  low_score: 'reachable',
  paired_elsewhere: 'candidates',
  awaiting_run: 'openCandidates',
} as const satisfies Record<UnmatchedCause, keyof Diagnosis>

function explain({ diagnosis, language, reader }: DiagnosisTextProps): string {
  const { cause, privateCause, speakersWant, isProposed, fluentCandidates } = diagnosis
  if (isProposed) return i18n.t(`diagnosis.${reader}.proposed`)
  if (fluentCandidates && reader === 'learner') return i18n.t('fluent.candidates.learner', { count: fluentCandidates })
  if (privateCause?.kind === 'awaiting_approval') {
    const key = privateCause.wouldBeCandidate ? 'awaiting_approval' : 'awaiting_approval_only'
    return i18n.t(`diagnosis.coordinator.${key}`, { language, name: privateCause.applicant.displayName })
  }
  if (privateCause) return i18n.t(`diagnosis.coordinator.${privateCause.kind}`, { language })
  const count = diagnosis[countedBy[cause]]
  return i18n.t(`diagnosis.${reader}.${cause}`, { count, language, wanted: speakersWant })
}

/** Why a seat has no partner, and what would help. */
export function DiagnosisText(props: DiagnosisTextProps) {
  const { t } = useTranslation()
  const router = useRouter()
  const { cause, privateCause, canPairByHand, suggestions, fluentCandidates } = props.diagnosis
  return (
    <View className="gap-2">
      <Text variant="small">
        {explain(props)}
        {!!fluentCandidates &&
          props.reader === 'coordinator' &&
          ` ${t('fluent.candidates.coordinator', { count: fluentCandidates })}`}
        {canPairByHand && cause !== 'awaiting_run' && ` ${t('diagnosis.coordinator.byHand')}`}
      </Text>
      {privateCause?.kind === 'awaiting_approval' && (
        <View className="flex-row">
          <Button
            icon="user-clock"
            label={t('diagnosis.coordinator.openApplication')}
            onPress={() => router.navigate(`/coordinator/learners?status=pending&learner=${privateCause.applicant.id}`)}
          />
        </View>
      )}
      {suggestions.map((suggestion, index) => (
        <SuggestedChange key={index} suggestion={suggestion} reader={props.reader} />
      ))}
    </View>
  )
}

/** Why the signed-in learner is still waiting in this language. It is an aside, so nothing shows until it has loaded. */
export function MyDiagnosis({ language }: { language: string }) {
  const diagnosis = useRead('getMyDiagnoses').data?.items.find((item) => item.language === language)
  return diagnosis ? <DiagnosisText reader="learner" diagnosis={diagnosis} language={language} /> : null
}
