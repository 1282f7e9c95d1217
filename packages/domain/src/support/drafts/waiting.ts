import { languageName } from '../../common/languages'
import type { SeatDiagnosis } from '../../matching/schemas'
import type { PrivateCause, PrivateFindings, UnmatchedCause } from '../../matching/diagnosis'
import type { ProfileChange, Suggestion } from '../../matching/suggestions'
import { hasPlacementTest } from '../../placement/bands'
import type { OwnContext, TargetContext } from '../context'
import { daysSince, thresholds } from '../tandem-problem'
import { allOf, anyOf, capitalised, counted, daysAgo, paragraph, type Advice } from './wording'

const namesOf = (languages: readonly string[]) => languages.map(languageName)

export function adviceOnApproval(context: OwnContext): Advice | undefined {
  if (context.status !== 'pending') return undefined
  const unplaced = context.targets.filter(({ levelSource }) => !levelSource).map(({ language }) => language)
  const languages = allOf(namesOf(context.targets.map(({ language }) => language)))
  return {
    kind: 'awaiting_approval',
    title: 'Awaiting approval',
    reason: `Signed up ${daysAgo(context.daysWaiting ?? 0)} and cannot be matched until approved.`,
    paragraphs: [
      `Thank you for signing up to learn ${languages}! We check each application first, and the app will tell you when we have decided.`,
      paragraph(
        unplaced.length > 0
          ? `While you wait, please ${unplaced.every(hasPlacementTest) ? 'take the placement test' : 'set your level'} in ${allOf(namesOf(unplaced))}, and tick every time when you could meet.`
          : 'While you wait, check that your profile shows every time when you could meet.',
        'More free times make it easier to find you a partner.',
      ),
      'Is there anything you would like me to know about the partner you hope for?',
    ],
  }
}

interface Wait {
  language: string
  spoken: string
  inPersonOnly: boolean
  diagnosis: SeatDiagnosis
}

/**
 * For each cause: the reason for the coordinator, and the same for the learner. The learner's is about the speakers
 * whom "we could offer", which stays true, and reads the same, when another is kept from them.
 */
const explanations: Record<UnmatchedCause, (wait: Wait) => [string, string]> = {
  no_speakers: ({ language }) => [
    `No approved learner within reach speaks ${language}.`,
    `At the moment, we have no native speaker of ${language} to offer you.`,
  ],
  speakers_want_other: ({ language, spoken, diagnosis: { speakers, speakersWant } }) => [
    `${counted(speakers, `${language} speaker`)}, not learning ${spoken}. Most wanted: ${allOf(namesOf(speakersWant))}.`,
    `At the moment, the ${language} speakers we could offer you are not learning ${spoken}.`,
  ],
  mode: ({ language, inPersonOnly, diagnosis }) => [
    `${counted(diagnosis.reciprocal, 'learner')} with the right languages, but no way of meeting in common.`,
    inPersonOnly
      ? `You chose to meet in person, and at the moment we have no ${language} partner for you who can meet on your campus.`
      : `At the moment, the ${language} partners we could offer you only want to meet in person, on their own campus.`,
  ],
  low_score: ({ language, diagnosis }) => [
    `${counted(diagnosis.reachable, 'learner')} with the right languages and a way to meet, but too low a score.`,
    `At the moment, the ${language} partners we could offer you have too little free time in common with you.`,
  ],
  paired_elsewhere: ({ language, diagnosis }) => [
    `${counted(diagnosis.candidates, 'candidate')}, but paired or proposed elsewhere, or not looking.`,
    `At the moment, the ${language} speakers who would suit you are not free for a new tandem.`,
  ],
  awaiting_run: ({ language, diagnosis: { isProposed, openCandidates } }) =>
    isProposed
      ? [
          'A partner is proposed: confirm or reject the pair under Matching.',
          'The good news is that we have found a possible partner. The match still has to be confirmed.',
        ]
      : [
          `${counted(openCandidates, 'free candidate')}: run matching, or pair by hand.`,
          `The good news is that your profile fits ${counted(openCandidates, `${language} speaker`)}, so I will look at this in the next round of matching.`,
        ],
}

const keptApartBy = {
  rejected: 'a coordinator rejected the pair',
  ended: 'their earlier tandem ended',
  blocked: 'there is a block between them',
}

/** For the coordinator only. */
function privateReason(cause: PrivateCause, language: string): string {
  return cause.kind === 'awaiting_approval'
    ? `${cause.applicant.displayName} speaks ${language}, and awaits your approval under Learners.`
    : `The ${language} speaker who comes closest is not proposed: ${keptApartBy[cause.kind]}.`
}

function nameOfChange(change: ProfileChange): string {
  if (change.kind === 'add_slot') return `${capitalised(change.day)} ${change.part}`
  if (change.kind === 'add_native_language') return `${languageName(change.language)} as a native language`
  return change.mode === 'online' ? 'meeting online' : 'meeting in person'
}

const verbs = { add_native_language: 'added', add_mode: 'also allowed', add_slot: 'were free on' }

/** "also allowed meeting online and were free on Monday evening" */
const changesInWords = (changes: ProfileChange[]) =>
  allOf(
    Object.entries(verbs).flatMap(([kind, verb]) => {
      const names = changes.filter((change) => change.kind === kind).map(nameOfChange)
      return names.length > 0 ? `${verb} ${allOf(names)}` : []
    }),
  )

const suggestionInShort = ({ changes, candidates }: Suggestion) =>
  `${capitalised(allOf(changes.map(nameOfChange)))}: ${counted(candidates, 'candidate')}.`

function nextStep({ language, diagnosis: { cause, suggestions } }: Wait): [string, string] {
  if (cause === 'awaiting_run')
    return [
      'You do not need to change anything. The app will tell you when you have a partner.',
      'Are the free times in your profile still right?',
    ]
  if (!suggestions[0])
    return [
      `If you know a student who speaks ${language}, invite them to sign up. While you wait, you can practise with the activity sheets under Learn.`,
      'Would you like to keep waiting, or add another language to learn?',
    ]
  const { changes, candidates } = suggestions[0]
  const added = changes.find((change) => change.kind === 'add_native_language')
  return [
    `${changes.length === 1 ? 'One change' : 'A few changes'} in your profile could help. If you ${changesInWords(changes)}, you would have ${counted(candidates, 'possible partner')}.`,
    added
      ? `Do you speak ${languageName(added.language)} like a native speaker, or would you prefer to wait?`
      : 'Would that work for you, or do you prefer to wait?',
  ]
}

export function adviceOnOpenSeat(context: OwnContext, target: TargetContext): Advice | undefined {
  const { diagnosis, daysWaiting } = target
  if (!diagnosis || daysWaiting === null) return undefined
  const language = languageName(target.language)
  const spoken = anyOf(namesOf(context.nativeLanguages))
  const wait = { language, spoken, inPersonOnly: context.mode === 'in_person', diagnosis }
  const [reason, explanation] = explanations[diagnosis.cause](wait)
  const [step, question] = nextStep(wait)
  const { privateCause, canPairByHand }: SeatDiagnosis & Partial<PrivateFindings> = diagnosis
  return {
    kind: 'no_partner',
    variant: diagnosis.cause,
    title: `No partner for ${language}`,
    reason: paragraph(
      `Waiting for ${counted(daysWaiting, 'day')}.`,
      privateCause ? privateReason(privateCause, language) : reason,
      canPairByHand && diagnosis.cause !== 'awaiting_run' && 'You can pair by hand.',
      ...diagnosis.suggestions.map(suggestionInShort),
    ),
    paragraphs: [
      paragraph(
        daysWaiting >= thresholds.unmatchedDays
          ? `You have waited ${daysWaiting} days for a partner in ${language}, and I am sorry it is taking so long.`
          : `We are looking for your partner in ${language}.`,
        explanation,
        'I cannot promise a date.',
      ),
      step,
      question,
    ],
  }
}

/** For a language without a tandem. It never says why one ended, nor who ended it. */
export function adviceOnIdleSeat(context: OwnContext, target: TargetContext, now: number): Advice | undefined {
  if (target.tandemId || context.status !== 'active') return undefined
  const language = languageName(target.language)
  const last = context.earlierTandems.find(({ learning }) => learning === target.language)
  const days = last ? daysSince(last.endedAt, now) : Infinity
  if (last && days < thresholds.justEndedDays) {
    return {
      kind: 'tandem_ended',
      title: 'Tandem just ended',
      reason: `The ${language} tandem ended ${daysAgo(days)}. The learner is ${target.looking ? '' : 'not '}looking again.`,
      paragraphs: [
        `Your ${language} tandem ended ${daysAgo(days)}. I hope you are doing well. What you have learned stays with you.`,
        paragraph(
          'It can help to note in your journal one thing to keep and one thing to change next time.',
          target.looking
            ? 'We are looking for a new partner for you, but I cannot promise a date.'
            : 'We will only look for a new partner when you say so.',
        ),
        target.looking
          ? 'Is there anything you would like to be different in your next tandem?'
          : 'Would you like to look again now, or take a break first?',
      ],
    }
  }
  if (target.looking) return undefined
  return {
    kind: 'no_partner',
    variant: 'paused',
    title: `Not looking in ${language}`,
    reason: `The search for a partner in ${language} is paused, so matching leaves the learner out.`,
    paragraphs: [
      `Your search for a partner in ${language} is paused, so we are not matching you at the moment.`,
      'When you are ready, check that the free times in your profile are still right. Then switch the search on in the app, or ask me to do it.',
      'Would you like to start looking again, or stay paused for now?',
    ],
  }
}
