import { DELETED_USER_NAME } from '@tandem/domain/tandems/contract'
import { transaction } from '../../lib/database/transaction'
import { announceChange, coordinatorsRoom } from '../../lib/live'
import { ConversationRow } from '../../models/conversation'
import { MutedSubjectRow, NotificationRow } from '../../models/notification'
import { ProfileRow, SeatRow } from '../../models/profile'
import { ResetCodeRow } from '../../models/user'
import { freePlacesOf } from '../events/registrations'
import { forgetInMatching } from '../matching/follow-changes'
import { eraseNotebook } from '../notebook/erase'
import { forgetBlocksOf } from '../reports/block'
import { eraseSheetsOf } from '../sheets/write'
import { releaseThreadsOf } from '../support/standing'
import { endTandemsOf } from '../tandems/end'
import { forgetInTandems } from '../tandems/forget'
import { signOutEverywhere } from './sessions'
import { lockUsers, nameColumns } from './users'

/** Removes all that an account stored. Its chat messages stay with the partner, from "Deleted user". */
export function eraseAccount(userId: string): Promise<void> {
  return transaction(async () => {
    const [user] = await lockUsers([userId])
    if (!user) return
    await endTandemsOf([userId], { reason: 'account_deleted' })
    await forgetInTandems(userId)
    await signOutEverywhere(userId)
    await ConversationRow.destroy({ where: { id: userId } })
    await releaseThreadsOf(userId)
    await freePlacesOf([userId], { from: 0 })
    const owned = { where: { userId } }
    await SeatRow.destroy(owned)
    await ProfileRow.destroy(owned)
    await forgetInMatching(userId)
    await forgetBlocksOf(userId)
    await eraseNotebook(userId)
    await eraseSheetsOf(user)
    await ResetCodeRow.destroy(owned)
    await NotificationRow.destroy(owned)
    await MutedSubjectRow.destroy(owned)
    await user.update({
      ...nameColumns(DELETED_USER_NAME),
      status: 'deleted',
      statusReason: null,
      email: null,
      passwordHash: null,
    })
    announceChange([coordinatorsRoom(user.universityId)], 'learners', 'matching', 'support')
  })
}
