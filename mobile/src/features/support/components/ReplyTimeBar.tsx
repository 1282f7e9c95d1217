import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Icon } from '@/components/Icon'
import { Tappable } from '@/components/Tappable'
import { Text } from '@/components/Text'
import { atLeastAMinute } from '@/i18n/format'

interface ReplyTimeBarProps {
  usualReplyMs: number | null | undefined
  onOpenContext: () => void
}

export function ReplyTimeBar({ usualReplyMs, onOpenContext }: ReplyTimeBarProps) {
  const { t } = useTranslation()
  return (
    <View className="flex-row items-center justify-center gap-3 border-b-2 border-line px-4">
      {usualReplyMs != null && (
        <Text variant="caption" tone="muted" className="flex-1 py-1">
          {t('support.usualReply', { time: atLeastAMinute(usualReplyMs) })}
        </Text>
      )}
      <Tappable className="min-h-11 shrink flex-row items-center gap-2" onPress={onOpenContext}>
        <Icon name="eye" size={13} tone="info" />
        <Text variant="label" tone="info" className="shrink">
          {t('support.seen.title')}
        </Text>
      </Tappable>
    </View>
  )
}
