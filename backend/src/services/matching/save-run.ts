import type { RunSummary } from '@tandem/domain/matching/contract-shapes'
import type { ProgressListener } from '@tandem/domain/matching/solve'
import { inBatches } from '../../lib/collections'
import { ProposalRow } from '../../models/matching'
import { PAIR_BATCH } from './batches'
import { type Pair, seatsOfPair } from './check'
import type { Lease } from './lease'
import { currentNetwork } from './network-view'
import { closeProposals, openAt, propose } from './proposals'
import { keyOf } from './seat-states'

const pairKey = (pair: Pair) => seatsOfPair(pair).map(keyOf).sort().join()

/**
 * Replaces the university's proposals with these pairs, in short transactions.
 * A pair that is proposed already keeps its id, so a coordinator who is looking at it can still confirm it.
 */
export async function saveRun(lease: Lease, pairs: Pair[], onProgress: ProgressListener): Promise<void> {
  const standing = await ProposalRow.findAll({ where: openAt(lease.universityId), raw: true })
  const unsaved = new Map(pairs.map((pair) => [pairKey(pair), pair]))
  await inBatches(standing, PAIR_BATCH, async (batch) => {
    const kept = batch.filter((proposal) => unsaved.delete(pairKey(proposal)))
    await lease.guard(async () => {
      await ProposalRow.update({ proposedAt: Date.now() }, { where: { id: kept.map(({ id }) => id) } })
      await closeProposals(
        batch.filter((proposal) => !kept.includes(proposal)),
        'replaced',
      )
    })
  })
  // In the order of their keys, each transaction rewrites fewer pages of the indexes.
  const fresh = [...unsaved.keys()].sort().map((key) => unsaved.get(key)!)
  await inBatches(fresh, PAIR_BATCH, (batch, fractionDone) => {
    onProgress(fractionDone)
    return lease.guard(() => propose(batch))
  })
}

export async function summariseRun(universityId: string): Promise<RunSummary> {
  const waiting = (await currentNetwork()).waitingAt(universityId)
  const proposed = waiting.filter(({ proposalId }) => proposalId !== null)
  const withPartner = new Set(proposed.map(({ userId }) => userId)).size
  return {
    pairs: new Set(proposed.map(({ proposalId }) => proposalId)).size,
    withPartner,
    left: new Set(waiting.map(({ userId }) => userId)).size - withPartner,
  }
}
