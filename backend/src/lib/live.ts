import type { Topic } from '@tandem/domain/api/declare'
import type { ServerEventName, ServerEventPayload } from '@tandem/domain/api/events'
import type { Server } from 'socket.io'
import { afterCommit } from './database/transaction'

// How services reach open sockets. Everything waits for the commit; in the command line nobody is listening.
let io: Server | undefined

export function setLiveServer(server: Server | undefined): void {
  io = server
}

export const userRoom = (userId: string) => `user:${userId}`
export const sessionRoom = (sessionId: string) => `session:${sessionId}`
export const coordinatorsRoom = (universityId: string) => `coordinators:${universityId}`

export function emitTo<Name extends ServerEventName>(
  rooms: string[],
  name: Name,
  payload: ServerEventPayload<Name>,
  exceptRoom?: string,
): void {
  // To Socket.IO, no rooms means everyone.
  if (rooms.length === 0) return
  afterCommit(() =>
    io
      ?.to(rooms)
      .except(exceptRoom ?? [])
      .emit<string>(name, payload),
  )
}

/** Tells the apps in these rooms to reload what they show of these topics. */
export function announceChange(rooms: string[], ...topics: Topic[]): void {
  emitTo(rooms, 'data:changed', { topics })
}

/** Drops these sockets. Their apps connect again, and are admitted or refused as the database now says. */
export function dropSockets(rooms: string[]): void {
  if (rooms.length > 0) afterCommit(() => io?.in(rooms).disconnectSockets())
}
