import { hasBody, IDEMPOTENCY_HEADER, takesReceipt, type Route } from '@tandem/domain/api/declare'
import { API_PREFIX, routes, type RouteInput, type RouteName, type RouteOutput } from '@tandem/domain/api/routes'
import { Refusal, RefusalBody } from '@tandem/domain/common/refusal'
import axios, { isAxiosError } from 'axios'
import type { DeviceStorage } from './storage'
import { createWriteKeys, type WriteKeys } from './write-keys'

const READ_TIMEOUT_MS = 10_000
// Sign-in may wait behind other people's password hashing, and a write is not retried.
const WRITE_TIMEOUT_MS = 60_000

export interface ApiOptions {
  serverUrl: string
  getToken: () => string | null
  /** The language of refusals. Without it they follow the browser's, or else are in English. */
  getLocale?: () => string
  /** The server no longer accepts this token. */
  onUnauthenticated?: (token: string) => void
  /** Makes a random UUID, where there is no global `crypto`. */
  newId?: () => string
  /** The signed-in account's storage, so that a write can be tried again safely after a restart. */
  openStorage?: () => DeviceStorage | undefined
}

type Fields = Record<string, unknown>

type Arguments<Name extends RouteName> =
  Record<string, never> extends RouteInput<Name> ? [input?: RouteInput<Name>] : [input: RouteInput<Name>]

/** One method a route. Each resolves to the route's output or rejects with a Refusal. */
export type Api = { [Name in RouteName]: (...input: Arguments<Name>) => Promise<RouteOutput<Name>> }

export const unreachable = () => new Refusal('unavailable', 'rules.device.unreachable')

export function createApi({
  serverUrl,
  getToken,
  getLocale,
  onUnauthenticated,
  newId = () => crypto.randomUUID(),
  openStorage,
}: ApiOptions): Api {
  const http = axios.create({ baseURL: serverUrl + API_PREFIX })

  let session: { token: string | null; keys: WriteKeys } | undefined

  async function request(route: Route, input: Fields, token: string | null, key?: string): Promise<unknown> {
    const rest = { ...input }
    const url = route.path.replace(/:(\w+)/g, (_, name: string) => {
      delete rest[name]
      return encodeURIComponent(String(input[name]))
    })
    try {
      const response = await http.request({
        method: route.method,
        url,
        headers: {
          Authorization: token && `Bearer ${token}`,
          [IDEMPOTENCY_HEADER]: key,
          'Accept-Language': getLocale?.(),
        },
        timeout: route.method === 'get' ? READ_TIMEOUT_MS : WRITE_TIMEOUT_MS,
        ...(hasBody(route) ? { data: rest } : { params: rest }),
      })
      return response.data
    } catch (error) {
      if (!isAxiosError(error)) throw error
      // A reply in another shape came from a proxy or a captive portal, and says nothing about the session.
      const body = RefusalBody.safeParse(error.response?.data)
      const refusal = body.success ? Refusal.fromBody(body.data) : unreachable()
      if (token && refusal.code === 'unauthenticated') onUnauthenticated?.(token)
      throw refusal
    }
  }

  async function call(name: string, route: Route, input: Fields = {}): Promise<unknown> {
    const token = route.access === 'anyone' ? null : getToken()
    if (!takesReceipt(route)) return request(route, input, token)
    if (session?.token !== token) session = { token, keys: createWriteKeys(newId, openStorage?.()) }
    const { keys } = session
    const key = await keys.keyFor(name, input)
    try {
      const reply = await request(route, input, token, key)
      await keys.markAnswered(name, key)
      return reply
    } catch (error) {
      if (error instanceof Refusal && !error.isTemporary) await keys.markAnswered(name, key)
      throw error
    }
  }

  return Object.fromEntries(
    Object.entries(routes).map(([name, route]) => [name, (input?: Fields) => call(name, route, input)]),
  ) as unknown as Api
}
