import { WordFields, type VocabEntry } from '@tandem/domain/notebook/items'
import { useTranslation } from 'react-i18next'
import { FormDialog } from '@/components/FormDialog'
import { useNotebook } from '@/features/notebook/hooks'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import { DeleteButton } from './DeleteButton'
import { WordInputs } from './inputs'

const blank: WordFields = { term: '', translation: '', example: '', mastered: false }

/** Edits or deletes a word, or adds one to the list. */
export function WordDialog({ listId, word, onClose }: { listId: string; word?: VocabEntry; onClose: () => void }) {
  const { t } = useTranslation()
  const notebook = useNotebook()
  const form = useSchemaForm(WordFields, word ?? blank)
  const store = (fields: WordFields): Promise<unknown> =>
    word ? notebook.edit(word, fields) : notebook.create({ kind: 'word', listId, ...fields })
  const save = form.handleSubmit((fields) => store(fields).then(onClose, form.showRefusal))

  return (
    <FormDialog
      title={t(word ? 'vocabulary.word.edit' : 'vocabulary.word.add')}
      submitLabel={t('common.save')}
      submitting={form.formState.isSubmitting}
      error={form.formError}
      hasUnsavedText={form.formState.isDirty}
      onSubmit={save}
      onClose={onClose}
    >
      <WordInputs
        control={form.control}
        listId={listId}
        wordId={word?.id}
        focus={word ? undefined : 'term'}
        onSubmit={save}
      />
      {word && (
        <DeleteButton
          itemId={word.id}
          label={t('vocabulary.word.delete')}
          question={t('vocabulary.word.deleteTitle', { term: word.term })}
          onDeleted={onClose}
        />
      )}
    </FormDialog>
  )
}
