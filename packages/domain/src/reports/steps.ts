import { z } from 'zod'
import type { Status } from '../accounts/account'
import { fault } from '../common/faults'
import { countCharacters, optionalText } from '../common/text'
import { Id, Instant } from '../common/values'
import { MESSAGE_LIMIT } from '../conversations/message'
import { REASON_LIMIT } from '../learners/contract'
import { appliesTo } from '../learners/decisions'
import type { ReportHandling } from './status'

// prettier-ignore
export const ReportAction = z.enum([
  'review', 'contact_reporter', 'contact_reported', 'note', 'end_tandem', 'suspend', 'escalate', 'resolve', 'reopen',
])
export type ReportAction = z.infer<typeof ReportAction>

export const textLimitOf = (action: ReportAction) => (action === 'suspend' ? REASON_LIMIT : MESSAGE_LIMIT)

const missingText: Partial<Record<ReportAction, string>> = {
  contact_reporter: fault('rules.reports.messageMissing'),
  contact_reported: fault('rules.reports.messageMissing'),
  note: fault('rules.reports.noteMissing'),
  suspend: fault('rules.decisions.reasonForLearner'),
  resolve: fault('rules.reports.resolutionMissing'),
}

export const NewStep = z
  .object({
    reportId: Id,
    action: ReportAction,
    text: optionalText('text', MESSAGE_LIMIT)
      .default('')
      .describe('The support message, the reason for a suspension, the resolution or a note.'),
    endTandem: z.boolean().default(false).describe('With `resolve`: end the tandem too.'),
  })
  .superRefine(({ action, text }, context) => {
    const limit = textLimitOf(action)
    const tooLong = countCharacters(text) > limit && fault({ key: 'rules.tooLong.text', facts: { max: limit } })
    const message = text ? tooLong : missingText[action]
    if (message) context.addIssue({ code: 'custom', path: ['text'], message })
  })
export type NewStep = z.infer<typeof NewStep>

export const ReportStep = z.object({
  seq: z.number(),
  action: ReportAction.or(z.literal('own_measure')).describe(
    'What another university did about its own learner is not told apart.',
  ),
  text: z.string(),
  coordinatorName: z.string(),
  universityName: z.string(),
  createdAt: Instant,
})
export type ReportStep = z.infer<typeof ReportStep>

/** The steps of which the other university gets a plain notice. Escalating has a notice of its own. */
export const NotifiedAction = z.enum([...ReportAction.exclude(['suspend', 'escalate']).options, 'own_measure'])

/** Whether a university suspended its student, and why, is that university's business. */
export const actionSeenElsewhere = (action: ReportAction) => (action === 'suspend' ? 'own_measure' : action)

export function stepSeenBy(
  universityId: string,
  { action, text, ...step }: { action: ReportAction; text: string; universityId: string },
): Pick<ReportStep, 'action' | 'text'> {
  const seen = step.universityId === universityId ? action : actionSeenElsewhere(action)
  return { action: seen, text: seen === action ? text : '' }
}

interface Situation extends ReportHandling {
  isShared: boolean
  isTandemActive: boolean
  /** Each party's status, if they have an account at this university. */
  reporter: Status | undefined
  reported: Status | undefined
}

const conditions: Record<ReportAction, (situation: Situation) => boolean> = {
  review: ({ isReviewed }) => !isReviewed,
  contact_reporter: ({ reporter }) => !!reporter,
  contact_reported: ({ reported }) => !!reported,
  note: () => true,
  end_tandem: ({ isResolved, isTandemActive }) => !isResolved && isTandemActive,
  suspend: ({ isResolved, reported }) => !isResolved && !!reported && appliesTo('suspend', reported),
  escalate: ({ isResolved, isShared }) => !isResolved && isShared,
  resolve: ({ isResolved }) => !isResolved,
  reopen: ({ isResolved }) => isResolved,
}

export const actionsIn = (situation: Situation) =>
  ReportAction.options.filter((action) => conditions[action](situation))
