import { stopSignal } from '../../lib/drain'
import { logFailure } from '../../lib/log'
import { lapseOldProposals } from '../proposals/proposals'
import { takeLease, type Lease } from './lease'
import { saveRun, summariseRun } from './save-run'
import { solveRun } from './solve-run'

const RENEW_EVERY_MS = 400
/** The part of the progress bar that solving fills; saving fills the rest. */
const SOLVING_SHARE = 0.7
const MOST_ROUNDS = 3

async function solveAndSave(lease: Lease) {
  const pairs = await solveRun(lease, (solved) => (lease.progress = solved * SOLVING_SHARE))
  return saveRun(lease, pairs, (saved) => (lease.progress = SOLVING_SHARE + saved * (1 - SOLVING_SHARE)))
}

async function perform(lease: Lease): Promise<void> {
  const renew = () => lease.renew().catch((error: unknown) => logFailure('renewing a matching run', error))
  const renewing = setInterval(renew, RENEW_EVERY_MS)
  try {
    await lapseOldProposals()
    for (let round = 1; round <= MOST_ROUNDS; round++) if (!(await solveAndSave(lease)).wasOvertaken) break
    await lease.finish(await summariseRun(lease.universityId))
  } catch (error) {
    if (stopSignal().aborted) return await lease.handBack()
    logFailure('a matching run', error)
    await lease.finish()
  } finally {
    clearInterval(renewing)
  }
}

/** Performs the next queued run, if there is one and no other is under way. */
export async function workOnRuns(): Promise<void> {
  const lease = await takeLease()
  if (lease) await perform(lease)
}
