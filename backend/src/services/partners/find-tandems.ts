import { Refusal } from '@tandem/domain/common/refusal'
import { whereEitherLearner } from '../../models/pair'
import { TandemRow } from '../../models/tandem'

export function activeTandemsOf(learnerIds: string[]): Promise<TandemRow[]> {
  return TandemRow.findAll({ where: { status: 'active', ...whereEitherLearner(learnerIds) } })
}

export const noSuchTandem = () => new Refusal('not_found', 'refusals.tandems.notFound')

/** Someone else's tandem is refused just like one that does not exist. */
export async function requireOwnTandem(learnerId: string, tandemId: string): Promise<TandemRow> {
  const tandem = await TandemRow.findOne({ where: { id: tandemId, ...whereEitherLearner(learnerId) } })
  if (!tandem) throw noSuchTandem()
  return tandem
}

/** A tandem from one learner's side. */
export function tandemSeenBy(tandem: TandemRow, learnerId: string) {
  const { learnerAId, learnerBId, universityAId, universityBId, languageA, languageB } = tandem
  return learnerId === learnerAId
    ? { partnerId: learnerBId, partnerUniversityId: universityBId, learning: languageA, teaching: languageB }
    : { partnerId: learnerAId, partnerUniversityId: universityAId, learning: languageB, teaching: languageA }
}

export const learnersOf = (tandem: TandemRow) => [
  { id: tandem.learnerAId, universityId: tandem.universityAId, language: tandem.languageA },
  { id: tandem.learnerBId, universityId: tandem.universityBId, language: tandem.languageB },
]

/** Two bilingual learners may share more than one. */
export async function activeTandemsBetween(learnerId: string, partnerId: string): Promise<TandemRow[]> {
  return (await activeTandemsOf([learnerId])).filter(
    (tandem) => tandemSeenBy(tandem, learnerId).partnerId === partnerId,
  )
}
