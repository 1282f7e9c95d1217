import { randomUUID } from 'node:crypto'
import { writeHistory } from '../backend/test/helpers/history'
import { setUpSupport, writeIn } from '../backend/test/support-thread/helpers'
import { bubbles } from './chat/screen'
import { DESKTOP, expect, test } from './helpers/fixtures'
import { button, field } from './helpers/locators'
import { holdWithMouse, wordSheet } from './notebook/screen'

/** Does what Chrome's translator does: it puts <font> elements in place of every text that is open to it. */
const translate = (page) =>
  page.evaluate(() => {
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT)
    const texts = []
    while (walker.nextNode()) texts.push(walker.currentNode)
    for (const text of texts) {
      if (text.parentElement.translate && !text.parentElement.closest('textarea, script, style'))
        text.replaceWith(Object.assign(document.createElement('font'), { textContent: text.nodeValue }))
    }
  })

test('the toolbar formats what is typed between two taps, and the rest stays as typed', async ({ server, openApp }) => {
  const { ana } = await server.pair()
  const page = await openApp(ana, '/journal')
  await button(page, 'New entry').click()
  await field(page, 'Your entry').pressSequentially('6. Dezember\n19. Dezember\n\nNachbar*innen und Tutor*innen: ')
  await button(page, 'Bold').click()
  await page.keyboard.type('今天很好。', { delay: 30 })
  await button(page, 'Bold').click()
  await page.keyboard.type(' 10~15 min, 20~30 words', { delay: 30 })
  await button(page, 'Italic').click()
  await page.keyboard.type(' Je (___) et tu (___).\nFin', { delay: 30 })
  await button(page, 'Preview').click()

  await expect(page.getByRole('listitem')).toHaveText(['6.Dezember', '19.Dezember'])
  await expect(page.getByText('今天很好。', { exact: true })).toHaveCSS('font-weight', '700')
  await expect(page.getByText('Je (___) et tu (___).', { exact: true })).toHaveCSS('font-style', 'italic')
  const whole = 'Nachbar*innen und Tutor*innen: 今天很好。 10~15 min, 20~30 words Je (___) et tu (___). Fin'
  await expect(page.getByText(whole, { exact: true })).toBeVisible()
})

test('a long press takes the whole word and the change under it, and knows a repeat by its accents', async ({
  server,
  openApp,
}) => {
  const { ana, ben, tandem } = await server.pair()
  await writeHistory(tandem, [ana], ['Ich bin schon da und es ist shön'])
  const correction = { body: 'Ich war schon da und es ist schön', correction: { ofSeq: 1, note: '' } }
  await (await ben.connect()).send('message:send', { tandemId: tandem.id, clientId: randomUUID(), ...correction })
  await writeHistory(tandem, [ben], ['Ein Wör\u00adter\u00adbuch'])
  const page = await openApp(ana, `/chat/${tandem.id}`, { viewport: DESKTOP })
  await expect(bubbles(page)).toHaveCount(3)
  const [term, warning] = [field(page, 'Word or phrase'), page.getByText('This list has that word already')]

  await holdWithMouse(page, 'buch')
  await expect.soft(term).toHaveValue('Wörterbuch')
  await term.fill('schon')
  await button(page, 'Save').click()
  await expect(wordSheet(page)).toBeHidden()
  await expect(page.getByText('“schon” is in')).toBeHidden({ timeout: 15_000 })
  await holdWithMouse(page, 'shön')
  await expect.soft(term).toHaveValue('schön')
  await term.fill('SCHON')
  await expect(warning).toBeVisible()
  await term.fill('schön')
  await expect(warning).toBeHidden()
})

test("a correction can be typed while the browser translates the page, and learners' words are left alone", async ({
  server,
  openApp,
}) => {
  const { ana, ben, tandem } = await server.pair()
  await writeHistory(tandem, [ben], ['I have twenty years and live in Lyon'])
  const page = await openApp(ana, `/chat/${tandem.id}`)
  await button(page, /^Actions for/).press('Enter')
  await button(page, 'Correct').press('Enter')
  for (const text of ['I am twenty years and live in Lyon', 'Twenty', 'I am twenty years old and I live in Lyon']) {
    await translate(page)
    await field(page, 'How you would say it').fill(text)
  }
  await button(page, 'Send correction').press('Enter')
  await expect(bubbles(page).last()).toContainText('I am twenty years old and I live in Lyon')
  await translate(page)
  await expect(page.locator('font', { hasText: 'Correction' }).first()).toBeAttached()
  await expect(bubbles(page).locator('font', { hasText: /twenty|Lyon/ })).toHaveCount(0)
})

test('a language is found by the other names that people use', async ({ server, openApp }) => {
  const { ana } = await server.pair()
  const page = await openApp(ana, '/vocabulary')
  await button(page, 'New list').click()
  await button(page, /^Language/).click()
  const names = { Mandarin: 'Chinese', Farsi: 'Persian', Punjabi: 'Panjabi', Bangla: 'Bengali', Slovene: 'Slovenian' }
  for (const [typed, name] of Object.entries(names)) {
    await field(page, 'Search languages').fill(typed)
    await expect(button(page, name)).toBeVisible()
  }
})

test('a search of the inbox opens the thread at the note that it found', async ({ server, openApp }) => {
  const { ana, carla, aboutAna } = await setUpSupport(server)
  await carla.api.addSupportNote({ ...aboutAna, body: 'Leaves for Köln in May' })
  for (let count = 1; count <= 70; count++) await writeIn(ana, ana, `Question ${count}`)
  const page = await openApp(carla, '/coordinator/support', { viewport: DESKTOP })
  await page.getByRole('textbox', { name: /^Search names/ }).fill('ana koeln')
  await button(page, /Köln/).click()
  await expect(page.getByLabel(/^Messages with/).getByText('Leaves for Köln in May')).toBeInViewport()
})
