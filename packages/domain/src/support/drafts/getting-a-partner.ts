import { hasPlacementTest } from '../../placement/bands'
import { hasJustEnded } from './no-tandem'
import { adviceOnOpenSeat } from './open-seat'
import { searchSentence, tandemReason, type PairStory, type SeatStory } from './seat-story'
import { daysAgo, type Advice, type Answer, type Paragraph } from './wording'

function whileYouWait({ say, context: { targets } }: SeatStory) {
  const languages = targets.filter(({ levelSource }) => !levelSource).map(({ language }) => language)
  if (languages.length === 0) return say('matchingDrafts.approval.checkTimes')
  const hasTests = languages.every(hasPlacementTest)
  return say(hasTests ? 'matchingDrafts.approval.takeTest' : 'matchingDrafts.approval.setLevel', { languages })
}

function whilePending(seat: SeatStory, opening: Paragraph): Answer {
  const { say, context } = seat
  return {
    step: 'approve',
    reason: [say('advice.reason.pending', { when: daysAgo(context.daysWaiting ?? 0) })],
    paragraphs: [
      [...opening, say('matchingDrafts.approval.promise')],
      [whileYouWait(seat), say('matchingDrafts.approval.moreTimes')],
      [say('matchingDrafts.approval.question')],
    ],
  }
}

const alreadyMatched = ({ say, ageDays }: PairStory) =>
  say('matchingDrafts.matched.already', { when: daysAgo(ageDays) })

export function answerOnApproval(seat: SeatStory): Answer {
  const { say, context, pair } = seat
  if (context.status === 'pending') {
    const languages = context.targets.map(({ language }) => language)
    return whilePending(seat, [
      say('matchingDrafts.approval.thanks', { languages }),
      say('matchingDrafts.approval.received'),
    ])
  }
  return {
    title: say('advice.variantTitle.approved'),
    disagrees: true,
    reason: [say('advice.reason.status.active')],
    paragraphs: [
      [say('matchingDrafts.approval.approved')],
      [pair ? alreadyMatched(pair) : searchSentence(seat)],
      [say('matchingDrafts.approval.approvedQuestion')],
    ],
  }
}

function whilePaused({ say }: SeatStory): Answer {
  return {
    variant: 'paused',
    title: say('advice.variantTitle.paused'),
    step: 'resume',
    reason: [say('advice.reason.paused')],
    paragraphs: [
      [say('matchingDrafts.paused.state')],
      [say('matchingDrafts.paused.how')],
      [say('matchingDrafts.paused.question')],
    ],
  }
}

export function adviceOnPausedSearch(seat: SeatStory): Advice | undefined {
  const { context, target } = seat
  if (context.status !== 'active' || target.tandemId || target.looking || hasJustEnded(seat)) return undefined
  return { kind: 'no_partner', ...whilePaused(seat) }
}

export function answerOnHavingNoPartner(seat: SeatStory): Answer {
  const { say, context, target, pair } = seat
  if (context.status === 'pending') return whilePending(seat, [say('matchingDrafts.approval.comesFirst')])
  if (pair) {
    return {
      title: say('advice.variantTitle.matched'),
      disagrees: true,
      reason: [tandemReason(seat)],
      paragraphs: [
        [alreadyMatched(pair)],
        [say('matchingDrafts.matched.onePerLanguage')],
        [say('matchingDrafts.matched.question')],
      ],
    }
  }
  if (!target.looking) return whilePaused(seat)
  return adviceOnOpenSeat(seat) ?? { reason: [tandemReason(seat)], paragraphs: [[searchSentence(seat)]] }
}

export function answerOnOwnPartner(seat: SeatStory): Answer {
  const { say, target, pair } = seat
  const opening = [say('matchingDrafts.ownPartner.welcome'), say('matchingDrafts.ownPartner.conditions')]
  const reason = [tandemReason(seat)]
  if (pair) {
    return {
      disagrees: true,
      reason,
      paragraphs: [
        opening,
        [pair.say('matchingDrafts.ownPartner.taken')],
        [say('matchingDrafts.ownPartner.takenQuestion')],
      ],
    }
  }
  return {
    reason,
    paragraphs: [
      opening,
      [say('matchingDrafts.ownPartner.how'), !target.looking && searchSentence(seat)],
      [say('matchingDrafts.ownPartner.question')],
    ],
  }
}

/** For a rejected or suspended learner who asks about a tandem. The decision itself is no rule's to discuss. */
export function answerWhileStopped({ say }: SeatStory, status: 'rejected' | 'suspended'): Answer {
  return {
    variant: status,
    title: { key: `names.status.${status}` },
    disagrees: true,
    reason: [say(`advice.reason.status.${status}`)],
    paragraphs: [[say(`drafts.stopped.${status}`), say('drafts.stopped.reason')], [say('drafts.stopped.question')]],
  }
}
