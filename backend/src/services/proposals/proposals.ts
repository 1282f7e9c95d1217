import { randomUUID } from 'node:crypto'
import { DAY_MS } from '@tandem/domain/common/values'
import type { Obstacle } from '@tandem/domain/matching/schemas'
import { Op, type Attributes } from 'sequelize'
import { groupBy, inBatches } from '../../lib/collections'
import { insertRows } from '../../lib/database/bulk-write'
import { execute, select } from '../../lib/database/sql'
import { holdUsers, transaction } from '../../lib/database/transaction'
import { announceChange, coordinatorsRoom, userRoom } from '../../lib/live'
import { ProposalRow, ProposedSeatRow } from '../../models/matching'
import { whereEitherUniversity } from '../../models/pair'
import { checkPairs, learnerIdsOf, proposalColumns, seatsOfPair, type Pair, type RefusedPair } from './check-pairs'
import { logNetworkChange } from './network-changes'

export type StoredProposal = Attributes<ProposalRow>

/** Proposals are written this many to a transaction, during which a message cannot be stored in SQLite. */
export const PAIR_BATCH = 150
export const PROPOSAL_LIFE_MS = 14 * DAY_MS
const CLOSED_KEPT_MS = 30 * DAY_MS

export const hasExpired = ({ proposedAt }: StoredProposal) => proposedAt + PROPOSAL_LIFE_MS <= Date.now()

/** A condition: open proposals that include one of the university's learners. */
export const whereOpenAt = (universityId: string, language?: string) => ({
  [Op.and]: [
    { closedBecause: null },
    whereEitherUniversity(universityId),
    language ? { [Op.or]: [{ languageA: language }, { languageB: language }] } : {},
  ],
})

export async function openProposalsOf(learnerIds: string[]): Promise<ProposalRow[]> {
  if (learnerIds.length === 0) return []
  const seats = await select<{ proposalId: string }>(
    'SELECT proposalId FROM proposedSeats WHERE userId IN (:learnerIds)',
    { learnerIds },
  )
  return seats.length > 0 ? ProposalRow.findAll({ where: { id: seats.map(({ proposalId }) => proposalId) } }) : []
}

function announceProposals(proposals: StoredProposal[]): void {
  const universityIds = new Set(proposals.flatMap(({ universityAId, universityBId }) => [universityAId, universityBId]))
  const rooms = [...learnerIdsOf(proposals).map(userRoom), ...[...universityIds].map(coordinatorsRoom)]
  announceChange(rooms, 'matching', 'support')
}

async function recordChange(proposals: StoredProposal[]): Promise<void> {
  await logNetworkChange(learnerIdsOf(proposals))
  announceProposals(proposals)
}

/** Proposes those of the pairs that pass the rules now, and whose seats are both in no other proposal. Gives their number. */
export function propose(pairs: Pair[]): Promise<number> {
  return transaction(async () => {
    await holdUsers(learnerIdsOf(pairs), 'exclusive')
    const free = (await checkPairs(pairs)).allowed.filter(({ a, b }) => !a.proposalId && !b.proposalId)
    if (free.length === 0) return 0
    const proposedAt = Date.now()
    const proposals = free.map((checked): StoredProposal => ({
      id: randomUUID(),
      ...proposalColumns(checked),
      origin: checked.pair.origin ?? 'run',
      wasKeptApart: checked.pair.wasKeptApart ?? false,
      closedBecause: null,
      proposedAt,
      firstProposedAt: proposedAt,
    }))
    await insertRows(ProposalRow, proposals)
    await insertRows(
      ProposedSeatRow,
      proposals.flatMap((one) => seatsOfPair(one).map((seat) => ({ ...seat, proposalId: one.id }))),
    )
    await recordChange(proposals)
    return proposals.length
  })
}

/** Frees the proposals' seats. One that is closed already keeps its first reason. */
export async function closeProposals(proposals: StoredProposal[], because: Obstacle): Promise<void> {
  if (proposals.length === 0) return
  const ids = proposals.map(({ id }) => id)
  await transaction(async () => {
    await holdUsers(learnerIdsOf(proposals), 'exclusive')
    await ProposalRow.update({ closedBecause: because }, { where: { id: ids, closedBecause: null } })
    await execute('DELETE FROM proposedSeats WHERE proposalId IN (:ids)', { ids })
    await recordChange(proposals)
  })
}

export async function lapseProposals(refused: RefusedPair<StoredProposal>[]): Promise<void> {
  for (const [obstacle, group] of groupBy(refused, ({ obstacle }) => obstacle)) {
    await closeProposals(
      group.map(({ pair }) => pair),
      obstacle,
    )
  }
}

/** Lapses those of the proposals that now fail a rule, and brings the others' scores and warnings up to date. */
export async function recheckProposals(proposals: StoredProposal[]): Promise<void> {
  await holdUsers(learnerIdsOf(proposals), 'exclusive')
  const { allowed, refused } = await checkPairs(proposals)
  await lapseProposals(refused)
  for (const checked of allowed) {
    const { score, hasWarning } = proposalColumns(checked)
    if (score !== checked.pair.score || hasWarning !== !!checked.pair.hasWarning)
      await ProposalRow.update({ score, hasWarning }, { where: { id: checked.pair.id } })
  }
  announceProposals(proposals)
}

export async function lapseOldProposals(): Promise<void> {
  const olderThan = (age: number) => ({ proposedAt: { [Op.lte]: Date.now() - age } })
  const expired = await ProposalRow.findAll({
    where: { closedBecause: null, ...olderThan(PROPOSAL_LIFE_MS) },
    raw: true,
  })
  await inBatches(expired, PAIR_BATCH, (batch) => closeProposals(batch, 'expired'))
  // By key, since on MySQL deleting a range also locks the proposal after it, which can deadlock with a run.
  const old = await ProposalRow.findAll({
    where: olderThan(PROPOSAL_LIFE_MS + CLOSED_KEPT_MS),
    attributes: ['id'],
    raw: true,
  })
  await inBatches(old, PAIR_BATCH, (batch) => ProposalRow.destroy({ where: { id: batch.map(({ id }) => id) } }))
}
