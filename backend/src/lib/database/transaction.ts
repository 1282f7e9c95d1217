import { AsyncResource } from 'node:async_hooks'
import { Sequelize, type Transaction } from 'sequelize'
import { logFailure } from '../log'
import { sequelize, sqlite } from './connection'
import { isDeadlock } from './errors'
import { noteFailedWrite } from './health'
import { currentScope, inScope, isInTransaction, type Extension, type LockMode, type Scope } from './transaction-scope'
import { UserBusy, UserLocks } from './user-locks'

const DEADLOCK_RETRIES = 5

Sequelize.useCLS({
  bind: AsyncResource.bind,
  run: (work: () => void) => work(),
  get: () => currentScope()?.transaction ?? undefined,
  set: (_key: string, transaction: Transaction | null) => {
    const scope = currentScope()
    if (scope) scope.transaction = transaction
  },
})

function attemptOnce<Result>(scope: Scope, work: () => Promise<Result>): Promise<Result> {
  async function allSteps() {
    scope.isOpen = true
    try {
      if (scope.userLocks) await scope.userLocks.waitForAll()
      const result = await work()
      for (const step of scope.beforeCommit) await step()
      return result
    } finally {
      scope.isOpen = false
    }
  }
  return inScope(scope, () => (sqlite ? sqlite.transaction(allSteps) : sequelize.transaction(allSteps)))
}

/** Runs `work` atomically, or as part of the transaction around it. On MySQL it may be rolled back and run again. */
export async function transaction<Result>(work: () => Promise<Result>): Promise<Result> {
  if (isInTransaction()) return work()
  const outer = currentScope()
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
  isInTransaction() ? currentScope()!.userLocks?.add(ids, mode) : undefined

/** Makes a step the last of the transaction around it. For a row that every transaction wants, and so locks last. */
export const beforeCommit = (step: () => Promise<unknown>): Promise<void> =>
  transaction(async () => void currentScope()!.beforeCommit.push(step))

function runEffect(effect: () => void): void {
  try {
    effect()
  } catch (error) {
    logFailure('an effect after a commit', error)
  }
}

/** Puts off an effect until the transaction around it is on disk, and drops it on a rollback. */
export function afterCommit(effect: () => void): void {
  const scope = currentScope()
  if (scope?.isOpen) scope.afterCommit.push(effect)
  else effect()
}
