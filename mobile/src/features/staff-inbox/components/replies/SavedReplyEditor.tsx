import { SavedReplyFields, type SavedReply } from '@tandem/domain/support/thread'
import { locales } from '@tandem/i18n/locales'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { ChoiceChips } from '@/components/Chips'
import { Dialog } from '@/components/Dialog'
import { EditConflictDialog } from '@/components/EditConflictDialog'
import { FormField } from '@/components/FormField'
import { localeOptions, PlaceholderField } from '@/components/PlaceholderField'
import { useWrite } from '@/hooks/useApi'
import { useEdit } from '@/hooks/useEdit'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import { currentLocale } from '@/i18n'
import { confirm, confirmDiscard } from '@/stores/confirm'

export function SavedReplyEditor({ reply, onClose }: { reply: SavedReply | undefined; onClose: () => void }) {
  const { t } = useTranslation()
  const saved = { title: reply?.title ?? '', body: reply?.body ?? '', locale: reply?.locale ?? currentLocale() }
  const form = useSchemaForm(SavedReplyFields, saved)
  const { control, formState, formError } = form
  const { isDirty } = formState
  const { value: locale, onChange: setLocale } = useController({ control, name: 'locale' }).field
  const outcome = { onSuccess: onClose, onError: form.showRefusal }
  const add = useWrite('addSavedReply', outcome)
  const edit = useEdit('editSavedReply', {
    form,
    saved,
    toInput: (changes) => ({ ...changes, replyId: reply!.id }),
    onSuccess: onClose,
  })
  const remove = useWrite('deleteSavedReply', outcome)
  const save = reply ? edit.submit : form.handleSubmit((fields) => add.mutate(fields))

  async function askToDelete({ id, title }: SavedReply) {
    const question = { title: t('inbox.replies.deleteTitle', { title }), message: t('inbox.replies.deleteHint') }
    if (await confirm({ ...question, confirmLabel: t('common.delete'), destructive: true }))
      remove.mutate({ replyId: id })
  }

  return (
    <Dialog
      visible
      title={t(reply ? 'inbox.replies.editTitle' : 'inbox.replies.add')}
      onClose={async () => (!isDirty || (await confirmDiscard())) && onClose()}
      footer={
        <View className="flex-row justify-end gap-2">
          {reply && (
            <Button variant="outline" tone="danger" label={t('common.delete')} onPress={() => askToDelete(reply)} />
          )}
          <Button label={t('common.save')} loading={add.isPending || edit.isPending} onPress={save} />
        </View>
      }
    >
      <Banner tone="danger" message={formError} />
      <FormField
        control={control}
        name="title"
        label={t('inbox.replies.titleField')}
        hint={t('drafting.savedReplyHint')}
      />
      <ChoiceChips
        label={t('drafting.savedReplyLanguage')}
        options={localeOptions}
        value={locale}
        onChange={setLocale}
      />
      <FormField control={control} name="body" label={t('inbox.replies.bodyField')} as={PlaceholderField} />
      <EditConflictDialog
        conflict={edit.conflict}
        fields={{
          title: { label: t('inbox.replies.titleField') },
          body: { label: t('inbox.replies.bodyField') },
          locale: { label: t('drafting.savedReplyLanguage'), show: (code) => code && locales[code].name },
        }}
      />
    </Dialog>
  )
}
