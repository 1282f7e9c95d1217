import type { VoiceNote } from '@tandem/domain/media/media'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { IconButton } from '@/components/Button'
import { Tappable } from '@/components/Tappable'
import { Text } from '@/components/Text'
import { formatCallTimer } from '@/features/calls/describe'
import { formatNumber } from '@/i18n/format'
import { showError } from '@/stores/toast'
import { MediaPlaceholder } from '../MediaPlaceholder'
import { useMediaUri } from '../useMediaUri'
import { PositionBar } from './PositionBar'
import { SLOW_SPEED, usePlayback, useSpeed } from './usePlayback'

export const formatPosition = (ms: number) => formatCallTimer(Math.floor(ms / 1000))

function SpeedSwitch() {
  const { t } = useTranslation()
  const isSlow = useSpeed() === SLOW_SPEED
  return (
    <Tappable
      role="switch"
      aria-checked={isSlow}
      aria-label={t('media.voice.slow')}
      className="min-h-11 min-w-11 justify-center rounded-xl"
      onPress={() => useSpeed.setState(isSlow ? 1 : SLOW_SPEED)}
    >
      <View className={`items-center rounded-full px-1 py-1 ${isSlow ? 'bg-info' : 'bg-info-soft'}`}>
        <Text variant="caption" tone={isSlow ? 'onSolid' : 'info'}>
          {`${isSlow ? formatNumber(SLOW_SPEED, 2) : 1}×`}
        </Text>
      </View>
    </Tappable>
  )
}

export function VoicePlayer({ note }: { note: VoiceNote }) {
  const { t } = useTranslation()
  const { uri, problem, retry } = useMediaUri(note)
  const { isPlaying, positionMs, hasFailed, play, pause, seek } = usePlayback(uri)
  const [position, length] = [formatPosition(positionMs), formatPosition(Math.max(note.durationMs, 1000))]

  if (problem) return <MediaPlaceholder kind="voice" problem={problem} onRetry={retry} />
  if (hasFailed) {
    return (
      <Text role="alert" variant="small" tone="danger">
        {t('media.voice.unplayable')}
      </Text>
    )
  }
  return (
    <View className="flex-row items-center gap-1.5">
      <IconButton
        repeats
        variant="solid"
        tone="info"
        icon={isPlaying ? 'pause' : 'play'}
        label={t(isPlaying ? 'media.voice.pause' : 'media.voice.play')}
        loading={!uri}
        onPress={isPlaying ? pause : () => play().catch(showError)}
      />
      <PositionBar
        label={t('media.voice.position')}
        spoken={t('media.voice.positionOf', { position, length })}
        value={positionMs / Math.max(note.durationMs, 1)}
        onChange={(value) => seek(value * note.durationMs)}
      />
      <Text variant="caption" tone="muted" style={{ fontVariant: ['tabular-nums'] }}>
        {positionMs > 0 || isPlaying ? position : length}
      </Text>
      <SpeedSwitch />
    </View>
  )
}
