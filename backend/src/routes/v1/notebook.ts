import type { notebookRoutes } from '@tandem/domain/notebook/contract'
import { findWordsByDictionary } from '@tandem/domain/notebook/words'
import type { RouteHandlers } from '../../lib/dispatch'
import { inWords } from '../../lib/wording'
import { changeNotebook } from '../../services/notebook/change'
import { readNotebook } from '../../services/notebook/read'

export const notebookHandlers: RouteHandlers<typeof notebookRoutes> = {
  readNotebook: ({ actor, input }) => readNotebook(actor.id, input),
  async changeNotebook({ actor, input, locale }) {
    const { refused } = await changeNotebook(actor.id, input.changes, input.bookmark)
    return { refused: refused.map((change) => ({ ...change, message: inWords(locale, change.message) })) }
  },
  splitWords: async ({ input }) => ({ words: findWordsByDictionary(input.text) }),
}
