import { execFile } from 'node:child_process'
import { rmSync, writeFileSync } from 'node:fs'
import { promisify } from 'node:util'
import Sqlite from 'better-sqlite3'
import { expect, onTestFinished, test } from 'vitest'
import { closeDatabase, openDatabase } from '../../src/database'
import { loadSettings } from '../../src/lib/settings'
import { CallRow } from '../../src/models/call'
import { inWords } from '../../src/lib/wording'
import { ConversationRow } from '../../src/models/conversation'
import { startServer } from '../../src/server'
import { openNotebook } from '../notebook/device'
import { creation, entryFields, listFields, storedItems, textsOf, wordFields } from '../notebook/items'
import { eventually, openDevice } from '../helpers/device'
import { numbered, storedMessages, writeHistory } from '../helpers/history'
import { createPeople } from '../helpers/people'
import { emptyInstallation, onMysql } from './installation'

/** A server with one tandem, whose database is put back as an operator would: from its file, or from a dump. */
async function restorableServer() {
  const { environment, file } = await emptyInstallation()
  await openDatabase()
  let server = await startServer()
  const { url } = server
  loadSettings({ ...environment, LOG_LEVEL: 'error', PORT: new URL(url).port })
  const people = createPeople(() => url)
  onTestFinished(() => server.stop().then(closeDatabase))

  async function runOnMysql(program: string, input?: Buffer) {
    const { hostname, port, username, password, pathname } = new URL(environment.DATABASE_URL)
    const options = ['-h', hostname, '-P', port || '3306', '-u', username, pathname.slice(1)]
    const env = { ...process.env, MYSQL_PWD: password }
    const running = promisify(execFile)(program, options, { env, encoding: 'buffer' })
    running.child.stdin.end(input)
    return (await running).stdout
  }

  /** Gives the function that restores it. */
  async function backUp() {
    const sqlite = onMysql ? undefined : new Sqlite(file)
    const backup = sqlite?.serialize() ?? (await runOnMysql('mysqldump'))
    sqlite?.close()
    return async ({ whileRunning = false } = {}) => {
      if (whileRunning) return runOnMysql('mysql', backup)
      await server.stop().then(closeDatabase)
      for (const suffix of ['-wal', '-shm']) rmSync(file + suffix, { force: true })
      if (onMysql) await runOnMysql('mysql', backup)
      else writeFileSync(file, backup)
      await openDatabase()
      server = await startServer()
    }
  }

  const { ana, ben, tandem } = await people.pair()
  const chat = { kind: 'tandem', id: tandem.id } as const

  async function openChat() {
    const phone = await openDevice(url, ana)
    onTestFinished(phone.close)
    phone.client.open(chat.id)
    await eventually(() => expect(phone.state().timelines[chat.id].loaded).toBe(true))
    await phone.online()
    return phone
  }

  return { ana, ben, chat, backUp, openChat, notebook: () => openNotebook(url, ana) }
}

test.each(['nothing else happens', 'a change is queued', 'the server has moved on'])(
  'what was written, edited and deleted after the backup is sent again, when %s',
  async (meanwhile) => {
    const { ana, ben, chat, backUp, notebook } = await restorableServer()
    const phone = await notebook()
    await phone.client.create(wordFields(await phone.client.create(listFields('Old list')), 'ecole'))
    const regretted = await phone.client.create(entryFields('Regretted'))
    await phone.settle()
    const restore = await backUp()

    const call = await CallRow.create({ tandemId: chat.id, callerId: ana.id, calleeId: ben.id, status: 'ended' })
    await phone.client.edit(phone.state().words[0], { term: 'école' })
    await phone.client.remove(regretted)
    await phone.client.create({ ...entryFields('Only copy'), callSessionId: call.id })
    const listId = await phone.client.create(listFields('New list'))
    await phone.client.create(wordFields(listId, 'vélo'))
    await phone.settle()
    phone.link.goDown()
    await restore()

    if (meanwhile === 'a change is queued') await phone.client.create(wordFields(listId, 'Later'))
    if (meanwhile === 'the server has moved on')
      await ana.api.changeNotebook({ changes: [creation(entryFields('Later'))] })
    await phone.restart()
    await phone.settle()

    const texts = [
      ...(meanwhile === 'nothing else happens' ? [] : ['Later']),
      'New list',
      'Old list',
      'Only copy',
      'vélo',
      'école',
    ]
    await eventually(async () => expect(textsOf(await storedItems(ana))).toEqual(texts), 8000)
    await eventually(() => expect(textsOf(phone.items())).toEqual(texts))
    expect(await phone.client.countUnsent()).toBe(0)
  },
)

test('a device that comes back late undoes nothing that was written since the restore, and keeps its own text', async () => {
  const { ana, backUp, notebook } = await restorableServer()
  const phone = await notebook()
  const listId = await phone.client.create(listFields())
  for (const term of ['un', 'deux', 'trois']) await phone.client.create(wordFields(listId, term))
  await phone.settle()
  const restore = await backUp()
  async function rename({ client, state, settle }, from: string, term: string) {
    await client.edit(
      state().words.find((word) => word.term === from),
      { term },
    )
    await settle()
  }
  await rename(phone, 'un', 'un, lost')
  phone.link.goDown()
  await restore()

  const laptop = await notebook()
  await laptop.settle()
  await rename(laptop, 'un', 'un, newer')
  await rename(laptop, 'deux', 'deux, newer')
  await phone.settle()
  const texts = ['Words', 'deux, newer', 'trois', 'un, newer']
  await eventually(() => expect(textsOf(phone.items())).toEqual(texts))
  expect(textsOf(await storedItems(ana))).toEqual(texts)
  expect(phone.state().refused.map(({ change }) => change.fields)).toEqual([{ term: 'un, lost' }])
})

const arrivals = [
  { count: 2, whileRunning: false },
  { count: 3, whileRunning: false },
  { count: 5, whileRunning: false },
  ...(onMysql ? [{ count: 5, whileRunning: true }] : []),
]

test.each(arrivals)('messages in the place of three that were read are unread: %o', async ({ count, whileRunning }) => {
  const { ben, chat, backUp, openChat } = await restorableServer()
  const readSeq = async () => (await ConversationRow.findByPk(chat.id)).readSeqA
  const restore = await backUp()
  await writeHistory(chat, [ben], numbered(3, 'Lost'))
  const phone = await openChat()
  phone.client.markRead(chat.id, 3)
  await eventually(async () => expect(await readSeq()).toBe(3))
  if (!whileRunning) await phone.goOffline()
  await restore({ whileRunning })

  await writeHistory(chat, [ben], numbered(count, 'New'))
  phone.link.comeUp()
  await eventually(() => expect(phone.bodies(chat)).toEqual(numbered(count, 'New')))
  // A read mark would have reached the server before this does.
  await phone.client.send(chat, { body: 'Hello' })
  await eventually(() => expect(phone.state().outbox).toEqual([]))
  expect([phone.unread(chat), await readSeq()]).toEqual([count, 0])
})

test("a learner's own lost message stays as not sent, and a queued correction lands on no other message", async () => {
  const { ana, ben, chat, backUp, openChat } = await restorableServer()
  await writeHistory(chat, [ana], ['Kept'])
  const restore = await backUp()
  await writeHistory(chat, [ben, ana], ['His mistaek', 'Her only copy'])
  const phone = await openChat()
  await phone.goOffline()
  await phone.client.send(chat, { body: 'His mistake', correction: { ofSeq: 2, original: 'His mistaek', note: '' } })
  await phone.client.send(chat, { body: 'Queued' })
  await phone.client.save()
  await restore()

  await writeHistory(chat, [ben], ['Something else'])
  await phone.restart()
  phone.link.comeUp()
  const unsent = () =>
    phone.state().outbox.map(({ body, failure }) => [body, /restored/.test(inWords('en', failure ?? ''))])
  await eventually(
    () => expect(Object.fromEntries(unsent())).toEqual({ 'His mistake': true, 'Her only copy': true }),
    8000,
  )
  const bodies = ['Kept', 'Something else', 'Queued']
  expect((await storedMessages(ana, chat)).map(({ body }) => body)).toEqual(bodies)
  await eventually(() => expect(phone.bodies(chat)).toEqual(bodies))
})

test('a chat that ended after the backup can be written in again', async () => {
  const { chat, backUp, openChat } = await restorableServer()
  const restore = await backUp()
  await ConversationRow.update({ readOnly: true }, { where: { id: chat.id } })
  const phone = await openChat()
  expect(phone.state().conversations[chat.id].readOnly).toBe(true)
  await restore()
  await eventually(() => expect(phone.state().conversations[chat.id]?.readOnly).toBe(false), 8000)
})
