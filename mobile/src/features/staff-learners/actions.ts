import type { Status } from '@tandem/domain/accounts/account'
import { inBulkLists } from '@tandem/domain/common/values'
import type { Learner } from '@tandem/domain/learners/contract'
import type { Decision } from '@tandem/domain/learners/decisions'
import type { Tone } from '@tandem/theme/colors'
import type { IconName } from '@/components/Icon'

export type ActionName = 'approve' | 'reject' | 'unreject' | 'reinstate' | 'pause' | 'resume' | 'suspend'

interface Action {
  request: { decision: Decision; seenStatus?: Status } | { looking: boolean }
  fits: (learner: Learner) => boolean
  icon: IconName
  tone: Tone
}

const is = (status: Status) => (learner: Learner) => learner.status === status

const hasFreeSeat =
  (looking: boolean) =>
  ({ status, profile }: Learner) =>
    status === 'active' && profile.targets.some((target) => !target.tandemId && target.looking === looking)

/** In the order offered. Reversing a rejection is an action of its own, so that approving many never does it unasked. */
export const actions: Record<ActionName, Action> = {
  approve: {
    request: { decision: 'approve', seenStatus: 'pending' },
    fits: is('pending'),
    icon: 'check',
    tone: 'primary',
  },
  reject: { request: { decision: 'reject' }, fits: is('pending'), icon: 'xmark', tone: 'danger' },
  pause: { request: { looking: false }, fits: hasFreeSeat(true), icon: 'pause', tone: 'info' },
  resume: { request: { looking: true }, fits: hasFreeSeat(false), icon: 'play', tone: 'info' },
  unreject: {
    request: { decision: 'approve', seenStatus: 'rejected' },
    fits: is('rejected'),
    icon: 'rotate-left',
    tone: 'info',
  },
  reinstate: { request: { decision: 'reinstate' }, fits: is('suspended'), icon: 'rotate-left', tone: 'info' },
  suspend: { request: { decision: 'suspend' }, fits: is('active'), icon: 'ban', tone: 'danger' },
}

export const actionNames = Object.keys(actions) as ActionName[]

/** The learners' ids, in lists as long as one request may hold. */
export const batchesOf = (learners: readonly Learner[]) => inBulkLists(learners.map(({ id }) => id))
