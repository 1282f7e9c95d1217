import { DAY_MS } from '@tandem/domain/common/values'
import { beforeEach, expect, test } from 'vitest'
import { SeatRow } from '../../src/models/profile'
import { UserRow } from '../../src/models/user'
import { logNetworkChange } from '../../src/services/proposals/network-changes'
import { useServer } from '../helpers/server'
import { emptyQueue, finishedRun, frenchSpeaker, namesIn, proposalsOf, runMatching, twoUniversities } from './helpers'

const server = useServer()
beforeEach(emptyQueue)

const daysAgo = (days) => Date.now() - days * DAY_MS
const lastSeen = ({ id }, days) => UserRow.update({ lastSeenAt: daysAgo(days) }, { where: { id } })

async function hasWaited({ id }, days) {
  await SeatRow.update({ waitingSince: daysAgo(days) }, { where: { userId: id } })
  await logNetworkChange([id])
}

test('a long waiter beats a newcomer with a better score, unless unseen for 60 days', async () => {
  const { here, carla } = await twoUniversities(server)
  const old = await server.learner(here, { displayName: 'Old', interests: [] })
  await hasWaited(old, 13.99)
  expect(namesIn(await runMatching(carla))).toEqual(['Ana + Ben'])
  await hasWaited(old, 14)
  await lastSeen(old, 59.9)
  const [{ learners, warnings }] = await runMatching(carla)
  expect([learners[0].displayName, warnings]).toEqual(['Old', []])
  expect(Date.parse(learners[0].waitingSince)).toBeCloseTo(daysAgo(14), -5)
  await lastSeen(old, 60)
  expect(namesIn(await runMatching(carla))).toEqual(['Ana + Ben'])
})

test('the proposal of someone unseen is kept out of "Confirm all" until they come back', async () => {
  const { ben, carla } = await twoUniversities(server)
  await runMatching(carla)
  await lastSeen(ben, 60)
  expect(await proposalsOf(carla)).toMatchObject([
    { warnings: ['unseen'], learners: [{ isUnseen: false }, { isUnseen: true }] },
  ])
  expect(await carla.api.confirmClearProposals({ all: true })).toMatchObject({ done: 0 })
  await ben.api.getMe()
  await expect.poll(async () => (await carla.api.getMatchingCounts()).withoutWarning, { timeout: 10_000 }).toBe(1)
})

/** Ana learns a language that only Aino speaks, and only fluently. */
async function withFluentSpeaker(language) {
  const here = await server.university()
  const ana = await server.learner(here, { displayName: 'Ana', targetLanguages: [language] })
  const aino = await server.learner(here, {
    displayName: 'Aino',
    nativeLanguages: ['fi'],
    fluentLanguages: [language, 'fi'],
    targetLanguages: ['en'],
  })
  const carla = await server.coordinator(here)
  const secondRun = () =>
    carla.api
      .startMatchingRun({ withFluent: true })
      .then(() => finishedRun(carla))
      .then(() => proposalsOf(carla))
  return { here, ana, aino, carla, secondRun, wouldAdd: async () => (await carla.api.previewFluentRun()).pairs }
}

test('only the second run pairs a fluent speaker, and only with a learner who accepts one', async () => {
  const { ana, aino, carla, secondRun, wouldAdd } = await withFluentSpeaker('sv')
  expect(ana.profile).toMatchObject({ fluentLanguages: [], acceptsFluent: false })
  expect((await ana.api.getMyDiagnoses()).items[0].suggestions).toEqual([
    { changes: [{ kind: 'accept_fluent' }], candidates: 1 },
  ])
  expect([await wouldAdd(), await secondRun()]).toEqual([0, []])

  await ana.api.editProfile({ acceptsFluent: true })
  expect((await ana.api.getMyDiagnoses()).items).toMatchObject([{ fluentCandidates: 1, suggestions: [] }])
  expect([await runMatching(carla), await wouldAdd()]).toEqual([[], 1])
  expect(await secondRun()).toMatchObject([{ fluentIds: [aino.id] }])
  expect(await wouldAdd()).toBe(0)
  expect(await runMatching(carla)).toHaveLength(1)

  await carla.api.confirmClearProposals()
  expect((await ana.api.listMyTandems()).items[0].partner.profile).toMatchObject({
    nativeLanguages: ['fi'],
    fluentLanguages: ['sv'],
  })
  await aino.api.editProfile({ bio: 'Hej!' })
  await expect(aino.api.editProfile({ fluentLanguages: [] })).rejects.toMatchObject({
    details: { field: 'fluentLanguages' },
  })
})

test('a native speaker comes first whichever run is started, and a pair lapses when the learner stops accepting it', async () => {
  const { here, ana, carla, secondRun, wouldAdd } = await withFluentSpeaker('da')
  await ana.api.editProfile({ acceptsFluent: true })
  await secondRun()
  await ana.api.editProfile({ acceptsFluent: false })
  expect(await proposalsOf(carla)).toEqual([])

  await ana.api.editProfile({ acceptsFluent: true })
  const dane = await server.learner(here, { nativeLanguages: ['da'], targetLanguages: ['en'] })
  expect([await wouldAdd(), await secondRun()]).toEqual([0, []])
  await dane.api.setLooking({ language: 'en', looking: false })
  expect(await secondRun()).toHaveLength(1)
  await dane.api.setLooking({ language: 'en', looking: true })
  expect(await runMatching(carla)).toMatchObject([{ fluentIds: [] }])
})

test('one request confirms ten, or all if it asks for that, even after its caller has gone', async () => {
  const here = await server.university()
  const carla = await server.coordinator(here)
  for (let pair = 0; pair < 115; pair++) await Promise.all([server.learner(here), server.learner(here, frenchSpeaker)])
  await runMatching(carla)
  expect(await carla.api.confirmClearProposals()).toEqual({ done: 10, refused: [], remaining: 105 })

  const closing = new AbortController()
  const socket = await carla.connect()
  socket.on('data:changed', () => closing.abort())
  const headers = { authorization: `Bearer ${carla.token}`, 'content-type': 'application/json' }
  const request = { method: 'POST', headers, body: '{"all":true}', signal: closing.signal }
  await fetch(`${server.url()}/api/v1/matching/proposals/confirm-clear`, request).catch(() => undefined)
  await expect.poll(() => carla.api.getMatchingCounts()).toMatchObject({ proposals: 0, waitingLearners: 0 })
})
