import { randomInt } from 'node:crypto'
import { Refusal } from '@tandem/domain/common/refusal'
import { DAY_MS } from '@tandem/domain/common/values'
import { PARTNER_CODE_LENGTH, type PartnerCode } from '@tandem/domain/matching/own-partner'
import { pointsOf } from '@tandem/domain/matching/score'
import { Op } from 'sequelize'
import { announceChange, userRoom } from '../../lib/live'
import { rateLimit } from '../../lib/rate-limit'
import { toInstant } from '../../lib/time'
import { PartnerCodeRow } from '../../models/matching'
import { notify } from '../notifications/notifier'
import { checkPairs, proposalRules } from '../proposals/check-pairs'
import { readSeatStates, type SeatState } from '../proposals/seat-states'
import { lockUsers } from '../users/users'
import { findWishes, pairOfWish, wishFor } from './partner-wishes'

/** No vowels, so that a code spells no word, and nothing that looks like another character. */
const ALPHABET = '23456789BCDFGHJKMNPQRTVWX'
const CODE_LIFE_MS = 14 * DAY_MS
const MOST_REQUESTS = 50

const guesses = rateLimit({ name: 'partner-codes', uses: 10, seconds: 3600, message: 'refusals.tooOften.attempts' })

const findCode = (where: { userId: string } | { code: string }) =>
  PartnerCodeRow.findOne({ where: { ...where, expiresAt: { [Op.gt]: Date.now() } } })

export async function findPartnerCode(userId: string): Promise<PartnerCode | null> {
  const row = await findCode({ userId })
  return row && { code: row.code, expiresAt: toInstant(row.expiresAt) }
}

export async function makePartnerCode(userId: string): Promise<PartnerCode> {
  const code = Array.from({ length: PARTNER_CODE_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('')
  if (await PartnerCodeRow.count({ where: { code } })) return makePartnerCode(userId)
  await lockUsers([userId])
  await PartnerCodeRow.destroy({ where: { userId } })
  const { expiresAt } = await PartnerCodeRow.create({ userId, code, expiresAt: Date.now() + CODE_LIFE_MS })
  announceChange([userRoom(userId)], 'matching')
  return { code, expiresAt: toInstant(expiresAt) }
}

/** The wishes made with this learner's code that could be met now. In each, `a` entered the code and `b` owns it. */
export async function findRequestsTo(partnerId: string) {
  const wishes = await findWishes({ partnerId, tandemId: null, isAnswered: false }, MOST_REQUESTS)
  return (await checkPairs(wishes.map((wish) => ({ ...pairOfWish(wish), wish })))).allowed
}

/** Of the seats that the two could pair, if no block were between them, those that are waiting and then score best. */
async function findBestSeats(userId: string, partnerId: string): Promise<[SeatState, SeatState] | undefined> {
  const [own, theirs] = [await readSeatStates([userId]), await readSeatStates([partnerId])]
  const waiting = (seats: SeatState[]) => seats.filter(({ isWaiting }) => isWaiting).length
  const points = ([a, b]: [SeatState, SeatState]) => pointsOf(a.seat, b.seat)
  return own
    .flatMap((a) => theirs.filter((b) => !proposalRules.asked(a, b)).map((b): [SeatState, SeatState] => [a, b]))
    .sort((one, other) => waiting(other) - waiting(one) || points(other) - points(one))[0]
}

/** A code that is unknown and one whose owner does not fit get the same refusal, and no reply names the owner. */
export async function enterPartnerCode(userId: string, code: string): Promise<void> {
  await guesses.spend(userId)
  const ownerId = (await findCode({ code }))?.userId
  if (ownerId === userId) throw new Refusal('invalid', 'refusals.matching.ownCode', { field: 'code' })
  const seats = ownerId && (await findBestSeats(userId, ownerId))
  if (!seats) throw new Refusal('invalid', 'refusals.matching.codeDoesNotFit', { field: 'code' })

  const wish = { userId, language: seats[0].language, partnerId: ownerId, partnerLanguage: seats[1].language }
  const isRepeat = (await findWishes(wish)).length > 0
  await wishFor(wish, { lifeMs: CODE_LIFE_MS })
  if (!(await findRequestsTo(ownerId)).some(({ a }) => a.userId === userId)) return
  announceChange([userRoom(ownerId)], 'matching')
  if (!isRepeat) await notify(ownerId, 'partner_request', {})
}

export async function answerPartnerRequest(userId: string, requestId: string, agree: boolean): Promise<void> {
  await lockUsers([userId])
  const request = (await findRequestsTo(userId)).find(({ pair }) => pair.wish.id === requestId)
  if (!request) throw new Refusal('not_found', 'refusals.matching.requestGone')
  const { a: friend, b: own, pair } = request
  if (agree) {
    const wish = { userId, language: own.language, partnerId: friend.userId, partnerLanguage: friend.language }
    return wishFor(wish, { lifeMs: CODE_LIFE_MS })
  }
  await pair.wish.update({ isAnswered: true })
  announceChange([userId, friend.userId].map(userRoom), 'matching')
}
