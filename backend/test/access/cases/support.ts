import { otherLearners } from '../outsiders'

const owner = 'coordinatorA'
const ofOwnUniversity = { owner, alsoOpenTo: ['anotherCoordinator'] }
const aboutAna = (rest = {}) => ({ owner, input: ({ ana }) => ({ learnerId: ana.id, ...rest }) })
const reply = { title: 'Welcome', body: 'Hi {{learner}}' }
const ofSavedReply = {
  owner,
  input: async ({ coordinatorA }) => ({ ...reply, replyId: (await coordinatorA.api.addSavedReply(reply)).id }),
}

export default {
  listInbox: ofOwnUniversity,
  getSupportFigures: ofOwnUniversity,
  listNeedsAttention: ofOwnUniversity,
  listColleagues: ofOwnUniversity,
  dismissAttention: aboutAna(),
  undoAttentionDismissal: aboutAna(),
  getMySupport: { owner: 'ana', alsoOpenTo: otherLearners },
  getSupportThread: aboutAna(),
  resolveThread: aboutAna(),
  reopenThread: aboutAna(),
  handOverThread: aboutAna({ coordinatorId: null }),
  setFollowUp: aboutAna({ date: null }),
  listSupportNotes: aboutAna(),
  addSupportNote: aboutAna({ body: 'Call next week' }),
  deleteSupportNote: {
    owner,
    async input({ ana, coordinatorA }) {
      const note = await coordinatorA.api.addSupportNote({ learnerId: ana.id, body: 'Call next week' })
      return { learnerId: ana.id, noteId: note.id }
    },
  },
  listDrafts: aboutAna(),
  getUniversityFacts: ofOwnUniversity,
  editUniversityFact: { ...ofOwnUniversity, input: () => ({ fact: 'credit', text: '2 ECTS for 20 hours' }) },
  listSavedReplies: ofOwnUniversity,
  addSavedReply: { ...ofOwnUniversity, input: () => reply },
  editSavedReply: ofSavedReply,
  deleteSavedReply: ofSavedReply,
}
