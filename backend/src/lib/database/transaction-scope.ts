import { AsyncLocalStorage } from 'node:async_hooks'
import type { Transaction } from 'sequelize'

/** `exclusive` is for changing what is a user's. `shared` only keeps others from doing so. */
export type LockMode = 'exclusive' | 'shared'

export type Extension = (work: () => Promise<unknown>) => Promise<unknown>

/** What follows a transaction's work through every `await`, so that no query can forget to join it. */
export interface Scope {
  isOpen?: boolean
  /** Sequelize's own transaction. Only MySQL has one: the SQLite driver looks at the scope itself. */
  transaction?: Transaction | null
  /** Unset on SQLite, whose one writer needs no locks. */
  userLocks?: { add(ids: string[], mode: LockMode): Promise<void>; waitForAll(): Promise<void> }
  beforeCommit: (() => Promise<unknown>)[]
  afterCommit: (() => void)[]
  /** Wraps the next transaction that begins in this scope. */
  extension?: Extension
}

const scopes = new AsyncLocalStorage<Scope>()

export const currentScope = () => scopes.getStore()
export const isInTransaction = () => currentScope()?.isOpen === true

export const inScope = <Result>(scope: Scope, work: () => Promise<Result>) => scopes.run(scope, work)
