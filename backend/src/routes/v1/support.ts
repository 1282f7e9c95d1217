import type { supportRoutes } from '@tandem/domain/support/contract'
import type { RouteHandlers } from '../../lib/dispatch'
import { listNeedsAttention, setDismissed } from '../../services/support/attention'
import { getSupportFigures, listColleagues, listInbox } from '../../services/support/inbox'
import { addNote, deleteNote, listNotes } from '../../services/support/notes'
import { addSavedReply, deleteSavedReply, editSavedReply, listSavedReplies } from '../../services/support/saved-replies'
import { handOverThread, reopenThread, resolveThread, setFollowUp } from '../../services/support/thread-actions'
import { getMySupport, getThread } from '../../services/support/thread-detail'

export const supportHandlers: RouteHandlers<typeof supportRoutes> = {
  listInbox: ({ actor, input }) => listInbox(actor, input),
  getSupportFigures: ({ actor }) => getSupportFigures(actor),
  listNeedsAttention: ({ actor, input }) => listNeedsAttention(actor, input),
  dismissAttention: ({ actor, input }) => setDismissed(actor, input, true),
  undoAttentionDismissal: ({ actor, input }) => setDismissed(actor, input, false),
  listColleagues: ({ actor, input }) => listColleagues(actor, input),

  getMySupport: ({ actor }) => getMySupport(actor),
  getSupportThread: ({ actor, input }) => getThread(actor, input.learnerId),
  resolveThread: ({ actor, input }) => resolveThread(actor, input.learnerId, input.seenSeq),
  reopenThread: ({ actor, input }) => reopenThread(actor, input.learnerId),
  handOverThread: ({ actor, input }) => handOverThread(actor, input.learnerId, input.coordinatorId),
  setFollowUp: ({ actor, input }) => setFollowUp(actor, input.learnerId, input.date),

  listSupportNotes: ({ actor, input }) => listNotes(actor, input.learnerId, input),
  addSupportNote: ({ actor, input }) => addNote(actor, input),
  deleteSupportNote: ({ actor, input }) => deleteNote(actor, input.learnerId, input.noteId),

  listSavedReplies: ({ actor, input }) => listSavedReplies(actor, input),
  addSavedReply: ({ actor, input }) => addSavedReply(actor, input),
  editSavedReply: ({ actor, input }) => editSavedReply(actor, input.replyId, input),
  deleteSavedReply: ({ actor, input }) => deleteSavedReply(actor, input.replyId),
}
