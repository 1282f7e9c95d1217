import { DAY_MS } from '@tandem/domain/common/values'
import { inBatches } from '../../lib/collections'
import { select } from '../../lib/database/sql'
import { transaction } from '../../lib/database/transaction'
import { loadMailState, QueuedMailRow } from '../../models/mail'
import { queueMails } from '../notifications/mail-queue'
import { gatheredKinds, UNREAD_FOR_MS, unreadSinceSql } from './unread'

// An index for this search would be one more write for every chat message. So conversations are read in slices of their ids.
const SLICE_STARTS = [...'0123456789abcdef']
const SLICES = SLICE_STARTS.map((start, n) => ({ start, end: SLICE_STARTS[n + 1] ?? 'g' }))
const USERS_AT_ONCE = 100

/** Whoever may have been written to, or called in vain, since then. */
async function usersReachedSince(from: number): Promise<string[]> {
  // A notification is dated after its message, and a call that rings while the server stops is missed when it is back.
  const [writtenSince, calledSince] = [from - UNREAD_FOR_MS, from - DAY_MS]
  const written = await inBatches(SLICES, 1, ([slice]) =>
    select<{ learnerAId: string; learnerBId: string | null }>(
      'SELECT learnerAId, learnerBId FROM conversations WHERE id >= :start AND id < :end AND lastActivityAt >= :writtenSince',
      { ...slice, writtenSince },
    ),
  )
  const called = await select<{ calleeId: string }>(
    "SELECT calleeId FROM calls WHERE status = 'missed' AND startedAt >= :calledSince",
    { calledSince },
  )
  return [...new Set([...written.flat(), ...called].flatMap((row) => Object.values(row).filter((id) => id !== null)))]
}

async function usersWithUnread(switchedOnAt: number, sweptUntil: number, until: number): Promise<string[]> {
  const from = Math.max(switchedOnAt, sweptUntil) + 1
  const found = await inBatches(await usersReachedSince(from), USERS_AT_ONCE, (userIds) =>
    select<{ userId: string }>(
      `SELECT DISTINCT userId FROM notifications WHERE userId IN (:userIds)
       AND isRead = FALSE AND kind IN (:gatheredKinds) AND readSeqWhenMailed IS NULL
       AND ${unreadSinceSql(switchedOnAt)} BETWEEN :from AND :until`,
      { userIds, from, until, gatheredKinds },
    ),
  )
  return found.flat().map(({ userId }) => userId)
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
