import { languageName } from '../common/languages'
import type { OwnContext } from './context'
import { allOf, timeInWords } from './drafts/wording'
import type { PlaceholderValues } from './placeholders'

const usualSeatOf = ({ targets }: OwnContext) => targets.find((seat) => seat.tandemId) ?? targets[0]

/** Partner, language, level and wait all describe one seat: unless told, the first with a tandem, or else the first. */
export function placeholderValuesOf(
  context: OwnContext,
  coordinator: { displayName: string },
  target = usualSeatOf(context),
): PlaceholderValues {
  const tandem = context.tandems.find(({ id }) => id === target?.tandemId)
  const values: PlaceholderValues = {
    learner: context.displayName,
    partner: tandem?.partner.displayName,
    language: target && languageName(target.language),
    level: target?.levelSource ? target.level : undefined,
    native_language: tandem ? languageName(tandem.teaching) : allOf(context.nativeLanguages.map(languageName)),
    goals: allOf(context.goals),
    interests: allOf(context.interests.slice(0, 3)),
    shared_time: tandem?.sharedTimes[0] && timeInWords(tandem.sharedTimes[0]),
    days_waiting: (context.status === 'pending' ? context : target)?.daysWaiting?.toString(),
    university: context.universityName,
    coordinator: coordinator.displayName,
  }
  return Object.fromEntries(Object.entries(values).filter(([, value]) => value))
}
