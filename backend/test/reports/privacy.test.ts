import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { everythingReadBy } from '../helpers/reads'
import { refusalOf, useServer } from '../helpers/server'
import { file, framesDuring, reportedPair } from './helpers'

const server = useServer()
const MARKER = 'xylophone'

test('being reported changes no response, notice or frame of the reported learner', async () => {
  const world = await server.pair()
  const { ben, coordinatorA, coordinatorB, tandem } = world
  const reads = () => everythingReadBy(ben, { tandemId: tandem.id })
  const before = await reads()
  const frames = await framesDuring(ben, async () => {
    const { id: reportId } = await file(world)
    for (const { api } of [coordinatorA, coordinatorB]) {
      for (const action of ['review', 'note', 'escalate', 'resolve']) {
        await api.takeReportStep({ reportId, action, text: MARKER })
      }
    }
    expect(await refusalOf(ben.api.getReport({ reportId }))).toMatchObject({ code: 'forbidden' })
  })
  expect(frames).toEqual([])
  expect(await reads()).toBe(before)
})

test('a block, or an end after a report, looks to the partner like any other end', async () => {
  const endings = [
    ({ ana, tandem }) => ana.api.leaveTandem({ tandemId: tandem.id }),
    ({ ana, tandem }) => ana.api.blockPartner({ tandemId: tandem.id }),
    ({ coordinatorB, step }) => step(coordinatorB, 'resolve', MARKER, { endTandem: true }),
  ]
  const seen = []
  for (const end of endings) {
    const world = await reportedPair(server)
    const { ben, tandem } = world
    seen.push(await framesDuring(ben, () => end(world)))
    expect(await everythingReadBy(ben, { tandemId: tandem.id })).not.toMatch(/"(block|report)|xylophone/)
    // A block of a tandem that has ended is not noticed at all.
    expect(await framesDuring(ben, () => endings[1](world))).toEqual([])
  }
  expect(seen[0]).not.toEqual([])
  expect(seen).toEqual([seen[0], seen[0], seen[0]])
})

test('the reporter sees the status, and nothing that coordinators write', async () => {
  const { ana, ben, coordinatorA, coordinatorB, step } = await reportedPair(server)
  const frames = await framesDuring(ana, async () => {
    await step(coordinatorA, 'note', MARKER)
    await step(coordinatorB, 'suspend', MARKER)
    for (const coordinator of [coordinatorA, coordinatorB]) await step(coordinator, 'resolve', MARKER)
  })
  const seen = (await everythingReadBy(ana)) + JSON.stringify(frames)
  expect(seen).toContain('"status":"resolved"')
  for (const secret of [MARKER, ben.email]) expect(seen).not.toContain(secret)
})

test("coordinators read only the attached messages, and no other university's address", async () => {
  const world = await server.pair()
  const { ana, ben, coordinatorA, coordinatorB, tandem } = world
  await (await ana.connect()).say(tandem, MARKER)
  const correction = { ofSeq: 1, note: 'A rude note' }
  const rude = { tandemId: tandem.id, clientId: randomUUID(), body: 'A rude copy', correction }
  await (await ben.connect()).send('message:send', rude)
  const { id: reportId } = await file(world, { messageSeqs: [2] })

  const views = [[coordinatorA, ana, ben], [coordinatorB, ben, ana]] // prettier-ignore
  for (const [coordinator, own, other] of views) {
    const seen = await everythingReadBy(coordinator, { reportId, learnerId: own.id, conversationId: tandem.id })
    for (const shown of ['A rude copy', 'A rude note', own.email]) expect(seen).toContain(shown)
    for (const secret of [MARKER, other.email]) expect(seen).not.toContain(secret)
  }
})
