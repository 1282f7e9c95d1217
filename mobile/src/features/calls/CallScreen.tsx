import { isRingingIncoming, type Partner } from '@tandem/client/calls/state'
import { isOver } from '@tandem/domain/calls/call'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { OfflineBanner } from '@/components/Banner'
import { IconButton } from '@/components/Button'
import { Heading } from '@/components/Text'
import { useOnline } from '@/stores/connection'
import { CallClock } from './components/CallClock'
import { CallLobby } from './components/CallLobby'
import { CallVideos } from './components/CallVideos'
import { Controls } from './components/Controls'
import { NewMessages } from './components/NewMessages'
import { MediaNotice } from './components/Notices'
import { minimise, useCallState } from './hooks'
import { startRinging } from './media/ringer'

function InCall({ name }: { name: string }) {
  const { t } = useTranslation()
  const connectedId = useCallState(({ call }) => (call?.status === 'connected' ? call.id : null))
  return (
    <View className="w-full max-w-[1100px] flex-1 gap-3 self-center px-4 pb-3 pt-2">
      <View className="min-h-12 flex-row items-center gap-3">
        {connectedId && (
          <IconButton icon="chevron-down" label={t('calls.minimise')} onPress={() => minimise(connectedId)} />
        )}
        <Heading level={1} numberOfLines={1} className="flex-1 text-left">
          {name}
        </Heading>
        {connectedId && <CallClock variant="strong" tone="muted" />}
      </View>
      <MediaNotice />
      <CallVideos name={name} />
    </View>
  )
}

/** It has no route: it lies over whichever screen is open, so that a call loses nobody's place or typing. */
export function CallScreen({ partner }: { partner: Partner }) {
  const { top, bottom, left, right } = useSafeAreaInsets()
  const isOnline = useOnline()
  const isRinging = useCallState((state) => isRingingIncoming(state) && !state.isJoining && !state.problem) && isOnline
  const isInCall = useCallState(({ call }) => !!call && !isOver(call) && !isRingingIncoming({ call }))
  useEffect(() => (isRinging ? startRinging() : undefined), [isRinging])
  useEffect(() => Keyboard.dismiss(), [])

  return (
    <View
      // The focus goes here, not to a button, so that someone who is still typing presses nothing.
      tabIndex={-1}
      className="flex-1 bg-page web:outline-none"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      <OfflineBanner />
      {isInCall ? <InCall name={partner.partnerName} /> : <CallLobby name={partner.partnerName} />}
      <NewMessages tandemId={partner.tandemId} />
      <View className="border-t-2 border-line bg-surface px-4 pt-4" style={{ paddingBottom: bottom + 16 }}>
        <Controls partner={partner} />
      </View>
    </View>
  )
}
