import type { University, UniversityFields } from '@tandem/domain/accounts/account'
import { inBatches } from '../../lib/collections'
import { transaction } from '../../lib/database/transaction'
import { ProposalRow } from '../../models/matching'
import { PAIR_BATCH, recheckProposals, whereOpenAt } from '../proposals/proposals'
import { updateUniversity } from '../universities/universities'

/** A new time zone, or the end of a partnership, may lapse some of the university's proposals. */
export async function editUniversity(id: string, changes: Partial<UniversityFields>): Promise<University> {
  const university = await updateUniversity(id, changes)
  const proposals = await ProposalRow.findAll({ where: whereOpenAt(id) })
  await inBatches(proposals, PAIR_BATCH, (batch) => transaction(() => recheckProposals(batch)))
  return university
}
