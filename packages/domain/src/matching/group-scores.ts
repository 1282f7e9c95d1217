import type { GroupWeigher } from '../graph/dense-graph'
import { sharedQuarters } from '../profiles/shared-time'
import { interests, SLOT_COUNT } from '../profiles/traits'
import { addTo } from './counting'
import { pointsFrom, THRESHOLD_POINTS } from './score'
import type { Seat } from './seat'

// What two seats share is tallied in one number: quarters of an hour in the low bits, and interests above them.
const QUARTER_BITS = 9
const ONE_INTEREST = 1 << QUARTER_BITS

/** The slots and interests of some seats, numbered. The same slot in two time zones has two numbers. */
class Traits {
  /** Seat i has the traits from `start[i]` up to `start[i + 1]` in `ofSeats`. */
  readonly start = [0]
  readonly ofSeats: number[] = []
  private readonly offsets: number[]
  private readonly overlaps = new Map<number, Overlap[]>()

  constructor(seats: readonly Seat[]) {
    this.offsets = [...new Set(seats.map((seat) => seat.utcOffset))]
    const firstInterest = this.offsets.length * SLOT_COUNT
    const otherInterests = new Map<string, number>()
    for (const seat of seats) {
      this.addBits(seat.freeSlots, this.offsets.indexOf(seat.utcOffset) * SLOT_COUNT)
      this.addBits(seat.interestBits, firstInterest)
      for (const tag of seat.otherInterests) {
        if (!otherInterests.has(tag)) otherInterests.set(tag, firstInterest + interests.length + otherInterests.size)
        this.ofSeats.push(otherInterests.get(tag)!)
      }
      this.start.push(this.ofSeats.length)
    }
  }

  /** An interest overlaps only itself. A slot also overlaps slots of other time zones. */
  overlapsOf(trait: number): Overlap[] {
    const slotCount = this.offsets.length * SLOT_COUNT
    if (trait >= slotCount) return [{ trait, tally: ONE_INTEREST }]
    let overlaps = this.overlaps.get(trait)
    if (overlaps) return overlaps
    this.overlaps.set(trait, (overlaps = []))
    for (let other = 0; other < slotCount; other++) {
      const tally = sharedQuarters(this.freeTimeOf(trait), this.freeTimeOf(other))
      if (tally > 0) overlaps.push({ trait: other, tally })
    }
    return overlaps
  }

  private freeTimeOf(slot: number) {
    return { freeSlots: 1 << (slot % SLOT_COUNT), utcOffset: this.offsets[Math.floor(slot / SLOT_COUNT)]! }
  }

  private addBits(bits: number, firstTrait: number): void {
    for (let rest = bits; rest !== 0; rest &= rest - 1) this.ofSeats.push(firstTrait + 31 - Math.clz32(rest & -rest))
  }
}

interface Overlap {
  readonly trait: number
  readonly tally: number
}

/**
 * Scores a seat against a whole group, through an index of who has each slot and interest. Two seats share few of them,
 * so visiting only what they share is much faster than comparing each pair.
 */
class GroupIndex {
  /** For each trait, the places in the group of those who have it. */
  private readonly holders = new Map<number, number[]>()
  /** For each trait asked about so far: a place in the group, what the trait adds to its tally, the next place… */
  private readonly gains = new Map<number, number[]>()
  private readonly interestCounts: number[] = []
  private readonly levelRanks: number[] = []
  private readonly result: Int32Array

  constructor(
    private readonly seats: readonly Seat[],
    private readonly traits: Traits,
    group: readonly number[],
  ) {
    const { start, ofSeats } = traits
    this.result = new Int32Array(group.length)
    group.forEach((member, place) => {
      this.interestCounts.push(seats[member]!.interestCount)
      this.levelRanks.push(seats[member]!.levelRank)
      for (let i = start[member]!; i < start[member + 1]!; i++) addTo(this.holders, ofSeats[i]!, place)
    })
  }

  score(seat: number): Int32Array {
    const { start, ofSeats } = this.traits
    this.result.fill(0)
    for (let i = start[seat]!; i < start[seat + 1]!; i++) {
      this.addToTallies(this.gains.get(ofSeats[i]!) ?? this.findGains(ofSeats[i]!))
    }
    this.turnTalliesToPoints(this.seats[seat]!)
    return this.result
  }

  private addToTallies(gains: number[]): void {
    const { result } = this
    for (let i = 0; i < gains.length; i += 2) result[gains[i]!]! += gains[i + 1]!
  }

  private turnTalliesToPoints({ interestCount, levelRank }: Seat): void {
    const { result, interestCounts, levelRanks } = this
    for (let place = 0; place < result.length; place++) {
      const quarters = result[place]! & (ONE_INTEREST - 1)
      const shared = result[place]! >> QUARTER_BITS
      const points = pointsFrom(
        quarters,
        shared,
        interestCount + interestCounts[place]!,
        levelRank - levelRanks[place]!,
      )
      // Zero below the threshold. A branch here would be mispredicted for every other pair.
      result[place] = points & ((THRESHOLD_POINTS - 1 - points) >> 31)
    }
  }

  private findGains(trait: number): number[] {
    const gains: number[] = []
    for (const overlap of this.traits.overlapsOf(trait)) {
      this.holders.get(overlap.trait)?.forEach((place) => gains.push(place, overlap.tally))
    }
    this.gains.set(trait, gains)
    return gains
  }
}

/** Scores in points, with 0 for those below the threshold. Seats are named by their index in `seats`. */
export function groupScorer(seats: readonly Seat[]): (group: readonly number[]) => GroupWeigher {
  const traits = new Traits(seats)
  return (group) => {
    const index = new GroupIndex(seats, traits, group)
    return (seat) => index.score(seat)
  }
}
