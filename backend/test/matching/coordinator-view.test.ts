import { beforeEach, expect, test } from 'vitest'
import { BlockRow } from '../../src/models/tandem'
import { refusalOf, useServer } from '../helpers/server'
import { emptyQueue, frenchSpeaker, namesIn, runMatching, twoUniversities } from './helpers'

const server = useServer()
beforeEach(emptyQueue)

async function campus() {
  const here = await server.university()
  const add = (speaks, learns, fields = {}) =>
    server.learner(here, { nativeLanguages: [speaks], targetLanguages: [learns], ...fields })
  return { add, carla: await server.coordinator(here) }
}

test('a speaker with whom nobody could be paired is no supply', async () => {
  const { add, carla } = await campus()
  const finnish = async () => (await carla.api.getLanguageBalance()).items.find(({ language }) => language === 'fi')
  const ana = await add('fr', 'fi', { mode: 'in_person' })
  await add('fi', 'el')
  await add('fi', 'fr', { mode: 'online' })
  await BlockRow.create({ blockerId: ana.id, blockedId: (await add('fi', 'fr')).id })
  expect(await finnish()).toMatchObject({ learners: 1, ownSpeakers: 0, shortage: 1, offered: ['fr'] })
  await add('fi', 'fr')
  expect(await finnish()).toMatchObject({ ownSpeakers: 1, shortage: 0 })
})

test('two learners who set no level are not called beginners', async () => {
  const { add, carla } = await campus()
  await add('en', 'fr', { level: null })
  await add('fr', 'en', { level: null })
  expect(await runMatching(carla)).toMatchObject([
    { warnings: ['level_not_set'], learners: [{ isLevelSet: false }, { isLevelSet: false }] },
  ])
})

test.each([
  ['nb', 'no'],
  ['nn', 'no'],
  ['no', 'nb'],
  ['tw', 'ak'],
])('a speaker of %s is paired with a learner of %s', async (spoken, learned) => {
  const { add, carla } = await campus()
  const [ana, ben] = [await add('en', learned), await add(spoken, 'en')]
  for (const { api } of [ana, ben]) expect((await api.getMyDiagnoses()).items).toMatchObject([{ openCandidates: 1 }])
  expect((await carla.api.getLanguageBalance()).items).toMatchObject([{ shortage: 0 }, { shortage: 0 }])
  const [proposal] = await runMatching(carla)
  expect(await carla.api.confirmProposals({ proposalIds: [proposal.id] })).toEqual({ done: 1, refused: [] })
  expect((await ben.api.editProfile({ bio: 'Hei' })).profile.bio).toBe('Hei')
  expect((await refusalOf(ben.api.editProfile({ nativeLanguages: ['sv'] }))).message).toMatch(/active tandem/)
})

test('a pair can be tried by hand without starting it', async () => {
  const { here, ana, ben, carla } = await twoUniversities(server)
  const preview = ({ id }) => carla.api.previewPair({ learnerId: ana.id, language: 'fr', partnerId: id })
  expect(await preview(await server.learner(here))).toEqual({
    candidate: null,
    refusal: expect.stringMatching(/languages do not fit/),
  })
  const zoe = await server.learner(here, { ...frenchSpeaker, targetLanguages: ['de', 'en'] })
  expect(await preview(zoe)).toMatchObject({ refusal: null, candidate: { partner: { id: zoe.id, language: 'en' } } })
  await zoe.api.setLooking({ language: 'en', looking: false })
  expect((await preview(zoe)).refusal).toMatch(/not looking/)
  expect((await refusalOf(preview(ben))).code).toBe('not_found')
  expect((await ana.api.listMyTandems()).items).toEqual([])
})

test('"Confirm all" starts the pairs that were seen, and no others, after a colleague has run matching', async () => {
  const { here, carla, dmitri } = await twoUniversities(server)
  await runMatching(carla)
  const { lastProposedAt } = await carla.api.getMatchingCounts()
  await server.learner(here, { targetLanguages: ['it'] })
  await server.learner(here, { nativeLanguages: ['it'], targetLanguages: ['en'] })
  await runMatching(await server.coordinator(here))
  await runMatching(dmitri)
  expect(await carla.api.confirmClearProposals({ proposedBy: lastProposedAt })).toMatchObject({ done: 1, remaining: 0 })
  expect(namesIn((await carla.api.listActiveTandems()).items)).toEqual(['Ana + Ben'])
})
