import { z } from 'zod'
import type { Status } from '../accounts/account'

export const Decision = z.enum(['approve', 'reject', 'suspend', 'reinstate'])
export type Decision = z.infer<typeof Decision>

const transitions: Record<Decision, Partial<Record<Status, Status>>> = {
  // Approving is also how a rejection is reversed.
  approve: { pending: 'active', rejected: 'active' },
  reject: { pending: 'rejected' },
  suspend: { active: 'suspended' },
  reinstate: { suspended: 'active' },
}

/** The status that a decision leads to, or undefined where it does not apply. */
export const statusAfter = (decision: Decision, status: Status): Status | undefined => transitions[decision][status]

export const needsReason = (decision: Decision): boolean => decision === 'reject' || decision === 'suspend'
