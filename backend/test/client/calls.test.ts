import { randomUUID } from 'node:crypto'
import { createCalls } from '@tandem/client/calls/calls'
import { ALL_ON, NO_CALL } from '@tandem/client/calls/state'
import { topics } from '@tandem/domain/api/declare'
import { expect, onTestFinished, test, vi } from 'vitest'
import { announceChange, userRoom } from '../../src/lib/live'
import { settings } from '../../src/lib/settings'
import { CallPartyRow, CallRow } from '../../src/models/call'
import { useServer } from '../helpers/server'

const server = useServer()

/** The app's side of calls, with a camera that opens when `camera` resolves. */
async function openCalls(learner, tandem, camera = Promise.resolve(ALL_ON)) {
  const transport = { kind: 'webrtc', open: () => camera, connect: vi.fn(), close: vi.fn() }
  const realtime = await learner.connect()
  const calls = createCalls({ api: learner.api, realtime, deviceId: randomUUID(), createTransport: () => transport })
  calls.start()
  const ring = () => calls.ring({ tandemId: tandem.id, partnerName: 'Partner' })
  return {
    ...calls,
    ring,
    transport,
    realtime,
    state: calls.store.getState,
    status: () => calls.store.getState().call?.status,
  }
}

test('partners who press Call together are connected, and only one makes the offer', async () => {
  const { ana, ben, tandem } = await server.pair()
  const both = [await openCalls(ana, tandem), await openCalls(ben, tandem)]
  await Promise.all(both.map(({ ring }) => ring()))
  for (const { status } of both) await expect.poll(status).toBe('connected')
  const roles = both.flatMap(({ transport }) => transport.connect.mock.calls.map(([link]) => link.isCaller))
  expect(roles.sort()).toEqual([false, true])

  both[0].leave()
  await expect.poll(both[1].status).toBe('ended')
  for (const { transport } of both) expect(transport.close).toHaveBeenCalled()
})

test('an app opened during a ring shows it, and of two that answer together one lets go', async () => {
  const { ana, ben, tandem } = await server.pair()
  const caller = await openCalls(ana, tandem)
  await caller.ring()
  const devices = [await openCalls(ben, tandem), await openCalls(ben, tandem)]
  for (const { status } of devices) await expect.poll(status).toBe('ringing')
  await Promise.all(devices.map(({ accept }) => accept()))
  expect(devices.map(({ status }) => status()).sort()).toEqual(['connected', undefined])
  expect(devices.find(({ status }) => !status()).transport.close).toHaveBeenCalled()
  await expect.poll(caller.status).toBe('connected')
  caller.leave()
})

test('hanging up before the camera opens rings nobody', async () => {
  const { ana, ben, tandem } = await server.pair()
  let allow
  const caller = await openCalls(ana, tandem, new Promise((resolve) => (allow = resolve)))
  const ringing = caller.ring()
  caller.leave()
  allow(ALL_ON)
  await ringing
  expect(caller.state()).toEqual(NO_CALL)
  expect((await ben.api.listMyCalls({})).items).toEqual([])
})

test('a ring whose end was lost between servers stops when the app is told to catch up', async () => {
  const { ana, ben, tandem } = await server.pair()
  const [caller, callee] = [await openCalls(ana, tandem), await openCalls(ben, tandem)]
  await caller.ring()
  await expect.poll(callee.status).toBe('ringing')
  const { id } = callee.state().call
  await CallRow.update({ status: 'missed' }, { where: { id } })
  await CallPartyRow.destroy({ where: { callId: id } })

  announceChange([userRoom(ben.id)], ...topics)
  await expect.poll(callee.state).toEqual(NO_CALL)
})

test('a ring stops in time on both devices when neither has a network', async () => {
  const { CALL_RING_SECONDS } = settings
  onTestFinished(() => void Object.assign(settings, { CALL_RING_SECONDS }))
  Object.assign(settings, { CALL_RING_SECONDS: 2 })
  const { ana, ben, tandem } = await server.pair()
  const [caller, callee] = [await openCalls(ana, tandem), await openCalls(ben, tandem)]
  await caller.ring()
  await expect.poll(callee.status).toBe('ringing')
  for (const { realtime } of [caller, callee]) realtime.close()

  await expect.poll(caller.status, { timeout: 5000 }).toBe('missed')
  expect(caller.transport.close).toHaveBeenCalled()
  await expect.poll(callee.state).toEqual(NO_CALL)
})
