import { MESSAGE_LIMIT } from '@tandem/domain/conversations/message'
import { placeholders, placeholderToken, type Placeholder } from '@tandem/domain/support/placeholders'
import { isUniversityFact } from '@tandem/domain/support/university-facts'
import { localeCodes, locales } from '@tandem/i18n/locales'
import { useImperativeHandle, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View, type TextInput } from 'react-native'
import { i18n } from '@/i18n'
import { Chip } from './Chips'
import { Field } from './Field'
import { TextField, type TextFieldProps } from './TextField'

export const placeholderName = (name: Placeholder) =>
  isUniversityFact(name) ? i18n.t(`drafting.facts.names.${name}`) : i18n.t(`inbox.placeholders.${name}`)

/** The languages in which placeholders can be filled, each under its own name. */
export const localeOptions = localeCodes.map((value) => ({ value, label: locales[value].name, language: value }))

/** The text of a coordinator's message, with chips that put a placeholder at the caret. */
export function PlaceholderField({ ref, ...field }: TextFieldProps) {
  const { t } = useTranslation()
  const { value = '', onChange } = field
  const input = useRef<TextInput>(null)
  useImperativeHandle(ref, () => input.current!)
  const [caret, setCaret] = useState<number>()

  function insert(placeholder: Placeholder) {
    const upToCaret = value.slice(0, caret) + placeholderToken(placeholder)
    onChange?.(upToCaret + value.slice(caret ?? value.length))
    setCaret(upToCaret.length)
    input.current?.focus()
  }

  return (
    <>
      <TextField
        {...field}
        ref={input}
        multiline
        numberOfLines={6}
        limit={MESSAGE_LIMIT}
        onSelectionChange={({ nativeEvent }) => setCaret(nativeEvent.selection.end)}
      />
      <Field label={t('inbox.replies.placeholders')} hint={t('inbox.replies.placeholdersHint')}>
        <View className="flex-row flex-wrap gap-2">
          {placeholders.map((placeholder) => (
            <Chip key={placeholder} label={placeholderName(placeholder)} onPress={() => insert(placeholder)} />
          ))}
        </View>
      </Field>
    </>
  )
}
