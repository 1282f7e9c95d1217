import { expect, test, vi } from 'vitest'
import { runTandem } from '../helpers/process'
import { refusalOf } from '../helpers/server'
import { startCluster } from './cluster'

// Less than the pause between a server's routine checks of its learners' sockets.
const promptly = { timeout: 10_000 }

test.for(['up', 'down'])(
  "a suspension and a sign-out reach the other server's sockets with Redis %s",
  async (state) => {
    const { a, b, redis } = await startCluster()
    const { ana, ben, coordinatorA, tandem } = await a.pair()
    const onUnauthenticated = vi.fn()
    const suspended = await b.connect(ana.token)
    await b.connect(ben.token, { onUnauthenticated })
    if (state === 'down') await redis.kill()

    await coordinatorA.api.decideOnLearners({ learnerIds: [ana.id], decision: 'suspend', reason: 'Harassment' })
    await ben.api.signOut()
    await expect.poll(() => onUnauthenticated, promptly).toHaveBeenCalled()
    await expect.poll(() => refusalOf(suspended.say(tandem, 'Hello')), promptly).toMatchObject({ code: 'forbidden' })
    expect(await suspended.sayInSupport('Why?')).toMatchObject({ seq: 1 })
  },
)

test('rate limits count across servers, and on each alone while Redis is down', async () => {
  const { a, b, redis } = await startCluster()
  const { ana, ben } = await a.pair()
  async function guesses({ email }, servers, count: number) {
    const attempts = Array.from({ length: count }, (_, index) => servers[index % servers.length].apiFor())
    const refusals = await Promise.all(attempts.map((api) => refusalOf(api.signIn({ email, password: 'a wrong one' }))))
    return refusals.filter(({ code }) => code === 'invalid').length
  }

  expect(await guesses(ana, [a, b], 14)).toBe(10)
  expect((await redis.inspect().keys('*')).join()).not.toContain(ana.email)
  await redis.kill()
  expect(await guesses(ben, [a], 14)).toBe(10)
})

test('open apps hear of what the tandem command changes, and it works without Redis too', async () => {
  const { a, b, redis, environment } = await startCluster()
  const { coordinatorA, coordinatorB, uniA } = await a.pair()
  const colleague = await b.connect((await b.coordinator(uniA)).token)
  expect(await runTandem(['coordinator', 'remove', coordinatorA.email], environment)).toMatchObject({
    code: 0,
    stderr: '',
  })
  await expect
    .poll(() => colleague.received('data:changed'))
    .toContainEqual({ topics: ['learners', 'matching', 'support'] })

  const onUnauthenticated = vi.fn()
  await b.connect(coordinatorB.token, { onUnauthenticated })
  await redis.kill()
  const reset = await runTandem(['coordinator', 'reset', coordinatorB.email], environment)
  expect(reset).toMatchObject({ code: 0, stderr: expect.stringMatching(/^warning: REDIS_URL/) })
  await expect.poll(() => onUnauthenticated).toHaveBeenCalled()
})
