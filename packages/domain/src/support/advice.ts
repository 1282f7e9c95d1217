import { localeCodes } from '@tandem/i18n/locales'
import { z } from 'zod'
import { Language } from '../common/languages'
import { Id } from '../common/values'
import { questionTopics } from './question-topics'
import { Person } from './thread'

/** Most pressing first. */
export const situationKinds = [
  'awaiting_approval',
  'tandem_ended',
  'not_started',
  'partner_silent',
  'learner_silent',
  'gone_quiet',
  'one_sided',
  'no_partner',
  'no_shared_time',
  'complete_beginner',
  'level_gap',
  'goal',
] as const
export const SituationKind = z.enum(situationKinds)
export type SituationKind = z.infer<typeof SituationKind>

export const Situation = z.object({
  id: z.string().describe('Unique within its list.'),
  kind: SituationKind,
  variant: z.string().nullable().describe('The cause of no_partner; the skill and band of goal, as in "reading B".'),
  title: z.string().describe('Such as "Partner silent". Like `reason`, it follows Accept-Language.'),
  reason: z.string().describe('The facts behind it, for the coordinator.'),
  language: Language.nullable().describe('The language being learned that it is about.'),
  tandemId: Id.nullable(),
})
export type Situation = z.infer<typeof Situation>

export const DraftKind = z.enum([...new Set([...questionTopics, ...situationKinds, 'saved_reply'] as const)])
export type DraftKind = z.infer<typeof DraftKind>

export const DraftBasis = z
  .enum(['urgent', 'tapped', 'question', 'alternative', 'situation', 'unrecognised', 'unasked'])
  .describe(
    'The first four come from what the learner asked. The others come from their situation: beside a question, for ' +
      'one that was not recognised, or with none.',
  )
export type DraftBasis = z.infer<typeof DraftBasis>

export const PromisedStep = z.enum(['approve', 'pause', 'resume', 'end_tandem', 'pair_by_hand'])
export type PromisedStep = z.infer<typeof PromisedStep>

export const DRAFT_LIMIT = 3

/** A reply for the coordinator to edit and send. Nothing is sent or done by itself. */
export const Draft = Situation.extend({
  kind: DraftKind,
  basis: DraftBasis.nullable().describe('Why it is suggested. Null if it is merely available.'),
  step: PromisedStep.nullable().describe('What the text offers to do, for `language` or else for every language.'),
  locale: z.enum(localeCodes).describe("The language of `body`: the learner's, or a saved reply's own."),
  body: z.string(),
  bodies: z.partialRecord(z.enum(localeCodes), z.string()).describe('The same text in each language that it has.'),
})
export type Draft = z.infer<typeof Draft>

export const AttentionEntry = z.object({
  learner: Person,
  draft: Draft.describe('Its title and reason say why the learner is listed.'),
  mayMeetInPerson: z.boolean().describe('Whether "they meet in person" can dismiss it, for `draft.tandemId`.'),
})
export type AttentionEntry = z.infer<typeof AttentionEntry>
