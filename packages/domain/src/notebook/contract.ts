import { z } from 'zod'
import { route } from '../api/declare'
import { Bookmark } from '../common/bookmark'
import { fault } from '../common/faults'
import { PageRequest } from '../common/paging'
import { Id } from '../common/values'
import { Change } from './changes'
import { EXAMPLE_LIMIT, StoredItem } from './items'

export const CHANGES_PER_REQUEST = 100
export const IDS_PER_REQUEST = 20

const Revision = z.coerce.number<number>().int().min(0)

export const NotebookRange = z.object({
  afterRevision: Revision.default(0),
  limit: PageRequest.shape.limit,
  ids: z
    .string()
    .max(IDS_PER_REQUEST * 37, fault({ key: 'rules.notebook.tooManyIds', facts: { max: IDS_PER_REQUEST } }))
    .transform((ids) => ids.split(','))
    .pipe(z.array(Id))
    .optional()
    .describe('Only these items, with commas between their ids.'),
  bookmark: Bookmark.optional(),
})
export type NotebookRange = z.infer<typeof NotebookRange>

export const NotebookPage = z.object({
  items: z.array(StoredItem).describe('Fewer than `limit` where they would pass 100 kB.'),
  itemRevisions: z.array(z.number()).describe("The revision of each item's last change."),
  bookmark: Bookmark.optional().describe('For the next request. A notebook that was never written to has none.'),
  revision: Revision.describe('The `afterRevision` of the next request. If it went down, start again from 0.'),
  hasMore: z.boolean(),
})
export type NotebookPage = z.infer<typeof NotebookPage>

export const RefusedChange = z.object({
  id: Id,
  message: z.string(),
  fields: z.array(z.string()).optional().describe('Only these fields of an edit were refused. The others are saved.'),
})
export type RefusedChange = z.infer<typeof RefusedChange>

export const notebookRoutes = {
  readNotebook: route({
    summary: "The learner's lists, words and journal entries that changed after a revision, oldest change first",
    method: 'get',
    path: '/me/notebook',
    access: 'activeLearner',
    topics: ['notebook'],
    input: NotebookRange,
    output: NotebookPage,
  }),
  changeNotebook: route({
    summary: 'Apply changes in order. It is safe to repeat, and a change that is refused holds up no other',
    method: 'post',
    path: '/me/notebook/changes',
    access: 'activeLearner',
    topics: ['notebook'],
    receipt: 'none',
    input: z.object({
      changes: z
        .array(z.union([Change, z.looseObject({ id: Id }).describe('A malformed change, which is refused alone.')]))
        .max(CHANGES_PER_REQUEST, fault({ key: 'rules.notebook.tooManyChanges', facts: { max: CHANGES_PER_REQUEST } })),
      bookmark: Bookmark.optional(),
    }),
    output: z.object({ refused: z.array(RefusedChange) }),
  }),
  splitWords: route({
    summary: 'Where the words of a sentence are, for scripts without spaces. Nothing is stored',
    method: 'post',
    path: '/words/split',
    access: 'activeLearner',
    topics: [],
    receipt: 'none',
    input: z.object({ text: z.string().max(2 * EXAMPLE_LIMIT) }),
    output: z.object({
      words: z.array(z.object({ start: z.number(), end: z.number() })).describe('Offsets in UTF-16 code units.'),
    }),
  }),
}
