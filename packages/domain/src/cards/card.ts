import { z } from 'zod'
import { Id, Instant } from '../common/values'
import { Skill } from '../profiles/traits'
import { SheetSummary } from '../sheets/sheet'

/** `gone` covers a sheet that was deleted, withdrawn or is being moderated again. `locked` is for inactive learners. */
export const CardState = z.enum(['available', 'gone', 'locked', 'cancelled', 'started', 'full'])
export type CardState = z.infer<typeof CardState>

const SheetCardContent = SheetSummary.pick({ id: true, title: true, language: true, level: true, skills: true })
export type SheetCardContent = z.infer<typeof SheetCardContent>

const EventCardContent = z.object({ id: Id, title: z.string(), startsAt: Instant, online: z.boolean() })
export type EventCardContent = z.infer<typeof EventCardContent>

/** What a message's attachment has become since it was sent. */
export const CardContent = z.object({
  state: CardState,
  sheet: SheetCardContent.optional(),
  event: EventCardContent.optional(),
})
export type CardContent = z.infer<typeof CardContent>

const sentBefore = z.boolean().describe('It was attached in this thread already.')

export const SheetSuggestion = SheetCardContent.extend({
  levelGap: z.number().describe("Bands above the learner's level; below it is negative."),
  goals: z.array(Skill).describe("The learner's goals that it practises."),
  sentBefore,
})
export type SheetSuggestion = z.infer<typeof SheetSuggestion>

export const EventSuggestion = EventCardContent.extend({
  language: z.string().nullable().describe('A language of the learner that its title or description names.'),
  free: z.boolean().describe('It starts in a slot that the learner marked as free.'),
  registered: z.boolean(),
  sentBefore,
})
export type EventSuggestion = z.infer<typeof EventSuggestion>
