import type { Page, PageRequest } from '@tandem/domain/common/paging'
import { Refusal } from '@tandem/domain/common/refusal'
import type { HandPair } from '@tandem/domain/matching/contract'
import { canTeach } from '@tandem/domain/matching/rules'
import type { Candidate, ReplacedProposal, SeatDetail } from '@tandem/domain/matching/schemas'
import { pointsOf } from '@tandem/domain/matching/score'
import type { Locale } from '@tandem/i18n/locales'
import { say } from '@tandem/i18n/server'
import type { Actor } from '../../lib/actor'
import { byId } from '../../lib/collections'
import { positionOf, toPage } from '../../lib/database/paging'
import { transaction } from '../../lib/database/transaction'
import { ProposalRow } from '../../models/matching'
import { requireOwnLearner } from '../learners/directory'
import { checkPairs, learnerIdsOf, obstacleByHand, seatsOfPair, tandemColumns } from '../proposals/check-pairs'
import { loadExcludedPairs, type ExclusionReason } from '../proposals/excluded-pairs'
import { readSeatStates, seatKey, type SeatId, type SeatState } from '../proposals/seat-states'
import { startTandems } from '../tandems/start'
import { lockUsers } from '../users/users'
import { diagnoseSeats } from './diagnosis'
import { currentNetwork } from './network-cache'
import { loadReportedLearners } from './reported-learners'
import { loadMatchingViews } from './views'

async function requireOwnSeat(coordinator: Actor, { userId, language }: SeatId): Promise<SeatState> {
  await requireOwnLearner(coordinator, userId)
  const state = (await readSeatStates([userId])).find((seat) => seat.language === language)
  if (!state) throw new Refusal('not_found', { key: 'refusals.matching.notLearning', facts: { language } })
  return state
}

/** Adds a view of the proposal that pairing each of these seats by hand would replace. */
async function loadViewsWithProposals(coordinator: Actor, states: SeatState[]) {
  const proposals = await ProposalRow.findAll({ where: { id: states.flatMap(({ proposalId }) => proposalId ?? []) } })
  const views = await loadMatchingViews(coordinator, [
    ...states.map(({ userId }) => userId),
    ...learnerIdsOf(proposals),
  ])
  const proposalById = byId(proposals)

  function givesUp({ userId, proposalId }: SeatState): ReplacedProposal | null {
    const proposal = proposalId && proposalById.get(proposalId)
    if (!proposal) return null
    const members = seatsOfPair(proposal).map(views.member)
    const partner = members.find(({ id }) => id !== userId)!
    return { score: proposal.score, partnerName: members.some(({ isOwn }) => isOwn) ? partner.displayName : null }
  }
  return { ...views, givesUp }
}

export async function getSeat(coordinator: Actor, seat: SeatId): Promise<SeatDetail> {
  const state = await requireOwnSeat(coordinator, seat)
  const views = await loadViewsWithProposals(coordinator, [state])
  const [diagnosis = null] = await diagnoseSeats([seat])
  const { isActive, hasTandem } = state
  return { learner: views.holder(state), isActive, hasTandem, diagnosis, givesUp: views.givesUp(state) }
}

type Rank = [points: number, key: string]
const compareRanks = ([pointsA, keyA]: Rank, [pointsB, keyB]: Rank) =>
  pointsB - pointsA || Number(keyA > keyB) - Number(keyA < keyB)

export async function listCandidates(coordinator: Actor, seat: SeatId, request: PageRequest): Promise<Page<Candidate>> {
  const own = await requireOwnSeat(coordinator, seat)
  const exclusions = (await loadExcludedPairs([own.userId])).get(own.userId)
  const after = request.cursor ? (positionOf(request.cursor, 2) as Rank) : undefined
  const ranked = (await currentNetwork())
    .reciprocalTo(own)
    .flatMap(({ waiting }) => [...waiting])
    .filter((other) => !obstacleByHand(own, other, exclusions?.get(other.userId)))
    .map((other) => ({ other, rank: [pointsOf(own.seat, other.seat), seatKey(other)] as Rank }))
    .filter(({ rank }) => !after || compareRanks(rank, after) > 0)
    .sort((a, b) => compareRanks(a.rank, b.rank))
  const page = toPage(ranked, request.limit, ({ rank }) => rank)

  const others = page.items.map(({ other }) => other)
  return { ...page, items: await toCandidates(coordinator, own, others, exclusions) }
}

/** Of the partner's languages that the learner can teach, this tries the best one in which the partner is waiting. */
export async function previewPair(coordinator: Actor, seat: SeatId, partnerId: string, locale: Locale) {
  const own = await requireOwnSeat(coordinator, seat)
  await requireOwnLearner(coordinator, partnerId)
  const exclusions = (await loadExcludedPairs([own.userId])).get(own.userId)
  const [other] = (await readSeatStates([partnerId]))
    .filter((state) => canTeach(own.seat, state.seat))
    .sort((a, b) => +b.isWaiting - +a.isWaiting || pointsOf(own.seat, b.seat) - pointsOf(own.seat, a.seat))
  const obstacle = other && obstacleByHand(own, other, exclusions?.get(partnerId))
  if (!other || obstacle)
    return { candidate: null, refusal: say(locale, { key: `refusals.obstacles.${obstacle ?? 'languages'}` }) }
  const [candidate] = await toCandidates(coordinator, own, [other], exclusions)
  return { candidate: candidate!, refusal: null }
}

async function toCandidates(
  coordinator: Actor,
  own: SeatState,
  others: SeatState[],
  exclusions?: Map<string, ExclusionReason>,
) {
  const views = await loadViewsWithProposals(coordinator, [own, ...others])
  return others.map((other): Candidate => {
    const isProposed = own.proposalId !== null && own.proposalId === other.proposalId
    const exclusion = exclusions?.get(other.userId)
    return {
      ...views.fit(own, other),
      partner: views.holder(other),
      isProposed,
      givesUp: isProposed ? null : views.givesUp(other),
      history: exclusion === 'rejected' || exclusion === 'ended' ? exclusion : null,
    }
  })
}

/** Starts a tandem, and gives its id. Any other proposal for its seats lapses. */
export function pairByHand(coordinator: Actor, chosen: HandPair): Promise<string> {
  const { learnerId, language, partnerId, partnerLanguage, despiteReport = false } = chosen
  return transaction(async () => {
    await requireOwnLearner(coordinator, learnerId)
    await lockUsers([learnerId, partnerId])
    const pair = { learnerAId: learnerId, languageA: language, learnerBId: partnerId, languageB: partnerLanguage }
    const { allowed, refused } = await checkPairs([pair], obstacleByHand)
    if (refused[0]) throw new Refusal('conflict', `refusals.obstacles.${refused[0].obstacle}`)
    const { a, b } = allowed[0]!
    const obstacle = (await loadReportedLearners(coordinator)).obstacleTo([a, b], despiteReport)
    if (obstacle) {
      throw new Refusal(
        'conflict',
        `refusals.obstacles.${obstacle}`,
        obstacle === 'open_report' ? { field: 'despiteReport' } : {},
      )
    }
    const [tandem] = await startTandems(allowed.map(tandemColumns))
    return tandem!.id
  })
}
