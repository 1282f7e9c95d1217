import { expect } from 'vitest'
import { SeatRow } from '../../src/models/profile'
import { setLooking } from '../../src/services/profiles/seats'

export const frenchSpeaker = { nativeLanguages: ['fr'], targetLanguages: ['en'] }

/** Takes everyone out of the queue, so that one test's learners are no candidates in the next. */
export async function emptyQueue() {
  await setLooking(
    (await SeatRow.findAll({ raw: true })).map(({ userId }) => userId),
    false,
  )
}

export async function finishedRun(coordinator) {
  await expect.poll(async () => (await coordinator.api.getLatestRun()).run.finishedAt).not.toBeNull()
  return (await coordinator.api.getLatestRun()).run
}

export const proposalsOf = async (coordinator, filter = {}) => (await coordinator.api.listProposals(filter)).items

/** Runs matching to its end, and gives the university's proposals. */
export async function runMatching(coordinator) {
  await coordinator.api.startMatchingRun()
  expect(await finishedRun(coordinator)).toMatchObject({ status: 'done' })
  return proposalsOf(coordinator)
}

export const namesIn = (pairs) =>
  pairs.map(({ learners }) => learners.map(({ displayName }) => displayName).join(' + '))

export const handPair = (learner, partner) => ({
  learnerId: learner.id,
  language: learner.profile.targets[0].language,
  partnerId: partner.id,
  partnerLanguage: partner.profile.targets[0].language,
})

/** Ana learns French here and Ben English abroad, and both are waiting. Carla and Dmitri are their coordinators. */
export async function twoUniversities(server) {
  const [here, abroad] = [await server.university(), await server.university()]
  return {
    here,
    abroad,
    ana: await server.learner(here, { displayName: 'Ana' }),
    ben: await server.learner(abroad, { displayName: 'Ben', ...frenchSpeaker }),
    carla: await server.coordinator(here),
    dmitri: await server.coordinator(abroad),
  }
}
