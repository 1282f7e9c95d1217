import { createHash } from 'node:crypto'
import { hash, verify } from '@node-rs/argon2'
import { limitConcurrency } from './concurrency'

// More at once would take the whole thread pool, and with it file and DNS work.
const queued = limitConcurrency(2)

// Keyboards differ in how they spell an accent, and the same password must work on each.
export const hashPassword = (password: string) => queued(() => hash(password.normalize('NFKC')))

/** Takes as long when there is no account, so that the time does not tell who has one. */
export async function isRightPassword(password: string, passwordHash: string | null | undefined): Promise<boolean> {
  if (passwordHash) return queued(() => verify(passwordHash, password.normalize('NFKC')))
  await hashPassword(password)
  return false
}

/** For random tokens, which are too long to guess and need no slow hash. */
export const digest = (token: string) => createHash('sha256').update(token).digest('hex')
