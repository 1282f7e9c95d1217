import { beforeEach, expect, test } from 'vitest'
import { BlockRow } from '../../src/models/tandem'
import { deleteAccount } from '../../src/services/use-cases/delete-account'
import { refusalOf, useServer } from '../helpers/server'
import { emptyQueue, frenchSpeaker, handPair, proposalsOf, runMatching } from '../matching/helpers'
import { file, reportedPair } from './helpers'

const server = useServer()
beforeEach(emptyQueue)

/** Ana and Ben have one tandem, and a proposal for a second in their other languages. */
async function bilinguals() {
  const here = await server.university()
  const carla = await server.coordinator(here)
  const ana = await server.learner(here, { nativeLanguages: ['en', 'es'], targetLanguages: ['fr', 'de'] })
  const ben = await server.learner(here, { nativeLanguages: ['fr', 'de'], targetLanguages: ['en', 'es'] })
  const tandem = await server.tandem(ana, ben)
  const [proposal] = await runMatching(carla)
  const confirm = () => carla.api.confirmProposals({ proposalIds: [proposal.id] })
  return { carla, ana, ben, tandem, confirm }
}

test('a block between proposal and confirmation is refused with the reason, and binds pairing by hand', async () => {
  const { carla, ana, ben, tandem, confirm } = await bilinguals()
  await ana.api.blockPartner({ tandemId: tandem.id })
  expect(await proposalsOf(carla)).toEqual([])
  expect((await confirm()).refused).toMatchObject([{ reason: 'blocked', message: expect.stringMatching(/block/) }])

  await carla.api.setLearnersLooking({ learnerIds: [ana.id, ben.id], looking: true })
  expect(await runMatching(carla)).toEqual([])
  expect((await refusalOf(carla.api.pairByHand(handPair(ben, ana)))).message).toMatch(/block between/)
})

test('a block ends both tandems of a pair, and can be repeated', async () => {
  const { ana, ben, tandem, confirm } = await bilinguals()
  await confirm()
  await file({ ana, tandem })
  await Promise.all([1, 2].map(() => ana.api.blockPartner({ tandemId: tandem.id })))
  expect((await ben.api.listMyTandems({})).items).toMatchObject([{ status: 'ended' }, { status: 'ended' }])
  expect(await refusalOf((await ben.connect()).say(tandem, 'Hello?'))).toMatchObject({ code: 'tandem_ended' })
  expect((await ana.api.listMyReports({})).items).toMatchObject([{ block: 'made' }])
})

test('a report outlives both accounts, without the name of the reporter', async () => {
  const { ana, ben, coordinatorB, tandem, about } = await reportedPair(server)
  await ana.api.blockPartner({ tandemId: tandem.id })
  await deleteAccount(ben.id)
  expect((await ana.api.listMyReports({})).items).toMatchObject([{ partnerName: 'Deleted user', block: 'made' }])
  expect(await BlockRow.count({ where: { blockedId: ben.id } })).toBe(1)
  await deleteAccount(ana.id)
  expect(await coordinatorB.api.getReport(about)).toMatchObject({
    reporter: { displayName: 'Deleted user' },
    reported: { displayName: 'Ben', own: { email: ben.email, account: null } },
    messages: [{ author: 'reported', body: 'Where do you live?' }],
    actions: ['review', 'note', 'escalate', 'resolve'],
  })
})

test('a new account with a reported address is flagged, and is never paired with the reporter', async () => {
  const { uniB, ana, ben, coordinatorA, coordinatorB, about } = await reportedPair(server)
  await deleteAccount(ben.id)
  const again = await server.learner(uniB, { ...frenchSpeaker, email: ben.email, status: 'pending' })
  expect((await coordinatorB.api.listLearners({})).items).toMatchObject([{ id: again.id, earlierReports: 1 }])
  expect((await coordinatorB.api.listReports({ learnerId: again.id })).items).toMatchObject([{ id: about.reportId }])

  await coordinatorB.api.decideOnLearners({ learnerIds: [again.id], decision: 'approve' })
  await ana.api.setLooking({ language: 'fr', looking: true })
  expect(await runMatching(coordinatorA)).toEqual([])
  expect((await refusalOf(coordinatorA.api.pairByHand(handPair(ana, again)))).message).toMatch(/block between/)

  await coordinatorB.api.takeReportStep({ ...about, action: 'suspend', text: 'Code of conduct' })
  expect(await again.api.getMe({})).toMatchObject({ status: 'suspended' })
})

test('an address that was reported before is not approved along with others', async () => {
  const { uniB, ben, coordinatorB } = await reportedPair(server)
  await deleteAccount(ben.id)
  const again = await server.learner(uniB, { email: ben.email, status: 'pending' })
  const cleo = await server.learner(uniB, { status: 'pending' })
  const approve = (...learners) =>
    coordinatorB.api.decideOnLearners({ learnerIds: learners.map(({ id }) => id), decision: 'approve' })

  expect(await approve(again, cleo)).toEqual({ changed: 1 })
  // A retry must not let through what the first request left out.
  expect(await approve(again, cleo)).toEqual({ changed: 0 })
  expect([(await again.api.getMe()).status, (await cleo.api.getMe()).status]).toEqual(['pending', 'active'])
  expect(await approve(again)).toEqual({ changed: 1 })
})
