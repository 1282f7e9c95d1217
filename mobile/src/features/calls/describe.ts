import type { CallSession } from '@tandem/domain/calls/call'
import { i18n } from '@/i18n'

/** "12:05" */
export const formatCallTimer = (seconds: number) =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`

/** "40 s" or "12 min" */
const formatDuration = (seconds: number) =>
  seconds < 60
    ? i18n.t('calls.seconds', { count: seconds })
    : i18n.t('calls.minutes', { count: Math.round(seconds / 60) })

/** "Call, 12 min", "Missed call" and the like. */
export function describeCall({ status, direction, durationSec, endReason }: CallSession): string {
  if (durationSec > 0) return i18n.t('calls.record.lasted', { duration: formatDuration(durationSec) })
  if (status === 'missed') return i18n.t(`calls.record.missed.${direction}`)
  if (status !== 'ended') return i18n.t('calls.record.underWay')
  return i18n.t(endReason === 'declined' ? 'calls.record.declined' : 'calls.record.ended')
}
