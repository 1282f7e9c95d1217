import type { PropsWithChildren } from 'react'
import { View } from 'react-native'
import { HintedLabel } from './HintedLabel'
import { Icon } from './Icon'
import { Tappable } from './Tappable'
import { Text } from './Text'

interface ToggleProps {
  label: string
  value: boolean
  onChange: (value: boolean) => void
  disabled?: boolean
}

/** Children stand in for the label, which stays the accessible name. */
export function Checkbox(props: PropsWithChildren<ToggleProps & { hideLabel?: boolean }>) {
  const { label, hideLabel, value, onChange, disabled, children } = props
  return (
    <Tappable
      role="checkbox"
      aria-checked={value}
      aria-label={label}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={`min-h-11 min-w-11 flex-row items-center gap-3 ${hideLabel ? 'justify-center' : ''} ${disabled ? 'opacity-50' : ''}`}
    >
      <View
        className={`h-[22px] w-[22px] items-center justify-center rounded-md border-2 ${value ? 'border-info bg-info' : 'border-outline bg-surface'}`}
      >
        {value && <Icon name="check" size={12} tone="onSolid" />}
      </View>
      {children ?? (!hideLabel && <Text className="shrink">{label}</Text>)}
    </Tappable>
  )
}

/** The whole row is the switch, so that it is easy to hit. */
export function SwitchRow({ label, hint, value, onChange, disabled }: ToggleProps & { hint?: string }) {
  return (
    <Tappable
      role="switch"
      aria-checked={value}
      aria-label={label}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className="min-h-11 flex-row items-center gap-3"
    >
      <HintedLabel label={label} hint={hint} className="flex-1" />
      <View
        className={`w-[52px] rounded-full p-1 web:forced-color-adjust-none ${value ? 'items-end bg-primary' : 'items-start bg-outline'} ${disabled ? 'opacity-50' : ''}`}
      >
        <View className="h-6 w-6 rounded-full bg-on-solid" />
      </View>
    </Tappable>
  )
}
