import { tandemMode } from '@tandem/domain/matching/rules'
import { holdUsers } from '../../lib/database/transaction'
import { announceChange, coordinatorsRoom } from '../../lib/live'
import { activeTandemsOf } from '../partners/find-tandems'
import { learnerIdsOf, seatsOfPair } from '../proposals/check-pairs'
import { readSeatStates, seatKey } from '../proposals/seat-states'

/** Keeps the mode of a learner's tandems at what both partners allow. With nothing in common left, it stays as it is. */
export async function updateTandemModes(learnerId: string): Promise<void> {
  const tandems = await activeTandemsOf([learnerId])
  await holdUsers(learnerIdsOf(tandems), 'exclusive')
  const seats = new Map((await readSeatStates(learnerIdsOf(tandems))).map((state) => [seatKey(state), state.seat]))
  for (const tandem of tandems) {
    const [a, b] = seatsOfPair(tandem).map((id) => seats.get(seatKey(id)))
    const mode = a && b && tandemMode(a, b)
    if (!mode || mode === tandem.mode) continue
    await tandem.update({ mode })
    announceChange([tandem.universityAId, tandem.universityBId].map(coordinatorsRoom), 'tandems', 'support')
  }
}
