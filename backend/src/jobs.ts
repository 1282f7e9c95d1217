import { HOUR_MS, MINUTE_MS } from '@tandem/domain/common/values'
import type { Chore } from './lib/jobs'
import { removeOldWriteReceipts } from './lib/write-receipts'
import { recheckSockets, type SocketServer } from './realtime/sockets'
import { removeExpiredSessions } from './services/accounts/sessions'
import { settleOverdueCalls } from './services/calls/finish'
import { currentNetwork } from './services/matching/network-cache'
import { workOnRuns } from './services/matching/work-on-runs'
import { removeOldReceipts } from './services/notebook/receipts'
import { trimChanges } from './services/proposals/network-changes'
import { lapseOldProposals } from './services/proposals/proposals'
import { announceNewDays } from './services/support/calendar'
import { clearHealthyTandems, CLEARING_PAUSE_MS } from './services/support/healthy-tandems'

export const choresOf = (io: SocketServer): Chore[] => [
  { name: 'removing expired sessions', everyMs: HOUR_MS, run: removeExpiredSessions },
  { name: "rechecking coordinators' sockets", everyMs: 1000, run: () => recheckSockets(io, 'coordinator') },
  { name: "rechecking learners' sockets", everyMs: 15_000, run: () => recheckSockets(io, 'learner') },
  { name: 'settling missed and lost calls', everyMs: 500, run: settleOverdueCalls },
  { name: 'working on matching runs', everyMs: 250, run: workOnRuns },
  { name: 'lapsing old proposals', everyMs: MINUTE_MS, run: lapseOldProposals },
  { name: "trimming the network's log of changes", everyMs: HOUR_MS, run: trimChanges },
  { name: 'keeping the view of the network current', everyMs: 5000, run: currentNetwork },
  { name: "removing notebooks' old receipts", everyMs: HOUR_MS, run: removeOldReceipts },
  { name: 'removing old receipts of writes', everyMs: HOUR_MS, run: removeOldWriteReceipts },
  { name: 'bringing back follow-ups', everyMs: MINUTE_MS, run: announceNewDays },
  { name: 'clearing healthy tandems', everyMs: CLEARING_PAUSE_MS, run: clearHealthyTandems },
]
