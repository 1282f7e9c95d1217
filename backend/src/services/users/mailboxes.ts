import { groupBy } from '../../lib/collections'
import { select } from '../../lib/database/sql'
import { loadMailboxHasher } from '../../lib/mailbox'
import { MailboxLinkRow, UserRow } from '../../models/user'

// Accounts that share a mailbox count as one person, so that signing up again escapes no suspension, block or report.

/** SQL for the pairs of `learnerId`, from `:learnerIds`, and each `accountId` of that mailbox, their own included. */
export const ACCOUNTS_OF_MAILBOX_SQL = `(
  SELECT id AS learnerId, id AS accountId FROM users WHERE id IN (:learnerIds)
  UNION SELECT known.id, same.id FROM users known JOIN users same ON same.mailboxHash = known.mailboxHash
  WHERE known.id IN (:learnerIds)) mailbox`

type MailboxAccount = Pick<UserRow, 'id' | 'status' | 'universityId'> & { learnerId: string; leftSuspended: number }

/** Gives the function that lists the accounts of a learner's mailbox, deleted ones too, oldest first. */
export async function loadMailboxAccounts(learnerIds: string[]) {
  const sql = `SELECT learnerId, id, status, universityId, leftSuspended
    FROM ${ACCOUNTS_OF_MAILBOX_SQL} JOIN users ON users.id = accountId ORDER BY createdAt`
  const accounts = learnerIds.length > 0 ? await select<MailboxAccount>(sql, { learnerIds }) : []
  const byLearner = groupBy(accounts, ({ learnerId }) => learnerId)
  return (learnerId: string) => byLearner.get(learnerId) ?? []
}

export const isInUse = ({ status }: Pick<UserRow, 'status'>) => status !== 'deleted'

/** An address that a learner has moved away from gives the mailbox that they moved to. */
export async function mailboxHashOf(email: string): Promise<string> {
  const hash = (await loadMailboxHasher())(email)
  return (await MailboxLinkRow.findByPk(hash))?.mailboxHash ?? hash
}

export async function deleteUnusedMailboxLinks(mailboxHash: string | null): Promise<void> {
  if (mailboxHash && (await UserRow.count({ where: { mailboxHash } })) === 0)
    await MailboxLinkRow.destroy({ where: { mailboxHash } })
}
