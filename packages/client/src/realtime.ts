import type {
  ClientEventAck,
  ClientEventInput,
  ClientEventName,
  ServerEventName,
  ServerEventPayload,
} from '@tandem/domain/api/events'
import { Refusal, type RefusalBody } from '@tandem/domain/common/refusal'
import { io } from 'socket.io-client'
import { unreachable } from './api'

export interface RealtimeOptions {
  serverUrl: string
  token: string
  /** The language of refusals, which may change while the socket is open. */
  getLocale?: () => string
  /** The server no longer accepts this token. */
  onUnauthenticated?: (token: string) => void
  ackTimeoutMs?: number
  reconnectDelayMs?: number
}

export interface Realtime {
  readonly connected: boolean
  /** Resolves to the ack or rejects with a Refusal. Nothing is buffered: while offline it rejects at once. */
  send<Name extends ClientEventName>(name: Name, input: ClientEventInput<Name>): Promise<ClientEventAck<Name>>
  /** Returns the function that stops listening. */
  on<Name extends ServerEventName>(name: Name, listener: (payload: ServerEventPayload<Name>) => void): () => void
  /** Events are not replayed, so whoever follows them catches up when this reports true. */
  onConnectionChange(listener: (connected: boolean) => void): () => void
  /** Skips the wait before the next attempt, for when the network or the app comes back. */
  reconnectNow(options?: { evenIfConnected: boolean }): void
  close(): void
}

export function connectRealtime(options: RealtimeOptions): Realtime {
  const { serverUrl, token, getLocale, onUnauthenticated, ackTimeoutMs = 10_000, reconnectDelayMs = 1000 } = options
  let toldLocale: string | undefined
  const socket = io(serverUrl, {
    auth(give) {
      toldLocale = getLocale?.()
      give({ token, locale: toldLocale })
    },
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelay: reconnectDelayMs,
    reconnectionDelayMax: 10 * reconnectDelayMs,
  })
  let retryTimer: ReturnType<typeof setTimeout> | undefined
  let closed = false

  function listen(name: string, listener: (payload: never) => void) {
    const typedListener = listener as (payload: unknown) => void
    socket.on(name, typedListener)
    return () => void socket.off(name, typedListener)
  }

  function tellLocale() {
    const locale = getLocale?.()
    if (locale === toldLocale) return
    toldLocale = locale
    socket.emit('locale:set', { locale }, (ack: object) => {
      if ('error' in ack) toldLocale = undefined
    })
  }

  function close() {
    closed = true
    clearTimeout(retryTimer)
    socket.disconnect()
  }

  // Socket.IO does not come back by itself when the server drops it, which ours does to have a session checked again.
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect' && !closed) socket.connect()
  })
  socket.on('connect_error', (error: Error & { data?: RefusalBody }) => {
    if (error.data?.error.code === 'unauthenticated') {
      close()
      onUnauthenticated?.(token)
    } else if (!socket.active && !closed) {
      retryTimer = setTimeout(() => socket.connect(), reconnectDelayMs * (1 + Math.random()))
    }
  })

  return {
    get connected() {
      return socket.connected
    },
    async send(name, input) {
      if (!socket.connected) throw unreachable()
      tellLocale()
      const connectionId = socket.id
      const ack = await socket
        .timeout(ackTimeoutMs)
        .emitWithAck(name, input)
        .catch(() => {
          // A link that swallows an ack is most likely dead, and the heartbeat would take far longer to notice.
          if (socket.connected && socket.id === connectionId) socket.disconnect().connect()
          throw unreachable()
        })
      if ('error' in ack) throw Refusal.fromBody(ack)
      return ack
    },
    on: listen,
    onConnectionChange(listener) {
      const stops = [listen('connect', () => listener(true)), listen('disconnect', () => listener(false))]
      return () => stops.forEach((stop) => stop())
    },
    reconnectNow({ evenIfConnected } = { evenIfConnected: false }) {
      if (!closed && (evenIfConnected || !socket.connected)) socket.disconnect().connect()
    },
    close,
  }
}
