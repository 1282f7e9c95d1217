import { once } from 'node:events'
import type { Worker } from 'node:worker_threads'
import type Sqlite from 'better-sqlite3'
import { logFailure } from '../log'
import { startWorker } from '../workers'

// Copying SQLite's log into its file takes up to a tenth of a second, for which the server's thread would stand still.

/** 16 MB. A busy conversation rewrites the same few pages, and a checkpoint copies only the last of each. */
export const CHECKPOINT_PAGES = 4000
/** Should the worker fail or fall behind, the commit that makes the log this long copies it. */
const LONGEST_LOG_PAGES = 4 * CHECKPOINT_PAGES
/** So few that writers hardly notice the wait. */
const LAST_PAGES = 400
const MOST_PASSES = 4

interface Host {
  writer: Sqlite.Database
  /** Resolves once nobody else writes, to the function that lets them again. */
  takeTurn(): Promise<() => void>
  isLost(): boolean
}

/** Checkpoints in a worker thread, which starts when it is first needed. */
export function createCheckpoints({ writer, takeTurn, isLost }: Host) {
  writer.pragma(`wal_autocheckpoint = ${LONGEST_LOG_PAGES}`)
  const askProgress = writer.prepare<[], { log: number; checkpointed: number }>('PRAGMA wal_checkpoint(NOOP)')
  let worker: Worker | undefined
  let underWay: Promise<void> | undefined
  /** A long reader, such as a backup, holds a checkpoint up. The next try then waits for as many pages again. */
  let triedAt = 0

  async function copy(): Promise<void> {
    // Another file may have taken the name.
    if (isLost()) return
    worker ??= startWorker('checkpoint', writer.name)
    worker.postMessage('copy')
    await once(worker, 'message')
  }

  /** Writers go on meanwhile. The log starts over only if all of it is copied, so they wait for the last pass. */
  async function checkpoint(): Promise<void> {
    for (let pass = 1; ; pass++) {
      await copy()
      const endTurn = await takeTurn()
      try {
        const { log, checkpointed } = askProgress.get()!
        if (log === checkpointed) return
        if (log - checkpointed <= LAST_PAGES || pass === MOST_PASSES) return await copy()
      } finally {
        endTurn()
      }
    }
  }

  function giveUp(error: unknown): void {
    worker = undefined
    logFailure('a checkpoint', error)
  }

  return {
    /** Call this after a commit, before the writer is passed on. */
    startIfDue(): void {
      if (underWay) return
      const { log } = askProgress.get()!
      if (log < triedAt) triedAt = 0
      if (log - triedAt < CHECKPOINT_PAGES) return
      triedAt = log
      underWay = checkpoint()
        .catch(giveUp)
        .finally(() => (underWay = undefined))
    },
    async close(): Promise<void> {
      await underWay
      await worker?.terminate()
    },
  }
}
