import { MINUTE_MS } from '@tandem/domain/common/values'
import type { MailCategory } from '@tandem/domain/mail/contract'
import type { Phrase } from '@tandem/i18n/phrase'
import { literal, Op } from 'sequelize'
import { groupBy } from '../../lib/collections'
import { CallRow } from '../../models/call'
import { ConversationRow } from '../../models/conversation'
import { loadMailState } from '../../models/mail'
import { NotificationRow } from '../../models/notification'
import type { MailContext } from '../notifications/mailed-kinds'
import { mutedCategoriesOf } from './choices'
import type { MailContent } from './content'

export const UNREAD_FOR_MS = 15 * MINUTE_MS

const categoryOf = { new_message: 'messages', missed_call: 'calls', support_reply: 'support' } as const
type GatheredKind = keyof typeof categoryOf
export const gatheredKinds = Object.keys(categoryOf) as GatheredKind[]

/**
 * SQL: since when a notification has waited for a mail. One from before mail was switched on also stands for the
 * messages that have followed it, so it counts from the latest of those.
 */
export const unreadSinceSql = (switchedOnAt: number) => `CASE WHEN createdAt > ${switchedOnAt} THEN createdAt ELSE
  (SELECT CASE WHEN learnerAId = userId THEN lastSentAtB ELSE lastSentAtA END
   FROM conversations WHERE conversations.id = conversationId) END`

type Unread = InstanceType<typeof NotificationRow> & { kind: GatheredKind; payload: { tandemId?: string } }

interface Line {
  text: Phrase
  path: string
  category: MailCategory
  notifications: Unread[]
  readSeq: number
}

async function ownSideOf(userId: string, conversationId: string) {
  const row = await ConversationRow.findByPk(conversationId, { rejectOnEmpty: true })
  return row.learnerAId === userId
    ? { unread: row.unreadA, readSeq: row.readSeqA, wroteAt: row.lastSentAtA ?? 0 }
    : { unread: row.unreadB, readSeq: row.readSeqB, wroteAt: row.lastSentAtB ?? 0 }
}

async function lastCallJoinedAt(userId: string, tandemId: string): Promise<number> {
  const where = { tandemId, [Op.or]: [{ callerId: userId }, { answeredAt: { [Op.ne]: null } }] }
  return (await CallRow.max<number | null, CallRow>('startedAt', { where })) ?? 0
}

/** A conversation that was mailed about has no lines until it is read. Nor has an ended tandem. */
async function linesOf(conversationId: string, unread: Unread[], { reader, tandem }: MailContext): Promise<Line[]> {
  const { unread: count, readSeq, wroteAt } = await ownSideOf(reader.id, conversationId)
  const answeredAt = Math.max(wroteAt, await lastCallJoinedAt(reader.id, conversationId))
  const open = unread.filter(({ kind, createdAt }) => (kind === 'missed_call' ? createdAt > answeredAt : count > 0))
  if (open.some(({ readSeqWhenMailed }) => readSeqWhenMailed === readSeq)) return []

  const name = conversationId === reader.id ? '' : (await tandem(conversationId)).partnerName
  if (name === undefined) return []
  const unmailed = open.filter(({ readSeqWhenMailed }) => readSeqWhenMailed === null)
  return [...groupBy(unmailed, ({ kind }) => kind as GatheredKind)].map(([kind, notifications]) => {
    const texts: Record<GatheredKind, Phrase> = {
      new_message: { key: 'mail.unread.messages', facts: { name, count } },
      missed_call: { key: 'mail.unread.calls', facts: { name, count: notifications.length } },
      support_reply: { key: 'mail.unread.support' },
    }
    const path = kind === 'support_reply' ? '/support' : `/chat/${conversationId}`
    return { text: texts[kind], path, category: categoryOf[kind], notifications, readSeq }
  })
}

function wordsOf(lines: Line[]): Pick<MailContent, 'subject' | 'paragraphs' | 'button'> {
  if (lines.length > 1) return { subject: { key: 'mail.unread.subject' }, paragraphs: lines }
  const { text, path, category } = lines[0]!
  return {
    subject: text,
    paragraphs: [{ text: { key: 'mail.unread.text' } }],
    button: { key: category === 'support' ? 'mail.open.support' : 'mail.open.chat', path },
  }
}

async function markMailed(lines: Line[]): Promise<void> {
  for (const { notifications, readSeq } of lines)
    await NotificationRow.update({ readSeqWhenMailed: readSeq }, { where: { id: notifications.map(({ id }) => id) } })
}

/** One mail for all that a learner has not read, provided that some of it has waited long enough. */
export async function unreadContent(context: MailContext): Promise<MailContent | undefined> {
  const userId = context.reader.id
  const switchedOnAt = (await loadMailState()).switchedOnAt ?? Date.now()
  const since = unreadSinceSql(switchedOnAt)
  const unread = (await NotificationRow.findAll({
    attributes: ['id', 'kind', 'payload', 'readSeqWhenMailed', [literal(since), 'createdAt']],
    where: { userId, kind: gatheredKinds, isRead: false, [Op.and]: literal(`${since} > ${switchedOnAt}`) },
    order: ['createdAt'],
  })) as Unread[]
  const muted = await mutedCategoriesOf(userId)
  const lines: Line[] = []
  for (const [conversationId, notifications] of groupBy(unread, ({ payload }) => payload.tandemId ?? userId))
    lines.push(
      ...(await linesOf(conversationId, notifications, context)).filter(({ category }) => !muted.has(category)),
    )

  const isOverdue = ({ createdAt }: Unread) => createdAt <= Date.now() - UNREAD_FOR_MS
  if (!lines.some(({ notifications }) => notifications.some(isOverdue))) return undefined
  return {
    ...wordsOf(lines),
    categories: [...new Set(lines.map(({ category }) => category))],
    afterSending: () => markMailed(lines),
  }
}
