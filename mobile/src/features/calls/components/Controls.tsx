import { isRingingIncoming, type Partner } from '@tandem/client/calls/state'
import { isOver } from '@tandem/domain/calls/call'
import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/Button'
import { useCalls, useCallState } from '../hooks'
import { RoundButton } from './RoundButton'

function MediaSwitches() {
  const { t } = useTranslation()
  const { toggle } = useCalls()
  const { microphone, camera } = useCallState((state) => state.switches)
  return (
    <>
      <RoundButton
        label={t(microphone ? 'calls.mute' : 'calls.unmute')}
        icon={microphone ? 'microphone' : 'microphone-slash'}
        tone={microphone ? undefined : 'neutral'}
        onPress={() => toggle('microphone')}
      />
      <RoundButton
        label={t(camera ? 'calls.stopCamera' : 'calls.startCamera')}
        icon={camera ? 'video' : 'video-slash'}
        tone={camera ? undefined : 'neutral'}
        onPress={() => toggle('camera')}
      />
    </>
  )
}

/** For a call that is over, or could not be made. */
function NextSteps({ partner }: { partner: Partner }) {
  const { t } = useTranslation()
  const router = useRouter()
  const calls = useCalls()
  const call = useCallState((state) => state.call)
  function openChat() {
    calls.leave()
    router.navigate(`/chat/${partner.tandemId}`)
  }
  return (
    <View className="w-full max-w-[420px] gap-2 self-center">
      <Button label={t('common.close')} onPress={calls.leave} />
      <View className="flex-row gap-2">
        <View className="flex-1">
          <Button small variant="outline" icon="comment" label={t('calls.openChat')} onPress={openChat} />
        </View>
        {call?.endReason !== 'tandem_ended' && (
          <View className="flex-1">
            <Button
              small
              variant="outline"
              icon="video"
              label={t(call ? 'calls.again' : 'common.retry')}
              onPress={() => calls.ring(partner)}
            />
          </View>
        )}
      </View>
    </View>
  )
}

export function Controls({ partner }: { partner: Partner }) {
  const { t } = useTranslation()
  const calls = useCalls()
  const { call, isJoining } = useCallState((state) => state)
  if (call ? isOver(call) : !isJoining) return <NextSteps partner={partner} />
  if (isRingingIncoming({ call })) {
    return (
      <View className="flex-row justify-center gap-12">
        <RoundButton label={t('calls.decline')} icon="xmark" tone="danger" onPress={calls.leave} />
        <RoundButton label={t('calls.accept')} icon="video" tone="primary" onPress={calls.accept} />
      </View>
    )
  }
  return (
    <View className="flex-row justify-center gap-2">
      {call && <MediaSwitches />}
      <RoundButton label={t('calls.hangUp')} icon="phone-slash" tone="danger" onPress={calls.leave} />
    </View>
  )
}
