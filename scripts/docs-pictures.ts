// Photographs a fresh demo for the README and docs/coordinators.md: npm run docs:pictures
import { chromium, type Page } from '@playwright/test'
import { DEMO_PASSWORD, emailOf } from '../backend/src/demo/network/universities'
import { scratchInstallation } from '../backend/test/helpers/database'
import { spawnServer } from '../backend/test/helpers/process'
import { chromiumOptions, paceClicks } from './browser'

const installation = await scratchInstallation()
const demo = await spawnServer(installation.environment, 'demo')
const browser = await chromium.launch(chromiumOptions())

const press = (page: Page, name: string | RegExp, role: 'button' | 'tab' = 'button') =>
  page.getByRole(role, { name }).first().click()

async function signIn(handle: string, width: number, height: number): Promise<Page> {
  const page = await browser.newPage({ baseURL: demo.url, viewport: { width, height }, timezoneId: 'Europe/London' })
  await paceClicks(page.context())
  await page.goto('/sign-in')
  await page.getByLabel('E-mail').fill(emailOf(handle, 'harrowmere'))
  await page.getByLabel('Password', { exact: true }).fill(DEMO_PASSWORD)
  await press(page, 'Sign in')
  await page.waitForURL((url) => url.pathname !== '/sign-in')
  return page
}

/** Once `text` is on screen and nothing is loading. */
async function photograph(page: Page, name: string, text: string | RegExp): Promise<void> {
  await page.getByText(text).filter({ visible: true }).first().waitFor()
  await page.mouse.move(0, 0)
  await page.waitForTimeout(1000)
  await page.screenshot({ path: `docs/images/${name}.png` })
}

try {
  const phone = await signIn('maya', 390, 780)
  await photograph(phone, 'learner-home', 'Camille')
  await press(phone, /^Chat/, 'tab')
  await press(phone, /Camille/)
  await photograph(phone, 'learner-chat', 'Correction')

  const desk = await signIn('helen', 1280, 800)
  await photograph(desk, 'dashboard', 'Reports to handle')
  await press(desk, /Harassment/)
  await photograph(desk, 'report', 'Attached messages')

  await desk.goto('/coordinator/learners?status=pending')
  await press(desk, /^Amara/)
  await photograph(desk, 'approving', 'Availability')

  await desk.goto('/coordinator/support')
  await press(desk, /^Hannah/)
  await photograph(desk, 'inbox', 'Suggested replies')
  await press(desk, /^Needs attention/, 'tab')
  await press(desk, /No partner/)
  await photograph(desk, 'needs-attention', /Waiting \d+ days for a partner/)

  await desk.goto('/coordinator/matching')
  await press(desk, 'Run matching')
  await press(desk, /⇄/)
  await photograph(desk, 'matching', 'Why this pair')
} finally {
  await browser.close()
  await demo.stop()
  await installation.remove()
}
