import type { MessageExtras } from '@tandem/domain/conversations/message'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { IconTile } from '@/components/Icon'
import { Tappable } from '@/components/Tappable'
import { Text, UserText } from '@/components/Text'

export type Attachment = NonNullable<MessageExtras['attachment']>

const icons = { sheet: 'file-lines', event: 'calendar-days' } as const

export function AttachmentCard({ attachment, onOpen }: { attachment: Attachment; onOpen?: (it: Attachment) => void }) {
  const { t } = useTranslation()
  const Frame = onOpen ? Tappable : View
  return (
    <Frame
      className="my-1 flex-row items-center gap-3 rounded-xl border border-line bg-surface p-2 pr-3"
      {...(onOpen && { role: 'link', onPress: () => onOpen(attachment) })}
    >
      <IconTile name={icons[attachment.kind]} tone="accent" size={36} />
      <View className="shrink">
        <Text variant="caption" tone="muted">
          {t(`conversation.attachment.${attachment.kind}`)}
        </Text>
        <UserText variant="label">{attachment.title}</UserText>
      </View>
    </Frame>
  )
}
