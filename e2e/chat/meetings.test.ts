import { readFile } from 'node:fs/promises'
import { agreeMeeting } from '../../backend/src/demo/meetings'
import { storedMessages } from '../../backend/test/helpers/history'
import { inDays, readCalendarFile } from '../../backend/test/meetings/helpers'
import { expect, test } from '../helpers/fixtures'
import { button, field, inSheet, topSheet } from '../helpers/locators'
import { chooseFromMenu, openChatForOffline } from './media'
import { bubbles, log } from './screen'

async function downloadedEntry(page, label) {
  const [download] = await Promise.all([page.waitForEvent('download'), button(log(page), label).click()])
  return readCalendarFile(await readFile(await download.path()))
}

test('meeting: proposed offline, it survives a restart, and is agreed, moved and cancelled on two clocks', async ({
  server,
  openApp,
}) => {
  const [paris, athens] = [await server.university(), await server.university({ timeZone: 'Europe/Athens' })]
  const ana = await server.learner(paris, { displayName: 'Ana' })
  const ben = await server.learner(athens, { displayName: 'Ben', nativeLanguages: ['fr'], targetLanguages: ['en'] })
  const tandem = await server.tandem(ana, ben)
  const anas = await openChatForOffline(openApp, ana, tandem, { timezoneId: 'Europe/Paris' })
  await anas.context().setOffline(true)

  await chooseFromMenu(anas, 'Propose a meeting')
  await anas.getByRole('radiogroup', { name: 'You are both free' }).getByRole('radio').nth(1).click()
  await expect(topSheet(anas).getByText('19:00 for Ben')).toBeVisible()
  await anas.getByRole('radio', { name: 'In person' }).click()
  await inSheet(anas, 'Send proposal').click()
  await expect(anas.getByText('Say where you will meet.')).toBeVisible()
  await field(anas, 'Place').fill('Café <Central>')
  await inSheet(anas, 'Send proposal').click()
  await expect(bubbles(anas)).toHaveText([/Meeting proposed.*18:00–19:00.*Queued/])
  await anas.reload()
  await expect(bubbles(anas)).toHaveText([/Meeting proposed.*Café <Central>.*Queued/])
  await server.restart()
  await anas.context().setOffline(false)
  await expect(bubbles(anas)).toHaveText([/Waiting for Ben to answer/])

  const bens = await openApp(ben, `/chat/${tandem.id}`, { timezoneId: 'Europe/Athens' })
  await expect(bubbles(bens)).toHaveText([/19:00–20:00.*18:00 for Ana.*Café <Central>/])
  await button(log(bens), 'Accept').click()
  const agreed = await downloadedEntry(anas, 'Add to calendar')
  expect(agreed).toMatchObject({ status: 'CONFIRMED', summary: 'Tandem with Ben', location: 'Café <Central>' })

  await bens.goto('/')
  await bens.getByRole('button', { name: /Next meeting with Ana.*19:00–20:00/ }).click()
  await inSheet(bens, 'Move').click()
  await bens.getByLabel('Start time').fill('20:30')
  await inSheet(bens, 'Send proposal').click()
  await expect(bubbles(anas).last()).toHaveText(/Change proposed.*19:30–20:30/)
  await button(log(anas), 'Accept').click()
  await expect(bubbles(bens).last()).toHaveText(/Meeting agreed/)
  await button(log(bens), 'Cancel meeting').click()
  await inSheet(bens, 'Cancel meeting').click()
  expect(await downloadedEntry(anas, 'Update calendar')).toMatchObject({
    uid: agreed.uid,
    status: 'CANCELLED',
    sequence: 5,
  })
  expect(await storedMessages(ana, tandem)).toHaveLength(5)
})

test('meeting: afterwards each is asked once, and it becomes hours and a journal entry', async ({
  server,
  openApp,
}) => {
  const { ana, ben, tandem, coordinatorA } = await server.pair()
  await agreeMeeting(tandem, { startsAt: inDays(-1), place: 'Secret Garden' })
  const [anas, bens] = [await openApp(ana), await openApp(ben, `/chat/${tandem.id}`)]

  await anas.getByRole('button', { name: /Did you meet Ben/ }).click()
  await inSheet(anas, 'Yes').click()
  await topSheet(anas).getByRole('radio', { name: '1 h 30 min' }).click()
  await inSheet(anas, 'Save').click()
  await expect(topSheet(anas).getByText('It counts once Ben confirms it too')).toBeVisible()
  await expect(topSheet(anas).getByText('0 min together')).toBeVisible()

  await button(log(bens), 'Yes').click()
  await button(log(bens), 'Save').click()
  await expect(topSheet(anas).getByText('1 h together')).toBeVisible()
  await bens.reload()
  await expect(log(bens).getByText('You both confirmed 1 h')).toBeVisible()

  await inSheet(anas, 'Write in my journal').click()
  await field(anas, 'Your entry').fill('We talked about films.')
  await expect(button(anas, /Unlink: Meeting with Ben/)).toBeVisible()
  await button(anas, 'Save').click()
  await anas.getByText('We talked about films.').click()
  await expect(anas.getByText(/^Meeting with Ben, Yesterday/)).toBeVisible()

  const carlas = await openApp(coordinatorA, `/coordinator/support?learner=${ana.id}`)
  await expect(carlas.getByText('Last meetings')).toBeVisible()
  await expect(carlas.getByText('Secret Garden')).toHaveCount(0)
})
