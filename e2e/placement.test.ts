import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { testedLanguages } from '@tandem/domain/placement/bands'
import { fifteenOfTwenty, itemsOf, keyTo } from '../backend/test/helpers/placement'
import { DESKTOP, expect, test } from './helpers/fixtures'
import { button } from './helpers/locators'
import { signUp } from './helpers/sign-up'

const atQuestion = (page, number) => expect(page.getByText(`Question ${number} of 20`)).toBeVisible()

/** Reads the French question off the screen, and picks a right or a wrong option for it. */
async function choose(page, number, isRight = (_band) => true) {
  await atQuestion(page, number)
  const shown = (await page.locator('[lang=fr]').allInnerTexts()).slice(0, -1)
  const prompt = shown.join('\n').replaceAll('\u00a0', ' ').replace(/_+/, '___')
  const { band, right, wrong } = keyTo('fr', { passage: null, prompt })
  await page.getByRole('radio', { name: isRight(band) ? right : wrong[0], exact: true }).click()
}

test('acceptance 3: 15 of 20, with A1 to B1 passed and B2 not, shows B1', async ({ server, openApp }) => {
  const university = await server.university({ emailDomains: ['uni.example'] })
  const page = await openApp()
  await signUp(page, university, { name: 'Ana', email: 'ana@uni.example' })
  await button(page, 'Take the placement test').click()
  const isRight = fifteenOfTwenty()
  for (let number = 1; number <= 20; number++) {
    await choose(page, number, isRight)
    await button(page, number < 20 ? 'Next' : 'See my level').click()
  }

  await expect(page.getByRole('heading', { name: 'B1 · Intermediate' })).toBeVisible()
  await expect(page.getByRole('heading', { name: '15 of 20 right' })).toBeVisible()
  await expect(page.getByText(/^\d+ of \d+$/)).toHaveText(['3 of 3', '3 of 3', '7 of 7', '2 of 7'])
  await button(page, 'Continue').click()
  await expect(page.getByText('Pending approval')).toBeVisible()
  await expect(page.getByText('B1 · Intermediate (tested)')).toBeVisible()

  await page.getByRole('tab', { name: 'Me', exact: true }).click()
  await page.getByRole('button', { name: /French.*tested/ }).click()
  await button(page, 'Take the test again').click()
  await atQuestion(page, 1)
})

test('the placement test waits while offline, and goes on from another device', async ({ server, openApp }) => {
  const learner = await server.learner(await server.university(), { level: null })
  const phone = await openApp(learner, '/level/fr')
  await button(phone, 'Take the placement test').click()
  await choose(phone, 1)
  await phone.context().setOffline(true)
  await expect(phone.getByText("You're offline", { exact: true })).toBeVisible()
  await expect(phone.getByRole('radio')).toHaveCount(0)
  await phone.context().setOffline(false)
  await button(phone, 'Next').click()
  await atQuestion(phone, 2)

  const laptop = await openApp(learner, '/level/fr', { viewport: DESKTOP, colorScheme: 'dark' })
  await button(laptop, 'Continue at question 2').click()
  await laptop.getByRole('radio', { name: "I don't know" }).click()
  await button(laptop, 'Next').click()
  await atQuestion(phone, 3)
  await phone.reload()
  await atQuestion(phone, 3)

  await button(phone, 'Back').click()
  await button(phone, 'Start again').click()
  await phone.getByRole('dialog').getByRole('button', { name: 'Start again' }).click()
  await atQuestion(phone, 1)
  await atQuestion(laptop, 1)
})

test('no placement item is in the web app', () => {
  const folder = join(import.meta.dirname, '../dist/web')
  const scripts = readdirSync(folder, { recursive: true, encoding: 'utf8' }).filter((name) => name.endsWith('.js'))
  const code = scripts.map((name) => readFileSync(join(folder, name), 'utf8')).join('')
  expect(code).toContain('Take the placement test')
  // The bundler escapes all but ASCII.
  const prompts = testedLanguages.flatMap(itemsOf).filter(({ prompt }) => /^[ -~]+$/.test(prompt))
  expect(prompts.filter(({ prompt }) => code.includes(prompt))).toEqual([])
})
