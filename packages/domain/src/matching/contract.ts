import { z } from 'zod'
import { route } from '../api/declare'
import { Language } from '../common/languages'
import { PageRequest, pageOf } from '../common/paging'
import { Search } from '../common/text'
import { Id, IdList, Instant, Nothing } from '../common/values'
import { ownPartnerRoutes } from './own-partner'
import {
  ActiveTandem,
  Candidate,
  DecisionResult,
  LanguageBalance,
  MatchingCounts,
  Proposal,
  Run,
  SeatDetail,
  SeatDiagnosis,
  UnmatchedSeat,
} from './schemas'

const LanguageFilter = z.object({ language: Language.optional() })
export const MatchingFilter = PageRequest.extend(LanguageFilter.shape)
export type MatchingFilter = z.infer<typeof MatchingFilter>

export const tandemOrders = ['newest', 'quietest'] as const
export const TandemFilter = MatchingFilter.extend({
  search: Search,
  order: z.enum(tandemOrders).default('newest').describe('The quietest has been silent the longest.'),
})
export type TandemFilter = z.infer<typeof TandemFilter>

/** How many proposals one request confirms, unless it asks for all. */
export const DECISION_BATCH = 10

export const ClearProposals = LanguageFilter.extend({
  proposedBy: Instant.optional().describe('Leaves out pairs first proposed later, which the coordinator has not seen.'),
  all: z.boolean().optional().describe('Confirms every one. The server finishes even if the caller goes away.'),
})
export type ClearProposals = z.infer<typeof ClearProposals>

export const ChosenProposals = z.object({
  proposalIds: IdList,
  despiteReport: IdList.optional().describe('Those of them whose `open_report` warning the coordinator has seen.'),
})
export type ChosenProposals = z.infer<typeof ChosenProposals>

const OneSeat = z.object({ learnerId: Id, language: Language })

export const HandPair = OneSeat.extend({
  partnerId: Id,
  partnerLanguage: Language,
  despiteReport: z.boolean().optional().describe('The coordinator has seen the `open_report` warning.'),
})
export type HandPair = z.infer<typeof HandPair>

const read = { method: 'get', access: 'coordinator', topics: ['matching'] } as const
const pairing = {
  method: 'post',
  access: 'coordinator',
  topics: ['matching', 'tandems', 'learners', 'support'],
} as const

export const matchingRoutes = {
  ...ownPartnerRoutes,
  getMyDiagnoses: route({
    ...read,
    summary: 'Why the learner has no partner yet, for each language in which they are waiting',
    path: '/me/diagnoses',
    access: 'activeLearner',
    input: Nothing,
    output: z.object({ items: z.array(SeatDiagnosis) }),
  }),
  startMatchingRun: route({
    summary: "Queue a matching run for the university's learners, or join the one under way",
    method: 'post',
    path: '/matching/runs',
    access: 'coordinator',
    topics: ['matching'],
    input: z.object({
      withFluent: z
        .boolean()
        .optional()
        .describe('The second run: it adds pairs with a fluent speaker, and replaces no proposal.'),
    }),
    output: Run,
  }),
  previewFluentRun: route({
    ...read,
    summary: 'How many pairs a second run, with fluent speakers, would add',
    path: '/matching/runs/fluent-preview',
    input: Nothing,
    output: z.object({ pairs: z.number() }),
  }),
  getLatestRun: route({
    ...read,
    summary: "The university's latest matching run, with its progress or its summary",
    path: '/matching/runs/latest',
    input: Nothing,
    output: z.object({ run: Run.nullable() }),
  }),
  getMatchingCounts: route({
    ...read,
    summary: "Counts of the university's proposals, unmatched seats and waiting learners",
    path: '/matching/counts',
    input: LanguageFilter,
    output: MatchingCounts,
  }),
  listProposals: route({
    ...read,
    summary: "Proposed pairs that include one of the university's learners, best first",
    path: '/matching/proposals',
    input: MatchingFilter,
    output: pageOf(Proposal),
  }),
  confirmProposals: route({
    ...pairing,
    summary: 'Start a tandem for each proposal that still passes the rules, and say why not for the others',
    path: '/matching/proposals/confirm',
    receipt: 'afterwards',
    input: ChosenProposals,
    output: DecisionResult,
  }),
  confirmClearProposals: route({
    ...pairing,
    summary: `Confirm proposals that have no warning: all of them, or else up to ${DECISION_BATCH}`,
    path: '/matching/proposals/confirm-clear',
    receipt: 'afterwards',
    input: ClearProposals,
    output: DecisionResult.extend({ remaining: z.number() }),
  }),
  rejectProposals: route({
    ...pairing,
    summary: 'Reject proposals, so that no run proposes those pairs again',
    path: '/matching/proposals/reject',
    receipt: 'afterwards',
    input: z.object({ proposalIds: IdList }),
    output: DecisionResult,
  }),
  listUnmatched: route({
    ...read,
    summary: "The university's open seats that are in no proposal, longest wait first",
    path: '/matching/unmatched',
    input: MatchingFilter,
    output: pageOf(UnmatchedSeat),
  }),
  getSeat: route({
    ...read,
    summary: 'Where one learner stands in one language',
    path: '/matching/seats/:learnerId/:language',
    input: OneSeat,
    output: SeatDetail,
  }),
  listCandidates: route({
    ...read,
    summary: 'Everyone with whom this seat may be paired by hand, best first',
    path: '/matching/seats/:learnerId/:language/candidates',
    input: PageRequest.extend(OneSeat.shape),
    output: pageOf(Candidate),
  }),
  previewPair: route({
    ...read,
    summary: "This seat's pair with another of the university's learners, or the rule that forbids it",
    path: '/matching/seats/:learnerId/:language/candidates/:partnerId',
    input: OneSeat.extend({ partnerId: Id }),
    output: z.object({ candidate: Candidate.nullable(), refusal: z.string().nullable() }),
  }),
  pairByHand: route({
    ...pairing,
    summary: "Start a tandem for one of the university's learners, whatever the score",
    path: '/matching/pairs',
    input: HandPair,
    output: z.object({ tandemId: Id }),
  }),
  getLanguageBalance: route({
    ...read,
    summary: 'Supply and demand by language, greatest shortage first',
    path: '/matching/languages',
    input: Nothing,
    output: z.object({ items: z.array(LanguageBalance) }),
  }),
  listActiveTandems: route({
    ...read,
    summary: "Active tandems of the university's learners, with their last activity",
    path: '/tandems',
    topics: ['tandems'],
    input: TandemFilter,
    output: pageOf(ActiveTandem),
  }),
}
