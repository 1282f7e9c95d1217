import { column } from '../lib/database/table'

/** What a proposal and a tandem share. `languageA` is the language that learner A is learning. */
export const pairColumns = {
  learnerAId: column.text(),
  learnerBId: column.text(),
  universityAId: column.text(),
  universityBId: column.text(),
  languageA: column.text(),
  languageB: column.text(),
  score: column.number(),
}
