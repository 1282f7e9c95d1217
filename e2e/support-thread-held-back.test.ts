import { DAY_MS } from '@tandem/domain/common/values'
import { asOf } from '../backend/src/demo/network/clock'
import { writeHistory } from '../backend/test/helpers/history'
import { savedOnDevice } from './chat/screen'
import { expect, test } from './helpers/fixtures'
import { bubbles, replyField, row, send, tab, threadOf } from './helpers/inbox'
import { button } from './helpers/locators'

test('support: a reloaded draft is held back once, and a reply refused after leaving shows in the inbox', async ({
  server,
  openApp,
}) => {
  const { uniA, ana, coordinatorA } = await server.pair()
  const bo = await server.learner(uniA, { displayName: 'Bo' })
  for (const learner of [ana, bo]) await (await learner.connect()).sayInSupport('Can you help?')
  const emil = await (await server.coordinator(uniA, { displayName: 'Emil' })).connect()
  const desk = await openApp(coordinatorA, threadOf(ana))
  await replyField(desk).fill('Of course')
  await savedOnDevice(desk, 'draft', 'Of course')
  await emil.sayInSupport('I am on it', ana)
  await desk.reload()
  await expect(bubbles(desk)).toHaveCount(2)
  await replyField(desk).press('Enter')
  await expect.soft(desk.getByText('Emil replied while you were writing')).toBeVisible()

  await desk.context().setOffline(true)
  await expect(desk.getByText("You're offline")).toBeVisible()
  await send(replyField(desk), 'Of course')
  await row(desk, 'Bo').click()
  await emil.sayInSupport('Done', ana)
  await desk.context().setOffline(false)
  await expect(desk.getByText(/^Your message was not sent\. Another message arrived/).first()).toBeVisible()
  await expect(desk.getByText('Your reply to Ana was not sent')).toBeVisible()
  await tab(desk, /^All/).click()
  await expect(row(desk, 'Ana')).toContainText('Not sent')
  await button(desk, 'Show').first().click()
  await expect(desk.getByRole('log')).toContainText(/Of course.*Not sent/)
})

test('support: a row of Needs attention that is out of date brings no draft', async ({ server, openApp }) => {
  const { ana, ben, tandem, coordinatorA } = await asOf(Date.now() - 9 * DAY_MS, server.pair)
  await writeHistory(tandem, [ana], ['Hello?'])
  const desk = await openApp(coordinatorA, '/coordinator/support?filter=attention')
  await expect(row(desk, 'Ana')).toContainText('Partner silent')
  await (await ben.connect()).say(tandem, 'Sorry, exams')

  await row(desk, 'Ana').click()
  await expect(replyField(desk)).toHaveValue('')
  await expect(tab(desk, 'Needs attention, 0')).toBeVisible()
  await expect(replyField(desk)).toHaveValue('')
})
