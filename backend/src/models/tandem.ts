import type { Mode } from '@tandem/domain/profiles/traits'
import type { EndReason } from '@tandem/domain/tandems/contract'
import { column, defineTable } from '../lib/database/table'

/** A confirmed pair. `languageA` is the language that learner A is learning. */
export const TandemRow = defineTable('tandems', {
  id: column.id(),
  learnerAId: column.text(),
  learnerBId: column.text(),
  universityAId: column.text(),
  universityBId: column.text(),
  languageA: column.text(),
  languageB: column.text(),
  mode: column.text<Mode>(),
  score: column.number(),
  status: column.text<'active' | 'ended'>().default('active'),
  createdAt: column.createdAt(),
  endedAt: column.instant().nullable(),
  endReason: column.text<EndReason>().nullable(),
  endedById: column.text().nullable(),
  endNote: column.text().nullable(),
})
export type TandemRow = InstanceType<typeof TandemRow>

export const BlockRow = defineTable('blocks', {
  blockerId: column.text().key(),
  blockedId: column.text().key(),
})
