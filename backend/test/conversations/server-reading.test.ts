import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { transaction } from '../../src/lib/database/transaction'
import { markRead } from '../../src/services/conversations/reading-and-typing'
import { tandemChatRules } from '../../src/services/tandems/chat'
import { refusalOf, useServer } from '../helpers/server'

const server = useServer()

/** Ana has sent Ben five messages. */
async function fiveUnread() {
  const pair = await server.pair()
  const conversationId = pair.tandem.id
  const [anaSocket, benSocket] = [await pair.ana.connect(), await pair.ben.connect()]
  for (const body of ['1', '2', '3', '4', '5']) await anaSocket.say(pair.tandem, body)
  return {
    ...pair,
    anaSocket,
    benSocket,
    read: (seq: number, bookmark?: string) => benSocket.send('conversation:read', { conversationId, seq, bookmark }),
    stateFor: async ({ api }) => (await api.listMessages({ conversationId })).conversation,
    notices: async () => (await pair.ben.api.listNotifications()).items.filter(({ kind }) => kind === 'new_message'),
  }
}

test('after five are read and one more arrives, one is unread, on a second device too', async () => {
  const { tandem, ana, ben, anaSocket, read, stateFor } = await fiveUnread()
  const secondDevice = await ben.connect()
  expect(await stateFor(ben)).toMatchObject({ unread: 5, readSeq: 0 })
  await read(5)
  await anaSocket.say(tandem, '6')

  expect(await stateFor(ben)).toMatchObject({ unread: 1, readSeq: 5 })
  expect(await stateFor(ana)).toMatchObject({ unread: 0, otherReadSeq: 5 })
  const mark = { conversationId: tandem.id, side: 'b', readSeq: 5 }
  await expect.poll(() => secondDevice.received('conversation:read')).toEqual([{ ...mark, unread: 0 }])
  expect(anaSocket.received('conversation:read')).toEqual([mark])
})

test('a mark made on messages that a restore has lost reads none of those in their place', async () => {
  const { ben, read, stateFor } = await fiveUnread()
  for (const seq of [3, 5, 8])
    await expect(read(seq, `${seq}:${randomUUID()}`)).rejects.toMatchObject({ code: 'restored' })
  const { unread, lastMessage } = await stateFor(ben)
  expect(unread).toBe(5)
  expect(await read(4, `5:${lastMessage.id}`)).toMatchObject({ readSeq: 4, unread: 1 })
})

test("a mark counts only the partner's messages, and moves neither back nor past the end", async () => {
  const { tandem, benSocket, read } = await fiveUnread()
  await benSocket.say(tandem, 'Mine')
  expect(await read(2)).toMatchObject({ readSeq: 2, unread: 3 })
  expect(await read(1)).toMatchObject({ readSeq: 2, unread: 3 })
  expect(await read(1000)).toMatchObject({ readSeq: 6, unread: 0 })
})

test('marks of both sides, of another chat and of an outsider share a group without harm', async () => {
  const [one, other] = [await fiveUnread(), await fiveUnread()]
  await one.benSocket.say(one.tandem, '6')
  const [, , , , outsider] = await Promise.all([
    markRead(one.ben.actor, one.tandem.id, 4, [tandemChatRules]),
    markRead(one.ben.actor, one.tandem.id, 3, [tandemChatRules]),
    markRead(one.ana.actor, one.tandem.id, 6, [tandemChatRules]),
    markRead(other.ben.actor, other.tandem.id, 2, [tandemChatRules]),
    refusalOf(markRead(other.ben.actor, one.tandem.id, 6, [tandemChatRules])),
  ])

  expect(outsider.code).toBe('not_found')
  expect(await one.stateFor(one.ben)).toMatchObject({ readSeq: 4, unread: 1, otherReadSeq: 6 })
  expect(await one.stateFor(one.ana)).toMatchObject({ readSeq: 6, unread: 0 })
  expect(await other.stateFor(other.ben)).toMatchObject({ readSeq: 2, unread: 3 })
})

test('the unread count is right when marks and messages cross', async () => {
  const { tandem, ben, anaSocket, read, stateFor } = await fiveUnread()
  await Promise.all(Array.from({ length: 60 }, (_, n) => [anaSocket.say(tandem, 'More'), read(n)]).flat())
  const { lastSeq, readSeq, unread } = await stateFor(ben)
  expect([lastSeq, unread]).toEqual([65, 65 - readSeq])
})

test("a mark made inside a caller's transaction is undone with it", async () => {
  const { tandem, ben, stateFor } = await fiveUnread()
  const undone = transaction(async () => {
    await markRead(ben.actor, tandem.id, 5, [tandemChatRules])
    throw new Error('Undo')
  })
  await expect(undone).rejects.toThrow('Undo')
  expect(await stateFor(ben)).toMatchObject({ readSeq: 0, unread: 5 })
})

test('one notification stands for a conversation, and is read once all of it is', async () => {
  const { tandem, anaSocket, read, notices } = await fiveUnread()
  const notice = { payload: { tandemId: tandem.id } }
  expect(await notices()).toMatchObject([{ ...notice, read: false }])
  await read(4)
  expect(await notices()).toMatchObject([{ read: false }])
  await read(5)
  expect(await notices()).toMatchObject([{ read: true }])
  await anaSocket.say(tandem, '6')
  expect(await notices()).toMatchObject([{ ...notice, read: false }])
})

test("typing reaches the partner and none of the typist's own devices", async () => {
  const { tandem, ana, anaSocket, benSocket } = await fiveUnread()
  const secondDevice = await ana.connect()
  await anaSocket.send('conversation:typing', { conversationId: tandem.id })
  await secondDevice.say(tandem, 'Done')

  await expect.poll(() => benSocket.received('conversation:typing')).toMatchObject([{ displayName: 'Ana', side: 'a' }])
  expect(secondDevice.received('conversation:typing')).toEqual([])
})
