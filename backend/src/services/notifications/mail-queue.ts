import { randomUUID } from 'node:crypto'
import { DAY_MS } from '@tandem/domain/common/values'
import type { NotificationKind } from '@tandem/domain/notifications/notification'
import { insertRows } from '../../lib/database/bulk-write'
import { transaction } from '../../lib/database/transaction'
import { isMailOn } from '../../lib/mail/transport'
import { QueuedMailRow, type CodePurpose } from '../../models/mail'
import { mailedKindOf } from './mailed-kinds'

export const lanes = { urgent: 0, ordinary: 1 }

/** Long enough for a mail server that is down over a long weekend. */
const TRIED_FOR_MS = 5 * DAY_MS

type NewMail = Pick<QueuedMailRow, 'userId' | 'kind'> & { payload?: object; isUrgent?: boolean; expiresAt?: number }

/** Queues mails in the transaction around it. */
export function queueMails(mails: NewMail[]): Promise<void> {
  const now = Date.now()
  return insertRows(
    QueuedMailRow,
    mails.map(({ userId, kind, payload = {}, isUrgent, expiresAt = now + TRIED_FOR_MS }) => ({
      id: randomUUID(),
      userId,
      kind,
      payload: JSON.stringify(payload),
      lane: isUrgent ? lanes.urgent : lanes.ordinary,
      dueAt: now,
      deferrals: 0,
      createdAt: now,
      expiresAt,
    })),
  )
}

/** The mails that these notices cause at once. A chat's notices cause none. */
export function mailsFor(notices: { userId: string; kind: NotificationKind; payload: object }[]): NewMail[] {
  if (!isMailOn()) return []
  return notices.flatMap((notice) => {
    const mailed = mailedKindOf(notice.kind)
    return mailed && (mailed.appliesTo?.(notice.payload) ?? true) ? { ...notice, isUrgent: mailed.isUrgent } : []
  })
}

export interface CodeMail {
  userId: string
  purpose: CodePurpose
  /** Need not be the account's address yet. */
  to: string
  code: string
  expiresAt: number
}

/** Replaces the user's unsent mail of that purpose. The code is deleted once it is sent, refused or expired. */
export function queueCodeMail({ userId, purpose: kind, to, code, expiresAt }: CodeMail): Promise<void> {
  return transaction(async () => {
    await QueuedMailRow.destroy({ where: { userId, kind } })
    await queueMails([{ userId, kind, payload: { to, code }, isUrgent: true, expiresAt }])
  })
}
