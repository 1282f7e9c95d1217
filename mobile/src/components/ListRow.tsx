import type { Tone } from '@tandem/theme/colors'
import type { PropsWithChildren, ReactNode } from 'react'
import { View } from 'react-native'
import { useCramped, useDense } from '@/hooks/useLook'
import { Icon, IconTile, type IconName } from './Icon'
import { Tappable } from './Tappable'
import { Text } from './Text'

interface ListRowProps extends PropsWithChildren {
  title: string
  subtitle?: string
  icon?: IconName
  tone?: Tone
  /** In place of the icon, such as an Avatar. */
  leading?: ReactNode
  /** In place of the chevron. It must not be a control if the row has `onPress`. */
  trailing?: ReactNode
  /** On a small phone it then goes under the text. */
  hasWideTrailing?: boolean
  selected?: boolean
  onPress?: () => void
  'aria-label'?: string
}

/** Children go under the subtitle. */
export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  hasWideTrailing,
  selected,
  onPress,
  children,
  ...aria
}: ListRowProps) {
  const dense = useDense()
  // A coordinator's rows end in wide tags, which would leave a name a few letters a line.
  const stacked = useCramped() && (dense || hasWideTrailing)
  const classes = `flex-row items-center gap-3 px-4 ${dense ? 'min-h-12 py-2' : 'min-h-16 py-3'} ${selected ? 'bg-info-soft' : 'bg-transparent'}`
  const content = (
    <>
      {leading ?? (icon && <IconTile name={icon} tone={tone} />)}
      <View className="flex-1 gap-0.5">
        <Text variant="strong" numberOfLines={dense ? 3 : undefined} className="text-left">
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="small" tone="muted" numberOfLines={dense && !stacked ? 2 : 4} className="text-left">
            {subtitle}
          </Text>
        )}
        {children}
        {stacked && !!trailing && <View className="items-start">{trailing}</View>}
      </View>
      {trailing ? !stacked && <View>{trailing}</View> : onPress && !dense && <Icon name="chevron-right" size={14} />}
    </>
  )
  if (!onPress) return <View className={classes}>{content}</View>
  return (
    <Tappable onPress={onPress} aria-current={selected} className={`${classes} web:hover:bg-sunken`} {...aria}>
      {content}
    </Tappable>
  )
}

export const Divider = () => <View className="h-px bg-line" />
