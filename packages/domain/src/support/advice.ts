import { z } from 'zod'
import { Language } from '../common/languages'
import { Id } from '../common/values'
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
  id: z.string().describe("Unique among one learner's situations."),
  kind: SituationKind,
  variant: z.string().nullable().describe('The cause of no_partner; the skill and band of goal, as in "reading B".'),
  title: z.string().describe('Such as "Partner silent".'),
  reason: z.string().describe('The facts behind it, for the coordinator.'),
  language: Language.nullable(),
  tandemId: Id.nullable(),
})
export type Situation = z.infer<typeof Situation>

export const DRAFT_LIMIT = 3

/** A reply for the coordinator to edit and send. Nothing is sent by itself. */
export const Draft = Situation.extend({ body: z.string() })
export type Draft = z.infer<typeof Draft>

export const AttentionEntry = z.object({
  learner: Person,
  draft: Draft.describe('Its title and reason say why the learner is listed.'),
  mayMeetInPerson: z.boolean().describe('Whether "they meet in person" can dismiss it, for `draft.tandemId`.'),
})
export type AttentionEntry = z.infer<typeof AttentionEntry>
