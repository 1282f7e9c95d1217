import type { OwnContext } from '../context'
import { placeholderToken } from '../placeholders'
import type { TechnicalArea } from '../question-details'
import { isEnrolled, searchSentence, type SeatStory } from './seat-story'
import type { Answer } from './wording'

// Answers about the programme and the app. They concern the learner, and not just one of their languages.

const partnersOf = ({ tandems }: OwnContext) => [...new Set(tandems.map(({ partner }) => partner.displayName))]

const languagesSearchedIn = ({ targets }: OwnContext) =>
  targets.filter(({ looking, tandemId }) => looking && !tandemId).map(({ language }) => language)

export function answerOnPause({ say, context }: SeatStory): Answer {
  const partners = partnersOf(context)
  const languages = languagesSearchedIn(context)
  const isSearching = languages.length > 0
  const hasPausedSearch = context.targets.some(({ tandemId }) => !tandemId)
  return {
    step: isSearching ? 'pause' : undefined,
    reason: [],
    paragraphs: [
      [say('programmeDrafts.pause.possible')],
      [partners.length > 0 && say('programmeDrafts.pause.tandem', { partners })],
      [
        isSearching
          ? say('programmeDrafts.pause.promise', { languages })
          : hasPausedSearch && say('programmeDrafts.pause.paused'),
      ],
      [say('programmeDrafts.pause.closing')],
    ],
  }
}

export function answerOnLeaving({ say, context }: SeatStory): Answer {
  const partners = partnersOf(context)
  const hasTandem = partners.length > 0
  const isSearching = isEnrolled(context) && languagesSearchedIn(context).length > 0
  return {
    step: isSearching ? 'pause' : hasTandem ? 'end_tandem' : undefined,
    reason: [],
    paragraphs: [
      [say('programmeDrafts.leaving.possible')],
      [
        hasTandem && say('programmeDrafts.leaving.tandem', { partners }),
        isSearching && say('programmeDrafts.leaving.promise'),
        !hasTandem && !isSearching && say('programmeDrafts.leaving.idle'),
      ],
      [say('programmeDrafts.leaving.account')],
      [say('programmeDrafts.leaving.closing')],
    ],
  }
}

export function answerOnCredit({ say, pair }: SeatStory): Answer {
  return {
    reason: [],
    paragraphs: [
      [say('programmeDrafts.credit.rule', { rule: placeholderToken('credit') })],
      [pair?.say('programmeDrafts.credit.record')],
      [say('programmeDrafts.credit.question')],
    ],
  }
}

export function answerOnTechnicalTrouble({ say }: SeatStory, area: TechnicalArea | undefined): Answer {
  return {
    variant: area,
    title: area && say(`advice.variantTitle.${area}`),
    reason: [],
    paragraphs: [
      [say('programmeDrafts.technical.sorry'), say(`programmeDrafts.technical.fix.${area ?? 'other'}`)],
      [say('programmeDrafts.technical.question')],
    ],
  }
}

/** The part that was asked about comes first. */
export function answerOnPrivacy({ say }: SeatStory, asked: 'chat' | 'profile' | 'storage' = 'chat'): Answer {
  const parts = {
    chat: [say('programmeDrafts.privacy.chat')],
    profile: [say('programmeDrafts.privacy.profile')],
    storage: [
      say('programmeDrafts.privacy.storage'),
      ...(asked === 'storage'
        ? [say('programmeDrafts.privacy.deletion'), say('programmeDrafts.privacy.download')]
        : []),
    ],
  }
  return {
    reason: [],
    paragraphs: [...new Set([parts[asked], ...Object.values(parts)]), [say('programmeDrafts.privacy.question')]],
  }
}

export function answerToThanks(seat: SeatStory): Answer {
  const { say, pair, target } = seat
  return {
    reason: [],
    paragraphs: [
      [
        say('programmeDrafts.thanks.welcome'),
        pair?.say('programmeDrafts.thanks.enjoy'),
        target.waitingSince !== null && searchSentence(seat),
      ],
      [say('programmeDrafts.thanks.closing')],
    ],
  }
}
