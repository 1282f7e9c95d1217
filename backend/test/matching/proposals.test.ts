import { DAY_MS } from '@tandem/domain/common/values'
import { beforeEach, expect, test } from 'vitest'
import { ProposalRow } from '../../src/models/matching'
import { BlockRow } from '../../src/models/tandem'
import { lapseOldProposals } from '../../src/services/proposals/proposals'
import { deleteAccount } from '../../src/services/use-cases/delete-account'
import { editUniversity } from '../../src/services/use-cases/edit-university'
import { freeAt } from '../helpers/people'
import { useServer } from '../helpers/server'
import { emptyQueue, namesIn, proposalsOf, runMatching, twoUniversities } from './helpers'

const server = useServer()
beforeEach(emptyQueue)

const confirm = (coordinator, proposal) => coordinator.api.confirmProposals({ proposalIds: [proposal.id] })
const age = ({ id }, days) => ProposalRow.update({ proposedAt: Date.now() - days * DAY_MS }, { where: { id } })

test('both universities see why a pair is proposed, and either can confirm it', async () => {
  const { ana, ben, carla, dmitri } = await twoUniversities(server)
  await ben.api.editProfile({ interests: ['music', 'art'] })
  const [proposal] = await runMatching(carla)
  expect(proposal).toMatchObject({
    status: 'proposed',
    score: 0.8,
    parts: { time: 0.5, interests: 0.1, level: 0.2 },
    mode: 'online',
    sharedInterests: ['music'],
    sharedHours: 20,
    sharedSlots: freeAt(2, 5, 8, 11),
    warnings: [],
  })
  expect(namesIn([proposal])).toEqual(['Ana + Ben'])
  expect(namesIn(await proposalsOf(dmitri))).toEqual(['Ben + Ana'])
  expect(JSON.stringify(proposal)).not.toContain('@')
  expect((await ana.api.getMyDiagnoses()).items).toMatchObject([{ isProposed: true, cause: 'awaiting_run' }])

  expect(await confirm(dmitri, proposal)).toEqual({ done: 1, refused: [] })
  expect((await ana.api.listMyTandems()).items).toMatchObject([{ status: 'active', partner: { id: ben.id } }])
  expect(await proposalsOf(carla)).toEqual([])
  expect((await confirm(carla, proposal)).refused).toMatchObject([{ reason: 'confirmed' }])
})

const changes = {
  languages: ({ ben }) => ben.api.editProfile({ targetLanguages: ['de'] }),
  mode: ({ abroad }) => editUniversity(abroad.id, { isPartner: false }),
  inactive: ({ ben, dmitri }) =>
    dmitri.api.decideOnLearners({ learnerIds: [ben.id], decision: 'suspend', reason: 'x' }),
  not_looking: ({ ana }) => ana.api.setLooking({ language: 'fr', looking: false }),
  low_score: ({ ben }) => ben.api.editProfile({ availability: freeAt(0), interests: [] }),
  blocked: ({ ana, ben }) => BlockRow.create({ blockerId: ben.id, blockedId: ana.id }),
}

test.each(Object.keys(changes))('a change between proposal and confirmation is refused as %s', async (reason) => {
  const world = await twoUniversities(server)
  const [proposal] = await runMatching(world.carla)
  await changes[reason](world)
  expect(await proposalsOf(world.carla)).toEqual([])
  expect(await confirm(world.carla, proposal)).toEqual({
    done: 0,
    refused: [{ proposalId: proposal.id, names: ['Ana', 'Ben'], reason, message: expect.any(String) }],
  })
  expect((await world.ana.api.listMyTandems()).items).toEqual([])
  expect(await world.carla.api.getMatchingCounts()).toMatchObject({ proposals: 0 })
})

test('a deleted account frees the seat that it was proposed to', async () => {
  const { ben, carla } = await twoUniversities(server)
  const [proposal] = await runMatching(carla)
  await deleteAccount(ben.id)
  expect((await confirm(carla, proposal)).refused).toMatchObject([{ reason: 'inactive' }])
  expect((await carla.api.listUnmatched()).items).toMatchObject([{ learner: { displayName: 'Ana' } }])
})

test('a proposal lapses after 14 days, which is no rejection', async () => {
  const { carla } = await twoUniversities(server)
  const [first] = await runMatching(carla)
  await age(first, 13.9)
  await lapseOldProposals()
  expect(await proposalsOf(carla)).toHaveLength(1)
  await age(first, 14)
  expect((await confirm(carla, first)).refused).toMatchObject([{ reason: 'expired' }])

  const [second] = await runMatching(carla)
  await age(second, 14)
  await lapseOldProposals()
  expect(await carla.api.getMatchingCounts()).toMatchObject({ proposals: 0, unmatched: 1 })
})

test('a rejected pair is not proposed again, by either university', async () => {
  const { carla, dmitri } = await twoUniversities(server)
  const [proposal] = await runMatching(carla)
  expect(await carla.api.rejectProposals({ proposalIds: [proposal.id] })).toEqual({ done: 1, refused: [] })
  expect((await confirm(dmitri, proposal)).refused).toMatchObject([{ reason: 'rejected' }])
  expect(await runMatching(dmitri)).toEqual([])
})

test('a pair whose tandem has ended is not proposed again', async () => {
  const { ana, ben, carla } = await twoUniversities(server)
  await carla.api.endTandems({ tandemIds: [(await server.tandem(ana, ben)).id] })
  await ana.api.setLooking({ language: 'fr', looking: true })
  await ben.api.setLooking({ language: 'en', looking: true })
  expect(await runMatching(carla)).toEqual([])
})

test('confirming all leaves those with a warning, in another language, or made since', async () => {
  const { here, carla } = await twoUniversities(server)
  await server.learner(here, { displayName: 'Eve', targetLanguages: ['it'], level: 'A0' })
  await server.learner(here, { displayName: 'Gio', nativeLanguages: ['it'], targetLanguages: ['en'], level: 'A0' })
  await runMatching(carla)
  expect(await proposalsOf(carla, { language: 'it' })).toMatchObject([{ warnings: ['both_beginners'] }])
  const counts = await carla.api.getMatchingCounts()
  expect(counts).toMatchObject({ proposals: 2, withoutWarning: 1 })

  expect(await carla.api.confirmClearProposals({ language: 'it' })).toMatchObject({ done: 0 })
  expect(await carla.api.confirmClearProposals({ proposedBy: '2020-01-01T00:00:00Z' })).toMatchObject({ done: 0 })
  const confirmed = await carla.api.confirmClearProposals({ proposedBy: counts.lastProposedAt })
  expect(confirmed).toEqual({ done: 1, refused: [], remaining: 0 })
  expect(namesIn((await carla.api.listActiveTandems()).items)).toEqual(['Ana + Ben'])
  expect(await confirm(carla, (await proposalsOf(carla))[0])).toMatchObject({ done: 1 })
})

test('a change of profile brings a warning to a standing proposal', async () => {
  const { ana, carla } = await twoUniversities(server)
  await runMatching(carla)
  await ana.api.editProfile({ availability: freeAt(0) })
  expect(await proposalsOf(carla)).toMatchObject([{ score: 0.5, warnings: ['no_shared_time'] }])
  expect(await carla.api.getMatchingCounts()).toMatchObject({ proposals: 1, withoutWarning: 0 })
})
