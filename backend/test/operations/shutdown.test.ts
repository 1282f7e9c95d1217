import { once } from 'node:events'
import { request } from 'node:http'
import { expect, onTestFinished, test, vi } from 'vitest'
import { closeDatabase, openDatabase } from '../../src/database'
import { acceptWork, drain } from '../../src/lib/drain'
import { ProposalRow, RunRow } from '../../src/models/matching'
import { Lease } from '../../src/services/matching/lease'
import { workOnRuns } from '../../src/services/matching/work-on-runs'
import { twoUniversities } from '../matching/helpers'
import { createPeople, PASSWORD } from '../helpers/people'
import { refusalOf } from '../helpers/server'
import { emptyInstallation, installationWithPair, keepSending } from './installation'

/** A sign-in that the server has begun to handle, and whose body is still to come. */
async function beginSignIn(serverUrl: string) {
  const headers = { 'Content-Type': 'application/json', Expect: '100-continue' }
  const signIn = request(`${serverUrl}/api/v1/sessions`, { method: 'POST', headers })
  await once(signIn, 'continue')
  return signIn
}

test('after SIGTERM under load, the messages stored are exactly those acknowledged', async () => {
  const { serve } = await installationWithPair()
  const server = await serve({ RATE_LIMIT_SCALE: '1000' })
  const sending = keepSending(server, 30)
  await expect.poll(() => sending.acks.length).toBeGreaterThan(100)

  expect(await server.stop()).toBe(0)
  expect(await (await serve()).storedMessages()).toEqual(await sending.stop())
  expect(server.output()).not.toMatch(/failed|unfinished/)
})

test('a request under way finishes, new work is turned away, and one that never ends is not waited for', async () => {
  const { ana, serve } = await installationWithPair()
  const server = await serve()
  const [finishing, endless] = [await beginSignIn(server.url), await beginSignIn(server.url)]
  const cutOff = once(endless, 'error')

  const stopped = server.stop()
  await expect.poll(server.output).toContain('"stopping"')
  expect(await refusalOf(server.say('Too late'))).toMatchObject({
    code: 'unavailable',
    message: expect.stringContaining('restarting'),
  })
  await expect(server.health()).rejects.toThrow()
  const [response] = await once(finishing.end(JSON.stringify({ email: ana.email, password: PASSWORD })), 'response')
  expect(response.statusCode).toBe(200)

  expect(await stopped).toBe(0)
  await cutOff
  expect(server.output()).toContain('stopping with work unfinished')
})

test('a matching run is handed back from solving and from saving, and that counts as no attempt', async () => {
  await emptyInstallation()
  await openDatabase()
  onTestFinished(closeDatabase)
  const { here } = await twoUniversities(createPeople(() => ''))
  const run = await RunRow.create({ universityId: here.id, unfinishedFor: here.id, status: 'queued' })
  const handedBack = { status: 'queued', attempts: 0, leaseEndsAt: null }

  await Promise.all([workOnRuns(), drain()])
  expect((await run.reload()).get()).toMatchObject(handedBack)

  acceptWork()
  const { guard } = Lease.prototype
  const saving = vi.spyOn(Lease.prototype, 'guard').mockImplementationOnce(async function (work) {
    await drain()
    return guard.call(this, work)
  })
  await workOnRuns()
  expect(saving).toHaveBeenCalled()
  expect((await run.reload()).get()).toMatchObject(handedBack)

  acceptWork()
  await workOnRuns()
  expect([(await run.reload()).status, await ProposalRow.count()]).toEqual(['done', 1])
})
