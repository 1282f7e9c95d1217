import { test as base, expect } from '@playwright/test'
import { closeDatabase, openDatabase } from '../../backend/src/database'
import { loadSettings } from '../../backend/src/lib/settings'
import { scratchInstallation } from '../../backend/test/helpers/database'
import { createPeople } from '../../backend/test/helpers/people'
import { spawnServer } from '../../backend/test/helpers/process'
import { paceClicks } from '../../scripts/browser'

export { expect }
export const PHONE = { width: 390, height: 844 }
export const DESKTOP = { width: 1280, height: 800 }

/** What signing in leaves in a browser, without the cost of loading the app for it. */
function storageOf({ token, actor, api, connect, ...account }, origin) {
  const localStorage = [
    { name: 'session-token', value: token },
    { name: 'session-account', value: JSON.stringify(account) },
  ]
  return { cookies: [], origins: [{ origin, localStorage }] }
}

/** Waits for what the app does a moment after its first screen: loading the other screens, and saving itself. */
export async function untilReadyForOffline(page, { serviceWorkers = 'allow' } = {}) {
  const isReady = async (needsCopy) => {
    const loaded = performance.getEntriesByType('resource').map(({ name }) => name)
    if (!loaded.some((url) => url.includes('/lazyScreens-'))) return false
    const catalogues = JSON.parse(document.querySelector('[data-catalogues]').dataset.catalogues)
    return !needsCopy || Boolean(await caches.match(catalogues[document.documentElement.lang], { ignoreVary: true }))
  }
  await expect.poll(() => page.evaluate(isReady, serviceWorkers === 'allow'), { timeout: 30_000 }).toBe(true)
}

export const test = base.extend({
  serverSettings: [{}, { option: true }],

  /** Each test has a server process and a database of its own. People are made straight in that database. */
  server: async ({ serverSettings }, use) => {
    const installation = await scratchInstallation()
    const environment = { ...installation.environment, ...serverSettings }
    loadSettings(environment)
    await openDatabase()
    let running = await spawnServer(environment)
    const { url } = running
    const people = createPeople(() => url)
    const restart = async () => {
      await running.stop('SIGKILL')
      running = await spawnServer({ ...environment, PORT: new URL(url).port })
    }
    /** The server takes connections meanwhile, and answers nothing. */
    const whileFrozen = async (work) => {
      process.kill(running.pid, 'SIGSTOP')
      await work().finally(() => process.kill(running.pid, 'SIGCONT'))
    }
    await use({ ...people, url, whileFrozen, restart })
    people.closeSockets()
    await running.stop('SIGKILL')
    await closeDatabase()
    await installation.remove()
  },

  baseURL: ({ server }, use) => use(server.url),

  context: async ({ context }, use) => {
    await paceClicks(context)
    await use(context)
  },

  /** Opens the app on a device of its own, signed in as `person` if one is given. It must ask no other host for anything. */
  openApp: async ({ browser, server }, use) => {
    const contexts = []
    const faults = []
    await use(async (person?, path = '/', { paced = true, ...options } = {}) => {
      const viewport = person?.role === 'coordinator' ? DESKTOP : PHONE
      const storageState = person ? storageOf(await server.person(person.id), server.url) : undefined
      const context = await browser.newContext({ viewport, storageState, ...options })
      contexts.push(context)
      if (paced) await paceClicks(context)
      context.on('weberror', (error) => faults.push(error.error().stack))
      context.on('request', (request) => {
        if (/^http/.test(request.url()) && !request.url().startsWith(server.url))
          faults.push(`asked for ${request.url()}`)
      })
      const page = await context.newPage()
      const setOffline = context.setOffline.bind(context)
      let readyForOffline
      context.setOffline = async (offline) => {
        await (readyForOffline ??= untilReadyForOffline(context.pages()[0], options))
        await setOffline(offline)
      }
      await page.goto(path)
      return page
    })
    await Promise.all(contexts.map((context) => context.close()))
    expect(faults).toEqual([])
  },
})
