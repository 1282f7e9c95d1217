import { emptyThreadStatus, hasNewUrgentMark, placeInInbox, type ThreadStatus } from '@tandem/domain/support/state'
import { announceChange, coordinatorsRoom, userRoom } from '../../lib/live'
import { ConversationRow } from '../../models/conversation'
import { ThreadRow } from '../../models/support'
import type { UserRow } from '../../models/user'
import { notifyEach } from '../notifications/notifier'
import { coordinatorIdsOf } from '../users/users'

interface SupportConversation {
  id: string
  universityId: string | null
  lastActivityAt: number
}

/** Tells all of them, since the learner's own may be away. */
async function alertCoordinators(universityId: string, learnerId: string): Promise<void> {
  const notice = { kind: 'support_urgent', payload: { learnerId }, conversationId: learnerId } as const
  await notifyEach((await coordinatorIdsOf(universityId)).map((userId) => ({ ...notice, userId })))
}

/** Changes a thread, and tells those concerned. The caller holds the lock on its conversation. */
export async function updateThreadStatus(
  { id: learnerId, universityId, lastActivityAt }: SupportConversation,
  change: (thread: ThreadStatus) => ThreadStatus,
): Promise<void> {
  const stored = await ThreadRow.findByPk(learnerId, { lock: true })
  const row = stored ?? ThreadRow.build({ ...emptyThreadStatus, learnerId, universityId: universityId!, place: 0 })
  const before = row.get({ plain: true, clone: true })
  const after = change(before)
  await row.set({ ...after, place: placeInInbox(after, lastActivityAt) }).save()
  announceChange([coordinatorsRoom(row.universityId)], 'support')
  if (hasNewUrgentMark(before, after)) await alertCoordinators(row.universityId, learnerId)
  // The learner is told of nothing else, not even that something has changed.
  if (after.coordinatorId !== before.coordinatorId) announceChange([userRoom(learnerId)], 'support')
}

/** Follows a message to many, in two queries. The caller holds the locks on their conversations. */
export async function updateManyThreads(
  universityId: string,
  learnerIds: string[],
  lastActivityAt: number,
  change: (thread: ThreadStatus) => ThreadStatus,
): Promise<void> {
  const stored = await ThreadRow.findAll({ where: { learnerId: learnerIds }, lock: true, raw: true })
  const rows = learnerIds.map((learnerId) => {
    const after = change(stored.find((row) => row.learnerId === learnerId) ?? emptyThreadStatus)
    return { ...after, learnerId, universityId, place: placeInInbox(after, lastActivityAt) }
  })
  const changed = Object.keys(emptyThreadStatus) as (keyof ThreadStatus)[]
  await ThreadRow.bulkCreate(rows, { updateOnDuplicate: [...changed, 'place'] })
  announceChange([coordinatorsRoom(universityId)], 'support')
}

/** A removed coordinator's learners go back to everyone. */
export async function releaseThreadsOf(coordinatorId: string): Promise<void> {
  const threads = await ThreadRow.findAll({ where: { coordinatorId }, attributes: ['learnerId'] })
  await ThreadRow.update({ coordinatorId: null }, { where: { coordinatorId } })
  announceChange(
    threads.map(({ learnerId }) => userRoom(learnerId)),
    'support',
  )
}

export async function openSupportThread({ id, universityId }: UserRow): Promise<void> {
  await ConversationRow.create({ id, kind: 'support', learnerAId: id, universityId })
}

export async function deleteSupportThread(learnerId: string): Promise<void> {
  await ConversationRow.destroy({ where: { id: learnerId } })
}
