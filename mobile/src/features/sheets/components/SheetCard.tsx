import type { SheetSummary } from '@tandem/domain/sheets/sheet'
import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Card } from '@/components/Card'
import { Tag } from '@/components/Tag'
import { languageProps, Text, UserText } from '@/components/Text'
import { SheetTags, statusLooks } from './SheetText'

export function SheetCard({ sheet, showStatus }: { sheet: SheetSummary; showStatus: boolean }) {
  const { t } = useTranslation()
  const router = useRouter()
  const { id, title, status, authorName, universityName } = sheet
  return (
    <Card role="link" onPress={() => router.push(`/sheets/${id}`)}>
      <View className="gap-1">
        <UserText variant="heading" {...languageProps(sheet.language)}>
          {title}
        </UserText>
        {showStatus ? (
          <Tag label={t(`sheets.status.${status}`)} {...statusLooks[status]} />
        ) : (
          <Text variant="small" tone="muted">
            {t('sheets.byline', { authorName, universityName })}
          </Text>
        )}
      </View>
      <SheetTags sheet={sheet} />
    </Card>
  )
}
