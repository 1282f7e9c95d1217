import { CACHE_LIMITS } from '@tandem/client/conversations/cache'
import { KEPT_TIMELINES } from '@tandem/client/conversations/timelines'
import { Op } from 'sequelize'
import { expect, test } from 'vitest'
import { ConversationRow, MessageRow } from '../../src/models/conversation'
import { eventually } from '../helpers/device'
import { numbered, writeHistory } from '../helpers/history'
import { useDevices } from './helpers'

const { server, device, pair } = useDevices()

test('300 messages sent while the device was offline arrive in order', async () => {
  const { ana, ben, chat } = await pair()
  const phone = await device(ana, chat)
  await phone.goOffline()
  await writeHistory(chat, [ben], numbered(300))
  phone.link.comeUp()
  await eventually(() => expect(phone.bodies(chat)).toEqual(numbered(300)))
  expect(phone.unread(chat)).toBe(300)
})

test('after a very long absence the end comes first, and the rest loads upward', async () => {
  const { ana, ben, chat } = await pair()
  await writeHistory(chat, [ben], ['Before'])
  const phone = await device(ana, chat)
  await phone.goOffline()
  await writeHistory(chat, [ben], numbered(1200))
  phone.link.comeUp()
  await eventually(() => expect(phone.bodies(chat)).toEqual(numbered(1200).slice(-50)))
  await phone.loadAll(chat)
  expect(phone.bodies(chat)).toEqual(['Before', ...numbered(1200)])
})

test('a gap in the events is noticed and filled', async () => {
  const { ana, ben, chat } = await pair()
  const phone = await device(ana, chat)
  const unannounced = { conversationId: chat.id, seq: 1, id: ben.id, side: 'b', senderId: ben.id, clientId: ben.id }
  await MessageRow.create({ ...unannounced, body: 'Missed', sentAt: Date.now() })
  await ConversationRow.update({ lastSeq: 1, unreadB: 0, unreadA: 1 }, { where: { id: chat.id } })
  await writeHistory(chat, [ben], ['Heard'])
  await eventually(() => expect(phone.bodies(chat)).toEqual(['Missed', 'Heard']))
})

test('receive 5, read them, receive 1: both devices count 1, and the sender sees what was read', async () => {
  const { ana, ben, chat } = await pair()
  const [phone, laptop, bens] = [await device(ana, chat), await device(ana), await device(ben, chat)]
  await writeHistory(chat, [ben], numbered(5))
  await eventually(() => expect([phone.bodies(chat).length, laptop.unread(chat)]).toEqual([5, 5]))
  phone.client.markRead(chat.id)
  await writeHistory(chat, [ben], ['One more'])
  await eventually(() => expect([phone.unread(chat), laptop.unread(chat)]).toEqual([1, 1]))
  await eventually(() => expect(bens.state().conversations[chat.id]).toMatchObject({ otherReadSeq: 5, unread: 0 }))
})

test('a conversation never opened is readable offline, and a mark made there reaches the server', async () => {
  const { ana, ben, chat } = await pair()
  const phone = await device(ana)
  await writeHistory(chat, [ben], numbered(3))
  await eventually(() => expect(phone.bodies(chat)).toEqual(numbered(3)))
  // The events can overtake the first fetch, and only what has been fetched is saved.
  await eventually(() => expect(phone.state().timelines[chat.id].loaded).toBe(true))
  await phone.goOffline()
  await phone.client.save()

  await phone.restart()
  phone.client.open(chat.id)
  await eventually(() => expect(phone.bodies(chat)).toEqual(numbered(3)))
  phone.client.markRead(chat.id)
  await phone.client.save()

  await phone.restart()
  expect(phone.unread(chat)).toBe(0)
  phone.link.comeUp()
  await eventually(async () => expect((await ConversationRow.findByPk(chat.id)).readSeqA).toBe(3))
})

test('what the device stores stays bounded', async () => {
  const { ana, ben, chat } = await pair()
  await writeHistory(chat, [ben], numbered(400, 'long '.repeat(300)))
  const phone = await device(ana, chat)
  await phone.loadAll(chat)
  await phone.client.save()
  expect(phone.disk.get(`timeline:${chat.id}`)).toContain('long  400')
  expect(phone.disk.used).toBeLessThan(1.2 * CACHE_LIMITS.bytesEach)
})

test('long messages come in pages that a slow link can carry', async () => {
  const { ana, chat } = await pair()
  const bodies = numbered(60, '学'.repeat(1990))
  await writeHistory(chat, [ana], bodies)
  const phone = await device(ana, chat)
  expect(Buffer.byteLength(phone.bodies(chat).join())).toBeLessThan(100_000)
  await phone.loadAll(chat)
  expect(phone.bodies(chat)).toEqual(bodies)
})

test('a coordinator keeps few threads in memory, and none on the disk', async () => {
  const university = await server.university()
  const desk = await device(await server.coordinator(university))
  for (let opened = 0; opened < KEPT_TIMELINES + 5; opened++) {
    const { id } = await server.learner(university, { level: null })
    const close = desk.client.open(id)
    await eventually(() => expect(desk.state().timelines[id].loaded).toBe(true))
    close()
  }
  await desk.client.save()
  expect(Object.keys(desk.state().timelines)).toHaveLength(KEPT_TIMELINES)
  expect(Object.keys(desk.state().conversations)).toHaveLength(KEPT_TIMELINES)
  expect(desk.disk.size).toBe(0)
})

test('a suspension takes the chats off the device, and leaves support', async () => {
  const { ana, ben, coordinatorA, chat, support } = await pair()
  await writeHistory(chat, [ben], ['Private words'])
  const phone = await device(ana, chat)
  await phone.client.save()
  await coordinatorA.api.decideOnLearners({ learnerIds: [ana.id], decision: 'suspend', reason: 'A test' })

  await eventually(() => expect(Object.keys(phone.state().conversations)).toEqual([support.id]))
  await eventually(() => expect([...phone.disk.values()].join()).not.toContain('Private words'))
  expect(phone.bodies(chat)).toEqual([])
  await phone.client.send(support, { body: 'Why?' })
  await eventually(() => expect(phone.bodies(support)).toEqual(['Why?']))
})

test('after the server is restored from a backup, the device follows it', async () => {
  const { ana, ben, chat } = await pair()
  await writeHistory(chat, [ben], ['Kept', 'Lost'])
  const phone = await device(ana, chat)
  await phone.goOffline()
  await MessageRow.destroy({ where: { conversationId: chat.id, seq: { [Op.gt]: 1 } } })
  await ConversationRow.update({ lastSeq: 1, unreadA: 1 }, { where: { id: chat.id } })
  await writeHistory(chat, [ben], ['Written since'])
  phone.link.comeUp()
  await eventually(() => expect(phone.bodies(chat)).toEqual(['Kept', 'Written since']))
})

test('the typing sign shows, and the message takes it away', async () => {
  const { ana, ben, chat } = await pair()
  const [anas, bens] = [await device(ana, chat), await device(ben, chat)]
  const signs = []
  anas.client.store.subscribe(({ typists }) => signs.push(...(typists[chat.id] ?? [])))
  bens.client.announceTyping(chat.id)
  await eventually(() => expect(signs[0]).toMatchObject({ displayName: 'Ben' }))
  await bens.client.send(chat, { body: 'Done' })
  await eventually(() => expect(anas.bodies(chat)).toEqual(['Done']))
  expect(anas.state().typists).toEqual({})
})
