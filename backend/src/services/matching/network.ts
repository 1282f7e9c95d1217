import { onlineCircleOf } from '@tandem/domain/matching/rules'
import type { SeatId, SeatState } from './seat-states'

/** The seats of those who speak one language and learn another. */
export interface SeatGroup {
  open: Set<SeatState>
  taken: Set<SeatState>
  /** The open seats, and those of the taken that are only proposed. */
  waiting: Set<SeatState>
}

/** How many learners of one university and online circle are waiting for exactly these languages. */
export interface WaitingTally {
  universityId: string
  circle: ReturnType<typeof onlineCircleOf>
  languages: string[]
  learners: number
}

const emptyGroup = (): SeatGroup => ({ open: new Set(), taken: new Set(), waiting: new Set() })

function entryOf<Value>(map: Map<string, Value>, key: string, create: () => NoInfer<Value>): Value {
  if (!map.has(key)) map.set(key, create())
  return map.get(key)!
}

/** The seats of all active learners, indexed by the languages that they speak and learn. */
export class Network {
  private readonly seatsByLearner = new Map<string, SeatState[]>()
  private readonly waitingByUniversity = new Map<string, Set<SeatState>>()
  private readonly groupsBySpoken = new Map<string, Map<string, SeatGroup>>()
  private readonly talliesBySpoken = new Map<string, Map<string, WaitingTally>>()

  find({ userId, language }: SeatId): SeatState | undefined {
    return this.seatsByLearner.get(userId)?.find((state) => state.language === language)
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

  /** The seats of a language's native speakers, by the language that they learn. */
  speakersOf(language: string): ReadonlyMap<string, SeatGroup> {
    return this.groupsBySpoken.get(language) ?? new Map()
  }

  waitingSpeakersOf(language: string): Iterable<WaitingTally> {
    return this.talliesBySpoken.get(language)?.values() ?? []
  }

  /** The groups whose languages fit this seat both ways. */
  reciprocalTo({ seat }: SeatState): SeatGroup[] {
    return seat.nativeLanguages.flatMap((spoken) => this.speakersOf(seat.language).get(spoken) ?? [])
  }

  replaceLearner(learnerId: string, states: SeatState[]): void {
    const before = this.seatsByLearner.get(learnerId) ?? []
    for (const old of before) for (const set of this.setsOf(old)) set.delete(old)
    this.tally(before, -1)
    this.seatsByLearner.delete(learnerId)
    if (!states[0]?.isActive) return
    this.seatsByLearner.set(learnerId, states)
    for (const state of states) for (const set of this.setsOf(state)) set.add(state)
    this.tally(states, 1)
  }

  private tally(seatsOfLearner: SeatState[], change: 1 | -1): void {
    const waiting = seatsOfLearner.filter(({ isWaiting }) => isWaiting)
    if (!waiting[0]) return
    const { seat } = waiting[0]
    const languages = waiting.map(({ language }) => language).sort()
    const kind = { universityId: seat.universityId, circle: onlineCircleOf(seat), languages }
    const key = [kind.universityId, String(kind.circle), ...languages].join()
    for (const spoken of seat.nativeLanguages) {
      const tallies = entryOf(this.talliesBySpoken, spoken, () => new Map<string, WaitingTally>())
      entryOf(tallies, key, () => ({ ...kind, learners: 0 })).learners += change
    }
  }

  private setsOf({ seat, isOpen, isWaiting }: SeatState): Set<SeatState>[] {
    const sets = seat.nativeLanguages.flatMap((spoken) => {
      const groups = entryOf(this.groupsBySpoken, spoken, () => new Map<string, SeatGroup>())
      const group = entryOf(groups, seat.language, emptyGroup)
      return [isOpen ? group.open : group.taken, ...(isWaiting ? [group.waiting] : [])]
    })
    return isWaiting ? [...sets, entryOf(this.waitingByUniversity, seat.universityId, () => new Set())] : sets
  }
}
