import type { Tone } from '@tandem/theme/colors'
import type { PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDense, usePalette } from '@/hooks/useLook'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'

export function Tag({ label, tone = 'neutral', icon }: { label: string; tone?: Tone; icon?: IconName }) {
  const shape = useDense() ? 'rounded-md px-2 py-0.5' : 'rounded-full px-3 py-1'
  const backgroundColor = usePalette()[tone].soft
  return (
    <View className={`max-w-full flex-row items-center gap-1.5 self-start ${shape}`} style={{ backgroundColor }}>
      {icon && <Icon name={icon} size={11} tone={tone} />}
      <Text variant="label" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  )
}

/** A count, or nothing at zero. */
export function Badge({ count, className = '' }: { count?: number; className?: string }) {
  if (!count) return null
  return (
    <View className={`h-5 min-w-5 items-center justify-center rounded-full bg-danger px-1.5 ${className}`}>
      <Text variant="label" tone="onSolid" allowFontScaling={false} style={{ fontSize: 12, lineHeight: 16 }}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  )
}

/** The accessible name of a control with a badge: "Chat, 3 new". */
export function useCountedLabel(label: string, count?: number): string {
  const { t } = useTranslation()
  return count ? t('common.unread', { label, count }) : label
}

/** Tags or chips side by side, wrapping. */
export const TagRow = ({ children }: PropsWithChildren) => <View className="flex-row flex-wrap gap-2">{children}</View>
