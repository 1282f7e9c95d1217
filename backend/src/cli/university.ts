import { UniversityFields, type University } from '@tandem/domain/accounts/account'
import { parseOrRefuse } from '@tandem/domain/common/refusal'
import type { Command } from 'commander'
import { withDatabase } from '../database'
import { addUniversity, allUniversities, requireUniversityByIdOrName } from '../services/universities/universities'
import { editUniversity } from '../services/use-cases/edit-university'
import { withAnnouncements } from './announcing'

type Options = Partial<Record<'name' | 'country' | 'domains' | 'timeZone' | 'contact', string>> & { partner?: boolean }

const flags = {
  '--name <name>': 'as students see it',
  '--country <country>': 'as students see it',
  '--domains <list>': "the domains of students' addresses, with commas; list each subdomain too",
  '--time-zone <zone>': 'an IANA zone, such as Europe/Paris',
  '--contact <email>': 'shown to anyone who is locked out',
}

function withFields(command: Command, declare: 'option' | 'requiredOption'): Command {
  for (const [flag, description] of Object.entries(flags)) command[declare](flag, description)
  return command
    .option('--partner', 'takes sign-ups and pairs with other universities (a new university does)')
    .option('--no-partner', 'does neither')
}

function givenFields({ name, country, domains, timeZone, contact, partner }: Options) {
  const emailDomains = domains?.split(/[\s,;]+/).filter(Boolean)
  const fields = { name, country, emailDomains, timeZone, contactEmail: contact, isPartner: partner }
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined))
}

function print({ id, name, country, emailDomains, timeZone, contactEmail, isPartner }: University): void {
  console.log(
    [id, name, country, emailDomains.join(','), timeZone, contactEmail, isPartner ? 'partner' : 'not a partner'].join(
      '\t',
    ),
  )
}

export function registerUniversity(program: Command): void {
  const university = program.command('university').description('add, edit and list universities')

  withFields(university.command('add').description('add a university'), 'requiredOption').action((options: Options) => {
    const fields = parseOrRefuse(UniversityFields, { isPartner: true, ...givenFields(options) })
    return withDatabase(async () => print(await addUniversity(fields)))
  })

  withFields(
    university.command('edit <university>').description('change a university, given by name or id'),
    'option',
  ).action((idOrName: string, options: Options) => {
    const changes = parseOrRefuse(UniversityFields.partial(), givenFields(options))
    return withAnnouncements(async () =>
      print(await editUniversity((await requireUniversityByIdOrName(idOrName)).id, changes)),
    )
  })

  university
    .command('list')
    .description('list the universities, one a line')
    .action(() => withDatabase(async () => (await allUniversities()).forEach(print)))
}
