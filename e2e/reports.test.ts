import { deleteAccount } from '../backend/src/services/use-cases/delete-account'
import { writeHistory } from '../backend/test/helpers/history'
import { file } from '../backend/test/reports/helpers'
import { openActions } from './chat/screen'
import { expect, PHONE, test } from './helpers/fixtures'
import { button, inSheet, topSheet } from './helpers/locators'

test('acceptance 10: a report across universities is escalated, and blocking ends the tandem', async ({
  server,
  openApp,
}) => {
  const { ana, ben, coordinatorB, tandem } = await server.pair()
  await writeHistory(tandem, [ben, ana], ['Where do you live?', 'A private word', 'Send me a photo'])
  const desk = await openApp(coordinatorB, '/coordinator')
  await expect(desk.getByRole('link', { name: 'Open reports: 0' })).toBeVisible()

  const phone = await openApp(ana, `/chat/${tandem.id}`)
  await openActions(phone, 'Send me a photo')
  await button(phone, 'Report this message').click()
  await phone.getByLabel('What happened?').fill('He will not stop asking.')
  await button(phone, 'Send report').click()
  await expect(phone.getByText('Choose a reason.').last()).toBeVisible()
  await phone.getByRole('radio', { name: /^Harassment/ }).click()
  await button(phone, 'Attach messages').click()
  await phone.getByRole('checkbox', { name: 'Ben: Where do you live?' }).click()
  await button(phone, 'Attach 2 messages').click()
  await button(phone, 'Send report').click()
  await expect(phone.getByText('Your report has been sent')).toBeVisible()

  await expect(desk.getByRole('link', { name: 'Open reports: 1' })).toBeVisible()
  await expect(button(desk, 'Reports, 1 new')).toBeVisible()
  await button(desk, 'Notifications, 1 new').click()
  await desk.getByText('A partner university has escalated a report').click()
  for (const text of [
    'He will not stop asking.',
    'Where do you live?',
    'Send me a photo',
    'Tandem active',
    ben.email,
  ]) {
    await expect(desk.getByText(text, { exact: true })).toBeVisible()
  }
  await expect(desk.getByRole('button', { name: /^Ben: Harassment/ })).toContainText('Escalated')
  for (const secret of ['A private word', ana.email]) await expect(desk.getByText(secret)).toHaveCount(0)

  await button(phone, 'Block partner').click()
  await inSheet(phone, 'Block').click()
  await expect(phone.getByText('You have blocked Ben.')).toBeVisible()
  await expect(desk.getByText('Tandem ended')).toBeVisible()
  await button(phone, 'Done').click()
  await expect(phone.getByText('This tandem has ended')).toBeVisible()
  await expect(button(phone, 'Report Ben')).toBeVisible()
})

test('reports: a coordinator writes, notes and resolves, and the reporter follows the status', async ({
  server,
  openApp,
}) => {
  const { uniA, coordinatorA } = await server.pair()
  const [cleo, dev] = [await server.learner(uniA, { displayName: 'Cleo' }), await server.learner(uniA)]
  await server.tandem(cleo, dev)
  const phone = await openApp(cleo, '/support')
  await button(phone, 'Report a partner').click()
  await phone.getByLabel('What happened?').fill('He never came.')
  await phone.getByRole('radio', { name: /^No-show/ }).click()
  await phone.context().setOffline(true)
  await button(phone, 'Send report').click()
  await expect(phone.getByRole('alert')).toBeVisible()
  await phone.context().setOffline(false)
  await button(phone, 'Send report').click()
  await button(phone, 'See your reports').click()
  await expect(phone.getByText('Open', { exact: true })).toBeVisible()

  const desk = await openApp(coordinatorA, '/coordinator/reports')
  async function takeStep(opener, field, text, confirm = opener) {
    await button(desk, opener).click()
    await topSheet(desk).getByLabel(field, { exact: true }).fill(text)
    if (opener === 'Resolve') await desk.getByRole('checkbox', { name: 'End their tandem too' }).click()
    await inSheet(desk, confirm).click()
    await expect(desk.getByRole('dialog')).toHaveCount(0)
  }
  await desk.getByRole('button', { name: /No-show/ }).click()
  await takeStep('Write to Cleo', 'Message', 'We are on it.', 'Send')
  await expect(phone.getByText('In review', { exact: true })).toBeVisible()
  await takeStep('Add a note', 'Note', 'Third time this term')
  await takeStep('Resolve', 'Resolution', 'She gets a new partner')
  await expect(desk.getByRole('listitem')).toHaveText([
    /Resolved the report.*Carla.*Today.*new partner/s,
    /Ended the tandem/,
    /Third time/,
    /Wrote to the reporter/,
  ])
  await expect(desk.getByText('No open reports')).toBeVisible()
  await expect(phone.getByText('Resolved', { exact: true })).toBeVisible()
  await button(phone, 'Back').click()
  await expect(phone.getByText('We are on it.')).toBeVisible()
})

test('reports: every way to approve warns of an address that was reported before', async ({ server, openApp }) => {
  const world = await server.pair()
  const { uniB, ben, coordinatorB } = world
  await file(world)
  await deleteAccount(ben.id)
  const again = await server.learner(uniB, { displayName: 'Benoît', email: ben.email, status: 'pending' })
  await server.learner(uniB, { displayName: 'Cleo', status: 'pending' })

  const page = await openApp(coordinatorB, '/coordinator', { viewport: PHONE })
  await expect(page.getByRole('button', { name: /Reported before/ })).toContainText('Benoît')
  await button(page, 'Approve Benoît').click()
  await expect(topSheet(page)).toContainText('although reported before')
  await button(page, 'Cancel').click()

  await page.goto('/coordinator/learners?status=pending')
  await button(page, 'Select all').click()
  await button(page, 'Approve (2)').click()
  await expect(topSheet(page)).toContainText(/Left out.*Benoît/)
  await inSheet(page, 'Approve').click()
  await expect(page.getByText('Approved Cleo')).toBeVisible()
  await page.getByRole('button', { name: /Reported before/ }).click()
  await button(page, 'See the reports').click()
  await expect(page.getByRole('button', { name: /^Ben: Harassment/ })).toBeVisible()

  await page.goto(`/coordinator/support?learner=${again.id}`)
  await button(page, 'Context').click()
  await expect(page.getByText('This address was reported before')).toBeVisible()
  await button(page, 'Approve').click()
  await button(page, 'Approve anyway').click()
  await expect(page.getByText('Approved Benoît')).toBeVisible()
})
