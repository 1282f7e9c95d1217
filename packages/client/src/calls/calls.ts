import { topics } from '@tandem/domain/api/declare'
import { isOver, type CallStatus, type LiveCall } from '@tandem/domain/calls/call'
import type { CallDevice } from '@tandem/domain/calls/contract'
import { createStore } from 'zustand/vanilla'
import type { Api } from '../api'
import type { Realtime } from '../realtime'
import { joinCall, type JoinedCall } from './joined-call'
import { NO_CALL, isRingingIncoming, type CallState, type Partner } from './state'
import type { CallTransport, MediaSwitches } from './transport'

interface CallsOptions {
  api: Api
  realtime: Realtime
  deviceId: string
  createTransport(): CallTransport
}

const CALL_EVENTS = ['call:ring', 'call:accept', 'call:decline', 'call:end', 'call:missed'] as const
/** Time for an answer at the last moment to arrive. */
const LATE_ANSWER_MS = 500
const progress: Record<CallStatus, number> = { ringing: 0, connected: 1, missed: 2, ended: 2 }

/** One device's calls. The server decides what a call's state is, and this follows it. */
export function createCalls({ api, realtime, deviceId, createTransport }: CallsOptions) {
  const store = createStore<CallState>(() => NO_CALL)
  /** Acks and events can overtake each other, and a late one must not make these ring again. */
  const passed = new Set<string>()
  let joined: JoinedCall | undefined
  let ringTimer: ReturnType<typeof setTimeout> | undefined

  function closeLine() {
    joined?.close()
    joined = undefined
  }

  function show(state: Partial<CallState>) {
    closeLine()
    const { call } = store.getState()
    if (call) passed.add(call.id)
    store.setState({ ...NO_CALL, ...state })
  }

  // If it is lost, the server's deadline ends the call, or `catchUp` does.
  const tell = (event: 'call:end' | 'call:decline', { id }: LiveCall) =>
    void realtime.send(event, { callId: id }).then(follow, () => undefined)

  function followShown(call: LiveCall) {
    const before = store.getState()
    if (before.call && progress[call.status] < progress[before.call.status]) return
    const answeredElsewhere = call.status === 'connected' && call.deviceId !== deviceId
    if (answeredElsewhere || (isOver(call) && isRingingIncoming(before) && !before.problem)) return show({})
    store.setState({ call, isJoining: before.isJoining && isRingingIncoming({ call }) })
    if (isOver(call)) closeLine()
    else if (call.status === 'connected' && before.connectedAt === null) joined?.connect(call)
  }

  function follow(call: LiveCall) {
    const { call: shown, isJoining } = store.getState()
    const isOnThisDevice = call.deviceId === deviceId
    const isBeingMade = isJoining && !shown
    if (isOnThisDevice && !joined) tell('call:end', call)
    else if (call.id === shown?.id) followShown(call)
    else if (isOver(call)) passed.add(call.id)
    else if (passed.has(call.id)) return
    else if (isOnThisDevice && isBeingMade) followShown(call)
    else if (isRingingIncoming({ call }) && !isBeingMade) show({ partner: call, call })
  }

  /** The server ends a ring that nobody answers, but a device with no network never hears of it. */
  function timeRing({ call }: CallState, before: CallState) {
    if (call === before.call) return
    clearTimeout(ringTimer)
    if (call?.status !== 'ringing') return
    const giveUp = () =>
      followShown({ ...call, status: 'missed', endReason: realtime.connected ? 'unanswered' : 'lost' })
    ringTimer = setTimeout(giveUp, call.ringsForMs + LATE_ANSWER_MS)
  }

  async function catchUp() {
    const before = store.getState().call
    if (joined && before && !isRingingIncoming({ call: before })) return joined.sayAlive()
    const current = await api.getCurrentCall().catch(() => undefined)
    if (current?.call) follow(current.call)
    else if (current && isRingingIncoming({ call: before }) && store.getState().call === before) show({})
  }

  async function join(request: (device: CallDevice) => Promise<LiveCall>) {
    const mine = (joined = joinCall({ transport: createTransport(), realtime, deviceId, store, onCall: follow }))
    function fail(problem: CallState['problem']) {
      if (joined !== mine) return
      closeLine()
      store.setState({ isJoining: false, problem })
      // Someone may have rung meanwhile.
      if (realtime.connected) void catchUp()
    }

    store.setState({ isJoining: true, problem: null })
    if (!realtime.connected) return fail('offline')
    const opened = await mine.transport.open()
    if (joined !== mine) return
    if (typeof opened === 'string') return fail(opened)
    store.setState({ switches: opened })
    await request({ deviceId, transport: mine.transport.kind }).then(follow, (error: Error) =>
      fail(realtime.connected ? error : 'offline'),
    )
  }

  /** Declines, gives up, hangs up or closes: whichever fits. Only a call that was under way leaves a summary. */
  function leave() {
    const { call, connectedAt } = store.getState()
    if (call && !isOver(call)) tell(isRingingIncoming({ call }) ? 'call:decline' : 'call:end', call)
    if (call?.status !== 'connected') return show({})
    closeLine()
    const durationSec = Math.round((Date.now() - connectedAt!) / 1000)
    store.setState({ call: { ...call, status: 'ended', endReason: 'hung_up', durationSec } })
  }

  return {
    store,
    leave,
    async ring(partner: Partner) {
      if (joined) return
      show({ partner })
      await join((device) => realtime.send('call:ring', { tandemId: partner.tandemId, ...device }))
    },
    async accept() {
      const { call } = store.getState()
      if (call && !joined) await join((device) => realtime.send('call:accept', { callId: call.id, ...device }))
    },
    toggle: (name: keyof MediaSwitches) => joined?.toggle(name),
    /** For a device that is going away. A call that only rings here goes on ringing elsewhere. */
    abandon() {
      if (joined && !isRingingIncoming(store.getState())) leave()
      show({})
    },
    /** Listens for calls. Returns the function that stops it. */
    start() {
      const stops = [
        store.subscribe(timeRing),
        () => clearTimeout(ringTimer),
        ...CALL_EVENTS.map((name) => realtime.on(name, follow)),
        realtime.on('call:signal', ({ callId, signal }) => {
          if (callId === store.getState().call?.id) joined?.receive(signal)
        }),
        // Every topic at once is how the server says that events were lost.
        realtime.on('data:changed', (changed) => void (changed.topics.length === topics.length && catchUp())),
        realtime.onConnectionChange((connected) => void (connected && catchUp())),
      ]
      if (realtime.connected) void catchUp()
      return () => stops.forEach((stop) => stop())
    },
  }
}
export type Calls = ReturnType<typeof createCalls>
