import type { University } from '@tandem/domain/accounts/account'
import { useEffect } from 'react'
import { create } from 'zustand'
import { usePagedRead } from '@/hooks/useApi'

/** The university picked on Welcome, for the screens that follow it. */
export const useChosenUniversity = create<{ university?: University }>(() => ({}))

/** All of them, so that they can be searched as the user types. */
export function useUniversities() {
  const query = usePagedRead('listUniversities', { limit: 200 })
  const { hasNextPage, isFetching, isError, fetchNextPage } = query
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage()
  }, [hasNextPage, isFetching, isError, fetchNextPage])
  return query
}
