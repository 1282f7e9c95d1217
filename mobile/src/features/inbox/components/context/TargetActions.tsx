import type { TandemContext, TargetContext } from '@tandem/domain/support/context'
import { useRouter } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/Button'
import { useWrite } from '@/hooks/useApi'
import { EndTandemSheet } from './EndTandemSheet'

function SeatActions({ learnerId, target: { language, looking } }: { learnerId: string; target: TargetContext }) {
  const { t } = useTranslation()
  const router = useRouter()
  const setLooking = useWrite('setLearnersLooking')
  return (
    <>
      {looking && (
        <Button
          variant="outline"
          label={t('inbox.context.pair')}
          onPress={() => router.push({ pathname: '/coordinator/matching', params: { pair: learnerId, language } })}
        />
      )}
      <Button
        variant="outline"
        tone={looking ? 'neutral' : 'info'}
        label={t(looking ? 'inbox.context.pause' : 'inbox.context.resume')}
        loading={setLooking.isPending}
        onPress={() => setLooking.mutate({ learnerIds: [learnerId], language, looking: !looking })}
      />
    </>
  )
}

function TandemActions({ learnerId, tandem }: { learnerId: string; tandem: TandemContext }) {
  const { t } = useTranslation()
  const [ending, setEnding] = useState(false)
  const undoMeeting = useWrite('undoAttentionDismissal')
  return (
    <>
      <Button variant="outline" tone="danger" label={t('inbox.context.end')} onPress={() => setEnding(true)} />
      {tandem.meetsInPerson && (
        <Button
          variant="outline"
          tone="neutral"
          label={t('inbox.context.undoMeeting')}
          loading={undoMeeting.isPending}
          onPress={() => undoMeeting.mutate({ learnerId, meetInPersonTandemId: tandem.id })}
        />
      )}
      {ending && <EndTandemSheet tandem={tandem} onClose={() => setEnding(false)} />}
    </>
  )
}

interface TargetActionsProps {
  learnerId: string
  target: TargetContext
  tandem: TandemContext | undefined
}

export function TargetActions({ learnerId, target, tandem }: TargetActionsProps) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {tandem ? (
        <TandemActions learnerId={learnerId} tandem={tandem} />
      ) : (
        <SeatActions learnerId={learnerId} target={target} />
      )}
    </View>
  )
}
