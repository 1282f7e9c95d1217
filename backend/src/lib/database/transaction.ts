import { AsyncLocalStorage } from 'node:async_hooks'
import { Sequelize, Transaction } from 'sequelize'
import { logFailure } from '../log'
import { sequelize, sqlite } from './connection'
import { isDeadlock } from './errors'
import { noteFailedWrite } from './health'
import type { SqliteDriver } from './sqlite-driver'

interface Scope {
  transaction?: Transaction | null
  afterCommit: (() => void)[]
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
  openScopes++
  try {
    return await scopes.run(scope, () => (sqlite ? onSqlite(sqlite, scope, work) : sequelize.transaction(work)))
  } finally {
    // While it is on, the storage slows every promise and socket write of the process. `run` turns it on again.
    if (--openScopes === 0) scopes.disable()
  }
}

/** Runs `work` atomically, or as part of the transaction around it. After a deadlock it is run again. */
export async function transaction<Result>(work: () => Promise<Result>): Promise<Result> {
  if (currentTransaction()) return work()
  for (let attempt = 0; ; attempt++) {
    const scope: Scope = { afterCommit: [] }
    try {
      const result = await attemptOnce(scope, work)
      scope.afterCommit.forEach(runEffect)
      return result
    } catch (error) {
      noteFailedWrite(error)
      if (!isDeadlock(error) || attempt === DEADLOCK_RETRIES) throw error
    }
  }
}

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
