import {
  ALL_STAGES,
  stagesPassed,
  unmatchedCauses,
  type PrivateCause,
  type PrivateFindings,
  type UnmatchedCause,
} from '@tandem/domain/matching/diagnosis'
import { obstacleByHand } from '../proposals/check-pairs'
import type { ExclusionReason } from '../proposals/excluded-pairs'
import { seatKey, type SeatState } from '../proposals/seat-states'
import { loadNames } from '../users/users'
import type { Network } from './network'

/** A speaker whom the learner's own diagnosis leaves out, and how far they would get through the rules. */
interface LeftOut {
  because: ExclusionReason | 'awaiting_approval'
  speaker: SeatState
  stages: number
}

interface Found {
  leftOut: LeftOut | undefined
  canPairByHand: boolean
}

const NOBODY: ReadonlySet<string> = new Set()

function hasHandCandidate(own: SeatState, network: Network, exclusions: ReadonlyMap<string, ExclusionReason>): boolean {
  for (const { waiting } of network.reciprocalTo(own))
    for (const other of waiting) if (!obstacleByHand(own, other, exclusions.get(other.userId))) return true
  return false
}

/** Looks among the university's applicants, and the learners excluded for this one, for a cause that only coordinators see. */
export function findPrivateCause(
  own: SeatState,
  cause: UnmatchedCause,
  network: Network,
  exclusions: ReadonlyMap<string, ExclusionReason>,
): Found {
  const excluded = [...exclusions.keys()].flatMap((id) => network.seatsOf(id)).filter(({ isActive }) => isActive)
  const [leftOut] = [...excluded, ...network.applyingAt(own.seat.universityId)]
    .map((speaker): LeftOut => ({
      because: exclusions.get(speaker.userId) ?? 'awaiting_approval',
      speaker,
      stages: stagesPassed(own.seat, { seat: speaker.seat, isOpen: speaker.isOpen || speaker.isApplying }, NOBODY),
    }))
    .filter(({ stages }) => stages > unmatchedCauses.indexOf(cause))
    .sort((a, b) => b.stages - a.stages || (seatKey(a.speaker) < seatKey(b.speaker) ? -1 : 1))
  return { leftOut, canPairByHand: hasHandCandidate(own, network, exclusions) }
}

/** Reads the applicants' names in one query, and gives a function that completes each of the findings. */
export async function nameApplicants(findings: Found[]): Promise<(found: Found) => PrivateFindings> {
  const ids = findings.flatMap(({ leftOut }) =>
    leftOut?.because === 'awaiting_approval' ? leftOut.speaker.userId : [],
  )
  const names = await loadNames(ids)
  const causeOf = ({ because: kind, speaker, stages }: LeftOut): PrivateCause =>
    kind === 'awaiting_approval'
      ? { kind, applicant: names.get(speaker.userId)!, wouldBeCandidate: stages === ALL_STAGES }
      : { kind }
  return ({ leftOut, canPairByHand }) => ({ privateCause: leftOut ? causeOf(leftOut) : null, canPairByHand })
}
