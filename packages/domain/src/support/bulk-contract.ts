import { localeCodes } from '@tandem/i18n/locales'
import { z } from 'zod'
import { route } from '../api/declare'
import { Language } from '../common/languages'
import { bulkListOf, Id } from '../common/values'
import { Placeholder } from './placeholders'
import { textWithPlaceholders } from './thread'

export const Recipient = z.object({
  learnerId: Id,
  language: Language.optional().describe(
    'The language whose partner, level and wait fill the text. Otherwise the first with a tandem, or else the first.',
  ),
})
export type Recipient = z.infer<typeof Recipient>

export const BulkText = z.object({
  body: textWithPlaceholders('message'),
  locale: z.enum(localeCodes).optional().describe("The language that it is written in. Otherwise the request's."),
})

export const BulkMessage = BulkText.extend({
  recipients: bulkListOf(Recipient).describe('A learner who is listed again counts once.'),
})
export type BulkMessage = z.infer<typeof BulkMessage>

export const BulkSend = BulkMessage.extend({
  clientId: Id.describe('With the same clientId, no learner gets a second message.'),
  countsAsContact: z.boolean().default(false).describe('Takes the learners off Needs attention, as a reply would.'),
})
export type BulkSend = z.infer<typeof BulkSend>

export const LeftOut = z.object({
  learnerId: Id,
  reason: z.enum(['gaps', 'too_long', 'deleted']),
  gaps: z.array(Placeholder).describe('The placeholders that have no value for this learner.'),
})
export type LeftOut = z.infer<typeof LeftOut>

export const BulkPreview = z.object({
  texts: z.array(z.object({ learnerId: Id, body: z.string() })),
  leftOut: z.array(LeftOut),
})
export type BulkPreview = z.infer<typeof BulkPreview>

export const BulkResult = z.object({
  sent: z.number().describe('Includes those who got it from an earlier try.'),
  leftOut: z.array(LeftOut),
})
export type BulkResult = z.infer<typeof BulkResult>

export const bulkMessageRoutes = {
  previewBulkMessage: route({
    summary: 'The text that each of many learners would get, and who would be left out. Sends nothing.',
    method: 'post',
    path: '/support/bulk-messages/preview',
    access: 'coordinator',
    topics: [],
    receipt: 'none',
    input: BulkMessage,
    output: BulkPreview,
  }),
  sendBulkMessage: route({
    summary: 'Write to many learners, each in their own thread. It answers no waiting question.',
    method: 'post',
    path: '/support/bulk-messages',
    access: 'coordinator',
    topics: ['support'],
    receipt: 'afterwards',
    input: BulkSend,
    output: BulkResult,
  }),
}
