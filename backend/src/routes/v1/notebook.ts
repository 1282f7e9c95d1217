import type { notebookRoutes } from '@tandem/domain/notebook/contract'
import { findWordsByDictionary } from '@tandem/domain/notebook/words'
import type { RouteHandlers } from '../../lib/dispatch'
import { changeNotebook } from '../../services/notebook/change'
import { readNotebook } from '../../services/notebook/read'

export const notebookHandlers: RouteHandlers<typeof notebookRoutes> = {
  readNotebook: ({ actor, input }) => readNotebook(actor.id, input),
  changeNotebook: ({ actor, input }) => changeNotebook(actor.id, input.changes, input.bookmark),
  splitWords: async ({ input }) => ({ words: findWordsByDictionary(input.text) }),
}
