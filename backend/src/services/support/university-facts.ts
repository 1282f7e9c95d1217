import { mergeEdit, type Edit } from '@tandem/domain/common/edit'
import {
  noFact,
  universityFacts,
  type FactFields,
  type UniversityFact,
  type UniversityFacts,
} from '@tandem/domain/support/university-facts'
import type { Actor } from '../../lib/actor'
import { transaction } from '../../lib/database/transaction'
import { announceChange, coordinatorsRoom } from '../../lib/live'
import { UniversityFactRow } from '../../models/support'
import { UniversityRow } from '../../models/university'

export async function loadUniversityFacts(universityId: string): Promise<UniversityFacts> {
  const rows = await UniversityFactRow.findAll({ where: { universityId } })
  const versionsOf = (fact: UniversityFact) => ({ ...noFact, ...rows.find((row) => row.fact === fact)?.versions })
  return Object.fromEntries(universityFacts.map((fact) => [fact, versionsOf(fact)])) as UniversityFacts
}

export function editUniversityFact(
  { universityId }: Actor,
  fact: UniversityFact,
  edit: Edit<FactFields>,
): Promise<UniversityFacts> {
  return transaction(async () => {
    // A fact has no row to lock until it is first saved.
    await UniversityRow.findByPk(universityId, { lock: true })
    const stored = await UniversityFactRow.findOne({ where: { universityId, fact }, lock: true })
    const versions = mergeEdit<FactFields>({ ...noFact, ...stored?.versions }, edit)
    await (stored ? stored.update({ versions }) : UniversityFactRow.create({ universityId, fact, versions }))
    announceChange([coordinatorsRoom(universityId)], 'savedReplies')
    return loadUniversityFacts(universityId)
  })
}
