import type { supportRoutes } from '@tandem/domain/support/contract'
import type { RouteHandlers } from '../../lib/dispatch'
import { listNeedsAttention, setDismissed } from '../../services/support/attention'
import { listDrafts } from '../../services/support/drafts'
import { getSupportFigures, listColleagues, listInbox } from '../../services/support/inbox'
import { addNote, deleteNote, listNotes } from '../../services/support/notes'
import { addSavedReply, deleteSavedReply, editSavedReply, listSavedReplies } from '../../services/support/saved-replies'
import { handOverThread, reopenThread, resolveThread, setFollowUp } from '../../services/support/thread-actions'
import { getMySupport, getThread } from '../../services/support/thread-detail'
import { editUniversityFact, loadUniversityFacts } from '../../services/support/university-facts'

export const supportHandlers: RouteHandlers<typeof supportRoutes> = {
  listInbox: ({ actor, input }) => listInbox(actor, input),
  getSupportFigures: ({ actor }) => getSupportFigures(actor),
  listNeedsAttention: ({ actor, input, locale }) => listNeedsAttention(actor, input, locale),
  dismissAttention: ({ actor, input }) => setDismissed(actor, input, true),
  undoAttentionDismissal: ({ actor, input }) => setDismissed(actor, input, false),
  listColleagues: ({ actor, input }) => listColleagues(actor, input),

  getMySupport: ({ actor }) => getMySupport(actor),
  getSupportThread: ({ actor, input, locale }) => getThread(actor, input.learnerId, locale),
  resolveThread: ({ actor, input }) => resolveThread(actor, input.learnerId, input.seenSeq),
  reopenThread: ({ actor, input }) => reopenThread(actor, input.learnerId),
  handOverThread: ({ actor, input }) => handOverThread(actor, input.learnerId, input.coordinatorId),
  setFollowUp: ({ actor, input }) => setFollowUp(actor, input.learnerId, input.date),

  listSupportNotes: ({ actor, input }) => listNotes(actor, input.learnerId, input),
  addSupportNote: ({ actor, input }) => addNote(actor, input),
  deleteSupportNote: ({ actor, input }) => deleteNote(actor, input.learnerId, input.noteId),

  listDrafts: ({ actor, input, locale }) => listDrafts(actor, input, locale),
  getUniversityFacts: ({ actor }) => loadUniversityFacts(actor.universityId),
  editUniversityFact: ({ actor, input }) => editUniversityFact(actor, input.fact, input),

  listSavedReplies: ({ actor, input }) => listSavedReplies(actor, input),
  addSavedReply: ({ actor, input }) => addSavedReply(actor, input),
  editSavedReply: ({ actor, input }) => editSavedReply(actor, input.replyId, input),
  deleteSavedReply: ({ actor, input }) => deleteSavedReply(actor, input.replyId),
}
