import { freeAt } from '../backend/test/helpers/people'
import { expect, test } from './helpers/fixtures'

const frenchSpeaker = { displayName: 'Ben', nativeLanguages: ['fr'], targetLanguages: ['en'] }

test('approval, a match and its end all arrive live', async ({ server, openApp }) => {
  const university = await server.university()
  const coordinator = await server.coordinator(university)
  const ana = await server.learner(university, { status: 'pending' })
  const page = await openApp(ana)
  await expect(page.getByText('Pending approval')).toBeVisible()

  await coordinator.api.decideOnLearners({ learnerIds: [ana.id], decision: 'approve' })
  await expect(page.getByText('In queue')).toBeVisible()
  await expect(page.getByRole('tab')).toHaveCount(5)

  const tandem = await server.tandem(ana, await server.learner(university, frenchSpeaker))
  // That was written straight to the database, so no event announces it: the reconnect has to catch up.
  await server.restart()
  await expect(page.getByRole('heading', { name: 'Ben' })).toBeVisible()

  await coordinator.api.endTandems({ tandemIds: [tandem.id], note: 'For coordinators only' })
  await page.getByRole('button', { name: 'Look again' }).click()
  await expect(page.getByText("We're looking for your partner")).toBeVisible()

  await page.getByRole('button', { name: 'Notifications, 3 new' }).click()
  await expect(page.getByText('Your tandem with Ben has ended')).toBeVisible()
  const unread = page.getByRole('img', { name: 'New', exact: true })
  await page.getByText('Your tandem with Ben has ended').click()
  await expect(page.getByText('This tandem has ended')).toBeVisible()
  await page.getByRole('button', { name: 'Back' }).click()
  await expect(unread).toHaveCount(2)
  await page.getByRole('button', { name: 'Mark all as read' }).click()
  await expect(unread).toHaveCount(0)
})

test("a suspension closes the partner's profile at once and gives its reason", async ({ server, openApp }) => {
  const { ana, coordinatorA } = await server.pair()
  const page = await openApp(ana)
  await page.getByRole('button', { name: "Ben's profile" }).click()
  await expect(page.getByText('When you are both free')).toBeVisible()

  await coordinatorA.api.decideOnLearners({ learnerIds: [ana.id], decision: 'suspend', reason: 'Come and see us.' })
  await expect(page.getByText('Come and see us.')).toBeVisible()
  await expect(page.getByRole('tab')).toHaveText([/Home/, /Support/, /Me/])
})

test('a pending learner edits preferences by keyboard, and is asked before losing them', async ({
  server,
  openApp,
}) => {
  const ana = await server.learner(await server.university(), { status: 'pending' })
  const page = await openApp(ana)
  await page.getByRole('button', { name: 'Edit preferences' }).click()
  await page.getByLabel('About you').fill('I study botany.')
  await page.getByRole('checkbox', { name: 'Weekends' }).press('Space')
  await page.getByRole('button', { name: 'Back' }).click()
  await expect(page.getByRole('dialog', { name: 'Discard your changes?' })).toBeVisible()
  await page.keyboard.press('Escape')
  await page.getByRole('button', { name: 'Save' }).click()

  await expect(page.getByText('10 free times')).toBeVisible()
  await page.getByRole('switch', { name: 'Look for a partner in French' }).press('Space')
  await expect
    .poll(async () => (await ana.api.getMe()).profile)
    .toMatchObject({ bio: 'I study botany.', targets: [{ looking: false }] })
})

test("shared time is shown on the viewer's own clock", async ({ server, openApp }) => {
  // Neither zone has summer time. Monday 07–12 in Lagos is 15–20 in Tokyo, where the evening starts at 17.
  const lagos = await server.university({ timeZone: 'Africa/Lagos' })
  const tokyo = await server.university({ timeZone: 'Asia/Tokyo' })
  const ana = await server.learner(lagos, { availability: freeAt(0) })
  const ben = await server.learner(tokyo, { ...frenchSpeaker, availability: freeAt(2) })
  const path = `/partner/${(await server.tandem(ana, ben)).id}`

  await expect((await openApp(ana, path, { timezoneId: 'Africa/Lagos' })).getByText('Mon 09:00–12:00')).toBeVisible()
  await expect((await openApp(ben, path, { timezoneId: 'Asia/Tokyo' })).getByText('Mon 17:00–20:00')).toBeVisible()
})
