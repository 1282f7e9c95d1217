import type { Account, University } from '@tandem/domain/accounts/account'
import type { Profile, Target } from '@tandem/domain/profiles/profile'
import { SLOT_COUNT, type Availability } from '@tandem/domain/profiles/traits'
import type { MyTandem } from '@tandem/domain/tandems/contract'

export const idOf = (number: number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`

export const pageOf = <Item>(...items: Item[]) => ({ items, nextCursor: null })

export const weekOf = (...free: number[]): Availability =>
  Array.from({ length: SLOT_COUNT }, (_, slot) => (free.includes(slot) ? 1 : 0))

export const university: University = {
  id: idOf(1),
  name: 'Université de Clairval',
  country: 'France',
  emailDomains: ['clairval.example'],
  timeZone: 'Europe/Paris',
  contactEmail: 'tandem@clairval.example',
  isPartner: true,
}

/** In a zone that this engine does not know, as Hermes on iOS does not know some real ones. */
export const farUniversity: University = { ...university, id: idOf(6), timeZone: 'Asia/Far_Away' }

export const target: Target = {
  language: 'de',
  level: 'B1',
  levelSource: 'self_assessed',
  testScore: null,
  testedAt: null,
  looking: true,
  waitingSince: '2027-01-04T10:00:00.000Z',
  tandemId: null,
  askToLookAgain: false,
}

export const profile: Profile = {
  nativeLanguages: ['fr'],
  targets: [target],
  goals: ['speaking'],
  interests: ['music', 'hiking'],
  availability: weekOf(2, 5),
  mode: 'both',
  bio: '',
}

export const learner: Account = {
  id: idOf(2),
  role: 'learner',
  status: 'active',
  statusReason: null,
  displayName: 'Camille Roux',
  email: 'camille@clairval.example',
  createdAt: '2027-01-03T10:00:00.000Z',
  university,
  profile,
}

export const coordinator: Account = {
  ...learner,
  id: idOf(3),
  role: 'coordinator',
  displayName: 'Odile Marchand',
  email: 'odile@clairval.example',
  profile: null,
}

export const tandem: MyTandem = {
  id: idOf(4),
  status: 'active',
  mode: 'online',
  learning: 'de',
  teaching: 'fr',
  startedAt: '2027-01-05T10:00:00.000Z',
  endedAt: null,
  ownBlock: 'possible',
  partner: {
    id: idOf(5),
    displayName: 'Jonas Weber',
    university,
    profile: {
      ...profile,
      nativeLanguages: ['de'],
      targets: [{ ...target, language: 'fr' }],
      availability: weekOf(2, 8),
    },
  },
}
