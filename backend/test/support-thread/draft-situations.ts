import {
  ago,
  endedAt,
  lastWrote,
  learner,
  never,
  paired,
  waiting,
} from '../../../packages/domain/test/learner-contexts'

const withTarget = (context, target) => ({ ...context, targets: [{ ...context.targets[0], ...target }] })
const atLevel = (level, levelSource, tandem = {}) => withTarget(paired({ level, ...tandem }), { level, levelSource })
const suggesting = (...changes) => ({ suggestions: [{ changes, candidates: changes.length }] })

/** Learners' contexts that between them reach every sentence of every draft. */
export const situations = {
  lively: paired({ mode: 'both' }, { goals: ['speaking', 'writing', 'listening', 'reading'] }),
  beginner: atLevel('A0', 'beginner', { mode: 'in_person', partnerLevel: 'C1', ...lastWrote(ago(1), ago(9)) }),
  advanced: atLevel('C1', 'self_assessed', { partnerLevel: 'A1', ...lastWrote(ago(9), ago(1)) }),
  noLevel: atLevel('A0', null, { ...never, sharedHours: 0, sharedTimes: [] }),
  partnerSilent: paired({ ...lastWrote(ago(0), ago(9)), partnerLevel: 'A0', isPartnerLevelSet: false }),
  justMatched: paired({ ...lastWrote(ago(1), null), startedAt: ago(2), ageDays: 2 }),
  quiet: paired({ ...lastWrote(ago(9), ago(9)), lastActivityAt: ago(9) }),
  writesMore: paired({ sent: 40 }),
  writesLess: paired({ received: 40, mode: 'both' }),
  pending: learner({ status: 'pending', interests: [] }, { level: 'A0', levelSource: null }),
  pendingWithoutTest: learner(
    { status: 'pending', mode: 'online' },
    { language: 'it', level: 'A0', levelSource: null },
  ),
  pendingAdvanced: learner({ status: 'pending' }, { level: 'C2' }),
  noSpeakers: withTarget(waiting(20), { level: 'A0', levelSource: 'beginner' }),
  otherLanguages: waiting(3, {
    cause: 'speakers_want_other',
    ...suggesting({ kind: 'add_native_language', language: 'it' }),
  }),
  theirMode: waiting(3, { cause: 'mode', ...suggesting({ kind: 'add_mode', mode: 'in_person' }) }),
  ownMode: { ...waiting(3, { cause: 'mode', ...suggesting({ kind: 'add_mode', mode: 'online' }) }), mode: 'in_person' },
  lowScore: waiting(3, {
    cause: 'low_score',
    ...suggesting(...['morning', 'afternoon', 'evening'].map((part) => ({ kind: 'add_slot', day: 'monday', part }))),
  }),
  fluent: waiting(3, { fluentCandidates: 1 }),
  taken: waiting(3, { cause: 'paired_elsewhere' }),
  awaitingRun: waiting(3, { cause: 'awaiting_run', openCandidates: 2, canPairByHand: true }),
  proposed: waiting(3, { cause: 'awaiting_run', isProposed: true }),
  ended: endedAt(ago(1)),
  lookingAgain: { ...waiting(1), earlierTandems: endedAt(ago(3)).earlierTandems },
  paused: learner({}, { looking: false }),
  rejected: learner({ status: 'rejected' }),
  suspended: learner({ status: 'suspended' }),
}
