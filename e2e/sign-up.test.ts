import { resetCodeFor } from '../backend/src/services/accounts/reset-codes'
import { PASSWORD } from '../backend/test/helpers/people'
import { expect, test } from './helpers/fixtures'
import { addLanguage, chooseLevel, enterAccount, enterProfile, nextStep, signIn, signUp } from './helpers/sign-up'

const ana = { name: 'Ana', email: 'ana@uni.example' }
const listed = { emailDomains: ['uni.example'] }

test('acceptance 1: an address outside the university shows an error and creates no account', async ({
  server,
  openApp,
}) => {
  const university = await server.university(listed)
  const page = await openApp()
  await enterAccount(page, university, { ...ana, email: 'ana@notuni.example' })

  await expect(page.getByRole('alert')).toContainText('ending in @uni.example')
  await expect(page.getByLabel('University e-mail')).toHaveAttribute('aria-invalid', 'true')
  await expect(page.getByRole('heading', { name: 'Step 1 of 5' })).toBeVisible()

  await page.getByRole('button', { name: 'Back' }).click()
  await signIn(page, 'ana@notuni.example')
  await expect(page.getByRole('alert')).toContainText(/password/i)
  await expect(page).toHaveURL(/sign-in/)
})

test('acceptance 2: a complete beginner is saved as A0 and awaits approval', async ({ server, openApp }) => {
  const university = await server.university(listed)
  const page = await openApp()
  await signUp(page, university, { ...ana, email: ' Ana@UNI.Example ' })
  await chooseLevel(page, 'A0')
  await expect(page.getByText('Pending approval')).toBeVisible()

  const secondDevice = await openApp()
  await signIn(secondDevice, ana.email)
  await expect(secondDevice.getByText('Pending approval')).toBeVisible()
  await expect(secondDevice.getByText('A0 · Complete beginner')).toBeVisible()
  await expect(secondDevice.getByRole('tab')).toHaveText([/Home/, /Support/, /Me/])
})

test('the level is asked for each language, and can be left for later', async ({ server, openApp }) => {
  const university = await server.university(listed)
  const page = await openApp()
  await signUp(page, university, { ...ana, learns: ['French', 'Swahili'] })
  await chooseLevel(page, 'B1')
  await expect(page.getByRole('heading', { name: 'Your Swahili level' })).toBeVisible()
  await page.getByRole('button', { name: 'Back' }).click()

  await expect(page.getByText('B1 · Intermediate (self-assessed)')).toBeVisible()
  await expect(page.getByRole('button', { name: /Swahili.*Set your level/ })).toBeVisible()
})

test('going back in sign-up as far as Welcome loses only the password', async ({ server, openApp }) => {
  const university = await server.university(listed)
  const page = await openApp()
  await enterAccount(page, university, ana)
  await nextStep(page)
  await expect(page.getByText('Choose a language to learn.')).toBeVisible()
  await addLanguage(page, 'I want to learn', 'Arabic')
  await expect(page.getByText('Choose a language to learn.')).toBeHidden()

  await page.getByRole('button', { name: 'Back' }).click()
  await expect(page.getByLabel('Your name')).toHaveValue('Ana')
  await page.goBack()
  await page.getByRole('button', { name: 'Create account' }).click()
  await expect(page.getByLabel('Password', { exact: true })).toHaveValue('')
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD)
  await nextStep(page)
  await expect(page.getByRole('button', { name: 'Remove Arabic' })).toBeVisible()
})

test('a taken address returns to its field, with whom to write to', async ({ server, openApp }) => {
  const university = await server.university(listed)
  await server.learner(university, { email: ana.email })
  const page = await openApp()
  await enterAccount(page, university, ana)
  await enterProfile(page)

  await expect(page.getByLabel('University e-mail')).toHaveAttribute('aria-invalid', 'true')
  await expect(page.getByRole('alert')).toContainText(university.contactEmail)
})

test('with no mail server, a code from the command line sets a new password', async ({ server, openApp }) => {
  const { ana } = await server.pair()
  const { code } = await resetCodeFor(ana.email)
  const page = await openApp(undefined, '/reset-password')
  await expect(page.getByText('Ask your language centre for a one-time code')).toBeVisible()
  await page.getByLabel('University e-mail').fill(ana.email)
  await page.getByLabel('Code').fill(code)
  await page.getByLabel('New password').fill('another long password')
  await page.keyboard.press('Enter')
  await expect(page.getByRole('heading', { name: 'Hi, Ana' })).toBeVisible()
})
