import { CorrectionRequest, MessageBody } from '@tandem/domain/conversations/message'
import { useEffect } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { FormField } from '@/components/FormField'
import type { ActionFormProps } from '@/features/conversation/extensions'
import { useConversations } from '@/features/conversation/hooks/useConversations'
import { isStored } from '@/features/conversation/rows'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import { CorrectionDiff } from './CorrectionDiff'

const Correction = CorrectionRequest.pick({ note: true }).extend({ body: MessageBody })

export function CorrectionForm({ message, onDirtyChange, onDone }: ActionFormProps) {
  const { t } = useTranslation()
  const conversations = useConversations()
  const original = message.body
  const form = useSchemaForm(Correction, { body: original, note: '' })
  const { control, formState } = form
  const corrected = useWatch({ control, name: 'body' }).trim()
  const isChanged = corrected.normalize('NFC') !== original.normalize('NFC')
  useEffect(() => onDirtyChange(formState.isDirty), [onDirtyChange, formState.isDirty])

  const send = form.handleSubmit(async ({ body, note }) => {
    if (!isChanged || !isStored(message)) return form.setError('body', { message: t('corrections.unchanged') })
    const correction = { ofSeq: message.seq, original, note }
    await conversations
      .send({ kind: 'tandem', id: message.conversationId }, { body, correction })
      .then(onDone, form.showRefusal)
  })

  return (
    <>
      <FormField
        control={control}
        name="body"
        label={t('corrections.text')}
        hint={t('corrections.hint')}
        multiline
        autoFocus
        autoCorrect={false}
      />
      {isChanged && (
        <View className="rounded-2xl border-2 border-line p-3">
          <CorrectionDiff original={original} corrected={corrected} />
        </View>
      )}
      <FormField
        control={control}
        name="note"
        label={t('corrections.note')}
        placeholder={t('corrections.notePlaceholder')}
      />
      <Banner tone="danger" message={form.formError} />
      <Button label={t('corrections.send')} icon="paper-plane" loading={formState.isSubmitting} onPress={send} />
    </>
  )
}
