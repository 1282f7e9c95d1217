import { beforeEach, expect, test } from 'vitest'
import { deleteAccount } from '../../src/services/use-cases/delete-account'
import { refusalOf, useServer } from '../helpers/server'
import { emptyQueue, frenchSpeaker, handPair, runMatching } from '../matching/helpers'
import { file } from './helpers'

const server = useServer()
beforeEach(emptyQueue)

const tagged = ({ email }, tag = '2') => email.replace('@', `+${tag}@`)
const signUpAs = (email, { university }, fields = {}) =>
  server.learner(university, { ...frenchSpeaker, email, status: 'pending', ...fields })
const decide = ({ api }, decision, ...learners) =>
  api.decideOnLearners({ learnerIds: learners.map(({ id }) => id), decision, reason: 'Code of conduct' })

const suspend = ({ ben, coordinatorB }) => decide(coordinatorB, 'suspend', ben)
const block = ({ ana, tandem }) => ana.api.blockPartner({ tandemId: tandem.id })
const erase = ({ ben }) => deleteAccount(ben.id)
const signUp = async (world) => (world.again = await signUpAs(world.ben.email, world.ben))
const signUpTagged = async (world) => (world.again = await signUpAs(tagged(world.ben), world.ben))

async function expectNeverPaired(coordinator, a, b) {
  await a.api.setLooking({ language: 'fr', looking: true })
  expect(await runMatching(coordinator)).toEqual([])
  expect((await refusalOf(coordinator.api.pairByHand(handPair(a, b)))).message).toMatch(/block between/)
}

test.each([
  ['suspended, deleted, back', [suspend, erase, signUp], { suspendedBefore: true }],
  ['suspended, back with a tag', [suspend, signUpTagged], { suspendedBefore: true }],
  ['blocked, deleted, back', [block, erase, signUp], { blockedBefore: true }],
  ['deleted, blocked, back', [erase, block, signUp], { blockedBefore: true }],
  ['deleted, back, blocked', [erase, signUp, block], { blockedBefore: true }],
  ['reported, deleted, back with a tag', [file, erase, signUpTagged], { earlierReports: 1 }],
  ['deleted, reported, back', [erase, file, signUp], { earlierReports: 1 }],
  ['deleted, back, reported', [erase, signUp, file], { earlierReports: 1 }],
])('%s: the application is flagged and held back', async (_, steps, flag) => {
  const world = await server.pair()
  for (const step of steps) await step(world)
  const { uniB, ana, again, coordinatorA, coordinatorB } = world

  const unflagged = { suspendedBefore: false, blockedBefore: false, earlierReports: 0 }
  const crowd = await server.learner(uniB, { status: 'pending', targetLanguages: ['de'] })
  expect(await decide(coordinatorB, 'approve', again, crowd)).toMatchObject({ changed: 1 })
  expect(await coordinatorB.api.getLearner({ learnerId: crowd.id })).toMatchObject(unflagged)
  expect(await coordinatorB.api.getLearner({ learnerId: again.id })).toMatchObject({ ...unflagged, ...flag })

  expect(await decide(coordinatorB, 'approve', again)).toMatchObject({ changed: 1 })
  if (!steps.includes(suspend)) await expectNeverPaired(coordinatorA, ana, again)
})

test.each([
  ['block', block],
  ['report', file],
])('a %s holds when both sign up again, twice over, and does not flag its maker', async (_, act) => {
  const world = await server.pair()
  const { uniA, ana, ben, coordinatorA } = world
  await act(world)
  for (const { id } of [ana, ben, await signUpAs(tagged(ben), ben)]) await deleteAccount(id)
  const benAgain = await signUpAs(tagged(ben, 'a+b'), ben, { status: 'active' })
  const anaAgain = await server.learner(uniA, { email: ana.email })

  await expectNeverPaired(coordinatorA, anaAgain, benAgain)
  const flags = await coordinatorA.api.getLearner({ learnerId: anaAgain.id })
  expect(flags).toMatchObject({ blockedBefore: false, earlierReports: 0 })
})

test('blocking a deleted partner ends a tandem with their new account', async () => {
  const world = await server.pair()
  await erase(world)
  const second = await server.tandem(world.ana, await signUpAs(tagged(world.ben), world.ben, { status: 'active' }))
  await block(world)
  expect(await world.ana.api.getMyTandem({ tandemId: second.id })).toMatchObject({ status: 'ended' })
})

test('a report reaches the account that came back with a tag', async () => {
  const world = await server.pair()
  const { id: reportId } = await file(world)
  await erase(world)
  const again = await signUpAs(tagged(world.ben), world.ben, { status: 'active' })
  await world.coordinatorB.api.takeReportStep({ reportId, action: 'suspend', text: 'Code of conduct' })
  expect(await again.api.getMe()).toMatchObject({ status: 'suspended' })
})

test("a sign-up with a tag leaves the mailbox's tandem alone, and a lifted suspension flags nobody", async () => {
  const world = await server.pair()
  const { ana, ben, coordinatorB, tandem } = world
  await file(world, { reason: 'no_show' })
  await signUpAs(tagged(ben), ben)
  const third = await signUpAs(tagged(ben, '3'), ben)
  expect(await ana.api.getMyTandem({ tandemId: tandem.id })).toMatchObject({ status: 'active', ownBlock: 'possible' })

  await suspend(world)
  await decide(coordinatorB, 'reinstate', ben)
  expect(await coordinatorB.api.getLearner({ learnerId: third.id })).toMatchObject({ suspendedBefore: false })
  const [latest] = (await ben.api.listNotifications({})).items
  expect(latest).toMatchObject({ kind: 'application_decided', payload: { status: 'active', reinstated: true } })
})
