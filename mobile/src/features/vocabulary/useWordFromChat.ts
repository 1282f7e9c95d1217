import { ListFields, WordFields } from '@tandem/domain/notebook/items'
import type { Excerpt } from '@tandem/domain/notebook/words'
import { useRouter } from 'expo-router'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useNotebook } from '@/features/notebook/hooks'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import { languageName } from '@/i18n/format'
import { showToast } from '@/stores/toast'
import { useListsByUse } from './lists'
import { useWordChoice } from './useWordChoice'

export type WordFromChat = ReturnType<typeof useWordFromChat>

/**
 * The form that makes an entry from a message: a word of it, with its sentence as the example. It goes to the list in
 * `language` that was used last, or else to a new one.
 */
export function useWordFromChat(excerpt: Excerpt, language: string, onSaved: () => void) {
  const { t } = useTranslation()
  const router = useRouter()
  const notebook = useNotebook()
  const lists = useListsByUse()
  const choice = useWordChoice(excerpt)
  const { term, sentence } = choice
  const [pickedListId, pickList] = useState<string>()
  const list = lists.find((each) => (pickedListId ? each.id === pickedListId : each.language === language))

  const form = useSchemaForm(WordFields, { term, translation: '', example: sentence, mastered: false })
  const listForm = useSchemaForm(ListFields, { name: languageName(language), language })
  const { resetField, getFieldState, formState } = form
  const { dirtyFields, isSubmitting } = formState
  const listIsDirty = listForm.formState.isDirty

  // The choice fills the fields, but never over what was typed: the server's word boundaries may come late.
  useEffect(() => {
    if (!getFieldState('term').isDirty) resetField('term', { defaultValue: term })
    if (!getFieldState('example').isDirty) resetField('example', { defaultValue: sentence })
  }, [term, sentence, getFieldState, resetField])

  const toggle: typeof choice.toggle = (word) => {
    resetField('term', { defaultValue: term })
    choice.toggle(word)
  }

  async function store(word: WordFields) {
    if (!list && !(await listForm.trigger(undefined, { shouldFocus: true }))) return
    const fields = list ?? ListFields.parse(listForm.getValues())
    const listId = list?.id ?? (await notebook.create({ kind: 'list', ...fields }))
    // If saving the word fails, a retry must not make a second list.
    pickList(listId)
    await notebook.create({ kind: 'word', listId, ...word })
    const open = { label: t('vocabulary.fromChat.open'), onPress: () => router.push(`/vocabulary/${listId}`) }
    showToast(t('vocabulary.fromChat.saved', { term: word.term, name: fields.name }), open)
    onSaved()
  }

  return {
    form,
    listForm,
    choice: { ...choice, toggle },
    lists,
    list,
    pickList,
    isDirty: Object.keys(dirtyFields).length > 0 || listIsDirty,
    isSubmitting,
    save: form.handleSubmit((word) => store(word).catch(form.showRefusal)),
  }
}
