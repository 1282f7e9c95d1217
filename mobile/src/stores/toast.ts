import { create } from 'zustand'
import { i18n } from '@/i18n'
import { errorMessage } from '@/i18n/format'

export interface Toast {
  message: string
  isError?: boolean
  action?: { label: string; onPress: () => void }
}

/** `hosts` lists the places that can show a toast; the last is the one on top. */
export const useToastStore = create<{ toast: Toast | null; hosts: string[] }>(() => ({ toast: null, hosts: [] }))

export const showToast = (message: string, action?: Toast['action']) =>
  useToastStore.setState({ toast: { message, action } })

export const dismissToast = () => useToastStore.setState({ toast: null })

export const showError = (error: unknown) =>
  useToastStore.setState({ toast: { message: errorMessage(error), isError: true } })

/** For a write that fails after its author has left the screen. */
export function showLateError(error: unknown): void {
  const message = i18n.t('saving.lateFailure', { reason: errorMessage(error) })
  useToastStore.setState({ toast: { message, isError: true } })
}
