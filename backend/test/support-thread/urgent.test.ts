import { randomUUID } from 'node:crypto'
import { rankQuestion } from '@tandem/domain/support/ranking/rank-question'
import { beforeAll, expect, test } from 'vitest'
import { up as migrate } from '../../src/migrations/025-urgent-threads'
import { ThreadRow, UnscreenedMessageRow } from '../../src/models/support'
import { screenSupportMessages } from '../../src/services/support/urgent'
import { refusalOf, useServer } from '../helpers/server'
import { daysAgo, namesIn, readAll, setUpSupport, writeIn } from './helpers'

const server = useServer()
beforeAll(() => rankQuestion(['Hello']).then(() => undefined), 60_000)

const ALARMING = 'My partner keeps harassing me and I am scared.'
const callForHelp = async (learner, clientId = randomUUID()) =>
  (await learner.connect()).send('support:send', { clientId, body: 'This is urgent.', urgent: true })
const markOf = async (coordinator, { id }) => (await coordinator.api.getSupportThread({ learnerId: id })).thread.urgent
const alertsOf = async (coordinator) => (await coordinator.api.listNotifications({})).items
const allScreened = () => expect.poll(() => UnscreenedMessageRow.count(), { timeout: 10_000 }).toBe(0)

test.each(['pending', 'active', 'rejected', 'suspended'])('a %s learner’s call for help goes first', async (status) => {
  const { ana, learner, carla, dan } = await setUpSupport(server)
  const stranger = await server.coordinator(await server.university())
  const oldest = await writeIn(ana, ana, 'Where can we meet?', daysAgo(3))
  const bo = await learner('Bo', { status })
  const { sentAt } = await callForHelp(bo)

  const waiting = await readAll(carla.api.listInbox, {}, 1)
  expect(namesIn(waiting)).toEqual(['Bo', 'Ana'])
  expect(waiting.items.map(({ urgent }) => urgent)).toEqual([{ since: sentAt, by: 'learner', seq: 1 }, null])
  expect(namesIn(await carla.api.listUrgentThreads({}))).toEqual(['Bo'])
  expect((await carla.api.getSupportFigures({})).longestWaitingSince).toBe(oldest.sentAt)
  for (const coordinator of [carla, dan])
    expect(await alertsOf(coordinator)).toMatchObject([{ kind: 'support_urgent', payload: { learnerId: bo.id } }])
  expect(await alertsOf(stranger)).toEqual([])
  expect((await stranger.api.listUrgentThreads({})).items).toEqual([])
})

test('clearing gives the old place back, spares a newer mark, and is not undone by a resend', async () => {
  const { ana, learner, carla, dan, aboutAna } = await setUpSupport(server)
  const bo = await learner('Bo')
  await writeIn(bo, bo, 'Where can we meet?', daysAgo(1))
  await callForHelp(ana)
  const [alert] = await alertsOf(carla)
  const second = await callForHelp(ana)
  expect(await alertsOf(carla)).toEqual([alert])

  expect(await refusalOf(carla.api.clearUrgentMark({ ...aboutAna, seenSeq: 1 }))).toMatchObject({ code: 'conflict' })
  expect(await markOf(carla, ana)).toMatchObject({ seq: 2 })
  await Promise.all([carla, dan].map(({ api }) => api.clearUrgentMark({ ...aboutAna, seenSeq: 2 })))
  await callForHelp(ana, second.clientId)
  await allScreened()
  expect(await markOf(carla, ana)).toBeNull()
  expect(namesIn(await carla.api.listInbox({}))).toEqual(['Bo', 'Ana'])
})

test('a reply keeps the mark, resolving ends it, and reopening gives it back', async () => {
  const { ana, carla, aboutAna } = await setUpSupport(server)
  await callForHelp(ana)
  const [first] = await alertsOf(carla)
  await writeIn(ana, carla, 'I am here.')
  expect((await carla.api.listUrgentThreads({})).items).toMatchObject([{ state: 'answered' }])
  await callForHelp(ana)
  expect((await alertsOf(carla))[0].id).not.toBe(first.id)

  expect(await carla.api.resolveThread(aboutAna)).toMatchObject({ urgent: null })
  expect((await carla.api.listUrgentThreads({})).items).toEqual([])
  expect(await carla.api.reopenThread(aboutAna)).toMatchObject({ urgent: { by: 'learner', seq: 3 } })
  await carla.api.resolveThread(aboutAna)
  await writeIn(ana, ana, 'Where can we meet?')
  await allScreened()
  expect(await markOf(carla, ana)).toBeNull()
})

test('a coordinator’s message marks nothing', async () => {
  const { ana, carla, aboutAna } = await setUpSupport(server)
  await (
    await carla.connect()
  ).send('support:send', { ...aboutAna, clientId: randomUUID(), body: ALARMING, urgent: true })
  await allScreened()
  expect(await markOf(carla, ana)).toBeNull()
})

test('alarming words mark a thread once, unknown to the learner, and again only when there are new ones', async () => {
  const { ana, carla, aboutAna } = await setUpSupport(server)
  const ordinary = 'We meet in the library on Mondays and read a newspaper together. '.repeat(30)
  for (const body of [ordinary, ordinary, ALARMING, ordinary, ordinary]) await writeIn(ana, ana, body)
  // As a second server would, beside the first one's job.
  await Promise.all([screenSupportMessages(), screenSupportMessages(), allScreened()])
  expect(await markOf(carla, ana)).toMatchObject({ by: 'wording', seq: 3 })
  expect(await alertsOf(carla)).toHaveLength(1)
  const seenByAna = [await ana.api.getMySupport({}), await ana.api.listMessages({ conversationId: ana.id })]
  expect(JSON.stringify(seenByAna)).not.toMatch(/urgent/i)

  await carla.api.clearUrgentMark({ ...aboutAna, seenSeq: 5 })
  await writeIn(ana, ana, ALARMING)
  await allScreened()
  expect(await markOf(carla, ana)).toMatchObject({ by: 'wording', seq: 6 })
  await carla.api.clearUrgentMark({ ...aboutAna, seenSeq: 6 })
  await writeIn(ana, ana, 'Where can we meet?')
  await allScreened()
  expect(await markOf(carla, ana)).toBeNull()
})

test('the learner’s own call outranks the wording, and alerts again', async () => {
  const { ana, carla } = await setUpSupport(server)
  const { sentAt } = await writeIn(ana, ana, ALARMING, daysAgo(1))
  await allScreened()
  const [first] = await alertsOf(carla)
  await callForHelp(ana)
  await writeIn(ana, ana, ALARMING)
  await allScreened()
  expect(await markOf(carla, ana)).toEqual({ since: sentAt, by: 'learner', seq: 3 })
  expect((await alertsOf(carla))[0].id).not.toBe(first.id)
})

test('a question that was waiting at the upgrade is screened from the database alone', async () => {
  const { ana, carla, aboutAna } = await setUpSupport(server)
  await writeIn(ana, ana, ALARMING)
  await allScreened()
  await carla.api.clearUrgentMark({ ...aboutAna, seenSeq: 1 })
  await ThreadRow.update({ urgentSeq: 0 }, { where: aboutAna })
  await migrate()
  await allScreened()
  expect(await markOf(carla, ana)).toMatchObject({ by: 'wording' })
})

test('a learner of any status gets their own university’s emergency contact', async () => {
  const { learner, carla } = await setUpSupport(server)
  const bo = await learner('Bo', { status: 'suspended' })
  const elsewhere = await server.learner(await server.university())
  await carla.api.editUniversityFact({ fact: 'emergency_contact', text: 'Security, 555 0100' })
  expect(await bo.api.getEmergencyContact({})).toEqual({ contact: 'Security, 555 0100' })
  expect(await elsewhere.api.getEmergencyContact({})).toEqual({ contact: null })
})
