import type { LanguageBalance } from './schemas'
import { addTo, countLearners, mostCommon } from './counting'
import { canTeach, tandemMode } from './rules'
import type { Seat } from './seat'

const OFFERED_SHOWN = 3

/** Speakers' seats that the rules of language and mode cannot tell apart. */
interface Supply {
  seats: Seat[]
  /** How many of the seats are given to nobody yet. */
  spare: number
  givenTo: Map<Demand, number>
}

/** Learners' seats that can draw on the same supplies. */
interface Demand {
  seats: Seat[]
  supplies: Supply[]
}

/** Gives the demand one more speaker, if need be by moving another demand to a different supply. */
function serve(demand: Demand, tried = new Set<Demand>()): boolean {
  tried.add(demand)
  const supply = demand.supplies.find(({ spare }) => spare > 0) ?? demand.supplies.find((one) => makeRoom(one, tried))
  if (supply) give(supply, demand, 1)
  return supply !== undefined
}

function makeRoom(supply: Supply, tried: Set<Demand>): boolean {
  const [moved] = [...supply.givenTo].find(([one, given]) => given > 0 && !tried.has(one) && serve(one, tried)) ?? []
  if (moved) give(supply, moved, -1)
  return moved !== undefined
}

function give(supply: Supply, demand: Demand, count: number): void {
  supply.spare -= count
  supply.givenTo.set(demand, (supply.givenTo.get(demand) ?? 0) + count)
}

function suppliesOf(speakers: readonly Seat[], universityId: string): Supply[] {
  const byLanguage = new Map<string, Seat[]>()
  for (const seat of speakers) addTo(byLanguage, seat.language, seat)
  return [...byLanguage.values()].flatMap((seats) => {
    const byReach = new Map<string | boolean, Seat[]>()
    for (const seat of seats) {
      const meetsFromAfar = seat.atPartnerUniversity && seat.mode !== 'in_person'
      addTo(byReach, seat.universityId === universityId ? seat.mode : meetsFromAfar, seat)
    }
    return [...byReach.values()].map((alike) => ({ seats: alike, spare: alike.length, givenTo: new Map() }))
  })
}

/**
 * Sets one university's waiting `learners` of one language against the waiting seats of its `speakers`. A speaker counts
 * only if one of the learners could be paired with them, whatever the score.
 */
export function balanceOf(
  learners: readonly Seat[],
  speakers: readonly Seat[],
  areKeptApart: (learner: Seat, speaker: Seat) => boolean,
): LanguageBalance {
  const { language, universityId } = learners[0]!
  const supplies = suppliesOf(speakers, universityId)
  const drawsOn = (learner: Seat, { seats }: Supply) =>
    canTeach(learner, seats[0]!) && tandemMode(learner, seats[0]!) && seats.some((one) => !areKeptApart(learner, one))
  const suppliesFor = (learner: Seat) => supplies.filter((supply) => drawsOn(learner, supply))

  const alike = new Map<string, Seat[]>()
  for (const learner of learners)
    addTo(alike, String(suppliesFor(learner).map((one) => supplies.indexOf(one))), learner)
  const demands = [...alike.values()].map((seats): Demand => ({ seats, supplies: suppliesFor(seats[0]!) }))

  const unserved = demands.flatMap((demand) => {
    const first = demand.seats.findIndex(() => !serve(demand))
    return first < 0 ? [] : demand.seats.slice(first)
  })
  const pairable = supplies.flatMap((supply) => {
    const drawing = demands.filter((demand) => demand.supplies.includes(supply))
    return supply.seats.filter((one) => drawing.some(({ seats }) => seats.some((seat) => !areKeptApart(seat, one))))
  })
  const offers = (unserved.length > 0 ? unserved : learners).flatMap((seat) => seat.teaches)
  return {
    language,
    learners: learners.length,
    ownSpeakers: countLearners(pairable.filter((seat) => seat.universityId === universityId)),
    partnerSpeakers: countLearners(pairable.filter((seat) => seat.universityId !== universityId)),
    shortage: unserved.length,
    offered: mostCommon(offers).slice(0, OFFERED_SHOWN),
  }
}
