import { beforeEach, expect, test } from 'vitest'
import { PartnerCodeRow, PartnerWishRow } from '../../src/models/matching'
import { deleteAccount } from '../../src/services/use-cases/delete-account'
import { freeAt } from '../helpers/people'
import { refusalOf, useServer } from '../helpers/server'
import { emptyQueue, frenchSpeaker, namesIn, proposalsOf, runMatching, twoUniversities } from './helpers'

const server = useServer({ RATE_LIMIT_SCALE: '1' })
beforeEach(emptyQueue)

const enterCodeOf = async (owner, friend) => friend.api.enterPartnerCode(await owner.api.makePartnerCode())
const wishesOf = async ({ api }) => (await api.getOwnPartner()).wishes

async function answer(owner, agree) {
  const [request] = (await owner.api.getOwnPartner()).requests
  await owner.api.answerPartnerRequest({ requestId: request.id, agree })
}

async function endOfTerm() {
  const world = await server.pair()
  await world.coordinatorA.api.endTandems({ tandemIds: [world.tandem.id] })
  return { ...world, carryOn: ({ api }) => api.askToCarryOn({ tandemId: world.tandem.id }) }
}

test('friends reach the coordinator as asked for, whatever their score, and no run replaces them', async () => {
  const { here, ana, carla, dmitri } = await twoUniversities(server)
  const cleo = await server.learner(here, {
    ...frenchSpeaker,
    displayName: 'Cleo',
    interests: [],
    availability: freeAt(0),
  })
  const [byRun] = await runMatching(carla)

  const { code } = await ana.api.makePartnerCode()
  await cleo.api.enterPartnerCode({ code: ` ${code.slice(0, 3)} – ${code.slice(3)}\n`.toLowerCase() })
  expect(await wishesOf(cleo)).toEqual([{ language: 'en', state: 'code_entered', partnerName: null }])
  expect((await ana.api.getOwnPartner()).requests).toMatchObject([
    { displayName: 'Cleo', language: 'fr', teaching: 'en' },
  ])
  expect((await ana.api.listNotifications()).items).toMatchObject([{ kind: 'partner_request' }])
  expect(namesIn(await proposalsOf(carla))).toEqual(['Ana + Ben'])

  await answer(ana, true)
  expect(await wishesOf(cleo)).toEqual([{ language: 'en', state: 'agreed', partnerName: 'Ana' }])
  expect((await carla.api.confirmProposals({ proposalIds: [byRun.id] })).refused).toMatchObject([
    { reason: 'own_partner' },
  ])
  expect(await runMatching(dmitri)).toEqual([])
  const proposals = await runMatching(carla)
  expect(proposals).toMatchObject([{ isAskedFor: true, score: 0.2 }])
  expect(await carla.api.getMatchingCounts()).toMatchObject({ proposals: 1, askedFor: 1 })

  expect(await carla.api.confirmProposals({ proposalIds: [proposals[0].id] })).toMatchObject({ done: 1 })
  expect(await ana.api.getOwnPartner()).toMatchObject({ requests: [], wishes: [] })
})

test('a code that is unknown, old, or whose owner does not fit gets one refusal, and guesses are limited', async () => {
  const { here, abroad, ben } = await twoUniversities(server)
  const tryCodeOf = async (fields, spoil = (_owner) => undefined) => {
    const owner = await server.learner(here, fields)
    const code = await owner.api.makePartnerCode()
    await spoil(owner)
    return refusalOf(ben.api.enterPartnerCode(code))
  }
  const guess = () => refusalOf(ben.api.enterPartnerCode({ code: 'AAAAAA' }))
  const unknown = await guess()
  expect(unknown).toMatchObject({ code: 'invalid' })
  expect(await tryCodeOf({ targetLanguages: ['de'] })).toEqual(unknown)
  expect(await tryCodeOf({ mode: 'in_person' })).toEqual(unknown)
  expect(await tryCodeOf({}, ({ api }) => api.makePartnerCode())).toEqual(unknown)
  expect(await tryCodeOf({}, ({ id }) => PartnerCodeRow.update({ expiresAt: 1 }, { where: { userId: id } }))).toEqual(
    unknown,
  )
  expect(
    await tryCodeOf({}, async (owner) => server.tandem(owner, await server.learner(abroad, frenchSpeaker))),
  ).toEqual(unknown)
  for (let more = 0; more < 4; more++) expect(await guess()).toEqual(unknown)
  expect(await tryCodeOf({})).toMatchObject({ code: 'rate_limited' })
})

test('a decline, a withdrawal and a rejection all read the same, and a rejected pair returns with a warning', async () => {
  const { ana, ben, carla } = await twoUniversities(server)
  const reject = async () => carla.api.rejectProposals({ proposalIds: [(await proposalsOf(carla))[0].id] })
  const endings = [
    () => answer(ana, false),
    () => answer(ana, true).then(() => ana.api.withdrawPartnerWish({ language: 'fr' })),
    () => answer(ana, true).then(reject),
  ]
  for (const end of endings) {
    await enterCodeOf(ana, ben)
    await end()
    expect(await wishesOf(ben)).toEqual([{ language: 'en', state: 'closed', partnerName: null }])
    expect(await proposalsOf(carla)).toEqual([])
  }
  await enterCodeOf(ana, ben)
  await answer(ana, true)
  expect(await proposalsOf(carla)).toMatchObject([{ warnings: ['kept_apart_before'] }])
  expect(await carla.api.confirmClearProposals({ all: true })).toMatchObject({ done: 0 })
})

test('former partners who both ask come back as a pair, without joining the queue', async () => {
  const { ana, ben, coordinatorA, carryOn } = await endOfTerm()
  const before = await ben.api.getOwnPartner()
  expect(before.formerPartners).toMatchObject([{ language: 'en', displayName: 'Ana' }])
  await carryOn(ana)
  expect(await ben.api.getOwnPartner()).toEqual(before)
  expect(await proposalsOf(coordinatorA)).toEqual([])

  await Promise.all([carryOn(ben), carryOn(ana), carryOn(ben)])
  expect(await runMatching(coordinatorA)).toMatchObject([
    { isAskedFor: true, warnings: [], learners: [{ waitingSince: null }, { waitingSince: null }] },
  ])
  expect(await coordinatorA.api.confirmClearProposals({ all: true })).toMatchObject({ done: 1 })
  const [again] = (await ana.api.listMyTandems()).items
  expect(again).toMatchObject({ status: 'active', partner: { id: ben.id } })

  await coordinatorA.api.endTandems({ tandemIds: [again.id] })
  expect(await ana.api.getOwnPartner()).toMatchObject({ wishes: [], formerPartners: [{ tandemId: again.id }] })
})

test.each([
  ['has not asked', ({ ana }) => ana.api.withdrawPartnerWish({ language: 'fr' })],
  ['has blocked them', ({ ana, tandem }) => ana.api.blockPartner({ tandemId: tandem.id })],
  [
    'has reported them since asking',
    ({ ana, tandem }) => ana.api.fileReport({ tandemId: tandem.id, reason: 'harassment', description: 'Threats' }),
  ],
  [
    'is suspended',
    ({ ana, coordinatorA }) =>
      coordinatorA.api.decideOnLearners({ learnerIds: [ana.id], decision: 'suspend', reason: 'Conduct' }),
  ],
])('a learner who asks to carry on reads the same when the partner %s', async (_name, happen) => {
  const world = await endOfTerm()
  const { ana, ben, tandem, coordinatorB, carryOn } = world
  await carryOn(ana)
  await ana.api.editProfile({ displayName: 'A new name' })
  await happen(world)
  await carryOn(ben)
  expect(await ben.api.getOwnPartner()).toEqual({
    code: null,
    requests: [],
    wishes: [{ language: 'en', state: 'carry_on', partnerName: 'Ana' }],
    formerPartners: [{ language: 'en', tandemId: tandem.id, displayName: 'Ana' }],
  })
  expect(await proposalsOf(coordinatorB)).toEqual([])
})

test('a code entered across a block looks sent and reaches nobody, and a deletion leaves no wish behind', async () => {
  const { ana, ben, tandem } = await server.pair()
  await ana.api.blockPartner({ tandemId: tandem.id })
  await enterCodeOf(ana, ben)
  expect(await wishesOf(ben)).toMatchObject([{ state: 'code_entered' }])
  expect(await ana.api.getOwnPartner()).toMatchObject({ requests: [], formerPartners: [] })
  expect((await ana.api.listNotifications()).items.map(({ kind }) => kind)).not.toContain('partner_request')
  await deleteAccount(ana.id)
  expect(await PartnerWishRow.count({ where: { partnerId: ana.id } })).toBe(0)
})
