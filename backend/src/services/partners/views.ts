import type { BlockState } from '@tandem/domain/tandems/contract'
import { Op } from 'sequelize'
import { byId } from '../../lib/collections'
import { BlockRow, TandemRow } from '../../models/tandem'
import { UserRow } from '../../models/user'
import { tandemSeenBy } from './find-tandems'

// What a learner may see of another comes from here. A former partner is shown as they were when the tandem ended,
// however it ended: nothing that they do later gets through, and a block cannot be told from any other end.

export function partnerNameIn(tandem: TandemRow, partner: Pick<UserRow, 'id' | 'displayName'>): string {
  return (partner.id === tandem.learnerAId ? tandem.nameAtEndA : tandem.nameAtEndB) ?? partner.displayName
}

/** Gives the function that shows the partner in any of these tandems to one of its learners. */
export async function loadPartners(tandemIds: string[]) {
  const tandems = byId(await TandemRow.findAll({ where: { id: [...new Set(tandemIds)] }, raw: true }))
  const learnerIds = [...tandems.values()].flatMap(({ learnerAId, learnerBId }) => [learnerAId, learnerBId])
  const learners = byId(await UserRow.findAll({ where: { id: [...new Set(learnerIds)] }, raw: true }))
  return (tandemId: string, learnerId: string) => {
    const tandem = tandems.get(tandemId)!
    const partner = learners.get(tandemSeenBy(tandem, learnerId).partnerId)!
    const isDeleted = partner.status === 'deleted'
    return {
      id: partner.id,
      displayName: partnerNameIn(tandem, partner),
      universityId: isDeleted ? null : partner.universityId,
      canBeBlocked: !isDeleted || partner.mailboxHash !== null,
    }
  }
}

/** Gives the function that says whether this learner has blocked a partner. It never tells of the partner's block. */
export async function loadOwnBlocks(learnerId: string) {
  const blocks = await BlockRow.findAll({ where: { blockerId: learnerId }, raw: true })
  const blockedIds = new Set(blocks.map(({ blockedId }) => blockedId))
  return ({ id, canBeBlocked }: { id: string; canBeBlocked: boolean }): BlockState =>
    blockedIds.has(id) ? 'made' : canBeBlocked ? 'possible' : 'needless'
}

/** Everyone across a block from this user, whoever made it. What they publish is left out for this user. */
export async function idsAcrossBlocks(userId: string): Promise<string[]> {
  const where = { [Op.or]: [{ blockerId: userId }, { blockedId: userId }] }
  const blocks = await BlockRow.findAll({ where, raw: true })
  return blocks.map(({ blockerId, blockedId }) => (blockerId === userId ? blockedId : blockerId))
}
