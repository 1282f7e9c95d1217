import { routes, type RouteInput, type RouteName, type RouteOutput } from '@tandem/domain/api/routes'
import type { Page } from '@tandem/domain/common/paging'
import { keepPreviousData, useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query'
import { useEffect, useMemo } from 'react'
import { pagedReadKey, readKey, reloadTopics } from '@/services/queries'
import { api } from '@/services/server'
import { showError } from '@/stores/toast'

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

interface WriteOptions<Name extends RouteName> {
  onSuccess?: (output: RouteOutput<Name>, input: RouteInput<Name>) => unknown
  /** Replaces the toast that shows the server's message. */
  onError?: (error: Error) => unknown
}

/** A write, which reloads the reads that share its route's topics. */
export function useWrite<Name extends RouteName>(name: Name, { onSuccess, onError }: WriteOptions<Name> = {}) {
  const client = useQueryClient()
  return useMutation<RouteOutput<Name>, Error, RouteInput<Name>>({
    mutationFn: (input) => call(name, input),
    onSuccess: (output, input) => onSuccess?.(output, input),
    onError: (error) => (onError ?? showError)(error),
    // Also after a refusal, which often means that the screen was out of date.
    onSettled: () => reloadTopics(client, routes[name].topics),
  })
}
