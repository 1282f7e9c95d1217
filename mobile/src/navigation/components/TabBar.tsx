import type { PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Icon, type IconName } from '@/components/Icon'
import { Badge, useCountedLabel } from '@/components/Tag'
import { Tappable } from '@/components/Tappable'
import { Text } from '@/components/Text'
import { useKeyboardOpen } from '@/hooks/useKeyboardOpen'
import { useDense, useShort } from '@/hooks/useLook'

/** From this width five tabs have room for a label beside each icon. */
const ONE_LINE_WIDTH = 600

export interface NavigationItemProps {
  label: string
  icon: IconName
  selected?: boolean
  badge?: number
  onPress: () => void
}

export function TabBar({ children }: PropsWithChildren) {
  const { t } = useTranslation()
  const { bottom } = useSafeAreaInsets()
  const border = useDense() ? 'border-t' : 'border-t-2'
  if (useKeyboardOpen()) return null
  return (
    <View
      role="navigation"
      aria-label={t('navigation.main')}
      className={`border-line bg-surface ${border}`}
      style={{ paddingBottom: bottom }}
    >
      <View role="tablist" className="w-full max-w-[640px] flex-row self-center px-1">
        {children}
      </View>
    </View>
  )
}

export function Tab({ label, icon, selected = false, badge, onPress }: NavigationItemProps) {
  const dense = useDense()
  const isOneLine = [useShort(), useWindowDimensions().width >= ONE_LINE_WIDTH].every(Boolean)
  const layout = isOneLine ? 'min-h-11 flex-row justify-center gap-1' : 'gap-0.5 py-2'
  const tone = !selected ? 'muted' : dense ? 'info' : 'primary'
  const pill = !selected ? 'bg-transparent' : dense ? 'bg-info-soft' : 'bg-primary-soft'
  return (
    <Tappable
      role="tab"
      aria-selected={selected}
      aria-label={useCountedLabel(label, badge)}
      onPress={onPress}
      className={`flex-auto items-center rounded-2xl ${layout}`}
    >
      <View className={`h-9 items-center justify-center rounded-2xl ${isOneLine ? 'w-11' : 'w-14'} ${pill}`}>
        <Icon name={icon} size={19} tone={tone} />
        <Badge count={badge} className="absolute -top-1 right-0" />
      </View>
      <Text
        variant="label"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={{ fontSize: 12, lineHeight: 16 }}
      >
        {label}
      </Text>
    </Tappable>
  )
}
