import { DELETED_USER_NAME } from '@tandem/domain/tandems/contract'
import { transaction } from '../../lib/database/transaction'
import { announceChange, coordinatorsRoom } from '../../lib/live'
import { eraseRepliesAbout } from '../../lib/write-receipts'
import { ConversationRow } from '../../models/conversation'
import { freePlacesOf } from '../events/registrations'
import { forgetInMatching } from '../matching/follow-changes'
import { forgetInheritedBlocks } from '../reports/block'
import { eraseSheetsOf } from '../sheets/write'
import { releaseThreadsOf } from '../support/standing'
import { endTandemsOf } from '../tandems/end'
import { forgetInTandems } from '../tandems/forget'
import { removeOwnedRows } from './owned-rows'
import { signOutEverywhere } from './sessions'
import { lockUsers, nameColumns } from './users'

/** Removes all that an account stored. Its chat messages stay with the partner, from "Deleted user", and blocks hold. */
export function eraseAccount(userId: string): Promise<void> {
  return transaction(async () => {
    const [user] = await lockUsers([userId])
    if (!user || user.status === 'deleted') return
    const leftSuspended = user.status === 'suspended'
    await endTandemsOf([userId], { reason: 'account_deleted' })
    const hadPartner = await forgetInTandems(userId)
    const keepsMailbox = leftSuspended || hadPartner
    if (!keepsMailbox) await forgetInheritedBlocks(userId)
    await signOutEverywhere(userId)
    await ConversationRow.destroy({ where: { id: userId } })
    await releaseThreadsOf(userId)
    await freePlacesOf([userId], { from: 0 })
    await forgetInMatching(userId)
    await eraseSheetsOf(user)
    await removeOwnedRows(userId)
    await eraseRepliesAbout(userId)
    await user.update({
      ...nameColumns(DELETED_USER_NAME),
      status: 'deleted',
      statusReason: null,
      email: null,
      passwordHash: null,
      leftSuspended,
      mailboxHash: keepsMailbox ? user.mailboxHash : null,
    })
    announceChange([coordinatorsRoom(user.universityId)], 'learners', 'matching', 'support')
  })
}
