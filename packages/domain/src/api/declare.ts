import type { z } from 'zod'
import type { Access } from './access'

/** A family of data. When the server says that one changed, the app reloads the reads that list it. */
// prettier-ignore
export const topics = [
  'me', 'learners', 'tandems', 'conversations', 'notifications', 'matching', 'support', 'savedReplies',
  'placement', 'calls', 'reports', 'sheets', 'events', 'notebook', 'meetings', 'mail',
] as const
export type Topic = (typeof topics)[number]

export interface Operation {
  summary: string
  access: Access
  input: z.ZodType
  output: z.ZodType
}

export interface Route extends Operation {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete'
  /** Below /api/v1. A `:name` is filled from the input; the rest of the input is the query of a GET or DELETE, else the body. */
  path: string
  input: z.ZodObject
  /** What a GET depends on, or what any other method changes. */
  topics: readonly Topic[]
  /**
   * A write runs in one transaction with the receipt that makes it safe to repeat. The exceptions:
   * - `inOwnTransaction`: it does slow work first, such as hashing, and then one transaction that returns its output.
   * - `afterwards`: it commits in batches, and skips what is done already.
   * - `none`: running it again changes nothing and gives the same reply.
   */
  receipt?: 'inOwnTransaction' | 'afterwards' | 'none'
  /** The body is the input's `file`, and the rest of the input is the query. */
  takesFile?: true
  /** The reply is a file of one of these content types, and the output is `FileReply`. */
  givesFile?: readonly string[]
}

export const route = <const Declared extends Route>(declared: Declared) => declared

/** An event that the client emits; `output` is its ack. */
export const clientEvent = <const Declared extends Operation>(declared: Declared) => declared

export interface ServerEvent {
  summary: string
  payload: z.ZodType
}

export const serverEvent = <const Declared extends ServerEvent>(declared: Declared) => declared

export const IDEMPOTENCY_HEADER = 'Idempotency-Key'

export const takesReceipt = ({ method, receipt }: Route) => method !== 'get' && receipt !== 'none'

/** Whether the input travels as a JSON body. */
export const hasBody = ({ method, takesFile }: Route) => method !== 'get' && method !== 'delete' && !takesFile
