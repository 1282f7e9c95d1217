import { setMaxListeners } from 'node:events'
import { setTimeout as sleep } from 'node:timers/promises'
import { log, logFailure } from './log'

/** Work that every server does now and then. What is due is read from the database, so any server may do it. */
export interface Job {
  name: string
  everyMs: number
  run(): Promise<unknown>
}

/** Runs each job now and then again after each pause. The returned function stops them, and waits for those under way. */
export function startJobs(jobs: Job[]): () => Promise<unknown> {
  const stopping = new AbortController()
  setMaxListeners(jobs.length, stopping.signal)
  const loops = jobs.map(async ({ name, everyMs, run }) => {
    // While the database is away, some would fail several times a second.
    let isFailing = false
    while (!stopping.signal.aborted) {
      try {
        await run()
        if (isFailing) log.info(`${name} works again`)
        isFailing = false
      } catch (error) {
        if (!isFailing) logFailure(name, error)
        isFailing = true
      }
      await sleep(everyMs, undefined, { signal: stopping.signal }).catch(() => undefined)
    }
  })
  return () => {
    stopping.abort()
    return Promise.all(loops)
  }
}
