import { useImperativeHandle, useRef, useState, type Ref } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, View, type TextInput } from 'react-native'
import { useWide } from '@/hooks/useLook'
import { Button, IconButton } from './Button'
import { Field, type FieldProps } from './Field'
import type { IconName } from './Icon'
import { markdownEdits } from './markdownEdits'
import { repairMarksAfterTyping, type Edit, type Selection } from './markdownEmphasis'
import { RichText } from './RichText'
import { Text } from './Text'
import { TextField } from './TextField'

type Tool = keyof typeof markdownEdits

const tools: [Tool, IconName][] = [
  ['bold', 'bold'],
  ['italic', 'italic'],
  ['heading', 'heading'],
  ['bullets', 'list-ul'],
  ['numbers', 'list-ol'],
  ['link', 'link'],
]

interface RichTextEditorProps extends FieldProps {
  label: string
  value: string
  onChange: (text: string) => void
  onBlur?: () => void
  placeholder?: string
  limit?: number
  ref?: Ref<{ focus: () => void }>
}

/** Markdown with a toolbar and a preview. The field scrolls inside itself, so the toolbar stays above a keyboard. */
export function RichTextEditor({ label, value, onChange, ref, ...field }: RichTextEditorProps) {
  const { t } = useTranslation()
  const height = useWide() ? 340 : 220
  const input = useRef<TextInput>(null)
  const selected = useRef<Selection>(undefined)
  // Set for a moment after a tool is used. Controlling the selection all the time breaks input methods.
  const [placed, setPlaced] = useState<Selection>()
  const [previewing, setPreviewing] = useState(false)
  useImperativeHandle(ref, () => ({ focus: () => input.current?.focus() }))

  function place({ text, ...selection }: Edit) {
    selected.current = selection
    setPlaced(selection)
    onChange(text)
  }

  function apply(tool: Tool) {
    const { start, end } = selected.current ?? { start: value.length, end: value.length }
    input.current?.focus()
    place(markdownEdits[tool]({ text: value, start, end }))
  }

  function type(text: string) {
    const mended = repairMarksAfterTyping(value, text)
    if (mended) return place(mended)
    if (Platform.OS === 'web') {
      // A browser reports no new selection for text that came without a key, as from an input method.
      const { selectionStart, selectionEnd } = input.current as unknown as HTMLTextAreaElement
      selected.current = { start: selectionStart, end: selectionEnd }
    }
    setPlaced(undefined)
    onChange(text)
  }

  return (
    <View className="gap-1.5">
      <Text variant="label">{label}</Text>
      <View role="toolbar" aria-label={t('common.richText.toolbar')} className="flex-row flex-wrap">
        {tools.map(([tool, icon]) => (
          <IconButton
            key={tool}
            variant="ghost"
            icon={icon}
            label={t(`common.richText.${tool}`)}
            disabled={previewing}
            onPress={() => apply(tool)}
          />
        ))}
        <View className="grow items-end">
          <Button
            small
            variant="ghost"
            label={t(previewing ? 'common.richText.write' : 'common.richText.preview')}
            onPress={() => setPreviewing(!previewing)}
          />
        </View>
      </View>
      {previewing ? (
        <Field error={field.error}>
          <View className="rounded-2xl border-2 border-line bg-surface p-3.5" style={{ minHeight: height }}>
            {value.trim() ? <RichText text={value} /> : <Text tone="muted">{t('common.richText.empty')}</Text>}
          </View>
        </Field>
      ) : (
        <TextField
          ref={input}
          hideLabel
          multiline
          label={label}
          value={value}
          selection={placed}
          style={{ minHeight: height }}
          onChange={type}
          onSelectionChange={({ nativeEvent }) => {
            selected.current = nativeEvent.selection
            setPlaced(undefined)
          }}
          {...field}
        />
      )}
    </View>
  )
}
