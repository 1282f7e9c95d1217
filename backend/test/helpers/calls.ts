import { randomUUID } from 'node:crypto'

/** A socket of this learner that makes and takes calls. As on a phone, it carries no picture unless told. */
export async function callingDevice(learner, { transport = 'stand_in', deviceId = randomUUID() } = {}) {
  const socket = await learner.connect()
  return Object.assign(socket, {
    deviceId,
    ring: (tandem) => socket.send('call:ring', { tandemId: tandem.id, deviceId, transport }),
    accept: (call) => socket.send('call:accept', { callId: call.id, deviceId, transport }),
    decline: (call) => socket.send('call:decline', { callId: call.id }),
    hangUp: (call) => socket.send('call:end', { callId: call.id }),
    alive: (call, mediaArrives = false) => socket.send('call:alive', { callId: call.id, deviceId, mediaArrives }),
    signal: (call, signal) => socket.send('call:signal', { callId: call.id, deviceId, signal }),
  })
}

/** Ana has called Ben, who has answered. */
export async function connectedCall({ ana, ben, tandem }) {
  const [caller, callee] = [await callingDevice(ana), await callingDevice(ben)]
  const call = await callee.accept(await caller.ring(tandem))
  return { caller, callee, call }
}
