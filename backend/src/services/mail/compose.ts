import { MINUTE_MS } from '@tandem/domain/common/values'
import type { NotificationKind } from '@tandem/domain/notifications/notification'
import type { CodePurpose, QueuedMailRow } from '../../models/mail'
import { UserRow } from '../../models/user'
import type { CodeMail } from '../notifications/mail-queue'
import { mailedKindOf, type MailContext } from '../notifications/mailed-kinds'
import { requireOwnTandem, tandemSeenBy } from '../partners/find-tandems'
import { requireUniversity } from '../universities/universities'
import { isEmailUnconfirmed } from '../users/email-confirmation'
import { mutedCategoriesOf } from './choices'
import { renderMail, type MailContent } from './content'
import { digestContent } from './digest'
import { unreadContent } from './unread'

async function tandemOf(readerId: string, tandemId: string) {
  const tandem = await requireOwnTandem(readerId, tandemId)
  const { learning, partnerId } = tandemSeenBy(tandem, readerId)
  const partner = tandem.status === 'active' ? await UserRow.findByPk(partnerId) : null
  return { language: learning, partnerName: partner?.displayName }
}

function codeContent(purpose: CodePurpose, { payload, expiresAt }: QueuedMailRow): MailContent {
  const { to, code } = payload as Pick<CodeMail, 'to' | 'code'>
  const validFor = Math.max(expiresAt - Date.now(), MINUTE_MS)
  return {
    to,
    subject: { key: `mail.code.${purpose}.subject` },
    code,
    paragraphs: [
      { text: { key: `mail.code.${purpose}.text`, facts: { validFor } } },
      { text: { key: 'mail.code.warning' } },
    ],
    categories: [],
  }
}

async function noticeContent(kind: NotificationKind, payload: object, context: MailContext) {
  const { category, write } = mailedKindOf(kind)!
  if ((await mutedCategoriesOf(context.reader.id)).has(category)) return undefined
  const mail = await write(payload, context)
  if (!mail) return undefined
  const { subject, text, button, path } = mail
  return { subject, paragraphs: [{ text }], button: { key: button, path }, categories: [category] }
}

async function contentOf(queued: QueuedMailRow, context: MailContext): Promise<MailContent | undefined> {
  const { kind } = queued
  if (kind === 'confirm_email' || kind === 'reset_password') return codeContent(kind, queued)
  if (isEmailUnconfirmed(context.reader)) return undefined
  if (kind === 'unread') return unreadContent(context)
  if (kind === 'digest') return digestContent(context)
  return noticeContent(kind, queued.payload, context)
}

/** Writes a queued mail from what is true now. Gives nothing if it is no longer true or wanted. */
export async function composeMail(queued: QueuedMailRow) {
  const reader = await UserRow.findByPk(queued.userId)
  if (!reader?.email || queued.expiresAt <= Date.now()) return undefined
  const university = await requireUniversity(reader.universityId)
  const tandem = (tandemId: string) => tandemOf(reader.id, tandemId)
  const content = await contentOf(queued, { reader, timeZone: university.timeZone, tandem })
  if (!content) return undefined
  const mail = { id: queued.id, ...(await renderMail(content, reader, university)) }
  return { reader, mail, afterSending: content.afterSending }
}
