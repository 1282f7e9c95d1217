import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { appendMessages } from '../../src/services/conversations/append'
import { tandemChatRules } from '../../src/services/tandems/chat'
import { refusalOf, useServer } from '../helpers/server'

const server = useServer()
const upTo = (last: number, first = 1) => Array.from({ length: last - first + 1 }, (_, index) => first + index)
const seqsOf = (messages) => messages.map(({ seq }) => seq)

async function chat() {
  const pair = await server.pair()
  const stored = async (range = {}) =>
    (await pair.ben.api.listMessages({ conversationId: pair.tandem.id, limit: 200, ...range })).messages
  return { ...pair, stored, anaSocket: await pair.ana.connect(), benSocket: await pair.ben.connect() }
}

test('a resend gets the stored message back, and the same text under a new clientId is a new one', async () => {
  const { tandem, anaSocket, benSocket, stored } = await chat()
  const first = await anaSocket.say(tandem, 'Salut')
  expect(await anaSocket.say(tandem, 'Changed meanwhile', first.clientId.toUpperCase())).toEqual(first)
  const second = await anaSocket.say(tandem, 'Salut')

  expect(await stored()).toEqual([first, second])
  await expect.poll(() => benSocket.received('message:new')).toEqual([first, second])
})

test("a clientId is the sender's own, so a partner's use of it is another message", async () => {
  const { tandem, anaSocket, benSocket } = await chat()
  const { clientId } = await anaSocket.say(tandem, 'Salut')
  expect(await benSocket.say(tandem, 'Hello', clientId)).toMatchObject({ seq: 2, body: 'Hello' })
})

test('a resend still succeeds after the tandem has ended, and a new message does not', async () => {
  const { tandem, ben, anaSocket } = await chat()
  const sent = await anaSocket.say(tandem, 'Salut')
  await ben.api.leaveTandem({ tandemId: tandem.id })

  expect(await anaSocket.say(tandem, 'Salut', sent.clientId)).toEqual(sent)
  expect(await refusalOf(anaSocket.say(tandem, 'Encore'))).toMatchObject({ code: 'tandem_ended' })
})

test('the same send twice within one group is stored and delivered once', async () => {
  const { tandem, ana, anaSocket, benSocket, stored } = await chat()
  const outgoing = {
    rules: tandemChatRules,
    conversationId: tandem.id,
    sender: ana.actor,
    clientId: randomUUID(),
    body: 'Un',
  } as const
  const [first, again] = await appendMessages([outgoing, outgoing])
  const next = await anaSocket.say(tandem, 'Deux')

  expect(again).toEqual(first)
  expect(await stored()).toEqual([first, next])
  await expect.poll(() => benSocket.received('message:new')).toEqual([first, next])
})

test('seq has no gaps and each socket keeps its order when four devices send at once', async () => {
  const { tandem, ana, ben, anaSocket, benSocket, stored } = await chat()
  const sockets = [anaSocket, benSocket, await ana.connect(), await ben.connect()]
  const watcher = await ben.connect()
  const acks = await Promise.all(sockets.map((socket) => Promise.all(upTo(50).map((n) => socket.say(tandem, `${n}`)))))

  for (const own of acks) expect(seqsOf(own)).toEqual(seqsOf(own).sort((a, b) => a - b))
  const all = await stored()
  expect(seqsOf(all)).toEqual(upTo(200))
  expect(acks.flat().sort((a, b) => a.seq - b.seq)).toEqual(all)
  await expect.poll(() => watcher.received('message:new')).toEqual(all)
})

test('commits that overlap, as on two servers, leave no gap and store a resend once', async () => {
  const { tandem, ana, stored } = await chat()
  const sends = upTo(20).map(
    (n) =>
      ({
        rules: tandemChatRules,
        conversationId: tandem.id,
        sender: ana.actor,
        clientId: randomUUID(),
        body: `${n}`,
      }) as const,
  )
  await Promise.all([...sends, ...sends].map((outgoing) => appendMessages([outgoing])))
  expect(seqsOf(await stored())).toEqual(upTo(20))
})

test('history pages back from the latest and on from any point', async () => {
  const { tandem, anaSocket, stored } = await chat()
  await Promise.all(upTo(25).map((n) => anaSocket.say(tandem, `${n}`)))
  const page = async (range) => seqsOf(await stored({ limit: 10, ...range }))

  expect(await page({})).toEqual(upTo(25, 16))
  expect(await page({ beforeSeq: 16 })).toEqual(upTo(15, 6))
  expect(await page({ beforeSeq: 6 })).toEqual(upTo(5))
  expect(await page({ beforeSeq: 1 })).toEqual([])
  expect(await page({ afterSeq: 0 })).toEqual(upTo(10))
  expect(await page({ afterSeq: 20 })).toEqual(upTo(25, 21))
  expect(await page({ afterSeq: 25 })).toEqual([])
  expect(await page({ afterSeq: 3, beforeSeq: 7 })).toEqual([4, 5, 6])
  expect(await refusalOf(page({ limit: 201 }))).toMatchObject({ code: 'invalid', field: 'limit' })
})

test.each([
  "$1 :name '; PRAGMA foreign_keys; <b>x</b> {{name}}",
  '? ?? $$ $foo :ids \\ \\\' " ` -- /* %s _',
  'نلتقي في Room 12 غدًا!',
  'e\u0301 é\n\n  two  spaces\t👩‍👩‍👧',
  '007',
  `${'a'.repeat(1999)}😀`,
  '😀'.repeat(2000),
])('text is stored as typed (%#)', async (body) => {
  const { tandem, anaSocket, stored } = await chat()
  await anaSocket.say(tandem, body)
  expect(await stored()).toMatchObject([{ body }])
})

test("a correction carries the partner's own words, whatever the sender claims", async () => {
  const { tandem, anaSocket, benSocket, stored } = await chat()
  const correct = (socket, correction) =>
    socket.send('message:send', { tandemId: tandem.id, clientId: randomUUID(), body: "J'ai faim", correction })
  await anaSocket.say(tandem, 'Je suis faim')
  const sent = await correct(benSocket, { ofSeq: 1, note: 'avoir', original: 'Something else' })

  expect(sent.correction).toEqual({ ofSeq: 1, note: 'avoir', original: 'Je suis faim' })
  expect((await stored())[1]).toEqual(sent)
  for (const ofSeq of [0, 1, 99]) {
    expect((await refusalOf(correct(anaSocket, { ofSeq }))).message).toMatch(/message from your partner/)
  }
  expect(await anaSocket.say(tandem, 'Merci')).toMatchObject({ seq: 3 })
})
