import type { AnyPhrase, Phrase } from '@tandem/i18n/phrase'
import { z } from 'zod'

type ReasonPhrase = Phrase<'rules.' | 'refusals.'>

/** Why something is refused: a phrase, or only its key if it needs no facts. */
export type Reason = ReasonPhrase | Extract<ReasonPhrase, { facts?: undefined }>['key']

/** A phrase, or text that is in its reader's language already. */
export type Wording = AnyPhrase | string

export const toPhrase = (reason: Reason): AnyPhrase => (typeof reason === 'string' ? { key: reason } : reason)

/** The message of a schema's check. Since zod carries only strings, it is the phrase as JSON. */
export const fault = (reason: Reason): string => JSON.stringify(toPhrase(reason))

export const readFault = (message: string): Wording => (message.startsWith('{"key":') ? JSON.parse(message) : message)

function outOfBounds(code: 'too_big' | 'too_small', origin: string, bound: string): Reason {
  const measured = origin === 'string' || origin === 'array' ? origin : 'number'
  return { key: `rules.stock.${code}.${measured}`, facts: { bound } }
}

function stockReason(issue: z.core.$ZodRawIssue): Reason {
  switch (issue.code) {
    case 'invalid_type':
      return { key: 'rules.stock.type', facts: { expected: issue.expected, received: z.util.parsedType(issue.input) } }
    case 'invalid_value':
      return { key: 'rules.stock.option', facts: { options: z.util.joinValues(issue.values) } }
    case 'invalid_format':
      return { key: 'rules.stock.format', facts: { expected: issue.format } }
    case 'too_big':
      return outOfBounds(issue.code, issue.origin, `${issue.inclusive ? '<=' : '<'}${issue.maximum}`)
    case 'too_small':
      return outOfBounds(issue.code, issue.origin, `${issue.inclusive ? '>=' : '>'}${issue.minimum}`)
    default:
      return 'rules.stock.invalid'
  }
}

/** Options for parsing, with which a check that has no message gives a fault too. */
export const withStockFaults = { error: (issue: z.core.$ZodRawIssue) => fault(stockReason(issue)) }

export const isStockFault = (problem: Wording) => typeof problem !== 'string' && problem.key.startsWith('rules.stock.')

export const inField = (field: string | undefined, problem: Wording): Wording =>
  field ? { key: 'rules.stock.inField', facts: { field, problem } } : problem
