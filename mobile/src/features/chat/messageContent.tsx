import type { Media } from '@tandem/domain/media/media'
import type { MeetingStep } from '@tandem/domain/meetings/meeting'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Icon } from '@/components/Icon'
import { Text } from '@/components/Text'
import { cardContentOf } from '@/features/cards/MessageCard'
import type { ContentOf } from '@/features/conversation/extensions'
import { isStored, type ShownMessage } from '@/features/conversation/rows'
import { MediaCard, widthOf } from '@/features/media/MediaCard'
import { MeetingMessage } from '@/features/meetings/components/MeetingMessage'
import { i18n } from '@/i18n'
import { CorrectionDiff } from './components/CorrectionDiff'
import { QuoteLink } from './components/Quote'
import { useOpenChat } from './openChat'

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
  const { partner } = useOpenChat().tandem
  // Only a deleted account has no university.
  const isWithdrawn = isStored(message) && message.senderId === partner.id && partner.university === null
  return <MediaCard media={media} isWithdrawn={isWithdrawn} />
}

function ChatMeeting(props: { message: ShownMessage; step: MeetingStep }) {
  const { tandem, planMeeting } = useOpenChat()
  return <MeetingMessage {...props} tandem={tandem} onMove={planMeeting} />
}

const cardOf: ContentOf = (message) => {
  const { body, correction, media, meeting } = message
  if (meeting) {
    const isPlace = meeting.action === 'propose' || meeting.action === 'move'
    return { card: <ChatMeeting message={message} step={meeting} />, text: isPlace ? '' : body, outlined: true }
  }
  if (media) return { card: <ChatMedia message={message} media={media} />, outlined: true, width: widthOf(media) }
  if (!correction) return cardContentOf(message)
  const { original, note } = correction
  return {
    card: <CorrectionCard original={original} corrected={body} hasNote={!!note} />,
    text: note ?? '',
    outlined: true,
    copiedText: [body, note].filter(Boolean).join('\n'),
    announcement: (author) => i18n.t('corrections.arrived', { author, original, text: body }),
  }
}

/** The chat's messages that are more than text, for the message list. */
export const chatContentOf: ContentOf = (message) => {
  const content = cardOf(message)
  if (!message.replyTo) return content
  const card = (
    <>
      <View style={{ maxWidth: content?.width }}>
        <QuoteLink quote={message.replyTo} />
      </View>
      {content?.card}
    </>
  )
  return { ...content, card }
}
