import { randomUUID } from 'node:crypto'
import { DAY_MS, HOUR_MS } from '@tandem/domain/common/values'
import { expect, test } from 'vitest'
import { appendMessages } from '../../src/services/conversations/append'
import { announceNewDays } from '../../src/services/support/calendar'
import { supportThreadRules } from '../../src/services/support/messages'
import { removeCoordinator } from '../../src/services/use-cases/delete-account'
import { refusalOf, useServer } from '../helpers/server'
import { dateIn, daysAgo, namesIn, readAll, setUpSupport, writeIn } from './helpers'

const server = useServer()
const threadOf = async (coordinator, { id }) => (await coordinator.api.getSupportThread({ learnerId: id })).thread
const heardOfSupport = (socket) => () =>
  socket.received('data:changed').some(({ topics }) => topics.includes('support'))

test.each(['pending', 'active', 'rejected', 'suspended'])('a %s learner reaches the inbox, live', async (status) => {
  const { learner, carla } = await setUpSupport(server)
  const bo = await learner('Bo', { status })
  const [carlaLive, boLive] = [await carla.connect(), await bo.connect()]
  await boLive.sayInSupport('Help, please')
  await expect.poll(heardOfSupport(carlaLive)).toBe(true)
  expect((await carla.api.listInbox({})).items).toMatchObject([
    { learner: { id: bo.id, status }, state: 'waiting', unread: 1, lastMessage: { preview: 'Help, please' } },
  ])

  await carlaLive.sayInSupport('Of course', bo)
  await expect.poll(() => boLive.received('support:new')).toMatchObject([{ body: 'Of course', senderName: 'Carla' }])
  expect(await bo.api.getMySupport({})).toMatchObject({ coordinatorName: 'Carla', context: { status } })
  expect(await threadOf(carla, bo)).toMatchObject({ state: 'answered', waitingSince: null })
})

test('the longest wait comes first, and writing again keeps the place', async () => {
  const { ana, learner, carla } = await setUpSupport(server)
  const [bo, cy, di] = [await learner('Bo'), await learner('Cy'), await learner('Di')]
  const first = await writeIn(bo, bo, 'One', daysAgo(3))
  await writeIn(ana, ana, 'Two', daysAgo(2))
  await writeIn(cy, carla, 'Welcome', daysAgo(5))
  await writeIn(di, carla, 'Welcome', daysAgo(4))
  await writeIn(bo, bo, 'Anyone there?')

  expect(namesIn(await carla.api.listInbox({ filter: 'waiting' }))).toEqual(['Bo', 'Ana'])
  expect(namesIn(await readAll(carla.api.listInbox, { filter: 'all' }, 1))).toEqual(['Bo', 'Ana', 'Di', 'Cy'])
  expect(await carla.api.getSupportFigures({})).toEqual({
    counts: { waiting: 2, mine: 2, follow_up: 0, resolved: 0, all: 4 },
    longestWaitingSince: first.sentAt,
    medianFirstReplyMs: null,
  })
})

test("a message to a resolved thread, or to a colleague's, is waiting for every coordinator", async () => {
  const { ana, carla, dan, aboutAna } = await setUpSupport(server)
  await writeIn(ana, dan, 'Hello', daysAgo(9))
  await writeIn(ana, ana, 'Thanks', daysAgo(8))
  await dan.api.resolveThread(aboutAna)
  expect(namesIn(await carla.api.listInbox({ filter: 'resolved' }))).toEqual(['Ana'])
  expect(namesIn(await dan.api.listInbox({ filter: 'mine' }))).toEqual([])

  const { sentAt } = await writeIn(ana, ana, 'One more thing')
  for (const { api } of [carla, dan]) {
    expect((await api.listInbox({})).items).toMatchObject([{ waitingSince: sentAt, coordinator: { id: dan.id } }])
  }
})

test('resolving never hides a message that was not seen, and reopening gives the place back', async () => {
  const { ana, carla, aboutAna } = await setUpSupport(server)
  const { sentAt } = await writeIn(ana, ana, 'One', daysAgo(2))
  await writeIn(ana, ana, 'Two')
  expect(await refusalOf(carla.api.resolveThread({ ...aboutAna, seenSeq: 1 }))).toMatchObject({ code: 'conflict' })
  expect(await carla.api.resolveThread({ ...aboutAna, seenSeq: 2 })).toMatchObject({ state: 'resolved' })
  expect(await carla.api.reopenThread(aboutAna)).toMatchObject({ state: 'waiting', waitingSince: sentAt })

  await writeIn(ana, carla, 'Here I am')
  await carla.api.resolveThread(aboutAna)
  expect(await carla.api.reopenThread(aboutAna)).toMatchObject({ state: 'answered' })
})

test('of two coordinators who reply at once, the one whose reply is first keeps the learner', async () => {
  const { ana, carla, dan } = await setUpSupport(server)
  const sockets = [await carla.connect(), await dan.connect()]
  const replies = await Promise.all(sockets.map((socket) => socket.sayInSupport('Hello', ana)))
  expect((await threadOf(dan, ana)).coordinator.id).toBe(replies.find(({ seq }) => seq === 1).senderId)
})

test('messages that share a commit move the thread in their order', async () => {
  const { ana, carla } = await setUpSupport(server)
  const base = { rules: supportThreadRules, conversationId: ana.id, body: 'Hello' }
  await appendMessages([ana, carla, ana].map(({ actor }) => ({ ...base, sender: actor, clientId: randomUUID() })))
  expect(await threadOf(carla, ana)).toMatchObject({ state: 'waiting', coordinator: { id: carla.id }, lastSeq: 3 })
})

test('a thread is handed over to a colleague only, and goes back to everyone when they are removed', async () => {
  const { ana, carla, dan, aboutAna } = await setUpSupport(server)
  const outsider = await server.coordinator(await server.university())
  await writeIn(ana, carla, 'Hello')
  const colleagues = await carla.api.listColleagues({})
  expect(colleagues.items).toEqual([carla, dan].map(({ id, displayName }) => ({ id, displayName })))
  for (const { id: coordinatorId } of [outsider, ana]) {
    expect(await refusalOf(carla.api.handOverThread({ ...aboutAna, coordinatorId }))).toMatchObject({ code: 'invalid' })
  }

  const anaLive = await ana.connect()
  await carla.api.handOverThread({ ...aboutAna, coordinatorId: dan.id })
  await expect.poll(heardOfSupport(anaLive)).toBe(true)
  expect(namesIn(await dan.api.listInbox({ filter: 'mine' }))).toEqual(['Ana'])
  expect((await ana.api.getMySupport({})).coordinatorName).toBe('Dan')

  await dan.api.addSupportNote({ ...aboutAna, body: 'Prefers mornings' })
  await removeCoordinator(dan.email)
  expect((await threadOf(carla, ana)).coordinator).toBeNull()
  expect((await carla.api.listSupportNotes(aboutAna)).items).toMatchObject([{ body: 'Prefers mornings' }])
  await writeIn(ana, carla, 'Me again')
  expect((await ana.api.getMySupport({})).coordinatorName).toBe('Carla')
})

test('a follow-up date outlasts thanks, replies and resolving, until it is due and acted on', async () => {
  const { ana, carla, aboutAna } = await setUpSupport(server)
  const due = async () => namesIn(await carla.api.listInbox({ filter: 'follow_up' }))
  await carla.api.setFollowUp({ ...aboutAna, date: dateIn(5) })
  await writeIn(ana, carla, 'I will ask again next week')
  await writeIn(ana, ana, 'Thanks!')
  expect(await carla.api.resolveThread(aboutAna)).toMatchObject({ followUpOn: dateIn(5), followUpDue: false })
  expect(await due()).toEqual([])

  await carla.api.setFollowUp({ ...aboutAna, date: dateIn(0) })
  expect(await due()).toEqual(['Ana'])
  await writeIn(ana, ana, 'Thanks again!')
  expect(await due()).toEqual(['Ana'])
  await writeIn(ana, carla, 'How did it go?')
  expect(await due()).toEqual([])
})

test.each([dateIn(-1), '2999-02-30', 'next week'])('%s is refused as a follow-up date', async (date) => {
  const { carla, aboutAna } = await setUpSupport(server)
  expect(await refusalOf(carla.api.setFollowUp({ ...aboutAna, date }))).toMatchObject({ field: 'date' })
})

test('an open inbox is told to reload when a new day begins', async () => {
  const { carla } = await setUpSupport(server)
  const carlaLive = await carla.connect()
  await announceNewDays(Date.now() + DAY_MS)
  await expect.poll(heardOfSupport(carlaLive)).toBe(true)
})

test('the usual reply time counts from the first unanswered message, and shows from the fifth reply', async () => {
  const { ana, carla } = await setUpSupport(server)
  for (const hours of [1, 2, 3, 4, 20]) {
    expect((await ana.api.getMySupport({})).usualReplyMs).toBeNull()
    const askedAt = daysAgo(30 - hours)
    await writeIn(ana, ana, 'A question', askedAt)
    await writeIn(ana, ana, 'And another', askedAt + HOUR_MS / 2)
    await writeIn(ana, carla, 'An answer', askedAt + hours * HOUR_MS)
    await writeIn(ana, carla, 'An afterthought', askedAt + (hours + 1) * HOUR_MS)
  }
  expect((await ana.api.getMySupport({})).usualReplyMs).toBe(3 * HOUR_MS)
  expect((await carla.api.getSupportFigures({})).medianFirstReplyMs).toBe(3 * HOUR_MS)
})
