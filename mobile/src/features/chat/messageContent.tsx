import type { Media } from '@tandem/domain/media/media'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Icon } from '@/components/Icon'
import { Text } from '@/components/Text'
import type { ContentOf } from '@/features/conversation/extensions'
import { isStored, type ShownMessage } from '@/features/conversation/rows'
import { MediaCard, widthOf } from '@/features/media/MediaCard'
import { useTandem } from '@/hooks/useTandem'
import { i18n } from '@/i18n'
import { CorrectionDiff } from './components/CorrectionDiff'

function CorrectionCard({ hasNote, ...versions }: { original: string; corrected: string; hasNote: boolean }) {
  const { t } = useTranslation()
  return (
    <>
      <View className="flex-row items-center gap-2">
        <Icon name="pen" size={12} tone="accent" />
        <Text variant="label" tone="accent">
          {t('corrections.title')}
        </Text>
      </View>
      <CorrectionDiff {...versions} />
      {hasNote && <View className="my-1 h-px bg-line" />}
    </>
  )
}

function ChatMedia({ message, media }: { message: ShownMessage; media: Media }) {
  const partner = useTandem(isStored(message) ? message.conversationId : message.to.id).data?.partner
  // Only a deleted account has no university.
  const isWithdrawn = isStored(message) && message.senderId === partner?.id && partner.university === null
  return <MediaCard media={media} isWithdrawn={isWithdrawn} />
}

/** The chat's messages that are more than text, for the message list. */
export const chatContentOf: ContentOf = (message) => {
  const { body, correction, media } = message
  if (media) return { card: <ChatMedia message={message} media={media} />, outlined: true, width: widthOf(media) }
  if (!correction) return undefined
  const { original, note } = correction
  return {
    card: <CorrectionCard original={original} corrected={body} hasNote={!!note} />,
    text: note ?? '',
    outlined: true,
    copiedText: [body, note].filter(Boolean).join('\n'),
    announcement: (author) => i18n.t('corrections.arrived', { author, original, text: body }),
  }
}
