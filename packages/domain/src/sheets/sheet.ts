import { z } from 'zod'
import { editOf } from '../common/edit'
import { fault } from '../common/faults'
import { Language } from '../common/languages'
import { optionalText, requiredText } from '../common/text'
import { Id, Instant, setOf } from '../common/values'
import { Level, levels, Skill } from '../profiles/traits'

export const sheetLimits = { title: 80, body: 10_000, reason: 500, perAuthor: 200 }

export const SheetStatus = z.enum(['pending', 'approved', 'rejected'])
export type SheetStatus = z.infer<typeof SheetStatus>

export const SheetFields = z.object({
  title: requiredText('title', sheetLimits.title),
  language: z.string(fault('rules.choose.language')).pipe(Language),
  level: z.enum(levels, fault('rules.choose.level')),
  skills: setOf(Skill).min(1, fault('rules.choose.skill')),
  body: requiredText('instructions', sheetLimits.body).describe('Markdown.'),
})
export type SheetFields = z.infer<typeof SheetFields>

export const SheetEdit = editOf(SheetFields).extend({
  basedOn: Id.optional().describe('The revision that was edited. If the sheet has changed since, the save is refused.'),
})
export type SheetEdit = z.infer<typeof SheetEdit>

export const SheetSummary = z.object({
  id: Id,
  title: z.string(),
  language: z.string(),
  level: Level,
  skills: z.array(Skill),
  status: SheetStatus,
  authorId: Id,
  authorName: z.string(),
  universityName: z.string(),
  submittedAt: Instant,
})
export type SheetSummary = z.infer<typeof SheetSummary>

export const ActivitySheet = SheetSummary.extend({
  body: z.string(),
  reason: z.string().nullable().describe('Why it was rejected or withdrawn.'),
  revision: Id.describe('Changes with every edit.'),
})
export type ActivitySheet = z.infer<typeof ActivitySheet>

export const verdicts = {
  approve: { from: 'pending', to: 'approved' },
  reject: { from: 'pending', to: 'rejected' },
  withdraw: { from: 'approved', to: 'rejected' },
  restore: { from: 'rejected', to: 'approved' },
} as const satisfies Record<string, { from: SheetStatus; to: SheetStatus }>
export type Verdict = keyof typeof verdicts
export const Verdict = z.enum(Object.keys(verdicts) as [Verdict])

export const SheetDecision = z
  .object({
    sheetId: Id,
    revision: Id.describe('The one that the coordinator read.'),
    verdict: Verdict,
    reason: optionalText('reason', sheetLimits.reason).default(''),
  })
  .refine(({ verdict, reason }) => reason !== '' || verdicts[verdict].to === 'approved', {
    path: ['reason'],
    message: fault('rules.decisions.reasonForAuthor'),
  })
export type SheetDecision = z.infer<typeof SheetDecision>
