import { hasBody, IDEMPOTENCY_HEADER, takesReceipt, type Route } from '@tandem/domain/api/declare'
import { fileTooLarge, type FileReply } from '@tandem/domain/api/files'
import { API_PREFIX, routes, type RouteInput, type RouteName, type RouteOutput } from '@tandem/domain/api/routes'
import { Refusal, RefusalBody } from '@tandem/domain/common/refusal'
import axios, { isAxiosError, type AxiosResponse } from 'axios'
import type { DeviceStorage } from './storage'
import { createWriteKeys, type WriteKeys } from './write-keys'

const READ_TIMEOUT_MS = 10_000
// Sign-in may wait behind other people's password hashing, and a write is not retried.
const WRITE_TIMEOUT_MS = 60_000
const FILE_TIMEOUT_MS = 280_000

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

export interface Transfer {
  signal?: AbortSignal
  /** How much of a file has been sent, from 0 to 1. */
  onProgress?: (fraction: number) => void
}

type Arguments<Name extends RouteName> =
  Record<string, never> extends RouteInput<Name>
    ? [input?: RouteInput<Name>, transfer?: Transfer]
    : [input: RouteInput<Name>, transfer?: Transfer]

/** One method a route. Each resolves to the route's output or rejects with a Refusal. */
export type Api = { [Name in RouteName]: (...input: Arguments<Name>) => Promise<RouteOutput<Name>> }

export const unreachable = () => new Refusal('unavailable', 'rules.device.unreachable')

function asUpload({ file, ...params }: Fields, { onProgress }: Transfer) {
  return {
    params,
    // A copy, because axios sends the whole buffer behind a view.
    data: new Uint8Array(file as Uint8Array).buffer,
    onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
  }
}

const asFile = ({ headers, data }: AxiosResponse): FileReply => ({
  type: String(headers['content-type']),
  bytes: new Uint8Array(data),
})

/** A reply in another shape came from a proxy or a captive portal, and says nothing about the session. */
function refusalIn(response: AxiosResponse | undefined, route: Route): Refusal {
  const isUnparsed = route.givesFile && String(response?.headers['content-type']).includes('json')
  const body = RefusalBody.safeParse(isUnparsed ? JSON.parse(new TextDecoder().decode(response?.data)) : response?.data)
  if (body.success) return Refusal.fromBody(body.data)
  // A proxy with a lower limit would refuse every try.
  return route.takesFile && response?.status === 413 ? fileTooLarge() : unreachable()
}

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

  async function request(
    route: Route,
    input: Fields,
    token: string | null,
    transfer: Transfer,
    key?: string,
  ): Promise<unknown> {
    const rest = { ...input }
    const url = route.path.replace(/:(\w+)/g, (_, name: string) => {
      delete rest[name]
      return encodeURIComponent(String(input[name]))
    })
    try {
      const response = await http.request<unknown, AxiosResponse, unknown>({
        method: route.method,
        url,
        headers: {
          Authorization: token && `Bearer ${token}`,
          [IDEMPOTENCY_HEADER]: key,
          'Accept-Language': getLocale?.(),
          ...(route.takesFile && { 'Content-Type': 'application/octet-stream' }),
        },
        signal: transfer.signal,
        responseType: route.givesFile && 'arraybuffer',
        timeout:
          route.takesFile || route.givesFile
            ? FILE_TIMEOUT_MS
            : route.method === 'get'
              ? READ_TIMEOUT_MS
              : WRITE_TIMEOUT_MS,
        ...(route.takesFile ? asUpload(rest, transfer) : hasBody(route) ? { data: rest } : { params: rest }),
      })
      return route.givesFile ? asFile(response) : response.data
    } catch (error) {
      if (!isAxiosError(error)) throw error
      const refusal = refusalIn(error.response, route)
      if (token && refusal.code === 'unauthenticated') onUnauthenticated?.(token)
      throw refusal
    }
  }

  async function call(name: string, route: Route, input: Fields = {}, transfer: Transfer = {}): Promise<unknown> {
    const token = route.access === 'anyone' ? null : getToken()
    if (!takesReceipt(route)) return request(route, input, token, transfer)
    if (session?.token !== token) session = { token, keys: createWriteKeys(newId, openStorage?.()) }
    const { keys } = session
    const key = await keys.keyFor(name, input)
    try {
      const reply = await request(route, input, token, transfer, key)
      await keys.markAnswered(name, key)
      return reply
    } catch (error) {
      if (error instanceof Refusal && !error.isTemporary) await keys.markAnswered(name, key)
      throw error
    }
  }

  return Object.fromEntries(
    Object.entries(routes).map(([name, route]) => [
      name,
      (input?: Fields, transfer?: Transfer) => call(name, route, input, transfer),
    ]),
  ) as unknown as Api
}
