import { MINUTE_MS } from '@tandem/domain/common/values'
import { usePagedRead, useRead } from '@/hooks/useApi'

/** Waiting times, due follow-ups and stalled tandems change with time alone, so no event announces them. */
export const refetchEveryMinute = { refetchInterval: MINUTE_MS }

export const useSupportFigures = () => useRead('getSupportFigures', {}, refetchEveryMinute)

export const useNeedsAttention = () => usePagedRead('listNeedsAttention', {}, refetchEveryMinute)

export const useThreadsWaiting = () => useSupportFigures().data?.counts.waiting
