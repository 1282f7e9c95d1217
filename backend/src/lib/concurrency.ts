import { Refusal } from '@tandem/domain/common/refusal'
import pLimit from 'p-limit'

const LONGEST_QUEUE = 1000

/** Runs so many pieces of work at once and queues the rest. Work that finds the queue full is refused. */
export function limitConcurrency(atOnce: number) {
  const limit = pLimit(atOnce)
  return <Result>(work: () => Promise<Result>): Promise<Result> => {
    if (limit.pendingCount >= LONGEST_QUEUE) throw new Refusal('unavailable', 'refusals.server.busy')
    return limit(work)
  }
}
