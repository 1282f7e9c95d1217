import { announceChange, userRoom } from '../../lib/live'
import { TandemRow } from '../../models/tandem'
import { partsOf, withLearner } from './members'
import { idsAcrossBlocks } from './partners'

/**
 * For a deleted learner: drops the notes that they ended tandems with, and takes their name off partners' screens.
 * Gives whether they ever had a partner.
 */
export async function forgetInTandems(learnerId: string): Promise<boolean> {
  const tandems = await TandemRow.findAll({ where: withLearner(learnerId) })
  await TandemRow.update({ endNote: null }, { where: { id: tandems.map(({ id }) => id), endedById: learnerId } })
  await TandemRow.update({ nameAtEndA: null }, { where: { learnerAId: learnerId } })
  await TandemRow.update({ nameAtEndB: null }, { where: { learnerBId: learnerId } })
  const acrossBlocks = new Set(await idsAcrossBlocks(learnerId))
  const partnerIds = tandems.map((tandem) => partsOf(tandem, learnerId).partnerId)
  announceChange(partnerIds.filter((id) => !acrossBlocks.has(id)).map(userRoom), 'tandems')
  return tandems.length > 0
}
