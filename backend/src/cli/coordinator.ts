import { Email } from '@tandem/domain/accounts/account'
import { parseOrRefuse } from '@tandem/domain/common/refusal'
import { DisplayName } from '@tandem/domain/profiles/profile'
import type { Command } from 'commander'
import { withDatabase } from '../database'
import { hashPassword } from '../lib/secrets'
import { readableSecret } from '../services/accounts/codes'
import { addCoordinator, allCoordinators, resetCoordinator } from '../services/accounts/coordinators'
import { requireUniversityByIdOrName } from '../services/universities/universities'
import { removeCoordinator } from '../services/use-cases/delete-account'
import { withAnnouncements } from './announcing'

/** Passwords are made here and not passed in, so that none ends up in a shell's history. */
async function withNewPassword(email: string, store: (password: string) => Promise<unknown>): Promise<void> {
  const password = readableSecret(4)
  await store(password)
  console.log(
    `E-mail:   ${email}\nPassword: ${password}\nThe password is shown only now, and can be changed in the app.`,
  )
}

const readEmail = (typed: string) => parseOrRefuse(Email, typed)

export function registerCoordinator(program: Command): void {
  const coordinator = program.command('coordinator').description('add, list, reset and remove coordinators')

  coordinator
    .command('add')
    .description('add a coordinator, and print their password')
    .requiredOption('--university <university>', 'by name or id')
    .requiredOption('--name <name>', 'as learners see it', (typed) => parseOrRefuse(DisplayName, typed))
    .requiredOption('--email <email>', 'to sign in with', readEmail)
    .action(({ university, name, email }: Record<'university' | 'name' | 'email', string>) =>
      withDatabase(async () => {
        const fields = { universityId: (await requireUniversityByIdOrName(university)).id, displayName: name, email }
        await withNewPassword(email, async (password) => addCoordinator(fields, await hashPassword(password)))
      }),
    )

  coordinator
    .command('list')
    .description('list the coordinators, one a line')
    .option('--university <university>', 'only those of this one, by name or id')
    .action(({ university }: { university?: string }) =>
      withDatabase(async () => {
        const chosenId = university && (await requireUniversityByIdOrName(university)).id
        for (const { email, displayName, universityId, universityName } of await allCoordinators()) {
          if (!chosenId || universityId === chosenId) console.log([email, displayName, universityName].join('\t'))
        }
      }),
    )

  coordinator
    .command('reset')
    .description('print a new password, and sign the coordinator out everywhere')
    .argument('<email>', "the coordinator's address", readEmail)
    .action((email: string) =>
      withAnnouncements(() => withNewPassword(email, (password) => resetCoordinator(email, password))),
    )

  coordinator
    .command('remove')
    .description("remove a coordinator's account; their replies stay in the support threads")
    .argument('<email>', "the coordinator's address", readEmail)
    .option('--even-if-last', 'also if that leaves their university with no coordinator')
    .action((email: string, options: { evenIfLast?: boolean }) =>
      withAnnouncements(async () => {
        const { wasLast } = await removeCoordinator(email, options)
        console.log(`Removed ${email}.`)
        if (wasLast) console.log('Their university takes no sign-ups until it has a coordinator again.')
      }),
    )
}
