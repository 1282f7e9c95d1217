import { z } from 'zod'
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
    message: z.string().describe('Written for the user.'),
    field: z.string().optional().describe('The input at fault, as a dotted path.'),
    retryAfterMs: z.number().optional(),
    current: z.record(z.string(), FieldValue).optional().describe('The values that an edit would replace unseen.'),
  }),
})
export type RefusalBody = z.infer<typeof RefusalBody>
type RefusalDetails = Pick<RefusalBody['error'], 'field' | 'retryAfterMs' | 'current'>

/** A "no" with a reason that can be shown to the user. Servers throw it, and the client throws it again. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    message: string,
    readonly details: RefusalDetails = {},
  ) {
    super(message)
    this.name = 'Refusal'
  }

  static fromBody({ error: { code, message, ...details } }: RefusalBody): Refusal {
    return new Refusal(code, message, details)
  }

  /** Whether the same request may succeed later. */
  get isTemporary(): boolean {
    return this.code === 'rate_limited' || this.code === 'unavailable'
  }

  toBody(): RefusalBody {
    return { error: { code: this.code, message: this.message, ...this.details } }
  }
}

// zod's own messages do not say which field they are about.
const isStockMessage = (message: string) => /^(Invalid|Too (big|small)|Unrecognized)/.test(message)

export function parseOrRefuse<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input)
  if (result.success) return result.data
  const { path, message } = result.error.issues[0]!
  const field = path.join('.') || undefined
  throw new Refusal('invalid', field && isStockMessage(message) ? `${field}: ${message}` : message, { field })
}
