import { describe, expect, onTestFinished, test, vi } from 'vitest'
import { eventually } from '../helpers/device'
import { numbered, writeHistory } from '../helpers/history'
import { refusalOf } from '../helpers/server'
import { drained, storedBodies, useDevices } from './helpers'

const { server, device, pair } = useDevices()

describe.each(['chat', 'support'])('in %s', (kind) => {
  async function setUp(options = {}) {
    const people = await pair()
    const to = people[kind]
    const other = kind === 'chat' ? people.ben : people.coordinatorA
    const phone = await device(people.ana, to, options)
    const say = (body: string) => phone.client.send(to, { body })
    return { ana: people.ana, to, phone, say, otherSide: await device(other, to) }
  }

  test('a lost ack leaves one message, and the same text sent again makes two', async () => {
    const { ana, to, phone, say, otherSide } = await setUp()
    phone.link.loseReplies()
    await say('Salut')
    await eventually(() => expect(otherSide.bodies(to)).toEqual(['Salut']))
    expect(phone.state().outbox).toHaveLength(1)

    phone.link.cut()
    await drained(phone)
    expect(await storedBodies(ana, to)).toEqual(['Salut'])
    await say('Salut')
    await eventually(() => expect([phone.bodies(to), otherSide.bodies(to)]).toEqual(Array(2).fill(['Salut', 'Salut'])))
  })

  test('a cancelled message never goes, and one that has gone already is not called cancelled', async () => {
    const { ana, to, phone, say, otherSide } = await setUp()
    phone.link.loseReplies()
    for (const body of ['Gone', 'Too hasty', 'Kept']) await say(body)
    await eventually(() => expect(otherSide.bodies(to)).toEqual(['Gone']))
    const [gone, hasty] = phone.state().outbox
    expect([await phone.client.cancel(gone.clientId), await phone.client.cancel(hasty.clientId)]).toEqual([false, true])

    phone.link.cut()
    await drained(phone)
    expect(await storedBodies(ana, to)).toEqual(['Gone', 'Kept'])
    await eventually(() => expect(phone.bodies(to)).toEqual(['Gone', 'Kept']))
  })

  test('the order survives a restart and a clock that is set back', async () => {
    const { to, phone, say, otherSide } = await setUp()
    onTestFinished(() => void vi.useRealTimers())
    await phone.goOffline()
    await say('1')
    vi.setSystemTime(Date.now() - 3_600_000)
    await Promise.all([say('2'), say('3')])
    vi.useRealTimers()

    await phone.restart()
    phone.client.open(to.id)
    phone.link.comeUp()
    await say('4')
    await eventually(() =>
      expect([phone.bodies(to), otherSide.bodies(to)]).toEqual(Array(2).fill(['1', '2', '3', '4'])),
    )
  })

  test('a send into a link that has silently died times out and goes again', async () => {
    const { ana, to, phone, say } = await setUp({ ackTimeoutMs: 1000 })
    phone.link.loseRequests()
    await say('First')
    await say('Second')
    await drained(phone)
    expect(await storedBodies(ana, to)).toEqual(['First', 'Second'])
  })

  test('2,000 characters are stored whole, and 2,001 are refused before they are queued', async () => {
    const { ana, to, phone, say } = await setUp()
    const longest = `${'a'.repeat(1999)}😀`
    const odd = "$1 :name '; PRAGMA foreign_keys; <b>x</b> {{name}}"
    await say(longest)
    expect(await refusalOf(say('a'.repeat(2001)))).toMatchObject({ message: expect.stringContaining('2,000') })
    await say(odd)
    await drained(phone)
    expect(await storedBodies(ana, to)).toEqual([longest, odd])
  })
})

test('a message to a tandem that has ended fails with the reason, and holds up nothing else', async () => {
  const { ana, ben, chat, support } = await pair()
  const phone = await device(ana, chat)
  await phone.goOffline()
  await phone.client.send(chat, { body: 'Are you there?' })
  await phone.client.send(support, { body: 'My partner is silent' })
  await ben.api.leaveTandem({ tandemId: chat.id })
  phone.link.comeUp()

  const failed = [{ body: 'Are you there?', failure: expect.stringContaining('has ended') }]
  await eventually(() => expect(phone.state().outbox).toMatchObject(failed))
  await eventually(() => expect(phone.state().conversations[chat.id].readOnly).toBe(true))
  expect(await storedBodies(ana, support)).toEqual(['My partner is silent'])

  await phone.restart()
  expect(phone.state().outbox).toMatchObject(failed)
  await phone.client.discard(phone.state().outbox[0].clientId)
  expect(await phone.client.countUnsent()).toBe(0)
})

test('a refused message does not hold up the next one in its conversation', async () => {
  const { ana, chat } = await pair()
  const phone = await device(ana, chat)
  await phone.client.send(chat, { body: 'Fixed', correction: { ofSeq: 7, original: 'Gone', note: '' } })
  await phone.client.send(chat, { body: 'Next' })
  await eventually(() => expect(phone.bodies(chat)).toEqual(['Next']))
  expect(phone.state().outbox[0]).toMatchObject({ body: 'Fixed', failure: expect.any(String) })
})

test('two tabs queue at the same moment, and the one left open sends everything once', async () => {
  const { ana, chat } = await pair()
  const first = await device(ana, chat)
  const second = await device(ana, chat, { disk: first.disk })
  await Promise.all([first.goOffline(), second.goOffline()])
  await Promise.all([
    ...numbered(20, 'First').map((body) => first.client.send(chat, { body })),
    ...numbered(20, 'Second').map((body) => second.client.send(chat, { body })),
  ])
  first.close()
  second.link.comeUp()

  await eventually(() => expect(second.bodies(chat)).toHaveLength(40))
  const stored = await storedBodies(ana, chat)
  for (const tab of ['First', 'Second'])
    expect(stored.filter((body) => body.startsWith(tab))).toEqual(numbered(20, tab))
})

test('an outbox of 500 drains in order', async () => {
  const { ana, chat } = await pair()
  const phone = await device(ana, chat)
  await phone.goOffline()
  for (const body of numbered(500)) await phone.client.send(chat, { body })
  phone.link.comeUp()
  await drained(phone)
  expect(await storedBodies(ana, chat)).toEqual(numbered(500))
})

test('messages queued when the session ends are sent after the next sign-in', async () => {
  const { ana, chat } = await pair()
  const phone = await device(ana, chat)
  await phone.goOffline()
  await phone.client.send(chat, { body: 'Still here' })
  await ana.api.signOut()

  const again = await server.person(ana.id)
  phone.link.comeUp()
  await phone.restart(again.token)
  await drained(phone)
  expect(await storedBodies(again, chat)).toEqual(['Still here'])
})

test('on a full device saved history gives way, and after that sending says so', async () => {
  const { ana, ben, chat } = await pair()
  await writeHistory(chat, [ben], numbered(20))
  const phone = await device(ana, chat)
  await phone.goOffline()
  await phone.client.save()
  phone.disk.capacity = phone.disk.used
  await phone.client.send(chat, { body: 'Fits after all' })

  phone.disk.capacity = 0
  const refusal = await refusalOf(phone.client.send(chat, { body: 'Does not fit' }))
  expect(refusal.message).toContain('no room')
  expect(phone.state().outbox.map(({ body }) => body)).toEqual(['Fits after all'])
})
