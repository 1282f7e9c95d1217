import { Email } from '@tandem/domain/accounts/account'
import { parseOrRefuse } from '@tandem/domain/common/refusal'
import type { Command } from 'commander'
import { withDatabase } from '../database'
import { toInstant } from '../lib/time'
import { resetCodeFor } from '../services/accounts/reset-codes'

async function printResetCode(email: string): Promise<void> {
  const { code, expiresAt } = await resetCodeFor(email)
  console.log(`E-mail: ${email}\nCode:   ${code}\nUntil:  ${toInstant(expiresAt)}`)
  console.log('Whoever has the code can take over the account. Send it only to that address, never to a coordinator.')
}

export function registerLearner(program: Command): void {
  program
    .command('learner')
    .description('help a learner who is locked out')
    .command('reset-code')
    .description('print a one-time code for "Forgot your password?"')
    .argument('<email>', "the learner's address", (typed) => parseOrRefuse(Email, typed))
    .action((email: string) => withDatabase(() => printResetCode(email)))
}
