import { announceChange, userRoom } from '../../lib/live'
import { PartnerWishRow, RejectedPairRow } from '../../models/matching'
import { whereEitherLearner } from '../../models/pair'
import { logNetworkChange } from './network-changes'
import { closeProposals, openProposalsOf, recheckProposals } from './proposals'

/** Follows every change to these learners' status, profiles, tandems or blocks, inside its transaction. */
export async function recheckProposalsOf(learnerIds: string[]): Promise<void> {
  await recheckProposals(await openProposalsOf(learnerIds))
  await logNetworkChange(learnerIds)
}

/** For a learner who reports or blocks a partner: what they asked for before must not pair the two later. */
export async function dropUnansweredWishes(userId: string, partnerId: string): Promise<void> {
  if (await PartnerWishRow.destroy({ where: { userId, partnerId, isAnswered: false } }))
    announceChange([userRoom(userId)], 'matching')
}

/** For an account that is being deleted. */
export async function deleteMatchingDataOf(learnerId: string): Promise<void> {
  await closeProposals(await openProposalsOf([learnerId]), 'inactive')
  await PartnerWishRow.destroy({ where: { partnerId: learnerId } })
  await RejectedPairRow.destroy({ where: whereEitherLearner(learnerId) })
  await logNetworkChange([learnerId])
}
