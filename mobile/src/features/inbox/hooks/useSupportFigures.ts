import { MINUTE_MS } from '@tandem/domain/common/values'
import { usePagedRead, useRead } from '@/hooks/useApi'

/** Waits grow, follow-ups fall due and tandems stall with no event to say so. */
export const asTimePasses = { refetchInterval: MINUTE_MS }

export const useSupportFigures = () => useRead('getSupportFigures', {}, asTimePasses)

export const useNeedsAttention = () => usePagedRead('listNeedsAttention', {}, asTimePasses)

export const useThreadsWaiting = () => useSupportFigures().data?.counts.waiting
