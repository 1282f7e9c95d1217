import AxeBuilder from '@axe-core/playwright'
import { DAY_MS } from '@tandem/domain/common/values'
import { asOf } from '../backend/src/demo/network/clock'
import { expect, test } from './helpers/fixtures'
import { bubbles, row, rows, tab, writeAt } from './helpers/inbox'
import { button, field, inSheet, topSheet } from './helpers/locators'

const textsOf = async (learner) =>
  (await learner.api.listMessages({ conversationId: learner.id })).messages.map(({ body }) => body)

async function writeAndSend(desk, body, to) {
  await field(desk, 'Message').fill(body)
  await inSheet(desk, 'Preview').click()
  await inSheet(desk, `Send to ${to}`).click()
  await expect(desk.getByRole('dialog')).toHaveCount(0)
}

test('support: a message to many is previewed, leaves out gaps, survives a lost reply and answers nothing', async ({
  server,
  openApp,
}) => {
  const { uniA, ana, ben, coordinatorA } = await server.pair()
  const cy = await server.learner(uniA, { displayName: 'Cy' })
  await writeAt(Date.now() - DAY_MS, ana, 'Where can we meet?')
  const desk = await openApp(coordinatorA, '/coordinator/learners')
  const phone = await openApp(ana, '/support')
  for (const { displayName } of [ana, cy]) await desk.getByRole('checkbox', { name: `Select ${displayName}` }).click()
  await button(desk, 'Write').click()
  await field(desk, 'Message').fill('Hi {{name}}')
  await inSheet(desk, 'Preview').click()
  await expect(field(desk, 'Message')).toHaveAttribute('aria-invalid', 'true')
  await field(desk, 'Message').fill('Hi {{learner}}, bring ')
  await inSheet(desk, 'Partner').click()
  await inSheet(desk, 'Preview').click()
  const text = `Hi ${ana.displayName}, bring ${ben.displayName}`
  await expect(topSheet(desk)).toContainText(new RegExp(`1 learner is left out.*No value for Partner: Cy.*${text}`))
  expect((await new AxeBuilder({ page: desk }).analyze()).violations).toEqual([])
  await inSheet(desk, 'Edit').click()
  await expect(field(desk, 'Message')).toHaveValue('Hi {{learner}}, bring {{partner}}')
  await inSheet(desk, 'Preview').click()

  await desk.route('**/support/bulk-messages', (route) => route.fetch().then(() => route.abort()))
  await inSheet(desk, 'Send to 1 learner').click()
  await expect(topSheet(desk)).toContainText('nobody gets it twice', { timeout: 30_000 })
  await desk.unrouteAll()
  await inSheet(desk, 'Send to 1 learner').click()
  await expect(desk.getByRole('dialog')).toHaveCount(0)
  await expect(bubbles(phone)).toHaveText([/Where can we meet/, new RegExp(text)])
  expect(await textsOf(cy)).toEqual([])

  await button(desk, 'Support, 1 new').click()
  await expect(row(desk, ana.displayName)).toContainText('Where can we meet?')
  await row(desk, ana.displayName).click()
  await expect(bubbles(desk).last()).toContainText('Sent to many')
  await expect(tab(desk, 'Waiting, 1')).toBeVisible()
})

test('support: Unmatched and Needs attention write to the ticked learners or to all', async ({ server, openApp }) => {
  const university = await server.university()
  const waiting = (displayName, targetLanguages) =>
    asOf(Date.now() - 20 * DAY_MS, () => server.learner(university, { displayName, targetLanguages }))
  const [ana, bo, cy] = [await waiting('Ana', ['fr', 'ja']), await waiting('Bo', ['ja']), await waiting('Cy', ['it'])]
  const carla = await server.coordinator(university)
  await carla.api.addSavedReply({ title: 'Still waiting', body: 'Still looking in {{language}}.' })
  const desk = await openApp(carla, '/coordinator/matching?tab=unmatched')
  await button(desk, 'Language: Any language').click()
  await button(desk, /^Japanese/).click()
  await button(desk, 'Write to all').click()
  await inSheet(desk, 'Saved replies').click()
  await inSheet(desk, /^Still waiting/).click()
  await inSheet(desk, 'Preview').click()
  await inSheet(desk, 'Next learner').click()
  await expect(topSheet(desk)).toContainText('2 of 2')
  await inSheet(desk, 'Send to 2 learners').click()
  await desk.getByRole('checkbox', { name: 'Select Bo' }).click()
  await button(desk, 'Write').click()
  await writeAndSend(desk, 'Only you, {{learner}}.', '1 learner')

  await button(desk, 'Support').click()
  await tab(desk, 'Needs attention, 3').click()
  await desk.getByRole('checkbox', { name: 'Select Cy' }).click()
  await button(desk, 'Write').click()
  await writeAndSend(desk, '{{days_waiting}} days, sorry.', '1 learner')
  await expect(rows(desk)).toHaveCount(2)
  await button(desk, 'Write to all').click()
  await writeAndSend(desk, 'Not forgotten.', '2 learners')
  await expect(desk.getByText('Nobody needs a word')).toBeVisible()
  expect(await Promise.all([ana, bo, cy].map(textsOf))).toEqual([
    ['Still looking in Japanese.', 'Not forgotten.'],
    ['Still looking in Japanese.', 'Only you, Bo.', 'Not forgotten.'],
    ['20 days, sorry.'],
  ])
})
