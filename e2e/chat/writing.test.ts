import AxeBuilder from '@axe-core/playwright'
import { writeHistory } from '../../backend/test/helpers/history'
import { expect, test } from '../helpers/fixtures'
import { bubble, bubbles, composer, log, openActions, send, toChatTab } from './screen'

const directionOf = (locator) => locator.evaluate((element) => getComputedStyle(element).direction)

test('Enter sends, but not with Shift, and not to confirm a word in an input method', async ({ server, openApp }) => {
  const { ana, tandem } = await server.pair()
  const page = await openApp(ana, `/chat/${tandem.id}`)
  await composer(page).click()
  const devtools = await page.context().newCDPSession(page)
  await devtools.send('Input.imeSetComposition', { text: 'にほんご', selectionStart: 4, selectionEnd: 4 })
  await devtools.send('Input.dispatchKeyEvent', { type: 'rawKeyDown', key: 'Enter', windowsVirtualKeyCode: 229 })
  await devtools.send('Input.insertText', { text: 'にほんご' })
  await page.keyboard.press('Shift+Enter')
  await page.keyboard.type('second line')
  await expect(composer(page)).toHaveValue('にほんご\nsecond line')

  await page.keyboard.press('Enter')
  await expect(bubbles(page)).toHaveText([/^にほんご\nsecond line/])
  await expect(composer(page)).toBeFocused()
})

test('Arabic runs right to left in the composer, the bubble and the preview', async ({ server, openApp }) => {
  const text = 'نلتقي في Room 12 غدًا!'
  const { ana, tandem } = await server.pair()
  const page = await openApp(ana, `/chat/${tandem.id}`)
  await composer(page).fill(text)
  expect(await directionOf(composer(page))).toBe('rtl')
  await composer(page).press('Enter')
  expect(await directionOf(log(page).getByText(text))).toBe('rtl')
  await toChatTab(page)
  expect(await directionOf(page.getByRole('button', { name: /^Ben/ }).getByText(text))).toBe('rtl')
})

test('text shows as typed, and what is too long stays in the composer', async ({ server, openApp }) => {
  const { ana, tandem } = await server.pair()
  const page = await openApp(ana, `/chat/${tandem.id}`)
  for (const text of ["$1 :name '; PRAGMA foreign_keys; <b>x</b> {{name}}", `${'a'.repeat(1999)}😀`]) {
    await send(page, text)
    await expect(bubble(page, text).getByRole('img', { name: 'Sent' })).toBeVisible()
  }
  await composer(page).fill('a'.repeat(2001))
  await composer(page).press('Enter')
  await expect(page.getByRole('alert').filter({ hasText: 'at most 2,000 characters' })).toBeVisible()
  await expect(composer(page)).toHaveValue('a'.repeat(2001))

  await send(page, 'See https://uni.example/a, not javascript:alert(1)')
  await expect(log(page).getByRole('link')).toHaveAttribute('href', 'https://uni.example/a')
  await expect(bubbles(page)).toHaveCount(3)
})

test('a draft survives a reload, and only in its own conversation', async ({ server, openApp }) => {
  const university = await server.university()
  const ana = await server.learner(university, { targetLanguages: ['fr', 'de'] })
  const partner = (displayName: string, language: string) =>
    server.learner(university, { displayName, nativeLanguages: [language], targetLanguages: ['en'] })
  const tandem = await server.tandem(ana, await partner('Ben', 'fr'), { languageA: 'fr' })
  await server.tandem(ana, await partner('Cleo', 'de'), { languageA: 'de' })
  const page = await openApp(ana, `/chat/${tandem.id}`)
  await composer(page).fill('Half a thought')
  await toChatTab(page)
  await page.getByRole('button', { name: /^Cleo/ }).click()
  await expect(page.getByText('Say hello to Cleo')).toBeVisible()
  await page.reload()
  await expect(composer(page)).toHaveValue('')

  await toChatTab(page)
  await page.getByRole('button', { name: /^Ben.*Draft: Half a thought/ }).click()
  await expect(composer(page)).toHaveValue('Half a thought')
})

test('a full device is reported, and the text stays', async ({ server, openApp }) => {
  const { ana, tandem } = await server.pair()
  const page = await openApp(ana, `/chat/${tandem.id}`)
  await expect(composer(page)).toBeVisible()
  await page.evaluate(() => {
    // Saved copies would otherwise give way to the message.
    for (const key of Object.keys(localStorage)) if (key.startsWith('account:')) localStorage.removeItem(key)
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.setItem(`filler-${size}`, 'x'.repeat(size))
      } catch {
        // Too large for what is left; half of it may fit.
      }
    }
  })
  const text = 'word '.repeat(380).trim()
  await composer(page).fill(text)
  await composer(page).press('Enter')
  await expect(page.getByRole('alert').filter({ hasText: 'no room' })).toBeVisible()
  await expect(composer(page)).toHaveValue(text)
})

test('a starter fills the composer, and the partner sees typing', async ({ server, openApp }) => {
  const { ana, ben, tandem } = await server.pair()
  const [anas, bens] = [await openApp(ana, `/chat/${tandem.id}`), await openApp(ben, `/chat/${tandem.id}`)]
  await expect(bens.getByText('Say hello to Ana')).toBeVisible()
  await anas.getByRole('button', { name: /we both like music/ }).click()
  await expect(composer(anas)).toHaveValue(/we both like music/)
  await expect(async () => {
    await composer(anas).press('!')
    await expect(bens.getByText('Ana is typing…')).toBeVisible({ timeout: 1000 })
  }).toPass()
})

test('a correction is made by keyboard, queues offline, counts as unread and shows what changed', async ({
  server,
  openApp,
}) => {
  const { ana, ben, tandem } = await server.pair()
  await writeHistory(tandem, [ben], ['我昨天去学校吗'])
  const [anas, bens] = [await openApp(ana, `/chat/${tandem.id}`), await openApp(ben, '/chat')]
  await expect(bubbles(anas)).toHaveCount(1)
  await anas.context().setOffline(true)
  await anas.getByRole('button', { name: /^Actions for/ }).press('Enter')
  await anas.getByRole('button', { name: 'Correct', exact: true }).press('Enter')
  await anas.getByRole('button', { name: 'Send correction' }).press('Enter')
  await expect(anas.getByText('Change something first.')).toBeVisible()
  await anas.getByLabel('How you would say it').fill('我昨天去了学校')
  await anas.getByLabel('Note (optional)').fill('了 marks a finished action')
  await anas.getByRole('button', { name: 'Send correction' }).press('Enter')
  await expect(bubbles(anas).last()).toContainText(/finished action.*Queued/)

  await anas.context().setOffline(false)
  await expect(bens.getByRole('tab', { name: 'Chat, 1 new' })).toBeVisible()
  await bens.getByRole('button', { name: /^Ana.*Correction/ }).click()
  for (const page of [anas, bens]) {
    const correction = bubbles(page).last()
    await expect(correction.getByText('吗', { exact: true })).toHaveCSS('text-decoration-line', 'line-through')
    await expect(correction.getByText('了', { exact: true })).toHaveCSS('text-decoration-line', 'underline')
    await expect(correction.getByRole('group', { name: 'Added: 了' })).toBeVisible()
  }
  expect((await new AxeBuilder({ page: bens }).withTags(['wcag2a', 'wcag2aa']).analyze()).violations).toEqual([])

  await openActions(bens, '我昨天去学校吗')
  await expect(bens.getByRole('button', { name: 'Copy' })).toBeVisible()
  await expect(bens.getByRole('button', { name: 'Correct', exact: true })).toHaveCount(0)
})
