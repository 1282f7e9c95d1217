import { HOUR_MS } from '@tandem/domain/common/values'
import type { Chore } from './lib/chores'
import { recheckSockets, type SocketServer } from './realtime/sockets'
import { removeExpiredSessions } from './services/accounts/sessions'

export const choresOf = (io: SocketServer): Chore[] => [
  { name: 'removing expired sessions', everyMs: HOUR_MS, run: removeExpiredSessions },
  { name: "rechecking coordinators' sockets", everyMs: 1000, run: () => recheckSockets(io, 'coordinator') },
  { name: "rechecking learners' sockets", everyMs: 15_000, run: () => recheckSockets(io, 'learner') },
]
