import type { Actor } from '../../lib/actor'
import { transaction } from '../../lib/database/transaction'
import { announceChange, userRoom } from '../../lib/live'
import { BlockRow } from '../../models/tandem'
import { blockMailbox } from '../blocks/blocks'
import { activeTandemsBetween, requireOwnTandem, tandemSeenBy } from '../partners/find-tandems'
import { dropUnansweredWishes } from '../proposals/recheck'
import { announceToCoordinators } from '../reports/handling'
import { endTandems } from '../tandems/end'
import { lockUsers } from '../users/users'

/** To the partner this looks just as if the learner had left the tandem. */
export function blockPartner(learner: Actor, tandemId: string): Promise<void> {
  return transaction(async () => {
    const { partnerId } = tandemSeenBy(await requireOwnTandem(learner.id, tandemId), learner.id)
    const both = await lockUsers([learner.id, partnerId])
    if (await BlockRow.findOne({ where: { blockerId: learner.id, blockedId: partnerId } })) return
    for (const { blockerId, blockedId } of await blockMailbox(learner.id, partnerId))
      await endTandems(await activeTandemsBetween(blockerId, blockedId), { reason: 'block', byId: blockerId })
    await dropUnansweredWishes(learner.id, partnerId)
    announceChange([userRoom(learner.id)], 'reports', 'tandems', 'sheets')
    announceToCoordinators(both)
  })
}
