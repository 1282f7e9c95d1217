import { DAY_MS } from '@tandem/domain/common/values'
import { expect, test } from 'vitest'
import { holdCall } from '../../src/demo/calls'
import { connectedCall } from '../helpers/calls'
import { writeHistory, numbered } from '../helpers/history'
import { useServer } from '../helpers/server'

const server = useServer()
const daysAgo = (days) => Date.now() - days * DAY_MS

async function monthOldPair() {
  const { uniA, uniB, coordinatorA: carla } = await server.pair()
  const ana = await server.learner(uniA)
  const ben = await server.learner(uniB, { nativeLanguages: ['fr'], targetLanguages: ['en'] })
  const tandem = await server.tandem(ana, ben, { createdAt: daysAgo(30) })
  const concerns = async () => (await carla.api.listNeedsAttention({})).items.map(({ draft }) => draft.kind)
  return { ana, ben, carla, tandem, concerns }
}

test('a pair who only call are not quiet, but a call counts only if it carried media', async () => {
  const { ana, ben, carla, tandem, concerns } = await monthOldPair()
  const inMatching = async () => (await carla.api.listActiveTandems({})).items.find(({ id }) => id === tandem.id)
  await holdCall(tandem, daysAgo(21))
  expect(await concerns()).toEqual(['not_started'])
  await holdCall(tandem, daysAgo(20), 30)
  expect(await concerns()).toEqual(['gone_quiet'])

  const { caller, call } = await connectedCall({ ana, ben, tandem })
  await caller.alive(call, false)
  expect(await concerns()).toEqual(['gone_quiet'])
  expect(Date.parse((await inMatching()).lastActivityAt)).toBeLessThan(daysAgo(19))

  await caller.alive(call, true)
  expect(await concerns()).toEqual([])
  const { context } = await carla.api.getSupportThread({ learnerId: ana.id })
  expect(context.tandems).toMatchObject([{ lastActivityAt: call.startedAt, calls: 1, sent: 0, received: 0 }])
  expect(await inMatching()).toMatchObject({ callCount: 2, messageCount: 0 })
  expect((await inMatching()).lastActivityAt >= call.startedAt).toBe(true)
})

test('a lopsided chat is no trouble for a pair who talk', async () => {
  const { ana, ben, tandem, concerns } = await monthOldPair()
  await writeHistory(tandem, [ana], numbered(12), daysAgo(1))
  await writeHistory(tandem, [ben], ['Oui'], daysAgo(1))
  expect(await concerns()).toEqual(['one_sided'])
  await holdCall(tandem, daysAgo(3), 30)
  expect(await concerns()).toEqual([])
})
