import { View } from 'react-native'
import { Tag } from '@/components/Tag'
import { cardContentOf } from '@/features/cards/MessageCard'
import type { ContentOf } from '@/features/conversation/extensions'
import { isStored, type ShownMessage } from '@/features/conversation/rows'
import { i18n } from '@/i18n'

function tagOf(message: ShownMessage, urgentSeq: number | undefined) {
  if (!isStored(message)) return undefined
  if (message.bulk) return <Tag icon="users" label={i18n.t('bulkMessage.tag')} />
  if (message.seq === urgentSeq) return <Tag tone="danger" icon="triangle-exclamation" label={i18n.t('urgent.mark')} />
}

/** Shows coordinators which message marked the thread, and which went to many and so answered nothing. */
export const threadContentOf =
  (urgentSeq: number | undefined): ContentOf =>
  (message) => {
    const tag = tagOf(message, urgentSeq)
    return tag ? { outlined: true, card: <View className="py-1">{tag}</View> } : cardContentOf(message)
  }
