import { announceChange, coordinatorsRoom, userRoom } from '../../lib/live'
import type { TandemRow } from '../../models/tandem'
import { notifyEach } from '../notifications/notifier'
import { learnersOf } from '../partners/find-tandems'
import { updateSeatsAndProposals } from '../profiles/seats'

export async function announceTandems(kind: 'tandem_started' | 'tandem_ended', tandems: TandemRow[]): Promise<void> {
  const learners = tandems.flatMap(learnersOf)
  await updateSeatsAndProposals(learners)
  await notifyEach(
    tandems.flatMap((tandem) =>
      learnersOf(tandem).map(({ id }) => ({ userId: id, kind, payload: { tandemId: tandem.id } })),
    ),
  )
  announceChange(
    learners.map(({ id }) => userRoom(id)),
    'tandems',
    'conversations',
  )
  announceChange(
    learners.map(({ universityId }) => coordinatorsRoom(universityId)),
    'tandems',
  )
}
