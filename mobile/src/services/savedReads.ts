import type { DeviceStorage } from '@tandem/client/storage'
import { routes, type RouteName } from '@tandem/domain/api/routes'
import { jsonBytes } from '@tandem/domain/common/bytes'
import { DAY_MS } from '@tandem/domain/common/values'
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import type { InfiniteData, Query } from '@tanstack/react-query'
import type { PersistedClient, PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client'
import { z } from 'zod'
import app from '../../app.json'
import { topicsOf } from './queries'

// Leaves most of a browser's 5 MB to the outbox and drafts, which cannot be fetched again.
const BYTE_BUDGET = 500_000

const isPaged = (data: unknown): data is InfiniteData<unknown> => data instanceof Object && 'pageParams' in data

const firstPage = ({ pages, pageParams }: InfiniteData<unknown>) => ({
  pages: pages.slice(0, 1),
  pageParams: pageParams.slice(0, 1),
})

/** Keeps the latest reads that fit, each as it was when it last succeeded. */
export function serializeWithinBudget(client: PersistedClient): string {
  let room = BYTE_BUDGET
  const queries = client.clientState.queries
    .map(({ state, ...query }) => {
      const data = isPaged(state.data) ? firstPage(state.data) : state.data
      return { ...query, state: { ...state, data, status: 'success', error: null, fetchFailureReason: null } }
    })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => {
      const size = jsonBytes(query)
      if (size > room) return false
      room -= size
      return true
    })
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } })
}

const RELEASE = app.expo.version

/** Of the reads that another release saved, keeps those that still have the shape which the screens expect. */
function deserializeForRelease(saved: string): PersistedClient {
  const client = JSON.parse(saved) as PersistedClient
  if (client.buster === RELEASE) return client
  const queries = client.clientState.queries.flatMap(({ state, ...query }) => {
    const output: z.ZodType | undefined = routes[query.queryKey[0] as RouteName]?.output
    const schema = output && isPaged(state.data) ? z.looseObject({ pages: z.array(output) }) : output
    const parsed = schema?.safeParse(state.data)
    return parsed?.success ? [{ ...query, state: { ...state, data: parsed.data } }] : []
  })
  return { ...client, buster: RELEASE, clientState: { mutations: [], queries } }
}

// The session saves the account itself, and an older copy here would overwrite it. Reports are too private to save.
const neverSaved: unknown[] = ['getMe', 'listReports', 'getReport', 'listReportSteps']

const isWorthSaving = (query: Pick<Query, 'queryKey' | 'state'>) =>
  query.state.data !== undefined && topicsOf(query).length > 0 && !neverSaved.includes(query.queryKey[0])

/** With no storage, nothing is saved. */
export function savedReadOptions(
  storage: DeviceStorage | undefined,
): PersistQueryClientProviderProps['persistOptions'] {
  return {
    persister: createAsyncStoragePersister({
      storage,
      key: 'reads',
      serialize: serializeWithinBudget,
      deserialize: deserializeForRelease,
    }),
    maxAge: 30 * DAY_MS,
    buster: RELEASE,
    dehydrateOptions: { shouldDehydrateQuery: isWorthSaving },
  }
}
