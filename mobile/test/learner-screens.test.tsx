import { expect, jest, test } from '@jest/globals'
import type { Account } from '@tandem/domain/accounts/account'
import { Refusal } from '@tandem/domain/common/refusal'
import type { Target } from '@tandem/domain/profiles/profile'
import { screen, waitFor } from '@testing-library/react-native'
import { ResetPasswordScreen } from '@/features/auth/ResetPasswordScreen'
import { SignInScreen } from '@/features/auth/SignInScreen'
import { WelcomeScreen } from '@/features/auth/WelcomeScreen'
import { HomeScreen } from '@/features/home/HomeScreen'
import { MeScreen } from '@/features/me/MeScreen'
import { NotificationsScreen } from '@/features/notifications/NotificationsScreen'
import { LevelScreen } from '@/features/onboarding/LevelScreen'
import { PreferencesScreen } from '@/features/onboarding/PreferencesScreen'
import { SignUpScreen } from '@/features/onboarding/SignUpScreen'
import { PartnerScreen } from '@/features/partner/PartnerScreen'
import { farUniversity, idOf, learner, pageOf, profile, tandem, target, university } from './fixtures'
import { press, renderScreen, typeInto } from './render'

const signedOut = { account: null, replies: { listUniversities: pageOf(university) } }
const withTarget = (changes: Partial<Target>): Account => ({
  ...learner,
  profile: { ...profile, targets: [{ ...target, ...changes }] },
})

test('Welcome shows whom to write to at the chosen university', async () => {
  renderScreen(<WelcomeScreen />, signedOut)
  await press(/Clairval/, 'radio')
  expect(screen.getByText(/tandem@clairval.example/)).toBeTruthy()
})

test("Sign-in shows the server's refusal", async () => {
  const signIn = () => Promise.reject(Refusal.inWords('invalid', 'That password is not right.'))
  renderScreen(<SignInScreen />, { account: null, replies: { signIn } })
  await typeInto('University e-mail', learner.email)
  await typeInto('Password', 'wrong')
  await press('Sign in')
  expect(await screen.findByText('That password is not right.')).toBeTruthy()
})

test("a password reset shows the server's refusal beside the code", async () => {
  const resetPassword = () => Promise.reject(Refusal.inWords('invalid', 'That code has expired.', { field: 'code' }))
  renderScreen(<ResetPasswordScreen />, { account: null, replies: { resetPassword } })
  await typeInto('University e-mail', learner.email)
  await typeInto('Code', 'K7QD-2MXH-9TRA')
  await typeInto('New password', 'a long password')
  await press('Set password and sign in')
  expect(await screen.findByText('That code has expired.')).toBeTruthy()
})

test('Sign-up stops at a wrong domain, and goes on once it is mended', async () => {
  renderScreen(<SignUpScreen />, { ...signedOut, params: { university: university.id } })
  await typeInto('Your name', 'Ana')
  await typeInto('University e-mail', 'ana@other.example')
  await typeInto('Password', 'a long password')
  await press('Continue')
  expect(await screen.findByText(/address, ending in @clairval.example/)).toBeTruthy()
  await typeInto('University e-mail', ' Ana@Clairval.Example ')
  await press('Continue')
  expect(await screen.findByText('Which languages?')).toBeTruthy()
})

test('the level step saves A0 for a complete beginner', async () => {
  const setLevel = jest.fn((_: unknown) => learner)
  renderScreen(<LevelScreen />, { params: { language: 'de' }, replies: { setLevel } })
  await press("I'm a complete beginner")
  await waitFor(() => expect(setLevel).toHaveBeenCalledWith({ language: 'de', level: 'A0' }))
})

test.each<[string, Account]>([
  ['Pending approval', { ...learner, status: 'pending' }],
  ["We're looking for your partner", learner],
  ['Look again', withTarget({ looking: false, waitingSince: null, askToLookAgain: true })],
  ['Not enrolled this term.', { ...learner, status: 'rejected', statusReason: 'Not enrolled this term.' }],
  ['Jonas Weber', withTarget({ tandemId: tandem.id })],
])('Home shows "%s"', async (text, account) => {
  renderScreen(<HomeScreen />, { account, replies: { listMyTandems: pageOf(tandem) } })
  expect(await screen.findByText(text)).toBeTruthy()
})

test('the partner profile shows only the time that both have', async () => {
  renderScreen(<PartnerScreen />, { params: { tandemId: tandem.id }, replies: { getMyTandem: tandem } })
  expect(await screen.findByText('Mon 17:00–22:00')).toBeTruthy()
  expect(screen.queryByText(/(Tue|Wed) 17:00/)).toBeNull()
})

test('the partner profile opens on a device that does not know the time zone of the partner', async () => {
  const getMyTandem = { ...tandem, partner: { ...tandem.partner, university: farUniversity } }
  renderScreen(<PartnerScreen />, { params: { tandemId: tandem.id }, replies: { getMyTandem } })
  expect(await screen.findByText(/cannot convert between your time zones/)).toBeTruthy()
})

test('preferences refuse a bio that is too long, and keep it', async () => {
  renderScreen(<PreferencesScreen />)
  await typeInto('About you (optional)', 'a'.repeat(301))
  await press('Save')
  expect(await screen.findByText('Your bio can have at most 300 characters.')).toBeTruthy()
  expect(screen.getByText('301/300')).toBeTruthy()
})

test('Me offers a suspended learner no editing', async () => {
  renderScreen(<MeScreen />, { account: { ...learner, status: 'suspended' } })
  expect(await screen.findByRole('button', { name: 'Sign out' })).toBeTruthy()
  expect(screen.queryByText('Profile and preferences')).toBeNull()
})

test('a notification names the partner', async () => {
  const missed = {
    id: idOf(9),
    kind: 'missed_call',
    payload: { tandemId: tandem.id },
    read: false,
    createdAt: tandem.startedAt,
  } as const
  renderScreen(<NotificationsScreen />, {
    replies: { listNotifications: { ...pageOf(missed), unread: 1 }, listMyTandems: pageOf(tandem) },
  })
  expect(await screen.findByText('Missed call from Jonas Weber')).toBeTruthy()
})
