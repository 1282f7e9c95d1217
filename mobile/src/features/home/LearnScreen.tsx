import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Card, HeroCard } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { Screen } from '@/components/Screen'
import { Heading, Text } from '@/components/Text'
import { studyLinks } from './components/QuickLinks'

export function LearnScreen() {
  const { t } = useTranslation()
  const router = useRouter()
  return (
    <Screen title={t('navigation.learn')}>
      <HeroCard tone="accent">
        <View className="gap-1">
          <Heading variant="title" tone="onSolid">
            {t('home.learn.title')}
          </Heading>
          <Text tone="onSolid">{t('home.learn.message')}</Text>
        </View>
      </HeroCard>
      {studyLinks.map(({ name, icon, tone }) => (
        <Card key={name} flush>
          <ListRow
            icon={icon}
            tone={tone}
            title={t(`home.links.${name}.title`)}
            subtitle={t(`home.links.${name}.hint`)}
            onPress={() => router.push(`/${name}`)}
          />
        </Card>
      ))}
    </Screen>
  )
}
