import { HOUR_MS, MINUTE_MS } from '@tandem/domain/common/values'
import { expect, onTestFinished, test } from 'vitest'
import { closeDatabase, openDatabase } from '../../src/database'
import { execute } from '../../src/lib/database/sql'
import { loadMailState, QueuedMailRow } from '../../src/models/mail'
import { queueDigests } from '../../src/services/mail/digest'
import { smtpRefusal, startMailServer } from '../helpers/mail-server'
import { createPeople } from '../helpers/people'
import { spawnServer } from '../helpers/process'
import { emptyInstallation } from '../operations/installation'
import { approveNewLearners, queueEmpties } from './helpers'

/** A mail server, and an installation whose server processes the test starts and stops. */
async function installation() {
  const { environment } = await emptyInstallation()
  const mail = await startMailServer()
  onTestFinished(mail.stop)
  await openDatabase()
  onTestFinished(closeDatabase)
  let url = ''
  const people = createPeople(() => url)
  onTestFinished(people.closeSockets)
  const university = await people.university()
  const { token } = await people.coordinator(university)

  async function serve(settings: object = mail.settings) {
    const server = await spawnServer({ ...environment, ...settings })
    onTestFinished(() => server.stop('SIGKILL'))
    url = server.url
    return server
  }
  const approve = (count) => approveNewLearners(people, university, count)
  return { mail, people, university, serve, approve, status: () => people.apiFor(token).getMailStatus() }
}

const HEALTHY = { failingSince: null, waiting: 0, refused: { count: 0, names: [] } }
const never = () => new Promise(() => undefined)
const recipients = ({ received }) => received.map(({ to }) => to).sort()

test('mail waits through a mail server that is down and a restart, and coordinators see that', async () => {
  const { mail, serve, approve, status } = await installation()
  await mail.stop()
  const first = await serve()
  const emails = await approve(5)
  await expect.poll(status).toMatchObject({ failingSince: expect.any(String), waiting: 5 })

  expect(await first.stop()).toBe(0)
  await serve()
  await mail.start()
  await queueEmpties(MINUTE_MS)
  expect(recipients(mail)).toEqual(emails)
  await expect.poll(status).toEqual(HEALTHY)
})

test('a permanent refusal is not retried, a temporary one is within a minute, and neither holds up others', async () => {
  const { mail, serve, approve, status } = await installation()
  const tries = []
  const codes = [550, 451]
  mail.hooks.onRecipient = (to) => {
    const code = codes[tries.push(to) - 1]
    if (code) throw smtpRefusal(code)
  }
  const server = await serve()
  await approve(3)
  const refused = { count: 1, names: ['Test Learner'] }
  await expect.poll(status).toEqual({ failingSince: expect.any(String), waiting: 1, refused })
  const [bounced, deferred, accepted] = tries
  expect(recipients(mail)).toEqual([accepted])

  const waiting = await QueuedMailRow.findOne()
  expect(waiting.dueAt - waiting.createdAt).toBeLessThan(MINUTE_MS)
  await waiting.update({ dueAt: Date.now() })
  await queueEmpties()
  expect(tries).toEqual([bounced, deferred, accepted, deferred])
  expect(await status()).toEqual({ ...HEALTHY, refused })
  expect(server.output()).not.toContain(bounced)
})

test('a mail server that never answers holds up neither requests nor a stop', async () => {
  const { mail, serve, approve } = await installation()
  const isAsked = new Promise((asked) => (mail.hooks.onRecipient = (to) => (asked(to), never())))
  const server = await serve()
  const emails = await approve(1)
  await isAsked
  emails.push(...(await approve(1)))
  expect(await server.stop()).toBe(0)
  expect(server.output()).not.toContain('work unfinished')

  mail.hooks.onRecipient = undefined
  await serve()
  await queueEmpties()
  expect(recipients(mail)).toEqual(emails.sort())
})

test('after a kill in mid-queue every mail goes, and only one in flight goes again, under the same id', async () => {
  const { mail, serve, approve } = await installation()
  const server = await serve()
  mail.hooks.afterData = () => mail.received.length === 5 && server.stop('SIGKILL')
  const emails = await approve(12)
  await server.exitCode()

  await serve()
  await queueEmpties(30_000)
  expect([...new Set(recipients(mail))]).toEqual(emails)
  expect(new Set(mail.received.map(({ messageId }) => messageId)).size).toBe(12)
  expect(mail.received.length).toBeLessThanOrEqual(15)
})

test('the rate is kept, and a report overtakes the waiting mail', async () => {
  const { mail, people, serve, approve } = await installation()
  await serve({ ...mail.settings, MAILS_PER_MINUTE: '60' })
  const { ana, tandem, coordinatorA, coordinatorB } = await people.pair()
  const startedAt = performance.now()
  await approve(30)
  await ana.api.fileReport({ tandemId: tandem.id, reason: 'harassment', description: 'He keeps asking.' })
  await Promise.all([mail.next(coordinatorA.email), mail.next(coordinatorB.email)])
  expect(await QueuedMailRow.count()).toBeGreaterThan(10)

  await expect.poll(() => mail.received.length, { timeout: 20_000 }).toBeGreaterThan(3)
  expect(mail.received.length).toBeLessThanOrEqual((performance.now() - startedAt) / 1000 + 1)
})

test('nothing is sent about what happened before mail was switched on', async () => {
  const { mail, people, university, serve, approve } = await installation()
  const withoutMail = await serve({})
  const { ben, tandem } = await people.pair()
  await (await ben.connect()).say(tandem, 'Bonjour')
  await people.learner(university, { status: 'pending' })
  await approve(1)
  expect(await ben.api.getMailChoices()).toEqual({ choices: [] })
  await withoutMail.stop()
  await execute('UPDATE notifications SET createdAt = createdAt - :HOUR_MS', { HOUR_MS })

  await serve()
  await expect.poll(async () => (await loadMailState()).sweptUntil).not.toBeNull()
  await queueDigests(Date.parse('2040-03-05T08:00+01:00'))
  await queueEmpties()
  const emails = await approve(1)
  await queueEmpties()
  expect(recipients(mail)).toEqual(emails)
})
