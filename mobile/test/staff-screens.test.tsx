import { expect, jest, test } from '@jest/globals'
import { Refusal } from '@tandem/domain/common/refusal'
import type { Learner } from '@tandem/domain/learners/contract'
import { screen, waitFor } from '@testing-library/react-native'
import { Linking } from 'react-native'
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

test("a reset code is mailed to the account's own address, whatever that holds", async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true)
  const issueResetCode = { code: 'K7QD-2MXH-9TRA', email: 'a?cc=b@clairval.example', expiresAt: learner.createdAt }
  renderLearners({ listLearners: pageOf(camille), getLearner: camille, issueResetCode }, { learner: camille.id })
  expect(await screen.findByText('B1 · Intermediate (self-assessed)')).toBeTruthy()
  await press('Issue a password reset code')
  await press('Write the e-mail')
  expect(openURL).toHaveBeenCalledWith(
    expect.stringMatching(/^mailto:a%3Fcc%3Db@clairval.example\?subject=[^&]+&body=[^&]*K7QD-2MXH-9TRA[^&]*$/),
  )
})
