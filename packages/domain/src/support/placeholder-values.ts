import { languageName } from '../common/languages'
import type { OwnContext } from './context'
import { allOf, timeInWords } from './drafts/wording'
import type { PlaceholderValues } from './placeholders'

/** Partner, language and level all describe one seat: the first with a tandem, or else the first. */
export function placeholderValuesOf(context: OwnContext, coordinator: { displayName: string }): PlaceholderValues {
  const { targets, tandems } = context
  const target = targets.find((seat) => seat.tandemId) ?? targets[0]
  const tandem = tandems.find(({ id }) => id === target?.tandemId)
  const values: PlaceholderValues = {
    learner: context.displayName,
    partner: tandem?.partner.displayName,
    language: target && languageName(target.language),
    level: target?.levelSource ? target.level : undefined,
    native_language: tandem ? languageName(tandem.teaching) : allOf(context.nativeLanguages.map(languageName)),
    goals: allOf(context.goals),
    interests: allOf(context.interests.slice(0, 3)),
    shared_time: tandem?.sharedTimes[0] && timeInWords(tandem.sharedTimes[0]),
    days_waiting: (target?.daysWaiting ?? context.daysWaiting)?.toString(),
    university: context.universityName,
    coordinator: coordinator.displayName,
  }
  return Object.fromEntries(Object.entries(values).filter(([, value]) => value))
}
