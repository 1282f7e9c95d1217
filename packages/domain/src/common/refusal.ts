import { z } from 'zod'
import { inField, isStockFault, readFault, toPhrase, withStockFaults, type Reason, type Wording } from './faults'
import { FieldValue } from './values'

export const httpStatusOfRefusal = {
  malformed: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  tandem_ended: 409,
  restored: 409,
  too_large: 413,
  invalid: 422,
  rate_limited: 429,
  unavailable: 503,
} as const
export type RefusalCode = keyof typeof httpStatusOfRefusal

/** The body of every failed request, and the ack of every failed socket event. */
export const RefusalBody = z.object({
  error: z.object({
    code: z.enum(Object.keys(httpStatusOfRefusal) as [RefusalCode]),
    message: z.string().describe('Written for the user, in the language of `Accept-Language`.'),
    field: z.string().optional().describe('The input at fault, as a dotted path.'),
    retryAfterMs: z.number().optional(),
    current: z.record(z.string(), FieldValue).optional().describe('The values that an edit would replace unseen.'),
  }),
})
export type RefusalBody = z.infer<typeof RefusalBody>
type RefusalDetails = Pick<RefusalBody['error'], 'field' | 'retryAfterMs' | 'current'>

/** A "no" with a reason that can be shown to the user. Servers throw it, and the client throws it again. */
export class Refusal extends Error {
  readonly wording: Wording

  constructor(
    readonly code: RefusalCode,
    reason: Reason | { wording: Wording },
    readonly details: RefusalDetails = {},
  ) {
    const wording = typeof reason === 'object' && 'wording' in reason ? reason.wording : toPhrase(reason)
    super(typeof wording === 'string' ? wording : wording.key)
    this.name = 'Refusal'
    this.wording = wording
  }

  /** For text that needs no translation: what a server has said, and what only the `tandem` command prints. */
  static inWords(code: RefusalCode, text: string, details?: RefusalDetails): Refusal {
    return new Refusal(code, { wording: text }, details)
  }

  static fromBody({ error: { code, message, ...details } }: RefusalBody): Refusal {
    return Refusal.inWords(code, message, details)
  }

  /** Whether the same request may succeed later. */
  get isTemporary(): boolean {
    return this.code === 'rate_limited' || this.code === 'unavailable'
  }
}

export function parseOrRefuse<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input, withStockFaults)
  if (result.success) return result.data
  const { path, message } = result.error.issues[0]!
  const field = path.join('.') || undefined
  const problem = readFault(message)
  // A stock message does not say which field it is about.
  throw new Refusal('invalid', { wording: isStockFault(problem) ? inField(field, problem) : problem }, { field })
}
