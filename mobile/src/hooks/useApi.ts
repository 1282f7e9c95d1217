import { routes, type RouteInput, type RouteName, type RouteOutput } from '@tandem/domain/api/routes'
import type { Page } from '@tandem/domain/common/paging'
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query'
import { useEffect, useMemo } from 'react'
import { pagedReadKey, readKey } from '@/services/queries'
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

/** One read, reloaded whenever a topic of its route changes. */
export function useRead<Name extends RouteName>(name: Name, ...[input, options]: ReadArguments<Name>) {
  const { keepPrevious, ...rest } = options ?? {}
  return useQuery<RouteOutput<Name>>({
    queryKey: readKey(name, input),
    queryFn: () => call(name, input),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    ...rest,
  })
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
    ...rest,
  })
  const items = useMemo(
    () => query.data?.pages.flatMap((page) => (page as Page<unknown>).items as ItemOf<Name>[]) ?? [],
    [query.data],
  )
  return { ...query, items }
}

type Pages = Pick<ReturnType<typeof usePagedRead>, 'hasNextPage' | 'isFetching' | 'error'> & {
  items: unknown[]
  fetchNextPage: () => unknown
}

/** Loads page after page for as long as more is wanted. It stops at a failure. */
export function useReadOn({ items, hasNextPage, isFetching, error, fetchNextPage }: Pages, wantsMore = true): void {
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
