import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Avatar } from '@/components/Avatar'
import { Icon } from '@/components/Icon'
import { Tag } from '@/components/Tag'
import { useWide } from '@/hooks/useLook'
import { useCallState } from '../hooks'
import { OwnVideo, PartnerVideo } from '../media/Videos'

/** The partner's picture, with the learner's own in a corner. */
export function CallVideos({ name }: { name: string }) {
  const { t } = useTranslation()
  const wide = useWide()
  const { call, media, switches, partnerSwitches } = useCallState((state) => state)
  const isSeen = media === 'arriving' && partnerSwitches.camera
  const isWaiting = call?.status === 'ringing' || media === 'awaited'
  return (
    <View className="min-h-48 flex-1 items-center justify-center gap-3 overflow-hidden rounded-3xl bg-neutral-edge">
      {(isSeen || media === 'stand_in') && <PartnerVideo />}
      {!isSeen && <Avatar name={name} size={112} />}
      {isWaiting && (
        <View role="status">
          <Tag tone="info" label={t(call?.status === 'ringing' ? 'calls.ringing' : 'calls.connecting')} />
        </View>
      )}
      <View className="absolute left-3 top-3 items-start gap-1">
        {!partnerSwitches.microphone && <Tag icon="microphone-slash" label={t('calls.partnerMuted')} />}
        {!partnerSwitches.camera && <Tag icon="video-slash" label={t('calls.partnerUnseen')} />}
      </View>
      <View
        className={`absolute bottom-3 right-3 items-center justify-center overflow-hidden rounded-2xl border-2 border-surface bg-neutral ${wide ? 'h-36 w-48' : 'h-32 w-24'}`}
      >
        {switches.camera ? <OwnVideo /> : <Icon name="video-slash" size={20} tone="onSolid" />}
      </View>
    </View>
  )
}
