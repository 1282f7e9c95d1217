import { DAY_MS } from '../src/common/values'

export const NOW = Date.parse('2027-03-15T12:00:00Z')
/** Exactly this many days ago, or with `almost` a millisecond less. */
export const ago = (days) => new Date(NOW - days * DAY_MS).toISOString()
export const almost = (days) => new Date(NOW - days * DAY_MS + 1).toISOString()

const seat = { language: 'fr', level: 'B1', levelSource: 'tested', looking: true, tandemId: null }
const closed = { waitingSince: null, daysWaiting: null, diagnosis: null }

export function learner(fields = {}, target = {}) {
  return {
    displayName: 'Ana Silva',
    greetingName: 'Ana',
    locale: 'en',
    universityName: 'Harrowmere',
    status: 'active',
    daysWaiting: null,
    nativeLanguages: ['en'],
    goals: [],
    interests: ['music'],
    mode: 'both',
    targets: [{ ...seat, ...closed, ...target }],
    tandems: [],
    earlierTandems: [],
    ...fields,
  }
}

export function paired(tandem = {}, fields = {}) {
  const lively = {
    id: 't1',
    partner: { displayName: 'Ben Roux' },
    learning: 'fr',
    teaching: 'en',
    mode: 'online',
    startedAt: ago(30),
    ageDays: 30,
    lastActivityAt: ago(1),
    learnerLastActiveAt: ago(1),
    partnerLastActiveAt: ago(1),
    sent: 6,
    received: 6,
    calls: 0,
    level: 'B1',
    partnerLevel: 'B1',
    isPartnerLevelSet: true,
    sharedHours: 5,
    sharedTimes: [{ day: 'tuesday', from: '17:00', to: '22:00' }],
    sharedInterests: ['cooking'],
    meetsInPerson: false,
  }
  return learner({ tandems: [{ ...lively, ...tandem }], ...fields }, { tandemId: 't1' })
}

export function waiting(daysWaiting, diagnosis = {}) {
  const counts = { speakers: 3, reciprocal: 3, reachable: 3, candidates: 3, openCandidates: 0 }
  const found = { cause: 'no_speakers', ...counts, speakersWant: ['ja'], suggestions: [], ...diagnosis }
  return learner({}, { waitingSince: ago(daysWaiting), daysWaiting, diagnosis: found })
}

export const never = {
  lastActivityAt: null,
  learnerLastActiveAt: null,
  partnerLastActiveAt: null,
  sent: 0,
  received: 0,
}
export const lastWrote = (learnerLastActiveAt, partnerLastActiveAt) => ({ learnerLastActiveAt, partnerLastActiveAt })
export const endedAt = (at) => learner({ earlierTandems: [{ learning: 'fr', endedAt: at }] }, { looking: false })
