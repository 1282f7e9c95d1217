import { BulkText, type BulkPreview } from '@tandem/domain/support/bulk-contract'
import type { SavedReply } from '@tandem/domain/support/thread'
import { useMutation } from '@tanstack/react-query'
import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/Button'
import { ChoiceChips } from '@/components/Chips'
import { Dialog } from '@/components/Dialog'
import { FormDialog } from '@/components/FormDialog'
import { FormField } from '@/components/FormField'
import { localeOptions, PlaceholderField } from '@/components/PlaceholderField'
import { Text } from '@/components/Text'
import { useAction } from '@/hooks/useAction'
import { useField, useSchemaForm } from '@/hooks/useSchemaForm'
import { currentLocale } from '@/i18n'
import { errorMessage } from '@/i18n/format'
import { newId } from '@/services/ids'
import { showToast } from '@/stores/toast'
import { previewForAll, sendToAll, type NamedRecipient } from '../requests'
import { LeftOutNames } from './LeftOutNames'
import { PreviewDialog } from './PreviewDialog'
import { SavedReplyChoice } from './SavedReplyChoice'

export interface BulkMessageOptions {
  onSent: () => void
  /** Takes the learners off Needs attention. */
  countsAsContact?: boolean
}

interface BulkMessageDialogProps extends BulkMessageOptions {
  recipients: NamedRecipient[]
  onClose: () => void
}

/** Write, preview, send. Only those who have a text in the preview are written to. */
export function BulkMessageDialog({ recipients, countsAsContact = false, onSent, onClose }: BulkMessageDialogProps) {
  const { t } = useTranslation()
  const [clientId] = useState(newId)
  const names = useMemo(() => new Map(recipients.map(({ learnerId, name }) => [learnerId, name])), [recipients])
  const form = useSchemaForm(BulkText, { body: '', locale: currentLocale() })
  const { isDirty } = form.formState
  const localeField = useField(form.control, 'locale')
  const preview = useMutation({ mutationFn: previewForAll, onError: form.showRefusal })
  const sending = useAction(sendToAll, ['support'], {
    // The preview shows the failure, and offers to send again.
    onError: () => undefined,
    onSuccess({ sent, leftOut }) {
      onSent()
      if (leftOut.length > 0) return
      showToast(t('bulkMessage.sent', { count: sent }))
      onClose()
    },
  })

  function addSavedReply({ body, locale }: SavedReply) {
    form.setValue('body', [form.getValues('body'), body].filter(Boolean).join('\n\n'), { shouldDirty: true })
    form.setValue('locale', locale)
  }

  function send({ texts }: BulkPreview) {
    const previewed = new Set(texts.map(({ learnerId }) => learnerId))
    const chosen = recipients.filter(({ learnerId }) => previewed.has(learnerId))
    sending.mutate({ ...preview.variables!, recipients: chosen, clientId, countsAsContact })
  }

  if (sending.data) {
    return (
      <Dialog
        visible
        title={t('bulkMessage.sent', { count: sending.data.sent })}
        onClose={onClose}
        footer={<Button label={t('common.done')} onPress={onClose} />}
      >
        <LeftOutNames leftOut={sending.data.leftOut} names={names} />
        <Text tone="muted">{t('bulkMessage.changedSince')}</Text>
      </Dialog>
    )
  }
  if (preview.data) {
    return (
      <PreviewDialog
        preview={preview.data}
        names={names}
        isSending={sending.isPending}
        failure={sending.error ? errorMessage(sending.error) : undefined}
        onEdit={preview.reset}
        onSend={() => send(preview.data)}
        onClose={onClose}
      />
    )
  }
  return (
    <FormDialog
      title={t('bulkMessage.title', { count: recipients.length })}
      submitLabel={t('common.richText.preview')}
      submitting={preview.isPending}
      error={form.formError}
      hasUnsavedText={isDirty}
      onSubmit={form.handleSubmit((text) => preview.mutate({ ...text, recipients }))}
      onClose={onClose}
    >
      <View className="flex-row items-center gap-3">
        <Text variant="small" tone="muted" className="flex-1">
          {t('bulkMessage.hint')}
        </Text>
        <SavedReplyChoice onPick={addSavedReply} />
      </View>
      <FormField control={form.control} name="body" as={PlaceholderField} label={t('bulkMessage.field')} />
      <ChoiceChips label={t('drafting.savedReplyLanguage')} options={localeOptions} {...localeField} />
    </FormDialog>
  )
}
