import { join } from 'node:path'
import { onTestFinished } from 'vitest'
import { closeDatabase, openDatabase } from '../../src/database'
import { loadSettings } from '../../src/lib/settings'
import { scratchInstallation } from '../helpers/database'
import { createPeople } from '../helpers/people'
import { spawnServer } from '../helpers/process'

export const onMysql = Boolean(process.env.DATABASE_URL)

/** Settings for an installation that lasts for this test, and that this process uses from now on. */
export async function emptyInstallation() {
  const { environment, remove } = await scratchInstallation()
  onTestFinished(remove)
  loadSettings(environment)
  // These tests cause failures, which a spawned server repeats on the terminal only at the level "error".
  return { environment: { ...environment, LOG_LEVEL: 'info' }, file: join(environment.DATA_DIR, 'tandem.sqlite') }
}

/** An installation with one tandem, whose database only the servers that `serve` starts have open. */
export async function installationWithPair() {
  const installation = await emptyInstallation()
  await openDatabase()
  const { ana, tandem } = await createPeople(() => '')
    .pair()
    .finally(closeDatabase)

  async function serve(extraSettings = {}) {
    const server = await spawnServer({ ...installation.environment, ...extraSettings })
    const people = createPeople(() => server.url)
    onTestFinished(async () => {
      people.closeSockets()
      await server.stop('SIGKILL')
    })
    const api = people.apiFor(ana.token)
    const socket = await people.connect(ana.token)

    async function storedMessages(afterSeq = 0) {
      const { messages } = await api.listMessages({ conversationId: tandem.id, afterSeq, limit: 200 })
      return messages.length > 0 ? [...messages, ...(await storedMessages(messages.at(-1).seq))] : []
    }

    return {
      ...server,
      ...people,
      api,
      storedMessages,
      say: (body: string, clientId?: string) => socket.say(tandem, body, clientId),
      health: async () => (await fetch(`${server.url}/api/health`)).status,
    }
  }

  return { ...installation, ana, serve }
}

/** Sends on several lanes at once, each until a send fails or `stop` is called. */
export function keepSending(server, lanes = 8) {
  const acks = []
  let isStopped = false
  const ended = Promise.allSettled(
    Array.from({ length: lanes }, async () => {
      while (!isStopped) acks.push(await server.say(`Message after ${acks.length}`))
    }),
  )
  return {
    acks,
    /** Resolves to the acks, in order. */
    async stop() {
      isStopped = true
      await ended
      return acks.sort((a, b) => a.seq - b.seq)
    },
  }
}
