import type { Excerpt } from '@tandem/domain/notebook/words'
import { useTranslation } from 'react-i18next'
import { FormDialog } from '@/components/FormDialog'
import { useWordFromChat } from '../useWordFromChat'
import { FromChatInputs } from './FromChatInputs'

interface SaveWordDialogProps {
  excerpt: Excerpt
  language: string
  onClose: () => void
}

export function SaveWordDialog({ excerpt, language, onClose }: SaveWordDialogProps) {
  const { t } = useTranslation()
  const word = useWordFromChat(excerpt, language, onClose)
  return (
    <FormDialog
      title={t('vocabulary.fromChat.action')}
      submitLabel={t('common.save')}
      submitting={word.isSubmitting}
      error={word.form.formError}
      hasUnsavedText={word.isDirty}
      onSubmit={word.save}
      onClose={onClose}
    >
      <FromChatInputs {...word} wasHeld />
    </FormDialog>
  )
}
