import { Op } from 'sequelize'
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

export const whereEitherLearner = (learnerIds: string | string[]) => ({
  [Op.or]: [{ learnerAId: learnerIds }, { learnerBId: learnerIds }],
})

export const whereEitherUniversity = (universityId: string) => ({
  [Op.or]: [{ universityAId: universityId }, { universityBId: universityId }],
})

/** For pairs that were found by id. `whereEitherUniversity` would have SQLite go through all of the university's. */
export const includesUniversity = (universityId: string) => (pair: { universityAId: string; universityBId: string }) =>
  pair.universityAId === universityId || pair.universityBId === universityId
