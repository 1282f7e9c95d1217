import type { AnyPhrase } from '@tandem/i18n/phrase'
import type { OwnContext } from './context'
import { sayingWith, skillName, timeInWords } from './drafts/wording'
import type { Placeholder } from './placeholders'

const usualSeatOf = ({ targets }: OwnContext) => targets.find((seat) => seat.tandemId) ?? targets[0]

const say = sayingWith({})

/**
 * What a learner's context can fill, with phrases for what depends on the reply's language. Partner, language, level
 * and wait all describe one seat: unless told, the first with a tandem, or else the first.
 */
export function placeholderValuesOf(
  context: OwnContext,
  coordinator: { displayName: string },
  target = usualSeatOf(context),
): Partial<Record<Placeholder, string | AnyPhrase>> {
  const { goals, interests, nativeLanguages } = context
  const tandem = context.tandems.find(({ id }) => id === target?.tandemId)
  const skills = goals.map(skillName)
  const values = {
    learner: context.greetingName,
    partner: tandem?.partner.displayName,
    language: target && say('drafts.values.languages', { languages: [target.language] }),
    level: target?.levelSource && target.level,
    native_language: say('drafts.values.languages', {
      languages: tandem && nativeLanguages.includes(tandem.teaching) ? [tandem.teaching] : nativeLanguages,
    }),
    goals: goals.length > 0 && { key: 'drafts.values.skills', facts: { skills } },
    interests: interests.length > 0 && say('drafts.values.interests', { interests: interests.slice(0, 3) }),
    shared_time: tandem?.sharedTimes[0] && timeInWords(tandem.sharedTimes[0]),
    days_waiting: (context.status === 'pending' ? context : target)?.daysWaiting?.toString(),
    university: context.universityName,
    coordinator: coordinator.displayName,
  }
  return Object.fromEntries(Object.entries(values).filter(([, value]) => value))
}
