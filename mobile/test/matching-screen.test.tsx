import { expect, jest, test } from '@jest/globals'
import { Refusal } from '@tandem/domain/common/refusal'
import type { Fit, Proposal, Run, SeatDiagnosis, SeatHolder } from '@tandem/domain/matching/schemas'
import { screen } from '@testing-library/react-native'
import { MyDiagnosis } from '@/features/matching/DiagnosisText'
import { MatchingScreen } from '@/features/staff-matching/MatchingScreen'
import type { Replies } from './fakeServer'
import { coordinator, idOf, pageOf, weekOf } from './fixtures'
import { press, renderScreen } from './render'

const moment = '2027-01-05T10:00:00.000Z'
const camille: SeatHolder = {
  id: idOf(10),
  displayName: 'Camille',
  universityName: 'Clairval',
  isOwn: true,
  language: 'de',
  level: 'B1',
  isLevelSet: true,
  nativeLanguages: ['fr'],
  fluentLanguages: [],
  waitingSince: moment,
  isUnseen: false,
}
const jonas = { ...camille, id: idOf(11), displayName: 'Jonas', isOwn: false, language: 'fr', nativeLanguages: ['de'] }
const fit: Fit = {
  score: 0.8,
  parts: { time: 0.5, interests: 0.1, level: 0.2 },
  mode: 'online',
  sharedInterests: ['music'],
  sharedHours: 15,
  sharedSlots: weekOf(2, 5, 8),
  warnings: ['both_beginners'],
  reportedIds: [],
}
const proposal: Proposal = {
  ...fit,
  id: idOf(12),
  status: 'proposed',
  learners: [camille, jonas],
  isAskedFor: false,
  fluentIds: [],
  proposedAt: moment,
  lapsesAt: moment,
}
const run: Run = { id: idOf(13), status: 'running', progress: 0.4, summary: null, startedAt: moment, finishedAt: null }
const diagnosis: SeatDiagnosis = {
  language: 'de',
  isProposed: false,
  cause: 'mode',
  speakers: 4,
  reciprocal: 2,
  reachable: 0,
  candidates: 0,
  openCandidates: 0,
  speakersWant: [],
  bestChange: { kind: 'add_mode', mode: 'online', candidates: 2 },
  suggestions: [{ changes: [{ kind: 'add_mode', mode: 'online' }], candidates: 2 }],
}
const findings = { privateCause: null, canPairByHand: true }

function show(params: Record<string, string>, replies: Replies) {
  const usual: Replies = {
    getLatestRun: { run: null },
    getMatchingCounts: {
      proposals: 1,
      withoutWarning: 0,
      lastProposedAt: moment,
      unmatched: 1,
      unmatchedLearners: 1,
      waitingLearners: 2,
    },
    listProposals: pageOf(proposal),
  }
  renderScreen(<MatchingScreen />, { account: coordinator, params, replies: { ...usual, ...replies } })
}

test('a run under way shows its progress', async () => {
  show({}, { getLatestRun: { run } })
  expect(await screen.findByRole('progressbar', { name: 'Progress of the run' })).toHaveAccessibilityValue({ now: 40 })
})

test('a proposal explains its score, and a refused confirmation says why', async () => {
  const refused = [
    { proposalId: proposal.id, names: ['Camille', 'Jonas'], reason: 'mode' as const, message: 'No way.' },
  ]
  show({}, { confirmProposals: { done: 0, refused } })
  await press(/Camille and Jonas/)
  expect(await screen.findByText('0.10 of 0.30')).toBeTruthy()
  await press('Confirm')
  expect(await screen.findByText('Camille and Jonas: No way.')).toBeTruthy()
})

test('an open report is named before the proposal is confirmed despite it', async () => {
  const confirmProposals = jest.fn((_input: unknown) => ({ done: 1, refused: [] }))
  const reported: Proposal = { ...proposal, warnings: ['open_report'], reportedIds: [camille.id] }
  show({}, { listProposals: pageOf(reported), confirmProposals })
  await press(/Camille and Jonas/)
  expect(await screen.findByText(/A report of misconduct about Camille is open/)).toBeTruthy()
  await press('Confirm')
  expect(confirmProposals.mock.calls).toEqual([[{ proposalIds: [proposal.id], despiteReport: [proposal.id] }]])
})

test('a proposal that the other university decides on cannot be confirmed', async () => {
  const held: Proposal = { ...proposal, warnings: ['other_university_decides'] }
  show({}, { listProposals: pageOf(held) })
  await press(/Camille and Jonas/)
  expect(await screen.findByRole('button', { name: 'Confirm' })).toBeDisabled()
  expect(screen.queryByText(/report/i)).toBeNull()
})

test('pairing by hand says what would be given up, and shows a refusal', async () => {
  const pairByHand = () => Promise.reject(Refusal.inWords('conflict', 'There is a block.'))
  const givesUp = { score: 0.9, partnerName: null }
  show(
    { pair: camille.id, language: 'de' },
    {
      listUnmatched: pageOf({ learner: camille, waitingSince: moment, cause: 'mode' as const, ...findings }),
      getSeat: {
        learner: camille,
        isActive: true,
        hasTandem: false,
        diagnosis: { ...diagnosis, ...findings },
        givesUp: null,
      },
      listCandidates: pageOf({ ...fit, partner: jonas, isProposed: false, givesUp, history: null }),
      pairByHand,
    },
  )
  await press(/Jonas/)
  expect(await screen.findByText(/Jonas loses the proposal with a learner of another university/)).toBeTruthy()
  await press('Start this tandem')
  expect(await screen.findByText('There is a block.')).toBeTruthy()
})

test('the Tandems tab shows the last activity', async () => {
  const tandem = { ...proposal, startedAt: moment, messageCount: 3, callCount: 0, lastActivityAt: moment }
  show({ tab: 'tandems' }, { listActiveTandems: pageOf(tandem) })
  expect(await screen.findByText(/^3 messages, last/)).toBeTruthy()
})

test('the Languages tab says whom to recruit', async () => {
  const german = { language: 'de', learners: 5, ownSpeakers: 1, partnerSpeakers: 1, shortage: 3, offered: ['fr', 'it'] }
  show({ tab: 'languages' }, { getLanguageBalance: { items: [german] } })
  expect(await screen.findByText('Recruit 3 speakers who want to learn French or Italian')).toBeTruthy()
})

test('a learner is told what would help', async () => {
  renderScreen(<MyDiagnosis language="de" />, { replies: { getMyDiagnoses: { items: [diagnosis] } } })
  expect(await screen.findByText('Meeting online too would give you 2 more possible partners.')).toBeTruthy()
})
