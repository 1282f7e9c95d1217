import { once } from 'node:events'
import { createServer } from 'node:http'
import { isIPv6, type AddressInfo } from 'node:net'
import type { Router } from 'express'
import { jobsOf } from './jobs'
import { acceptWork } from './lib/drain'
import { startJobs } from './lib/jobs'
import { setLiveServer } from './lib/live'
import { log } from './lib/log'
import { settings } from './lib/settings'
import { joinCluster } from './realtime/cluster'
import { createSocketServer } from './realtime/sockets'
import { createApp } from './routes/app'
import { noteWhetherMailIsOn } from './services/mail/status'
import { prepareShutdown } from './shutdown'

// Node's 511 would turn most apps away when all reconnect at once.
const WAITING_CONNECTIONS = 4096
// Longer than clients and proxies keep an idle connection, so that none sends a request on one that is being closed.
const KEEP_ALIVE_MS = 65_000

export interface RunningServer {
  url: string
  stop(): Promise<void>
}

/** Serves the API, the socket and the web build on one port. The database must be open. */
export async function startServer(webFolder?: string, extraPages?: Router): Promise<RunningServer> {
  log.level = settings.LOG_LEVEL
  await noteWhetherMailIsOn()
  const http = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, createApp(webFolder, extraPages))
  const io = createSocketServer(http)
  const shutDown = prepareShutdown(http, io)
  const cluster = settings.REDIS_URL ? await joinCluster(settings.REDIS_URL, io) : undefined
  setLiveServer(io)
  acceptWork()
  await once(http.listen(settings.PORT, settings.HOST, WAITING_CONNECTIONS), 'listening').catch(async (error) => {
    await cluster?.leave()
    throw error
  })
  const stopJobs = startJobs([...jobsOf(io), ...(cluster?.jobs ?? [])])

  const { address, port } = http.address() as AddressInfo
  return {
    url: `http://${isIPv6(address) ? `[${address}]` : address}:${port}`,
    async stop() {
      await shutDown(stopJobs)
      setLiveServer(undefined)
      await cluster?.leave()
    },
  }
}
