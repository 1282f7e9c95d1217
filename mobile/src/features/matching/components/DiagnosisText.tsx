import type { Diagnosis, HelpfulChange, UnmatchedCause } from '@tandem/domain/matching/diagnosis'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Icon } from '@/components/Icon'
import { Text } from '@/components/Text'
import { i18n } from '@/i18n'
import { languageName, languageNames } from '@/i18n/format'

interface DiagnosisTextProps {
  diagnosis: Diagnosis & { isProposed?: boolean }
  /** The language that the learner is waiting in. */
  language: string
  /** The learner is addressed as "you". */
  reader: 'learner' | 'coordinator'
}

/** A few words, for a tag or a list row. */
export const causeName = (cause: UnmatchedCause) => i18n.t(`matching.diagnosis.cause.${cause}`)

/** The learners whom each cause is about: those who got furthest through the rules. */
const countedBy = {
  no_speakers: 'speakers',
  speakers_want_other: 'speakers',
  mode: 'reciprocal',
  low_score: 'reachable',
  paired_elsewhere: 'candidates',
  awaiting_run: 'openCandidates',
} as const satisfies Record<UnmatchedCause, keyof Diagnosis>

function changeName(change: HelpfulChange): string {
  if (change.kind === 'add_mode') return i18n.t(`matching.diagnosis.change.${change.mode}`)
  return i18n.t('matching.diagnosis.change.slot', {
    day: i18n.t(`names.weekday.${change.day}`),
    part: i18n.t(`names.dayPart.${change.part}`).toLowerCase(),
  })
}

/** Why a seat has no partner, and the one change that would help most. */
export function DiagnosisText({ diagnosis, language, reader }: DiagnosisTextProps) {
  const { t } = useTranslation()
  const { cause, bestChange, speakersWant, isProposed } = diagnosis
  if (isProposed) return <Text variant="small">{t(`matching.diagnosis.${reader}.proposed`)}</Text>
  return (
    <View className="gap-2">
      <Text variant="small">
        {t(`matching.diagnosis.${reader}.${cause}`, {
          count: diagnosis[countedBy[cause]],
          language: languageName(language),
          wanted: languageNames(speakersWant),
        })}
      </Text>
      {bestChange && (
        <View className="flex-row items-baseline gap-2">
          <Icon name="lightbulb" size={13} tone="info" />
          <Text variant="small" tone="info" className="flex-1">
            {t(`matching.diagnosis.change.${reader}`, { count: bestChange.candidates, change: changeName(bestChange) })}
          </Text>
        </View>
      )}
    </View>
  )
}
