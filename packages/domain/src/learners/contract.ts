import { z } from 'zod'
import { Account, Status } from '../accounts/account'
import { route } from '../api/declare'
import { fault } from '../common/faults'
import { Language } from '../common/languages'
import { PageRequest, pageOf, QueryFlag } from '../common/paging'
import { optionalText, Search } from '../common/text'
import { Done, Id, IdList, Nothing } from '../common/values'
import { Profile } from '../profiles/profile'
import { Decision, needsReason } from './decisions'

const ConductFlags = z.object({
  openReports: z.number().describe('Reports by or about the learner that the university has not resolved.'),
  resolvedReports: z.number().describe('Those that it has resolved.'),
  earlierReports: z.number().describe('Reports about other accounts of the same mailbox, whatever their +tag.'),
  suspendedBefore: z.boolean().describe('Another account of the mailbox is suspended, or was when it was deleted.'),
  blockedBefore: z.boolean().describe('A partner has blocked another account of the mailbox.'),
})
export type ConductFlags = z.infer<typeof ConductFlags>

/** The gravest thing that happened to the mailbox's other accounts. Such a learner is not approved along with others. */
export function earlierConductFlagOf({ suspendedBefore, earlierReports, blockedBefore }: ConductFlags) {
  if (suspendedBefore) return 'suspended'
  if (earlierReports > 0) return 'reported'
  return blockedBefore ? 'blocked' : undefined
}

/** A learner as their own university's coordinators see them. */
export const Learner = Account.omit({
  role: true,
  university: true,
  locale: true,
  preferredName: true,
  pendingEmail: true,
}).extend({
  profile: Profile,
  ...ConductFlags.shape,
})
export type Learner = z.infer<typeof Learner>

export const LearnerFilter = PageRequest.extend({
  search: Search,
  status: Status.exclude(['deleted']).optional(),
  language: Language.optional().describe('A language that the learner is learning.'),
  unmatched: QueryFlag.optional().describe('Only learners with an open seat.'),
})
export type LearnerFilter = z.infer<typeof LearnerFilter>

export const REASON_LIMIT = 500

export const LearnerDecision = z
  .object({
    learnerIds: IdList,
    decision: Decision,
    seenStatus: Status.optional().describe(
      'Learners who no longer have it are skipped. For approving several it is pending unless given.',
    ),
    reason: optionalText('reason', REASON_LIMIT).default(''),
  })
  .refine(({ decision, reason }) => reason !== '' || !needsReason(decision), {
    path: ['reason'],
    message: fault('rules.decisions.reasonForLearner'),
  })
export type LearnerDecision = z.infer<typeof LearnerDecision>

const OneLearner = z.object({ learnerId: Id })
const Changed = z.object({ changed: z.number().describe('How many it applied to.') })

export const learnerRoutes = {
  getLearnerCounts: route({
    summary: "Counts of the university's learners",
    method: 'get',
    path: '/learner-counts',
    access: 'coordinator',
    topics: ['learners'],
    input: Nothing,
    output: z.object({
      pending: z.number(),
      active: z.number(),
      rejected: z.number(),
      suspended: z.number(),
      unmatched: z.number(),
    }),
  }),
  listLearners: route({
    summary: "The university's learners, by name",
    method: 'get',
    path: '/learners',
    access: 'coordinator',
    topics: ['learners'],
    input: LearnerFilter,
    output: pageOf(Learner),
  }),
  getLearner: route({
    summary: 'One learner',
    method: 'get',
    path: '/learners/:learnerId',
    access: 'coordinator',
    topics: ['learners'],
    input: OneLearner,
    output: Learner,
  }),
  decideOnLearners: route({
    summary: 'Approve, reject, suspend or reinstate learners; those it does not apply to are skipped',
    method: 'post',
    path: '/learners/decisions',
    access: 'coordinator',
    topics: ['learners', 'matching', 'tandems', 'support'],
    input: LearnerDecision,
    output: Changed,
  }),
  setLearnersLooking: route({
    summary: 'Pause or resume the search for a partner, in one language or all',
    method: 'post',
    path: '/learners/looking',
    access: 'coordinator',
    topics: ['learners', 'matching', 'support'],
    input: z.object({ learnerIds: IdList, looking: z.boolean(), language: Language.optional() }),
    output: Done,
  }),
  removeApplication: route({
    summary: 'Remove a rejected application, which frees its address',
    method: 'delete',
    path: '/learners/:learnerId',
    access: 'coordinator',
    topics: ['learners', 'support'],
    input: OneLearner,
    output: Done,
  }),
}
