import { expect, jest, test } from '@jest/globals'
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native'
import { SettingsScreen } from '@/features/settings/SettingsScreen'
import { learner, pageOf, tandem } from './fixtures'
import { press, renderScreen, typeInto } from './render'

const getNotificationChoices = { muted: ['events' as const] }

test('Settings shows the choices, and ends a tandem with a note', async () => {
  const leaveTandem = jest.fn(() => ({ done: true as const }))
  renderScreen(<SettingsScreen />, { replies: { getNotificationChoices, listMyTandems: pageOf(tandem), leaveTandem } })
  expect(await screen.findByRole('switch', { name: 'Changes to my events', checked: false })).toBeTruthy()
  await press(/End tandem with/)
  await typeInto('What happened? (optional)', 'No time')
  await fireEventAsync.press(screen.getAllByRole('button', { name: 'End tandem' }).at(-1)!)
  await waitFor(() => expect(leaveTandem).toHaveBeenCalledWith({ tandemId: tandem.id, note: 'No time' }))
})

test('a suspended learner can delete the account, but not edit the profile', async () => {
  renderScreen(<SettingsScreen />, {
    account: { ...learner, status: 'suspended' },
    replies: { getNotificationChoices },
  })
  await press('Delete account')
  expect(await screen.findByText(/cannot be undone/)).toBeTruthy()
  expect(screen.queryByText('Profile and preferences')).toBeNull()
})
