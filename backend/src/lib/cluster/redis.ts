import { once } from 'node:events'
import { createAdapter } from '@socket.io/redis-streams-adapter'
import { Refusal } from '@tandem/domain/common/refusal'
import { Redis, type RedisOptions } from 'ioredis'
import type { Server } from 'socket.io'
import { sequelize } from '../database/connection'

/** Events hold message bodies, so the stream is kept short, and the heartbeat also trims it by age. */
const EVENTS_KEPT = 10_000
const RETRY_MS = 250

const common: RedisOptions = {
  retryStrategy: () => RETRY_MS,
  connectTimeout: 3000,
  disconnectTimeout: 500,
  keepAlive: 5000,
}

/** Fails at once in an outage, so that nothing waits for Redis. */
const asking: RedisOptions = { enableOfflineQueue: false, maxRetriesPerRequest: 0, commandTimeout: 2000 }

// The adapter delivers to this server's own sockets only when its write has ended. The time-out lets it go on, while
// the write stays queued for about ten seconds. One whose reply was lost is not repeated, since it may have arrived.
const publishing: RedisOptions = {
  commandTimeout: 500,
  maxRetriesPerRequest: 10_000 / RETRY_MS,
  autoResendUnfulfilledCommands: false,
}

/** The adapter repeats a failed read with no pause, which would freeze the process. So its reads wait instead. */
const reading: RedisOptions = { maxRetriesPerRequest: null }

/** Unset on a server that runs alone. */
export let redis: Redis | undefined

/** Named after the database, so that two installations can share a Redis. */
export const redisKey = (name: string) => `tandem:${sequelize.getDatabaseName()}:${name}`
export const eventStream = () => redisKey('events')

/** Says what went wrong without the URL's password. */
export const redisRefusal = (url: string, { code, message }: NodeJS.ErrnoException) =>
  Refusal.inWords('unavailable', `REDIS_URL: Redis at ${new URL(url).host} cannot be used (${code ?? message}).`)

export type RedisLink = Awaited<ReturnType<typeof linkToRedis>>

/** Makes what `io` emits reach every server's sockets, and the reverse. The database must be open. */
export async function linkToRedis(url: string, io: Server) {
  const connections: Redis[] = []
  function open(options: RedisOptions): Redis {
    // Each failed attempt is an error event. The heartbeat reports an outage once.
    const connection = new Redis(url, { ...common, ...options }).on('error', () => undefined)
    connections.push(connection)
    return connection
  }

  const commands = open(asking)
  await once(commands, 'ready').catch((error: Error) => {
    commands.disconnect()
    throw redisRefusal(url, error)
  })
  const publisher = Object.assign(open(publishing), { duplicate: () => open(reading) })
  const names = { streamName: eventStream(), channelPrefix: redisKey('requests') }
  io.adapter(createAdapter(publisher, { ...names, maxLen: EVENTS_KEPT, readCount: 1000, onlyPlaintext: true }))
  await Promise.all(connections.slice(1).map((connection) => new Promise((ready) => connection.once('ready', ready))))
  redis = commands

  return {
    commands,
    isWhole: () => connections.every(({ status }) => status === 'ready'),
    onBreak: (listener: () => void) => connections.forEach((connection) => connection.on('close', listener)),
    /** For a Redis that has stopped answering, and has closed nothing. */
    reconnect: () => connections.forEach((connection) => connection.status === 'ready' && connection.disconnect(true)),
    async close() {
      redis = undefined
      // First, or the adapter would go on reading from a closed connection.
      await io.sockets.adapter.close()
      for (const connection of connections) connection.disconnect()
    },
  }
}
