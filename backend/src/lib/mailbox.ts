import { createHmac } from 'node:crypto'
import { select } from './database/sql'

/**
 * Gives the function that hashes an e-mail without its `+tag`, with the installation's own key. The rule can never
 * change, because a deleted account has no e-mail left to hash again.
 */
export async function loadMailboxHasher(): Promise<(email: string) => string> {
  const [key] = await select<{ secret: string }>('SELECT secret FROM mailboxKey')
  return (email) =>
    createHmac('sha256', key!.secret)
      .update(email.replace(/^([^@][^+@]*)\+[^@]*/, '$1'))
      .digest('hex')
}
