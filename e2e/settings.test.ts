import { readFile } from 'node:fs/promises'
import { strFromU8, unzipSync } from 'fflate'
import { PASSWORD } from '../backend/test/helpers/people'
import { expect, test } from './helpers/fixtures'

test('a learner mutes messages, changes the password, ends the tandem and deletes the account', async ({
  server,
  openApp,
}) => {
  const { ana, ben, tandem } = await server.pair()
  await (await ana.connect()).say(tandem, 'Bonjour Ben')
  const page = await openApp(ana, '/me')
  const otherDevice = await openApp(ana)
  const partner = await openApp(ben, `/chat/${tandem.id}`)
  const press = (name) => page.getByRole('button', { name, exact: true }).click()

  await press('Settings')
  await page.getByRole('switch', { name: 'New messages' }).click()
  await expect.poll(() => ana.api.getNotificationChoices()).toEqual({ muted: ['messages'] })
  await expect(page.getByRole('switch', { name: 'New messages' })).not.toBeChecked()

  await press('Change password')
  await page.getByLabel('Current password').fill('not my password')
  await page.getByLabel('New password', { exact: true }).fill('another long password')
  await press('Save the new password')
  await expect(page.getByText('This is not your current password.')).toBeVisible()
  await page.getByLabel('Current password').fill(PASSWORD)
  await press('Save the new password')
  await expect(otherDevice).toHaveURL(/welcome/)

  await press('End tandem with Ben')
  await page.getByLabel('What happened?').fill('No time this term.')
  await press('End tandem')
  await expect(partner.getByText(/tandem has ended/)).toBeVisible()

  await press('Delete account')
  await page.getByLabel('Your password').fill('another long password')
  await press('Delete my account for good')
  await expect(page.getByText('Your account is deleted.')).toBeVisible()
  await expect(page).toHaveURL(/welcome/)
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/Ana|Bonjour/)
  await expect(partner.getByText('Deleted user').first()).toBeVisible()
  await expect(partner.getByText('Bonjour Ben')).toBeVisible()
})

test('a coordinator changes the password that the command gave them', async ({ server, openApp }) => {
  const coordinator = await server.coordinator(await server.university())
  const page = await openApp(coordinator, '/coordinator')

  await page.getByRole('button', { name: 'Change password' }).click()
  await page.getByLabel('Current password').fill(PASSWORD)
  await page.getByLabel('New password', { exact: true }).fill('another long password')
  await page.keyboard.press('Enter')

  await expect(page.getByText('Your password is changed.')).toBeVisible()
  const { account } = await server.apiFor().signIn({ email: coordinator.email, password: 'another long password' })
  expect(account.id).toBe(coordinator.id)
})

test('a learner downloads their data, with no token in the URL', async ({ server, openApp }) => {
  const { ana, tandem } = await server.pair()
  await (await ana.connect()).say(tandem, 'Bonjour')
  const page = await openApp(ana, '/settings')
  const row = page.getByRole('button', { name: /^Download my data/ })
  await expect(row).toBeVisible()
  await page.context().setOffline(true)
  await row.click()
  await expect(page.getByText('Your data could not be downloaded').first()).toBeVisible()

  await page.context().setOffline(false)
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.waitForRequest(`${server.url}/api/v1/me/data`),
    row.click(),
  ])
  expect(download.suggestedFilename()).toBe('tandem-data.zip')
  const files = unzipSync(await readFile(await download.path()))
  expect(JSON.parse(strFromU8(files['messages.json']))).toMatchObject([{ body: 'Bonjour' }])
})
