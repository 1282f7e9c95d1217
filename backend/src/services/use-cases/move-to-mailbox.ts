import { earlierConductFlagOf } from '@tandem/domain/learners/contract'
import { MailboxLinkRow, UserRow } from '../../models/user'
import { inheritBlocks } from '../blocks/blocks'
import { loadConductFlags } from '../learners/conduct-flags'
import { isEmailUnconfirmed } from '../users/email-confirmation'
import { deleteUnusedMailboxLinks, isInUse, loadMailboxAccounts, mailboxHashOf } from '../users/mailboxes'
import { lockUsers } from '../users/users'

/** From now on, the accounts and addresses of `linkedHash` count as those of `mailboxHash`. */
async function mergeMailboxes(linkedHash: string, mailboxHash: string): Promise<void> {
  const accounts = await UserRow.findAll({ where: { mailboxHash: [linkedHash, mailboxHash] } })
  await lockUsers(accounts.map(({ id }) => id))
  await UserRow.update({ mailboxHash }, { where: { mailboxHash: linkedHash } })
  await MailboxLinkRow.update({ mailboxHash }, { where: { mailboxHash: linkedHash } })
  await MailboxLinkRow.create({ linkedHash, mailboxHash })
}

/** An address that was never confirmed may be mistyped or borrowed, and its owner must not answer for this learner. */
async function mayHoldForeignAddress(learner: UserRow): Promise<boolean> {
  const { id } = learner
  if (!isEmailUnconfirmed(learner)) return false
  const hasActiveOwner = (await loadMailboxAccounts([id]))(id).some(({ status }) => status === 'active')
  return hasActiveOwner || !earlierConductFlagOf((await loadConductFlags([id]))(id))
}

/** After a change of address, both mailboxes count as one person, so neither sheds a suspension, report or block. */
export async function moveToMailbox(learner: UserRow, newEmail: string): Promise<void> {
  const { id, mailboxHash: oldHash } = learner
  const newHash = await mailboxHashOf(newEmail)
  if (newHash === oldHash) return
  if (oldHash && !(await mayHoldForeignAddress(learner))) {
    await mergeMailboxes(oldHash, newHash)
  } else {
    await learner.update({ mailboxHash: newHash })
    await deleteUnusedMailboxLinks(oldHash)
  }
  for (const account of (await loadMailboxAccounts([id]))(id).filter(isInUse)) await inheritBlocks(account.id)
}
