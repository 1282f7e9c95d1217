import type { Excerpt } from '@tandem/domain/notebook/words'
import { useTranslation } from 'react-i18next'
import { FormSheet } from '@/components/FormSheet'
import { useWordFromChat } from '../useWordFromChat'
import { FromChatInputs } from './FromChatInputs'

interface HeldWordSheetProps {
  excerpt: Excerpt
  language: string
  onClose: () => void
}

export function HeldWordSheet({ excerpt, language, onClose }: HeldWordSheetProps) {
  const { t } = useTranslation()
  const word = useWordFromChat(excerpt, language, onClose)
  return (
    <FormSheet
      title={t('vocabulary.fromChat.action')}
      submitLabel={t('common.save')}
      submitting={word.isSubmitting}
      error={word.form.formError}
      hasUnsavedText={word.isDirty}
      onSubmit={word.save}
      onClose={onClose}
    >
      <FromChatInputs {...word} wasHeld />
    </FormSheet>
  )
}
