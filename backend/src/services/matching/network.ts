import type { SeatId, SeatState } from '../proposals/seat-states'

/** The seats of those who speak one language and learn another. */
export interface SeatGroup {
  open: Set<SeatState>
  taken: Set<SeatState>
  /** The open seats, and those of the taken that are only proposed. */
  waiting: Set<SeatState>
}

const emptyGroup = (): SeatGroup => ({ open: new Set(), taken: new Set(), waiting: new Set() })

function entryOf<Value>(map: Map<string, Value>, key: string, create: () => NoInfer<Value>): Value {
  if (!map.has(key)) map.set(key, create())
  return map.get(key)!
}

/** The seats of all active learners, indexed by the languages that they speak and learn, and those of applicants. */
export class Network {
  /** Rises with every change, for whatever is worked out from the whole network and kept. */
  revision = 0
  private readonly seatsByLearner = new Map<string, SeatState[]>()
  private readonly waitingByUniversity = new Map<string, Set<SeatState>>()
  private readonly groupsBySpoken = new Map<string, Map<string, SeatGroup>>()
  private readonly openByFluent = new Map<string, Set<SeatState>>()
  private readonly applyingByUniversity = new Map<string, Set<SeatState>>()

  seatsOf(learnerId: string): readonly SeatState[] {
    return this.seatsByLearner.get(learnerId) ?? []
  }

  find({ userId, language }: SeatId): SeatState | undefined {
    return this.seatsOf(userId).find((state) => state.language === language)
  }

  filter(isWanted: (state: SeatState) => boolean): SeatState[] {
    const found: SeatState[] = []
    for (const states of this.seatsByLearner.values())
      for (const state of states) if (isWanted(state)) found.push(state)
    return found
  }

  waitingAt(universityId: string): SeatState[] {
    return [...(this.waitingByUniversity.get(universityId) ?? [])]
  }

  applyingAt(universityId: string): SeatState[] {
    return [...(this.applyingByUniversity.get(universityId) ?? [])]
  }

  /** The seats of a language's native speakers, by the language that they learn. */
  speakersOf(language: string): ReadonlyMap<string, SeatGroup> {
    return this.groupsBySpoken.get(language) ?? new Map()
  }

  /** The open seats of those who are fluent in a language. */
  openFluentIn(language: string): ReadonlySet<SeatState> {
    return this.openByFluent.get(language) ?? new Set()
  }

  /** The groups whose languages fit this seat both ways. */
  reciprocalTo({ seat }: SeatState): SeatGroup[] {
    return seat.teaches.flatMap((spoken) => this.speakersOf(seat.language).get(spoken) ?? [])
  }

  replaceLearner(learnerId: string, states: SeatState[]): void {
    this.revision++
    for (const old of this.seatsOf(learnerId)) for (const set of this.setsOf(old)) set.delete(old)
    this.seatsByLearner.delete(learnerId)
    const kept = states.filter(({ isActive, isApplying }) => isActive || isApplying)
    if (kept.length > 0) this.seatsByLearner.set(learnerId, kept)
    for (const state of kept) for (const set of this.setsOf(state)) set.add(state)
  }

  private setsOf({ seat, isOpen, isWaiting, isApplying }: SeatState): Set<SeatState>[] {
    if (isApplying) return [entryOf(this.applyingByUniversity, seat.universityId, () => new Set())]
    const sets = seat.teaches.flatMap((spoken) => {
      const groups = entryOf(this.groupsBySpoken, spoken, () => new Map<string, SeatGroup>())
      const group = entryOf(groups, seat.language, emptyGroup)
      return [isOpen ? group.open : group.taken, ...(isWaiting ? [group.waiting] : [])]
    })
    if (isOpen) for (const spoken of seat.fluentIn) sets.push(entryOf(this.openByFluent, spoken, () => new Set()))
    return isWaiting ? [...sets, entryOf(this.waitingByUniversity, seat.universityId, () => new Set())] : sets
  }
}
