import { Server } from 'socket.io'
import { withDatabase } from '../database'
import { linkToRedis } from '../lib/cluster/redis'
import { setLiveServer } from '../lib/live'
import { settings } from '../lib/settings'

function warn({ message }: Error): undefined {
  console.error(`warning: ${message} Open apps will show this change when they next reload.`)
}

/** For a command that changes what open apps show. With Redis, the servers hear of it as they do from each other. */
export const withAnnouncements = (work: () => Promise<void>) =>
  withDatabase(async () => {
    if (!settings.REDIS_URL) return work()
    const io = new Server({ serveClient: false })
    const link = await linkToRedis(settings.REDIS_URL, io).catch(warn)
    setLiveServer(io)
    await work().finally(() => link?.close())
  })
