import { expect, jest, test } from '@jest/globals'
import { Refusal } from '@tandem/domain/common/refusal'
import type { Learner } from '@tandem/domain/learners/contract'
import { screen, waitFor } from '@testing-library/react-native'
import { DashboardScreen } from '@/features/staff-dashboard/DashboardScreen'
import { LearnersScreen } from '@/features/staff-learners/LearnersScreen'
import type { Replies } from './fakeServer'
import { coordinator, idOf, learner, pageOf, profile } from './fixtures'
import { press, renderScreen } from './render'

const camille: Learner = {
  ...learner,
  profile,
  openReports: 0,
  resolvedReports: 0,
  earlierReports: 0,
  suspendedBefore: false,
  blockedBefore: false,
}
const applicant: Learner = { ...camille, id: idOf(9), displayName: 'José Ruiz', status: 'pending' }
const getLearnerCounts = { pending: 1, active: 12, rejected: 0, suspended: 0, unmatched: 3 }

function renderLearners(replies: Replies, params?: Record<string, string>) {
  renderScreen(<LearnersScreen />, { account: coordinator, params, replies: { getLearnerCounts, ...replies } })
}

test('the Dashboard shows the counts, and approves an application', async () => {
  const decideOnLearners = jest.fn((_input: unknown) => ({ changed: 1 }))
  const replies = { getLearnerCounts, listLearners: pageOf(applicant), decideOnLearners }
  renderScreen(<DashboardScreen />, { account: coordinator, replies })
  expect(await screen.findByRole('link', { name: 'Unmatched: 3' })).toBeTruthy()
  await press('Approve José Ruiz')
  await waitFor(() =>
    expect(decideOnLearners).toHaveBeenCalledWith({
      learnerIds: [applicant.id],
      decision: 'approve',
      seenStatus: 'pending',
    }),
  )
})

test('Learners says how students get in while there are none', async () => {
  renderLearners({ listLearners: pageOf() })
  expect(await screen.findByText(/ending in @clairval.example/)).toBeTruthy()
})

test('Learners says why the list did not load', async () => {
  renderLearners({ listLearners: () => Promise.reject(Refusal.inWords('invalid', 'This search is not possible.')) })
  expect(await screen.findByText('This search is not possible.')).toBeTruthy()
})

test('Learners acts on more than one request can hold', async () => {
  const many = Array.from({ length: 620 }, (_, number) => ({ ...applicant, id: idOf(100 + number) }))
  const batches: number[] = []
  renderLearners({
    listLearners({ cursor = '0', limit = 5 }) {
      const end = Number(cursor) + limit
      return { items: many.slice(Number(cursor), end), nextCursor: end < many.length ? String(end) : null }
    },
    decideOnLearners({ learnerIds }) {
      batches.push(learnerIds.length)
      return { changed: learnerIds.length }
    },
  })
  await press('Select all')
  await press('Approve (620)')
  await press('Approve')
  expect(await screen.findByText('Approved 620 learners')).toBeTruthy()
  expect(batches).toEqual([500, 120])
})

test('an unconfirmed address is marked, and left out when many are approved', async () => {
  const noor = { ...camille, id: idOf(900), displayName: 'Noor', status: 'pending', emailUnconfirmed: true } as const
  const decideOnLearners = jest.fn((_input: unknown) => ({ changed: 1 }))
  const listLearners = pageOf<Learner>({ ...camille, status: 'pending' }, noor)
  renderLearners({ listLearners, decideOnLearners })
  expect(await screen.findByText('Address not confirmed')).toBeTruthy()
  await press('Select all')
  await press('Approve (2)')
  expect(await screen.findByText(/Left out, because their address is not confirmed: Noor/)).toBeTruthy()
  await press('Approve')
  await waitFor(() =>
    expect(decideOnLearners).toHaveBeenCalledWith(expect.objectContaining({ learnerIds: [camille.id] })),
  )
})

test("a learner's page shows their level, and offers no reset code", async () => {
  renderLearners({ listLearners: pageOf(camille), getLearner: camille }, { learner: camille.id })
  expect(await screen.findByText('B1 · Intermediate (self-assessed)')).toBeTruthy()
  expect(screen.queryByText(/reset code/)).toBeNull()
})
