import type { Draft } from '@tandem/domain/support/advice'
import type { TandemContext } from '@tandem/domain/support/context'
import type { ThreadDetail } from '@tandem/domain/support/contract'
import type { Person } from '@tandem/domain/support/thread'
import { useRouter } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/Button'
import { Text } from '@/components/Text'
import { actions } from '@/features/staff-learners/actions'
import { useLearnerAction } from '@/features/staff-learners/hooks'
import { EndTandemsDialog } from '@/features/staff-matching/components/EndTandemsDialog'
import { useRead, useWrite } from '@/hooks/useApi'

function Approve({ learnerId }: { learnerId: string }) {
  const { t } = useTranslation()
  const learner = useRead('getLearner', { learnerId }).data
  const { offer, isPending } = useLearnerAction()
  return (
    <Button
      variant="outline"
      tone="primary"
      icon="check"
      label={t('inbox.context.approve')}
      loading={isPending || !learner}
      onPress={() => learner && offer('approve', [learner])}
    />
  )
}

function SwitchSearch({
  learnerId,
  step,
  language,
}: {
  learnerId: string
  step: 'pause' | 'resume'
  language?: string
}) {
  const { t } = useTranslation()
  const { mutate, isPending } = useWrite('setLearnersLooking')
  return (
    <Button
      variant="outline"
      icon={actions[step].icon}
      label={t(`learners.actions.${step}.label`)}
      loading={isPending}
      onPress={() => mutate({ learnerIds: [learnerId], language, looking: step === 'resume' })}
    />
  )
}

export function EndTandemButton({ learner, tandems }: { learner: Person; tandems: TandemContext[] }) {
  const { t } = useTranslation()
  const [isAsking, setAsking] = useState(false)
  return (
    <>
      <Button variant="outline" tone="danger" label={t('inbox.context.end')} onPress={() => setAsking(true)} />
      {isAsking && (
        <EndTandemsDialog
          tandems={tandems.map(({ id, partner }) => ({ id, learners: [learner, partner] }))}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  )
}

function PairByHand({ learnerId, language }: { learnerId: string; language: string }) {
  const { t } = useTranslation()
  const router = useRouter()
  const open = () => router.navigate(`/coordinator/matching?pair=${learnerId}&language=${language}`)
  return <Button variant="outline" icon="link" label={t('learners.detail.pairByHand')} onPress={open} />
}

/** Nothing once the step has been taken, by whoever it was. */
function buttonFor({ step, language }: Draft, { context, thread: { learner } }: ThreadDetail) {
  const tandems = context.tandems.filter(({ learning }) => !language || learning === language)
  const seats = context.targets.filter((seat) => !seat.tandemId && (!language || seat.language === language))
  const looking = seats.find((seat) => seat.looking)
  const search = { learnerId: learner.id, language: language ?? undefined }
  switch (step) {
    case 'approve':
      return context.status === 'pending' && <Approve learnerId={learner.id} />
    case 'pause':
      return looking && <SwitchSearch step={step} {...search} />
    case 'resume':
      return seats.length > 0 && !looking && <SwitchSearch step={step} {...search} />
    case 'end_tandem':
      return tandems.length > 0 && <EndTandemButton learner={learner} tandems={tandems} />
    case 'pair_by_hand':
      return looking && <PairByHand learnerId={learner.id} language={looking.language} />
  }
}

/** The button for what a draft offers to do. It stays after the draft is sent. */
export function PromisedStep({ draft, detail }: { draft: Draft; detail: ThreadDetail }) {
  const { t } = useTranslation()
  const button = buttonFor(draft, detail)
  if (!button) return null
  return (
    <View role="group" aria-label={t('drafting.step')} className="flex-row flex-wrap items-center gap-x-2">
      <Text variant="caption" tone="muted">
        {t('drafting.step')}
      </Text>
      {button}
    </View>
  )
}
