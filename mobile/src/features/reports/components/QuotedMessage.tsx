import type { PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Text, UserText, type InkTone } from '@/components/Text'
import { formatDateTime } from '@/i18n/format'

interface QuotedMessageProps extends PropsWithChildren {
  name: string
  tone?: InkTone
  sentAt: string
  body: string
  /** The note of a correction. */
  note: string | null | undefined
}

/** A chat message outside its chat. Its links stay text, since they may be what is reported. */
export function QuotedMessage({ name, tone = 'muted', sentAt, body, note, children }: QuotedMessageProps) {
  const { t } = useTranslation()
  return (
    <View className="flex-1 gap-0.5">
      <Text variant="caption" tone={tone} className="text-left">
        {t('reports.messages.byline', { name, time: formatDateTime(sentAt) })}
      </Text>
      {children}
      {!!body && <UserText>{body}</UserText>}
      {!!note && <UserText variant="small">{note}</UserText>}
    </View>
  )
}
