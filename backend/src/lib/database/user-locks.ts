import { isLockBusy } from './errors'
import { select } from './sql'
import type { LockMode } from './transaction-scope'

const clauses: Record<LockMode, string> = {
  exclusive: 'FOR UPDATE',
  // MariaDB reads only the first comment, and MySQL only the second.
  shared: '/*M! LOCK IN SHARE MODE */ /*!80000 FOR SHARE */',
}

const lock = (ids: string[], clause: string) =>
  select(`SELECT id FROM users FORCE INDEX (PRIMARY) WHERE id IN (:ids) ORDER BY id ${clause}`, { ids })

/** Another transaction holds a user that this one needs, so this one has to begin again. */
export class UserBusy extends Error {}

/**
 * The users that one transaction has locked on MySQL. It waits for users only at its start, in the order of their ids,
 * while it holds nothing else. So no two transactions can wait for each other, whatever order their code asks in.
 */
export class UserLocks {
  private readonly modes = new Map<string, LockMode>()

  async add(ids: string[], mode: LockMode): Promise<void> {
    const missing = ids.filter((id) => this.modes.get(id) !== 'exclusive' && this.modes.get(id) !== mode)
    if (missing.length === 0) return
    for (const id of missing) this.modes.set(id, mode)
    await lock(missing, `${clauses[mode]} NOWAIT`).catch((error: unknown) => {
      throw isLockBusy(error) ? new UserBusy() : error
    })
  }

  /** Opens an attempt by waiting for every user that the attempts before it asked for. */
  async waitForAll(): Promise<void> {
    const runs: { mode: LockMode; ids: string[] }[] = []
    for (const id of [...this.modes.keys()].sort()) {
      const mode = this.modes.get(id)!
      if (runs.at(-1)?.mode === mode) runs.at(-1)!.ids.push(id)
      else runs.push({ mode, ids: [id] })
    }
    for (const { mode, ids } of runs) await lock(ids, clauses[mode])
  }
}
