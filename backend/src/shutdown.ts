import type { Server as HttpServer } from 'node:http'
import type { Socket } from 'node:net'
import { setTimeout as sleep } from 'node:timers/promises'
import { drain } from './lib/drain'
import { log } from './lib/log'
import type { SocketServer } from './realtime/sockets'

export const DRAIN_MS = 10_000
/** For the last acks to leave. A phone that has lost its network would be waited for much longer. */
const FAREWELL_MS = 1000

const endsWithin = (ms: number, work: Promise<unknown>) =>
  Promise.race([work.then(() => true), sleep(ms, false, { ref: false })])

/** Call this before the server listens. Its result stops the server, in a bounded time. */
export function prepareShutdown(http: HttpServer, io: SocketServer) {
  // Node's closeAllConnections leaves out WebSockets.
  const links = new Set<Socket>()
  http.on('connection', (link) => links.add(link.once('close', () => links.delete(link))))

  return async (stopJobs: () => Promise<unknown>): Promise<void> => {
    const closed = new Promise((resolve) => http.close(resolve))
    const drained = await endsWithin(DRAIN_MS, Promise.all([drain(), stopJobs()]))
    if (!drained) log.warn('stopping with work unfinished', { waitedMs: DRAIN_MS })

    // Unlike io.close, this first sends what is buffered.
    for (const socket of io.sockets.sockets.values()) socket.conn.close()
    http.closeIdleConnections()
    await endsWithin(FAREWELL_MS, closed)
    for (const link of links) link.destroy()
    await io.close()
  }
}
