import { View, type PressableProps } from 'react-native'
import { useDense } from '@/hooks/useLook'
import { arrowGroup } from '@/services/arrowKeys'
import { Field, type FieldProps } from './Field'
import { Icon, type IconName } from './Icon'
import { Tappable } from './Tappable'
import { languageProps, Text } from './Text'

export interface Option<Value> {
  value: Value
  label: string
  icon?: IconName
  /** Of the label, where it is not the app's. */
  language?: string
}

interface ChipProps extends PressableProps {
  label: string
  selected?: boolean
  icon?: IconName
  trailingIcon?: IconName
  language?: string
}

export function Chip({ label, selected, icon, trailingIcon, language, ...props }: ChipProps) {
  const shape = useDense() ? 'min-h-9 rounded-lg border px-3' : 'min-h-11 rounded-full border-2 px-4'
  const colors = selected ? 'border-info bg-info-soft' : 'border-edge bg-surface'
  const tone = selected ? 'info' : 'neutral'
  return (
    <Tappable
      aria-label={label}
      hitSlop={4}
      className={`max-w-full flex-row items-center gap-2 ${shape} ${colors}`}
      {...languageProps(language)}
      {...props}
    >
      {icon && <Icon name={icon} size={13} tone={tone} />}
      <Text variant="label" tone={tone} className="shrink">
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={12} tone={tone} />}
    </Tappable>
  )
}

interface ChipsProps<Value> extends FieldProps {
  label: string
  hideLabel?: boolean
  options: readonly Option<Value>[]
  /** A choice closes the dialog, so the arrow keys move without choosing. */
  closesDialog?: boolean
}

function ChipGroup<Value>(
  props: ChipsProps<Value> & {
    many?: boolean
    chosen: readonly (Value | undefined)[]
    onPress: (value: Value) => void
  },
) {
  const { label, hideLabel, hint, error, options, closesDialog, many, chosen, onPress } = props
  return (
    <Field label={hideLabel ? undefined : label} hint={hint} error={error}>
      <View
        role={many ? 'group' : 'radiogroup'}
        aria-label={label}
        className="flex-row flex-wrap gap-2"
        {...(closesDialog && arrowGroup)}
      >
        {options.map(({ value, label, icon, language }) => {
          const selected = chosen.includes(value)
          return (
            <Chip
              key={String(value)}
              role={many ? 'checkbox' : 'radio'}
              aria-checked={selected}
              selected={selected}
              label={label}
              language={language}
              icon={many && selected ? 'check' : icon}
              onPress={() => onPress(value)}
            />
          )
        })}
      </View>
    </Field>
  )
}

/** Choose one. */
export function ChoiceChips<Value>({
  value,
  onChange,
  ...props
}: ChipsProps<Value> & { value: Value | undefined; onChange: (value: Value) => void }) {
  return <ChipGroup {...props} chosen={[value]} onPress={onChange} />
}

/** Choose any number. */
export function MultiChips<Value>({
  value,
  onChange,
  ...props
}: ChipsProps<Value> & { value: readonly Value[]; onChange: (value: Value[]) => void }) {
  const toggle = (pressed: Value) =>
    onChange(value.includes(pressed) ? value.filter((one) => one !== pressed) : [...value, pressed])
  return <ChipGroup {...props} many chosen={value} onPress={toggle} />
}
