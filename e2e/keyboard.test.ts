import { randomUUID } from 'node:crypto'
import { toInstant } from '../backend/src/lib/time'
import { publishSheet } from '../backend/test/helpers/sheets'
import { expect, test } from './helpers/fixtures'
import { button, field } from './helpers/locators'
import { addLanguage, enterAccount, nextStep } from './helpers/sign-up'

const heading = (page, name) => page.getByRole('heading', { name, exact: true })
const focused = (page) => page.locator(':focus')

async function press(page, ...keys) {
  for (const key of keys) await page.keyboard.press(key)
}

test('each step of sign-up has a title and takes the focus, and arrows work in its grid and radios', async ({
  server,
  openApp,
}) => {
  const university = await server.university()
  const page = await openApp()
  await enterAccount(page, university, { name: 'Ana', email: `ana@${university.emailDomains[0]}` })
  await expect(page.getByRole('heading', { level: 2 })).toBeFocused()
  await expect(page).toHaveTitle('Step 2 of 5 · Tandem')
  await addLanguage(page, 'I speak natively', 'English')
  await addLanguage(page, 'I want to learn', 'French')
  await nextStep(page)
  await page.getByRole('checkbox', { name: 'Speaking' }).click()
  await nextStep(page)

  await page.getByRole('checkbox', { name: 'Monday morning' }).focus()
  await press(page, 'ArrowDown', 'ArrowRight', 'Space')
  await expect(page.getByRole('checkbox', { name: 'Tuesday afternoon' })).toBeChecked()
  await press(page, 'Tab', 'Tab')
  await expect(button(page, 'Continue')).toBeFocused()
  await press(page, 'Enter')

  await expect(page).toHaveTitle('Step 5 of 5 · Tandem')
  await page.getByRole('radio').first().focus()
  await press(page, 'ArrowDown')
  await expect(page.getByRole('radio').nth(1)).toBeChecked()
  await press(page, 'ArrowUp', 'ArrowUp')
  await expect(page.getByRole('radio').last()).toBeChecked()
  await expect(page.getByRole('radio').last()).toBeFocused()
})

test('a long list is one stop, says its language, and gets the focus back from a sheet or a screen', async ({
  server,
  openApp,
}) => {
  const ana = await server.learner(await server.university())
  const made = () => ({ id: randomUUID(), createdAt: toInstant(Date.now()) })
  const list = { ...made(), kind: 'list', name: 'Cuisine', language: 'fr' }
  const word = { kind: 'word', listId: list.id, translation: 'word', example: '', mastered: false }
  const items = [list, ...Array.from({ length: 150 }, (_, index) => ({ ...made(), ...word, term: `mot ${index}` }))]
  while (items.length > 0) {
    const changes = items.splice(0, 20).map((item) => ({ id: randomUUID(), action: 'create', item }))
    await ana.api.changeNotebook({ changes })
  }
  const page = await openApp(ana, '/vocabulary')
  await button(page, /Cuisine/).press('Enter')
  await expect(heading(page, 'Cuisine')).toBeFocused()
  await expect(page).toHaveTitle('Cuisine · Tandem')
  await expect(page.getByText(/^mot /).first()).toHaveAttribute('lang', 'fr')
  await expect(page.getByText('word', { exact: true }).first()).not.toHaveAttribute('lang')

  await button(page, /^mot /).first().focus()
  await press(page, 'ArrowDown', 'ArrowDown')
  await expect(button(page, /^mot /).nth(2)).toBeFocused()
  await press(page, 'Tab', 'Tab')
  await expect(button(page, 'Add a word')).toBeFocused()
  await press(page, 'Enter')
  await expect(page.getByRole('dialog').getByRole('textbox').first()).toBeFocused()
  await press(page, 'Escape')
  await expect(button(page, 'Add a word')).toBeFocused()
  await press(page, 'Shift+Tab', 'Shift+Tab')
  await expect(button(page, /^mot /).nth(2)).toBeFocused()

  await button(page, 'Back').press('Enter')
  await expect(button(page, /Cuisine/)).toBeFocused()
  await expect(page).toHaveTitle('Vocabulary · Tandem')
})

test('Enter opens every kind of card, and each tab and test question takes the focus', async ({ server, openApp }) => {
  const university = await server.university()
  const ana = await server.learner(university)
  const ben = await server.learner(university, { displayName: 'Ben', nativeLanguages: ['fr'], targetLanguages: ['en'] })
  await server.tandem(ana, ben)
  await publishSheet(ben, await server.coordinator(university), {
    title: 'Au marché',
    body: 'Lisez ceci.',
    language: 'fr',
  })
  const page = await openApp(ana)
  await button(page, 'Message').press('Enter')
  await page.getByRole('link', { name: /Ben/ }).press('Enter')
  await expect(page).toHaveURL(/partner/)

  await page.goto('/sheets')
  await page.getByRole('link', { name: /Au marché/ }).press('Enter')
  await expect(page.locator('[lang=fr]', { hasText: 'Lisez ceci.' })).toBeVisible()

  await page.goto('/')
  await page.getByRole('tab', { name: /^Home/ }).focus()
  await press(page, 'ArrowLeft', 'ArrowLeft', 'Enter')
  await expect(heading(page, 'Support')).toBeFocused()
  await expect(page).toHaveTitle('Support · Tandem')

  await page.goto('/level/fr')
  await expect(heading(page, 'Your French level')).toBeFocused()
  await button(page, 'Take the placement test').click()
  for (const number of [1, 2]) {
    await expect(page.getByText(`Question ${number} of 20`)).toBeVisible()
    await expect(page.getByRole('heading', { level: 2 })).toBeFocused()
    await press(page, 'Tab', 'ArrowDown', 'Tab', 'Enter')
  }
})

test("on a phone a coordinator's detail takes the focus, and gives it back to its row", async ({ server, openApp }) => {
  const university = await server.university()
  await server.learner(university, { displayName: 'Ana', status: 'pending' })
  const page = await openApp(await server.coordinator(university), '/coordinator/learners', {
    viewport: { width: 390, height: 844 },
  })
  await expect(heading(page, 'Learners')).toBeFocused()
  await button(page, /Ana/).press('Enter')
  await expect(focused(page)).toHaveText('Ana')
  await expect(page).toHaveTitle('Learners · Tandem')
  await button(page, 'Back').press('Enter')
  await expect(button(page, /Ana/)).toBeFocused()
})

test("in a phone's browser Return breaks the line, and the composer stays above a keyboard that covers the page", async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.learner(await server.university()), '/support', {
    hasTouch: true,
    isMobile: true,
  })
  const composer = field(page, /./)
  await composer.pressSequentially('Hello\nagain')
  await expect.soft(composer).toHaveValue('Hello\nagain')

  // Chromium has no keyboard to show, so this does to the visual viewport what Safari's does.
  const showOnly = (height, offsetTop) =>
    page.evaluate(
      (sizes) => {
        for (const [name, value] of Object.entries(sizes))
          Object.defineProperty(visualViewport, name, { value, configurable: true })
        visualViewport.dispatchEvent(new Event('resize'))
      },
      { height, offsetTop },
    )
  await showOnly(500, 40)
  await expect(page.getByRole('navigation')).toHaveCount(0)
  const { y, height } = await composer.boundingBox()
  expect(y + height).toBeLessThanOrEqual(540)
  expect((await heading(page, 'Support').boundingBox()).y).toBeGreaterThanOrEqual(40)
  await showOnly(844, 0)
  await expect(page.getByRole('navigation')).toBeInViewport({ ratio: 1 })
})
