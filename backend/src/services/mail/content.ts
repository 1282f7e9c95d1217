import type { MailCategory } from '@tandem/domain/mail/contract'
import { DEFAULT_LOCALE } from '@tandem/i18n/locales'
import type { Phrase, PhraseKey } from '@tandem/i18n/phrase'
import { say } from '@tandem/i18n/server'
import { mailAsHtml, mailAsText, type MailWords } from '../../lib/mail/layout'
import type { OutgoingMail } from '../../lib/mail/transport'
import { settings } from '../../lib/settings'
import type { UniversityRow } from '../../models/university'
import type { UserRow } from '../../models/user'
import { unsubscribePath } from './unsubscribe'

/** What a mail says, in no language yet. A `path` is that of a screen. */
export interface MailContent {
  /** In place of the account's address. */
  to?: string
  subject: Phrase
  code?: string
  paragraphs: { text: Phrase; path?: string }[]
  button?: { key: PhraseKey<'mail.open.'>; path: string }
  /** What its unsubscribe link switches off. With none it has no such link. */
  categories: MailCategory[]
  /** Runs in the transaction that takes the sent mail off the queue. */
  afterSending?(): Promise<unknown>
}

/** The demo has no public address, and its mail is read on its own server. */
const urlOf = (path: string) => `${settings.PUBLIC_URL ?? ''}${path}`

export async function renderMail(
  { to, subject, code, paragraphs, button, categories }: MailContent,
  reader: UserRow,
  { name: university, contactEmail }: Pick<UniversityRow, 'name' | 'contactEmail'>,
): Promise<Omit<OutgoingMail, 'id'>> {
  const locale = reader.locale ?? DEFAULT_LOCALE
  const unsubscribeUrl = categories.length > 0 ? urlOf(await unsubscribePath(reader.id, categories)) : undefined
  const words: MailWords = {
    locale,
    subject: say(locale, subject),
    code,
    paragraphs: paragraphs.map(({ text, path }) => ({ text: say(locale, text), url: path && urlOf(path) })),
    button: button && { text: say(locale, { key: button.key }), url: urlOf(button.path) },
    footer: say(locale, { key: 'mail.footer', facts: { university, contactEmail } }),
    unsubscribe: unsubscribeUrl
      ? { text: say(locale, { key: 'mail.unsubscribe.link' }), url: unsubscribeUrl }
      : undefined,
  }
  return {
    to: to ?? reader.email!,
    subject: words.subject,
    text: mailAsText(words),
    html: mailAsHtml(words),
    unsubscribeUrl,
  }
}
