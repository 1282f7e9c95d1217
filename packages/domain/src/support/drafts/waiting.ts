import { languageName } from '../../common/languages'
import type { SeatDiagnosis } from '../../matching/contract-shapes'
import type { HelpfulChange, UnmatchedCause } from '../../matching/diagnosis'
import { hasPlacementTest } from '../../placement/bands'
import type { OwnContext, TargetContext } from '../context'
import { daysSince, thresholds } from '../trouble'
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

/** For each cause: the reason for the coordinator, and the same for the learner. */
const explanations: Record<UnmatchedCause, (wait: Wait) => [string, string]> = {
  no_speakers: ({ language }) => [
    `Nobody in the network speaks ${language}.`,
    `At the moment, no native speaker of ${language} has joined.`,
  ],
  speakers_want_other: ({ language, spoken, diagnosis: { speakers, speakersWant } }) => [
    `${counted(speakers, `${language} speaker`)}, learning ${anyOf(namesOf(speakersWant))} and not ${spoken}.`,
    `At the moment, the ${language} speakers here want to learn ${anyOf(namesOf(speakersWant))}, not ${spoken}.`,
  ],
  mode: ({ language, spoken, inPersonOnly, diagnosis }) => [
    `${counted(diagnosis.reciprocal, 'learner')} with the right languages, but no way of meeting in common.`,
    inPersonOnly
      ? `You chose to meet in person, and at the moment no ${language} speaker who learns ${spoken} can meet on your campus.`
      : `At the moment, the ${language} speakers who learn ${spoken} only want to meet in person.`,
  ],
  low_score: ({ language, spoken, diagnosis }) => [
    `${counted(diagnosis.reachable, 'learner')} with the right languages, but too little time or interests in common.`,
    `At the moment, the ${language} speakers who learn ${spoken} have different free times and interests from yours.`,
  ],
  paired_elsewhere: ({ language, diagnosis }) => [
    `${counted(diagnosis.candidates, 'candidate')}, but paired elsewhere or not looking.`,
    `At the moment, the ${language} speakers who would suit you are not free for a new tandem.`,
  ],
  awaiting_run: ({ language, diagnosis }) => [
    diagnosis.isProposed
      ? 'A partner is proposed: confirm or reject the pair under Matching.'
      : `${counted(diagnosis.openCandidates, 'free candidate')}: run matching, or pair by hand.`,
    `The good news is that your profile fits ${counted(diagnosis.openCandidates, `${language} speaker`)}, so I will look at this in the next round of matching.`,
  ],
}

function changeInWords(change: HelpfulChange) {
  if (change.kind === 'add_slot') {
    const slot = `${capitalised(change.day)} ${change.part}`
    return { label: slot, step: `added ${slot} to your free times`, question: `Would ${slot} work for you?` }
  }
  const mode = change.mode === 'online' ? 'online' : 'in person'
  return {
    label: `${capitalised(mode)} too`,
    step: `also allowed meeting ${mode}`,
    question: `Would you like to try that, or do you prefer to wait?`,
  }
}

function nextStep({ language, diagnosis: { cause, bestChange, speakersWant } }: Wait): [string, string] {
  if (cause === 'awaiting_run')
    return [
      'You do not need to change anything. The app will tell you when you have a partner.',
      'Are the free times in your profile still right?',
    ]
  if (bestChange) {
    const { step, question } = changeInWords(bestChange)
    const gain = counted(bestChange.candidates, 'possible partner')
    return [`One change in your profile could help. If you ${step}, you would have ${gain}.`, question]
  }
  const meanwhile = `While you wait, you can practise with the activity sheets under Learn.`
  const keepWaiting = 'Would you like to keep waiting, or add another language to learn?'
  if (cause === 'speakers_want_other') {
    const wanted = anyOf(namesOf(speakersWant))
    return [`If you also speak ${wanted} like a native speaker, add it to your profile. ${meanwhile}`, keepWaiting]
  }
  return [`If you know a student who speaks ${language}, invite them to sign up. ${meanwhile}`, keepWaiting]
}

export function adviceOnOpenSeat(context: OwnContext, target: TargetContext): Advice | undefined {
  const { diagnosis, daysWaiting } = target
  if (!diagnosis || daysWaiting === null) return undefined
  const language = languageName(target.language)
  const spoken = anyOf(namesOf(context.nativeLanguages))
  const wait = { language, spoken, inPersonOnly: context.mode === 'in_person', diagnosis }
  const [reason, explanation] = explanations[diagnosis.cause](wait)
  const [step, question] = nextStep(wait)
  const { bestChange } = diagnosis
  return {
    kind: 'no_partner',
    variant: diagnosis.cause,
    title: `No partner for ${language}`,
    reason: paragraph(
      `Waiting for ${counted(daysWaiting, 'day')}.`,
      reason,
      !!bestChange &&
        `${changeInWords(bestChange).label}: ${counted(bestChange.candidates, diagnosis.openCandidates > 0 ? 'more candidate' : 'candidate')}.`,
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
