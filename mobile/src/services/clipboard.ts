import { setStringAsync } from 'expo-clipboard'
import { i18n } from '@/i18n'
import { showToast } from '@/stores/toast'

export async function copyText(text: string): Promise<void> {
  const copied = await setStringAsync(text).catch(() => false)
  showToast(i18n.t(copied ? 'conversation.copied' : 'conversation.notCopied'))
}
