import type { RouteOutput } from '@tandem/domain/api/routes'
import { i18n } from '@/i18n'
import { serverUrl } from '@/services/serverUrl'

export type ResetCode = RouteOutput<'issueResetCode'>

/** A mailto: link to the account's own address. A learner chose that address, and `?` or `&` in it must stay part of it. */
export function resetMailLink({ code, email, expiresAt }: ResetCode, name: string, sender: string): string {
  const link = `${serverUrl}/reset-password`
  const body = i18n.t('learners.reset.body', { name, code, link, sender, until: expiresAt })
  const recipient = email.split('@').map(encodeURIComponent).join('@')
  const subject = encodeURIComponent(i18n.t('learners.reset.subject'))
  return `mailto:${recipient}?subject=${subject}&body=${encodeURIComponent(body.replace(/\n/g, '\r\n'))}`
}
