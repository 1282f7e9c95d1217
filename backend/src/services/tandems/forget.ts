import { announceChange, userRoom } from '../../lib/live'
import { TandemRow } from '../../models/tandem'
import { partsOf, withLearner } from './members'

/** For a deleted learner: drops the notes that they ended tandems with, and takes their name off partners' screens. */
export async function forgetInTandems(learnerId: string): Promise<void> {
  const tandems = await TandemRow.findAll({ where: withLearner(learnerId) })
  await TandemRow.update({ endNote: null }, { where: { id: tandems.map(({ id }) => id), endedById: learnerId } })
  announceChange(
    tandems.map((tandem) => userRoom(partsOf(tandem, learnerId).partnerId)),
    'tandems',
  )
}
