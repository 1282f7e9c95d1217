import type { Tone } from '@tandem/theme/colors'
import { useRouter, type Href } from 'expo-router'
import type { PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Card } from '@/components/Card'
import { HintedLabel } from '@/components/HintedLabel'
import { IconTile, type IconName } from '@/components/Icon'
import { Heading, Text } from '@/components/Text'
import { useCramped } from '@/hooks/useLook'

interface TileProps {
  label: string
  /** Undefined until it has loaded. */
  value: number | string | undefined
  hint?: string
  icon: IconName
  /** A count of zero is always neutral, so that colour marks where there is work. */
  tone?: Tone
  /** The list behind the figure. */
  href: Href
}

export function Tile({ label, value, hint, icon, tone = 'info', href }: TileProps) {
  const { t } = useTranslation()
  const shown = value ?? '–'
  const router = useRouter()
  // On a small phone or with large text, two tiles abreast would break their words.
  const basis = useCramped() ? 'basis-[280px]' : 'basis-[150px]'
  return (
    <Card
      role="link"
      aria-label={t('dashboard.tile', { label, value: shown })}
      onPress={() => router.navigate(href)}
      className={`grow web:hover:border-info ${basis}`}
    >
      <View className="flex-row items-center justify-between gap-2">
        <Text variant="display" className="shrink">
          {shown}
        </Text>
        <IconTile name={icon} tone={value ? tone : 'neutral'} />
      </View>
      <HintedLabel label={label} hint={hint} />
    </Card>
  )
}

export const TileRow = ({ children }: PropsWithChildren) => <View className="flex-row flex-wrap gap-3">{children}</View>

export function DashboardSection({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View className="gap-2">
      <Heading>{title}</Heading>
      {children}
    </View>
  )
}
