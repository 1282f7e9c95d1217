import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Card } from '@/components/Card'
import { IconTile } from '@/components/Icon'
import { Heading, Text } from '@/components/Text'
import { studyLinks } from '../links'

export function QuickLinks() {
  const { t } = useTranslation()
  const router = useRouter()
  return (
    <View className="gap-3">
      <Heading>{t('home.links.title')}</Heading>
      <View className="flex-row flex-wrap gap-3">
        {studyLinks.map(({ name, icon, tone }) => (
          <Card key={name} className="grow basis-2/5" onPress={() => router.push(`/${name}`)}>
            <IconTile name={icon} tone={tone} />
            <Text variant="strong">{t(`home.links.${name}.title`)}</Text>
          </Card>
        ))}
      </View>
    </View>
  )
}
