import { ListFields } from '@tandem/domain/notebook/items'
import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { FormDialog } from '@/components/FormDialog'
import { useNotebook } from '@/features/notebook/hooks'
import { useGoBack } from '@/hooks/useGoBack'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import { useAccount } from '@/hooks/useSession'
import type { ListSummary } from '../lists'
import { DeleteButton } from './DeleteButton'
import { ListInputs } from './inputs'

/** Edits or deletes a list, or makes one and opens it. */
export function ListDialog({ list, onClose }: { list?: ListSummary; onClose: () => void }) {
  const { t } = useTranslation()
  const router = useRouter()
  const goBack = useGoBack('/vocabulary')
  const notebook = useNotebook()
  const learning = useAccount().profile?.targets[0]?.language ?? ''
  const form = useSchemaForm(ListFields, { name: list?.name ?? '', language: list?.language ?? learning })

  async function store(fields: ListFields) {
    const madeId = await (list ? notebook.edit(list, fields) : notebook.create({ kind: 'list', ...fields }))
    onClose()
    if (madeId) router.push(`/vocabulary/${madeId}`)
  }
  const save = form.handleSubmit((fields) => store(fields).catch(form.showRefusal))

  function leave() {
    onClose()
    goBack()
  }

  return (
    <FormDialog
      title={t(list ? 'vocabulary.list.edit' : 'vocabulary.list.new')}
      submitLabel={t('common.save')}
      submitting={form.formState.isSubmitting}
      error={form.formError}
      hasUnsavedText={form.formState.isDirty}
      onSubmit={save}
      onClose={onClose}
    >
      <ListInputs control={form.control} focus={list ? undefined : 'name'} onSubmit={save} />
      {list && (
        <DeleteButton
          itemId={list.id}
          label={t('vocabulary.list.delete')}
          question={t('vocabulary.list.deleteTitle', { name: list.name, count: list.total })}
          onDeleted={leave}
        />
      )}
    </FormDialog>
  )
}
