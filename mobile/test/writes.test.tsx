import { expect, jest, test } from '@jest/globals'
import { Refusal } from '@tandem/domain/common/refusal'
import { act, screen, waitFor } from '@testing-library/react-native'
import { router } from 'expo-router'
import { Button } from '@/components/Button'
import { useWrite } from '@/hooks/useApi'
import { i18n } from '@/i18n'
import { learner, target } from './fixtures'
import { press, renderApp, renderScreen } from './render'

function SaveButton({ onError }: { onError?: () => void }) {
  const save = useWrite('editProfile', { onError })
  return <Button label="Save" onPress={() => save.mutate({ bio: 'Hello' })} />
}

test('a double tap writes once, and a later tap writes again', async () => {
  const editProfile = jest.fn(() => learner)
  renderScreen(<SaveButton />, { replies: { editProfile } })
  await press('Save')
  await act(() => jest.advanceTimersByTimeAsync(300))
  await press('Save')
  await act(() => jest.advanceTimersByTimeAsync(1000))
  expect(editProfile).toHaveBeenCalledTimes(1)
  await press('Save')
  await waitFor(() => expect(editProfile).toHaveBeenCalledTimes(2))
})

test('a refusal follows its author to another screen', async () => {
  let refuse: (refusal: Refusal) => void
  const editProfile = () => new Promise<never>((_, reject) => (refuse = reject))
  renderScreen(<SaveButton onError={jest.fn()} />, { replies: { editProfile } })
  await press('Save')
  await act(async () => router.replace('/'))
  await act(async () => refuse(Refusal.inWords('invalid', 'Too long.')))
  expect(await screen.findByText('Your last change did not go through. Too long.')).toBeTruthy()
})

test.each([
  { does: 'goes back from its own screen', movedTo: undefined },
  { does: 'leaves alone the screen that its author has moved on to', movedTo: '/settings' },
])('a slow save $does', async ({ movedTo }) => {
  let succeed: () => void
  const setLevel = () => new Promise<typeof learner>((resolve) => (succeed = () => resolve(learner)))
  const app = renderApp('/me', { replies: { setLevel } })
  await act(async () => router.push(`/level/${target.language}`))
  await press(i18n.t('onboarding.level.beginner'))
  if (movedTo) {
    await act(async () => router.back())
    await act(async () => router.push(movedTo))
  }
  await act(async () => succeed())
  expect(await screen.findByText(i18n.t('onboarding.level.saved', { language: 'German', level: 'A0' }))).toBeTruthy()
  expect(app.getPathname()).toBe(movedTo ?? '/me')
})
