import type { matchingRoutes } from '@tandem/domain/matching/contract'
import type { RouteHandlers } from '../../lib/dispatch'
import { listActiveTandems } from '../../services/matching/active-tandems'
import { languageBalance } from '../../services/matching/balance'
import { getSeat, listCandidates, pairByHand, previewPair } from '../../services/matching/by-hand'
import { confirmClearProposals, confirmProposals, rejectProposals, withMessages } from '../../services/matching/decide'
import { diagnoseLearner } from '../../services/matching/diagnosis'
import { countFluentPairs } from '../../services/matching/fluent-preview'
import { countMatching, listProposals, listUnmatched } from '../../services/matching/lists'
import { getOwnPartner } from '../../services/matching/own-partner'
import { answerPartnerRequest, enterPartnerCode, makePartnerCode } from '../../services/matching/partner-codes'
import { askToCarryOn, withdrawWish } from '../../services/matching/partner-wishes'
import { latestRun, queueRun } from '../../services/matching/runs'

export const matchingHandlers: RouteHandlers<typeof matchingRoutes> = {
  getMyDiagnoses: async ({ actor }) => ({ items: await diagnoseLearner(actor.id) }),
  getOwnPartner: ({ actor }) => getOwnPartner(actor.id),
  makePartnerCode: ({ actor }) => makePartnerCode(actor.id),
  enterPartnerCode: ({ actor, input }) => enterPartnerCode(actor.id, input.code),
  answerPartnerRequest: ({ actor, input }) => answerPartnerRequest(actor.id, input.requestId, input.agree),
  askToCarryOn: ({ actor, input }) => askToCarryOn(actor.id, input.tandemId),
  withdrawPartnerWish: ({ actor, input }) => withdrawWish({ userId: actor.id, language: input.language }),
  startMatchingRun: ({ actor, input }) => queueRun(actor.universityId, input.withFluent),
  previewFluentRun: async ({ actor }) => ({ pairs: await countFluentPairs(actor.universityId) }),
  getLatestRun: async ({ actor }) => ({ run: await latestRun(actor.universityId) }),
  getMatchingCounts: ({ actor, input }) => countMatching(actor, input.language),
  listProposals: ({ actor, input }) => listProposals(actor, input),
  confirmProposals: async ({ actor, input, locale }) => withMessages(locale, await confirmProposals(actor, input)),
  confirmClearProposals: async ({ actor, input, locale }) =>
    withMessages(locale, await confirmClearProposals(actor, input)),
  rejectProposals: async ({ actor, input, locale }) =>
    withMessages(locale, await rejectProposals(actor, input.proposalIds)),
  listUnmatched: ({ actor, input }) => listUnmatched(actor, input),
  getSeat: ({ actor, input }) => getSeat(actor, { userId: input.learnerId, language: input.language }),
  listCandidates: ({ actor, input }) =>
    listCandidates(actor, { userId: input.learnerId, language: input.language }, input),
  previewPair: ({ actor, input, locale }) =>
    previewPair(actor, { userId: input.learnerId, language: input.language }, input.partnerId, locale),
  pairByHand: async ({ actor, input }) => ({ tandemId: await pairByHand(actor, input) }),
  getLanguageBalance: async ({ actor }) => ({ items: await languageBalance(actor.universityId) }),
  listActiveTandems: ({ actor, input }) => listActiveTandems(actor, input),
}
