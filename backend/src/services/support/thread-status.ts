import { emptyThreadStatus, placeInInbox, type ThreadStatus } from '@tandem/domain/support/state'
import { announceChange, coordinatorsRoom, userRoom } from '../../lib/live'
import { ConversationRow } from '../../models/conversation'
import { ThreadRow } from '../../models/support'
import type { UserRow } from '../../models/user'

interface SupportConversation {
  id: string
  universityId: string | null
  lastActivityAt: number
}

/** The one way in which a thread changes. The caller holds the lock on its conversation. */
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
  // The learner is told of nothing else, not even that something has changed.
  if (after.coordinatorId !== before.coordinatorId) announceChange([userRoom(learnerId)], 'support')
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
