import type { PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { Modal, Platform, View } from 'react-native'
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context'
import { FullWindowOverlay } from 'react-native-screens'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import { CoveredContext } from '@/hooks/useInFront'
import { CallScreen } from '../CallScreen'
import { minimise, useCalls, useCallState, useMinimisedCall } from '../hooks'
import { CallBar } from './CallBar'

function OverEverything({ children }: PropsWithChildren) {
  const { t } = useTranslation()
  const calls = useCalls()
  // iOS shows no second modal beside an open dialog.
  if (Platform.OS === 'ios')
    return <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{children}</FullWindowOverlay>

  // Escape and Android's back button never end a conversation.
  function stepBack() {
    const { call } = calls.store.getState()
    if (call?.status === 'connected') minimise(call.id)
    else calls.leave()
  }
  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={t('calls.title')} onRequestClose={stepBack}>
      {children}
    </Modal>
  )
}

function useSwitchAnnouncement(device: 'microphone' | 'camera'): void {
  const { t } = useTranslation()
  const name = useCallState(({ call, partner }) => (call?.status === 'connected' ? partner?.partnerName : undefined))
  const isOn = useCallState(({ partnerSwitches }) => partnerSwitches[device])
  useAnnouncement(name && t(`calls.partnerSwitched.${device}.${isOn ? 'on' : 'off'}`, { name }), isOn)
}

/** Lays the call screen over the app, or a bar above it while the learner looks at something else. */
export function CallHost({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets()
  const minimisedId = useMinimisedCall((state) => state.callId)
  const partner = useCallState((state) => state.partner)
  const isMinimised = useCallState(({ call }) => call?.status === 'connected' && call.id === minimisedId)
  useSwitchAnnouncement('microphone')
  useSwitchAnnouncement('camera')
  const isCovering = partner !== null && !isMinimised
  return (
    <View className="flex-1">
      {isMinimised && <CallBar />}
      <SafeAreaInsetsContext value={isMinimised ? { ...insets, top: 0 } : insets}>
        <CoveredContext value={isCovering}>{children}</CoveredContext>
      </SafeAreaInsetsContext>
      {isCovering && (
        <OverEverything>
          <CallScreen partner={partner} />
        </OverEverything>
      )}
    </View>
  )
}
