import { Refusal } from '@tandem/domain/common/refusal'
import { isUrgent, reopened, resolved, withoutUrgentMark, type ThreadStatus } from '@tandem/domain/support/state'
import type { Thread } from '@tandem/domain/support/thread'
import { Op } from 'sequelize'
import type { Actor } from '../../lib/actor'
import { transaction } from '../../lib/database/transaction'
import { MessageRow } from '../../models/conversation'
import { requireSide } from '../conversations/participants'
import { lockUsers } from '../users/users'
import { todayAt } from './calendar'
import { updateThreadStatus } from './thread-status'
import { describeThread } from './views'

type Change = (thread: ThreadStatus, facts: { today: string; lastSeq: number }) => ThreadStatus

function actOnThread(coordinator: Actor, learnerId: string, change: Change): Promise<Thread> {
  return transaction(async () => {
    const { conversation } = await requireSide(coordinator, learnerId, { lock: true })
    const today = await todayAt(coordinator.universityId)
    await updateThreadStatus(conversation, (thread) => change(thread, { today, lastSeq: conversation.lastSeq }))
    return describeThread(learnerId, today)
  })
}

export function resolveThread(coordinator: Actor, learnerId: string, seenSeq?: number): Promise<Thread> {
  return transaction(async () => {
    await requireSide(coordinator, learnerId, { lock: true })
    const unseen = { conversationId: learnerId, side: 'a', seq: { [Op.gt]: seenSeq } }
    if (seenSeq !== undefined && (await MessageRow.findOne({ where: unseen })))
      throw new Refusal('conflict', 'refusals.support.wroteAgain')
    return actOnThread(coordinator, learnerId, (thread, { today }) => resolved(thread, today))
  })
}

export function reopenThread(coordinator: Actor, learnerId: string): Promise<Thread> {
  return actOnThread(coordinator, learnerId, (thread, { lastSeq }) => reopened(thread, lastSeq > 0))
}

export function clearUrgentMark(coordinator: Actor, learnerId: string, seenSeq: number): Promise<Thread> {
  return actOnThread(coordinator, learnerId, (thread) => {
    if (isUrgent(thread) && thread.urgentSeq > seenSeq) throw new Refusal('conflict', 'refusals.support.urgentUnread')
    return withoutUrgentMark(thread)
  })
}

export function handOverThread(coordinator: Actor, learnerId: string, coordinatorId: string | null): Promise<Thread> {
  return transaction(async () => {
    // The lock keeps the colleague from being removed before they have the thread.
    const [colleague] = await lockUsers(coordinatorId ? [coordinatorId] : [])
    const isColleague =
      colleague?.role === 'coordinator' &&
      colleague.status === 'active' &&
      colleague.universityId === coordinator.universityId
    if (coordinatorId && !isColleague)
      throw new Refusal('invalid', 'refusals.support.foreignCoordinator', { field: 'coordinatorId' })
    return actOnThread(coordinator, learnerId, (thread) => ({ ...thread, coordinatorId }))
  })
}

export function setFollowUp(coordinator: Actor, learnerId: string, followUpOn: string | null): Promise<Thread> {
  return actOnThread(coordinator, learnerId, (thread, { today }) => {
    if (followUpOn && followUpOn < today) throw new Refusal('invalid', 'refusals.support.pastDate', { field: 'date' })
    return { ...thread, followUpOn, resolvedFollowUpOn: null }
  })
}
