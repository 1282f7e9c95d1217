import type { AnyPhrase, Facts, Phrase, PhraseKey } from '@tandem/i18n/phrase'
import type { TimeRange } from '../../profiles/shared-time'
import type { Skill } from '../../profiles/traits'
import type { Draft, DraftKind, PromisedStep, SituationKind } from '../advice'

/** Whole sentences. Those that do not apply are left out. */
export type Paragraph = (AnyPhrase | false | undefined)[]

/** What to say, in no language yet: what is the case, one or two steps, and as a rule a question. */
export interface Answer {
  variant?: string
  /** Where the title of the kind would not be true. */
  title?: AnyPhrase
  /** The facts behind it, for the coordinator. */
  reason: Paragraph
  paragraphs: Paragraph[]
  step?: PromisedStep
  /** The facts are not what the question assumes. */
  disagrees?: boolean
}

/** What to say about a situation, unasked. */
export type Advice = Answer & { kind: SituationKind }

/** A draft before it is put into words. */
export type DraftPlan<Kind = Exclude<DraftKind, 'saved_reply'>> = Answer &
  Pick<Draft, 'id' | 'language' | 'tandemId'> & { kind: Kind }

type Missing<Key extends PhraseKey, Known> = Omit<Facts<Key>, keyof Known>

/** Makes phrases that need only the facts that are not known yet. */
export const sayingWith =
  <Known extends object>(known: Known) =>
  <Key extends PhraseKey>(
    key: Key,
    ...[more]: object extends Missing<Key, Known> ? [Missing<Key, Known>?] : [Missing<Key, Known>]
  ): AnyPhrase => ({ key, facts: { ...known, ...more } })

export function daysAgo(count: number): Phrase<'drafts.'> {
  if (count > 1) return { key: 'drafts.daysAgo', facts: { count } }
  return { key: count === 0 ? 'drafts.today' : 'drafts.yesterday' }
}

export const skillName = (skill: Skill): AnyPhrase => ({ key: `names.skill.${skill}` })

/** "Tuesday between 17:00 and 22:00" */
export const timeInWords = (facts: TimeRange): Phrase<'drafts.'> => ({ key: 'drafts.time', facts })
