import type { Topic } from '@tandem/domain/api/declare'
import { routes, type RouteInput, type RouteName, type RouteOutput } from '@tandem/domain/api/routes'
import { readAllPages, type Page } from '@tandem/domain/common/paging'
import { keepPreviousData, useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query'
import { useIsFocused } from 'expo-router'
import { useEffect, useMemo, useState } from 'react'
import { isRefused, pagedReadKey, readKey } from '@/services/queries'
import { api } from '@/services/server'
import { useAction, type ActionOptions } from './useAction'

interface ReadOptions {
  enabled?: boolean
  /** Shows the last result while a new input loads, as for a search. */
  keepPrevious?: boolean
  refetchInterval?: number | false
  staleTime?: number
}

type ReadArguments<Name extends RouteName> =
  Record<string, never> extends RouteInput<Name>
    ? [input?: RouteInput<Name>, options?: ReadOptions]
    : [input: RouteInput<Name>, options?: ReadOptions]

type PagedRouteName = { [Name in RouteName]: RouteOutput<Name> extends Page<unknown> ? Name : never }[RouteName]
type ItemOf<Name extends RouteName> = RouteOutput<Name> extends Page<infer Item> ? Item : never

function call<Name extends RouteName>(name: Name, input: unknown) {
  return (api[name] as (input: unknown) => Promise<unknown>)(input) as Promise<RouteOutput<Name>>
}

// Anyone in the network can change these, and the server does not tell every learner each time.
const unannounced: readonly Topic[] = ['events', 'sheets', 'matching']
const ASK_AGAIN_MS = 15_000

/** A read pauses while its screen is covered, and reloads when the screen comes back into view. */
function useFreshness(name: RouteName) {
  const { access, topics } = routes[name]
  const mustAsk = access !== 'coordinator' && topics.some((topic) => unannounced.includes(topic))
  return { subscribed: useIsFocused(), refetchInterval: mustAsk && ASK_AGAIN_MS }
}

/** One read, reloaded whenever a topic of its route changes. Once the server refuses it, its old data is gone. */
export function useRead<Name extends RouteName>(name: Name, ...[input, options]: ReadArguments<Name>) {
  const { keepPrevious, ...rest } = options ?? {}
  const query = useQuery<RouteOutput<Name>>({
    queryKey: readKey(name, input),
    queryFn: () => call(name, input),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    ...useFreshness(name),
    ...rest,
  })
  return isRefused(query) ? { ...query, data: undefined } : query
}

/** A paged read. `items` holds every page loaded so far. */
export function usePagedRead<Name extends PagedRouteName>(name: Name, ...[input, options]: ReadArguments<Name>) {
  const { keepPrevious, ...rest } = options ?? {}
  const query = useInfiniteQuery({
    queryKey: pagedReadKey(name, input),
    queryFn: ({ pageParam }) => call(name, { ...input, cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => (page as Page<unknown>).nextCursor,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    ...useFreshness(name),
    ...rest,
  })
  const items = useMemo(
    () => query.data?.pages.flatMap((page) => (page as Page<unknown>).items as ItemOf<Name>[]) ?? [],
    [query.data],
  )
  return { ...query, items }
}

/** Every item of a list as it is now, for an action on more than the pages that are shown. */
export const readWholeList = <Name extends PagedRouteName>(name: Name, input: RouteInput<Name>) =>
  readAllPages((page) => call(name, { ...input, ...page }) as Promise<Page<ItemOf<Name>>>)

/** Makes every read that is in view again. */
export function useRefreshScreen() {
  const client = useQueryClient()
  const [refreshing, setRefreshing] = useState(false)
  function refresh() {
    setRefreshing(true)
    void client.refetchQueries({ type: 'active' }).finally(() => setRefreshing(false))
  }
  return { refreshing, refresh }
}

type Pages = Pick<ReturnType<typeof usePagedRead>, 'hasNextPage' | 'isFetching' | 'error'> & {
  items: unknown[]
  fetchNextPage: () => unknown
}

/** Loads page after page for as long as more is wanted. It stops at a failure. */
export function useAutoLoadPages(
  { items, hasNextPage, isFetching, error, fetchNextPage }: Pages,
  wantsMore = true,
): void {
  const isDue = wantsMore && hasNextPage && !isFetching && !error
  useEffect(() => {
    if (isDue) void fetchNextPage()
  }, [isDue, items.length, fetchNextPage])
}

/** The action of calling one route that writes. */
export function useWrite<Name extends RouteName>(
  name: Name,
  options?: ActionOptions<RouteOutput<Name>, RouteInput<Name>>,
) {
  return useAction((input: RouteInput<Name>) => call(name, input), routes[name].topics, options)
}
