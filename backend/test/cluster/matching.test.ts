import { expect, test } from 'vitest'
import { RunRow } from '../../src/models/matching'
import { finishedRun, frenchSpeaker, handPair, proposalsOf, twoUniversities } from '../matching/helpers'
import { startCluster } from './cluster'

test('a run asked for on both servers is done once, and each server sees what the other changes', async () => {
  const { a, b } = await startCluster()
  const { ana, carla, dmitri } = await twoUniversities(a)
  const [carlaOnB, dmitriOnB] = [await b.person(carla.id), await b.person(dmitri.id)]
  const desk = await dmitriOnB.connect()
  const waiting = async ({ api }) => (await api.listUnmatched({})).items.length
  expect([await waiting(carla), await waiting(carlaOnB)]).toEqual([1, 1])

  await Promise.all([carla, carlaOnB, dmitriOnB].map(({ api }) => api.startMatchingRun()))
  for (const coordinator of [carla, dmitriOnB]) expect(await finishedRun(coordinator)).toMatchObject({ status: 'done' })
  expect((await RunRow.findAll()).map(({ attempts }) => attempts)).toEqual([1, 1])
  expect(await proposalsOf(carlaOnB)).toHaveLength(1)
  expect([await waiting(carla), await waiting(carlaOnB)]).toEqual([0, 0])
  await expect.poll(() => desk.received('data:changed')).toContainEqual({ topics: ['matching'] })

  await carla.api.setLearnersLooking({ learnerIds: [ana.id], looking: false })
  expect([await proposalsOf(dmitriOnB), await waiting(dmitriOnB)]).toEqual([[], 1])
})

test('two servers that pair one seat at once start one tandem', async () => {
  const { a, b } = await startCluster()
  const { here, ana, ben, carla } = await twoUniversities(a)
  const luc = await a.learner(here, frenchSpeaker)
  const carlaOnB = await b.person(carla.id)
  const outcomes = await Promise.allSettled([
    carla.api.pairByHand(handPair(ana, ben)),
    carlaOnB.api.pairByHand(handPair(ana, luc)),
  ])
  expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected'])
  expect((await carla.api.listActiveTandems({})).items).toHaveLength(1)
})
