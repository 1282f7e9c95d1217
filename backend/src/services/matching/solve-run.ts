import { addAbortListener } from 'node:events'
import type { MatchedPair } from '@tandem/domain/matching/cohort'
import type { ProgressListener } from '@tandem/domain/matching/solve'
import { inBatches } from '../../lib/collections'
import { stopSignal } from '../../lib/drain'
import { startWorker } from '../../lib/workers'
import { ProposalRow } from '../../models/matching'
import { loadExcludedPairs } from '../proposals/excluded-pairs'
import { whereOpenAt } from '../proposals/proposals'
import { READ_BATCH } from '../proposals/seat-states'
import { allUniversities } from '../universities/universities'
import { loadUnseenIds } from '../users/last-seen'
import type { CohortPart, RunKind, SolveRequest, WorkerReply } from './matching.worker'
import { currentNetwork } from './network-cache'

/** A condition: the proposals that the university's ordinary run may replace. */
export const whereReplaceable = (universityId: string) => ({
  ...whereOpenAt(universityId),
  origin: ['run', 'fluent_run'],
})

/** The network's open seats, and those in the proposals that this run may replace. */
async function sendCohort(
  { universityId, withFluent }: RunKind,
  send: (message: CohortPart | SolveRequest) => void,
): Promise<void> {
  const where = whereReplaceable(universityId)
  const proposals = withFluent ? [] : await ProposalRow.findAll({ where, attributes: ['id'], raw: true })
  const replaced = new Set<string | null>(proposals.map(({ id }) => id))
  const network = await currentNetwork()
  const seats = network.filter(({ isOpen, isWaiting, proposalId }) => isOpen || (isWaiting && replaced.has(proposalId)))
  await inBatches(seats, READ_BATCH, async (batch) => {
    const learnerIds = batch.map(({ userId }) => userId)
    const [exclusions, unseenIds] = [await loadExcludedPairs(learnerIds), await loadUnseenIds(learnerIds)]
    send({
      learners: batch.map(({ learner, target, waitingSince }) => ({
        ...learner,
        targets: [{ ...target, waitingSince: unseenIds.has(learner.id) ? null : waitingSince }],
      })),
      excludedPairs: [...exclusions].flatMap(([id, others]) => [...others.keys()].map((other) => [id, other] as const)),
    })
  })
  send({ universityId, withFluent, at: new Date(), universities: await allUniversities() })
}

/** The pairs to propose for one university, solved in a worker thread. */
export async function solveRun(run: RunKind, onProgress?: ProgressListener): Promise<MatchedPair[]> {
  const worker = startWorker('matching')
  const solved = new Promise<MatchedPair[]>((resolve, reject) => {
    worker.on('message', (reply: WorkerReply) =>
      'pairs' in reply ? resolve(reply.pairs) : onProgress?.(reply.progress),
    )
    worker.on('error', reject)
    worker.on('exit', (code) => reject(new Error(`The matching worker stopped with code ${code}.`)))
  })
  const onStop = addAbortListener(stopSignal(), () => void worker.terminate())
  try {
    const [pairs] = await Promise.all([solved, sendCohort(run, (message) => worker.postMessage(message))])
    return pairs
  } finally {
    onStop[Symbol.dispose]()
    void worker.terminate()
  }
}
