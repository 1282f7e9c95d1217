import { MINUTE_MS } from '@tandem/domain/common/values'
import { useRead } from '@/hooks/useApi'

/** Waits grow and follow-ups fall due with no event to say so. */
export const asTimePasses = { refetchInterval: MINUTE_MS }

export const useSupportFigures = () => useRead('getSupportFigures', {}, asTimePasses)

export const useThreadsWaiting = () => useSupportFigures().data?.counts.waiting
