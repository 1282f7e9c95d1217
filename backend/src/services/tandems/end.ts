import type { EndReason } from '@tandem/domain/tandems/contract'
import type { Actor } from '../../lib/actor'
import { execute } from '../../lib/database/sql'
import { transaction } from '../../lib/database/transaction'
import { announceChange, userRoom } from '../../lib/live'
import { includesUniversity, whereEitherLearner } from '../../models/pair'
import { SeatRow } from '../../models/profile'
import { TandemRow } from '../../models/tandem'
import { endCallsOf } from '../calls/finish'
import { cancelMeetingsOf } from '../meetings/steps'
import { activeTandemsOf, learnersOf, noSuchTandem, requireOwnTandem, tandemSeenBy } from '../partners/find-tandems'
import { idsAcrossBlocks } from '../partners/views'
import { lockUsers } from '../users/users'
import { announceTandems } from './announce'

export interface Ending {
  reason: EndReason
  byId?: string
  note?: string
}

/** From now on the two see each other as they are at this moment, and cannot write. */
async function freeze(ids: string[]): Promise<void> {
  const nameOf = (learnerId: string) => `(SELECT displayName FROM users WHERE users.id = ${learnerId})`
  await execute(
    `UPDATE tandems SET nameAtEndA = ${nameOf('learnerAId')}, nameAtEndB = ${nameOf('learnerBId')} WHERE id IN (:ids)`,
    { ids },
  )
  await execute(
    'UPDATE conversations SET readOnly = TRUE, readSeqAtEndA = readSeqA, readSeqAtEndB = readSeqB WHERE id IN (:ids)',
    { ids },
  )
}

/** Ends those of the tandems that are still active: the chat becomes read-only, and both learners stop looking. */
export function endTandems(candidates: TandemRow[], { reason, byId, note }: Ending): Promise<void> {
  return transaction(async () => {
    await lockUsers(candidates.flatMap(learnersOf).map(({ id }) => id))
    const tandems = await TandemRow.findAll({ where: { id: candidates.map(({ id }) => id), status: 'active' } })
    const ids = tandems.map(({ id }) => id)
    if (ids.length === 0) return
    await TandemRow.update(
      { status: 'ended', endedAt: Date.now(), endReason: reason, endedById: byId ?? null, endNote: note || null },
      { where: { id: ids } },
    )
    await SeatRow.update({ tandemId: null, looking: false, askToLookAgain: true }, { where: { tandemId: ids } })
    await freeze(ids)
    await endCallsOf(ids)
    await cancelMeetingsOf(tandems)
    await announceTandems('tandem_ended', tandems)
  })
}

export async function endTandemsOf(learnerIds: string[], ending: Ending): Promise<void> {
  await endTandems(await activeTandemsOf(learnerIds), ending)
}

export async function leaveTandem(learner: Actor, tandemId: string, note: string): Promise<void> {
  await endTandems([await requireOwnTandem(learner.id, tandemId)], { reason: 'learner', byId: learner.id, note })
}

export async function endTandemsAsCoordinator(coordinator: Actor, tandemIds: string[], note: string): Promise<void> {
  const tandems = (await TandemRow.findAll({ where: { id: tandemIds } })).filter(
    includesUniversity(coordinator.universityId),
  )
  if (tandems.length < new Set(tandemIds).size) throw noSuchTandem()
  await endTandems(tandems, { reason: 'coordinator', byId: coordinator.id, note })
}

/**
 * For a deleted learner: drops the notes that they ended tandems with, and takes their name off partners' screens.
 * Gives whether they ever had a partner.
 */
export async function deleteTandemDetailsOf(learnerId: string): Promise<boolean> {
  const tandems = await TandemRow.findAll({ where: whereEitherLearner(learnerId) })
  await TandemRow.update({ endNote: null }, { where: { id: tandems.map(({ id }) => id), endedById: learnerId } })
  await TandemRow.update({ nameAtEndA: null }, { where: { learnerAId: learnerId } })
  await TandemRow.update({ nameAtEndB: null }, { where: { learnerBId: learnerId } })
  const acrossBlocks = new Set(await idsAcrossBlocks(learnerId))
  const partnerIds = tandems.map((tandem) => tandemSeenBy(tandem, learnerId).partnerId)
  announceChange(partnerIds.filter((id) => !acrossBlocks.has(id)).map(userRoom), 'tandems')
  return tandems.length > 0
}
