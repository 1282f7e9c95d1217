import { DAY_MS } from '@tandem/domain/common/values'
import { holdCall } from '../../backend/src/demo/calls'
import { numbered, storedMessages, writeHistory } from '../../backend/test/helpers/history'
import { publishSheet } from '../../backend/test/helpers/sheets'
import { expect, test } from '../helpers/fixtures'
import { button, inSheet, topSheet } from '../helpers/locators'
import { chooseFromMenu } from './media'
import { bubble, bubbles, composer, log, openActions, send } from './screen'

test('a search and a quote land on an old message, without loading what lies between', async ({ server, openApp }) => {
  const { ana, ben, tandem } = await server.pair()
  const bodies = numbered(3000)
  bodies[199] = 'Un écureuil dans le parc'
  await writeHistory(tandem, [ana, ben], bodies)
  const [anas, bens] = [await openApp(ana, `/chat/${tandem.id}`), await openApp(ben, `/chat/${tandem.id}`)]
  await expect(bubble(anas, 'Message 3000')).toBeInViewport()
  let pages = 0
  anas.on('request', (request) => (pages += Number(request.url().includes('/messages?'))))

  await chooseFromMenu(anas, 'Search this chat')
  await topSheet(anas).getByLabel('Words to find').fill('PARC ecureuil')
  await inSheet(anas, /Ben.*écureuil/).click()
  await expect(bubble(anas, bodies[199])).toBeInViewport()
  expect(pages).toBeLessThan(6)

  await bubble(anas, 'Message 222').scrollIntoViewIfNeeded()
  await expect(bubble(anas, 'Message 240')).toBeAttached()
  await expect(bubble(anas, 'Message 222')).toBeInViewport()

  await openActions(anas, bodies[199])
  await inSheet(anas, 'Reply').click()
  await expect(composer(anas)).toBeFocused()
  await anas.reload()
  await expect(button(anas, 'Remove the quote')).toBeVisible()
  await send(anas, 'Il était roux ?')
  await expect(button(anas, 'Remove the quote')).toHaveCount(0)

  for (const leave of [() => button(bens, 'Jump to the latest').click(), () => send(bens, 'Oui !')]) {
    await button(bens, `Go to the quoted message. You: ${bodies[199]}`).click()
    await expect(bubble(bens, 'Message 201')).toBeInViewport()
    await leave()
    await expect(bubble(bens, 'Il était roux ?')).toBeInViewport()
  }
})

test('a queued message is cancelled, a sheet is sent as a card, and calls stand at their time', async ({
  server,
  openApp,
}) => {
  const { ana, ben, tandem, coordinatorB } = await server.pair()
  const sheet = await publishSheet(ben, coordinatorB, { title: 'Au marché', language: 'fr' })
  await writeHistory(tandem, [ana], ['Before'], Date.now() - 4 * DAY_MS)
  await holdCall(tandem, Date.now() - 3 * DAY_MS)
  await writeHistory(tandem, [ana], ['Between'], Date.now() - 2 * DAY_MS)
  await holdCall(tandem, Date.now() - DAY_MS, 25)
  const page = await openApp(ana, `/chat/${tandem.id}`)
  await expect(log(page)).toHaveText(/Before.*Missed call.*Between.*Call lasted 25 min.*Write in my journal/)

  await page.context().setOffline(true)
  await expect(page.getByRole('status').getByText("You're offline. Reconnecting…")).toBeVisible()
  for (const text of ['Too hasty', 'Kept']) await send(page, text)
  await openActions(page, 'Too hasty')
  await inSheet(page, 'Cancel sending').click()
  await expect(composer(page)).toHaveValue('Too hasty')
  await page.context().setOffline(false)

  await chooseFromMenu(page, 'Send an activity sheet')
  await inSheet(page, /Au marché/).click()
  await inSheet(page, 'Send to Ben').click()
  await bubbles(page)
    .getByRole('link', { name: /Au marché/ })
    .click()
  await button(page, 'Send to Ben').click()
  await expect(log(page).getByRole('link', { name: /Au marché/ })).toHaveCount(2)
  const stored = async () => (await storedMessages(ben, tandem)).map(({ body, attachment }) => attachment?.id ?? body)
  await expect.poll(stored).toEqual(['Before', 'Between', 'Kept', sheet.id, sheet.id])

  await button(log(page), 'Write in my journal').click()
  await expect(button(page, /Unlink: Call with Ben/)).toBeVisible()
})
