import AxeBuilder from '@axe-core/playwright'
import { DAY_MS, HOUR_MS } from '@tandem/domain/common/values'
import { expect, PHONE, test } from './helpers/fixtures'
import { bubbles, contextOf, noteField, replyField, row, rows, send, tab, threadOf, writeAt } from './helpers/inbox'
import { button } from './helpers/locators'

test('support: two coordinators see each other type, and a crossed reply is stopped once', async ({
  server,
  openApp,
}) => {
  const { uniA, ana, coordinatorA } = await server.pair()
  const learner = await ana.connect()
  await learner.sayInSupport('Can you help?')
  const carla = await openApp(coordinatorA, threadOf(ana))
  const emil = await openApp(await server.coordinator(uniA, { displayName: 'Emil' }), threadOf(ana))
  await expect(bubbles(emil)).toHaveCount(1)

  await replyField(carla).fill('Of course')
  await expect(emil.getByRole('log').getByText('Carla is typing…')).toBeVisible()
  await send(replyField(emil), 'I am on it')
  await expect(bubbles(carla)).toHaveCount(2)
  await replyField(carla).press('Enter')
  await expect(carla.getByText('Emil replied while you were writing')).toBeVisible()
  await expect(replyField(carla)).toHaveValue('Of course')
  await replyField(carla).press('Enter')
  await expect(bubbles(emil)).toContainText(['Can you help?', 'I am on it', 'Of course'])
  await expect(button(carla, 'Coordinator: Emil. Hand over')).toBeVisible()

  await replyField(carla).fill('One more thing')
  await learner.sayInSupport('Never mind')
  await expect(bubbles(carla)).toHaveCount(4)
  await replyField(carla).press('Enter')
  await expect(carla.getByText('Ana wrote again while you were writing')).toBeVisible()

  await button(emil, 'Resolve').click()
  await expect(button(carla, 'Reopen')).toBeVisible()
  await learner.sayInSupport('Actually, wait')
  for (const page of [carla, emil]) await expect(row(page, 'Ana')).toContainText('Actually, wait')
})

test('support: a reply queued offline is stopped if it crossed with another message', async ({ server, openApp }) => {
  const { ana, coordinatorA } = await server.pair()
  const learner = await ana.connect()
  await learner.sayInSupport('Can you help?')
  const desk = await openApp(coordinatorA, threadOf(ana))
  await expect(bubbles(desk)).toHaveCount(1)

  await desk.context().setOffline(true)
  await expect(desk.getByText("You're offline")).toBeVisible()
  await send(replyField(desk), 'Of course')
  await learner.sayInSupport('Never mind')
  await desk.context().setOffline(false)
  await expect(desk.getByText('Another message arrived before this reply went')).toBeVisible()
  await expect(bubbles(desk)).toContainText(['Can you help?', 'Never mind', 'Of course'])
  expect(learner.received('support:new')).toEqual([])

  await button(desk, /Of course/).click()
  await button(desk, 'Send again').click()
  await expect.poll(() => learner.received('support:new')).toMatchObject([{ body: 'Of course' }])
  await expect(bubbles(desk)).toHaveCount(3)
})

test('support: a search hit opens its thread at that message, however far back', async ({ server, openApp }) => {
  const { ana, coordinatorA } = await server.pair()
  for (let n = 1; n <= 160; n++) await writeAt(Date.now() - DAY_MS, ana, n === 20 ? 'About my visa' : `Message ${n}`)
  await (await coordinatorA.connect()).send('conversation:read', { conversationId: ana.id, seq: 160 })
  const desk = await openApp(coordinatorA, threadOf(ana))
  await expect(bubbles(desk).filter({ hasText: 'Message 160' })).toBeInViewport()

  await desk.getByRole('textbox', { name: /^Search/ }).fill('visa')
  await rows(desk).filter({ hasText: 'About my visa' }).click()
  await expect(bubbles(desk).filter({ hasText: 'About my visa' })).toBeInViewport()
  await send(replyField(desk), 'Found it')
  await expect(bubbles(desk).filter({ hasText: 'Found it' })).toBeInViewport()
})

test('support: the queue keeps its order, is searched, and is worked by keyboard', async ({ server, openApp }) => {
  const university = await server.university()
  const carla = await server.coordinator(university)
  const jose = await server.learner(university, { displayName: 'José' })
  const lei = await server.learner(university, { displayName: '李雷' })
  await writeAt(Date.now() - 3 * DAY_MS, jose, 'Listening tips for the café?')
  await writeAt(Date.now() - 2 * HOUR_MS, lei, 'Hello')
  const desk = await openApp(carla, '/coordinator')
  await expect(desk.getByRole('link', { name: /Longest wait.*3 days/ })).toBeVisible()
  await desk.getByRole('link', { name: /Threads waiting.*2/ }).click()
  await expect(rows(desk)).toContainText(['José', '李雷'])
  await (await jose.connect()).sayInSupport('Hello again')
  await expect(rows(desk)).toContainText([/José.*3 days.*Hello again/, /李雷/])

  await desk.keyboard.press('j')
  await expect(contextOf(desk, 'José')).toBeVisible()
  await expect(bubbles(desk)).toHaveCount(2)
  expect((await new AxeBuilder({ page: desk }).analyze()).violations).toEqual([])
  await desk.keyboard.press('1')
  await expect(replyField(desk)).toBeFocused()
  await desk.keyboard.press('Enter')
  await expect(rows(desk)).toHaveCount(1)
  await desk.keyboard.press('Escape')
  await desk.keyboard.press('e')
  await expect(tab(desk, 'Resolved, 1')).toBeVisible()
  await desk.keyboard.press('j')
  await expect(contextOf(desk, '李雷')).toBeVisible()

  await desk.keyboard.press('/')
  await desk.keyboard.type('CAFE')
  await expect(rows(desk)).toContainText([/José.*Listening tips for the café\?/])
  await desk.keyboard.press('Escape')
  await desk.keyboard.press('?')
  await desk.getByRole('switch', { name: 'Single-key shortcuts' }).click()
  await button(desk, 'Close').click()
  await desk.keyboard.press('n')
  await expect(tab(desk, 'Reply')).toHaveAttribute('aria-selected', 'true')
})

test('support: reply and note keep their own drafts, and advice spares what was typed', async ({ server, openApp }) => {
  const { ana, coordinatorA } = await server.pair()
  const desk = await openApp(coordinatorA, threadOf(ana))
  await replyField(desk).fill('My own words')
  await tab(desk, 'Note').click()
  await send(noteField(desk), 'First note')
  await expect(desk.getByRole('note')).toContainText('First note')
  await expect(tab(desk, 'Note')).toHaveAttribute('aria-selected', 'true')

  await desk.context().setOffline(true)
  await noteField(desk).fill('Second note')
  await noteField(desk).press('Enter')
  await expect(noteField(desk)).toHaveAttribute('aria-invalid', 'true')
  await desk.context().setOffline(false)
  await desk.reload()

  await expect(replyField(desk)).toHaveValue('My own words')
  await button(desk, 'Advice').click()
  await desk.getByRole('dialog').getByRole('button', { name: /Ana/ }).first().click()
  await expect(replyField(desk)).toHaveValue(/^My own words\n\n.*Ana/)
  await expect(replyField(desk)).toBeFocused()
  await tab(desk, /^Note/).click()
  await expect(noteField(desk)).toHaveValue('Second note')

  await button(desk, 'Delete note').click()
  await button(desk, 'Delete').click()
  await expect(desk.getByRole('note')).toBeHidden()
})

test("support: a follow-up date outlasts the learner's thanks, and brings the thread back", async ({
  server,
  openApp,
}) => {
  const { ana, coordinatorA } = await server.pair()
  const desk = await openApp(coordinatorA, threadOf(ana))
  await send(replyField(desk), 'Try it for a week')
  await button(desk, 'Follow up').click()
  await button(desk, 'In 7 days').click()
  await expect(button(desk, /^Follow up \d/)).toBeVisible()
  await (await ana.connect()).sayInSupport('Thanks!')
  await expect(row(desk, 'Ana')).toContainText('Thanks!')

  await button(desk, /^Follow up \d/).click()
  await desk.getByLabel('Another day').fill('2020-01-01')
  await button(desk, 'Set date').click()
  await expect(desk.getByRole('dialog').getByRole('alert')).toBeVisible()
  const { today } = await coordinatorA.api.getSupportThread({ learnerId: ana.id })
  await desk.getByLabel('Another day').fill(today)
  await button(desk, 'Set date').click()
  await tab(desk, 'Follow-up due, 1').click()
  await expect(row(desk, 'Ana')).toContainText('Follow-up due')
})

test('support: on a phone the panes come one at a time, and the context is a sheet', async ({ server, openApp }) => {
  const { ana, coordinatorA } = await server.pair()
  await (await ana.connect()).sayInSupport('Hello')
  const phone = await openApp(coordinatorA, '/coordinator/support', { viewport: PHONE })
  await row(phone, 'Ana').click()
  await expect(row(phone, 'Ana')).toBeHidden()
  await button(phone, 'Context').click()
  await expect(phone.getByRole('dialog', { name: 'About Ana' })).toContainText('Ben')
  await button(phone, 'Close').click()

  await button(phone, 'Resolve').click()
  await expect(phone.getByText('Nobody is waiting')).toBeVisible()
  await button(phone, 'Undo').click()
  await expect(row(phone, 'Ana')).toBeVisible()
})

test("support: a link to another university's learner shows an error and a way back", async ({ server, openApp }) => {
  const { ben, coordinatorA } = await server.pair()
  const phone = await openApp(coordinatorA, threadOf(ben), { viewport: PHONE })
  await expect(phone.getByText('This is no longer here')).toBeVisible()
  await button(phone, 'Back').click()
  await expect(phone.getByText('Nobody is waiting')).toBeVisible()
})
