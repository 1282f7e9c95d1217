import { afterAll, afterEach, beforeAll } from 'vitest'
import { closeDatabase, openDatabase } from '../../src/database'
import { loadSettings } from '../../src/lib/settings'
import { refusalBody } from '../../src/lib/wording'
import { startServer } from '../../src/server'
import { scratchInstallation } from './database'
import { createPeople } from './people'

/** Runs a real server with an empty database in this process, for the tests of one file. */
export function useServer(extraSettings = {}) {
  let installation
  let server
  const people = createPeople(() => server.url)

  beforeAll(async () => {
    installation = await scratchInstallation()
    loadSettings({ ...installation.environment, ...extraSettings })
    await openDatabase()
    server = await startServer()
  })
  afterEach(people.closeSockets)
  afterAll(async () => {
    await server.stop()
    await closeDatabase()
    await installation.remove()
  })

  return { ...people, url: () => server.url, environment: () => installation.environment }
}

/** The refusal that a call ends in, as plain data. */
export function refusalOf(call) {
  return call.then(
    (result) => Promise.reject(new Error(`Expected a refusal, but got ${JSON.stringify(result)}`)),
    (error) => (error.name === 'Refusal' ? refusalBody(error, 'en').error : Promise.reject(error)),
  )
}
