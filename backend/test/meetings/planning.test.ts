import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { asOf } from '../../src/demo/network/clock'
import { calendarFileOf } from '../../src/services/meetings/calendar-file'
import { sendDueMeetingNotices } from '../../src/services/meetings/notices'
import { takeMeetingStep } from '../../src/services/meetings/steps'
import { deleteAccount } from '../../src/services/use-cases/delete-account'
import { storedMessages } from '../helpers/history'
import { useServer } from '../helpers/server'
import { inDays, planner, readCalendarFile } from './helpers'

const server = useServer()

async function planningPair() {
  const world = await server.pair()
  return { ...world, anas: await planner(world.ana, world.tandem), bens: await planner(world.ben, world.tandem) }
}

const meetingNotices = async ({ api }) =>
  (await api.listNotifications({})).items.filter(({ kind }) => kind.startsWith('meeting_')).map(({ kind }) => kind)

test('a meeting is proposed, countered, agreed, moved and declined, each as a message', async () => {
  const { ana, ben, tandem, anas, bens } = await planningPair()
  const proposed = await anas.propose(inDays(3), ' Café\nCentral ')
  expect((await ben.api.getNextMeeting({})).next).toMatchObject({
    status: 'proposed',
    place: 'Café Central',
    isOwnProposal: false,
  })
  await expect(anas.accept(proposed)).rejects.toThrow('Only your partner can answer')

  const countered = await bens.move(proposed, inDays(4))
  const agreed = await anas.accept(countered)
  expect((await ana.api.getNextMeeting({})).next).toMatchObject({
    status: 'agreed',
    startsAt: countered.startsAt,
    place: null,
  })

  const declined = await bens.decline(await anas.move(agreed, inDays(5)))
  expect(await ana.api.getNextMeeting({})).toEqual({ next: null, unanswered: null })
  await expect(anas.move(declined, inDays(6))).rejects.toThrow('already been declined or cancelled')
  const steps = (await storedMessages(ben, tandem)).map(({ meeting }) => `${meeting.revision} ${meeting.action}`)
  expect(steps).toEqual(['1 propose', '2 move', '3 accept', '4 move', '5 decline'])
})

test('a step never applies to a time that its sender has not seen, and a repeat applies once', async () => {
  const { ana, tandem, anas, bens } = await planningPair()
  const proposed = await anas.propose(inDays(3))
  const race = await Promise.allSettled([anas.move(proposed, inDays(4)), bens.move(proposed, inDays(5))])
  expect(race.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected'])
  const [winner, loser] = race[0].value ? [anas, bens] : [bens, anas]
  const moved = race[0].value ?? race[1].value
  await expect(loser.accept(proposed)).rejects.toThrow('changed meanwhile')

  const clientId = randomUUID()
  const accept = () => loser.take({ ...moved, action: 'accept' }, '', clientId)
  expect(await accept()).toEqual(await accept())
  await winner.cancel(moved)
  expect(await ana.api.getMeeting({ meetingId: moved.id })).toMatchObject({ status: 'cancelled', revision: 4 })
  expect(await storedMessages(ana, tandem)).toHaveLength(4)
})

test('a plan that cannot be meant, or is about the meeting of others, is refused and stores nothing', async () => {
  const { ana, tandem, anas } = await planningPair()
  const foreign = await (await planningPair()).bens.propose(inDays(2))
  await expect(anas.propose(inDays(-0.1))).rejects.toThrow('has passed')
  await expect(anas.propose(inDays(91))).rejects.toThrow('within the next 90 days')
  await expect(anas.propose(inDays(1), 'x'.repeat(201))).rejects.toThrow('200')
  await expect(anas.take({ ...foreign, id: randomUUID(), minutes: 600 })).rejects.toMatchObject({ code: 'invalid' })
  await expect(anas.take(foreign)).rejects.toMatchObject({ code: 'conflict' })
  await expect(anas.accept(foreign)).rejects.toMatchObject({ code: 'not_found' })
  expect(await storedMessages(ana, tandem)).toEqual([])
})

test('both are reminded once the day before, and a move takes the reminder back', async () => {
  const { ana, ben, anas, bens } = await planningPair()
  const agreed = await bens.accept(await anas.propose(inDays(3)))
  await sendDueMeetingNotices(inDays(1.9))
  expect(await meetingNotices(ana)).toEqual([])
  await Promise.all([sendDueMeetingNotices(inDays(2.1)), sendDueMeetingNotices(inDays(2.1))])
  for (const learner of [ana, ben]) expect(await meetingNotices(learner)).toEqual(['meeting_reminder'])

  await anas.accept(await bens.move(agreed, inDays(6)))
  await sendDueMeetingNotices(inDays(4))
  expect(await meetingNotices(ana)).toEqual([])
  for (const days of [5.1, 6.1, 7]) await sendDueMeetingNotices(inDays(days))
  expect((await meetingNotices(ana)).sort()).toEqual(['meeting_question', 'meeting_reminder'])
})

test.each([
  ['a block', ({ ben, tandem }) => ben.api.blockPartner({ tandemId: tandem.id }), 'Ben'],
  ['a deleted account', ({ ben }) => deleteAccount(ben.id), 'Deleted user'],
])('%s cancels what lies ahead, and nothing more is sent about it', async (_name, end, partnerName) => {
  const world = await planningPair()
  const { ana, anas, bens } = world
  const agreed = await bens.accept(await anas.propose(inDays(3)))
  await sendDueMeetingNotices(inDays(2.1))
  await end(world)
  await sendDueMeetingNotices(inDays(4))
  expect(await meetingNotices(ana)).toEqual([])
  expect((await ana.api.getNextMeeting({})).next).toBeNull()
  expect(await ana.api.getMeeting({ meetingId: agreed.id })).toMatchObject({ status: 'cancelled', partnerName })
  await expect(anas.propose(inDays(5))).rejects.toMatchObject({ code: 'tandem_ended' })
})

test("a calendar file names a deleted partner in its reader's language", async () => {
  const { ana, ben, anas } = await planningPair()
  const { id: meetingId } = await anas.propose(inDays(3))
  await deleteAccount(ben.id)
  const { bytes } = calendarFileOf(await ana.api.getMeeting({ meetingId }), 'fr')
  expect(readCalendarFile(bytes).summary).toContain('Compte supprimé')
})

test('a report of a no-show tells coordinators what was agreed, from the attached steps alone', async () => {
  const { ana, tandem, anas, bens, coordinatorA } = await planningPair()
  const { startsAt } = await bens.accept(await anas.propose(inDays(1), 'Secret Garden'))
  const filed = await ana.api.fileReport({
    tandemId: tandem.id,
    reason: 'no_show',
    description: 'I waited.',
    messageSeqs: [2],
  })
  const report = await coordinatorA.api.getReport({ reportId: filed.id })
  expect(report.messages).toMatchObject([{ author: 'reported', card: { meeting: { action: 'accept', startsAt } } }])
  expect(JSON.stringify(report)).not.toContain('Secret')
})

test('the calendar file keeps its entry and its real time across a change of the clocks', async () => {
  const { ana, ben, tandem } = await server.pair()
  const id = randomUUID()
  const place = `Café "Zoë"; 1st floor, left \\ END:VEVENT ${'図書館🙂'.repeat(20)}`
  const take = (sender, step) =>
    asOf(Date.parse('2027-03-01'), () =>
      takeMeetingStep({ id, ...step }, { tandemId: tandem.id, senderId: sender.id, body: place }),
    )
  const entry = async () => readCalendarFile((await ana.api.getMeetingCalendarFile({ meetingId: id })).bytes)
  const inParis = (instant) => new Date(instant).toLocaleString('sv', { timeZone: 'Europe/Paris' })

  await take(ana, { action: 'propose', startsAt: '2027-03-27T17:00:00.000Z', minutes: 60 })
  await take(ben, { action: 'accept', revision: 1 })
  const agreed = await entry()
  expect(agreed).toMatchObject({
    status: 'CONFIRMED',
    summary: 'Tandem with Ben',
    location: place,
    zone: 'UTC',
    sequence: 2,
  })
  expect(inParis(agreed.start)).toBe('2027-03-27 18:00:00')

  // The clocks go forward in the middle of these 90 minutes.
  await take(ben, { action: 'move', revision: 2, startsAt: '2027-03-28T00:30:00.000Z', minutes: 90 })
  const moved = await entry()
  expect(moved).toMatchObject({ uid: agreed.uid, sequence: 3, status: 'TENTATIVE' })
  expect([moved.start, moved.end].map(inParis)).toEqual(['2027-03-28 01:30:00', '2027-03-28 04:00:00'])

  await take(ana, { action: 'cancel', revision: 3 })
  expect(await entry()).toMatchObject({ uid: agreed.uid, sequence: 4, status: 'CANCELLED' })
})
