import { inboxFilters } from '@tandem/domain/support/thread'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { markHealthyTandems } from '../../src/services/support/healthy-tandems'
import { numbered, writeHistory } from '../helpers/history'
import { useServer } from '../helpers/server'
import { dateIn, daysAgo, namesIn, readAll, setUpSupport, waitSince, writeIn } from './helpers'

const server = useServer()

const steps = {
  ask: (_, one) => writeIn(one, one, 'Any news?'),
  reply: ({ carla }, one) => writeIn(one, carla, 'Soon'),
  resolve: ({ dan }, { id }) => dan.api.resolveThread({ learnerId: id }),
  reopen: ({ dan }, { id }) => dan.api.reopenThread({ learnerId: id }),
  handOver: ({ carla, dan }, { id }) => dan.api.handOverThread({ learnerId: id, coordinatorId: carla.id }),
  followUp: ({ dan }, { id }) => dan.api.setFollowUp({ learnerId: id, date: dateIn(0) }),
  dismiss: ({ dan }, { id }) => dan.api.dismissAttention({ learnerId: id }),
  chat: ({ tandem, ana }) => writeHistory(tandem, [ana], numbered(9)),
}

async function expectFiguresToEqualLists({ api }, learners) {
  const { counts, longestWaitingSince } = await api.getSupportFigures({})
  for (const filter of inboxFilters) {
    const { items } = await readAll(api.listInbox, { filter }, 2)
    expect(items).toHaveLength(counts[filter])
    if (filter === 'waiting') expect(items[0]?.waitingSince ?? null).toBe(longestWaitingSince)
  }
  const threads = await Promise.all(learners.map(({ id }) => api.getSupportThread({ learnerId: id })))
  const items = threads.flatMap(({ attention }) => attention ?? [])
  expect(namesIn(await readAll(api.listNeedsAttention, {}, 2)).sort()).toEqual(namesIn({ items }))
}

test('whatever happens, each figure equals its list, and Needs attention agrees with every thread', async () => {
  const histories = fc.array(fc.tuple(fc.constantFrom(...Object.keys(steps)), fc.nat(2)), { minLength: 4 })
  const holds = fc.asyncProperty(histories, async (history) => {
    const desk = await setUpSupport(server)
    const learners = [desk.ana, await desk.frenchSpeaker('Bo'), await desk.learner('Cy')]
    const tandem = await server.tandem(learners[0], learners[1], { createdAt: daysAgo(20) })
    await writeHistory(tandem, learners, numbered(2), daysAgo(1))
    await waitSince(learners[2], daysAgo(20))
    await markHealthyTandems()
    for (const [step, who] of history) await steps[step]({ ...desk, tandem }, learners[who])
    await expectFiguresToEqualLists(desk.carla, learners)
  })
  await fc.assert(holds, { seed: 11, numRuns: 15, endOnFailure: true })
})
