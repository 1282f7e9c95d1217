import { PASSWORD } from '../backend/test/helpers/people'
import { expect, PHONE, test } from './helpers/fixtures'
import { button, inSheet, topSheet } from './helpers/locators'
import { enterAccount, signIn, signOut } from './helpers/sign-up'

const stored = (page) => page.evaluate(() => JSON.stringify(localStorage))

test('a block from the profile needs no report, and flags the address when it returns', async ({ server, openApp }) => {
  const { uniB, ana, ben, coordinatorB, tandem } = await server.pair()
  const phone = await openApp(ana, `/partner/${tandem.id}`, { viewport: PHONE })
  await button(phone, 'Block partner').click()
  await inSheet(phone, 'Block').click()
  await expect(phone.getByText('You have blocked this partner')).toBeVisible()
  await expect(button(phone, 'Block partner')).toBeHidden()

  await ben.api.deleteAccount({ password: PASSWORD })
  await server.learner(uniB, { displayName: 'Benoît', email: ben.email.replace('@', '+2@'), status: 'pending' })
  const desk = await openApp(coordinatorB, '/coordinator/learners?status=pending')
  await desk.getByRole('button', { name: /Blocked before/ }).click()
  await expect(desk.getByText('This address was blocked before')).toBeVisible()
  await button(desk, 'Approve').click()
  await expect(topSheet(desk)).toContainText('although blocked before')
})

test('a deleted account goes from a device that is open, and from one that was offline', async ({
  server,
  openApp,
}) => {
  const { ana } = await server.pair()
  const [open, away] = [await openApp(await server.person(ana.id)), await openApp(await server.person(ana.id))]
  for (const page of [open, away]) await expect.poll(() => stored(page)).toContain('Ben')
  await away.context().setOffline(true)

  await ana.api.deleteAccount({ password: PASSWORD })
  await expect.poll(() => stored(open)).not.toContain(ana.id)
  await expect(open.getByText('Your session has ended')).toBeHidden()
  await away.context().setOffline(false)
  await expect.poll(() => stored(away)).not.toContain(ana.id)
})

test("a device that has signed in before gets past others' wrong passwords", async ({ server, openApp }) => {
  const { ana } = await server.pair()
  const page = await openApp()
  await signIn(page, ana.email)
  await signOut(page)
  const guess = () =>
    server
      .apiFor()
      .signIn({ email: ana.email, password: 'a guess' })
      .catch(({ code }) => code)
  expect(await Promise.all(Array.from({ length: 11 }, guess))).toContain('rate_limited')

  await signIn(page, ana.email)
  await expect(page.getByRole('heading', { name: 'Hi, Ana' })).toBeVisible()
})

test('the password of an abandoned sign-up cannot be shown, and goes at Welcome', async ({ server, openApp }) => {
  const university = await server.university()
  const page = await openApp()
  await enterAccount(page, university, { name: 'Ana', email: `ana@${university.emailDomains[0]}` })
  await button(page, 'Back').click()
  await expect(page.getByLabel('Password', { exact: true })).toHaveValue(PASSWORD)
  await expect(button(page, 'Show password')).toBeHidden()
  await page.goBack()
  await button(page, 'Create account').click()
  await expect(page.getByLabel('Password', { exact: true })).toHaveValue('')
})
