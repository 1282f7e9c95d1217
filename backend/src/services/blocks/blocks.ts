import { Op } from 'sequelize'
import { select } from '../../lib/database/sql'
import { whereEitherLearner } from '../../models/pair'
import type { ReportRow } from '../../models/report'
import { BlockRow, TandemRow } from '../../models/tandem'
import { recheckProposalsOf } from '../proposals/recheck'
import { ACCOUNTS_OF_MAILBOX_SQL, isInUse, loadMailboxAccounts } from '../users/mailboxes'
import { lockUsers } from '../users/users'

// A block is stored for every pair of accounts of the two mailboxes, so whoever reads `blocks` needs no more than ids.

interface Block {
  blockerId: string
  blockedId: string
}

/** A sign-up locks its mailbox too, so the accounts are read again once the lock is held. */
async function lockMailboxes(learnerIds: string[]) {
  await lockUsers(learnerIds.flatMap(await loadMailboxAccounts(learnerIds)).map(({ id }) => id))
  return loadMailboxAccounts(learnerIds)
}

async function pairsOfMailboxes(blockerId: string, blockedId: string): Promise<Block[]> {
  const accountsOf = await lockMailboxes([blockerId, blockedId])
  return accountsOf(blockerId)
    .flatMap((blocker) => accountsOf(blockedId).map(({ id }) => ({ blockerId: blocker.id, blockedId: id })))
    .filter((pair) => pair.blockerId !== pair.blockedId)
}

async function storeBlocks(blocks: Block[]): Promise<void> {
  if (blocks.length === 0) return
  await lockUsers(blocks.flatMap(({ blockerId, blockedId }) => [blockerId, blockedId]))
  await BlockRow.bulkCreate(blocks, { ignoreDuplicates: true })
  // Not `updateSeatsAndProposals` for both: when the tandem had ended already, that would tell the partner of a change.
  await recheckProposalsOf([...new Set(blocks.map(({ blockerId }) => blockerId))])
}

/** Makes every account of one learner block every account of the other, and gives those blocks. */
export async function blockMailbox(blockerId: string, blockedId: string): Promise<Block[]> {
  const blocks = await pairsOfMailboxes(blockerId, blockedId)
  await storeBlocks(blocks)
  return blocks
}

/** Whether to block a partner is each learner's own choice. */
async function withoutPartners(blocks: Block[]): Promise<Block[]> {
  const tandems = await TandemRow.findAll({
    where: whereEitherLearner(blocks.map(({ blockerId }) => blockerId)),
    raw: true,
  })
  const partners = new Set(tandems.flatMap(({ learnerAId: a, learnerBId: b }) => [`${a} ${b}`, `${b} ${a}`]))
  return blocks.filter(({ blockerId, blockedId }) => !partners.has(`${blockerId} ${blockedId}`))
}

/** Keeps the reported learner's other accounts from the reporter. */
export async function blockOtherAccounts({ reporterId, reportedId }: ReportRow): Promise<void> {
  await storeBlocks(await withoutPartners(await pairsOfMailboxes(reporterId, reportedId)))
}

const COUNTERPARTS = [
  'blockerId AS otherId, 1 AS isBlocker FROM mailbox JOIN blocks ON blockedId = accountId',
  'blockedId, 0 FROM mailbox JOIN blocks ON blockerId = accountId',
  'reporterId, 1 FROM mailbox JOIN reports ON reportedId = accountId',
  'reportedId, 0 FROM mailbox JOIN reports ON reporterId = accountId',
]
  .map((part) => `SELECT ${part.replace('mailbox', ACCOUNTS_OF_MAILBOX_SQL)}`)
  .join(' UNION ')

/** Keeps an account from everyone with whom its mailbox has a block or a report, whichever of them made it. */
export async function inheritBlocks(learnerId: string): Promise<void> {
  if ((await lockMailboxes([learnerId]))(learnerId).length === 1) return
  const others = await select<{ otherId: string; isBlocker: number }>(COUNTERPARTS, { learnerIds: [learnerId] })
  const accountsOf = await lockMailboxes(others.map(({ otherId }) => otherId))
  const blocks = others.flatMap(({ otherId, isBlocker }) =>
    accountsOf(otherId)
      .filter((account) => isInUse(account) && account.id !== learnerId)
      .map(({ id }) => (isBlocker ? { blockerId: id, blockedId: learnerId } : { blockerId: learnerId, blockedId: id })),
  )
  await storeBlocks(await withoutPartners(blocks))
}

/** For a deleted account that never had a partner: all its blocks are copies of those of its mailbox. */
export async function deleteInheritedBlocks(userId: string): Promise<void> {
  await BlockRow.destroy({ where: { [Op.or]: [{ blockerId: userId }, { blockedId: userId }] } })
}
