import { CallRow } from '../../backend/src/models/call'
import { creation, entryFields, storedItems } from '../../backend/test/notebook/items'
import { savedOnDevice } from '../chat/screen'
import { expect, test } from '../helpers/fixtures'
import { button, field } from '../helpers/locators'
import { deleteWith } from './screen'

const body = (page) => field(page, 'Your entry')

test('an entry dated 1 March in Tokyo is 1 March in Los Angeles, with its formatting, mood and call', async ({
  server,
  openApp,
}) => {
  const { ana, ben, tandem } = await server.pair()
  const parties = { tandemId: tandem.id, callerId: ben.id, calleeId: ana.id }
  const call = await CallRow.create({ ...parties, status: 'ended', answeredAt: Date.now(), durationSec: 600 })
  const tokyo = await openApp(ana, '/learn', { timezoneId: 'Asia/Tokyo' })
  await button(tokyo, /Journal.*practised/).click()
  await expect(tokyo.getByText('No journal entries yet')).toBeVisible()
  await button(tokyo, 'New entry').click()
  await tokyo.getByLabel('Day', { exact: true }).fill('2026-03-01')
  await body(tokyo).fill('We talked about **trains** <b>a lot</b>')
  await savedOnDevice(tokyo, 'draft', 'trains')
  tokyo.on('dialog', (dialog) => dialog.accept())
  await tokyo.reload()
  await expect(body(tokyo)).toHaveValue(/trains/)
  await tokyo.getByRole('radio', { name: 'Great' }).click()
  await tokyo.getByRole('checkbox', { name: 'Listening' }).click()
  await button(tokyo, 'Link a call').click()
  await button(tokyo, /Call with Ben.*10 min/).click()
  await button(tokyo, 'Save').click()
  await expect(button(tokyo, /Sun 1 Mar/)).toBeVisible()
  await expect
    .poll(() => storedItems(ana))
    .toMatchObject([{ date: '2026-03-01', mood: 5, skills: ['listening'], callSessionId: call.id }])
  expect(await tokyo.evaluate(() => Object.keys(localStorage).join())).not.toContain('draft')

  const losAngeles = await openApp(ana, '/journal', { timezoneId: 'America/Los_Angeles' })
  await button(losAngeles, /Sun 1 Mar.*We talked about trains <b>a lot<\/b>.*Great.*Listening/).click()
  await expect(losAngeles.getByText('trains', { exact: true })).toBeVisible()
  await expect(losAngeles.getByText(/Call with Ben/)).toBeVisible()
  await deleteWith(losAngeles, 'Delete entry')
  for (const page of [losAngeles, tokyo]) await expect(page.getByText('No journal entries yet')).toBeVisible()
})

test('an entry edited offline and on another device keeps both texts', async ({ server, openApp }) => {
  const ana = await server.learner(await server.university())
  const entry = creation(entryFields('First draft'))
  await ana.api.changeNotebook({ changes: [entry] })
  const [phone, laptop] = [await openApp(ana, '/journal'), await openApp(ana, '/journal')]
  for (const page of [phone, laptop]) {
    await button(page, /First draft/).click()
    await button(page, 'Edit entry').click()
  }

  await phone.context().setOffline(true)
  for (const [page, text] of [
    [phone, 'From the phone'],
    [laptop, 'From the laptop'],
  ]) {
    await body(page).fill(text)
    await button(page, 'Save').click()
    await expect(body(page)).toHaveCount(0)
    await button(page, 'Back').click()
  }
  await expect(button(phone, /From the phone.*Saved on this device only/)).toBeVisible()
  await expect.poll(() => storedItems(ana)).toMatchObject([{ body: 'From the laptop' }])

  await phone.context().setOffline(false)
  for (const page of [phone, laptop]) {
    await expect(button(page, /From the laptop.*Other version/)).toBeVisible()
    await expect(button(page, /From the phone/)).toBeVisible()
  }
})
