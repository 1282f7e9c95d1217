import { expect, jest, test } from '@jest/globals'
import { act, screen, waitFor } from '@testing-library/react-native'
import { SignInScreen } from '@/features/auth/SignInScreen'
import { showLocale } from '@/i18n'
import { learner } from './fixtures'
import { press, renderApp, renderScreen } from './render'

const accountThatFollows = () => jest.fn((chosen: Pick<typeof learner, 'locale'>) => ({ ...learner, ...chosen }))

test('Settings changes the language at once, and tells the account', async () => {
  const setLocale = accountThatFollows()
  renderApp('/settings', { account: { ...learner, locale: 'en' }, replies: { setLocale } })
  await press(/App language/)
  await press('Deutsch', 'radio')
  expect(await screen.findByText('Einstellungen')).toBeTruthy()
  await waitFor(() => expect(setLocale.mock.calls).toEqual([[{ locale: 'de' }]]))
})

test("a field's error follows a change of language", async () => {
  renderScreen(<SignInScreen />, { account: null })
  await press('Sign in')
  await screen.findByText(/^Enter an e-mail address/)
  await act(() => showLocale('de'))
  expect(await screen.findByText(/^Gib eine E-Mail-Adresse ein/)).toBeTruthy()
})

test("an account without a language takes the device's", async () => {
  const setLocale = accountThatFollows()
  await showLocale('fr')
  renderApp('/me', { replies: { setLocale } })
  await waitFor(() => expect(setLocale.mock.calls).toEqual([[{ locale: 'fr' }]]))
})
