import { beforeEach, expect, test } from 'vitest'
import { BlockRow } from '../../src/models/tandem'
import { freeAt } from '../helpers/people'
import { refusalOf, useServer } from '../helpers/server'
import { emptyQueue, frenchSpeaker, handPair, namesIn, proposalsOf, runMatching, twoUniversities } from './helpers'

const server = useServer()
beforeEach(emptyQueue)

const seatOf = (learner) => ({ learnerId: learner.id, language: learner.profile.targets[0].language })

async function everyPage(list, input = {}) {
  const items = []
  let cursor
  do {
    const page = await list({ ...input, limit: 1, cursor })
    items.push(...page.items)
    cursor = page.nextCursor
  } while (cursor)
  return items
}

test('candidates are ranked, with what each would give up, and pairing gives it up', async () => {
  const { here, abroad, ana, ben, carla } = await twoUniversities(server)
  await runMatching(carla)
  const eve = await server.learner(here, { displayName: 'Eve' })
  await server.learner(abroad, { displayName: 'Low', ...frenchSpeaker, availability: freeAt(0), interests: [] })
  await server.learner(abroad, { displayName: 'Far', ...frenchSpeaker, mode: 'in_person' })
  const blocker = await server.learner(here, { displayName: 'Blocker', ...frenchSpeaker })
  await BlockRow.create({ blockerId: blocker.id, blockedId: eve.id })

  expect(await everyPage(carla.api.listCandidates, seatOf(eve))).toMatchObject([
    { partner: { displayName: 'Ben' }, score: 1, givesUp: { partnerName: 'Ana', score: 1 } },
    { partner: { displayName: 'Low' }, score: 0.2, givesUp: null, warnings: ['no_shared_time'] },
  ])
  expect(await carla.api.getSeat(seatOf(ana))).toMatchObject({ givesUp: { partnerName: 'Ben' } })

  await carla.api.pairByHand(handPair(eve, ben))
  expect(await proposalsOf(carla)).toEqual([])
  expect(await carla.api.getSeat(seatOf(eve))).toMatchObject({ hasTandem: true, diagnosis: null })
  expect(await carla.api.getSeat(seatOf(ana))).toMatchObject({ givesUp: null })
})

test('a proposal between two other universities is given up without its name', async () => {
  const { carla } = await twoUniversities(server)
  await runMatching(carla)
  const third = await server.university()
  const [tom, coordinator] = [await server.learner(third), await server.coordinator(third)]
  const candidates = await coordinator.api.listCandidates(seatOf(tom))
  expect(candidates.items).toMatchObject([{ givesUp: { partnerName: null } }])
  expect(JSON.stringify(candidates)).not.toMatch(/Ana|@/)
})

test('by hand, a low score, a rejection and an ended tandem do not count', async () => {
  const { ana, ben, carla } = await twoUniversities(server)
  await carla.api.rejectProposals({ proposalIds: [(await runMatching(carla))[0].id] })
  await ben.api.editProfile({ availability: freeAt(0), interests: [] })
  expect((await carla.api.listCandidates(seatOf(ana))).items).toMatchObject([{ history: 'rejected', score: 0.2 }])
  const { tandemId } = await carla.api.pairByHand(handPair(ana, ben))
  await carla.api.endTandems({ tandemIds: [tandemId] })
  await ana.api.setLooking({ language: 'fr', looking: true })
  await ben.api.setLooking({ language: 'en', looking: true })
  expect((await carla.api.listCandidates(seatOf(ana))).items).toMatchObject([{ history: 'ended' }])
  expect(await carla.api.pairByHand(handPair(ana, ben))).not.toEqual({ tandemId })
})

test('a forbidden pair is refused with the rule, and a block reads the same from both sides', async () => {
  const { here, abroad, ana, ben, carla, dmitri } = await twoUniversities(server)
  const refusal = async (partner) => (await refusalOf(carla.api.pairByHand(handPair(ana, partner)))).message
  expect(await refusal(ana)).toMatch(/own partner/)
  expect(await refusal(await server.learner(here))).toMatch(/languages do not fit/)
  expect(await refusal(await server.learner(abroad, { ...frenchSpeaker, mode: 'in_person' }))).toMatch(/no way to meet/)
  expect(await refusal(await server.learner(here, { ...frenchSpeaker, status: 'pending' }))).toMatch(/not an active/)
  const taken = await server.learner(here, frenchSpeaker)
  await server.tandem(taken, await server.learner(here))
  expect(await refusal(taken)).toMatch(/already has a tandem/)

  await BlockRow.create({ blockerId: ana.id, blockedId: ben.id })
  expect(await refusal(ben)).toMatch(/block between/)
  expect((await refusalOf(dmitri.api.pairByHand(handPair(ben, ana)))).message).toBe(await refusal(ben))
})

test('the unmatched are listed by longest wait, with their cause, and the balance shows whom to recruit', async () => {
  const { here, carla } = await twoUniversities(server)
  await server.learner(here, { displayName: 'Uma', targetLanguages: ['ko'] })
  await server.learner(here, { displayName: 'Eve', interests: [] })
  await runMatching(carla)
  expect(await everyPage(carla.api.listUnmatched)).toMatchObject([
    { learner: { displayName: 'Uma', language: 'ko' }, cause: 'no_speakers' },
    { learner: { displayName: 'Eve', language: 'fr' }, cause: 'paired_elsewhere' },
  ])
  expect((await carla.api.listUnmatched({ language: 'ko' })).items).toHaveLength(1)
  expect((await carla.api.getLanguageBalance()).items).toEqual([
    { language: 'fr', learners: 2, ownSpeakers: 0, partnerSpeakers: 1, shortage: 1, offered: ['en'] },
    { language: 'ko', learners: 1, ownSpeakers: 0, partnerSpeakers: 0, shortage: 1, offered: ['en'] },
  ])
})

test('active tandems are listed in either order, found by name, and hold no message', async () => {
  const { here, abroad, ana, ben, carla } = await twoUniversities(server)
  const talking = await server.tandem(ana, ben, { createdAt: 1 })
  await server.tandem(
    await server.learner(abroad, { displayName: 'Max' }),
    await server.learner(here, { displayName: 'Liv', targetLanguages: ['de'] }),
    { createdAt: 2 },
  )
  const jose = await server.learner(here, { displayName: 'José', nativeLanguages: ['es'], targetLanguages: ['en'] })
  await server.tandem(jose, await server.learner(here, { displayName: "O'Neil", targetLanguages: ['es'] }))
  await (await ana.connect()).say(talking, 'a secret')

  expect(namesIn(await everyPage(carla.api.listActiveTandems))).toEqual(["José + O'Neil", 'Liv + Max', 'Ana + Ben'])
  const tandems = await everyPage(carla.api.listActiveTandems, { order: 'quietest' })
  expect(namesIn(tandems)).toEqual(['Liv + Max', "José + O'Neil", 'Ana + Ben'])
  expect(tandems[2].messageCount).toBe(1)
  expect(JSON.stringify(tandems)).not.toMatch(/secret|@/)
  const found = async (filter) => namesIn((await carla.api.listActiveTandems(filter)).items)
  expect(await found({ search: ' JOSE ' })).toEqual(["José + O'Neil"])
  expect(await found({ search: "o'neil" })).toEqual(["José + O'Neil"])
  expect(await found({ search: "\\' :rows $1 ?" })).toEqual([])
  expect(await found({ language: 'de' })).toEqual(['Liv + Max'])
})
