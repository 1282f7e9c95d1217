import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { LARGEST_FRAME_BYTES } from '../../src/realtime/sockets'
import { refusalOf, useServer } from '../helpers/server'

const server = useServer()

const badFields: [string, object, string, RegExp][] = [
  ['no body', { body: undefined }, 'body', /must be text/],
  ['an empty body', { body: '' }, 'body', /cannot be empty/],
  ['only spaces', { body: ' \n\t\u00a0' }, 'body', /cannot be empty/],
  ['2,001 letters', { body: 'a'.repeat(2001) }, 'body', /at most 2,000 characters/],
  ['nearly a whole frame', { body: 'a'.repeat(LARGEST_FRAME_BYTES - 1000) }, 'body', /at most 2,000 characters/],
  ['a number as body', { body: 42 }, 'body', /must be text/],
  ['bytes as body', { body: Buffer.from('Salut') }, 'body', /must be text/],
  ['a NUL', { body: 'a\0b' }, 'body', /cannot be stored/],
  ['half an emoji', { body: 'a\ud83d' }, 'body', /cannot be stored/],
  ['a clientId that is no id', { clientId: '1' }, 'clientId', /not a valid id/],
  ['a list as tandemId', { tandemId: [randomUUID()] }, 'tandemId', /not a valid id/],
  ['a correction of no message', { correction: { ofSeq: 1.5 } }, 'correction.ofSeq', /ofSeq/],
  ['a long note', { correction: { ofSeq: 1, note: 'a'.repeat(501) } }, 'correction.note', /at most 500/],
]

test.each(badFields)('%s is refused by name, and the messages around it are stored', async (_, fields, field, why) => {
  const { tandem, ana, ben } = await server.pair()
  const [anaSocket, benSocket] = [await ana.connect(), await ben.connect()]
  const bad = { tandemId: tandem.id, clientId: randomUUID(), body: 'Salut', ...fields }
  const [refusal, ...sent] = await Promise.all([
    refusalOf(anaSocket.send('message:send', bad)),
    anaSocket.say(tandem, 'On the same link'),
    benSocket.say(tandem, 'From the partner'),
  ])

  expect(refusal).toEqual({ code: 'invalid', field, message: expect.stringMatching(why) })
  expect(sent.map(({ seq }) => seq).sort()).toEqual([1, 2])
})

test('an event that is no object, or has an unknown name, gets an error ack', async () => {
  const { tandem, ana } = await server.pair()
  const socket = await ana.connect()
  for (const name of ['message:send', 'support:send', 'conversation:read', 'conversation:typing'] as const) {
    for (const payload of [undefined, null, 'Salut', 7, []]) {
      expect((await refusalOf(socket.send(name, payload))).message).toMatch(/expected object/)
    }
  }
  for (const name of ['message:sned', 'error', 'constructor', '', 7]) {
    expect((await refusalOf(socket.send(name, {}))).message).toBe('There is no such event.')
  }
  expect(await socket.say(tandem, 'Still here')).toMatchObject({ seq: 1 })
})

test('a frame over the limit ends only its own link, which comes back', async () => {
  const { tandem, ana, ben } = await server.pair()
  const [anaSocket, benSocket] = [await ana.connect(), await ben.connect()]
  expect(await refusalOf(anaSocket.say(tandem, 'a'.repeat(LARGEST_FRAME_BYTES)))).toMatchObject({ code: 'unavailable' })

  expect(await benSocket.say(tandem, 'Hello')).toMatchObject({ seq: 1 })
  await expect.poll(() => anaSocket.connected).toBe(true)
  expect(await anaSocket.say(tandem, 'Salut')).toMatchObject({ seq: 2 })
})

test('a flood from one account is refused with a time to wait, while 500 honest messages drain', async () => {
  const { tandem, ana, ben } = await server.pair()
  const patient = { ackTimeoutMs: 60_000 }
  const flooders = [await ana.connect(patient), await ana.connect(patient)]
  const honest = await ben.connect(patient)
  const flood = Promise.allSettled(Array.from({ length: 3000 }, (_, n) => flooders[n % 2].say(tandem, 'Spam')))
  const drained = []
  for (let n = 0; n < 500; n++) drained.push((await honest.say(tandem, `${n}`)).seq)

  const refusals = (await flood).flatMap((outcome) => (outcome.status === 'rejected' ? [outcome.reason] : []))
  expect(refusals).toHaveLength(2400)
  expect(refusals.every(({ code, details }) => code === 'rate_limited' && details.retryAfterMs > 0)).toBe(true)
  expect(new Set(drained).size).toBe(500)
  const mark = await flooders[0].send('conversation:read', { conversationId: tandem.id, seq: 10_000 })
  expect(mark.readSeq).toBe(1100)
})
