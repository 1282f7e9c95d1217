import { expect, jest, test } from '@jest/globals'
import type { Attempt } from '@tandem/domain/placement/contract'
import { screen, waitFor } from '@testing-library/react-native'
import { LevelScreen } from '@/features/onboarding/LevelScreen'
import { PlacementScreen } from '@/features/placement/PlacementScreen'
import { idOf } from './fixtures'
import { press, renderScreen } from './render'

const params = { language: 'de' }
const question = { number: 20, passage: null, prompt: 'Das ___ gut.', options: ['bin', 'ist', 'bist', 'sind'] }
const underWay: Attempt = { id: idOf(80), question, result: null }

test('the level step offers to go on with an interrupted test', async () => {
  renderScreen(<LevelScreen />, { params, replies: { getPlacement: { attempt: underWay } } })
  expect(await screen.findByRole('button', { name: 'Continue at question 20' })).toBeTruthy()
})

test('the last answer leads to the level and what it means', async () => {
  let attempt = underWay
  const bands = [{ band: 'B1' as const, asked: 7, correct: 6 }]
  const answerPlacement = jest.fn((_: unknown) => {
    attempt = { ...underWay, question: null, result: { level: 'B1', correct: 15, bands } }
    return attempt
  })
  renderScreen(<PlacementScreen />, { params, replies: { getPlacement: () => ({ attempt }), answerPlacement } })
  await press('ist', 'radio')
  await press('See my level')
  await waitFor(() =>
    expect(answerPlacement).toHaveBeenCalledWith({ ...params, attemptId: underWay.id, number: 20, choice: 1 }),
  )
  expect(await screen.findByText(/I can talk about my life/)).toBeTruthy()
  expect(screen.getByText('15 of 20 right')).toBeTruthy()
})
