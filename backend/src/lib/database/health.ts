import { setTimeout as sleep } from 'node:timers/promises'
import { Refusal } from '@tandem/domain/common/refusal'
import { sqlite } from './connection'
import { isStorageFailure } from './errors'
import { select } from './sql'

const ANSWER_MS = 3000
/** A small write can succeed on a disk that is full, so one success proves no recovery. Only time without failures does. */
const UNHEALTHY_FOR_MS = 10_000
let storageFailedAt = -Infinity

export function noteFailedWrite(error: unknown): void {
  if (isStorageFailure(error)) storageFailedAt = performance.now()
}

/** Refuses unless the database is in place, answers, and has been storing what it is given. */
export async function requireHealthyDatabase(): Promise<void> {
  const answers = select('SELECT name FROM migrations LIMIT 1').then(Boolean, () => false)
  const isReachable = await Promise.race([answers, sleep(ANSWER_MS, false, { ref: false })])
  if (!isReachable || sqlite?.findLoss()) throw new Refusal('unavailable', 'refusals.server.databaseAway')
  if (performance.now() - storageFailedAt < UNHEALTHY_FOR_MS)
    throw new Refusal('unavailable', 'refusals.server.databaseFull')
}
