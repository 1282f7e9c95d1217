import {
  ALL_STAGES,
  stagesPassed,
  unmatchedCauses,
  type PrivateCause,
  type PrivateFindings,
  type UnmatchedCause,
} from '@tandem/domain/matching/diagnosis'
import { obstacleByHand } from '../proposals/check-pairs'
import type { Bar } from '../proposals/excluded-pairs'
import { keyOf, type SeatState } from '../proposals/seat-states'
import { loadNames } from '../users/users'
import type { Network } from './network'

/** A speaker whom the learner's own diagnosis leaves out, and how far they would get through the rules. */
interface LeftOut {
  because: Bar | 'awaiting_approval'
  speaker: SeatState
  stages: number
}

interface Found {
  leftOut: LeftOut | undefined
  canPairByHand: boolean
}

const NOBODY: ReadonlySet<string> = new Set()

function hasHandCandidate(own: SeatState, network: Network, bars: ReadonlyMap<string, Bar>): boolean {
  for (const { waiting } of network.reciprocalTo(own))
    for (const other of waiting) if (!obstacleByHand(own, other, bars.get(other.userId))) return true
  return false
}

/** Looks among the university's applicants, and the learners whom this one is kept from, for a truer cause. */
export function findPrivately(
  own: SeatState,
  cause: UnmatchedCause,
  network: Network,
  bars: ReadonlyMap<string, Bar>,
): Found {
  const barred = [...bars.keys()].flatMap((id) => network.seatsOf(id)).filter(({ isActive }) => isActive)
  const [leftOut] = [...barred, ...network.applyingAt(own.seat.universityId)]
    .map((speaker): LeftOut => ({
      because: bars.get(speaker.userId) ?? 'awaiting_approval',
      speaker,
      stages: stagesPassed(own.seat, { seat: speaker.seat, isOpen: speaker.isOpen || speaker.isApplying }, NOBODY),
    }))
    .filter(({ stages }) => stages > unmatchedCauses.indexOf(cause))
    .sort((a, b) => b.stages - a.stages || (keyOf(a.speaker) < keyOf(b.speaker) ? -1 : 1))
  return { leftOut, canPairByHand: hasHandCandidate(own, network, bars) }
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
