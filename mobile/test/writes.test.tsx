import { expect, jest, test } from '@jest/globals'
import { Refusal } from '@tandem/domain/common/refusal'
import { act, screen, waitFor } from '@testing-library/react-native'
import { router } from 'expo-router'
import { Button } from '@/components/Button'
import { useWrite } from '@/hooks/useApi'
import { learner } from './fixtures'
import { press, renderScreen } from './render'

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
  await act(async () => refuse(new Refusal('invalid', 'Too long.')))
  expect(await screen.findByText('Your last change did not go through. Too long.')).toBeTruthy()
})
