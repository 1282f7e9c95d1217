import { countBits } from '../common/bits'
import type { GroupWeigher } from '../graph/dense-graph'
import { type FreeTime, sharedQuarters } from '../profiles/shared-time'
import { interests, SLOT_COUNT } from '../profiles/traits'
import { addTo } from './counting'
import { pointsFrom, THRESHOLD_POINTS } from './score'
import type { Seat } from './seat'

// What two seats share is tallied in one number: quarters of an hour in the low bits, and interests above them.
const QUARTER_BITS = 9
const ONE_INTEREST = 1 << QUARTER_BITS

// A gain is one number too: what is added to a tally in the low bits, and above them whose tally it is.
const GAIN_BITS = QUARTER_BITS + 1

/** Someone who has `trait` gets `tally` added to theirs. */
interface Overlap {
  readonly trait: number
  readonly tally: number
}

/** The slots and interests of some seats, numbered. The same slot in two time zones has two numbers. */
class Traits {
  /** Seat i has the traits from `start[i]` up to `start[i + 1]` in `ofSeats`. */
  readonly start: Int32Array
  readonly ofSeats: Int32Array
  private used = 0
  /** The first traits: each slot of each time zone. */
  private readonly slots: FreeTime[]
  private readonly slotOverlaps: (Overlap[] | undefined)[]

  constructor(seats: readonly Seat[]) {
    const offsets = [...new Set(seats.map((seat) => seat.utcOffset))]
    this.slots = offsets.flatMap((utcOffset) =>
      Array.from({ length: SLOT_COUNT }, (_, slot) => ({ freeSlots: 1 << slot, utcOffset })),
    )
    this.slotOverlaps = this.slots.map(() => undefined)
    this.start = new Int32Array(seats.length + 1)
    this.ofSeats = new Int32Array(seats.reduce((sum, seat) => sum + countBits(seat.freeSlots) + seat.interestCount, 0))

    const otherInterests = new Map<string, number>()
    const addOtherInterest = (tag: string) => {
      if (!otherInterests.has(tag)) otherInterests.set(tag, this.slots.length + interests.length + otherInterests.size)
      this.ofSeats[this.used++] = otherInterests.get(tag)!
    }
    seats.forEach((seat, index) => {
      this.addBits(seat.freeSlots, offsets.indexOf(seat.utcOffset) * SLOT_COUNT)
      this.addBits(seat.interestBits, this.slots.length)
      seat.otherInterests.forEach(addOtherInterest)
      this.start[index + 1] = this.used
    })
  }

  /** An interest overlaps only itself. A slot also overlaps slots of other time zones. */
  overlapsOf(trait: number): Overlap[] {
    if (trait >= this.slots.length) return [{ trait, tally: ONE_INTEREST }]
    return (this.slotOverlaps[trait] ??= this.slots
      .map((slot, other) => ({ trait: other, tally: sharedQuarters(this.slots[trait]!, slot) }))
      .filter(({ tally }) => tally > 0))
  }

  private addBits(bits: number, firstTrait: number): void {
    for (let rest = bits; rest !== 0; rest &= rest - 1) {
      this.ofSeats[this.used++] = firstTrait + 31 - Math.clz32(rest & -rest)
    }
  }
}

/**
 * Scores a seat against a whole group, through an index of who has each slot and interest. Two seats share few of them,
 * so visiting only what they share is much faster than comparing each pair.
 */
class GroupIndex {
  /** For each trait, the places in the group of those who have it. */
  private readonly holders = new Map<number, number[]>()
  /** For each trait asked about so far, what it adds to the tallies of the group. */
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
    for (let i = 0; i < gains.length; i++) {
      const gain = gains[i]!
      result[gain >> GAIN_BITS]! += gain & ((1 << GAIN_BITS) - 1)
    }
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
      const places = this.holders.get(overlap.trait) ?? []
      for (let i = 0; i < places.length; i++) gains.push((places[i]! << GAIN_BITS) | overlap.tally)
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
