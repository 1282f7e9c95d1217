import { expect, test } from 'vitest'
import { chatAcrossServers, deviceOn, noticesOutage, noticesReturn, shows } from './cluster'

test('while Redis is down, chat and support go on between the servers', async () => {
  const { a, b, redis, ana, ben, coordinatorA, chat, anas, bens } = await chatAcrossServers()
  const support = { kind: 'support', id: ana.id } as const
  const desk = await deviceOn(b, coordinatorA, support)
  const onSameServer = await a.connect(ben.token)
  await redis.kill()

  await anas.client.send(chat, { body: 'Still there?' })
  await anas.client.send(support, { body: 'Is something wrong?' })
  await expect.poll(() => onSameServer.received('message:new')).toMatchObject([{ body: 'Still there?' }])
  await shows(bens, chat, ['Still there?'])
  await shows(desk, support, ['Is something wrong?'])
  expect(await b.stop()).toBe(0)
})

test('a server that was cut off from Redis catches up on what Redis then forgot', async () => {
  const { b, redis, ana, chat, anas, bens } = await chatAcrossServers()
  const laptop = await b.connect(ana.token)
  b.toRedis.goDown()
  await noticesOutage(b)
  await anas.client.send(chat, { body: 'Forgotten' })
  await shows(anas, chat, ['Forgotten'])
  await redis.kill()
  await redis.restart()
  b.toRedis.comeUp()
  await noticesReturn(b)
  await shows(bens, chat, ['Forgotten'])

  await anas.client.send(chat, { body: 'Live again' })
  await expect.poll(() => laptop.received('message:new').at(-1)).toMatchObject({ body: 'Live again' })
})

test('a Redis that stops answering holds up no send', async () => {
  const { a, redis, chat, anas, bens } = await chatAcrossServers()
  redis.freeze()
  await anas.client.send(chat, { body: 'Hello?' })
  await shows(bens, chat, ['Hello?'])
  redis.thaw()
  await noticesReturn(a)
})

test('Redis holds a message body for a minute', async () => {
  const { redis, chat, anas, bens } = await chatAcrossServers()
  await anas.client.send(chat, { body: 'A secret' })
  await shows(bens, chat, ['A secret'])
  const client = redis.inspect()
  const [stream] = await client.keys('*:events')
  const held = async () => JSON.stringify(await client.xrange(stream, '-', '+'))
  expect(await held()).toContain('A secret')
  expect(await client.ttl(stream)).toSatisfy((seconds) => seconds > 0 && seconds <= 60)

  await client
    .multi()
    .del(stream)
    .xadd(stream, `${Date.now() - 60_000}-0`, 'data', 'An old secret')
    .exec()
  await expect.poll(held).not.toContain('An old secret')
})
