import type { Server as HttpServer } from 'node:http'
import { setImmediate as nextTurn } from 'node:timers/promises'
import { chooseLocale } from '@tandem/i18n/locales'
import pLimit from 'p-limit'
import { Server, type DefaultEventsMap, type Socket } from 'socket.io'
import type { Actor } from '../lib/actor'
import { inChunks } from '../lib/collections'
import { asRefusal, signInNeeded } from '../lib/dispatch'
import { beginWork, stoppingRefusal, stopSignal } from '../lib/drain'
import { coordinatorsRoom, sessionRoom, userRoom } from '../lib/live'
import { acceptedLocale, refusalBody } from '../lib/wording'
import { actorsOfSessions, authenticate } from '../services/accounts/sessions'
import { register as registerForNotices } from '../services/notifications/notifier'
import { answerEvent, type SocketData } from './events'

export type SocketServer = Server<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, SocketData>
type SignedInSocket = Socket<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, SocketData>

/** A larger frame is not read, and ends the connection. A message that is merely far too long gets an error ack. */
export const LARGEST_FRAME_BYTES = 1_000_000

// When thousands connect at once, a few are served in each turn of the event loop, so that open chats go on meanwhile.
const fewAtATime = pLimit(16)
const waitForTurn = () => fewAtATime(() => nextTurn())

async function admit(socket: SignedInSocket, next: (error?: Error) => void) {
  const { auth, headers } = socket.handshake
  // A browser cannot set the headers of a WebSocket.
  socket.data.locale =
    typeof auth.locale === 'string' ? chooseLocale([auth.locale.slice(0, 35)]) : acceptedLocale(headers)
  try {
    await waitForTurn()
    const actor = await authenticate(auth.token)
    if (!actor) throw signInNeeded()
    socket.data.actor = actor
    next()
  } catch (error) {
    const data = refusalBody(asRefusal(error, 'a socket handshake'), socket.data.locale)
    next(Object.assign(new Error(data.error.message), { data }))
  }
}

function listen(socket: SignedInSocket) {
  const { id, role, universityId, sessionId } = socket.data.actor
  void socket.join([
    userRoom(id),
    sessionRoom(sessionId),
    ...(role === 'coordinator' ? [coordinatorsRoom(universityId)] : []),
  ])
  registerForNotices(id, socket)
  socket.onAny((name: unknown, ...rest: unknown[]) => {
    const acknowledge = typeof rest.at(-1) === 'function' ? (rest.pop() as (ack: unknown) => void) : undefined
    if (stopSignal().aborted) return acknowledge?.(refusalBody(stoppingRefusal(), socket.data.locale))
    const endWork = beginWork()
    void answerEvent(String(name), rest[0], socket.data, socket.id).then((ack) => {
      acknowledge?.(ack)
      endWork()
    })
  })
}

export function createSocketServer(http: HttpServer): SocketServer {
  const io: SocketServer = new Server(http, {
    serveClient: false,
    maxHttpBufferSize: LARGEST_FRAME_BYTES,
    allowRequest: (_request, decide) => void waitForTurn().then(() => decide(null, true)),
  })
  // Nothing else listens while a handshake waits its turn, and an unheard error would end the process.
  http.on('upgrade', (_request, link) => link.on('error', () => link.destroy()))
  io.use(admit).on('connection', listen)
  return io
}

/**
 * Drops sockets whose session or status has changed without this server hearing of it:
 * by expiry, from the command line, or while Redis was away.
 */
export async function recheckSockets(io: SocketServer, role: Actor['role']): Promise<void> {
  const sockets = [...io.sockets.sockets.values()].filter(({ data }) => data.actor.role === role)
  for (const chunk of inChunks(sockets, 500)) {
    const actors = await actorsOfSessions(chunk.map(({ data }) => data.actor.sessionId))
    const bySession = new Map(actors.map((actor) => [actor.sessionId, actor]))
    for (const socket of chunk) {
      const actor = bySession.get(socket.data.actor.sessionId)
      if (actor?.status === socket.data.actor.status) socket.data.actor = actor
      else socket.disconnect()
    }
    await nextTurn()
  }
}
