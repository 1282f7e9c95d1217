import { expect, test } from 'vitest'
import { ReportRow } from '../../src/models/report'
import { frenchSpeaker } from '../matching/helpers'
import { storedMessages } from '../helpers/history'
import { refusalOf, useServer } from '../helpers/server'
import { file, noticesOf, reportedPair, statusFor } from './helpers'

const server = useServer()
const openCount = async ({ api }) => (await api.getReportCounts({})).open

test('a report across universities is escalated at once, and stays open for each until it resolves it', async () => {
  const { ana, coordinatorA, coordinatorB, report, about, step } = await reportedPair(server)
  expect(report).toMatchObject({ status: 'escalated', partnerName: 'Ben', messageCount: 1, block: 'possible' })
  expect(await noticesOf(coordinatorA)).toEqual([{ kind: 'report_filed', ...about }])
  expect(await noticesOf(coordinatorB)).toEqual([{ kind: 'report_escalated', ...about }])

  await step(coordinatorB, 'resolve', 'We have warned him.')
  expect([await openCount(coordinatorA), await openCount(coordinatorB)]).toEqual([1, 0])
  expect((await coordinatorA.api.getReport(about)).otherUniversity).toMatchObject({ hasResolved: true })
  expect(await statusFor(ana)).toBe('escalated')

  await step(coordinatorA, 'escalate', 'It has happened again.')
  expect(await openCount(coordinatorB)).toBe(1)
  expect(await noticesOf(coordinatorB)).toHaveLength(2)

  await step(coordinatorB, 'resolve', 'Dealt with.')
  await step(coordinatorA, 'resolve', 'She is content.', { endTandem: true })
  expect(await statusFor(ana)).toBe('resolved')
  expect((await ana.api.listMyTandems({})).items).toMatchObject([{ status: 'ended' }])
  expect((await coordinatorB.api.listReportSteps(about)).items).toMatchObject([
    { action: 'resolve', coordinatorName: 'Carla', text: 'She is content.', createdAt: expect.any(String) },
    { action: 'end_tandem', coordinatorName: 'Carla' },
    { action: 'resolve', coordinatorName: 'Dmitri' },
    { action: 'escalate', coordinatorName: 'Carla', text: 'It has happened again.' },
    { action: 'resolve', coordinatorName: 'Dmitri' },
  ])
})

test('within one university a report goes from open to in review to resolved, and the oldest is first', async () => {
  const { uniA, ana, coordinatorA } = await server.pair()
  const [cleo, dev] = [await server.learner(uniA), await server.learner(uniA, frenchSpeaker)]
  const world = { ana: cleo, tandem: await server.tandem(cleo, dev) }
  const reports = [await file(world), await file(world, { reason: 'no_show' }), await file(world, { reason: 'other' })]
  const [first, second, third] = reports.map(({ id }) => id)
  const listed = async (filter) => (await coordinatorA.api.listReports(filter)).items.map(({ id }) => id)
  const step = (action) => coordinatorA.api.takeReportStep({ reportId: third, action, text: 'Done' })

  const page = await coordinatorA.api.listReports({ limit: 2 })
  expect(page.items.map(({ id }) => id)).toEqual([first, second])
  expect(await listed({ cursor: page.nextCursor })).toEqual([third])
  expect(await statusFor(cleo)).toBe('open')
  await step('review')
  expect(await statusFor(cleo)).toBe('in_review')
  expect(await refusalOf(step('escalate'))).toMatchObject({ code: 'conflict' })
  await step('resolve')
  expect(await statusFor(cleo)).toBe('resolved')
  expect((await cleo.api.listMyTandems({})).items).toMatchObject([{ status: 'active' }])
  expect(await listed({ resolved: true })).toEqual([third])
  expect(await listed({ learnerId: dev.id })).toEqual([third, second, first])
  expect(await listed({ learnerId: ana.id })).toEqual([])
  expect(await coordinatorA.api.getLearner({ learnerId: dev.id })).toMatchObject({ openReports: 2, earlierReports: 0 })
  await step('reopen')
  expect(await openCount(coordinatorA)).toBe(3)
})

test('each university writes to and suspends its own learner only', async () => {
  const { ana, ben, coordinatorA, coordinatorB, about, step } = await reportedPair(server)
  for (const action of ['suspend', 'contact_reported']) {
    expect(await refusalOf(step(coordinatorA, action, 'No'))).toMatchObject({ code: 'conflict' })
  }
  expect(await refusalOf(step(coordinatorB, 'contact_reporter', 'No'))).toMatchObject({ code: 'conflict' })
  expect(await refusalOf(step(coordinatorB, 'suspend', ' '))).toMatchObject({ code: 'invalid', field: 'text' })

  await step(coordinatorA, 'contact_reporter', 'Are you all right?')
  expect(await storedMessages(ana, ana)).toMatchObject([{ body: 'Are you all right?', senderName: 'Carla' }])
  await step(coordinatorB, 'suspend', 'Code of conduct')
  expect(await ben.api.getMe({})).toMatchObject({ status: 'suspended', statusReason: 'Code of conduct' })
  expect((await coordinatorB.api.listReportSteps(about)).items[0]).toMatchObject({ action: 'suspend' })
  expect((await coordinatorA.api.listReportSteps(about)).items[0]).toMatchObject({ action: 'own_measure', text: '' })
})

test('a repeated submit makes one report, and of two resolutions at once one is recorded', async () => {
  const world = await reportedPair(server)
  const { ana, coordinatorA, about, step } = world
  const again = await Promise.all([[1, 3], [3, 1], [1, 3, 3]].map((messageSeqs) => file(world, { messageSeqs }))) // prettier-ignore
  expect(new Set(again.map(({ id }) => id)).size).toBe(1)
  expect(await noticesOf(coordinatorA)).toHaveLength(2)

  await ReportRow.update({ createdAt: Date.now() - 3_600_001 }, { where: { id: again[0].id } })
  await file(world, { messageSeqs: [1, 3] })
  expect((await ana.api.listMyReports({})).items).toHaveLength(3)

  await Promise.allSettled([step(coordinatorA, 'resolve', 'One'), step(coordinatorA, 'resolve', 'Two')])
  expect((await coordinatorA.api.listReportSteps(about)).items).toHaveLength(1)
})

test('bad input stores nothing, text stays as typed, and an ended tandem can be reported', async () => {
  const world = await server.pair()
  const { ana, ben, coordinatorA, tandem } = world
  const bad = { messageSeqs: [1], description: 'x'.repeat(1001), reason: 'spite' }
  for (const [field, value] of Object.entries(bad)) {
    expect(await refusalOf(file(world, { [field]: value }))).toMatchObject({ code: 'invalid', field })
  }
  expect(await openCount(coordinatorA)).toBe(0)

  const text = "$1 :name '; PRAGMA foreign_keys; <b>x</b> 😀"
  await (await ben.connect()).say(tandem, text)
  await ben.api.leaveTandem({ tandemId: tandem.id })
  const { id: reportId } = await file(world, { description: text, messageSeqs: [1] })
  await coordinatorA.api.takeReportStep({ reportId, action: 'note', text })
  expect(await coordinatorA.api.getReport({ reportId })).toMatchObject({
    description: text,
    messages: [{ body: text }],
  })
  expect((await coordinatorA.api.listReportSteps({ reportId })).items).toMatchObject([{ text }])
  expect((await ana.api.listMyReports({})).items).toHaveLength(1)
})
