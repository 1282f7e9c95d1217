import { LOST_AFTER_MS } from '@tandem/domain/calls/call'
import { HOUR_MS, MINUTE_MS } from '@tandem/domain/common/values'
import { afterAll, expect, test, vi } from 'vitest'
import { rateLimit } from '../../src/lib/rate-limit'
import { RunRow } from '../../src/models/matching'
import { settleOverdueCalls } from '../../src/services/calls/finish'
import { keepAlive } from '../../src/services/calls/signalling'
import { takeLease } from '../../src/services/matching/lease'
import { callingDevice, connectedCall } from '../helpers/calls'
import { refusalOf, useServer } from '../helpers/server'

const server = useServer()

const ahead = { wall: 0, elapsed: 0 }
const [wallNow, elapsedNow] = [Date.now, performance.now.bind(performance)]
vi.spyOn(Date, 'now').mockImplementation(() => wallNow() + ahead.wall)
vi.spyOn(performance, 'now').mockImplementation(() => elapsedNow() + ahead.elapsed)
afterAll(() => void vi.restoreAllMocks())

function stepClock(ms) {
  ahead.wall += ms
  return settleOverdueCalls()
}

function letPass(ms) {
  ahead.elapsed += ms
  return stepClock(ms)
}

/** A call that has gone on for a minute. */
async function callUnderWay() {
  const world = await server.pair()
  const { caller, callee, call } = await connectedCall(world)
  // A socket would not outlive these steps, since its own end reads the same clock here.
  const sayAlive = async () => {
    for (const [{ id }, { deviceId }] of [
      [world.ana, caller],
      [world.ben, callee],
    ])
      await keepAlive(id, { callId: call.id, deviceId, mediaArrives: false }, 'socket')
  }
  for (let beat = 0; beat < 6; beat++) await letPass(10_000).then(sayAlive)
  return { ...world, sayAlive, record: async () => (await world.ana.api.listMyCalls({})).items[0] }
}

test('a call goes on when the clock steps a minute on, and can still be lost afterwards', async () => {
  const { sayAlive, record } = await callUnderWay()
  await stepClock(MINUTE_MS)
  await letPass(10_000).then(sayAlive)
  await letPass(LOST_AFTER_MS - 5000)
  expect(await record()).toMatchObject({ status: 'connected' })
  await letPass(5000)
  expect(await record()).toMatchObject({ status: 'ended', endReason: 'lost' })
})

test('an abandoned call ends in the usual time when the clock steps an hour back, with its duration', async () => {
  const { ana, tandem, record } = await callUnderWay()
  await stepClock(-HOUR_MS)
  expect(await record()).toMatchObject({ status: 'connected' })
  await letPass(LOST_AFTER_MS)
  expect(await record()).toMatchObject({ endReason: 'lost', durationSec: expect.closeTo(60, -1) })
  expect(await (await callingDevice(ana)).ring(tandem)).toMatchObject({ status: 'ringing' })
})

test("a dead server's matching run is given up in the usual time when the clock steps back", async () => {
  const { id } = await server.university()
  const held = { status: 'running', hasLease: true, attempts: 2, leaseEndsAt: Date.now() + 20_000 } as const
  const run = await RunRow.create({ ...held, universityId: id, unfinishedFor: id })
  await stepClock(-HOUR_MS).then(takeLease)
  await letPass(21_000).then(takeLease)
  expect((await run.reload()).status).toBe('failed')
})

test('a rate limit asks for no longer a wait when the clock steps back', async () => {
  const limit = rateLimit({ name: 'steps', uses: 0, seconds: 10, message: 'refusals.tooOften.sends' })
  await refusalOf(limit.spend('someone'))
  await stepClock(-HOUR_MS)
  expect(await refusalOf(limit.spend('someone'))).toMatchObject({
    message: 'You are sending too fast. Try again in 10 seconds.',
  })
})
