import type { EndReason } from '../tandems/contract'
import type { Ending } from './context'

interface EndedTandem {
  reason: EndReason
  note: string | null
  endedBy: { id: string; universityId: string } | null
}

/**
 * Why a tandem ended, for the coordinators of `learner`. A note was written for its writer's own university, and
 * whether another university suspended its student is that university's business.
 */
export function endingFor(
  learner: { id: string; universityId: string },
  partnerId: string,
  { reason, note, endedBy }: EndedTandem,
): Ending {
  if (!endedBy) return { reason, by: null, note: null }
  const isOurs = endedBy.universityId === learner.universityId
  const staff = isOurs ? 'own_university' : 'other_university'
  return {
    reason: !isOurs && (reason === 'suspension' || reason === 'coordinator') ? 'other_university' : reason,
    by: endedBy.id === learner.id ? 'learner' : endedBy.id === partnerId ? 'partner' : staff,
    note: isOurs ? note : null,
  }
}
