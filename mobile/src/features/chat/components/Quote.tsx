import type { Quote } from '@tandem/domain/conversations/message'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { IconButton } from '@/components/Button'
import { Tappable } from '@/components/Tappable'
import { Text, UserText } from '@/components/Text'
import { summaryOf } from '@/features/conversation/describe'
import { useOpenChat } from '../openChat'

const FRAME = 'min-h-11 justify-center rounded-xl border-l-4 border-accent bg-sunken px-3 py-1.5'

function useQuoted(quote: Quote) {
  const { t } = useTranslation()
  const { partner } = useOpenChat().tandem
  return { author: quote.senderId === partner.id ? partner.displayName : t('conversation.you'), text: summaryOf(quote) }
}

function QuotedLines({ author, text }: ReturnType<typeof useQuoted>) {
  return (
    <>
      <Text variant="label" tone="accent" numberOfLines={1} className="text-left">
        {author}
      </Text>
      <UserText variant="small" numberOfLines={2}>
        {text}
      </UserText>
    </>
  )
}

/** In a reply's bubble. It leads to the original. */
export function QuoteLink({ quote }: { quote: Quote }) {
  const { t } = useTranslation()
  const { showMessage } = useOpenChat()
  const quoted = useQuoted(quote)
  return (
    <Tappable
      aria-label={t('messages.reply.open', quoted)}
      className={`mt-1 ${FRAME}`}
      onPress={() => showMessage(quote.seq)}
    >
      <QuotedLines {...quoted} />
    </Tappable>
  )
}

/** Above the composer, while a reply is being written. */
export function QuoteDraft({ quote, onRemove }: { quote: Quote; onRemove: () => void }) {
  const { t } = useTranslation()
  return (
    <View className="flex-row items-center gap-2">
      <View className={`flex-1 ${FRAME}`}>
        <QuotedLines {...useQuoted(quote)} />
      </View>
      <IconButton variant="ghost" icon="xmark" label={t('messages.reply.remove')} onPress={onRemove} />
    </View>
  )
}
