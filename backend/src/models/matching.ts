import type { Obstacle, Run, RunSummary } from '@tandem/domain/matching/schemas'
import { column, defineTable } from '../lib/database/table'
import { pairColumns } from './pair'

export const RunRow = defineTable('matchingRuns', {
  id: column.id(),
  universityId: column.text(),
  status: column.text<Run['status']>().default('queued'),
  withFluent: column.flag().default(false),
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

export type ProposalOrigin = 'run' | 'fluent_run' | 'asked'

export const ProposalRow = defineTable('proposals', {
  id: column.id(),
  ...pairColumns,
  origin: column.text<ProposalOrigin>().default('run'),
  hasWarning: column.flag(),
  /** Asked for, although a coordinator has rejected the pair or parted it after a report. */
  wasKeptApart: column.flag().default(false),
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

export const PartnerCodeRow = defineTable('partnerCodes', {
  userId: column.text().key(),
  code: column.text(),
  expiresAt: column.instant(),
})

/** One seat asks for another. Two wishes that face each other become a proposal. */
export const PartnerWishRow = defineTable('partnerWishes', {
  id: column.id(),
  userId: column.text(),
  language: column.text(),
  partnerId: column.text(),
  partnerLanguage: column.text(),
  /** The ended tandem to carry on, in which case the partner is never shown the wish. Null for a code. */
  tandemId: column.text().nullable(),
  /** It has been declined, or has become a proposal. */
  isAnswered: column.flag().default(false),
  createdAt: column.createdAt(),
  expiresAt: column.instant(),
})
export type PartnerWishRow = InstanceType<typeof PartnerWishRow>
