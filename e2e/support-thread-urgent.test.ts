import AxeBuilder from '@axe-core/playwright'
import { DAY_MS } from '@tandem/domain/common/values'
import { expect, test } from './helpers/fixtures'
import { bubbles, learnerField, row, rows, send, writeAt } from './helpers/inbox'
import { button, inSheet, topSheet } from './helpers/locators'

const emergencyContact = { fact: 'emergency_contact', text: 'Campus security, day and night: 555 0100' } as const

test('support: This is urgent shows whom to call, and heads the Dashboard and Waiting until it is cleared', async ({
  server,
  openApp,
}) => {
  const { uniA, ana, ben, coordinatorA } = await server.pair()
  const cy = await server.learner(uniA, { displayName: 'Cy' })
  await writeAt(Date.now() - 2 * DAY_MS, cy, 'Where can we meet?')
  await coordinatorA.api.editUniversityFact(emergencyContact)
  const desk = await openApp(coordinatorA, '/coordinator')
  const phone = await openApp(ana, '/support')
  await expect(desk.getByRole('link', { name: 'Threads waiting: 1' })).toBeVisible()
  await expect(desk.getByText(/urgent/i)).toHaveCount(0)

  await learnerField(phone).fill('Can we talk today?')
  await button(phone, 'This is urgent').click()
  await expect(topSheet(phone)).toContainText('Your coordinators have been alerted')
  await expect(topSheet(phone)).toContainText('555 0100')
  expect((await new AxeBuilder({ page: phone }).analyze()).violations).toEqual([])
  await inSheet(phone, 'Close').click()
  await expect(learnerField(phone)).toHaveValue('Can we talk today?')
  await button(phone, 'This is urgent').click()
  await inSheet(phone, 'Report a partner').click()
  await expect(phone.getByText(`${ben.displayName} is not told`)).toBeVisible()
  await expect(phone.getByRole('dialog')).toHaveCount(0)

  await expect(button(desk, 'Notifications, 1 new')).toBeVisible()
  await button(desk, /Marked urgent by the learner/).click()
  await expect(bubbles(desk)).toHaveText([/This is urgent\./])
  await expect(rows(desk)).toHaveText([/Urgent/, /Cy/])
  expect((await new AxeBuilder({ page: desk }).analyze()).violations).toEqual([])
  await button(desk, 'Clear the mark').click()
  await expect(rows(desk)).toHaveText([/Cy/, new RegExp(ana.displayName)])
  await expect(button(desk, 'Clear the mark')).toBeHidden()
})

test('support: offline, a suspended learner gets the emergency contact, and the alert follows once', async ({
  server,
  openApp,
}) => {
  const university = await server.university()
  const ana = await server.learner(university, { status: 'suspended' })
  const carla = await server.coordinator(university)
  await carla.api.editUniversityFact(emergencyContact)
  const phone = await openApp(ana, '/')
  await expect.poll(() => phone.evaluate(() => JSON.stringify(localStorage))).toContain('555 0100')

  await phone.context().setOffline(true)
  await button(phone, 'Write to your coordinator').click()
  await button(phone, 'This is urgent').click()
  await expect(topSheet(phone)).toContainText('Your coordinators have not been alerted yet')
  await expect(topSheet(phone)).toContainText('555 0100')
  await inSheet(phone, 'Close').click()
  await button(phone, 'This is urgent').click()
  await phone.context().setOffline(false)
  await expect(topSheet(phone)).toContainText('Your coordinators have been alerted')
  expect((await carla.api.listUrgentThreads({})).items).toMatchObject([{ lastSeq: 1, urgent: { by: 'learner' } }])
})

test('support: alarming words mark a thread, and its notification opens it', async ({ server, openApp }) => {
  const university = await server.university()
  const ana = await server.learner(university, { displayName: 'Ana' })
  const desk = await openApp(await server.coordinator(university), '/coordinator/notifications')
  const phone = await openApp(ana, '/support')
  await send(learnerField(phone), 'mon binome me harcele et j ai peur')
  await button(desk, /A support thread was marked urgent/).click({ timeout: 30_000 })
  await expect(desk.getByText('Marked urgent for its wording')).toBeVisible()
  await expect(bubbles(desk)).toHaveText([/Urgent.*harcele/])
  await expect(row(desk, 'Ana')).toContainText('Urgent')
})
