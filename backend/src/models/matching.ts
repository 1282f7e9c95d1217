import type { Obstacle, Run, RunSummary } from '@tandem/domain/matching/schemas'
import { column, defineTable } from '../lib/database/table'
import { pairColumns } from './pair'

export const RunRow = defineTable('matchingRuns', {
  id: column.id(),
  universityId: column.text(),
  status: column.text<Run['status']>().default('queued'),
  /** The university, until the run has finished. Being unique, it allows each university one such run. */
  unfinishedFor: column.text().nullable(),
  /** True or null. Being unique, it allows one running run in the whole installation. */
  hasLease: column.flag().nullable(),
  leaseEndsAt: column.instant().nullable(),
  /** Also tells the lease's holder from a server that held it before. */
  attempts: column.number().default(0),
  progress: column.number().default(0),
  summary: column.json<RunSummary>().nullable(),
  createdAt: column.createdAt(),
  finishedAt: column.instant().nullable(),
})
export type RunRow = InstanceType<typeof RunRow>

export const ProposalRow = defineTable('proposals', {
  id: column.id(),
  ...pairColumns,
  hasWarning: column.flag(),
  /** Null while open. A closed proposal is kept a while, to tell a late confirmation why not. */
  closedBecause: column.text<Obstacle>().nullable(),
  /** A run that finds the same pair renews this, and leaves `firstProposedAt`. */
  proposedAt: column.createdAt(),
  firstProposedAt: column.createdAt(),
})
export type ProposalRow = InstanceType<typeof ProposalRow>

/** The two seats of each open proposal. The key allows a seat one proposal. */
export const ProposedSeatRow = defineTable('proposedSeats', {
  userId: column.text().key(),
  language: column.text().key(),
  proposalId: column.text(),
})

export const RejectedPairRow = defineTable('rejectedPairs', {
  learnerAId: column.text().key(),
  learnerBId: column.text().key(),
})
