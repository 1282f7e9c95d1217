// Keeps a browser's storage as this release writes it, with unsent work in it, and the database that it belongs to:
// npm run fixture:device. Run it before each release, and commit both files. An argument names another build's tandem.js.
import { execFileSync } from 'node:child_process'
import { readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { brotliCompressSync } from 'node:zlib'
import { chromium, expect, type Page } from '@playwright/test'
import { DEMO_PASSWORD, emailOf } from '../backend/src/demo/network/universities'
import { scratchInstallation } from '../backend/test/helpers/database'
import { spawnListener, TANDEM } from '../backend/test/helpers/process'
import { chromiumOptions, paceClicks } from './browser'

/** `e2e/upgrades.test.ts` looks for each of these texts. */
async function workOffline(page: Page): Promise<void> {
  const press = (name: string | RegExp, role: 'button' | 'tab' | 'checkbox' = 'button') =>
    page.getByRole(role, { name, exact: true }).last().click()
  const fill = (name: string, text: string) => page.getByRole('textbox', { name, exact: true }).fill(text)

  await page.goto('/sign-in')
  await page.getByLabel('E-mail').fill(emailOf('maya', 'harrowmere'))
  await page.getByLabel('Password', { exact: true }).fill(DEMO_PASSWORD)
  await press('Sign in')
  const stored = async () => JSON.stringify(await page.context().storageState())
  for (const key of ['notebook:copy:f', 'timeline:', ':reads'])
    await expect.poll(stored, { timeout: 30_000 }).toContain(key)
  await press(/^Chat/, 'tab')
  await press(/Camille/)
  await page.getByText('Correction').first().waitFor()
  await page.context().setOffline(true)

  for (const text of ['Écrit dans le train', 'Toujours sans réseau 🚆']) {
    await fill('Message', text)
    await press('Send')
    await page.getByRole('log').getByText(text).waitFor()
  }
  await fill('Message', 'Une phrase à moitié')
  await press('Back')

  await press('Learn', 'tab')
  await press(/^Vocabulary/)
  await press(/In the kitchen/)
  await press('Mastered: un moule', 'checkbox')
  await press(/^le beurre/)
  await fill('Translation', 'salted butter')
  await press('Save')
  await press(/^ajouter/)
  await press('Delete word')
  await press('Delete')
  await press('Add a word')
  await fill('Word or phrase', 'la pâte')
  await press('Save')
  await press('Back')
  await press('Back')

  await press(/^Journal/)
  await press(/Wrote a whole recipe/)
  await press('Edit entry')
  await fill('Your entry', 'Wrote **two** recipes.')
  await press('Save')
  await page.getByRole('button', { name: 'Edit entry' }).waitFor()
  await press('Back')
  await press('New entry')
  await fill('Your entry', 'Written with no network.')
  await press('Save')
  await press('New entry')
  await fill('Your entry', 'Half a thought')
  // The saved screens are written a second after they change.
  await page.waitForTimeout(1500)
}

const tandem = process.argv[2] ?? TANDEM
const { environment, remove } = await scratchInstallation()
const demo = await spawnListener([tandem, 'demo'], environment)
const browser = await chromium.launch(chromiumOptions())
try {
  const page = await browser.newPage({ baseURL: demo.url, viewport: { width: 390, height: 844 } })
  await paceClicks(page.context())
  await workOffline(page)
  const { origins } = await page.context().storageState()

  const env = { ...process.env, DATA_DIR: join(environment.DATA_DIR, 'demo'), DATABASE_URL: '' }
  const database = join(environment.DATA_DIR, 'copy.sqlite')
  execFileSync(process.execPath, [tandem, 'backup', database], { env })

  const { version } = JSON.parse(readFileSync(join(tandem, '../../package.json'), 'utf8')) as { version: string }
  const fixture = `e2e/releases/${version}`
  // A released fixture never changes.
  writeFileSync(`${fixture}.json`, `${JSON.stringify(origins[0]!.localStorage, null, 2)}\n`, { flag: 'wx' })
  writeFileSync(`${fixture}.sqlite.br`, brotliCompressSync(readFileSync(database)), { flag: 'wx' })
  console.log(`Wrote ${fixture}.json and ${fixture}.sqlite.br`)
} finally {
  await browser.close()
  await demo.stop()
  await remove()
}
