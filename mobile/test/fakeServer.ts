import { unreachable, type Api } from '@tandem/client/api'
import type { Realtime } from '@tandem/client/realtime'
import type { ClientEventAck, ClientEventName } from '@tandem/domain/api/events'
import type { RouteInput, RouteName, RouteOutput } from '@tandem/domain/api/routes'
import { Refusal } from '@tandem/domain/common/refusal'

/** For each route, its output, or a function that gives it or throws. */
export type Replies = {
  [Name in RouteName]?:
    RouteOutput<Name> | ((input: RouteInput<Name>) => RouteOutput<Name> | Promise<RouteOutput<Name>>)
}

/** Stands in for `@/services/server` in render tests. The browser tests use the real server. */
export const server = {
  replies: {} as Replies,
  /** The ack of each event that the app may send. Any other finds the server out of reach. */
  acks: {} as { [Name in ClientEventName]?: ClientEventAck<Name> },
}

export const api = new Proxy({} as Api, {
  get: (_, name: RouteName) => async (input: unknown) => {
    const reply: unknown = server.replies[name]
    if (reply === undefined) throw Refusal.inWords('not_found', `The test gave no reply for ${name}.`)
    return typeof reply === 'function' ? reply(input) : reply
  },
})

const realtime: Realtime = {
  connected: true,
  send: async (name) => (server.acks[name] as never) ?? Promise.reject(unreachable()),
  on: () => () => undefined,
  onConnectionChange: () => () => undefined,
  reconnectNow() {},
  close() {},
}

export const realtimeFor = () => realtime
