import type { Quote } from '@tandem/domain/conversations/message'
import { VOICE_LIMIT_MS } from '@tandem/domain/media/media'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Banner } from '@/components/Banner'
import { IconButton } from '@/components/Button'
import { Icon } from '@/components/Icon'
import { Heading, Text } from '@/components/Text'
import { useAction } from '@/hooks/useAction'
import { confirm } from '@/stores/confirm'
import { DeniedNotice } from '../DeniedNotice'
import { useVoiceDraft, type Recording } from '../useVoiceDraft'
import { useRecording } from './useRecording'
import { formatPosition, VoicePlayer } from './VoicePlayer'

interface RecordingBarProps {
  onRecorded: (recording: Recording) => Promise<void>
  onClose: () => void
}

function RecordingBar({ onRecorded, onClose }: RecordingBarProps) {
  const { t } = useTranslation()
  const { elapsedMs, problem, stop } = useRecording(onRecorded)

  if (problem || elapsedMs === undefined) {
    return (
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          {!problem && <Text tone="muted">{t('media.voice.waiting')}</Text>}
          {problem === 'denied' ? (
            <DeniedNotice device="microphone" />
          ) : (
            <Banner tone="danger" message={problem && t(`media.voice.${problem}`)} />
          )}
        </View>
        <IconButton icon="xmark" label={t('common.close')} onPress={onClose} />
      </View>
    )
  }
  return (
    <View className="flex-row items-center gap-2">
      <View className="min-h-11 flex-1 flex-row flex-wrap content-center items-center gap-x-2.5 rounded-[22px] bg-danger-soft px-4">
        <Icon name="microphone" tone="danger" />
        <Heading takesFocus variant="strong" tone="danger" className="grow text-left">
          {t('media.voice.recording')}
        </Heading>
        <Text role="timer" variant="label" style={{ fontVariant: ['tabular-nums'] }}>
          {`${formatPosition(elapsedMs)} / ${formatPosition(VOICE_LIMIT_MS)}`}
        </Text>
      </View>
      <IconButton variant="solid" tone="danger" icon="stop" label={t('media.voice.stop')} onPress={stop} />
    </View>
  )
}

interface VoiceRecorderProps {
  tandemId: string
  replyTo?: Quote
  onSent: () => void
  onClose: () => void
}

/** Records at once, unless the chat has a recording already. That can then be heard, and sent or discarded. */
export function VoiceRecorder({ tandemId, replyTo, onSent, onClose }: VoiceRecorderProps) {
  const { t } = useTranslation()
  const draft = useVoiceDraft(tandemId)
  const sending = useAction<void, void>(() => draft.send(replyTo).then(onSent), [])

  async function discard() {
    const question = {
      title: t('media.voice.discardTitle'),
      confirmLabel: t('conversation.discard'),
      destructive: true,
    }
    if (await confirm(question)) await draft.discard()
  }

  // From then on the draft alone keeps this open.
  const keep = (recording: Recording) => draft.keep(recording).then(onClose)

  if (!draft.note) return <RecordingBar onRecorded={keep} onClose={onClose} />
  return (
    <View role="group" aria-label={t('media.voice.draft')} className="flex-row items-center gap-2">
      <IconButton icon="trash" tone="danger" label={t('media.voice.discard')} onPress={discard} />
      <View className="flex-1">
        <VoicePlayer key={draft.note.id} note={draft.note} />
      </View>
      <IconButton variant="solid" icon="paper-plane" label={t('conversation.send')} onPress={() => sending.mutate()} />
    </View>
  )
}
