import { randomUUID } from 'node:crypto'
import { callingDevice, connectedCall } from '../../helpers/calls'

const device = { deviceId: randomUUID(), transport: 'webrtc' }

const whileRinging = {
  owner: 'ben',
  input: async ({ ana, tandem }) => ({ ...device, callId: (await (await callingDevice(ana)).ring(tandem)).id }),
}

const whileConnected = (rest = {}) => ({
  owner: 'ana',
  async input(world) {
    const { call, caller } = await connectedCall(world)
    return { callId: call.id, deviceId: caller.deviceId, ...rest }
  },
})

export default {
  listMyCalls: { owner: 'ana', alsoOpenTo: ['anotherLearner', 'pending'] },
  getCurrentCall: { owner: 'ana', alsoOpenTo: ['anotherLearner'] },
  'call:ring': { owner: 'ana', input: ({ tandem }) => ({ ...device, tandemId: tandem.id }) },
  'call:accept': whileRinging,
  'call:decline': whileRinging,
  'call:end': whileConnected(),
  'call:alive': whileConnected({ mediaArrives: true }),
  'call:signal': whileConnected({ signal: { type: 'offer', sdp: 'v=0' } }),
}
