import { excerptOfCorrection } from '@tandem/domain/notebook/words'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import type { ActionFormProps } from '@/features/conversation/extensions'
import { isStored } from '@/features/conversation/rows'
import { useTandem } from '@/hooks/useTandem'
import { useWordFromChat } from '../useWordFromChat'
import { FromChatInputs } from './FromChatInputs'

/** The way to the vocabulary from a message's dialog, which needs no long press. */
export function SaveFromMessage({ message, onDirtyChange, onDone }: ActionFormProps) {
  const { body, correction } = message
  const { t } = useTranslation()
  const tandem = useTandem(isStored(message) ? message.conversationId : message.to.id).data
  const [excerpt] = useState(() => (correction ? excerptOfCorrection(correction.original, body) : { text: body }))
  const word = useWordFromChat(excerpt, tandem?.learning ?? '', onDone)
  useEffect(() => onDirtyChange(word.isDirty), [onDirtyChange, word.isDirty])

  return (
    <>
      <FromChatInputs {...word} wasHeld={false} />
      <Banner tone="danger" message={word.form.formError} />
      <Button label={t('common.save')} loading={word.isSubmitting} onPress={word.save} />
    </>
  )
}
