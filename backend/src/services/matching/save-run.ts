import { countLearners } from '@tandem/domain/matching/counting'
import type { RunSummary } from '@tandem/domain/matching/schemas'
import type { ProgressListener } from '@tandem/domain/matching/solve'
import { inBatches } from '../../lib/collections'
import { holdUsers } from '../../lib/database/transaction'
import { ProposalRow } from '../../models/matching'
import { learnerIdsOf, seatsOfPair, type Pair } from '../proposals/check-pairs'
import { closeProposals, PAIR_BATCH, propose, type StoredProposal } from '../proposals/proposals'
import { seatKey } from '../proposals/seat-states'
import type { Lease } from './lease'
import { currentNetwork } from './network-cache'
import { whereReplaceable } from './solve-run'

const pairKey = (pair: Pair) => seatsOfPair(pair).map(seatKey).sort().join()

/**
 * Replaces the university's proposals with these pairs, in short transactions. A second run only adds its pairs.
 * A pair that is proposed already keeps its id, so a coordinator who is looking at it can still confirm it.
 * The run was overtaken if it broke up proposals for pairs whose seats were taken while it was solving.
 */
export async function saveRun(lease: Lease, pairs: Pair[], onProgress: ProgressListener) {
  const origin = lease.withFluent ? 'fluent_run' : 'run'
  const existing = lease.withFluent
    ? []
    : await ProposalRow.findAll({ where: whereReplaceable(lease.universityId), raw: true })
  const unsaved = new Map(pairs.map((pair): [string, Pair] => [pairKey(pair), { ...pair, origin }]))
  const paired = new Set(pairs.flatMap(seatsOfPair).map(seatKey))
  // A pair with a fluent speaker gives way only where one of the two now gets an ordinary partner.
  const isAffected = (proposal: StoredProposal) =>
    proposal.origin === 'run' || seatsOfPair(proposal).some((seat) => paired.has(seatKey(seat)))
  let replaced = 0
  await inBatches(existing.filter(isAffected), PAIR_BATCH, async (batch) => {
    const kept = batch.filter((proposal) => unsaved.delete(pairKey(proposal)))
    replaced += batch.length - kept.length
    await lease.guard(async () => {
      await holdUsers(learnerIdsOf(batch), 'exclusive')
      await ProposalRow.update({ proposedAt: Date.now() }, { where: { id: kept.map(({ id }) => id) } })
      await closeProposals(
        batch.filter((proposal) => !kept.includes(proposal)),
        'replaced',
      )
    })
  })
  // In the order of their keys, each transaction rewrites fewer pages of the indexes.
  const fresh = [...unsaved.keys()].sort().map((key) => unsaved.get(key)!)
  const counts = await inBatches(fresh, PAIR_BATCH, async (batch, fractionDone) => {
    onProgress(fractionDone)
    let saved = 0
    await lease.guard(async () => (saved = await propose(batch)))
    return saved
  })
  return { wasOvertaken: replaced > 0 && counts.reduce((sum, count) => sum + count, 0) < fresh.length }
}

export async function summariseRun(universityId: string): Promise<RunSummary> {
  const waiting = (await currentNetwork()).waitingAt(universityId)
  const proposed = waiting.filter(({ proposalId }) => proposalId !== null)
  const learnersIn = (states: typeof waiting) => countLearners(states.map(({ seat }) => seat))
  const withPartner = learnersIn(proposed)
  const left = learnersIn(waiting) - withPartner
  const partly = learnersIn(waiting.filter(({ isOpen }) => isOpen)) - left
  return {
    pairs: new Set(proposed.map(({ proposalId }) => proposalId)).size,
    withPartner,
    left,
    ...(partly > 0 && { partly }),
  }
}
