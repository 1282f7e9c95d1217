import { beforeEach, expect, test } from '@jest/globals'
import { unreachable } from '@tandem/client/api'
import { screen } from '@testing-library/react-native'
import { SignInScreen } from '@/features/auth/SignInScreen'
import { i18n, showLocale } from '@/i18n'
import { inWords } from '@/i18n/format'
import { learner } from './fixtures'
import { press, renderScreen, typeInto } from './render'

beforeEach(async () => void (await showLocale('es')))

test("a form shows its schema's faults and the device's own refusal in the interface language", async () => {
  renderScreen(<SignInScreen />, { account: null, replies: { signIn: () => Promise.reject(unreachable()) } })
  await press(i18n.t('auth.signIn'))
  expect(await screen.findByText('Escribe tu contraseña.')).toBeTruthy()

  await typeInto(i18n.t('auth.email'), learner.email)
  await typeInto(i18n.t('auth.password'), 'a long password')
  await press(i18n.t('auth.signIn'))
  expect(await screen.findByText(/^No se ha podido conectar con el servidor/)).toBeTruthy()
})

test('a refusal that was stored as text still shows, and one stored as a phrase follows the language', () => {
  expect(inWords('It was changed on another device as well.')).toBe('It was changed on another device as well.')
  expect(inWords({ key: 'rules.notebook.changedElsewhere' })).toBe('También se ha modificado en otro dispositivo.')
})
