import { z } from 'zod'
import { route } from '../api/declare'
import { Search } from '../common/text'
import { Id } from '../common/values'
import { CardRequest } from '../conversations/message'
import { CardContent, EventSuggestion, SheetSuggestion } from './card'

export const cardRoutes = {
  suggestAttachments: route({
    summary: 'The sheets and events that fit a learner best, to attach to advice',
    method: 'get',
    path: '/support/threads/:learnerId/attachments',
    access: 'coordinator',
    topics: ['sheets', 'events', 'learners'],
    input: z.object({
      learnerId: Id,
      search: Search.describe('Words of a title. It finds sheets of any level.'),
    }),
    output: z.object({ sheets: z.array(SheetSuggestion), events: z.array(EventSuggestion) }),
  }),
  getAttachment: route({
    summary: 'Whether an attached sheet or event can still be used, and what it is now',
    method: 'get',
    path: '/attachments/:kind/:id',
    access: 'signedIn',
    topics: ['sheets', 'events', 'me'],
    input: CardRequest,
    output: CardContent,
  }),
}
