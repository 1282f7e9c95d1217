import { SeatRow } from '../backend/src/models/profile'
import { eventFields } from '../backend/test/helpers/events'
import { expect, test } from './helpers/fixtures'
import { threadOf } from './helpers/inbox'
import { button, field, inSheet } from './helpers/locators'

const question = (page) => page.getByText('Which version should stay?')

test('edits: preferences left open keep what another device changed, and ask about the same field', async ({
  server,
  openApp,
}) => {
  const ana = await server.learner(await server.university())
  const page = await openApp(ana, '/preferences')
  const bio = page.getByRole('textbox', { name: 'About you' })
  await bio.fill('I bake bread.')
  await ana.api.editProfile({ targetLanguages: ['fr', 'de'] })
  await button(page, 'Save').click()
  await expect(page).not.toHaveURL('/preferences')
  const { profile } = await ana.api.getMe()
  expect(profile).toMatchObject({ bio: 'I bake bread.', targets: [{ language: 'fr' }, { language: 'de' }] })

  await page.goto('/preferences')
  await bio.fill('I bake cakes.')
  await ana.api.editProfile({ bio: 'I study law.' })
  await button(page, 'Save').click()
  await expect(page.getByRole('dialog')).toContainText(/I study law.*I bake cakes/)
  await page.waitForTimeout(500)
  await button(page, 'Keep the saved version').click()
  await expect(page).not.toHaveURL('/preferences')
  expect((await ana.api.getMe()).profile.bio).toBe('I study law.')
})

test('edits: a tested level goes only after a question', async ({ server, openApp }) => {
  const ana = await server.learner(await server.university(), { targetLanguages: ['fr', 'de'] })
  await SeatRow.update({ levelSource: 'tested' }, { where: { userId: ana.id } })
  const page = await openApp(ana, '/level/fr')
  await button(page, "I'm a complete beginner").click()
  await expect(page.getByRole('dialog')).toContainText('You were placed at French B1.')
  await inSheet(page, 'Cancel').click()

  await page.goto('/preferences')
  await button(page, 'Remove German').click()
  await button(page, 'Save').click()
  await expect(page.getByRole('dialog')).toContainText('You were placed at German B1.')
  await page.waitForTimeout(500)
  await inSheet(page, 'Remove it').click()
  await expect(page).not.toHaveURL('/preferences')
  expect((await ana.api.getMe()).profile.targets).toMatchObject([{ language: 'fr', levelSource: 'tested' }])
})

test("edits: an event's old draft merges with a colleague's changes", async ({ server, openApp }) => {
  const { coordinatorA, uniA } = await server.pair()
  const { api } = await server.coordinator(uniA)
  const { id: eventId } = await api.createEvent(eventFields())
  const desk = await openApp(coordinatorA, `/coordinator/events?event=${eventId}`)
  await button(desk, 'Edit').click()
  await field(desk, 'Title').fill('Crêpe evening')
  await field(desk, 'Number of places').fill('12')
  await api.editEvent({ ...eventFields({ location: 'Main hall', capacity: 40 }), eventId })
  await desk.reload()
  await button(desk, 'Edit').click()
  await expect(field(desk, 'Title')).toHaveValue('Crêpe evening')
  await expect(field(desk, 'Where to meet')).toHaveValue('Main hall')

  await button(desk, 'Save').click()
  await expect(desk.getByText('“Number of places” was changed somewhere else')).toBeVisible()
  await desk.waitForTimeout(500)
  await button(desk, 'Keep the saved version').click()
  await expect(field(desk, 'Title')).toBeHidden()
  await expect
    .poll(() => api.getOrganisedEvent({ eventId }))
    .toMatchObject({ title: 'Crêpe evening', location: 'Main hall', capacity: 40 })
})

test('edits: two coordinators change one saved reply', async ({ server, openApp }) => {
  const { ana, coordinatorA, uniA } = await server.pair()
  const { api } = await server.coordinator(uniA)
  const { id: replyId } = await api.addSavedReply({ title: 'Exams', body: 'Take a break.' })
  const desk = await openApp(coordinatorA, threadOf(ana))
  await button(desk, 'Saved replies').click()
  await button(desk, 'Edit Exams').click()
  await field(desk, 'Text').fill('Meet less often.')
  await api.editSavedReply({ replyId, title: 'Exam weeks', body: 'Tell your partner.' })
  await button(desk, 'Save').click()
  await expect(question(desk)).toBeVisible()
  await button(desk, 'Replace it with mine').click()
  await expect
    .poll(() => api.listSavedReplies())
    .toMatchObject({ items: [{ title: 'Exam weeks', body: 'Meet less often.' }] })
})

test('edits: a new sheet whose reply was lost is no longer a draft', async ({ server, openApp }) => {
  const { ana } = await server.pair()
  const page = await openApp(ana, '/sheets')
  await page.route('**/api/v1/sheets/*', async (route) => {
    if (route.request().method() !== 'PUT') return route.fallback()
    await route.fetch()
    await route.abort()
  })
  await button(page, 'Create sheet').click()
  await field(page, 'Title').fill('At the market')
  await page.getByRole('checkbox', { name: 'Speaking' }).click()
  await field(page, 'Instructions').fill('Sell three things.')
  await button(page, 'Send to moderation').click()
  await expect(page.getByText('Pending moderation')).toBeVisible()
  await page.goBack()
  await expect(button(page, 'Create sheet')).toBeVisible()
})

test('edits: an applicant who is rejected leaves the selection', async ({ server, openApp }) => {
  const university = await server.university()
  const coordinator = await server.coordinator(university)
  for (const displayName of ['Ada', 'Bo', 'Cy']) await server.learner(university, { displayName, status: 'pending' })
  const desk = await openApp(coordinator, '/coordinator/learners?status=pending')
  for (const name of ['Ada', 'Bo', 'Cy']) await desk.getByRole('checkbox', { name: `Select ${name}` }).click()
  const [{ id }] = (await coordinator.api.listLearners({ search: 'Bo' })).items
  await coordinator.api.decideOnLearners({ learnerIds: [id], decision: 'reject', reason: 'Not enrolled.' })
  await expect(desk.getByText('2 selected')).toBeVisible()
})
