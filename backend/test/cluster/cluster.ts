import { Redis } from 'ioredis'
import { expect, onTestFinished } from 'vitest'
import { closeDatabase, openDatabase } from '../../src/database'
import { loadSettings } from '../../src/lib/settings'
import { scratchInstallation } from '../helpers/database'
import { eventually, openDevice } from '../helpers/device'
import { openLink } from '../helpers/link'
import { createPeople } from '../helpers/people'
import { spawnServer } from '../helpers/process'
import { freePort, startRedis } from './programs'

async function ownRedis() {
  const port = await freePort()
  const url = `redis://127.0.0.1:${port}`
  let running = await startRedis(port)
  onTestFinished(() => running.stop())
  return {
    url,
    kill: () => running.stop(),
    restart: async () => void (running = await startRedis(port)),
    freeze: () => running.signal('SIGSTOP'),
    thaw: () => running.signal('SIGCONT'),
    inspect() {
      const client = new Redis(url, { retryStrategy: () => null })
      onTestFinished(() => client.disconnect())
      return client
    },
  }
}

/** A server process with its own link to Redis, and the makers of people and devices that use it. */
async function startMember(environment, redisUrl: string) {
  const toRedis = await openLink(redisUrl)
  onTestFinished(toRedis.close)
  const server = await spawnServer({ ...environment, REDIS_URL: toRedis.url.replace('http', 'redis') })
  onTestFinished(() => server.stop('SIGKILL'))
  const people = createPeople(() => server.url)
  onTestFinished(people.closeSockets)
  return { ...server, ...people, toRedis }
}

/** For one test: two server processes that start at once on an empty database, and a Redis. */
export async function startCluster(extraSettings = {}) {
  if (!process.env.DATABASE_URL) throw new Error('Set DATABASE_URL to a MySQL or MariaDB server for tests.')
  const installation = await scratchInstallation()
  onTestFinished(installation.remove)
  const redis = await ownRedis()
  const environment = { ...installation.environment, LOG_LEVEL: 'info', ...extraSettings }
  const [a, b] = await Promise.all([startMember(environment, redis.url), startMember(environment, redis.url)])

  // This process only makes the accounts.
  loadSettings(environment)
  await openDatabase()
  onTestFinished(closeDatabase)
  return { a, b, redis, environment: { ...environment, REDIS_URL: redis.url } }
}

/** The app's client, connected and with a conversation open. `failOverTo` does what a load balancer would. */
export async function deviceOn(server, person, conversation) {
  const address = new URL(server.url)
  const device = await openDevice(address, person)
  onTestFinished(device.close)
  await device.online()
  device.client.open(conversation.id)
  await eventually(() => expect(device.state().timelines[conversation.id].loaded).toBe(true))
  return Object.assign(device, { failOverTo: ({ url }) => (address.href = url) })
}

export const noticesOutage = (server) => expect.poll(server.output).toContain('going on without Redis')
export const noticesReturn = (server) => expect.poll(server.output).toContain('Redis is back')

/** Ana is on server A, and Ben on B. */
export async function chatAcrossServers() {
  const cluster = await startCluster()
  const people = await cluster.a.pair()
  const chat = { kind: 'tandem', id: people.tandem.id } as const
  const [anas, bens] = [await deviceOn(cluster.a, people.ana, chat), await deviceOn(cluster.b, people.ben, chat)]
  return { ...cluster, ...people, chat, anas, bens }
}

export const shows = (device, conversation, bodies) =>
  eventually(() => expect(device.bodies(conversation)).toEqual(bodies))
