import { campusOn } from '../backend/test/events/campus'
import { frenchSpeaker } from '../backend/test/matching/helpers'
import { PASSWORD } from '../backend/test/helpers/people'
import { judge, publishSheet, sheetFields, writeSheet } from '../backend/test/helpers/sheets'
import { expect, test, untilReadyForOffline } from './helpers/fixtures'
import { button } from './helpers/locators'

// Sooner than a screen asks again by itself.
const AT_ONCE = { timeout: 8000 }
const BY_ITSELF = { timeout: 30_000 }

async function leaveAndReturn(page) {
  for (const value of ['hidden', 'visible'])
    await page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true })
      document.dispatchEvent(new Event('visibilitychange', { bubbles: true }))
    }, value)
}

async function pullDown(page) {
  const browser = await page.context().newCDPSession(page)
  const touch = (type, y?) => browser.send('Input.dispatchTouchEvent', { type, touchPoints: y ? [{ x: 8, y }] : [] })
  await touch('touchStart', 300)
  for (const y of [340, 400, 460]) await touch('touchMove', y)
  await expect(page.getByRole('progressbar')).toBeVisible()
  await touch('touchEnd')
}

test('screens that are left open follow a freed place, an approved speaker and a partner’s mode', async ({
  server,
  openApp,
}) => {
  const { learner, coordinator, publish } = await campusOn(server)
  const [ana, ben] = [await learner(), await learner(frenchSpeaker)]
  await server.tandem(ana, ben)
  const event = await publish({ capacity: 1 })
  await ben.api.registerForEvent(event)
  const uma = await learner({ targetLanguages: ['ko'] })

  const fullEvent = await openApp(ana, `/events/${event.eventId}`)
  await expect(button(fullEvent, 'Full')).toBeDisabled()
  const waiting = await openApp(uma)
  await expect(waiting.getByText('no native speaker of Korean')).toBeVisible()
  const matched = await openApp(ana)
  await expect(matched.getByText('In person or online')).toBeVisible()

  await ben.api.cancelRegistration(event)
  await ben.api.editProfile({ mode: 'online' })
  const speaker = await learner({ status: 'pending', nativeLanguages: ['ko'], targetLanguages: ['en'] })
  await coordinator.api.decideOnLearners({ learnerIds: [speaker.id], decision: 'approve' })

  await expect(matched.getByText('Online', { exact: true })).toBeVisible()
  await expect(button(fullEvent, 'Register')).toBeEnabled(BY_ITSELF)
  await expect(waiting.getByText('One student could suit you')).toBeVisible(BY_ITSELF)
})

test('a list is current after going back to it, after the app returns to the front, and after a pull', async ({
  server,
  openApp,
}) => {
  const { learner, coordinator } = await campusOn(server)
  const [reader, author] = [await learner(), await learner()]
  const approve = (title) => publishSheet(author, coordinator, { title })
  await approve('First sheet')
  const page = await openApp(reader, '/sheets', { hasTouch: true })

  await page.getByText('First sheet').click()
  await expect(page.getByText('Sell each other')).toBeVisible()
  await approve('Second sheet')
  await button(page, 'Back').click()
  await expect(page.getByText('Second sheet')).toBeVisible(AT_ONCE)

  await approve('Third sheet')
  await leaveAndReturn(page)
  await expect(page.getByText('Third sheet')).toBeVisible(AT_ONCE)

  await approve('Fourth sheet')
  await pullDown(page)
  await expect(page.getByText('Fourth sheet')).toBeVisible(AT_ONCE)
})

test('a coordinator reopens a sheet in its new version, and sees that an open learner has gone', async ({
  server,
  openApp,
}) => {
  const { learner, coordinator } = await campusOn(server)
  const author = await learner({ displayName: 'Ana Author' })
  const sheet = await writeSheet(author, { title: 'Market', body: 'The old text' })
  await writeSheet(author, { title: 'Station', body: 'Another sheet' })
  await judge(coordinator, await writeSheet(author))
  const desk = await openApp(coordinator, `/coordinator/sheets?sheet=${sheet.id}`)
  await expect(desk.getByText('The old text')).toBeVisible()
  await desk.getByText('Station').click()
  await expect(desk.getByText('Another sheet')).toBeVisible()
  await author.api.saveSheet({ sheetId: sheet.id, ...sheetFields({ title: 'Market', body: 'The new text' }) })
  await desk.getByText('Market', { exact: true }).click()
  await expect(desk.getByText('The new text')).toBeVisible()

  await desk.goto(`/coordinator/learners?learner=${author.id}`)
  await expect(desk.getByRole('heading', { name: 'Ana Author' })).toBeVisible()
  await author.api.deleteAccount({ password: PASSWORD })
  await expect(desk.getByText('This is no longer here')).toBeVisible()
  await expect(desk.getByText('Ana Author')).toHaveCount(0)
  await expect(button(desk, 'Try again')).toHaveCount(0)
})

test('the saved app opens on a network that never answers', async ({ server, openApp }) => {
  const { ana } = await server.pair()
  const page = await openApp(ana)
  await untilReadyForOffline(page)
  await server.whileFrozen(async () => {
    await page.reload({ timeout: 15_000 })
    await expect(page.getByRole('tab', { name: 'Support' })).toBeVisible()
  })
})
