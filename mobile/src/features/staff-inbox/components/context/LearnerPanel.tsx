import { appliesTo } from '@tandem/domain/learners/decisions'
import type { Ending } from '@tandem/domain/support/context'
import type { ThreadDetail } from '@tandem/domain/support/contract'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/Button'
import { Tag } from '@/components/Tag'
import { Text, UserText } from '@/components/Text'
import { ReportFlags } from '@/features/staff-learners/components/ReportFlags'
import { UnconfirmedAddress } from '@/features/staff-learners/components/UnconfirmedAddress'
import { useLearnerAction } from '@/features/staff-learners/hooks'
import { ContextCard } from '@/features/support/components/ContextCard'
import { useRead } from '@/hooks/useApi'
import { i18n } from '@/i18n'
import { situationLooks } from '../situationLooks'
import { TargetActions } from './TargetActions'

function describeEnding({ reason, by }: Ending): string {
  if (reason === 'account_deleted') return i18n.t('inbox.context.endedByDeletion')
  const ended = by ? i18n.t(`inbox.context.endedBy.${by}`) : i18n.t('inbox.context.ended')
  const hasCause = reason === 'report' || reason === 'block' || reason === 'suspension'
  return hasCause ? `${ended} · ${i18n.t(`inbox.context.endedBecause.${reason}`)}` : ended
}

function WhyItEnded({ ending }: { ending: Ending }) {
  const { t } = useTranslation()
  return (
    <>
      <Text variant="small">{describeEnding(ending)}</Text>
      {!!ending.note && <UserText variant="small">{t('common.quoted', { text: ending.note })}</UserText>}
    </>
  )
}

function FlagsAndSituations({ detail: { thread, context, situations } }: { detail: ThreadDetail }) {
  const { t } = useTranslation()
  const { id, status } = thread.learner
  // Reports are read separately, because the learner can see the context.
  const learner = useRead('getLearner', { learnerId: id }).data
  const approve = useLearnerAction()
  // Goals are listed under the profile, and would crowd out what is wrong.
  const notable = situations.filter(({ kind }) => kind !== 'goal' && kind !== 'awaiting_approval')
  return (
    <>
      <Text variant="small" tone="muted" selectable>
        {context.email}
      </Text>
      {notable.length > 0 && (
        <View className="flex-row flex-wrap gap-1">
          {notable.map(({ id, kind, title }) => (
            <Tag key={id} label={title} {...situationLooks[kind]} />
          ))}
        </View>
      )}
      {learner && <ReportFlags learner={learner} />}
      {learner && <UnconfirmedAddress learner={learner} />}
      {learner && appliesTo('approve', status) && (
        <Button
          icon="check"
          label={t('inbox.context.approve')}
          loading={approve.isPending}
          onPress={() => approve.offer('approve', [learner])}
        />
      )}
    </>
  )
}

/** The learner's context card, with what only coordinators may see and do. */
export function LearnerPanel({ detail }: { detail: ThreadDetail }) {
  const { thread, context } = detail
  return (
    <ContextCard
      context={context}
      belowStatus={<FlagsAndSituations detail={detail} />}
      belowTarget={(target) =>
        context.status === 'active' && (
          <TargetActions
            learner={thread.learner}
            target={target}
            tandem={context.tandems.find(({ id }) => id === target.tandemId)}
          />
        )
      }
      belowEarlier={({ ending }) => <WhyItEnded ending={ending} />}
    />
  )
}
