import { parentPort } from 'node:worker_threads'
import type { Cohort, MatchedPair } from '@tandem/domain/matching/cohort'
import { matchUniversity, matchWithFluent } from '@tandem/domain/matching/solve'

/** A cohort arrives in parts, since copying it whole would hold up the server's thread. */
export type CohortPart = Pick<Cohort, 'learners' | 'excludedPairs'>
export type RunKind = { universityId: string; withFluent: boolean }
export type SolveRequest = Pick<Cohort, 'at' | 'universities'> & RunKind
export type WorkerReply = { progress: number } | { pairs: MatchedPair[] }

const parts: CohortPart[] = []
const reply = (message: WorkerReply) => parentPort!.postMessage(message)

parentPort!.on('message', (message: CohortPart | SolveRequest) => {
  if ('learners' in message) return void parts.push(message)
  const cohort = {
    ...message,
    learners: parts.flatMap(({ learners }) => learners),
    excludedPairs: parts.flatMap(({ excludedPairs }) => excludedPairs),
  }
  const match = message.withFluent ? matchWithFluent : matchUniversity
  reply({ pairs: match(cohort, message.universityId, (progress) => reply({ progress })) })
})
