import { randomUUID } from 'node:crypto'
import { expect, test } from './helpers/fixtures'
import { button } from './helpers/locators'

const announced = (page, text) => page.locator('[aria-live=polite]').getByLabel(text, { exact: true })

test('a match, a reply and a correction are each announced as what they are', async ({ server, openApp }) => {
  const university = await server.university()
  const coordinator = await server.coordinator(university)
  const ana = await server.learner(university, { status: 'pending' })
  const ben = await server.learner(university, { displayName: 'Ben', nativeLanguages: ['fr'], targetLanguages: ['en'] })
  const page = await openApp(ana)
  await coordinator.api.decideOnLearners({ learnerIds: [ana.id], decision: 'approve' })
  await expect(button(page, 'Notifications, 1 new')).toBeVisible()

  const pair = { learnerId: ana.id, language: 'fr', partnerId: ben.id, partnerLanguage: 'en' }
  const { tandemId } = await coordinator.api.pairByHand(pair)
  await expect(announced(page, 'You are matched! Say hello to Ben')).toHaveCount(1)
  await (await coordinator.connect()).sayInSupport('Welcome!', ana)
  await expect(announced(page, 'Your coordinator has written to you')).toHaveCount(1)

  const { seq } = await (await ana.connect()).say({ id: tandemId }, 'J’ai allé')
  await button(page, 'Message').click()
  await expect(page.getByRole('log')).toContainText('J’ai allé')
  const correction = { tandemId, clientId: randomUUID(), body: 'Je suis allée', correction: { ofSeq: seq } }
  await (await ben.connect()).send('message:send', correction)
  await expect(announced(page, 'Ben corrected “J’ai allé” to “Je suis allée”')).toHaveCount(1)
  await expect(announced(page, 'New message from Ben')).toHaveCount(0)
})

test('the bars give way to the messages at 200% and at 400%', async ({ server, openApp }) => {
  const ana = await server.learner(await server.university())
  await (await ana.connect()).sayInSupport('When will I be matched?')
  const page = await openApp(ana, '/support')
  for (const viewport of [
    { width: 640, height: 300 },
    { width: 320, height: 150 },
  ]) {
    await page.setViewportSize(viewport)
    await expect.poll(async () => (await page.getByRole('log').boundingBox()).height / viewport.height).toBeLessThan(1)
    await expect
      .poll(async () => (await page.getByRole('log').boundingBox()).height)
      .toBeGreaterThan(viewport.height * 0.48)
    for (const control of [
      page.getByRole('textbox'),
      page.getByRole('tab', { name: 'Me', exact: true }),
      button(page, /coordinator/),
    ]) {
      await control.scrollIntoViewIfNeeded()
      await expect(control).toBeInViewport({ ratio: 0.9 })
    }
  }
})

test("at 200% a coordinator's bars scroll away from the messages", async ({ server, openApp }) => {
  const { ana, coordinatorA } = await server.pair()
  await (await ana.connect()).sayInSupport('Can I change partners?')
  const viewport = { width: 640, height: 300 }
  const page = await openApp(coordinatorA, `/coordinator/support?learner=${ana.id}`, { viewport })
  await expect.poll(async () => (await page.getByRole('log').boundingBox()).height).toBeGreaterThan(140)
  await page.getByRole('textbox').scrollIntoViewIfNeeded()
  await expect(page.getByRole('textbox')).toBeInViewport({ ratio: 0.9 })
})

test('in forced colours a switch shows its state, and a chosen mood stands out', async ({ server, openApp }) => {
  const page = await openApp(await server.learner(await server.university()), '/settings', { forcedColors: 'active' })
  async function expectToChangeLook(control) {
    const wasChecked = await control.isChecked()
    const before = await control.screenshot()
    await control.dispatchEvent('click')
    await expect(control).toBeChecked({ checked: !wasChecked })
    await expect(control).toBeEnabled()
    expect.soft(before.equals(await control.screenshot())).toBe(false)
  }
  await expectToChangeLook(page.getByRole('switch').first())
  await page.goto('/journal/write')
  await expectToChangeLook(page.getByRole('radio').first())
})
