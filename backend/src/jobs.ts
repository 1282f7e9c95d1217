import { HOUR_MS, MINUTE_MS } from '@tandem/domain/common/values'
import type { Job } from './lib/jobs'
import { isMailOn } from './lib/mail/transport'
import { deleteOldWriteReceipts } from './lib/write-receipts'
import { recheckSockets, type SocketServer } from './realtime/sockets'
import { deleteExpiredEmailCodes } from './services/accounts/email-codes'
import { deleteExpiredSessions } from './services/accounts/sessions'
import { settleOverdueCalls } from './services/calls/finish'
import { foldLongChats } from './services/conversations/search'
import { queueDigests } from './services/mail/digest'
import { sendQueuedMails } from './services/mail/send-queued'
import { deleteExpiredMail } from './services/mail/status'
import { queueUnreadMails } from './services/mail/sweep-unread'
import { currentNetwork } from './services/matching/network-cache'
import { workOnRuns } from './services/matching/work-on-runs'
import { eraseUnusedMedia } from './services/media/retention'
import { sendDueMeetingNotices } from './services/meetings/notices'
import { deleteOldNotebookReceipts } from './services/notebook/receipts'
import { deleteOldNetworkChanges } from './services/proposals/network-changes'
import { lapseOldProposals } from './services/proposals/proposals'
import { announceNewDays } from './services/support/calendar'
import { markHealthyTandems, MARKING_PAUSE_MS } from './services/support/healthy-tandems'
import { screenSupportMessages } from './services/support/urgent'
import { storeVisits } from './services/users/last-seen'

const mailJobs: Job[] = [
  { name: 'sending mail', everyMs: 500, run: sendQueuedMails },
  { name: 'queueing mail about unread conversations', everyMs: MINUTE_MS, run: queueUnreadMails },
  { name: 'queueing digests', everyMs: MINUTE_MS, run: queueDigests },
]

export const jobsOf = (io: SocketServer): Job[] => [
  { name: 'deleting expired sessions', everyMs: HOUR_MS, run: deleteExpiredSessions },
  { name: 'deleting expired e-mail codes', everyMs: HOUR_MS, run: deleteExpiredEmailCodes },
  { name: "rechecking coordinators' sockets", everyMs: 1000, run: () => recheckSockets(io, 'coordinator') },
  { name: "rechecking learners' sockets", everyMs: 15_000, run: () => recheckSockets(io, 'learner') },
  { name: 'storing who was last seen', everyMs: 2000, run: storeVisits },
  { name: 'settling missed and lost calls', everyMs: 500, run: settleOverdueCalls },
  { name: 'working on matching runs', everyMs: 250, run: workOnRuns },
  { name: 'lapsing old proposals', everyMs: MINUTE_MS, run: lapseOldProposals },
  { name: "deleting the network's old changes", everyMs: HOUR_MS, run: deleteOldNetworkChanges },
  { name: 'keeping the cached network current', everyMs: 5000, run: currentNetwork },
  { name: "deleting notebooks' old receipts", everyMs: HOUR_MS, run: deleteOldNotebookReceipts },
  { name: 'deleting old receipts of writes', everyMs: HOUR_MS, run: deleteOldWriteReceipts },
  { name: 'screening support messages', everyMs: 250, run: screenSupportMessages },
  { name: 'erasing unused voice notes and photos', everyMs: MINUTE_MS, run: eraseUnusedMedia },
  { name: 'recalling meetings, and asking after them', everyMs: MINUTE_MS, run: sendDueMeetingNotices },
  { name: 'folding long chats for the search', everyMs: 5 * MINUTE_MS, run: foldLongChats },
  { name: 'bringing back follow-ups', everyMs: MINUTE_MS, run: announceNewDays },
  { name: 'marking healthy tandems', everyMs: MARKING_PAUSE_MS, run: markHealthyTandems },
  { name: 'deleting expired mail', everyMs: 10 * MINUTE_MS, run: deleteExpiredMail },
  ...(isMailOn() ? mailJobs : []),
]
