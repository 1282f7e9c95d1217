import type { Ref } from 'react'
import { Platform, TextInput, View, type TextInputKeyPressEvent, type TextInputProps } from 'react-native'
import { Text, useTextStyle } from '@/components/Text'
import { useDense, usePalette, useShort, useWide } from '@/hooks/useLook'
import { directionStyle } from '@/i18n/textDirection'
import { isTouchScreen } from '@/services/touch'

interface ComposerInputProps extends TextInputProps {
  value: string
  ref: Ref<TextInput>
  /** Enter, at a computer. A phone's return key breaks the line, in its browser too. */
  onEnter: () => void
}

const isWeb = Platform.OS === 'web'
// Safari zooms in on any size under 16.
const box = { fontSize: 16, lineHeight: 22, paddingHorizontal: 14, paddingTop: 9, paddingBottom: 9 }
/** What Safari reports for the Enter that confirms a word in an input method. */
const COMPOSING_KEY_CODE = 229

type WebKey = { key: string; shiftKey?: boolean; repeat?: boolean; isComposing?: boolean; keyCode?: number }

/** A field that grows with its text, up to seven lines: three in a short window, and fourteen at a desk, for advice. */
export function ComposerInput({ onEnter, ...input }: ComposerInputProps) {
  const atDesk = [useDense(), useWide()].every(Boolean)
  const lines = useShort() ? 3 : atDesk ? 14 : 7
  const maxHeight = lines * box.lineHeight + box.paddingTop + box.paddingBottom
  const font = [useTextStyle(), box, { maxHeight }, directionStyle(input.value)]

  function onKeyPress(event: TextInputKeyPressEvent) {
    const { key, shiftKey, repeat, isComposing, keyCode }: WebKey = event.nativeEvent
    if (key !== 'Enter' || shiftKey || isComposing || keyCode === COMPOSING_KEY_CODE) return
    event.preventDefault()
    // The Enter that picked a draft may still be held down.
    if (!repeat) onEnter()
  }

  return (
    <View>
      {/* A textarea does not grow by itself, so an unseen copy of its text gives it its height. */}
      {isWeb && (
        <Text aria-hidden style={font} className="invisible overflow-hidden">
          {`${input.value}\u200b`}
        </Text>
      )}
      <TextInput
        multiline
        placeholderTextColor={usePalette().muted}
        className={isWeb ? 'absolute inset-0 h-full w-full' : ''}
        style={[font, { outlineWidth: 0 }]}
        onKeyPress={isTouchScreen() ? undefined : onKeyPress}
        {...input}
      />
    </View>
  )
}
