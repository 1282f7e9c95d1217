import { expect, jest, test } from '@jest/globals'
import { screen, waitFor } from '@testing-library/react-native'
import { showLocale } from '@/i18n'
import { learner } from './fixtures'
import { press, renderApp } from './render'

const accountThatFollows = () => jest.fn((chosen: Pick<typeof learner, 'locale'>) => ({ ...learner, ...chosen }))

test('Settings changes the language at once, and tells the account', async () => {
  const setLocale = accountThatFollows()
  renderApp('/settings', { account: { ...learner, locale: 'en' }, replies: { setLocale } })
  await press(/App language/)
  await press('Deutsch', 'radio')
  expect(await screen.findByText('Einstellungen')).toBeTruthy()
  await waitFor(() => expect(setLocale.mock.calls).toEqual([[{ locale: 'de' }]]))
})

test("an account without a language takes the device's", async () => {
  const setLocale = accountThatFollows()
  await showLocale('fr')
  renderApp('/me', { replies: { setLocale } })
  await waitFor(() => expect(setLocale.mock.calls).toEqual([[{ locale: 'fr' }]]))
})
