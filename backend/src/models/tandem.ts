import type { Mode } from '@tandem/domain/profiles/traits'
import type { EndReason } from '@tandem/domain/tandems/contract'
import { column, defineTable } from '../lib/database/table'
import { pairColumns } from './pair'

/** A confirmed pair. */
export const TandemRow = defineTable('tandems', {
  id: column.id(),
  ...pairColumns,
  mode: column.text<Mode>(),
  status: column.text<'active' | 'ended'>().default('active'),
  createdAt: column.createdAt(),
  endedAt: column.instant().nullable(),
  endReason: column.text<EndReason>().nullable(),
  endedById: column.text().nullable(),
  endNote: column.text().nullable(),
  /** The name that the former partner goes on seeing, until the account is deleted. */
  nameAtEndA: column.text().nullable(),
  nameAtEndB: column.text().nullable(),
})
export type TandemRow = InstanceType<typeof TandemRow>

export const BlockRow = defineTable('blocks', {
  blockerId: column.text().key(),
  blockedId: column.text().key(),
})
