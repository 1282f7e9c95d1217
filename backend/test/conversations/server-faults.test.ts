import { randomUUID } from 'node:crypto'
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest'
import { isSqlite, sequelize, sqlite } from '../../src/lib/database/connection'
import { select } from '../../src/lib/database/sql'
import { afterCommit, transaction } from '../../src/lib/database/transaction'
import { log } from '../../src/lib/log'
import { ConversationRow } from '../../src/models/conversation'
import { sendMessage } from '../../src/services/conversations/append'
import { tandemChatRules } from '../../src/services/tandems/chat'
import { refusalOf, useServer } from '../helpers/server'

const server = useServer()

beforeEach(() => {
  vi.spyOn(log, 'error').mockReturnValue(log)
  return () => vi.restoreAllMocks()
})

async function rejectMessagesSaying(body: string) {
  const condition = `NEW.body = '${body}'`
  const action = isSqlite()
    ? `WHEN ${condition} BEGIN SELECT RAISE(ABORT, 'Rejected'); END`
    : `IF ${condition} THEN SIGNAL SQLSTATE '23000'; END IF`
  await sequelize.query(`CREATE TRIGGER rejection BEFORE INSERT ON messages FOR EACH ROW ${action}`)
  onTestFinished(async () => void (await sequelize.query('DROP TRIGGER rejection')))
}

/** The next COMMIT fails, after all the writes before it have succeeded. */
function failNextCommit() {
  const failure = new Error('The commit failed.')
  if (!sqlite) return vi.spyOn(sequelize.getQueryInterface(), 'commitTransaction').mockRejectedValueOnce(failure)
  const begin = sqlite.transaction
  vi.spyOn(sqlite, 'transaction').mockImplementationOnce((work) =>
    begin(() => work().then(() => Promise.reject(failure))),
  )
}

test('a row that the database rejects, or that is refused, fails no other in its group', async () => {
  const [one, other] = [await server.pair(), await server.pair()]
  const benSocket = await one.ben.connect()
  await rejectMessagesSaying('Poison')
  const send = ({ actor }, { tandem }, body: string) =>
    sendMessage({ rules: tandemChatRules, conversationId: tandem.id, sender: actor, clientId: randomUUID(), body })

  const results = await Promise.all([
    send(one.ana, one, 'First'),
    send(other.ana, other, 'Elsewhere'),
    refusalOf(send(one.ana, one, 'Poison')),
    refusalOf(send(other.ana, one, 'Not my tandem')),
    send(one.ana, one, 'Second'),
  ])

  expect(results).toMatchObject([{ seq: 1 }, { seq: 1 }, { code: 'conflict' }, { code: 'not_found' }, { seq: 2 }])
  await expect.poll(() => benSocket.received('message:new')).toEqual([results[0], results[4]])
  expect((await one.ben.api.listMessages({ conversationId: one.tandem.id })).conversation.unread).toBe(2)
  expect(JSON.stringify(vi.mocked(log.error).mock.calls)).not.toContain('Poison')
})

test('a failed commit gives an error and delivers nothing, and the resend is stored once', async () => {
  const { tandem, ana, ben } = await server.pair()
  const [anaSocket, benSocket] = [await ana.connect(), await ben.connect()]
  const clientId = randomUUID()
  failNextCommit()

  expect(await refusalOf(anaSocket.say(tandem, 'Salut', clientId))).toMatchObject({ code: 'unavailable' })
  expect((await ben.api.listMessages({ conversationId: tandem.id })).messages).toEqual([])
  const resent = await anaSocket.say(tandem, 'Salut', clientId)
  expect(resent.seq).toBe(1)
  await expect.poll(() => benSocket.received('message:new')).toEqual([resent])
})

test.skipIf(process.env.DATABASE_URL)('a full database acknowledges only what it stored, and recovers', async () => {
  const { tandem, ana } = await server.pair()
  const socket = await ana.connect()
  const limitPages = (pages: number) => transaction(() => select(`PRAGMA max_page_count = ${pages}`))
  await limitPages(1)
  const outcomes = await Promise.allSettled(Array.from({ length: 100 }, () => socket.say(tandem, 'é'.repeat(2000))))
  await limitPages(2 ** 30)

  const acks = outcomes.flatMap((outcome) => (outcome.status === 'fulfilled' ? [outcome.value] : []))
  expect(outcomes.at(-1)).toMatchObject({ reason: { code: 'unavailable' } })
  expect((await ana.api.listMessages({ conversationId: tandem.id, limit: 200 })).messages).toEqual(acks)
  expect(await socket.say(tandem, 'Room again')).toMatchObject({ seq: acks.length + 1 })
})

test.skipIf(process.env.DATABASE_URL)('SQLite syncs every commit to disk', async () => {
  expect(await transaction(() => select('SELECT * FROM pragma_synchronous'))).toEqual([{ synchronous: 2 }])
})

test('200 transactions that read and then write at once all commit, and those that fail leave nothing', async () => {
  const { tandem } = await server.pair()
  let effects = 0
  const count = (fails: boolean) =>
    transaction(async () => {
      const row = await ConversationRow.findByPk(tandem.id, { lock: true, rejectOnEmpty: true })
      await new Promise(setImmediate)
      await row.update({ unreadA: row.unreadA + 1 })
      afterCommit(() => effects++)
      if (fails) throw new Error('Undo')
    })

  const outcomes = await Promise.allSettled(Array.from({ length: 250 }, (_, n) => count(n % 5 === 0)))
  expect(outcomes.filter(({ status }) => status === 'fulfilled')).toHaveLength(200)
  expect([(await ConversationRow.findByPk(tandem.id)).unreadA, effects]).toEqual([200, 200])
})

test('a read outside a transaction does not see what it has not committed', async () => {
  const { tandem, ana, ben } = await server.pair()
  const seenByBen = async () => (await ben.api.listMessages({ conversationId: tandem.id })).messages.length
  await transaction(async () => {
    await sendMessage({
      rules: tandemChatRules,
      conversationId: tandem.id,
      sender: ana.actor,
      clientId: randomUUID(),
      body: 'Un',
    })
    expect(await seenByBen()).toBe(0)
  })
  expect(await seenByBen()).toBe(1)
})
