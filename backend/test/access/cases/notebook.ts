import { randomUUID } from 'node:crypto'

// A notebook is always the caller's own. That no id reaches into another's is tested in notebook/server.test.ts.
const own = { owner: 'ana', alsoOpenTo: ['anotherLearner'] }

export default {
  readNotebook: own,
  changeNotebook: {
    ...own,
    input: () => ({ changes: [{ id: randomUUID(), action: 'delete', itemId: randomUUID() }] }),
  },
  splitWords: { ...own, input: () => ({ text: '我喜欢学习中文' }) },
}
