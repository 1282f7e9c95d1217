import { Refusal } from '@tandem/domain/common/refusal'
import { DAY_MS } from '@tandem/domain/common/values'
import { literal, Op, type Attributes } from 'sequelize'
import { announceChange, userRoom } from '../../lib/live'
import { PartnerWishRow, RejectedPairRow } from '../../models/matching'
import { TandemRow } from '../../models/tandem'
import { requireOwnTandem, tandemSeenBy } from '../partners/find-tandems'
import { checkPairs, seatsOfPair, type Pair } from '../proposals/check-pairs'
import { loadExcludedPairs } from '../proposals/excluded-pairs'
import { closeProposals, openProposalsOf, propose, PROPOSAL_LIFE_MS } from '../proposals/proposals'
import { seatKey, type SeatId } from '../proposals/seat-states'
import { requireSeat } from '../profiles/seats'
import { lockUsers } from '../users/users'

// A wish is stored whatever stands in its way, and is then simply never met. So one across a block, or for a suspended
// learner, looks like one that has no answer yet.

/** Long enough to span a summer. */
export const CARRY_ON_MS = 180 * DAY_MS
/** How long a wish shows as closed after its proposal has lapsed. */
const CLOSED_SHOWN_MS = 14 * DAY_MS

type Wish = Pick<PartnerWishRow, 'userId' | 'language' | 'partnerId' | 'partnerLanguage'>

const noTandemSince = (side: 'A' | 'B') =>
  literal(`NOT EXISTS (SELECT 1 FROM tandems WHERE learner${side}Id = partnerWishes.userId
    AND language${side} = partnerWishes.language AND tandems.createdAt >= partnerWishes.createdAt)`)

/** A wish counts until it expires, or its seat starts a tandem with anyone. */
export function findWishes(where: Partial<Attributes<PartnerWishRow>>, limit?: number): Promise<PartnerWishRow[]> {
  const counts = { expiresAt: { [Op.gt]: Date.now() }, [Op.and]: [noTandemSince('A'), noTandemSince('B')] }
  return PartnerWishRow.findAll({ where: { ...where, ...counts }, order: ['createdAt'], limit })
}

export const pairOfWish = ({ userId, language, partnerId, partnerLanguage }: Wish): Pair => ({
  learnerAId: userId,
  languageA: language,
  learnerBId: partnerId,
  languageB: partnerLanguage,
  origin: 'asked',
})

async function openProposalsFor(seats: SeatId[]) {
  const keys = seats.map(seatKey)
  const proposals = await openProposalsOf(seats.map(({ userId }) => userId))
  return proposals.filter((proposal) => seatsOfPair(proposal).some((seat) => keys.includes(seatKey(seat))))
}

async function wasKeptApart({ userId, partnerId }: Wish): Promise<boolean> {
  const between = { learnerAId: [userId, partnerId], learnerBId: [userId, partnerId] }
  const rejections = await RejectedPairRow.count({ where: between })
  return rejections + (await TandemRow.count({ where: { ...between, endReason: ['report', 'suspension'] } })) > 0
}

async function proposeIfMutual(wish: PartnerWishRow): Promise<void> {
  const { userId, language, partnerId, partnerLanguage } = wish
  const [facing] = await findWishes({
    userId: partnerId,
    language: partnerLanguage,
    partnerId: userId,
    partnerLanguage: language,
    isAnswered: false,
  })
  if (!facing || (await loadExcludedPairs([userId])).get(userId)?.get(partnerId) === 'blocked') return
  const pair = pairOfWish(wish)
  const obstacle = (await checkPairs([pair])).refused[0]?.obstacle
  // Both have asked and could mend these two, so saying nothing would leave them waiting for each other.
  if (obstacle === 'languages' || obstacle === 'mode') throw new Refusal('conflict', 'refusals.matching.noLongerFit')
  if (obstacle) return
  await closeProposals(await openProposalsFor(seatsOfPair(pair)), 'own_partner')
  await propose([{ ...pair, wasKeptApart: await wasKeptApart(wish) }])
  const expiresAt = Date.now() + PROPOSAL_LIFE_MS + CLOSED_SHOWN_MS
  await PartnerWishRow.update({ isAnswered: true, expiresAt }, { where: { id: [wish.id, facing.id] } })
}

/** Drops the seat's wish, and the proposal that came of it. */
export async function withdrawWish({ userId, language }: SeatId): Promise<void> {
  await lockUsers([userId])
  const proposals = await openProposalsFor([{ userId, language }])
  await closeProposals(
    proposals.filter(({ origin }) => origin === 'asked'),
    'withdrawn',
  )
  await PartnerWishRow.destroy({ where: { userId, language } })
  announceChange([userRoom(userId)], 'matching')
}

/** Replaces the seat's wish, and proposes the pair if the partner has asked too. */
export async function wishFor(wish: Wish, { tandemId, lifeMs }: { tandemId?: string; lifeMs: number }): Promise<void> {
  await lockUsers([wish.userId, wish.partnerId])
  const [own, partner] = seatsOfPair(pairOfWish(wish))
  const [proposal] = await openProposalsFor([own])
  if (proposal?.origin === 'asked' && seatsOfPair(proposal).map(seatKey).includes(seatKey(partner))) return
  await withdrawWish(wish)
  await proposeIfMutual(await PartnerWishRow.create({ ...wish, tandemId, expiresAt: Date.now() + lifeMs }))
}

export async function askToCarryOn(userId: string, tandemId: string): Promise<void> {
  const {
    partnerId,
    learning: language,
    teaching: partnerLanguage,
  } = tandemSeenBy(await requireOwnTandem(userId, tandemId), userId)
  await lockUsers([userId, partnerId])
  if ((await requireSeat(userId, language)).tandemId)
    throw new Refusal('conflict', { key: 'refusals.matching.ownTandem', facts: { language } })
  await wishFor({ userId, language, partnerId, partnerLanguage }, { tandemId, lifeMs: CARRY_ON_MS })
}
