import type { AnyPhrase } from '@tandem/i18n/phrase'
import type { PrivateCause, PrivateFindings, UnmatchedCause } from '../../matching/diagnosis'
import type { SeatDiagnosis } from '../../matching/schemas'
import type { ProfileChange, Suggestion } from '../../matching/suggestions'
import { thresholds } from '../tandem-problem'
import type { SeatStory } from './seat-story'
import type { Advice, Paragraph } from './wording'

// The draft for a learner who is waiting for a partner.

/**
 * For each cause: the reason for the coordinator, and the same for the learner. The learner's is about the speakers
 * whom "we could offer", which stays true, and reads the same, when another is kept from them.
 */
const explanations: Record<UnmatchedCause, (seat: SeatStory, diagnosis: SeatDiagnosis) => [AnyPhrase, AnyPhrase]> = {
  no_speakers: ({ say }) => [say('advice.cause.no_speakers'), say('matchingDrafts.cause.no_speakers')],
  speakers_want_other: ({ say, context: { nativeLanguages: spoken } }, { speakers, speakersWant }) => [
    say('advice.cause.otherLanguages', { count: speakers, spoken, wanted: speakersWant }),
    say('matchingDrafts.cause.otherLanguages', { spoken }),
  ],
  mode: ({ say, context }, { reciprocal }) => [
    say('advice.cause.mode', { count: reciprocal }),
    say(context.mode === 'in_person' ? 'matchingDrafts.cause.ownMode' : 'matchingDrafts.cause.mode'),
  ],
  low_score: ({ say }, { reachable }) => [
    say('advice.cause.low_score', { count: reachable }),
    say('matchingDrafts.cause.low_score'),
  ],
  paired_elsewhere: ({ say }, { candidates }) => [
    say('advice.cause.paired_elsewhere', { count: candidates }),
    say('matchingDrafts.cause.paired_elsewhere'),
  ],
  awaiting_run: ({ say }, { isProposed, openCandidates: count }) =>
    isProposed
      ? [say('advice.cause.proposed'), say('matchingDrafts.cause.proposed')]
      : [say('advice.cause.awaiting_run', { count }), say('matchingDrafts.cause.awaiting_run', { count })],
}

/** For the coordinator only. */
function privateReason({ say }: SeatStory, cause: PrivateCause): AnyPhrase {
  return cause.kind === 'awaiting_approval'
    ? say('advice.privateCause.awaiting_approval', { applicant: cause.applicant.displayName })
    : say(`advice.privateCause.${cause.kind}`)
}

function nameOfChange(change: ProfileChange): AnyPhrase {
  if (change.kind === 'add_slot') return { key: `matchingDrafts.change.${change.part}`, facts: change }
  if (change.kind === 'add_native_language') return { key: 'matchingDrafts.change.native', facts: change }
  if (change.kind === 'add_fluent_language') return { key: 'matchingDrafts.change.add_fluent_language', facts: change }
  if (change.kind === 'accept_fluent') return { key: 'matchingDrafts.change.accept_fluent' }
  return { key: `matchingDrafts.change.${change.mode}` }
}

const factsOf = ({ changes, candidates }: Suggestion) => ({ changes: changes.map(nameOfChange), count: candidates })

function nextStep({ say }: SeatStory, { cause, fluentCandidates, suggestions: [best] }: SeatDiagnosis): Paragraph[] {
  if (cause === 'awaiting_run')
    return [[say('matchingDrafts.wait.nothingToChange')], [say('matchingDrafts.wait.timesQuestion')]]
  if (fluentCandidates) return [[say('matchingDrafts.wait.fluent')], [say('matchingDrafts.wait.timesQuestion')]]
  if (!best) return [[say('matchingDrafts.wait.invite')], [say('matchingDrafts.wait.keepWaitingQuestion')]]
  const added = best.changes.find((change) => change.kind === 'add_native_language')?.language
  return [
    [say('matchingDrafts.wait.changes', factsOf(best))],
    [added ? say('matchingDrafts.wait.nativeQuestion', { added }) : say('matchingDrafts.wait.changesQuestion')],
  ]
}

export function adviceOnOpenSeat(seat: SeatStory): Advice | undefined {
  const { say, target } = seat
  const { diagnosis, daysWaiting: count } = target
  if (!diagnosis || count === null) return undefined
  const [reason, explanation] = explanations[diagnosis.cause](seat, diagnosis)
  const { cause, isProposed, privateCause, canPairByHand }: SeatDiagnosis & Partial<PrivateFindings> = diagnosis
  return {
    kind: 'no_partner',
    variant: cause,
    step: canPairByHand && !isProposed ? 'pair_by_hand' : undefined,
    reason: [
      say('advice.reason.waiting', { count }),
      privateCause ? privateReason(seat, privateCause) : reason,
      canPairByHand && cause !== 'awaiting_run' && say('advice.reason.canPairByHand'),
      ...diagnosis.suggestions.map((one): AnyPhrase => ({ key: 'advice.reason.suggestion', facts: factsOf(one) })),
    ],
    paragraphs: [
      [
        count >= thresholds.unmatchedDays
          ? say('matchingDrafts.wait.long', { count })
          : say('matchingDrafts.wait.looking'),
        explanation,
        say('matchingDrafts.wait.noDate'),
      ],
      ...nextStep(seat, diagnosis),
    ],
  }
}
