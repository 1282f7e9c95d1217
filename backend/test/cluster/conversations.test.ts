import { expect, test } from 'vitest'
import { drained } from '../client/helpers'
import { eventually } from '../helpers/device'
import { numbered, storedMessages } from '../helpers/history'
import { chatAcrossServers, noticesOutage, noticesReturn, shows, startCluster } from './cluster'

test('messages, typing and read marks reach the other server, once', async () => {
  const { a, b } = await startCluster()
  const { ana, ben, coordinatorA, tandem } = await a.pair()
  const anas = await a.connect(ana.token)
  const [anasLaptop, bens, desk] = await Promise.all([ana, ben, coordinatorA].map(({ token }) => b.connect(token)))

  await anas.send('conversation:typing', { conversationId: tandem.id })
  const sent = await Promise.all(numbered(100).map((body) => anas.say(tandem, body)))
  for (const socket of [bens, anasLaptop]) await expect.poll(() => socket.received('message:new')).toEqual(sent)
  expect(sent.map(({ seq }) => seq)).toEqual(sent.map((_, index) => index + 1))
  expect(bens.received('conversation:typing')).toMatchObject([{ userId: ana.id }])

  await bens.send('conversation:read', { conversationId: tandem.id, seq: 100 })
  await expect.poll(() => anas.received('conversation:read')).toMatchObject([{ side: 'b', readSeq: 100 }])
  const question = await anas.sayInSupport('How do we start?')
  await expect.poll(() => desk.received('support:new')).toEqual([question])
  expect([anas.received('message:new'), desk.received('message:new'), bens.received('support:new')].flat()).toEqual([])
})

test('a server is killed and Redis restarts mid-conversation, and nothing is lost, doubled or out of order', async () => {
  const { a, b, redis, ana, ben, chat, anas, bens } = await chatAcrossServers()
  const [anasLines, bensLines] = [numbered(150, 'Ana'), numbered(150, 'Ben')]
  async function bothWrite(from: number, to: number) {
    for (let line = from; line < to; line++) {
      await anas.client.send(chat, { body: anasLines[line] })
      await bens.client.send(chat, { body: bensLines[line] })
    }
  }
  /** Each fault strikes while both outboxes are still draining. */
  async function amidSending(from: number, to: number, fault: () => Promise<unknown>) {
    const writing = bothWrite(from, to)
    await eventually(() => expect(bens.bodies(chat)).toContain(bensLines[from]))
    await Promise.all([writing, fault()])
  }

  await amidSending(0, 40, redis.kill)
  await Promise.all([noticesOutage(a), noticesOutage(b)])
  await amidSending(40, 80, redis.restart)
  await Promise.all([noticesReturn(a), noticesReturn(b)])
  await amidSending(80, 120, () => {
    anas.failOverTo(b)
    return a.stop('SIGKILL')
  })
  await amidSending(120, 150, () => redis.kill().then(redis.restart))

  await Promise.all([drained(anas), drained(bens)])
  const stored = await storedMessages({ api: b.apiFor(ben.token) }, chat)
  const linesOf = ({ id }) => stored.filter(({ senderId }) => senderId === id).map(({ body }) => body)
  expect([linesOf(ana), linesOf(ben)]).toEqual([anasLines, bensLines])
  expect(stored.map(({ seq }) => seq)).toEqual(stored.map((_, index) => index + 1))
  const bodies = stored.map(({ body }) => body)
  for (const device of [anas, bens]) await shows(device, chat, bodies)
})

test('a message arrives though its server died between the commit and the event', async () => {
  const { a, chat, anas, bens } = await chatAcrossServers()
  a.toRedis.loseRequests()
  await anas.client.send(chat, { body: 'My last words' })
  a.toRedis.goDown()
  await drained(anas)
  await a.stop('SIGKILL')
  await shows(bens, chat, ['My last words'])
})

test('events wait out a short outage', async () => {
  const { a, b } = await startCluster()
  const { ana, ben, tandem } = await a.pair()
  const [anas, bens] = [await a.connect(ana.token), await b.connect(ben.token)]
  a.toRedis.goDown()
  await noticesOutage(a)
  const sent = await Promise.all(numbered(50).map((body) => anas.say(tandem, body)))
  a.toRedis.comeUp()
  await expect.poll(() => bens.received('message:new')).toEqual(sent)
})
