import type { Page } from '@playwright/test'
import { PASSWORD } from '../../backend/test/helpers/people'

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true })

export const nextStep = (page: Page) => button(page, 'Continue').click()

/** From Welcome to the end of the first step of sign-up. */
export async function enterAccount(page: Page, university, { name, email }) {
  await page.getByRole('radio', { name: university.name }).click()
  await button(page, 'Create account').click()
  await page.getByLabel('Your name').fill(name)
  await page.getByLabel('University e-mail').fill(email)
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD)
  await nextStep(page)
}

export async function addLanguage(page: Page, field: string, language: string) {
  await button(page, `${field}: Add a language`).click()
  await page.getByLabel('Search languages').fill(language)
  await button(page, language).click()
}

/** The remaining steps. The learner is free on four evenings, unless told. */
export async function enterProfile(page: Page, profile = {}) {
  const { speaks = 'English', learns = 'French', interests = ['Music'], mode = 'In person or online' } = profile
  const { free = ['Monday evening', 'Tuesday evening', 'Wednesday evening', 'Thursday evening'] } = profile
  await addLanguage(page, 'I speak natively', speaks)
  for (const language of [learns].flat()) await addLanguage(page, 'I want to learn', language)
  await nextStep(page)
  for (const name of ['Speaking', ...interests]) await page.getByRole('checkbox', { name }).click()
  await nextStep(page)
  for (const name of free) await page.getByRole('checkbox', { name, exact: true }).click()
  await nextStep(page)
  await page
    .getByRole('radio')
    .filter({ has: page.getByText(mode, { exact: true }) })
    .click()
  await button(page, 'Create account').click()
}

/** From Welcome to the level step, through the screens alone. */
export async function signUp(page: Page, university, learner) {
  await enterAccount(page, university, learner)
  await enterProfile(page, learner)
  await page.waitForURL('**/level/*')
}

/** On the level step: A0 is "complete beginner", any other is self-assessed. */
export async function chooseLevel(page: Page, level: string) {
  if (level === 'A0') return button(page, "I'm a complete beginner").click()
  await page.getByRole('radio', { name: `${level} ·` }).click()
  await button(page, 'Save my level').click()
}

export async function signIn(page: Page, email: string, password = PASSWORD) {
  await button(page, 'Sign in').click()
  await page.getByLabel('University e-mail').fill(email)
  await page.getByLabel('Password', { exact: true }).fill(password)
  await page.keyboard.press('Enter')
}

export async function signOut(page: Page) {
  await page.getByRole('tab', { name: 'Me', exact: true }).click()
  await button(page, 'Sign out').click()
}
