import { Refusal } from '@tandem/domain/common/refusal'
import { Op } from 'sequelize'
import { TandemRow } from '../../models/tandem'

export const withLearner = (learnerIds: string | string[]) => ({
  [Op.or]: [{ learnerAId: learnerIds }, { learnerBId: learnerIds }],
})

export const withLearnerOf = (universityId: string) => ({
  [Op.or]: [{ universityAId: universityId }, { universityBId: universityId }],
})

/** For pairs that were found by id. `withLearnerOf` would have SQLite go through all of the university's. */
export const hasLearnerOf = (universityId: string) => (pair: { universityAId: string; universityBId: string }) =>
  pair.universityAId === universityId || pair.universityBId === universityId

export function activeTandemsOf(learnerIds: string[]): Promise<TandemRow[]> {
  return TandemRow.findAll({ where: { status: 'active', ...withLearner(learnerIds) } })
}

export const noSuchTandem = () => new Refusal('not_found', 'This tandem was not found.')

/** Someone else's tandem is refused just like one that does not exist. */
export async function requireOwnTandem(learnerId: string, tandemId: string): Promise<TandemRow> {
  const tandem = await TandemRow.findOne({ where: { id: tandemId, ...withLearner(learnerId) } })
  if (!tandem) throw noSuchTandem()
  return tandem
}

/** A tandem from one learner's side. */
export function partsOf(tandem: TandemRow, learnerId: string) {
  const { learnerAId, learnerBId, universityAId, universityBId, languageA, languageB } = tandem
  return learnerId === learnerAId
    ? { partnerId: learnerBId, partnerUniversityId: universityBId, learning: languageA, teaching: languageB }
    : { partnerId: learnerAId, partnerUniversityId: universityAId, learning: languageB, teaching: languageA }
}

export const learnersOf = (tandem: TandemRow) => [
  { id: tandem.learnerAId, universityId: tandem.universityAId, language: tandem.languageA },
  { id: tandem.learnerBId, universityId: tandem.universityBId, language: tandem.languageB },
]
