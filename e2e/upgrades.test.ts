import { readdirSync, readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { brotliDecompressSync } from 'node:zlib'
import { expect, test } from '@playwright/test'
import { createApi } from '@tandem/client/api'
import Sqlite from 'better-sqlite3'
import { storedItems } from '../backend/test/notebook/items'
import { scratchInstallation } from '../backend/test/helpers/database'
import { storedMessages } from '../backend/test/helpers/history'
import { spawnServer } from '../backend/test/helpers/process'
import { paceClicks } from '../scripts/browser'
import { bubble, composer } from './chat/screen'
import { PHONE } from './helpers/fixtures'
import { button, field } from './helpers/locators'

// A browser's storage from each release, and the database that it belongs to. scripts/make-device-fixture.ts adds a pair.
const RELEASES = new URL('releases/', import.meta.url)
const releases = readdirSync(RELEASES).flatMap((name) => name.match(/^(.+)\.json$/)?.[1] ?? [])
const read = (name: string) => readFileSync(new URL(name, RELEASES))

async function serveDatabaseOf(release: string) {
  const { environment, remove } = await scratchInstallation()
  const file = join(environment.DATA_DIR, 'tandem.sqlite')
  writeFileSync(file, brotliDecompressSync(read(`${release}.sqlite.br`)))
  // The fixture outlives its session.
  new Sqlite(file).exec(`UPDATE sessions SET expiresAt = ${Date.now() + 3_600_000}`).close()
  const server = await spawnServer({ ...environment, DATABASE_URL: '' })
  return { url: server.url, stop: () => server.stop().then(remove) }
}

async function expectAllShown(page, chatId: string) {
  await page.goto(`/chat/${chatId}`)
  await expect(page.getByText('Correction').first()).toBeAttached()
  await expect(bubble(page, 'Toujours sans réseau 🚆')).toHaveCount(1)
  await expect(composer(page)).toHaveValue('Une phrase à moitié')

  await page.goto('/vocabulary')
  await expect(button(page, /First words.*2 words/)).toBeVisible()
  await button(page, /In the kitchen.*4 words · 2 mastered/).click()
  for (const word of [/le beurre.*salted butter/, /^la pâte/, /^je suis allée/])
    await expect(button(page, word)).toBeVisible()

  await page.goto('/journal')
  for (const entry of [/Written with no network/, /Wrote two recipes/, /Talked about baking/])
    await expect(button(page, entry)).toBeVisible()
  await button(page, 'New entry').click()
  await expect(field(page, 'Your entry')).toHaveValue('Half a thought')
}

for (const release of releases) {
  test(`a device's storage from release ${release} opens whole, and its unsent work arrives once`, async ({
    browser,
  }) => {
    const localStorage = JSON.parse(read(`${release}.json`).toString())
    const valueOf = (key: string) => localStorage.find(({ name }) => name.includes(key)).value
    const chat = JSON.parse(valueOf(':outbox:')).to
    const server = await serveDatabaseOf(release)
    const storageState = { cookies: [], origins: [{ origin: server.url, localStorage }] }
    const context = await browser.newContext({
      baseURL: server.url,
      viewport: PHONE,
      storageState,
      serviceWorkers: 'block',
    })
    try {
      await paceClicks(context)
      const maya = { api: createApi({ serverUrl: server.url, getToken: () => valueOf('session-token') }) }
      const [messages, items] = [await storedMessages(maya, chat), await storedItems(maya)]

      const offline = await context.newPage()
      await offline.route('**/api/**', (route) => route.abort())
      await offline.routeWebSocket(/socket\.io/, (socket) => socket.close())
      await expectAllShown(offline, chat.id)
      await offline.close()
      expect(await storedItems(maya)).toEqual(items)

      const online = await context.newPage()
      await expectAllShown(online, chat.id)
      await expect
        .poll(() => online.evaluate(() => Object.keys(window.localStorage).join()))
        .not.toMatch(/outbox|change/)
      const sent = (await storedMessages(maya, chat)).slice(messages.length)
      expect(sent.map(({ body }) => body)).toEqual(['Écrit dans le train', 'Toujours sans réseau 🚆'])
      const isUntouched = ({ term, body }) => !/^(un moule|le beurre|ajouter|Wrote a whole)/.test(term ?? body)
      expect(await storedItems(maya)).toMatchObject([
        ...items.filter(isUntouched),
        { term: 'un moule', mastered: true },
        { term: 'le beurre', translation: 'salted butter' },
        { term: 'la pâte' },
        { body: 'Wrote **two** recipes.' },
        { body: 'Written with no network.' },
      ])
    } finally {
      await context.close()
      await server.stop()
    }
  })
}
