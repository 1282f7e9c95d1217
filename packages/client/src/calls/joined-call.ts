import { ALIVE_EVERY_MS, type LiveCall, type Signal } from '@tandem/domain/calls/call'
import type { StoreApi } from 'zustand/vanilla'
import type { Realtime } from '../realtime'
import type { CallState } from './state'
import type { CallTransport, MediaSwitches } from './transport'

/** After this long without picture or sound, the screen says so. */
const MEDIA_PATIENCE_MS = 10_000

interface LineOptions {
  transport: CallTransport
  realtime: Realtime
  deviceId: string
  store: StoreApi<CallState>
  onCall(call: LiveCall): void
}

/** This device's part in one call: its media, its signals, and telling the server that it is still there. */
export function joinCall({ transport, realtime, deviceId, store, onCall }: LineOptions) {
  let isOpen = true
  let patience: ReturnType<typeof setTimeout> | undefined
  let switching = Promise.resolve()

  // Nothing here is resent: the next heartbeat, or the transport's next offer, makes up for a loss.
  function send(signal: Signal) {
    const { call } = store.getState()
    if (isOpen && call?.status === 'connected')
      realtime.send('call:signal', { callId: call.id, deviceId, signal }).catch(() => undefined)
  }

  const sendSwitches = () => send({ type: 'switches', ...store.getState().switches })

  function sayAlive() {
    const { call, media } = store.getState()
    if (!call) return
    realtime
      .send('call:alive', { callId: call.id, deviceId, mediaArrives: media === 'arriving' })
      .then(onCall, () => undefined)
    sendSwitches()
  }
  const heartbeat = setInterval(sayAlive, ALIVE_EVERY_MS)

  function awaitMedia() {
    clearTimeout(patience)
    patience = setTimeout(() => store.setState({ media: 'absent' }), MEDIA_PATIENCE_MS)
  }

  function onMedia() {
    if (!isOpen) return
    awaitMedia()
    if (store.getState().media === 'arriving') return
    store.setState({ media: 'arriving' })
    sayAlive()
  }

  return {
    transport,
    sayAlive,
    connect({ direction, partnerTransport, iceServers }: LiveCall) {
      const hasStandIn = [transport.kind, partnerTransport].includes('stand_in')
      store.setState({ connectedAt: Date.now(), media: hasStandIn ? 'stand_in' : 'awaited' })
      if (!hasStandIn) awaitMedia()
      transport.connect({ isCaller: direction === 'outgoing', partnerTransport, iceServers, send, onMedia })
      sendSwitches()
    },
    receive(signal: Signal) {
      if (signal.type === 'switches') store.setState({ partnerSwitches: signal })
      else transport.receive?.(signal)
    },
    /** One change at a time, since starting a camera takes a while. */
    toggle(name: keyof MediaSwitches) {
      return (switching = switching.then(async () => {
        if (!isOpen) return
        const before = store.getState().switches
        const switches = await transport.setSwitches({ ...before, [name]: !before[name] })
        if (!isOpen) return
        store.setState({ switches })
        sendSwitches()
      }))
    },
    close() {
      isOpen = false
      clearInterval(heartbeat)
      clearTimeout(patience)
      transport.close()
    },
  }
}
export type JoinedCall = ReturnType<typeof joinCall>
