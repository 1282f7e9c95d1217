import { expect, onTestFinished, test } from 'vitest'
import { openLink } from '../helpers/link'
import { useServer } from '../helpers/server'

const server = useServer()

test('a socket that looks open on a dead link can be replaced without waiting for its heartbeat', async () => {
  const { ana, ben, tandem } = await server.pair()
  const link = await openLink(server.url())
  onTestFinished(link.close)
  const anas = await ana.connect({ serverUrl: link.url })
  const changes = []
  anas.onConnectionChange((connected) => changes.push(connected))

  link.loseReplies()
  link.loseRequests()
  anas.reconnectNow({ evenIfConnected: true })

  await expect.poll(() => changes).toEqual([false, true])
  await (await ben.connect()).say(tandem, 'Still there?')
  await expect.poll(() => anas.received('message:new')).toMatchObject([{ body: 'Still there?' }])
})
