import { AsyncLocalStorage } from 'node:async_hooks'
import { Sequelize, type Transaction } from 'sequelize'
import { logFailure } from '../log'
import { sequelize } from './connection'

interface Scope {
  transaction?: Transaction | null
  afterCommit: (() => void)[]
}

const scopes = new AsyncLocalStorage<Scope>()
const DEADLOCK_RETRIES = 5

// Every query made inside `transaction` joins it, so none can forget to.
Sequelize.useCLS({
  bind: AsyncLocalStorage.bind,
  run: (work: () => void) => work(),
  get: () => scopes.getStore()?.transaction ?? undefined,
  set: (_key: string, transaction: Transaction | null) => {
    const scope = scopes.getStore()
    if (scope) scope.transaction = transaction
  },
})

const isDeadlock = (error: unknown) => (error as { parent?: { code?: string } })?.parent?.code === 'ER_LOCK_DEADLOCK'

/** Runs `work` atomically, or as part of the transaction around it. After a deadlock it is run again. */
export async function transaction<Result>(work: () => Promise<Result>): Promise<Result> {
  if (scopes.getStore()?.transaction) return work()
  for (let attempt = 0; ; attempt++) {
    const scope: Scope = { afterCommit: [] }
    try {
      const result = await scopes.run(scope, () => sequelize.transaction(work))
      scope.afterCommit.forEach(runEffect)
      return result
    } catch (error) {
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
