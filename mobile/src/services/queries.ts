import type { Topic } from '@tandem/domain/api/declare'
import { routes, type RouteInput, type RouteName } from '@tandem/domain/api/routes'
import { Refusal } from '@tandem/domain/common/refusal'
import { DAY_MS } from '@tandem/domain/common/values'
import { QueryClient, type Query } from '@tanstack/react-query'

const RETRIES = 2
const BURST_MS = 60

export const readKey = <Name extends RouteName>(name: Name, input?: RouteInput<Name>) => [name, input ?? {}] as const

export const pagedReadKey = <Name extends RouteName>(name: Name, input?: RouteInput<Name>) =>
  [name, 'pages', input ?? {}] as const

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: DAY_MS,
        retry: (failures, error) => failures < RETRIES && error instanceof Refusal && error.isTemporary,
      },
      // A write fails at once while offline, rather than being sent by surprise later.
      mutations: { networkMode: 'always' },
    },
  })
}

/** What the server now refuses must not linger on screen. */
export const isRefused = ({ error }: { error: Error | null }) => error instanceof Refusal && !error.isTemporary

/** The topics of the route that a query's key starts with. */
export function topicsOf({ queryKey: [name] }: Pick<Query, 'queryKey'>): readonly Topic[] {
  return typeof name === 'string' && name in routes ? routes[name as RouteName].topics : []
}

const awaitingReload = new WeakSet<Query>()

async function reloadSoon(client: QueryClient, query: Query) {
  if (awaitingReload.has(query)) return
  awaitingReload.add(query)
  await new Promise((resolve) => setTimeout(resolve, BURST_MS))
  // A reply under way may predate the change. Cancelling it instead would starve a slow link on a busy day.
  if (query.state.fetchStatus === 'fetching') await query.promise?.catch(() => undefined)
  awaitingReload.delete(query)
  await client.invalidateQueries({ queryKey: query.queryKey, exact: true })
}

/** Reloads the reads that list any of these topics. A burst of calls costs each read one reload. */
export function reloadTopics(client: QueryClient, changed: readonly Topic[]): void {
  for (const query of client.getQueryCache().getAll()) {
    if (topicsOf(query).some((topic) => changed.includes(topic))) void reloadSoon(client, query)
  }
}
