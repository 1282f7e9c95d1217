import { AsyncLocalStorage } from 'node:async_hooks'
import { Sequelize, Transaction } from 'sequelize'
import { logFailure } from '../log'
import { sequelize, sqlite } from './connection'
import { isDeadlock } from './errors'
import { noteFailedWrite } from './health'
import type { SqliteDriver } from './sqlite-driver'
import { UserBusy, UserLocks, type LockMode } from './user-locks'

type Extension = (work: () => Promise<unknown>) => Promise<unknown>

interface Scope {
  transaction?: Transaction | null
  /** Unset on SQLite, whose one writer needs no locks. */
  userLocks?: UserLocks
  beforeCommit: (() => Promise<unknown>)[]
  afterCommit: (() => void)[]
  /** Awaits the next transaction. */
  extension?: Extension
}

const scopes = new AsyncLocalStorage<Scope>()
let openScopes = 0
const DEADLOCK_RETRIES = 5

export const currentTransaction = () => scopes.getStore()?.transaction ?? undefined

// Every query made inside `transaction` joins it, so none can forget to.
Sequelize.useCLS({
  bind: AsyncLocalStorage.bind,
  run: (work: () => void) => work(),
  get: currentTransaction,
  set: (_key: string, transaction: Transaction | null) => {
    const scope = scopes.getStore()
    if (scope) scope.transaction = transaction
  },
})

/** Begins and commits on the driver itself, since Sequelize's way takes more CPU than storing a message does. */
async function onSqlite<Result>(driver: SqliteDriver, scope: Scope, work: () => Promise<Result>): Promise<Result> {
  const connection = await driver.begin()
  const open = Object.assign(new Transaction(sequelize, {}), { connection, finished: '' })
  scope.transaction = open
  try {
    const result = await work()
    connection.commit()
    return result
  } finally {
    open.finished = 'ended'
    scope.transaction = null
    connection.close()
  }
}

async function attemptOnce<Result>(scope: Scope, work: () => Promise<Result>): Promise<Result> {
  async function allSteps() {
    if (scope.userLocks) await scope.userLocks.waitForAll()
    const result = await work()
    for (const step of scope.beforeCommit) await step()
    return result
  }
  return inScope(scope, () => (sqlite ? onSqlite(sqlite, scope, allSteps) : sequelize.transaction(allSteps)))
}

async function inScope<Result>(scope: Scope, work: () => Promise<Result>): Promise<Result> {
  openScopes++
  try {
    return await scopes.run(scope, work)
  } finally {
    // While it is on, the storage slows every promise and socket write of the process. `run` turns it on again.
    if (--openScopes === 0) scopes.disable()
  }
}

/** Runs `work` atomically, or as part of the transaction around it. On MySQL it may be rolled back and run again. */
export async function transaction<Result>(work: () => Promise<Result>): Promise<Result> {
  if (currentTransaction()) return work()
  const outer = scopes.getStore()
  if (outer?.extension) {
    const { extension } = outer
    outer.extension = undefined
    return transaction(() => extension(work) as Promise<Result>)
  }
  const userLocks = sqlite ? undefined : new UserLocks()
  for (let deadlocks = 0; ;) {
    const scope: Scope = { userLocks, beforeCommit: [], afterCommit: [] }
    try {
      const result = await attemptOnce(scope, work)
      scope.afterCommit.forEach(runEffect)
      return result
    } catch (error) {
      if (error instanceof UserBusy) continue
      noteFailedWrite(error)
      if (!isDeadlock(error) || ++deadlocks > DEADLOCK_RETRIES) throw error
    }
  }
}

/** Runs `work` outside any transaction. The first one that it begins does its job through `extension`. */
export function extendNextTransaction<Result>(extension: Extension, work: () => Promise<Result>): Promise<Result> {
  const scope: Scope = { extension, beforeCommit: [], afterCommit: [] }
  return inScope(scope, work).finally(() => (scope.extension = undefined))
}

/** Locks these users until the transaction around it ends. It may be called at any point of the transaction. */
export const holdUsers = (ids: string[], mode: LockMode): Promise<void> | undefined =>
  currentTransaction() && scopes.getStore()?.userLocks?.add(ids, mode)

/** Makes a step the last of the transaction around it. For a row that every transaction wants, and so locks last. */
export const beforeCommit = (step: () => Promise<unknown>): Promise<void> =>
  transaction(async () => void scopes.getStore()!.beforeCommit.push(step))

function runEffect(effect: () => void): void {
  try {
    effect()
  } catch (error) {
    logFailure('an effect after a commit', error)
  }
}

/** Puts off an effect until the transaction around it is on disk, and drops it on a rollback. */
export function afterCommit(effect: () => void): void {
  const scope = scopes.getStore()
  if (scope?.transaction) scope.afterCommit.push(effect)
  else effect()
}
