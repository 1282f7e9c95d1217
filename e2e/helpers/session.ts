import { PASSWORD } from '../../backend/test/helpers/people'

/** Leaves the browser signed in as this person. */
export async function storeSession(page, person) {
  await page.goto('/sign-in')
  await page.getByLabel('E-mail').fill(person.email)
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD)
  await page.getByRole('button', { name: 'Sign in' }).click()
  await page.waitForURL((url) => url.pathname !== '/sign-in')
}
