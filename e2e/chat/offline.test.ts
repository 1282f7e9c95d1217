import { storedItems } from '../../backend/test/notebook/items'
import { numbered, storedMessages, writeHistory } from '../../backend/test/helpers/history'
import { expect, test, untilReadyForOffline } from '../helpers/fixtures'
import { button, field } from '../helpers/locators'
import { storeSession } from '../helpers/session'
import { bubble, bubbles, composer, log, openActions, savedOnDevice, send } from './screen'

test('acceptance 6: a message sent offline shows as queued, and is delivered once', async ({ server, openApp }) => {
  const { ana, ben } = await server.pair()
  const [anas, bens] = [await openApp(ana), await openApp(ben)]
  for (const [page, partner] of [
    [anas, 'Ben'],
    [bens, 'Ana'],
  ]) {
    await page.getByRole('tab', { name: 'Chat' }).click()
    await page.getByRole('button', { name: new RegExp(`^${partner}.*Say hello`) }).click()
    await expect(page.getByText(`Say hello to ${partner}`)).toBeVisible()
  }

  await anas.context().setOffline(true)
  await composer(anas).fill('On se voit demain ?')
  await anas.getByRole('button', { name: 'Send', exact: true }).click()
  await expect(bubbles(anas)).toHaveText([/On se voit demain \?.*Queued/])
  await expect(bubbles(bens)).toHaveCount(0)

  await anas.context().setOffline(false)
  await expect(bubbles(anas).getByRole('img', { name: 'Read' })).toBeVisible()
  await send(bens, 'Oui !')
  for (const page of [anas, bens]) await expect(bubbles(page)).toHaveText([/On se voit demain/, /Oui !/])
})

test('with no connection the app opens signed in, shows saved chats, and queues in order', async ({
  server,
  openApp,
}) => {
  const { ana, ben, tandem } = await server.pair()
  await writeHistory(tandem, [ben], ['Saved earlier'])
  const page = await openApp(ana, `/chat/${tandem.id}`)
  await untilReadyForOffline(page)
  await savedOnDevice(page, 'timeline', 'Saved earlier')
  await savedOnDevice(page, 'reads', 'listMyTandems')
  await page.context().setOffline(true)
  for (const text of ['one', 'two', 'three']) await send(page, text)

  await page.reload()
  await expect(bubbles(page)).toHaveText([/Saved earlier/, /oneQueued/, /twoQueued/, /threeQueued/])
  await page.context().setOffline(false)
  await send(page, 'four')
  await expect(bubble(page, 'four').getByRole('img', { name: 'Sent' })).toBeVisible()
  await expect(bubbles(page)).toHaveText([/Saved earlier/, /one/, /two/, /three/, /four/])
  const stored = await storedMessages(ben, tandem)
  expect(stored.map(({ body }) => body)).toEqual(['Saved earlier', 'one', 'two', 'three', 'four'])
})

test('300 messages missed offline arrive with no reload, and reading resumes at the first', async ({
  server,
  openApp,
}) => {
  const { ana, ben, tandem } = await server.pair()
  await writeHistory(tandem, [ana], ['Hello'])
  const page = await openApp(ana, `/chat/${tandem.id}`)
  await expect(bubble(page, 'Hello')).toBeVisible()
  await page.context().setOffline(true)
  await writeHistory(tandem, [ben], numbered(300))
  await page.context().setOffline(false)

  await expect(log(page).getByText('New messages')).toBeInViewport()
  await expect(bubble(page, 'Message 1')).toBeInViewport()
  // The first screenful has been read.
  await page.getByRole('button', { name: /^Jump to the latest, 2[89]\d new$/ }).click()
  await expect(bubble(page, 'Message 300')).toBeInViewport()
  await expect.poll(async () => (await ana.api.listMessages({ conversationId: tandem.id })).conversation.unread).toBe(0)
})

test('a message queued for a tandem that ends shows why, and can be copied and discarded', async ({
  server,
  openApp,
}) => {
  const { ana, ben, tandem } = await server.pair()
  const page = await openApp(ana, `/chat/${tandem.id}`, { permissions: ['clipboard-read', 'clipboard-write'] })
  await expect(page.getByText('Say hello to Ben')).toBeVisible()
  await page.context().setOffline(true)
  await send(page, 'Are you there?')
  await ben.api.leaveTandem({ tandemId: tandem.id })
  await page.context().setOffline(false)

  await expect(log(page)).toContainText(/Not sent.*its chat is read-only/)
  await expect(page.getByText('You can still read your messages.')).toBeVisible()
  await expect(composer(page)).toHaveCount(0)
  await openActions(page, 'Are you there?')
  await page.getByRole('button', { name: 'Copy' }).click()
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('Are you there?')
  await openActions(page, 'Are you there?')
  await page.getByRole('button', { name: 'Discard' }).click()
  await expect(page.getByText('There are no messages here')).toBeVisible()
})

test('a message refused after leaving its chat shows in the list, though others are unread', async ({
  server,
  openApp,
}) => {
  const { ana, ben, tandem } = await server.pair()
  const page = await openApp(ana, '/chat')
  const card = page.getByRole('button', { name: /^Ben/ })
  await card.click()
  await expect(page.getByText('Say hello to Ben')).toBeVisible()
  await page.context().setOffline(true)
  await send(page, 'Are you there?')
  await page.getByRole('button', { name: 'Back' }).click()
  await writeHistory(tandem, [ben], ['Goodbye'])
  await ben.api.leaveTandem({ tandemId: tandem.id })
  await page.context().setOffline(false)

  await expect(card.getByLabel('1 unread')).toBeVisible()
  await expect(card).toContainText(/Not sent:.*Are you there/)
})

test('signing out warns of unsent work, and none of it reaches the next account', async ({ server, openApp }) => {
  const { ana, ben, tandem } = await server.pair()
  const page = await openApp(ana, `/chat/${tandem.id}`)
  await expect(page.getByText('Say hello to Ben')).toBeVisible()
  await page.context().setOffline(true)
  await send(page, 'Queued secret')
  await composer(page).fill('Drafted secret')
  await button(page, 'Back').click()
  await page.getByRole('tab', { name: 'Learn' }).click()
  await button(page, /Journal.*practised/).click()
  await button(page, 'New entry').click()
  await field(page, 'Your entry').fill('Written secret')
  await button(page, 'Save').click()
  await expect(button(page, /Written secret/)).toBeVisible()
  await button(page, 'Back').click()
  await page.getByRole('tab', { name: 'Me', exact: true }).click()
  await page.getByRole('button', { name: 'Sign out' }).click()
  await expect(page.getByRole('dialog')).toContainText('3')
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Sign out/ })
    .click()
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain('secret')

  await page.context().setOffline(false)
  await storeSession(page, ben)
  await page.goto(`/chat/${tandem.id}`)
  await expect(composer(page)).toHaveValue('')
  await send(page, 'Hello')
  await expect.poll(async () => (await storedMessages(ben, tandem)).map(({ body }) => body)).toEqual(['Hello'])
  await page.goto('/journal')
  await expect(page.getByText('No journal entries yet')).toBeVisible()
  expect([await storedItems(ana), await storedItems(ben)]).toEqual([[], []])
})

test('messages queued when the session expires are sent after signing in again', async ({ server, openApp }) => {
  const { ana, ben, tandem } = await server.pair()
  const page = await openApp(ana, `/chat/${tandem.id}`)
  await expect(page.getByText('Say hello to Ben')).toBeVisible()
  await page.context().setOffline(true)
  await send(page, 'Still here')
  await server.apiFor(await page.evaluate(() => localStorage.getItem('session-token'))).signOut()
  await page.context().setOffline(false)
  await page.waitForURL('/welcome')

  await storeSession(page, await server.person(ana.id))
  await expect.poll(async () => (await storedMessages(ben, tandem)).map(({ body }) => body)).toEqual(['Still here'])
})
