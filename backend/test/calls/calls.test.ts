import { LOST_AFTER_MS } from '@tandem/domain/calls/call'
import { expect, test } from 'vitest'
import { asOf } from '../../src/demo/network/clock'
import { settleOverdueCalls } from '../../src/services/calls/finish'
import { keepAlive } from '../../src/services/calls/signalling'
import { deleteAccount } from '../../src/services/use-cases/delete-account'
import { callingDevice, connectedCall } from '../helpers/calls'
import { refusalOf, useServer } from '../helpers/server'

const server = useServer()
const offer = { type: 'offer', sdp: 'v=0' }
const callsOf = async (learner, filter = {}) => (await learner.api.listMyCalls(filter)).items
const missedNotices = async (learner) =>
  (await learner.api.listNotifications({})).items.filter(({ kind }) => kind === 'missed_call')

test('a call rings on every device, stops on all once one answers, and signals only to that one', async () => {
  const { ana, ben, tandem } = await server.pair()
  const [caller, laptop, phone] = [await callingDevice(ana), await callingDevice(ben), await callingDevice(ben)]
  const call = await caller.ring(tandem)
  const ringing = { id: call.id, status: 'ringing', direction: 'incoming', partnerName: 'Ana', deviceId: null }
  for (const device of [laptop, phone]) await expect.poll(() => device.received('call:ring')).toMatchObject([ringing])
  expect((await ben.api.getCurrentCall({})).call).toMatchObject(ringing)
  expect(await refusalOf(caller.accept(call))).toMatchObject({ code: 'not_found' })
  expect(await refusalOf(caller.signal(call, offer))).toMatchObject({ code: 'not_found' })

  const answered = { status: 'connected', deviceId: laptop.deviceId, partnerTransport: 'stand_in', iceServers: [] }
  expect(await laptop.accept(call)).toMatchObject(answered)
  await expect.poll(() => phone.received('call:accept')).toMatchObject([answered])
  expect(await phone.accept(call)).toMatchObject(answered)
  expect(await phone.decline(call)).toMatchObject(answered)
  expect(await phone.alive(call)).toMatchObject(answered)
  expect(await refusalOf(phone.signal(call, offer))).toMatchObject({ code: 'not_found' })

  await caller.signal(call, offer)
  await caller.hangUp(call)
  for (const device of [laptop, phone]) await expect.poll(() => device.received('call:end')).toHaveLength(1)
  expect(laptop.received('call:signal')).toEqual([{ callId: call.id, signal: offer }])
  expect(phone.received('call:signal')).toEqual([])
  const [record] = await callsOf(ben)
  expect(record).toMatchObject({ status: 'ended', endReason: 'hung_up', carriedMedia: false })
  expect(record.durationSec).toBeGreaterThan(0)
  expect(await laptop.hangUp(call)).toMatchObject(record)
})

test('signals follow a device to its new socket', async () => {
  const world = await server.pair()
  const { caller, callee, call } = await connectedCall(world)
  callee.close()
  const again = await callingDevice(world.ben, { deviceId: callee.deviceId })
  await again.alive(call)
  await caller.signal(call, offer)
  await expect.poll(() => again.received('call:signal')).toHaveLength(1)
  expect(await refusalOf(caller.signal(call, { ...offer, sdp: 'x'.repeat(64_001) }))).toMatchObject({ code: 'invalid' })
})

test('by default a call becomes missed at 45 seconds, once, and can no longer be answered', async () => {
  const { ana, ben, tandem } = await server.pair()
  const [caller, callee] = [await callingDevice(ana), await callingDevice(ben)]
  const call = await caller.ring(tandem)
  await caller.alive(call)
  const deadline = Date.parse(call.startedAt) + 45_000
  await settleOverdueCalls(deadline - 1)
  expect(await callsOf(ana)).toMatchObject([{ status: 'ringing' }])

  await Promise.all([settleOverdueCalls(deadline), settleOverdueCalls(deadline)])
  for (const device of [caller, callee]) await expect.poll(() => device.received('call:missed')).toHaveLength(1)
  expect(await callee.accept(call)).toMatchObject({ status: 'missed', durationSec: 0 })
  expect(await missedNotices(ben)).toMatchObject([{ payload: { tandemId: tandem.id }, read: false }])
  expect(await missedNotices(ana)).toEqual([])
})

test('a declined call notifies nobody, one given up is missed, and the list filters and pages', async () => {
  const { ana, ben, tandem } = await server.pair()
  const [caller, callee] = [await callingDevice(ana), await callingDevice(ben)]
  await callee.decline(await caller.ring(tandem))
  await expect.poll(() => caller.received('call:decline')).toMatchObject([{ status: 'ended', endReason: 'declined' }])
  expect(await missedNotices(ben)).toEqual([])
  expect(await caller.hangUp(await caller.ring(tandem))).toMatchObject({ status: 'missed' })
  expect(await missedNotices(ben)).toHaveLength(1)
  const answered = await caller.hangUp(await caller.accept(await callee.ring(tandem)))

  expect(await callsOf(ana, { answered: true })).toMatchObject([{ id: answered.id, direction: 'incoming' }])
  expect(await callsOf(ana, { answered: false, tandemId: tandem.id })).toHaveLength(2)
  const { items, nextCursor } = await ana.api.listMyCalls({ limit: 2 })
  expect([...items, ...(await callsOf(ana, { cursor: nextCursor }))]).toEqual(await callsOf(ana))
  expect(await callsOf(await server.learner(ana.university), { tandemId: tandem.id })).toEqual([])
})

test('both partners calling at once are joined in one call', async () => {
  const { ana, ben, tandem } = await server.pair()
  const devices = [await callingDevice(ana), await callingDevice(ben)]
  const [first, second] = await Promise.all(devices.map((device) => device.ring(tandem)))
  expect(first.id).toBe(second.id)
  expect(await callsOf(ana)).toMatchObject([{ status: 'connected' }])
  for (const { received, deviceId } of devices)
    await expect.poll(() => received('call:accept')).toMatchObject([{ deviceId }])
})

test('a learner is in one call at a time, which the end of another tandem leaves alone', async () => {
  const university = await server.university()
  const ana = await server.learner(university, { targetLanguages: ['fr', 'de'] })
  const ben = await server.learner(university, { nativeLanguages: ['fr'], targetLanguages: ['en'] })
  const tandem = await server.tandem(ana, ben)
  const cleo = await server.learner(university, { nativeLanguages: ['de'], targetLanguages: ['en'] })
  const second = await server.tandem(ana, cleo, { languageA: 'de' })
  const { caller } = await connectedCall({ ana, ben, tandem })
  const other = await callingDevice(cleo)
  expect((await refusalOf(other.ring(second))).message).toMatch(/partner is in another call/)
  expect((await refusalOf(caller.ring(second))).message).toMatch(/You are already in a call/)
  await cleo.api.leaveTandem({ tandemId: second.id })
  expect(await callsOf(ana)).toMatchObject([{ status: 'connected' }])
})

test('a call ends when one device falls silent, and lasted until it was last heard from', async () => {
  const world = await server.pair()
  const { caller, callee, call } = await connectedCall(world)
  const start = Date.now()
  const aliveAt = (seconds, { id }, { deviceId }) =>
    asOf(start + seconds * 1000, () => keepAlive(id, { callId: call.id, deviceId, mediaArrives: false }, 'socket'))
  await aliveAt(20, world.ana, caller)
  await aliveAt(30, world.ben, callee)
  await settleOverdueCalls(start + 20_000 + LOST_AFTER_MS - 1)
  expect(await callsOf(world.ana)).toMatchObject([{ status: 'connected' }])

  await settleOverdueCalls(start + 20_000 + LOST_AFTER_MS)
  await expect.poll(() => callee.received('call:end')).toMatchObject([{ status: 'ended', endReason: 'lost' }])
  const [{ durationSec }] = await callsOf(world.ana)
  expect(durationSec).toBeGreaterThanOrEqual(20)
  expect(durationSec).toBeLessThan(30)
  expect(await caller.ring(world.tandem)).toMatchObject({ status: 'ringing' })
})

const endings = [
  ['leaving', ({ ben, tandem }) => ben.api.leaveTandem({ tandemId: tandem.id }), 'Ben'],
  [
    'suspension',
    ({ ben, coordinatorB }) =>
      coordinatorB.api.decideOnLearners({ learnerIds: [ben.id], decision: 'suspend', reason: 'Conduct' }),
    'Ben',
  ],
  ['a block', ({ ben, tandem }) => ben.api.blockPartner({ tandemId: tandem.id }), 'Ben'],
  ['deletion', ({ ben }) => deleteAccount(ben.id), 'Deleted user'],
] as const

test.each(endings)('%s ends the call, and no other can start', async (_name, endTandem, partnerName) => {
  const world = await server.pair()
  const { caller, call } = await connectedCall(world)
  await endTandem(world)
  await expect.poll(() => caller.received('call:end')).toMatchObject([{ endReason: 'tandem_ended' }])
  expect(await refusalOf(caller.signal(call, offer))).toMatchObject({ code: 'not_found' })
  expect(await refusalOf(caller.ring(world.tandem))).toMatchObject({ code: 'tandem_ended' })
  expect(await callsOf(world.ana)).toMatchObject([{ status: 'ended', partnerName }])
})

test.each(endings)('%s stops a ring on both sides, and leaves no missed call', async (_name, endTandem) => {
  const world = await server.pair()
  const [caller, callee] = [await callingDevice(world.ben), await callingDevice(world.ana)]
  const call = await caller.ring(world.tandem)
  await endTandem(world)
  for (const device of [caller, callee])
    await expect.poll(() => device.received('call:end')).toMatchObject([{ endReason: 'tandem_ended' }])
  expect(await callee.accept(call)).toMatchObject({ status: 'ended', durationSec: 0 })
  expect((await world.ana.api.listNotifications({})).items.map(({ kind }) => kind)).not.toContain('missed_call')
})

test('a learner cannot ring without end', async () => {
  const { ana, tandem } = await server.pair()
  const caller = await callingDevice(ana)
  for (let made = 0; made < 20; made++) await caller.hangUp(await caller.ring(tandem))
  expect(await refusalOf(caller.ring(tandem))).toMatchObject({ code: 'rate_limited' })
})
