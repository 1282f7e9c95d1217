import { beforeEach, expect, test } from 'vitest'
import { emptyQueue, frenchSpeaker, handPair, proposalsOf, runMatching } from '../matching/helpers'
import { PASSWORD } from '../helpers/people'
import { everythingReadBy } from '../helpers/reads'
import { refusalOf, useServer } from '../helpers/server'
import { file, framesDuring } from './helpers'

const server = useServer()
beforeEach(emptyQueue)

/** Ana has blocked Ben, who looks again. Nina is new at a third university, whose coordinator is Olga. */
async function withNewcomer() {
  const world = await server.pair()
  await world.ana.api.blockPartner({ tandemId: world.tandem.id })
  await world.coordinatorB.api.setLearnersLooking({ learnerIds: [world.ben.id], looking: true })
  const third = await server.university()
  const [nina, olga] = [await server.learner(third, { displayName: 'Nina' }), await server.coordinator(third)]
  return { ...world, dmitri: world.coordinatorB, nina, olga }
}

const warningsFor = async (coordinator) => (await proposalsOf(coordinator))[0].warnings
const tandemsOf = async ({ api }) => (await api.listMyTandems({})).items

test('a reported learner is proposed with a warning, and only his own university confirms, having seen it', async () => {
  const world = await withNewcomer()
  const { ben, dmitri, nina, olga } = world
  await file(world)
  const proposalIds = (await runMatching(olga)).map(({ id }) => id)

  for (const { api } of [olga, dmitri]) {
    expect(await api.getMatchingCounts({})).toMatchObject({ proposals: 1, withoutWarning: 0 })
    expect(await api.confirmClearProposals({})).toMatchObject({ done: 0, remaining: 0 })
  }
  const abroad = await olga.api.confirmProposals({ proposalIds, despiteReport: proposalIds })
  expect(abroad).toMatchObject({ done: 0, refused: [{ reason: 'other_university_decides' }] })
  expect(JSON.stringify(abroad)).not.toMatch(/report|misconduct/i)
  expect(await proposalsOf(olga)).toMatchObject([{ warnings: ['other_university_decides'], reportedIds: [] }])
  expect(await proposalsOf(dmitri)).toMatchObject([{ warnings: ['open_report'], reportedIds: [ben.id] }])
  expect(await tandemsOf(nina)).toEqual([])

  expect(await dmitri.api.confirmProposals({ proposalIds, despiteReport: proposalIds })).toMatchObject({ done: 1 })
})

test('a report holds back a proposal made before it; coordinators hear of that, and neither learner does', async () => {
  const world = await withNewcomer()
  const { ben, dmitri, nina, olga } = world
  const [proposal] = await runMatching(dmitri)
  const before = await everythingReadBy(ben)
  const socket = await olga.connect()

  const frames = await framesDuring(ben, async () => {
    expect(await framesDuring(nina, () => file(world))).toEqual([])
    const decided = await dmitri.api.confirmProposals({ proposalIds: [proposal.id] })
    expect(decided).toMatchObject({ done: 0, refused: [{ reason: 'open_report' }] })
  })

  expect(frames).toEqual([])
  expect(await everythingReadBy(ben)).toBe(before)
  await expect.poll(() => socket.received('data:changed')).toContainEqual({ topics: ['matching'] })
  expect(await proposalsOf(dmitri)).toMatchObject([{ id: proposal.id, warnings: ['open_report'] }])
})

test('pairing by hand keeps the same rule', async () => {
  const world = await withNewcomer()
  const { ben, dmitri, nina, olga } = world
  await file(world, { reason: 'inappropriate_content' })

  const { items } = await olga.api.listCandidates({ learnerId: nina.id, language: 'fr' })
  expect(items).toMatchObject([{ warnings: ['other_university_decides'] }])
  const abroad = await refusalOf(olga.api.pairByHand({ ...handPair(nina, ben), despiteReport: true }))
  expect(abroad).toMatchObject({ code: 'conflict' })
  expect(JSON.stringify(abroad)).not.toMatch(/report|misconduct/i)
  expect(await refusalOf(dmitri.api.pairByHand(handPair(ben, nina)))).toMatchObject({ field: 'despiteReport' })
  expect(await tandemsOf(nina)).toEqual([])

  await dmitri.api.pairByHand({ ...handPair(ben, nina), despiteReport: true })
  expect(await tandemsOf(nina)).toHaveLength(1)
})

test('the warning is for misconduct only, lasts until both have resolved, and returns on reopening', async () => {
  const world = await withNewcomer()
  const { coordinatorA, dmitri } = world
  await file(world, { reason: 'no_show' })
  await runMatching(dmitri)
  expect(await warningsFor(dmitri)).toEqual([])

  const { id: reportId } = await file(world)
  await dmitri.api.takeReportStep({ reportId, action: 'resolve', text: 'Warned' })
  expect(await warningsFor(dmitri)).toEqual(['open_report'])
  await coordinatorA.api.takeReportStep({ reportId, action: 'resolve', text: 'Agreed' })
  expect(await warningsFor(dmitri)).toEqual([])
  expect(await dmitri.api.getMatchingCounts({})).toMatchObject({ withoutWarning: 1 })
  await coordinatorA.api.takeReportStep({ reportId, action: 'reopen' })
  expect(await warningsFor(dmitri)).toEqual(['open_report'])
})

test('the warning follows the learner to a new account', async () => {
  const world = await withNewcomer()
  const { ben, dmitri, uniB } = world
  await file(world)
  await ben.api.deleteAccount({ password: PASSWORD })
  const again = await server.learner(uniB, { ...frenchSpeaker, email: ben.email })

  expect(await runMatching(dmitri)).toMatchObject([{ warnings: ['open_report'], reportedIds: [again.id] }])
})
