import { parseOrRefuse } from '@tandem/domain/common/refusal'
import { countCharacters } from '@tandem/domain/common/text'
import { MESSAGE_LIMIT, MessageBody } from '@tandem/domain/conversations/message'
import type { Tone } from '@tandem/theme/colors'
import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react'
import { useTranslation } from 'react-i18next'
import { View, type TextInput } from 'react-native'
import { IconButton } from '@/components/Button'
import type { IconName } from '@/components/Icon'
import { Text } from '@/components/Text'
import { useDense, usePalette } from '@/hooks/useLook'
import { errorMessage } from '@/i18n/format'
import { useConversations, useDraft } from '../hooks/useConversations'
import { ComposerInput } from './ComposerInput'

export interface ComposerHandle {
  focus(): void
  /** Adds text after whatever is typed already, and focuses the field. */
  insert(text: string): void
}

export interface ComposerProps {
  ref?: Ref<ComposerHandle>
  /** The text is kept on the device under this key. */
  draftKey: string
  /** The field's accessible name, and its placeholder unless there is one. */
  label: string
  placeholder?: string
  /** The field clears once this resolves. Resolve to false to keep the text; throw a Refusal to also show why. */
  onSubmit: (text: string) => Promise<boolean | void>
  onType?: () => void
  /** Tints the field and the button, for text that is not a message. */
  tone?: Tone
  submitLabel?: string
  submitIcon?: IconName
  autoFocus?: boolean
  /** A button before the field. */
  leading?: ReactNode
}

const COUNTER_FROM = MESSAGE_LIMIT - 200

/** Goes in a Screen's `footer`, which keeps it above the keyboard. */
export function Composer(props: ComposerProps) {
  const { ref, draftKey, label, placeholder, onSubmit, onType, tone, submitLabel, submitIcon, autoFocus } = props
  const { t } = useTranslation()
  const palette = usePalette()
  const shape = useDense() ? 'rounded-[10px] border py-px' : 'rounded-[22px] border-2'
  const { drafts } = useConversations()
  const text = useDraft(draftKey)
  const input = useRef<TextInput>(null)
  const submitting = useRef(false)
  const [focused, setFocused] = useState(false)
  const [refused, setRefused] = useState<{ text: string; reason: string }>()
  const error = refused?.text === text ? refused.reason : undefined
  const length = countCharacters(text.trim())

  useImperativeHandle(ref, () => ({
    focus: () => input.current?.focus(),
    insert(added) {
      drafts.set(draftKey, [drafts.get(draftKey).trimEnd(), added].filter(Boolean).join('\n\n'))
      input.current?.focus()
    },
  }))

  async function submit() {
    const typed = drafts.get(draftKey)
    if (submitting.current || !typed.trim()) return
    submitting.current = true
    input.current?.focus()
    try {
      if ((await onSubmit(parseOrRefuse(MessageBody, typed))) === false) return
      // Whatever was typed while it was being saved starts the next message.
      const now = drafts.get(draftKey)
      if (now.startsWith(typed)) drafts.set(draftKey, now.slice(typed.length))
      setRefused(undefined)
    } catch (caught) {
      setRefused({ text: drafts.get(draftKey), reason: errorMessage(caught) })
    } finally {
      submitting.current = false
    }
  }

  return (
    <View className="gap-1.5">
      {(error !== undefined || length > COUNTER_FROM) && (
        <View className="flex-row justify-between gap-3 px-1">
          <Text role="alert" variant="small" tone="danger" className="shrink">
            {error}
          </Text>
          {length > COUNTER_FROM && (
            <Text
              variant="small"
              tone={length > MESSAGE_LIMIT ? 'danger' : 'muted'}
            >{`${length}/${MESSAGE_LIMIT}`}</Text>
          )}
        </View>
      )}
      <View className="flex-row items-end gap-2">
        {props.leading}
        <View
          className={`flex-1 overflow-hidden ${shape}`}
          style={{
            backgroundColor: tone ? palette[tone].soft : palette.surface,
            borderColor: error ? palette.danger.ink : focused ? palette[tone ?? 'info'].ink : palette.outline,
          }}
        >
          <ComposerInput
            ref={input}
            aria-label={label}
            aria-invalid={error !== undefined}
            placeholder={placeholder ?? label}
            autoFocus={autoFocus}
            value={text}
            onChangeText={(next) => {
              drafts.set(draftKey, next)
              if (next.trim()) onType?.()
            }}
            onEnter={submit}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
          />
        </View>
        <IconButton
          variant="solid"
          tone={tone}
          icon={submitIcon ?? 'paper-plane'}
          label={submitLabel ?? t('conversation.send')}
          disabled={length === 0}
          onPress={submit}
        />
      </View>
    </View>
  )
}
