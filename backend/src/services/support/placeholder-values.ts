import type { OwnContext, TargetContext } from '@tandem/domain/support/context'
import { placeholderValuesOf } from '@tandem/domain/support/placeholder-values'
import type { PlaceholderValues } from '@tandem/domain/support/placeholders'
import { factsIn, type UniversityFacts } from '@tandem/domain/support/university-facts'
import type { Locale } from '@tandem/i18n/locales'
import { say } from '@tandem/i18n/server'

/** All that a text to one learner can be filled from. */
export interface ReplySources {
  context: OwnContext
  coordinator: { displayName: string }
  facts: UniversityFacts
}

/** For `fillPlaceholders`, in the language of the text that is filled. */
export function placeholderValuesIn(
  locale: Locale,
  { context, coordinator, facts }: ReplySources,
  target?: TargetContext,
): PlaceholderValues {
  const values = Object.entries(placeholderValuesOf(context, coordinator, target)).map(([name, value]) => [
    name,
    typeof value === 'string' ? value : say(locale, value),
  ])
  return { ...Object.fromEntries(values), ...factsIn(facts, locale) }
}
