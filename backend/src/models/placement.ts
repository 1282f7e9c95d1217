import type { Band } from '@tandem/domain/placement/bands'
import { column, defineTable } from '../lib/database/table'

/** A whole copy of an item as it was asked, so that an edit of the bank cannot change an attempt. */
export interface AskedItem {
  band: Band
  prompt: string
  options: string[]
  correctIndex: number
}

/** A learner's latest attempt at the test in one language. */
export const AttemptRow = defineTable('placementAttempts', {
  userId: column.text().key(),
  language: column.text().key(),
  id: column.text(),
  /** Until the test is over there is one more item than choices: the open question. */
  items: column.json<AskedItem[]>(),
  choices: column.json<(number | null)[]>(),
  /** What the attempt before this one asked, which a retake avoids. */
  earlierPrompts: column.json<string[]>(),
})
export type AttemptRow = InstanceType<typeof AttemptRow>
