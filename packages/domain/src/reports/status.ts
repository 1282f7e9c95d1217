import { z } from 'zod'

export const ReportStatus = z.enum(['open', 'in_review', 'escalated', 'resolved'])
export type ReportStatus = z.infer<typeof ReportStatus>

/** One university's share in a report. A report across two universities has two. */
export interface ReportHandling {
  isReviewed: boolean
  isResolved: boolean
}

function statusOf(shares: ReportHandling[], isResolved: boolean): ReportStatus {
  if (isResolved) return 'resolved'
  if (shares.length > 1) return 'escalated'
  return shares.some(({ isReviewed }) => isReviewed) ? 'in_review' : 'open'
}

/** A report stays open for each university until that one resolves it. */
export const statusForUniversity = (own: ReportHandling, shares: ReportHandling[]) => statusOf(shares, own.isResolved)

export function statusForReporter(shares: ReportHandling[]): ReportStatus {
  const isResolved = shares.every((share) => share.isResolved)
  return statusOf(shares, isResolved)
}
