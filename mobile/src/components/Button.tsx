import type { Palette, Tone } from '@tandem/theme/colors'
import { Pressable, View, type PressableProps } from 'react-native'
import { ActivityIndicator } from 'react-native-paper'
import { useDense, usePalette } from '@/hooks/useLook'
import { useSingleTap } from '@/hooks/useSingleTap'
import { Icon, type IconName } from './Icon'
import { Badge, useCountedLabel } from './Tag'
import { Text } from './Text'

type Variant = 'solid' | 'outline' | 'ghost'

interface ButtonProps extends Omit<PressableProps, 'children' | 'style' | 'onPress'> {
  label: string
  onPress?: () => unknown
  variant?: Variant
  /** Green for a solid button and blue for the others, unless told. */
  tone?: Tone
  icon?: IconName
  small?: boolean
  loading?: boolean
  /** A count of what is new behind it. */
  badge?: number
  /** Takes each tap of a quick run, as a stepper does. Otherwise a double tap acts once. */
  repeats?: boolean
}

const EDGE = 3

function colorsOf(palette: Palette, variant: Variant, tone: Tone, disabled: boolean) {
  const shades = palette[tone]
  const ink = disabled ? palette.muted : shades.ink
  if (variant === 'ghost') return { face: 'transparent', border: 'transparent', edge: 'transparent', ink }
  if (disabled) return { face: palette.sunken, border: palette.line, edge: palette.line, ink }
  if (variant === 'outline') return { face: palette.surface, border: palette.edge, edge: palette.edge, ink }
  return { face: shades.solid, border: shades.solid, edge: shades.edge, ink: palette.onSolid }
}

function BaseButton(props: ButtonProps & { iconOnly?: boolean }) {
  const {
    label,
    onPress,
    variant = 'solid',
    tone,
    icon,
    small,
    loading,
    disabled,
    iconOnly,
    badge,
    repeats,
    ...rest
  } = props
  const press = useSingleTap(() => onPress?.(), repeats)
  const dense = useDense()
  const colors = colorsOf(usePalette(), variant, tone ?? (variant === 'solid' ? 'primary' : 'info'), !!disabled)
  const name = useCountedLabel(label, badge)
  const compact = dense || small || iconOnly
  const edge = dense || variant === 'ghost' ? 0 : EDGE
  const borderRadius = dense ? 10 : iconOnly ? 16 : 28

  return (
    <Pressable
      role="button"
      aria-label={name}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={press}
      style={{ borderRadius }}
      {...rest}
    >
      {({ pressed }) => (
        <View
          style={{
            borderRadius,
            backgroundColor: colors.edge,
            paddingBottom: pressed ? 0 : edge,
            marginTop: pressed ? edge : 0,
          }}
        >
          <View
            className="flex-row items-center justify-center gap-2"
            style={{
              minHeight: (compact ? 44 : 52) - edge,
              minWidth: 44,
              paddingHorizontal: iconOnly ? 0 : compact ? 14 : 20,
              paddingVertical: 4,
              borderRadius,
              borderWidth: dense ? 1 : 2,
              borderColor: colors.border,
              backgroundColor: colors.face,
              opacity: pressed && !edge ? 0.7 : 1,
            }}
          >
            {loading && <ActivityIndicator aria-hidden size={16} color={colors.ink} />}
            {!loading && icon && <Icon name={icon} size={iconOnly ? 17 : 15} color={colors.ink} />}
            {!iconOnly && (
              <Text variant={compact ? 'label' : 'strong'} className="shrink text-center" style={{ color: colors.ink }}>
                {label}
              </Text>
            )}
          </View>
          <Badge count={badge} className="absolute -right-1 -top-1" />
        </View>
      )}
    </Pressable>
  )
}

export const Button: (props: ButtonProps) => React.JSX.Element = BaseButton

/** `label` is its accessible name. */
export function IconButton({ variant = 'outline', tone, ...props }: ButtonProps & { icon: IconName }) {
  return (
    <BaseButton {...props} variant={variant} tone={tone ?? (variant === 'solid' ? 'primary' : 'neutral')} iconOnly />
  )
}
