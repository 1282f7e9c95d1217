import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Card } from '@/components/Card'
import { IconTile } from '@/components/Icon'
import { Heading, Text } from '@/components/Text'
import { useCramped } from '@/hooks/useLook'

export const studyLinks = [
  { name: 'sheets', icon: 'file-lines', tone: 'info' },
  { name: 'vocabulary', icon: 'spell-check', tone: 'primary' },
  { name: 'journal', icon: 'feather-pointed', tone: 'accent' },
] as const

export function QuickLinks() {
  const { t } = useTranslation()
  const router = useRouter()
  const shape = useCramped() ? 'basis-full flex-row items-center' : 'flex-1 items-center px-2'
  return (
    <View className="gap-3">
      <Heading>{t('home.links.title')}</Heading>
      <View className="flex-row flex-wrap gap-3">
        {studyLinks.map(({ name, icon, tone }) => (
          <Card key={name} className={shape} onPress={() => router.push(`/${name}`)}>
            <IconTile name={icon} tone={tone} />
            <Text variant="label" className="shrink text-center">
              {t(`home.links.${name}.title`)}
            </Text>
          </Card>
        ))}
      </View>
    </View>
  )
}
