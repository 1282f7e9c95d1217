import { audienceOf } from '@tandem/domain/accounts/account'
import { admits } from '@tandem/domain/api/access'
import type { Operation, Route } from '@tandem/domain/api/declare'
import { parseOrRefuse, Refusal } from '@tandem/domain/common/refusal'
import type { Done } from '@tandem/domain/common/values'
import type { Locale } from '@tandem/i18n/locales'
import type { z } from 'zod'
import type { Actor } from './actor'
import { refuseOversized } from './input-size'
import { logFailure } from './log'

// What HTTP routes and socket events have in common.

type Call<Declared extends Operation> = {
  input: z.output<Declared['input']>
  actor: Declared['access'] extends 'anyone' ? undefined : Actor
}
type Reply<Output> = Output extends Done ? void : Output

/** One handler for each declared operation. Where the output is Done, the handler returns nothing. */
type HandlersOf<Declared extends Record<string, Operation>, Context> = {
  [Name in keyof Declared]: (call: Call<Declared[Name]> & Context) => Promise<Reply<z.output<Declared[Name]['output']>>>
}

export type AnyHandler<Context> = (call: { input: unknown; actor: Actor | undefined } & Context) => Promise<unknown>

export const DONE: Done = { done: true }

const denials = {
  pending: 'refusals.access.pending',
  rejected: 'refusals.access.rejected',
  suspended: 'refusals.access.suspended',
  active: 'refusals.access.coordinatorsOnly',
  coordinator: 'refusals.access.learnersOnly',
} as const

export const signInNeeded = () => new Refusal('unauthenticated', 'refusals.access.signIn')

export function authorise({ access }: Operation, actor: Actor | undefined): void {
  const audience = audienceOf(actor)
  if (admits(access, audience)) return
  if (audience === 'stranger') throw signInNeeded()
  throw new Refusal('forbidden', denials[access === 'coordinator' ? 'active' : audience])
}

export function parseInput(operation: Operation, input: unknown): unknown {
  refuseOversized(input)
  return parseOrRefuse(operation.input, input)
}

export function asRefusal(error: unknown, during: string): Refusal {
  if (error instanceof Refusal) return error
  logFailure(during, error)
  return new Refusal('unavailable', 'refusals.server.failed')
}

export interface SocketContext {
  socketId: string
  /** What is kept for as long as the socket is open. */
  connection: { locale: Locale }
}

export type EventHandlers<Declared extends Record<string, Operation>> = HandlersOf<Declared, SocketContext>

export interface RequestContext {
  ip: string
  /** For a reply that holds a sentence. */
  locale: Locale
}

export type RouteHandlers<Declared extends Record<string, Route>> = HandlersOf<Declared, RequestContext>
