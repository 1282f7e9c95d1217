import type { FormerPartner, OwnPartner, PartnerRequest, PartnerWish } from '@tandem/domain/matching/own-partner'
import { canTeach } from '@tandem/domain/matching/rules'
import { whereEitherLearner } from '../../models/pair'
import { ReportRow } from '../../models/report'
import { TandemRow } from '../../models/tandem'
import { tandemSeenBy } from '../partners/find-tandems'
import { loadOwnBlocks, loadPartners } from '../partners/views'
import { seatsOfPair } from '../proposals/check-pairs'
import { openProposalsOf } from '../proposals/proposals'
import { seatKey } from '../proposals/seat-states'
import { loadNames } from '../users/users'
import { findPartnerCode, findRequestsTo } from './partner-codes'
import { CARRY_ON_MS, findWishes } from './partner-wishes'

async function listRequests(userId: string): Promise<PartnerRequest[]> {
  const requests = await findRequestsTo(userId)
  const names = await loadNames(requests.map(({ a }) => a.userId))
  return requests.map(({ pair, a: friend, b: own }) => ({
    ...names.get(friend.userId)!,
    id: pair.wish.id,
    language: own.language,
    teaching: friend.language,
    isFluent: !canTeach(friend.seat, own.seat),
  }))
}

async function listWishes(userId: string): Promise<PartnerWish[]> {
  const wishes = await findWishes({ userId })
  if (wishes.length === 0) return []
  const asked = (await openProposalsOf([userId])).filter(({ origin }) => origin === 'asked')
  const proposed = asked.flatMap(seatsOfPair).map(seatKey)
  const names = await loadNames(wishes.map(({ partnerId }) => partnerId))
  const partnerIn = await loadPartners(wishes.flatMap(({ tandemId }) => tandemId ?? []))
  return wishes.map((wish): PartnerWish => {
    const { language, partnerId, tandemId, isAnswered } = wish
    const partnerName = (tandemId ? partnerIn(tandemId, userId) : names.get(partnerId)!).displayName
    if (proposed.includes(seatKey(wish))) return { language, state: 'agreed', partnerName }
    if (tandemId && !isAnswered) return { language, state: 'carry_on', partnerName }
    return { language, state: isAnswered ? 'closed' : 'code_entered', partnerName: null }
  })
}

/**
 * The partner of the last tandem in each language, if it ended lately. Only what the learner knows already leaves one
 * out: their own block or report, and a deleted account. So the offer is the same however the tandem ended.
 */
async function listFormerPartners(userId: string): Promise<FormerPartner[]> {
  const tandems = await TandemRow.findAll({ where: whereEitherLearner(userId), order: ['createdAt'] })
  const lastByLanguage = new Map(tandems.map((tandem) => [tandemSeenBy(tandem, userId).learning, tandem]))
  const recent = [...lastByLanguage].filter(([, { endedAt }]) => endedAt && Date.now() - endedAt < CARRY_ON_MS)
  if (recent.length === 0) return []
  const partnerIn = await loadPartners(recent.map(([, { id }]) => id))
  const blockOf = await loadOwnBlocks(userId)
  const reports = await ReportRow.findAll({ where: { reporterId: userId }, attributes: ['reportedId'] })
  return recent.flatMap(([language, { id: tandemId }]) => {
    const partner = partnerIn(tandemId, userId)
    const isUnwanted = blockOf(partner) === 'made' || reports.some(({ reportedId }) => reportedId === partner.id)
    return isUnwanted || !partner.universityId ? [] : { language, tandemId, displayName: partner.displayName }
  })
}

export async function getOwnPartner(userId: string): Promise<OwnPartner> {
  return {
    code: await findPartnerCode(userId),
    requests: await listRequests(userId),
    wishes: await listWishes(userId),
    formerPartners: await listFormerPartners(userId),
  }
}
