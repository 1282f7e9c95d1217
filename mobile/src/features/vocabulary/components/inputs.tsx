import { spellingOf } from '@tandem/domain/common/text'
import type { ListFields, WordFields } from '@tandem/domain/notebook/items'
import { useMemo } from 'react'
import { useWatch, type Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { FormField } from '@/components/FormField'
import { LanguagePicker } from '@/components/LanguagePicker'
import { useNotebookState } from '@/features/notebook/hooks'
import { useField } from '@/hooks/useSchemaForm'

interface InputsProps<Fields extends ListFields | WordFields> {
  control: Control<Fields, unknown, Fields>
  focus?: keyof Fields
  onSubmit: () => unknown
}

/** `wordId` is that of the word being edited, which is no repeat of itself. */
export function WordInputs(props: InputsProps<WordFields> & { listId?: string; wordId?: string }) {
  const { control, focus, onSubmit, listId, wordId } = props
  const { t } = useTranslation()
  const others = useNotebookState(({ words }) => words.filter((word) => word.listId === listId && word.id !== wordId))
  const terms = useMemo(() => new Set(others.map(({ term }) => spellingOf(term))), [others])
  const isRepeat = terms.has(spellingOf(useWatch({ control, name: 'term' })))
  const oneLine = { control, autoCapitalize: 'none', returnKeyType: 'done', onSubmitEditing: onSubmit } as const

  return (
    <>
      <FormField
        {...oneLine}
        name="term"
        label={t('vocabulary.word.term')}
        hint={isRepeat ? t('vocabulary.word.repeat') : undefined}
        autoCorrect={false}
        autoFocus={focus === 'term'}
      />
      <FormField
        {...oneLine}
        name="translation"
        label={t('vocabulary.word.translation')}
        placeholder={t('vocabulary.word.later')}
        autoFocus={focus === 'translation'}
      />
      <FormField
        control={control}
        name="example"
        label={t('vocabulary.word.example')}
        multiline
        autoCorrect={false}
        style={{ minHeight: 72 }}
      />
    </>
  )
}

export function ListInputs({ control, focus, onSubmit }: InputsProps<ListFields>) {
  const { t } = useTranslation()
  return (
    <>
      <FormField
        control={control}
        name="name"
        label={t('vocabulary.list.name')}
        autoFocus={focus === 'name'}
        returnKeyType="done"
        onSubmitEditing={onSubmit}
      />
      <LanguagePicker label={t('vocabulary.list.language')} {...useField(control, 'language')} />
    </>
  )
}
