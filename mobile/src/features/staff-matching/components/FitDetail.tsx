import type { PairWarning } from '@tandem/domain/matching/rules'
import type { Fit, SeatHolder } from '@tandem/domain/matching/schemas'
import { hasWaitedLong, UNSEEN_DAYS } from '@tandem/domain/matching/seat'
import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Avatar } from '@/components/Avatar'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Tag, TagRow } from '@/components/Tag'
import { Text } from '@/components/Text'
import { interestIcons } from '@/components/traits'
import { WeekGrid } from '@/components/WeekGrid'
import { interestName, languageName, languageNames, msSince } from '@/i18n/format'
import { formatScore, levelOf, namesOf, reportedAmong } from '../describe'
import { ScoreBreakdown } from './ScoreBar'

function LearnerCard({ learner }: { learner: SeatHolder }) {
  const { t } = useTranslation()
  const { fluentLanguages, waitingSince } = learner
  return (
    <Card className="min-w-56 flex-1">
      <View className="flex-row items-center gap-3">
        <Avatar name={learner.displayName} />
        <View className="flex-1">
          <Text variant="strong">{learner.displayName}</Text>
          <Text variant="small" tone="muted">
            {learner.universityName}
          </Text>
        </View>
      </View>
      <View>
        <Text variant="small">{t('matching.fit.speaks', { languages: languageNames(learner.nativeLanguages) })}</Text>
        {fluentLanguages.length > 0 && (
          <Text variant="small">{t('fluent.speaks', { languages: fluentLanguages })}</Text>
        )}
        <Text variant="small">{t('matching.fit.learns', { language: languageName(learner.language) })}</Text>
        <Text variant="small" tone="muted">
          {levelOf(learner)}
        </Text>
      </View>
      <TagRow>
        <Tag
          icon="clock"
          tone={hasWaitedLong(waitingSince, new Date()) ? 'warning' : 'neutral'}
          label={
            waitingSince ? t('inbox.state.waiting', { time: msSince(waitingSince) }) : t('matching.fit.notInQueue')
          }
        />
      </TagRow>
    </Card>
  )
}

const toneOf = (warning: PairWarning) => (warning === 'open_report' ? 'danger' : 'warning')

function Warning({ warning, fit, learners }: { warning: PairWarning; fit: Fit; learners: SeatHolder[] }) {
  const { t } = useTranslation()
  const router = useRouter()
  const reported = warning === 'open_report' ? reportedAmong(learners, fit) : []
  const named = warning === 'unseen' ? learners.filter(({ isUnseen }) => isUnseen) : reported
  const university = learners.find(({ isOwn }) => !isOwn)?.universityName ?? ''
  return (
    <Banner
      tone={toneOf(warning)}
      title={t(`matching.fit.warning.${warning}`)}
      message={t(`matching.fit.warningHint.${warning}`, { names: namesOf(named), university, days: UNSEEN_DAYS })}
    >
      {reported.length > 0 && (
        <TagRow>
          {reported.map(({ id, displayName: name }) => (
            <Button
              key={id}
              variant="outline"
              label={t('matching.fit.reportsOf', { name })}
              onPress={() => router.navigate(`/coordinator/reports?learner=${id}`)}
            />
          ))}
        </TagRow>
      )}
    </Banner>
  )
}

/** Why two learners suit each other, for a proposal and for pairing by hand. */
export function FitDetail({ fit, learners }: { fit: Fit; learners: SeatHolder[] }) {
  const { t } = useTranslation()
  const score = <Text variant="heading">{t('matching.fit.score', { score: formatScore(fit.score) })}</Text>
  return (
    <View className="gap-3">
      {fit.warnings.map((warning) => (
        <Warning key={warning} warning={warning} fit={fit} learners={learners} />
      ))}
      <View className="flex-row flex-wrap gap-3">
        {learners.map((learner) => (
          <LearnerCard key={learner.id} learner={learner} />
        ))}
      </View>
      <Card title={t('matching.fit.title')} action={score}>
        <ScoreBreakdown fit={fit} />
        <View className="gap-1.5">
          <Text variant="label">{t('matching.fit.interests')}</Text>
          <TagRow>
            {fit.sharedInterests.map((interest) => (
              <Tag key={interest} tone="accent" icon={interestIcons[interest]} label={interestName(interest)} />
            ))}
            {fit.sharedInterests.length === 0 && (
              <Text variant="small" tone="muted">
                {t('matching.fit.noInterests')}
              </Text>
            )}
          </TagRow>
        </View>
        <View className="gap-1.5">
          <Text variant="label">{t('matching.fit.time')}</Text>
          <Text variant="small" tone="muted">
            {t('matching.fit.hours', { count: fit.sharedHours })}
          </Text>
          {fit.sharedHours > 0 && <WeekGrid label={t('matching.fit.time')} value={fit.sharedSlots} />}
        </View>
      </Card>
    </View>
  )
}

/** For a list row. */
export function WarningTags({ fit }: { fit: Fit }) {
  const { t } = useTranslation()
  return fit.warnings.map((warning) => (
    <Tag
      key={warning}
      tone={toneOf(warning)}
      icon="triangle-exclamation"
      label={t(`matching.fit.warning.${warning}`)}
    />
  ))
}
