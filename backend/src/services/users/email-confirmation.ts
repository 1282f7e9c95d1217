import { announceChange, coordinatorsRoom, userRoom } from '../../lib/live'
import { isMailOn } from '../../lib/mail/transport'
import type { UserRow } from '../../models/user'

/** Coordinators and approved learners count as confirmed, and so does everybody where no code can be mailed. */
export const isEmailUnconfirmed = ({ emailProven, status }: Pick<UserRow, 'emailProven' | 'status'>) =>
  isMailOn() && !emailProven && (status === 'pending' || status === 'rejected')

export async function markEmailProven(user: UserRow): Promise<void> {
  await user.update({ emailProven: true })
  announceChange([userRoom(user.id)], 'me')
  announceChange([coordinatorsRoom(user.universityId)], 'learners')
}
