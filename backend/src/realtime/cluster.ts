import { topics } from '@tandem/domain/api/declare'
import type { Socket } from 'socket.io'
import { createHeartbeat } from '../lib/cluster/heartbeat'
import { linkToRedis, redisRefusal } from '../lib/cluster/redis'
import type { Job } from '../lib/jobs'
import { log } from '../lib/log'
import { recheckSockets, type SocketServer } from './sockets'

const BEAT_MS = 1000
/** Each app answers with a few requests, so they are not all told at once. */
const CATCH_UPS_PER_BEAT = 100
/** Without Redis, catching up is the only way in which other servers' messages arrive. */
const BEATS_PER_ROUND_WHILE_CUT_OFF = 5

export interface Cluster {
  jobs: Job[]
  leave(): Promise<void>
}

/** Makes this server act as one with the others that use this Redis, and repairs what an outage loses. */
export async function joinCluster(url: string, io: SocketServer): Promise<Cluster> {
  const link = await linkToRedis(url, io)
  const heartbeat = createHeartbeat(link)
  await heartbeat.beat().catch(async (error: Error) => {
    await link.close()
    throw redisRefusal(url, error)
  })

  const behind = new Set<Socket>()
  let missedBeats = 0
  let mayHaveMissedDrops = false

  async function beat(): Promise<void> {
    let lostEvents: boolean
    try {
      lostEvents = await heartbeat.beat()
      if (missedBeats > 0) log.info('Redis is back')
      missedBeats = 0
    } catch (error) {
      if (missedBeats++ === 0) log.warn(`going on without Redis. ${redisRefusal(url, error as Error).message}`)
      lostEvents = missedBeats % BEATS_PER_ROUND_WHILE_CUT_OFF === 0
    }
    if (lostEvents) for (const socket of io.sockets.sockets.values()) behind.add(socket)
    mayHaveMissedDrops ||= lostEvents || missedBeats > 0
  }

  async function repair(): Promise<void> {
    if (mayHaveMissedDrops) {
      mayHaveMissedDrops = false
      // Coordinators' sockets are rechecked this often anyway.
      await recheckSockets(io, 'learner')
    }
    for (const socket of [...behind].slice(0, CATCH_UPS_PER_BEAT)) {
      behind.delete(socket)
      socket.emit('data:changed', { topics })
    }
  }

  return {
    // Apart, so that a slow database does not make this server look dead.
    jobs: [
      { name: 'beating for the other servers', everyMs: BEAT_MS, run: beat },
      { name: 'making up for lost events', everyMs: BEAT_MS, run: repair },
    ],
    leave: () => heartbeat.leave().then(link.close),
  }
}
