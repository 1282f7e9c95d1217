import { DAY_MS } from '@tandem/domain/common/values'
import { SeatRow } from '../backend/src/models/profile'
import { UserRow } from '../backend/src/models/user'
import { logNetworkChange } from '../backend/src/services/proposals/network-changes'
import { freeAt } from '../backend/test/helpers/people'
import { expect, test } from './helpers/fixtures'
import { button, inSheet, topSheet } from './helpers/locators'
import { campus } from './helpers/matching'

const MATCHING = '/coordinator/matching'
const pairOf = (page, name) => page.getByRole('button', { name: new RegExp(`${name}.*⇄`) })

test('leftover: a long waiter is served first, and "Confirm all" leaves out someone who may have left', async ({
  server,
  openApp,
}) => {
  const { coordinator, add } = await campus(server)
  await add('Nina', 'en', 'fr')
  const olga = await add('Olga', 'en', 'fr', { interests: [] })
  await add('Ben', 'fr', 'en')
  const gio = await add('Gio', 'it', 'de')
  await add('Eve', 'de', 'it')
  for (let pair = 0; pair < 11; pair++)
    await Promise.all([add('Uma', 'es', 'ko', { interests: [], level: 'A2' }), add('Min', 'ko', 'es')])
  await SeatRow.update({ waitingSince: Date.now() - 20 * DAY_MS }, { where: { userId: olga.id } })
  await UserRow.update({ lastSeenAt: Date.now() - 70 * DAY_MS }, { where: { id: gio.id } })
  await logNetworkChange([olga.id])

  const page = await openApp(coordinator, MATCHING)
  await button(page, 'Run matching').click()
  await pairOf(page, 'Olga').click()
  await expect(page.getByText('Waiting 20 days')).toBeVisible()
  await pairOf(page, 'Gio').click()
  await expect(page.getByText('Not seen in the app for 60 days or more: Gio.')).toBeVisible()

  const requests = []
  page.on('request', (request) => request.url().endsWith('/confirm-clear') && requests.push(request))
  await button(page, 'Confirm all 12 that have no warning').click()
  await inSheet(page, 'Confirm').click()
  await expect(page.getByText('12 tandems started').first()).toBeVisible()
  await expect(page.getByText('1 proposal', { exact: true })).toBeVisible()
  expect(requests).toHaveLength(1)
})

test('leftover: two friends pair up with a code, and carry on after the end of term', async ({ server, openApp }) => {
  const { coordinator, add } = await campus(server)
  const ana = await openApp(await add('Ana', 'en', 'nl'))
  const sanne = await openApp(await add('Sanne', 'nl', 'en', { interests: [], availability: freeAt(0) }))
  for (const phone of [ana, sanne]) await phone.getByRole('button', { name: /My own partner/ }).click()
  await button(ana, 'Make a code').click()
  const code = await ana.getByText(/^\w{3}-\w{3}$/).innerText()

  await sanne.getByLabel('Your friend’s code').fill('aaa aaa')
  await button(sanne, 'Enter code').click()
  await expect(sanne.getByText('This code does not work for you.').first()).toBeVisible()
  await sanne.getByLabel('Your friend’s code').fill(code.toLowerCase())
  await button(sanne, 'Enter code').click()
  await expect(sanne.getByText('You entered a code.')).toBeVisible()
  await expect(ana.getByText('Sanne entered your code')).toBeVisible()
  await button(ana, 'Agree').click()
  await expect(sanne.getByText('You and Ana have asked for each other.')).toBeVisible()

  const page = await openApp(coordinator, MATCHING)
  await expect(pairOf(page, 'Sanne')).toContainText('Asked for')
  await pairOf(page, 'Sanne').click()
  await button(page, 'Confirm').click()
  await expect(ana.getByText('Matched')).toBeVisible()

  await coordinator.api.endTandems({ tandemIds: (await coordinator.api.listActiveTandems()).items.map(({ id }) => id) })
  await button(ana, 'Carry on with Sanne').click()
  await expect(ana.getByText('You would like to carry on with Sanne.')).toBeVisible()
  await button(sanne, 'Carry on with Ana').click()
  await expect(pairOf(page, 'Sanne')).toContainText('Asked for')
})

test('leftover: advice is followed in one tap, and the second run pairs a fluent speaker', async ({
  server,
  openApp,
}) => {
  const { coordinator, add } = await campus(server)
  const phone = await openApp(await add('Finn', 'en', 'sv', { mode: 'in_person' }))
  await add('Sven', 'sv', 'en', { mode: 'online' })
  const aino = await openApp(await add('Aino', 'fi', 'en'), '/preferences')
  await aino.getByRole('button', { name: /I also speak fluently/ }).click()
  await topSheet(aino).locator('input').fill('Swed')
  await aino.getByRole('button', { name: /Swedish/ }).click()
  await button(aino, 'Save').click()
  await expect(aino.getByText('Saved').first()).toBeVisible()

  await phone.reload()
  await expect(button(phone, 'A fluent partner')).toBeVisible()
  await button(phone, 'Online too').click()
  await expect(phone.getByText('One student could suit you.')).toBeVisible()
  await button(phone, 'Undo').click()
  await button(phone, 'A fluent partner').click()
  await expect(phone.getByText('With fluent speakers counted, one student could suit you.')).toBeVisible()

  const page = await openApp(coordinator, `${MATCHING}?tab=unmatched`)
  await expect(page.getByText('A second run, with fluent speakers, would add 1 pair.')).toBeVisible()
  await button(page, 'Run with fluent speakers').click()
  await page.getByRole('tab', { name: 'Proposals' }).click()
  await expect(pairOf(page, 'Aino')).toContainText('Fluent speaker')
  await pairOf(page, 'Aino').click()
  await expect(page.getByText('Fluent in Swedish')).toBeVisible()
  await button(page, 'Confirm').click()

  await phone.getByLabel("Aino's profile").click()
  await expect(phone.getByText('Fluent speaker').locator('..')).toContainText('Swedish')
  await expect(phone.getByText('Native speaker').locator('..')).not.toContainText('Swedish')
})
