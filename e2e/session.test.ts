import { resetCodeFor } from '../backend/src/services/accounts/reset-codes'
import { expect, test, untilReadyForOffline } from './helpers/fixtures'
import { signIn, signOut } from './helpers/sign-up'

const greeting = (page) => page.getByRole('heading', { name: 'Hi, Ana' })
const partnerCard = (page) => page.getByRole('heading', { name: 'Ben' })
const storedKeys = (page, person) =>
  page.evaluate((id) => Object.keys(localStorage).filter((key) => key.includes(id)), person.id)

const untilSaved = (page, person) =>
  expect
    .poll(() => page.evaluate((id) => localStorage.getItem(`account:${id}:reads`) ?? '', person.id))
    .toContain('Ben')

test('the app asks no other host for anything', async ({ server, openApp }) => {
  const { ana } = await server.pair()
  const page = await openApp(ana)
  const hosts = new Set()
  page.context().on('request', (request) => hosts.add(new URL(request.url()).host))
  page.on('websocket', (socket) => hosts.add(new URL(socket.url()).host))
  // The security policy would stop such a request before it could be seen.
  const blocked = []
  page.on('console', (message) => message.text().includes('Content Security Policy') && blocked.push(message.text()))
  await page.reload()
  await expect(partnerCard(page)).toBeVisible()
  for (const name of ['Chat', 'Learn', 'Me']) await page.getByRole('tab', { name, exact: true }).click()
  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible()

  expect([...hosts]).toEqual([new URL(server.url).host])
  expect(blocked).toEqual([])
})

test('a slow read shows a spinner, and is tried again after its timeout', async ({ server, openApp }) => {
  const university = await server.university()
  const page = await openApp()
  await page.route('**/api/v1/universities*', () => undefined, { times: 1 })
  await page.reload()
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible()
  await expect(page.getByRole('radio', { name: university.name })).toBeVisible({ timeout: 60_000 })
})

test("a 403 shows the server's message and keeps what was typed", async ({ server, openApp }) => {
  const { ana } = await server.pair()
  const page = await openApp(ana, '/preferences')
  const error = { code: 'forbidden', message: 'Profiles are closed for the summer.' }
  await page.route('**/api/v1/me/profile', (route) => route.fulfill({ status: 403, json: { error } }))
  await page.getByLabel('About you').fill('I study botany.')
  await page.getByRole('button', { name: 'Save' }).click()
  await expect(page.getByRole('alert')).toContainText(error.message)
  await expect(page.getByLabel('About you')).toHaveValue('I study botany.')
})

test("a 401 returns to Welcome and keeps the account's stored work", async ({ server, openApp }) => {
  const { ana } = await server.pair()
  const page = await openApp(ana)
  await untilSaved(page, ana)
  const { code } = await resetCodeFor(ana.email)
  await server.apiFor().resetPassword({ email: ana.email, code, password: 'another long password' })

  await expect(page.getByText('Your session has ended')).toBeVisible()
  expect(await storedKeys(page, ana)).not.toEqual([])
  await signIn(page, ana.email, 'another long password')
  await expect(partnerCard(page)).toBeVisible()
})

test('signing out wipes the account from every tab, and the next account sees none of it', async ({
  server,
  openApp,
}) => {
  const { ana, uniA } = await server.pair()
  const zoe = await server.learner(uniA, { displayName: 'Zoe' })
  const page = await openApp(ana)
  const otherTab = await page.context().newPage()
  await otherTab.goto('/')
  await expect(partnerCard(otherTab)).toBeVisible()
  await untilSaved(page, ana)

  await signOut(page)
  await expect(otherTab).toHaveURL(/welcome/)
  await signIn(page, zoe.email)
  await expect(page.getByText("We're looking for your partner")).toBeVisible()
  await expect(otherTab.getByRole('heading', { name: 'Hi, Zoe' })).toBeVisible()
  await expect(partnerCard(page)).toBeHidden()
  expect(await storedKeys(page, ana)).toEqual([])
})

test('with no connection the app opens signed in, and catches up afterwards', async ({ server, openApp }) => {
  const { ana, ben, tandem } = await server.pair()
  const page = await openApp(ana)
  await untilSaved(page, ana)
  await untilReadyForOffline(page)
  await page.context().setOffline(true)
  await page.reload()
  await expect(partnerCard(page)).toBeVisible()
  await expect(page.getByText("You're offline").first()).toBeVisible()

  await (await ben.connect()).say(tandem, 'Salut !')
  await page.context().setOffline(false)
  await expect(page.getByRole('button', { name: 'Message, 1 new' })).toBeVisible()
  await expect(page.getByText("You're offline")).toBeHidden()
})

test("a proxy's error page at start-up signs nobody out", async ({ server, openApp }) => {
  const { ana } = await server.pair()
  const page = await openApp(ana)
  await untilSaved(page, ana)
  await page.route('**/api/**', (route) => route.fulfill({ status: 401, body: 'Log in to the campus network' }))
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close())
  await page.reload()
  await expect(page.getByText("You're offline").first()).toBeVisible()
  await expect(greeting(page)).toBeVisible()
  await expect(partnerCard(page)).toBeVisible()
})

test("an address meant for someone else leads to the user's own start", async ({ server, openApp }) => {
  const { uniA, coordinatorA, tandem } = await server.pair()
  await expect(await openApp(undefined, '/me')).toHaveURL(/welcome$/)
  await expect(await openApp(coordinatorA, '/me')).toHaveURL(/coordinator/)
  const page = await openApp(await server.learner(uniA, { status: 'pending' }))
  for (const path of ['/coordinator/notifications', `/partner/${tandem.id}`, '/chat', '/sign-in']) {
    await page.goto(path)
    await expect(page.getByText('Pending approval')).toBeVisible()
  }
})
