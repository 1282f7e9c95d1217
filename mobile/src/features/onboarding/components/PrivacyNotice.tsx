import type { University } from '@tandem/domain/accounts/account'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Text } from '@/components/Text'

export function PrivacyNotice({ university }: { university: University }) {
  const { t } = useTranslation()
  return (
    <View className="gap-1.5">
      <Text variant="label">{t('account.privacy.title')}</Text>
      {(['stored', 'seen', 'ask'] as const).map((part) => (
        <Text key={part} selectable variant="small" tone="muted">
          {t(`account.privacy.${part}`, { email: university.contactEmail })}
        </Text>
      ))}
    </View>
  )
}
