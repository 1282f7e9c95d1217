import sharp from 'sharp'
import { storedMessages } from '../../backend/test/helpers/history'
import { makePhoto, PLACE, sendMedia } from '../../backend/test/helpers/media'
import { PASSWORD } from '../../backend/test/helpers/people'
import { expect, test } from '../helpers/fixtures'
import { button, field } from '../helpers/locators'
import { chooseFromMenu, countUnsentFiles, openChatForOffline } from './media'
import { bubbles, send, toChatTab } from './screen'

async function pick(page, buffer: Buffer) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Choose a photo').click()])
  await chooser.setFiles({ name: 'menu.jpg', mimeType: 'image/jpeg', buffer })
}

test('photo: one chosen offline survives a restart, and arrives once, upright and without its place', async ({
  server,
  openApp,
}) => {
  const { ana, ben, tandem } = await server.pair()
  const anas = await openChatForOffline(openApp, ana, tandem)
  await anas.context().setOffline(true)
  await chooseFromMenu(anas, 'Photo')
  await pick(anas, Buffer.from('no photo'))
  await expect(anas.getByRole('dialog')).toContainText('This could not be opened as a photo.')
  await pick(anas, await makePhoto({ width: 4000, height: 3000 }))
  await field(anas, 'Caption (optional)').fill('La carte')
  await button(anas.getByRole('dialog'), 'Send').click()
  await expect(anas.getByRole('dialog')).toBeHidden()
  await send(anas, 'Tu prends quoi ?')

  await anas.reload()
  await expect(bubbles(anas)).toHaveText([/La carteQueued/, /Tu prends quoi \?Queued/])
  await expect(button(anas, 'Open the photo')).toBeVisible()
  await server.restart()

  const bens = await openApp(ben, '/chat', { serviceWorkers: 'block' })
  let letThrough
  const held = new Promise((resolve) => (letThrough = resolve))
  await bens.route('**/api/v1/media/*', (route) => held.then(() => route.continue()))
  await bens.getByRole('button', { name: /^Ana/ }).click()
  await anas.context().setOffline(false)
  await expect(bubbles(bens)).toHaveText([/Photo.*La carte/, /Tu prends quoi/])
  const whileLoading = await bubbles(bens).first().boundingBox()
  letThrough()
  await expect(button(bens, 'Open the photo')).toBeVisible()
  expect(await bubbles(bens).first().boundingBox()).toEqual(whileLoading)

  await button(bens, 'Open the photo').click()
  const shown = bens.getByRole('dialog').locator('img')
  await expect(shown).toHaveJSProperty('naturalHeight', 1600)
  expect(await shown.boundingBox()).toMatchObject({ width: 390, height: 520 })
  await bens.keyboard.press('Escape')
  await expect(bens.getByRole('dialog')).toBeHidden()

  const stored = await storedMessages(ben, tandem)
  expect(stored).toMatchObject([{ media: { width: 1200, height: 1600 } }, { body: 'Tu prends quoi ?' }])
  const { bytes } = await ben.api.getMedia({ mediaId: stored[0].media.id })
  expect(Buffer.from(bytes).includes(PLACE)).toBe(false)
  const [red, , blue] = await sharp(bytes).extract({ left: 1100, top: 100, width: 1, height: 1 }).raw().toBuffer()
  expect(red - blue).toBeGreaterThan(200)
})

test('photo: signing out takes an unsent one off the device', async ({ server, openApp }) => {
  const { ana, tandem } = await server.pair()
  const page = await openChatForOffline(openApp, ana, tandem)
  await page.context().setOffline(true)
  await chooseFromMenu(page, 'Photo')
  await pick(page, await makePhoto())
  await button(page.getByRole('dialog'), 'Send').click()
  await toChatTab(page)
  await expect(page.getByRole('button', { name: /^Ben.*Queued.*Photo/ })).toBeVisible()
  expect(await countUnsentFiles(page)).toBe(1)

  await page.getByRole('tab', { name: 'Me' }).last().click()
  await button(page, 'Sign out').click()
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /sign out/i })
    .click()
  await expect.poll(() => countUnsentFiles(page)).toBe(0)
})

test("photo: a report keeps it for the coordinator after its sender's account is deleted", async ({
  server,
  openApp,
}) => {
  const { ana, ben, tandem, coordinatorA } = await server.pair()
  const { seq } = await sendMedia(ben, tandem, 'photo')
  const anas = await openApp(ana, `/chat/${tandem.id}`)
  await expect(button(anas, 'Open the photo')).toBeVisible()
  const report = await ana.api.fileReport({
    tandemId: tandem.id,
    reason: 'other',
    description: 'See',
    messageSeqs: [seq],
  })

  await ben.api.deleteAccount({ password: PASSWORD })
  await expect(bubbles(anas)).toHaveText([/This photo is no longer available/])
  const carlas = await openApp(coordinatorA, `/coordinator/reports?report=${report.id}`)
  await button(carlas, 'Open the photo').click()
  await expect(carlas.getByRole('dialog').locator('img')).toHaveJSProperty('naturalHeight', 40)
})
