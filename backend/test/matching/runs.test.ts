import { DAY_MS } from '@tandem/domain/common/values'
import { beforeEach, expect, test } from 'vitest'
import { select } from '../../src/lib/database/sql'
import { transaction } from '../../src/lib/database/transaction'
import { ProposalRow, RunRow } from '../../src/models/matching'
import { Lease } from '../../src/services/matching/lease'
import { saveRun } from '../../src/services/matching/save-run'
import { solveRun } from '../../src/services/matching/solve-run'
import { lapseOldProposals } from '../../src/services/proposals/proposals'
import { createPeople, freeAt } from '../helpers/people'
import { spawnServer } from '../helpers/process'
import { useServer } from '../helpers/server'
import {
  emptyQueue,
  finishedRun,
  frenchSpeaker,
  handPair,
  namesIn,
  proposalsOf,
  runMatching,
  twoUniversities,
} from './helpers'

const server = useServer()
beforeEach(emptyQueue)

const ignore = () => undefined

/** A run as a server leaves it while working, or when it dies. */
async function runUnderWay({ id }, { attempts = 1, leaseEndsAt = Date.now() + 600_000 } = {}) {
  const fields = { universityId: id, unfinishedFor: id, status: 'running', hasLease: true } as const
  const run = await RunRow.create({ ...fields, attempts, leaseEndsAt })
  return new Lease(run.id, id, attempts)
}

test('a run makes the most pairs, not the best one first, and sums itself up', async () => {
  const { here, abroad, carla } = await twoUniversities(server)
  await server.learner(here, { displayName: 'Cleo', mode: 'online', availability: freeAt(2), interests: [] })
  await server.learner(here, { displayName: 'Luc', ...frenchSpeaker, mode: 'in_person', availability: freeAt(2) })
  await server.learner(here, { displayName: 'Uma', targetLanguages: ['ko'] })
  await server.learner(abroad, { nativeLanguages: ['de'], targetLanguages: ['es'] })
  await server.learner(abroad, { nativeLanguages: ['es'], targetLanguages: ['de'] })
  const pairs = (await runMatching(carla)).map(({ learners }) => learners.map(({ displayName }) => displayName).sort())
  expect(pairs).toEqual([
    ['Ana', 'Luc'],
    ['Ben', 'Cleo'],
  ])
  expect(await finishedRun(carla)).toMatchObject({ progress: 1, summary: { pairs: 2, withPartner: 3, left: 1 } })
})

test("a run replaces its own learners' proposals, and leaves the seats of others alone", async () => {
  const { abroad, ben, carla, dmitri } = await twoUniversities(server)
  await ben.api.editProfile({ interests: [] })
  const [first] = await runMatching(carla)
  expect((await runMatching(dmitri))[0].id).toBe(first.id)

  await server.learner(abroad, { displayName: 'Zoé', ...frenchSpeaker })
  expect(namesIn(await runMatching(carla))).toEqual(['Ana + Zoé'])
  expect((await carla.api.confirmProposals({ proposalIds: [first.id] })).refused).toMatchObject([
    { reason: 'replaced' },
  ])

  const third = await server.university()
  await server.learner(third, { displayName: 'Tom' })
  expect(namesIn(await runMatching(await server.coordinator(third)))).toEqual(['Tom + Ben'])
  expect(namesIn(await proposalsOf(carla))).toEqual(['Ana + Zoé'])
})

test('a seat that changed while the run was solving is not proposed', async () => {
  const { here, ben, carla } = await twoUniversities(server)
  const lease = await runUnderWay(here)
  const pairs = await solveRun({ universityId: here.id })
  expect(pairs).toHaveLength(1)
  await ben.api.setLooking({ language: 'en', looking: false })
  await saveRun(lease, pairs, ignore)
  await lease.finish()
  expect(await carla.api.getMatchingCounts()).toMatchObject({ proposals: 0 })
})

test('a run that a confirmation overtakes knows that it has to solve again', async () => {
  const { here, abroad, ben, carla } = await twoUniversities(server)
  await ben.api.editProfile({ interests: [] })
  const [anaAndBen] = await runMatching(carla)
  await server.learner(here, { displayName: 'Cleo', interests: ['music'], mode: 'online' })
  const zoe = await server.learner(abroad, { displayName: 'Zoé', ...frenchSpeaker, interests: ['music'] })
  expect(namesIn(await runMatching(carla)).sort()).toEqual(['Ana + Ben', 'Cleo + Zoé'])
  await zoe.api.editProfile({ interests: ['travel'] })

  const lease = await runUnderWay(here)
  const swapped = await solveRun({ universityId: here.id })
  await carla.api.confirmProposals({ proposalIds: [anaAndBen.id] })
  expect(await saveRun(lease, swapped, ignore)).toEqual({ wasOvertaken: true })
  expect(await saveRun(lease, await solveRun({ universityId: here.id }), ignore)).toEqual({ wasOvertaken: false })
  await lease.finish()
  expect(namesIn(await proposalsOf(carla))).toEqual(['Cleo + Zoé'])
})

test('a run waits for the one under way, and asking twice gives one run', async () => {
  const { abroad, carla } = await twoUniversities(server)
  const lease = await runUnderWay(abroad)
  const [one, two] = await Promise.all([carla.api.startMatchingRun(), carla.api.startMatchingRun()])
  expect(two).toMatchObject({ id: one.id, status: 'queued' })
  await lease.finish()
  expect(await finishedRun(carla)).toMatchObject({ id: one.id, status: 'done' })
})

test('a run whose server died is taken over, and that server can save nothing more', async () => {
  const { here, carla } = await twoUniversities(server)
  const pairs = await solveRun({ universityId: here.id })
  const lease = await runUnderWay(here, { leaseEndsAt: Date.now() - 1 })
  expect(await finishedRun(carla)).toMatchObject({ id: lease.runId, status: 'done' })
  expect(namesIn(await proposalsOf(carla))).toEqual(['Ana + Ben'])
  await expect(saveRun(lease, pairs, ignore)).rejects.toThrow('taken this run over')
})

test('a run that two servers died under fails, and another can be started', async () => {
  const { here, carla } = await twoUniversities(server)
  await runUnderWay(here, { attempts: 2, leaseEndsAt: Date.now() - 1 })
  expect(await finishedRun(carla)).toMatchObject({ status: 'failed' })
  expect(await runMatching(carla)).toHaveLength(1)
})

test('two coordinators confirm different pairs for one seat at once: one tandem, and the other is told why', async () => {
  for (let round = 0; round < 5; round++) {
    await emptyQueue()
    const { abroad, ana, ben, carla, dmitri } = await twoUniversities(server)
    const [proposal] = await runMatching(carla)
    const rival = await server.learner(abroad)
    const [confirmed, byHand] = await Promise.all([
      carla.api.confirmProposals({ proposalIds: [proposal.id] }),
      dmitri.api.pairByHand(handPair(rival, ben)).catch((refusal) => refusal),
    ])
    const { items } = await ben.api.listMyTandems()
    expect(items).toHaveLength(1)
    const loser = items[0].partner.id === ana.id ? byHand : confirmed.refused[0]
    expect(loser.message).toMatch(/already has a tandem/)
  }
})

test('runs and confirmations at once on two servers never give a seat two tandems', async () => {
  const { here, abroad, carla, dmitri } = await twoUniversities(server)
  for (let pair = 0; pair < 15; pair++) {
    await server.learner(here, { availability: freeAt(pair, pair + 1) })
    await server.learner(abroad, { ...frenchSpeaker, availability: freeAt(pair, pair + 2) })
  }
  await runMatching(carla)
  const other = await spawnServer(server.environment())
  try {
    const elsewhere = { api: createPeople(() => other.url).apiFor(dmitri.token) }
    const both = (act) => Promise.all([carla, elsewhere].map(act))
    await both(({ api }) => api.startMatchingRun())
    await both(({ api }) => api.confirmClearProposals())
    expect(await both(finishedRun)).toMatchObject([{ status: 'done' }, { status: 'done' }])
    const proposalIds = (await proposalsOf(carla)).map(({ id }) => id)
    if (proposalIds.length > 0) await both(({ api }) => api.confirmProposals({ proposalIds }))
  } finally {
    await other.stop()
  }
  const seats = await select<{ id: string }>(
    `SELECT learnerAId AS id FROM tandems WHERE universityAId IN (:ids)
     UNION ALL SELECT learnerBId FROM tandems WHERE universityBId IN (:ids)`,
    { ids: [here.id, abroad.id] },
  )
  expect(seats).toHaveLength(32)
  expect(new Set(seats.map(({ id }) => id)).size).toBe(32)
})

test('clearing old proposals waits for no lock on a fresh one, and removes those long closed', async () => {
  const [{ id }] = await runMatching((await twoUniversities(server)).carla)
  let onLocked
  const cleared = new Promise((locked) => (onLocked = locked)).then(lapseOldProposals)
  await transaction(async () => {
    await ProposalRow.findAll({ lock: true })
    onLocked()
    await cleared
  })

  await ProposalRow.update({ proposedAt: Date.now() - 45 * DAY_MS }, { where: { id } })
  await lapseOldProposals()
  expect(await ProposalRow.findByPk(id)).toBeNull()
})
