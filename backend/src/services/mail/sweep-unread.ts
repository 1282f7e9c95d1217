import { inBatches } from '../../lib/collections'
import { select } from '../../lib/database/sql'
import { transaction } from '../../lib/database/transaction'
import { loadMailState, QueuedMailRow } from '../../models/mail'
import { queueMails } from '../notifications/mail-queue'
import { gatheredKinds, UNREAD_FOR_MS, unreadSinceSql } from './unread'

// An index for this search would be one more write for every chat message. So the table is read in slices of its ids.
const SLICE_STARTS = Array.from({ length: 64 }, (_, n) => (4 * n).toString(16).padStart(2, '0'))
const SLICES = SLICE_STARTS.map((start, n) => ({ start, end: SLICE_STARTS[n + 1] ?? 'g' }))

async function usersWithUnread(switchedOnAt: number, sweptUntil: number, until: number): Promise<string[]> {
  const from = Math.max(switchedOnAt, sweptUntil) + 1
  const found = await inBatches(SLICES, 1, ([slice]) =>
    select<{ userId: string }>(
      `SELECT userId FROM notifications WHERE id >= :start AND id < :end
       AND isRead = FALSE AND kind IN (:gatheredKinds) AND readSeqWhenMailed IS NULL
       AND ${unreadSinceSql(switchedOnAt)} BETWEEN :from AND :until`,
      { ...slice, from, until, gatheredKinds },
    ),
  )
  return [...new Set(found.flat().map(({ userId }) => userId))]
}

/** Queues a mail for each learner with something that has become overdue since the last sweep. */
export async function queueUnreadMails(): Promise<void> {
  const until = Date.now() - UNREAD_FOR_MS
  const { sweptUntil, switchedOnAt } = await loadMailState()
  const userIds = await usersWithUnread(switchedOnAt ?? until, sweptUntil ?? 0, until)
  await transaction(async () => {
    const state = await loadMailState({ lock: true })
    // Another server was quicker.
    if (state.sweptUntil !== sweptUntil) return
    const waiting = await QueuedMailRow.findAll({ where: { userId: userIds, kind: 'unread' }, raw: true })
    const hasOne = new Set(waiting.map(({ userId }) => userId))
    await queueMails(userIds.filter((userId) => !hasOne.has(userId)).map((userId) => ({ userId, kind: 'unread' })))
    await state.update({ sweptUntil: until })
  })
}
