import { Op } from 'sequelize'
import type { Actor } from '../../lib/actor'
import { transaction } from '../../lib/database/transaction'
import { announceChange, userRoom } from '../../lib/live'
import { BlockRow, type TandemRow } from '../../models/tandem'
import { lockUsers } from '../accounts/users'
import { followChanges } from '../matching/follow-changes'
import { endTandems } from '../tandems/end'
import { activeTandemsOf, partsOf, requireOwnTandem } from '../tandems/members'
import { announceToCoordinators } from './shares'

/** Two bilingual learners may share more than one. */
export async function activeTandemsBetween(learnerId: string, partnerId: string): Promise<TandemRow[]> {
  return (await activeTandemsOf([learnerId])).filter((tandem) => partsOf(tandem, learnerId).partnerId === partnerId)
}

/** To the partner this looks just as if the learner had left the tandem. */
export function blockPartner(learner: Actor, tandemId: string): Promise<void> {
  return transaction(async () => {
    const { partnerId } = partsOf(await requireOwnTandem(learner.id, tandemId), learner.id)
    const both = await lockUsers([learner.id, partnerId])
    const block = { blockerId: learner.id, blockedId: partnerId }
    if (both.some(({ status }) => status === 'deleted') || (await BlockRow.findOne({ where: block }))) return
    await BlockRow.create(block)
    await endTandems(await activeTandemsBetween(learner.id, partnerId), { reason: 'block', byId: learner.id })
    // Not `refreshSeats` for both: when the tandem had ended already, that would tell the partner of a change.
    await followChanges([learner.id])
    announceChange([userRoom(learner.id)], 'reports')
    announceToCoordinators(both)
  })
}

export async function forgetBlocksOf(userId: string): Promise<void> {
  await BlockRow.destroy({ where: { [Op.or]: [{ blockerId: userId }, { blockedId: userId }] } })
}
