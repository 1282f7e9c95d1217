import { randomUUID } from 'node:crypto'
import { MINUTE_MS } from '@tandem/domain/common/values'
import { expect, test } from 'vitest'
import { holdCall } from '../../src/demo/calls'
import { agreeMeeting, holdMeeting } from '../../src/demo/meetings'
import { loadHours } from '../../src/services/meetings/hours'
import { markHealthyTandems } from '../../src/services/support/healthy-tandems'
import { useServer } from '../helpers/server'
import { inDays, planner } from './helpers'

const server = useServer()
const minutesOf = async ({ api }) => (await api.getMyHours({})).minutes

test('a meeting counts once both say so, for the shorter of their answers', async () => {
  const { ana, ben, tandem } = await server.pair()
  const ahead = await agreeMeeting(tandem, { startsAt: inDays(1) })
  await expect(ana.api.answerMeeting({ meetingId: ahead, minutes: 60 })).rejects.toThrow('once it is over')

  const meetingId = await agreeMeeting(tandem, { startsAt: inDays(-1), place: 'Library' })
  expect(await ana.api.getNextMeeting({})).toMatchObject({ next: { id: ahead }, unanswered: { id: meetingId } })
  await ana.api.answerMeeting({ meetingId, minutes: 90 })
  expect((await ana.api.getNextMeeting({})).unanswered).toBeNull()
  expect(await minutesOf(ana)).toBe(0)
  await ben.api.answerMeeting({ meetingId, minutes: 0 })
  expect(await minutesOf(ana)).toBe(0)
  await Promise.all([
    ana.api.answerMeeting({ meetingId, minutes: 60 }),
    ben.api.answerMeeting({ meetingId, minutes: 45 }),
  ])
  expect([await minutesOf(ana), await minutesOf(ben)]).toEqual([45, 45])

  await ana.api.leaveTandem({ tandemId: tandem.id })
  await expect(ben.api.answerMeeting({ meetingId, minutes: 0 })).rejects.toMatchObject({ code: 'tandem_ended' })
  expect(await ana.api.getMyHours({})).toEqual({ minutes: 45, tandems: [{ tandemId: tandem.id, minutes: 45 }] })
})

test('a call and its meeting count once, also when a period ends between the two', async () => {
  const { ana, ben, tandem, coordinatorA } = await server.pair()
  const startsAt = inDays(-5)
  await holdMeeting(tandem, { startsAt })
  await holdCall(tandem, startsAt + 10 * MINUTE_MS, 40)
  await holdCall(tandem, inDays(-3))
  await holdCall(tandem, inDays(-2), 25)
  const hours = await loadHours([ana.id, ben.id, coordinatorA.id])
  expect([...hours.values()]).toMatchObject([{ minutes: 85, calls: 2, meetings: 1 }, { minutes: 85 }, { minutes: 0 }])

  const edge = startsAt + MINUTE_MS
  const within = async (period) => (await loadHours([ana.id], period)).get(ana.id).minutes
  expect([await within({ to: edge }), await within({ from: edge })]).toEqual([20, 65])
})

test('a pair who meet are not listed as silent, and coordinators get dates and hours but no place', async () => {
  const { uniA, uniB, coordinatorA: carla } = await server.pair()
  const ana = await server.learner(uniA)
  const ben = await server.learner(uniB, { nativeLanguages: ['fr'], targetLanguages: ['en'] })
  const tandem = await server.tandem(ana, ben, { createdAt: inDays(-30) })
  const isListed = async () =>
    (await carla.api.listNeedsAttention({})).items.some(({ learner }) => learner.id === ana.id)
  const longAgo = { agreedAt: inDays(-20), place: 'Secret Garden' }

  const [heldAt, nextAt] = [inDays(-2), inDays(5)]
  const meetingId = await holdMeeting(tandem, { ...longAgo, startsAt: heldAt })
  expect(await isListed()).toBe(false)
  await ben.api.answerMeeting({ meetingId, minutes: 0 })
  expect(await isListed()).toBe(true)
  const id = await agreeMeeting(tandem, { ...longAgo, startsAt: nextAt })
  expect(await isListed()).toBe(false)

  await ben.api.answerMeeting({ meetingId, minutes: 60 })
  const thread = await carla.api.getSupportThread({ learnerId: ana.id })
  expect(thread.context.tandems).toMatchObject([
    {
      nextMeetingAt: new Date(nextAt).toISOString(),
      hours: { minutes: 60, lastMeetings: [{ startsAt: new Date(heldAt).toISOString(), minutes: 60 }] },
    },
  ])
  expect(JSON.stringify(thread)).not.toContain('Secret')

  await ben.api.answerMeeting({ meetingId, minutes: 0 })
  await markHealthyTandems()
  await (await planner(ana, tandem)).cancel({ id, revision: 2 })
  expect(await isListed()).toBe(true)
})

test('a journal entry can be linked to a meeting of its author only', async () => {
  const [own, other] = [await server.pair(), await server.pair()]
  const entry = {
    kind: 'journal',
    createdAt: new Date().toISOString(),
    date: '2027-01-08',
    body: 'Bien',
    skills: [],
    mood: 4,
    callSessionId: null,
  }
  const changes = []
  for (const { tandem } of [own, other]) {
    const meetingId = await holdMeeting(tandem, { startsAt: inDays(-1) })
    changes.push({ id: randomUUID(), action: 'create', item: { ...entry, id: randomUUID(), meetingId } })
  }
  expect((await own.ana.api.changeNotebook({ changes })).refused).toMatchObject([{ id: changes[1].id }])
  expect((await own.ana.api.readNotebook({ afterRevision: 0 })).items).toMatchObject([changes[0].item])
})
