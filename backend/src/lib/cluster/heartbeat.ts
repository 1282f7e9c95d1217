import { randomUUID } from 'node:crypto'
import { ReplyError } from 'ioredis'
import { eventStream, redisKey, type RedisLink } from './redis'

// An event is lost when Redis fails, or when a server dies between a commit and its event. Whoever sees a sign of
// either changes the epoch in Redis, and each server then has its apps catch up from the database.

const DEAD_AFTER_MS = 5000
const EVENTS_KEPT_MS = 60_000

/** Stands for servers that an emptied Redis no longer lists. It never beats, so the epoch changes once more. */
const FORGOTTEN_SERVERS = 'forgotten'

export function createHeartbeat(link: RedisLink) {
  const { commands } = link
  const keys = { stream: eventStream(), servers: redisKey('servers'), epoch: redisKey('epoch') }
  const serverId = randomUUID()
  let epoch: string | null = null
  let breaks = 0
  let reportedBreaks = 0
  link.onBreak(() => breaks++)

  async function exchange(): Promise<string | null> {
    const breaksSoFar = breaks
    const wasCutOff = breaksSoFar > reportedBreaks
    // This proves that Redis takes writes, and tells its time. It also gives the adapter a place to resume from.
    const now = parseInt((await commands.xadd(keys.stream, '*', 'heartbeat', serverId))!)
    const [dead] = await Promise.all([
      commands.zremrangebyscore(keys.servers, 0, now - DEAD_AFTER_MS),
      commands.zadd(keys.servers, now, serverId, ...(wasCutOff ? [now, FORGOTTEN_SERVERS] : [])),
      commands.xtrim(keys.stream, 'MINID', now - EVENTS_KEPT_MS),
      commands.pexpire(keys.stream, EVENTS_KEPT_MS),
    ])
    if (dead > 0 || wasCutOff) await commands.set(keys.epoch, randomUUID())
    reportedBreaks = breaksSoFar
    return commands.get(keys.epoch)
  }

  return {
    /** Resolves to whether events may have been lost since the last beat. Rejects while Redis cannot be used. */
    async beat(): Promise<boolean> {
      if (!link.isWhole()) throw new Error('no connection')
      const previous = epoch
      epoch = await exchange().catch((error: unknown) => {
        breaks++
        if (!(error instanceof ReplyError)) link.reconnect()
        throw error
      })
      return epoch !== previous
    },

    /** A server that has lost nothing takes its name off the list, so that its silence reloads no app. */
    async leave(): Promise<void> {
      if (breaks === reportedBreaks) await commands.zrem(keys.servers, serverId).catch(() => undefined)
    },
  }
}
