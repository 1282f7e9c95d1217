import { randomUUID } from 'node:crypto'

export const listFields = (name = 'Words') => ({ kind: 'list', name, language: 'fr' }) as const

export const wordFields = (listId: string, term: string) =>
  ({ kind: 'word', listId, term, translation: '', example: '', mastered: false }) as const

export const entryFields = (body: string) =>
  ({ kind: 'journal', date: '2027-03-01', body, skills: [], mood: 3, callSessionId: null }) as const

export const creation = (fields) => ({
  id: randomUUID(),
  action: 'create',
  item: { id: randomUUID(), createdAt: new Date().toISOString(), ...fields },
})

/** Everything that the server holds for this learner, but for the marks of what was deleted. */
export async function storedItems({ api }) {
  const items = []
  for (let page = { revision: 0, hasMore: true, items: [] }; page.hasMore;) {
    page = await api.readNotebook({ afterRevision: page.revision, limit: 200 })
    items.push(...page.items)
  }
  return items.filter(({ kind }) => kind !== 'deleted')
}

export const textsOf = (items) => items.map(({ name, term, body }) => name ?? term ?? body).sort()
