import { hasBody, type Route } from '@tandem/domain/api/declare'
import { API_PREFIX, routes, type RouteInput, type RouteName, type RouteOutput } from '@tandem/domain/api/routes'
import { Refusal, RefusalBody } from '@tandem/domain/common/refusal'
import axios, { isAxiosError } from 'axios'

const READ_TIMEOUT_MS = 10_000
// Sign-in may wait behind other people's password hashing, and a write is not retried.
const WRITE_TIMEOUT_MS = 60_000

export interface ApiOptions {
  serverUrl: string
  getToken: () => string | null
  /** The server no longer accepts this token. */
  onUnauthenticated?: (token: string) => void
}

type Arguments<Name extends RouteName> =
  Record<string, never> extends RouteInput<Name> ? [input?: RouteInput<Name>] : [input: RouteInput<Name>]

/** One method a route. Each resolves to the route's output or rejects with a Refusal. */
export type Api = { [Name in RouteName]: (...input: Arguments<Name>) => Promise<RouteOutput<Name>> }

export const unreachable = () =>
  new Refusal('unavailable', 'The server could not be reached. Check your connection and try again.')

export function createApi({ serverUrl, getToken, onUnauthenticated }: ApiOptions): Api {
  const http = axios.create({ baseURL: serverUrl + API_PREFIX })

  async function request(route: Route, input: Record<string, unknown> = {}): Promise<unknown> {
    const rest = { ...input }
    const url = route.path.replace(/:(\w+)/g, (_, name: string) => {
      delete rest[name]
      return encodeURIComponent(String(input[name]))
    })
    const token = route.access === 'anyone' ? null : getToken()
    try {
      const response = await http.request({
        method: route.method,
        url,
        headers: token ? { Authorization: `Bearer ${token}` } : {},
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

  return Object.fromEntries(
    Object.entries(routes).map(([name, route]) => [name, (input?: Record<string, unknown>) => request(route, input)]),
  ) as unknown as Api
}
