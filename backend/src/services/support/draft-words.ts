import type { Draft, DraftBasis, Situation, SituationKind } from '@tandem/domain/support/advice'
import type { DraftPlan, Paragraph } from '@tandem/domain/support/drafts/wording'
import { fillPlaceholders } from '@tandem/domain/support/placeholders'
import type { RankedReply } from '@tandem/domain/support/rank-saved-replies'
import { factsIn, forEachLocale } from '@tandem/domain/support/university-facts'
import type { Locale } from '@tandem/i18n/locales'
import { say } from '@tandem/i18n/server'
import { placeholderValuesIn, type ReplySources } from './placeholder-values'

// Puts the rules' keys and facts into words. `reader` is the coordinator's language.

const inWords = (locale: Locale, sentences: Paragraph) =>
  sentences.flatMap((sentence) => (sentence ? say(locale, sentence) : [])).join(' ')

const whySuggested = (basis: DraftBasis | null): Paragraph => (basis ? [{ key: `advice.basis.${basis}` }] : [])

export const titleOf = ({ kind, title, language }: DraftPlan, reader: Locale) =>
  say(reader, title ?? { key: `advice.title.${kind}`, facts: { language } })

function headingOf<Kind extends DraftPlan['kind']>(plan: DraftPlan<Kind>, reader: Locale, reason = plan.reason) {
  const { id, kind, variant = null, language, tandemId } = plan
  return { id, kind, variant, language, tandemId, title: titleOf(plan, reader), reason: inWords(reader, reason) }
}

export const wordSituation = (plan: DraftPlan<SituationKind>, reader: Locale): Situation => headingOf(plan, reader)

export function wordDraft(
  plan: DraftPlan & { basis?: DraftBasis | null },
  { context, facts }: Omit<ReplySources, 'coordinator'>,
  reader: Locale,
): Draft {
  const { basis = null, step = null, reason, paragraphs, disagrees } = plan
  const greeting: Paragraph = [{ key: 'drafts.greeting', facts: { name: context.greetingName } }]
  const bodies = forEachLocale((locale) => {
    const text = [greeting, ...paragraphs].map((paragraph) => inWords(locale, paragraph)).filter(Boolean)
    return fillPlaceholders(text.join('\n\n'), factsIn(facts, locale))
  })
  const why: Paragraph = [...whySuggested(basis), ...reason, disagrees && { key: 'advice.reason.disagrees' }]
  return { ...headingOf(plan, reader, why), basis, step, locale: context.locale, body: bodies[context.locale], bodies }
}

/** `language` is the one being learned whose partner, level and wait fill the placeholders. */
export function wordSavedReply(
  { id, kind, title, locale, basis, body }: RankedReply & { body: string },
  language: string | null,
  sources: ReplySources,
  reader: Locale,
): Draft {
  const target = sources.context.targets.find((seat) => seat.language === language)
  const text = fillPlaceholders(body, placeholderValuesIn(locale, sources, target))
  const reason = inWords(reader, [...whySuggested(basis), { key: 'advice.reason.savedReply' }])
  const about = { variant: null, language, tandemId: null, step: null }
  return { id, kind, title, reason, basis, ...about, locale, body: text, bodies: { [locale]: text } }
}
