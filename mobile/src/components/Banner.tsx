import type { Tone } from '@tandem/theme/colors'
import type { PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSpokenAlert } from '@/hooks/useAnnouncement'
import { useDense, usePalette } from '@/hooks/useLook'
import { useOnline } from '@/stores/connection'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'

interface BannerProps extends PropsWithChildren {
  /** With no message there is no banner, so that a form can pass its error as it is. */
  message: string | undefined
  title?: string
  tone?: Tone
  icon?: IconName
}

const icons: Partial<Record<Tone, IconName>> = {
  primary: 'circle-check',
  warning: 'triangle-exclamation',
  danger: 'circle-exclamation',
}

/** Children, such as a button, go under the message. */
export function Banner({ message, title, tone = 'info', icon, children }: BannerProps) {
  const shape = useDense() ? 'rounded-lg p-3' : 'rounded-2xl p-4'
  const backgroundColor = usePalette()[tone].soft
  useSpokenAlert(tone === 'danger' && message)
  if (!message) return null
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      className={`flex-row gap-3 ${shape}`}
      style={{ backgroundColor }}
    >
      <View className="pt-0.5">
        <Icon name={icon ?? icons[tone] ?? 'circle-info'} tone={tone} />
      </View>
      <View className="flex-1 gap-1">
        {!!title && (
          <Text variant="label" tone={tone}>
            {title}
          </Text>
        )}
        <Text variant="small">{message}</Text>
        {children}
      </View>
    </View>
  )
}

export function OfflineBanner() {
  const { t } = useTranslation()
  if (useOnline()) return null
  return (
    <View role="status" className="flex-row items-center justify-center gap-2 bg-warning-soft px-4 py-1.5">
      <Icon name="wifi" size={12} tone="warning" />
      <Text variant="label" tone="warning">
        {t('common.offlineBanner')}
      </Text>
    </View>
  )
}
