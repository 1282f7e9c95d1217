import type { University } from '@tandem/domain/accounts/account'
import { create } from 'zustand'
import { usePagedRead, useAutoLoadPages } from '@/hooks/useApi'

/** The university picked on Welcome, for the screens that follow it. */
export const useChosenUniversity = create<{ university?: University }>(() => ({}))

/** All of them, so that they can be searched as the user types. */
export function useUniversities() {
  const query = usePagedRead('listUniversities', { limit: 200 })
  useAutoLoadPages(query)
  return query
}
