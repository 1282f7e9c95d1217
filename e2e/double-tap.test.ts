import { PASSWORD } from '../backend/test/helpers/people'
import { expect, test } from './helpers/fixtures'
import { button, field } from './helpers/locators'

/** Two taps on one spot, which the page sees as `gapMs` apart however long `between` takes. */
async function doubleTap(control, gapMs, between = async () => {}) {
  await control.click({ trial: true })
  const { x, y, width, height } = await control.boundingBox()
  const devTools = await control.page().context().newCDPSession(control.page())
  const start = Date.now()
  for (const delay of [0, gapMs]) {
    const tap = {
      x: x + width / 2,
      y: y + height / 2,
      button: 'left',
      clickCount: 1,
      timestamp: (start + delay) / 1000,
    }
    for (const type of ['mousePressed', 'mouseReleased'])
      await devTools.send('Input.dispatchMouseEvent', { type, ...tap })
    if (delay === 0) await between()
  }
  // Time for a second action to show, and for the next click to be one of its own.
  await control.page().waitForTimeout(800)
}

const shows = (locator) => () => expect(locator).toBeVisible()

test('a double tap moves sign-up on by one step, and quick taps on a box all count', async ({ server, openApp }) => {
  const university = await server.university()
  const page = await openApp(undefined, `/sign-up?university=${university.id}`, { paced: false })
  await page.getByLabel('Your name').fill('Ana')
  await page.getByLabel('University e-mail').fill(`ana@${university.emailDomains[0]}`)
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD)
  await doubleTap(button(page, 'Continue'), 150, shows(page.getByText('Step 2 of 5')))
  await expect.soft(page.getByRole('alert')).toHaveCount(0, { timeout: 1000 })

  for (const [label, language] of [
    ['I speak natively', 'English'],
    ['I want to learn', 'French'],
  ]) {
    await button(page, `${label}: Add a language`).press('Enter')
    await page.getByLabel('Search languages').fill(language)
    await button(page, language).press('Enter')
  }
  await button(page, 'Continue').press('Enter')
  const speaking = page.getByRole('checkbox', { name: 'Speaking' })
  await doubleTap(speaking, 150, () => expect(speaking).toBeChecked())
  await expect(speaking).not.toBeChecked()
  await speaking.click()
  await doubleTap(button(page, 'Continue'), 600, shows(page.getByText('Step 4 of 5')))
  await expect(page.getByText('Step 4 of 5')).toBeVisible()
})

test('a double tap on Save opens no blank form, and one that opens a form does not submit it', async ({
  server,
  openApp,
}) => {
  const ana = await server.learner(await server.university())
  const page = await openApp(ana, '/journal', { paced: false })
  await button(page, 'New entry').press('Enter')
  await page.locator('textarea').fill('Au marché')
  await doubleTap(button(page, /^Save/), 600, shows(button(page, 'New entry')))
  await expect.soft(page).toHaveURL('/journal', { timeout: 1000 })

  await page.goto('/vocabulary')
  await doubleTap(button(page, 'New list'), 300, shows(page.getByRole('dialog')))
  await expect(field(page, 'List name')).toHaveAttribute('aria-invalid', 'false')
})

test('a double tap on Accept does not hang up, and one on Hang up does not call again', async ({ server, openApp }) => {
  const university = await server.university()
  const ana = await server.learner(university, { displayName: 'Ana' })
  const ben = await server.learner(university, { displayName: 'Ben', nativeLanguages: ['fr'], targetLanguages: ['en'] })
  await server.tandem(ana, ben)
  const options = { paced: false, permissions: ['camera', 'microphone'] }
  const [caller, callee] = [await openApp(ana, '/', options), await openApp(ben, '/', options)]
  await expect(button(callee, 'Call Ana')).toBeVisible()
  await button(caller, 'Call Ben').click()

  await doubleTap(button(callee, 'Accept'), 400, shows(button(callee, 'Mute')))
  await expect(button(callee, 'Mute')).toBeVisible()
  await doubleTap(button(callee, 'Mute'), 150)
  await expect(caller.locator('[aria-live]').getByLabel('Ben has muted their microphone')).toBeAttached()
  await expect(button(callee, 'Unmute')).toBeVisible()

  await doubleTap(button(callee, 'Hang up'), 400, shows(button(callee, 'Call again')))
  await expect(button(callee, 'Call again')).toBeVisible()
  await expect(button(caller, 'Accept')).toHaveCount(0)
})
