import type { CallEndReason, CallStatus, TransportKind } from '@tandem/domain/calls/call'
import { column, defineTable } from '../lib/database/table'

export const CallRow = defineTable('calls', {
  id: column.id(),
  tandemId: column.text(),
  callerId: column.text(),
  calleeId: column.text(),
  status: column.text<CallStatus>().default('ringing'),
  startedAt: column.createdAt(),
  answeredAt: column.instant().nullable(),
  durationSec: column.number().default(0),
  endReason: column.text<CallEndReason>().nullable(),
  carriedMedia: column.flag().default(false),
})
export type CallRow = InstanceType<typeof CallRow>

/** A learner's place in a call that rings or runs. The key allows a learner one call at a time. */
export const CallPartyRow = defineTable('callParties', {
  userId: column.text().key(),
  callId: column.text(),
  /** These three are null for a learner who has not answered yet. */
  deviceId: column.text().nullable(),
  socketId: column.text().nullable(),
  transport: column.text<TransportKind>().nullable(),
  /** When a ringing call becomes missed, or a connected one lost. */
  deadline: column.instant(),
})
export type CallPartyRow = InstanceType<typeof CallPartyRow>
