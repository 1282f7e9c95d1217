import { MINUTE_MS } from '@tandem/domain/common/values'
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict'

/** "3 hours". Never less than a minute, since seconds would promise too much and go stale on screen. */
export const formatSpan = (ms: number, roundingMethod: 'round' | 'floor' = 'round') =>
  formatDistanceStrict(0, Math.max(ms, MINUTE_MS), { roundingMethod })

/** Rounded down, like the days that advice counts. */
export const formatWait = (since: string) => formatSpan(Date.now() - Date.parse(since), 'floor')
