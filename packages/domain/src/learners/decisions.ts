import { z } from 'zod'
import type { Status } from '../accounts/account'

export const Decision = z.enum(['approve', 'reject', 'suspend', 'reinstate'])
export type Decision = z.infer<typeof Decision>

export const statusOfDecision = {
  approve: 'active',
  reject: 'rejected',
  suspend: 'suspended',
  reinstate: 'active',
} as const

const statusesBefore: Record<Decision, Status[]> = {
  // Approving is also how a rejection is reversed.
  approve: ['pending', 'rejected'],
  reject: ['pending'],
  suspend: ['active'],
  reinstate: ['suspended'],
}

export const appliesTo = (decision: Decision, status: Status): boolean => statusesBefore[decision].includes(status)

export const needsReason = (decision: Decision): boolean => decision === 'reject' || decision === 'suspend'
