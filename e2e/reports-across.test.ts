import { file } from '../backend/test/reports/helpers'
import { expect, test } from './helpers/fixtures'
import { button } from './helpers/locators'

test('an open report holds back a new tandem, travels between the universities, and is found once resolved', async ({
  server,
  openApp,
}) => {
  const world = await server.pair()
  const { uniA, ana, ben, coordinatorA, coordinatorB, tandem } = world
  await ana.api.blockPartner({ tandemId: tandem.id })
  await coordinatorB.api.setLearnersLooking({ learnerIds: [ben.id], looking: true })
  await server.learner(uniA, { displayName: 'Nina' })
  await coordinatorB.api.startMatchingRun()
  const own = await openApp(coordinatorB, '/coordinator/matching')
  const other = await openApp(coordinatorA, '/coordinator/matching')
  await expect(button(other, 'Confirm the one that has no warning')).toBeVisible()

  const { id: reportId } = await file(world)
  await expect(button(other, 'Confirm the one that has no warning')).toHaveCount(0)
  await other.getByRole('button', { name: /Nina and Ben/ }).click()
  await expect(button(other, 'Confirm')).toBeDisabled()
  await own.getByRole('button', { name: /Ben and Nina/ }).click()
  await expect(own.getByText(/A report of misconduct about Ben is open/)).toBeVisible()
  await button(own, 'See the reports: Ben').click()
  await own.getByRole('button', { name: /^Ben: Harassment/ }).click()
  await expect(own.getByText(uniA.contactEmail)).toBeVisible()

  await coordinatorB.api.takeReportStep({ reportId, action: 'note', text: 'Has she kept more messages?' })
  await other.getByRole('button', { name: /^Notifications/ }).click()
  await other.getByRole('button', { name: /has added a note to a report/ }).click()
  await expect(other.getByText('Has she kept more messages?')).toBeVisible()

  await coordinatorB.api.takeReportStep({ reportId, action: 'suspend', text: 'Code of conduct' })
  for (const { api } of [coordinatorA, coordinatorB])
    await api.takeReportStep({ reportId, action: 'resolve', text: 'Done' })
  const phone = await openApp(ana, '/notifications')
  await phone.getByRole('button', { name: /Coordinators have closed your report/ }).click()
  await expect(phone.getByText('Resolved', { exact: true })).toBeVisible()

  await expect(other.getByText('No open reports')).toBeVisible()
  await other.getByLabel('Search all reports').fill('ben asking')
  await expect(other.getByRole('button', { name: /^Ben: Harassment/ })).toContainText('Resolved')
  await own.goto(new URL(`/coordinator/learners?learner=${ben.id}`, own.url()).href)
  await button(own, 'See the resolved report').click()
  await expect(own.getByRole('button', { name: /^Ben: Harassment/ })).toContainText('Resolved')
})
