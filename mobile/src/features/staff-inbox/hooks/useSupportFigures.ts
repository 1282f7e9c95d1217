import { MINUTE_MS } from '@tandem/domain/common/values'
import { usePagedRead, useRead } from '@/hooks/useApi'

/** Waits grow, follow-ups fall due and tandems stall with no event to say so. */
export const refetchEveryMinute = { refetchInterval: MINUTE_MS }

export const useSupportFigures = () => useRead('getSupportFigures', {}, refetchEveryMinute)

export const useNeedsAttention = () => usePagedRead('listNeedsAttention', {}, refetchEveryMinute)

export const useThreadsWaiting = () => useSupportFigures().data?.counts.waiting
