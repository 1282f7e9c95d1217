import type { RunSummary } from '@tandem/domain/matching/schemas'
import { Op, UniqueConstraintError, type Attributes } from 'sequelize'
import { select } from '../../lib/database/sql'
import { transaction } from '../../lib/database/transaction'
import { stopSignal } from '../../lib/drain'
import { RunRow } from '../../models/matching'
import { announceRun } from './runs'

const LEASE_MS = 20_000
/** A run fails after two servers have died during it, since it may be the cause. */
const MOST_ATTEMPTS = 2

const released = { hasLease: null, leaseEndsAt: null }
const finished = () => ({ ...released, unfinishedFor: null, finishedAt: Date.now() })

/** The right to work on a run. It passes to another server unless it is renewed. */
export class Lease {
  progress = 0

  constructor(
    readonly runId: string,
    readonly universityId: string,
    private readonly attempts: number,
    readonly withFluent = false,
  ) {}

  private async update(changes: Partial<Attributes<RunRow>>, condition = {}): Promise<boolean> {
    const where = { id: this.runId, attempts: this.attempts, status: 'running', ...condition }
    const [updated] = await RunRow.update(changes, { where })
    return updated > 0
  }

  /** False once the lease is lost. */
  renew(): Promise<boolean> {
    return this.update({ progress: this.progress, leaseEndsAt: Date.now() + LEASE_MS })
  }

  /** Commits the work only while the lease is held, so a server that was given up for dead saves nothing. */
  guard(work: () => Promise<unknown>): Promise<void> {
    stopSignal().throwIfAborted()
    return transaction(async () => {
      if (!(await this.renew())) throw new Error('Another server has taken this run over.')
      await work()
    })
  }

  /** With no summary, the run has failed. */
  async finish(summary?: RunSummary): Promise<void> {
    await this.update({ ...finished(), ...(summary ? { status: 'done', progress: 1, summary } : { status: 'failed' }) })
    announceRun(this.universityId)
  }

  /** Puts the run back in the queue, for the next server. This does not count as an attempt. */
  async handBack(): Promise<void> {
    await this.update({ ...released, status: 'queued', progress: 0, attempts: this.attempts - 1 })
    announceRun(this.universityId)
  }

  /** Frees a run whose server has stopped renewing it. */
  async revokeIfOver(): Promise<void> {
    const outcome =
      this.attempts < MOST_ATTEMPTS
        ? ({ ...released, status: 'queued', progress: 0 } as const)
        : ({ ...finished(), status: 'failed' } as const)
    if (await this.update(outcome, { leaseEndsAt: { [Op.lt]: Date.now() } })) announceRun(this.universityId)
  }
}

/** Takes the oldest queued run, unless a run is under way on any server. */
export async function takeLease(): Promise<Lease | undefined> {
  // Asked four times a second, so without the cost of a model.
  const unfinished = await select<
    Pick<RunRow, 'id' | 'universityId' | 'status' | 'attempts' | 'leaseEndsAt' | 'withFluent'>
  >(
    `SELECT id, universityId, status, attempts, leaseEndsAt, withFluent FROM matchingRuns
     WHERE status IN ('queued', 'running') ORDER BY createdAt`,
  )
  const running = unfinished.find(({ status }) => status === 'running')
  if (running) {
    const lease = new Lease(running.id, running.universityId, running.attempts)
    const leftMs = running.leaseEndsAt! - Date.now()
    if (leftMs < 0) await lease.revokeIfOver()
    // The clock went back. Renewing shortens the lease, so that a dead server's does not hold up every run.
    else if (leftMs > 2 * LEASE_MS) await lease.renew()
    return undefined
  }
  if (!unfinished[0]) return undefined
  const { id, universityId, attempts, withFluent } = unfinished[0]
  try {
    const [taken] = await RunRow.update(
      { status: 'running', hasLease: true, leaseEndsAt: Date.now() + LEASE_MS, attempts: attempts + 1 },
      { where: { id, attempts, status: 'queued' } },
    )
    return taken > 0 ? new Lease(id, universityId, attempts + 1, !!withFluent) : undefined
  } catch (error) {
    if (error instanceof UniqueConstraintError) return undefined
    throw error
  }
}
