import { isRingingIncoming, type CallState } from '@tandem/client/calls/state'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { Avatar } from '@/components/Avatar'
import { Heading, Text } from '@/components/Text'
import { i18n } from '@/i18n'
import { describeCall } from '../describe'
import { useCallState } from '../hooks'
import { ProblemNotice } from './Notices'

function statusOf({ call, isJoining }: CallState): string {
  if (isJoining) return i18n.t('calls.opening')
  if (!call) return i18n.t('calls.notMade')
  return isRingingIncoming({ call }) ? i18n.t('calls.incoming') : describeCall(call)
}

/** Shown before and after the video: the partner's name and the state of the call. */
export function CallLobby({ name }: { name: string }) {
  const { t } = useTranslation()
  const status = useCallState(statusOf)
  const endReason = useCallState(({ call }) => call?.endReason)
  const isRinging = useCallState(isRingingIncoming)
  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
      <View className="w-full max-w-[452px] grow justify-center gap-6 self-center p-4">
        <View className="items-center gap-2">
          <View className={`rounded-full border-4 bg-surface p-2 ${isRinging ? 'border-primary' : 'border-line'}`}>
            <Avatar name={name} size={128} />
          </View>
          <Heading level={1} variant="display" className="text-center">
            {name}
          </Heading>
          <Text role="status" variant="heading" tone="muted" className="text-center">
            {status}
          </Text>
          {(endReason === 'lost' || endReason === 'tandem_ended') && (
            <Text tone="muted" className="text-center">
              {t(`calls.endedBecause.${endReason}`)}
            </Text>
          )}
        </View>
        <ProblemNotice />
      </View>
    </ScrollView>
  )
}
