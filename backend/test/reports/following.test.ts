import { expect, test } from 'vitest'
import { NotificationRow } from '../../src/models/notification'
import { removeCoordinator } from '../../src/services/use-cases/delete-account'
import { PASSWORD } from '../helpers/people'
import { useServer } from '../helpers/server'
import { file, noticesOf, reportedPair } from './helpers'

const server = useServer()
const noticesOfKind = async (person, kind) => (await noticesOf(person)).filter((notice) => notice.kind === kind)
const stepsHeardBy = async (person) => (await noticesOfKind(person, 'report_step')).map(({ action }) => action).sort()

test('the other university is notified of each step, and sees an address to write to', async () => {
  const { uniA, uniB, coordinatorA, coordinatorB, about, step } = await reportedPair(server)
  const colleague = await server.coordinator(uniA)
  const plain = ['review', 'contact_reported', 'note', 'end_tandem', 'resolve', 'reopen']
  for (const action of [...plain, 'suspend']) await step(coordinatorB, action, 'Some words')
  await step(coordinatorA, 'contact_reporter', 'Are you all right?')

  for (const person of [coordinatorA, colleague]) {
    expect(await stepsHeardBy(person)).toEqual([...plain, 'own_measure'].sort())
  }
  expect(await stepsHeardBy(coordinatorB)).toEqual(['contact_reporter'])
  expect((await coordinatorA.api.getReport(about)).otherUniversity).toMatchObject({
    contactEmail: uniB.contactEmail,
    hasCoordinator: true,
  })
})

test('a suspension made from Learners is a step of the open report about that learner, once', async () => {
  const { ana, ben, coordinatorA, coordinatorB, about } = await reportedPair(server)
  const suspend = ({ api }, { id }) =>
    api.decideOnLearners({ learnerIds: [id], decision: 'suspend', reason: 'Conduct' })
  await suspend(coordinatorB, ben)
  await suspend(coordinatorB, ben)
  await suspend(coordinatorA, ana)

  expect(await stepsHeardBy(coordinatorA)).toEqual(['own_measure'])
  expect((await coordinatorA.api.listReportSteps(about)).items).toMatchObject([{ action: 'own_measure', text: '' }])
})

test('the reporter is told when the report is closed at both universities, unless her account is gone', async () => {
  const { ana, coordinatorA, coordinatorB, about, step } = await reportedPair(server)
  await step(coordinatorB, 'resolve', 'Warned')
  expect(await noticesOfKind(ana, 'report_closed')).toEqual([])
  await step(coordinatorA, 'resolve', 'Agreed')
  expect(await noticesOfKind(ana, 'report_closed')).toEqual([{ kind: 'report_closed', ...about }])

  await step(coordinatorA, 'reopen')
  await ana.api.deleteAccount({ password: PASSWORD })
  await step(coordinatorA, 'resolve', 'She has left')
  expect(await NotificationRow.count({ where: { userId: ana.id } })).toBe(0)
})

test("the history keeps a removed coordinator's name, and the report says that nobody is left there", async () => {
  const { coordinatorA, coordinatorB, about, step } = await reportedPair(server)
  await step(coordinatorB, 'note', 'Looking into it')
  await removeCoordinator(coordinatorB.email, { evenIfLast: true })

  expect((await coordinatorA.api.listReportSteps(about)).items).toMatchObject([{ coordinatorName: 'Dmitri' }])
  expect((await coordinatorA.api.getReport(about)).otherUniversity).toMatchObject({ hasCoordinator: false })
})

test("a report lists the reported learner's other tandems, for his own university alone", async () => {
  const { uniA, uniB, coordinatorA, coordinatorB } = await server.pair()
  const ana = await server.learner(uniA)
  const ben = await server.learner(uniB, { nativeLanguages: ['fr'], targetLanguages: ['en', 'de'] })
  const nina = await server.learner(uniA, { displayName: 'Nina', nativeLanguages: ['de'] })
  const other = await server.tandem(nina, ben, { languageB: 'de' })
  const { id: reportId } = await file({ ana, tandem: await server.tandem(ana, ben, { languageB: 'en' }) })

  expect((await coordinatorB.api.getReport({ reportId })).otherTandems).toMatchObject([
    { id: other.id, partnerName: 'Nina', universityName: uniA.name },
  ])
  expect((await coordinatorA.api.getReport({ reportId })).otherTandems).toEqual([])
})

test('a resolved report is found by a name or a word, and from the suspended learner', async () => {
  const world = await reportedPair(server)
  const { ben, coordinatorB, report, step } = world
  const open = await file(world, { reason: 'no_show', description: 'Never came to the Café.' })
  await reportedPair(server)
  await step(coordinatorB, 'suspend', 'Conduct')
  await step(coordinatorB, 'resolve', 'Suspended')
  const found = async (search) => (await coordinatorB.api.listReports({ search })).items.map(({ id }) => id)

  expect(await found('BEN')).toEqual([open.id, report.id])
  expect(await found('ana asking')).toEqual([report.id])
  expect(await found('cafe')).toEqual([open.id])
  expect(await found("nobody's $1 :name")).toEqual([])
  expect(await coordinatorB.api.getLearner({ learnerId: ben.id })).toMatchObject({ openReports: 1, resolvedReports: 1 })
})
