import { languageName, languageOwnName } from '../common/languages'
import { fold } from '../common/search'
import { phaseOf, type LearnerEvent } from '../events/event'
import type { Profile } from '../profiles/profile'
import { isFreeAt } from '../profiles/shared-time'
import { levels, type Level } from '../profiles/traits'
import type { SheetCardContent, CardState, EventSuggestion, SheetSuggestion } from './card'

export const SUGGESTION_LIMIT = 12

export interface AdvisedLearner {
  profile: Profile
  timeZone: string
  /** The ids of what their thread has attached. */
  sent: ReadonlySet<string>
}

const gapBetween = (own: Level, other: Level) => levels.indexOf(other) - levels.indexOf(own)

export const levelsNear = (own: Level) => levels.filter((level) => Math.abs(gapBetween(own, level)) <= 1)

/** Ties keep their order. */
function bestOf<Item>(items: Item[], score: (item: Item) => number): Item[] {
  return items.sort((a, b) => score(b) - score(a)).slice(0, SUGGESTION_LIMIT)
}

// In order of weight: new to the learner, practises a goal, near their level, harder before easier, more goals.
function scoreSheet({ sentBefore, goals, levelGap }: SheetSuggestion): number {
  const distance = 20 * Math.abs(levelGap) + (levelGap < 0 ? 10 : 0)
  return (sentBefore ? -1000 : 0) + (goals.length > 0 ? 35 : 0) - distance + goals.length
}

/** Sheets in a language that the learner is not learning are left out. */
export function rankSheets(sheets: SheetCardContent[], { profile, sent }: AdvisedLearner): SheetSuggestion[] {
  const suggestions = sheets.flatMap((sheet) => {
    const target = profile.targets.find(({ language }) => language === sheet.language)
    if (!target) return []
    const goals = sheet.skills.filter((skill) => profile.goals.includes(skill))
    return { ...sheet, goals, levelGap: gapBetween(target.level, sheet.level), sentBefore: sent.has(sheet.id) }
  })
  return bestOf(suggestions, scoreSheet)
}

/** A full event is still available to someone who has a place. */
export function stateOfEvent(event: LearnerEvent): CardState {
  const phase = phaseOf(event)
  return phase === 'open' || (phase === 'full' && event.registered) ? 'available' : phase
}

/** Events have no language of their own, but most name one. */
function languageNamedIn({ title, description }: LearnerEvent, { targets }: Profile): string | null {
  const text = fold(`${title} ${description}`)
  const isNamed = (code: string) =>
    [languageName(code), languageOwnName(code)].some((name) => text.includes(fold(name)))
  return targets.find(({ language }) => isNamed(language))?.language ?? null
}

/** Give the events soonest first. Those that the learner cannot attend are left out. */
export function rankEvents(events: LearnerEvent[], { profile, timeZone, sent }: AdvisedLearner): EventSuggestion[] {
  const suggestions = events
    .filter((event) => stateOfEvent(event) === 'available')
    .map((event) => ({
      ...event,
      language: languageNamedIn(event, profile),
      free: isFreeAt(profile.availability, timeZone, new Date(event.startsAt)),
      sentBefore: sent.has(event.id),
    }))
  return bestOf(suggestions, ({ sentBefore, registered, language, free, online }) => {
    const suitsMode = profile.mode !== (online ? 'in_person' : 'online')
    return (sentBefore || registered ? -8 : 0) + (language ? 4 : 0) + (free ? 2 : 0) + (suitsMode ? 1 : 0)
  })
}
