import { DAY_MS } from '@tandem/domain/common/values'
import { markRead } from '../../backend/src/services/conversations/reading-and-typing'
import { tandemChatRules } from '../../backend/src/services/tandems/chat'
import { callingDevice } from '../../backend/test/helpers/calls'
import { numbered, writeHistory } from '../../backend/test/helpers/history'
import { expect, test } from '../helpers/fixtures'
import { button, field } from '../helpers/locators'
import { bubble, bubbles, composer, log, openActions, send } from './screen'

const topOf = async (locator) => (await locator.boundingBox()).y
const scrollBy = (page, pixels: number) => log(page).evaluate((element, by) => element.scrollBy(0, by), pixels)
const jumpButton = (page, name = 'Jump to the latest') => page.getByRole('button', { name })
const readSeqOf = async ({ api }, { id }) => (await api.listMessages({ conversationId: id })).conversation.readSeq

async function readChat(server, count: number) {
  const people = await server.pair()
  await writeHistory(people.tandem, [people.ana, people.ben], numbered(count), Date.now() - DAY_MS)
  await markRead(people.ana.actor, people.tandem.id, count, [tandemChatRules])
  return people
}

test('history loads upward without a jump, all the way to the start', async ({ server, openApp }) => {
  const { ana, tandem } = await readChat(server, 400)
  const page = await openApp(ana, `/chat/${tandem.id}`)
  let release
  const released = new Promise((resolve) => (release = resolve))
  await page.route(/beforeSeq/, (route) => released.then(() => route.continue()))
  await expect(bubble(page, 'Message 400')).toBeInViewport()

  const scrollUpTo = (text: string) =>
    expect(async () => {
      await scrollBy(page, -100_000)
      await expect(bubble(page, text)).toBeInViewport({ timeout: 100 })
    }).toPass({ intervals: [0] })
  await scrollUpTo('Message 351')
  const before = await topOf(bubble(page, 'Message 351'))
  release()
  await expect(bubble(page, 'Message 350')).toBeAttached()
  expect(await topOf(bubble(page, 'Message 351'))).toBeCloseTo(before, 0)

  await scrollUpTo('Message 1')
  await expect(log(page).getByText('Yesterday')).toBeVisible()
  expect(await bubbles(page).count()).toBeLessThan(150)
  await expect(async () => {
    await scrollBy(page, 100_000)
    await expect(bubble(page, 'Message 400')).toBeInViewport({ timeout: 100 })
  }).toPass({ intervals: [0] })
})

test('an arriving message is followed at the end, and never pulls a reader away', async ({ server, openApp }) => {
  const { ana, ben, tandem } = await readChat(server, 60)
  const bens = await ben.connect()
  const page = await openApp(ana, `/chat/${tandem.id}`)
  await expect(bubble(page, 'Message 60')).toBeInViewport()
  await bens.say(tandem, 'Followed')
  await expect(bubble(page, 'Followed')).toBeInViewport()

  await log(page).hover()
  await page.mouse.wheel(0, -300)
  await expect(jumpButton(page)).toBeVisible()
  await bubble(page, 'Message 48').hover()
  const before = await topOf(bubble(page, 'Message 48'))
  await bens.say(tandem, 'Waiting below')
  await expect(jumpButton(page, 'Jump to the latest, 1 new')).toBeVisible()
  expect(await topOf(bubble(page, 'Message 48'))).toBeCloseTo(before, 0)

  await jumpButton(page).click()
  await expect(bubble(page, 'Waiting below')).toBeInViewport()
  await expect(log(page).getByText('New messages')).toBeInViewport()
  await expect.poll(() => bens.received('conversation:read').at(-1)?.readSeq).toBe(62)

  await scrollBy(page, -600)
  await send(page, 'Mine')
  await expect(bubble(page, 'Mine')).toBeInViewport()
  await expect(log(page).getByText('New messages')).toHaveCount(0)
})

test('correcting the first of many unread messages reads only those that were on screen', async ({
  server,
  openApp,
}) => {
  const { ana, ben, tandem } = await server.pair()
  await writeHistory(tandem, [ben], numbered(40))
  const bens = await ben.connect()
  const page = await openApp(ana, `/chat/${tandem.id}`)
  await openActions(page, 'Message 1”')
  await button(page, 'Correct').click()
  await field(page, 'How you would say it').fill('Message one')
  await button(page, 'Send correction').click()
  await expect.poll(() => bens.received('message:new')).toHaveLength(1)
  await expect.poll(() => readSeqOf(ana, tandem)).toBeGreaterThan(0)

  const readSeq = await readSeqOf(ana, tandem)
  await expect(bubble(page, 'Message 1').first()).toBeInViewport()
  await expect(bubble(page, `Message ${readSeq}`)).toBeInViewport()
  await expect(jumpButton(page, `Jump to the latest, ${40 - readSeq} new`)).toBeVisible()
  await scrollBy(page, 200)
  await expect.poll(() => readSeqOf(ana, tandem)).toBeGreaterThan(readSeq)
  await expect(bubble(page, `Message ${await readSeqOf(ana, tandem)}`)).toBeInViewport()
})

test('messages that arrive under the call screen show there, and stay unread', async ({ server, openApp }) => {
  const { ana, ben, tandem } = await readChat(server, 2)
  const page = await openApp(ana, `/chat/${tandem.id}`, { permissions: ['camera', 'microphone'] })
  await expect(bubbles(page)).toHaveCount(2)
  const bens = await callingDevice(ben)
  await bens.ring(tandem)
  await button(page, 'Accept').click()
  await expect(button(page, 'Hang up')).toBeVisible()
  const call = page.getByRole('dialog', { name: 'Video call' })
  await bens.say(tandem, 'It is spelt écureuil')
  await expect(call).toContainText(/1 new message.*écureuil/)
  for (const body of numbered(20, 'A word\non two lines')) await bens.say(tandem, body)
  await expect(call).toContainText('21 new messages')
  expect(await readSeqOf(ana, tandem)).toBe(2)

  await button(page, 'Open chat').click()
  await expect.poll(() => readSeqOf(ana, tandem)).toBeGreaterThan(2)
  await expect(bubble(page, 'It is spelt écureuil')).toBeInViewport()
  expect(await readSeqOf(ana, tandem)).toBeLessThan(23)
})

test('the last message and the composer stay in view when a keyboard takes half the screen', async ({
  server,
  openApp,
}) => {
  const { ana, tandem } = await readChat(server, 60)
  const page = await openApp(ana, `/chat/${tandem.id}`)
  await composer(page).fill('one\ntwo\nthree')
  await page.setViewportSize({ width: 390, height: 420 })
  await expect(composer(page)).toBeInViewport({ ratio: 1 })
  await expect(bubble(page, 'Message 60')).toBeInViewport({ ratio: 1 })
})

test('receive 5, read them, receive 1: the badge says 1 on both devices', async ({ server, openApp }) => {
  const { ana, ben, tandem } = await server.pair()
  const bens = await ben.connect()
  const devices = [await openApp(ana, '/chat'), await openApp(ana, '/chat')]
  const expectTabs = (name: string) =>
    Promise.all(devices.map((page) => expect(page.getByRole('tab', { name, exact: true })).toBeVisible()))
  for (const body of numbered(5)) await bens.say(tandem, body)
  await expectTabs('Chat, 5 new')

  await devices[0].getByRole('button', { name: /^Ben/ }).click()
  await expect(bubbles(devices[0])).toHaveCount(5)
  await devices[0].getByRole('button', { name: 'Back' }).click()
  await expectTabs('Chat')
  await bens.say(tandem, 'One more')
  await expectTabs('Chat, 1 new')
})

test("the header gives the partner's time where it differs, and leads to their profile", async ({
  server,
  openApp,
}) => {
  const { ana, tandem } = await server.pair()
  const atHome = await openApp(ana, `/chat/${tandem.id}`)
  await expect(atHome.getByRole('link', { name: /^Ben/ })).toContainText('French and English')
  const inTokyo = await openApp(ana, `/chat/${tandem.id}`, { timezoneId: 'Asia/Tokyo' })
  await inTokyo.getByRole('link', { name: /^Ben, It's \d\d:\d\d there/ }).click()
  await inTokyo.waitForURL(`/partner/${tandem.id}`)
})
