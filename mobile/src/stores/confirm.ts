import { create } from 'zustand'
import { i18n } from '@/i18n'

export interface Question {
  title: string
  message?: string
  confirmLabel: string
  cancelLabel?: string
  destructive?: boolean
}

export const useConfirmStore = create<{ asked: (Question & { answer: (yes: boolean) => void }) | null }>(() => ({
  asked: null,
}))

export const dismissQuestion = () => useConfirmStore.getState().asked?.answer(false)

/** Asks in a dialog, on every platform. Dismissing it answers no. */
export function confirm(question: Question): Promise<boolean> {
  dismissQuestion()
  return new Promise((resolve) => {
    const answer = (yes: boolean) => {
      useConfirmStore.setState({ asked: null })
      resolve(yes)
    }
    useConfirmStore.setState({ asked: { ...question, answer } })
  })
}

export const confirmDiscard = () =>
  confirm({
    title: i18n.t('common.discard.title'),
    message: i18n.t('common.discard.message'),
    confirmLabel: i18n.t('common.discard.confirm'),
    cancelLabel: i18n.t('common.discard.keep'),
    destructive: true,
  })
