import { addAbortListener } from 'node:events'
import { Worker } from 'node:worker_threads'
import type { MatchedPair } from '@tandem/domain/matching/cohort'
import type { ProgressListener } from '@tandem/domain/matching/solve'
import { stopSignal } from '../../lib/drain'
import { ProposalRow } from '../../models/matching'
import { allUniversities } from '../universities/universities'
import { barsOf } from './bars'
import { inBatches, READ_BATCH } from './batches'
import type { CohortPart, SolveRequest, WorkerReply } from './matching.worker'
import { currentNetwork } from './network-view'
import { openAt } from './proposals'
import { matchingMoment } from './seat-states'

// A worker cannot load TypeScript, so the server's sources use the built one too.
const builtFolder = import.meta.url.endsWith('.ts') ? '../../../../dist/' : './'
const WORKER_FILE = new URL(`${builtFolder}matching.worker.js`, import.meta.url)

/** The network's open seats, and those in the proposals that this run replaces. */
async function sendCohort(universityId: string, send: (message: CohortPart | SolveRequest) => void): Promise<void> {
  const proposals = await ProposalRow.findAll({ where: openAt(universityId), attributes: ['id'], raw: true })
  const replaced = new Set<string | null>(proposals.map(({ id }) => id))
  const network = await currentNetwork()
  const seats = network.filter(({ isOpen, isWaiting, proposalId }) => isOpen || (isWaiting && replaced.has(proposalId)))
  await inBatches(seats, READ_BATCH, async (batch) => {
    const bars = await barsOf(batch.map(({ userId }) => userId))
    send({
      learners: batch.map(({ learner, target }) => ({ ...learner, targets: [target] })),
      excludedPairs: [...bars].flatMap(([id, others]) => [...others.keys()].map((other) => [id, other] as const)),
    })
  })
  send({ universityId, at: matchingMoment(), universities: await allUniversities() })
}

/** The pairs to propose for one university, solved in a worker thread. */
export async function solveRun(universityId: string, onProgress: ProgressListener): Promise<MatchedPair[]> {
  const worker = new Worker(WORKER_FILE, { execArgv: [] })
  const solved = new Promise<MatchedPair[]>((resolve, reject) => {
    worker.on('message', (reply: WorkerReply) => ('pairs' in reply ? resolve(reply.pairs) : onProgress(reply.progress)))
    worker.on('error', reject)
    worker.on('exit', (code) => reject(new Error(`The matching worker stopped with code ${code}.`)))
  })
  const onStop = addAbortListener(stopSignal(), () => void worker.terminate())
  try {
    const [pairs] = await Promise.all([solved, sendCohort(universityId, (message) => worker.postMessage(message))])
    return pairs
  } finally {
    onStop[Symbol.dispose]()
    void worker.terminate()
  }
}
