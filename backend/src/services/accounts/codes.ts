import { randomInt } from 'node:crypto'
import { rateLimit } from '../../lib/rate-limit'
import { hashPassword } from '../../lib/secrets'
import type { CodePurpose } from '../../models/mail'

// Without the letters and digits that look alike.
const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789'

/** A secret that can be read aloud and typed, such as K7QD-2MXH-9TRA. */
export function readableSecret(groups: number): string {
  const group = () => Array.from({ length: 4 }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('')
  return Array.from({ length: groups }, group).join('-')
}

export const plainCode = (typed: string) =>
  typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '')

/** Hashing is slow, so a code is made before the transaction that stores it. */
export async function makeCode(groups: number, lifetimeMs: number) {
  const code = readableSecret(groups)
  return { code, codeHash: await hashPassword(plainCode(code)), expiresAt: Date.now() + lifetimeMs }
}
export type NewCode = Awaited<ReturnType<typeof makeCode>>

// No mailed code expires sooner than this count does. If a stranger uses it up, the owner has a valid code already.
const codeMails = rateLimit({ name: 'code-mails', uses: 5, seconds: 3600, message: 'refusals.tooOften.codes' })

/** All tagged forms of an address share one count, apart from that of the plain address. */
export const limitCodeMailsTo = (email: string, purpose: CodePurpose) =>
  codeMails.spend(`${purpose} ${email.replace(/\+[^@]*/, '+')}`)

/** For an account that could name any number of addresses. */
export const limitCodeMailsFrom = (userId: string) => codeMails.spend(userId)
