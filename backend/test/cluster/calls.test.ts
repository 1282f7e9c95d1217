import { expect, test } from 'vitest'
import { CallPartyRow } from '../../src/models/call'
import { callingDevice, connectedCall } from '../helpers/calls'
import { startCluster } from './cluster'

test('a call rings, signals and ends across servers', async () => {
  const { a, b } = await startCluster()
  const { ana, ben, tandem } = await a.pair()
  const { caller, callee, call } = await connectedCall({ ana, ben: await b.person(ben.id), tandem })
  await expect.poll(() => callee.received('call:ring')).toMatchObject([{ id: call.id }])
  await expect.poll(() => caller.received('call:accept')).toMatchObject([{ id: call.id }])

  const signal = { type: 'offer', sdp: 'v=0' }
  await caller.signal(call, signal)
  await expect.poll(() => callee.received('call:signal')).toEqual([{ callId: call.id, signal }])
  await callee.hangUp(call)
  await expect.poll(() => caller.received('call:end')).toMatchObject([{ status: 'ended' }])
})

test('an unanswered call becomes missed once, whether both servers look or its own has died', async () => {
  const { a, b } = await startCluster()
  const { ana, ben, tandem } = await a.pair()
  const benOnB = await b.person(ben.id)
  const [caller, callee] = [await callingDevice(ana), await callingDevice(benOnB)]
  async function runOut({ id }) {
    await CallPartyRow.update({ deadline: Date.now() }, { where: { callId: id } })
    await expect.poll(() => callee.received('call:missed').at(-1)).toMatchObject({ id })
  }

  await runOut(await caller.ring(tandem))
  const second = await caller.ring(tandem)
  await a.stop('SIGKILL')
  await runOut(second)
  expect(callee.received('call:missed')).toHaveLength(2)
  expect((await benOnB.api.listMyCalls({})).items).toMatchObject([{ status: 'missed' }, { status: 'missed' }])
})
