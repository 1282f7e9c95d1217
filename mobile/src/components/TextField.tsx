import { countCharacters } from '@tandem/domain/common/text'
import { useState, type ReactNode, type Ref } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, TextInput, View, type TextInputProps } from 'react-native'
import { useDense, usePalette } from '@/hooks/useLook'
import { directionStyle } from '@/i18n/textDirection'
import { IconButton } from './Button'
import { Field, type FieldProps } from './Field'
import { Icon, type IconName } from './Icon'
import { Text, useTextStyle } from './Text'

export interface TextFieldProps extends Omit<TextInputProps, 'onChange' | 'onChangeText'>, FieldProps {
  label: string
  onChange?: (text: string) => void
  /** Keeps the label as the accessible name only. */
  hideLabel?: boolean
  /** Shows a counter. Longer text is kept, for the schema to refuse. */
  limit?: number
  icon?: IconName
  trailing?: ReactNode
  ref?: Ref<TextInput>
}

export function TextField({ onChange, onFocus, onBlur, ...props }: TextFieldProps) {
  const { label, hideLabel, hint, error, limit, icon, trailing, secureTextEntry, style, ...input } = props
  const { t } = useTranslation()
  const palette = usePalette()
  const [focused, setFocused] = useState(false)
  const [revealed, setRevealed] = useState(false)
  // A password that was typed before the field appeared may be someone else's, and cannot be shown.
  const [isInherited, setIsInherited] = useState(!!input.value)
  if (isInherited && !input.value) setIsInherited(false)
  // On iOS a line height pushes single-line text off centre, and Safari zooms in on any size under 16.
  const font = { ...useTextStyle(), lineHeight: undefined, fontSize: 16 }
  const shape = useDense() ? 'min-h-11 rounded-[10px] border' : 'min-h-[52px] rounded-2xl border-2'
  const borderColor = error ? palette.danger.ink : focused ? palette.info.ink : palette.outline
  const length = countCharacters(input.value ?? '')
  const counter = limit && (
    <Text variant="small" tone={length > limit ? 'danger' : 'muted'}>{`${length}/${limit}`}</Text>
  )

  return (
    <Field label={hideLabel ? undefined : label} hint={hint} error={error} aside={counter}>
      <View
        className={`flex-row items-center bg-surface ${shape}`}
        style={{ borderColor, boxShadow: focused ? `0 0 0 3px ${palette.info.soft}` : undefined }}
      >
        {icon && (
          <View className="pl-3.5">
            <Icon name={icon} size={15} />
          </View>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          placeholderTextColor={palette.muted}
          secureTextEntry={secureTextEntry && !revealed}
          // iOS keeps the caret above the keyboard only in a field that grows, and not in one that scrolls by itself.
          scrollEnabled={Platform.OS !== 'ios'}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          className={`min-w-0 flex-1 self-stretch px-3.5 py-2.5 ${input.multiline ? 'min-h-28' : ''}`}
          style={[font, { outlineWidth: 0 }, directionStyle(input.value ?? ''), style]}
          onChangeText={onChange}
          onFocus={(event) => {
            setFocused(true)
            onFocus?.(event)
          }}
          onBlur={(event) => {
            setFocused(false)
            onBlur?.(event)
          }}
          {...input}
        />
        {secureTextEntry && !isInherited && (
          <IconButton
            variant="ghost"
            icon={revealed ? 'eye-slash' : 'eye'}
            label={t(revealed ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setRevealed(!revealed)}
          />
        )}
        {trailing}
      </View>
    </Field>
  )
}

export function SearchField(props: TextFieldProps & { value: string; onChange: (text: string) => void }) {
  const { t } = useTranslation()
  const clear = (
    <IconButton variant="ghost" icon="xmark" label={t('common.clearSearch')} onPress={() => props.onChange('')} />
  )
  return (
    <TextField
      hideLabel
      icon="magnifying-glass"
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={props.value ? clear : null}
      {...props}
    />
  )
}

/** Keyboard and autofill settings for credentials. */
export const credentialInputs = {
  email: { inputMode: 'email', autoComplete: 'email', autoCapitalize: 'none', autoCorrect: false },
  password: { secureTextEntry: true, autoComplete: 'current-password', autoCapitalize: 'none', autoCorrect: false },
  newPassword: { secureTextEntry: true, autoComplete: 'new-password', autoCapitalize: 'none', autoCorrect: false },
} satisfies Record<string, TextInputProps>
