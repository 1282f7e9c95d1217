import type { DenseGraph, GroupWeigher } from './dense-graph'
import type { Duals } from './duals'
import { Shortlists } from './shortlists'
import type { Edge } from './sparse-matching'

const EDGES_PER_VERTEX = 5

/** Weighing a whole group at once takes about as long as weighing this share of it edge by edge. */
const WHOLE_GROUP_COST = 0.25

/** Below one half, the step of the duals, so that it only ever breaks ties. */
const MAX_JITTER = 0.25

/** Without this, vertices that look alike would all ask for the same few partners. */
function jitter(u: number, v: number): number {
  const mixed = Math.imul(u + 1, 0x9e3779b1) ^ Math.imul(v + 1, 0x85ebca6b)
  return (Math.imul(mixed ^ (mixed >>> 15), 0x2c1b3c6d) >>> 16) * (MAX_JITTER / 2 ** 16)
}

interface Sides {
  readonly longer: readonly number[]
  readonly shorter: readonly number[]
  readonly weighShorter: GroupWeigher
  /** The shorter side by rising dual. It is kept between rounds, since a list that is nearly in order sorts fast. */
  readonly byDual: number[]
}

/** Picks the few edges of a dense graph that could improve a matching. Linear programming calls this pricing. */
export class EdgeFinder {
  private readonly sides: Sides[]
  /** Added to the weight of each edge of the vertex. */
  private readonly bonus: Float64Array
  private readonly partnerCount: Int32Array
  /** No edge of the vertex weighs more, bonuses aside. */
  private readonly heaviest: Int32Array
  /** Each vertex's dual less its bonus, so that it compares with the graph's own weights. */
  private readonly dual: Float64Array
  /** While two vertices both stay at or above this dual, their edge is known to be covered. */
  private readonly safeDual: Float64Array
  private readonly shortlists: Shortlists

  constructor(private readonly graph: DenseGraph) {
    const { vertexCount } = graph
    this.heaviest = new Int32Array(vertexCount)
    this.dual = new Float64Array(vertexCount)
    this.safeDual = new Float64Array(vertexCount).fill(Infinity)
    this.shortlists = new Shortlists(vertexCount, EDGES_PER_VERTEX, MAX_JITTER)

    // A pair earns one unit, and so does a matched vertex that has priority. The two never compete, because a matching
    // can grow to the most pairs without unmatching any vertex. So one unit serves both, and the sums stay exact.
    const unit = 2 * graph.maxWeight * Math.ceil(vertexCount / 4)
    this.bonus = new Float64Array(vertexCount).map((_, vertex) => unit / 2 + (graph.hasPriority(vertex) ? unit : 0))

    this.partnerCount = new Int32Array(vertexCount)
    this.sides = graph.facingGroups.map(({ left, right }) => {
      for (const u of left) this.partnerCount[u]! += right.length
      for (const v of right) this.partnerCount[v]! += left.length
      const [longer, shorter] = left.length > right.length ? [left, right] : [right, left]
      return { longer, shorter, weighShorter: graph.weigherFor(shorter), byDual: [...shorter] }
    })
  }

  /** The edges to start from: the few heaviest of each vertex. */
  findHeaviest(): Iterable<Edge> {
    const { heaviest, shortlists } = this
    for (const { longer, shorter, weighShorter } of this.sides) {
      for (const u of longer) this.checkWholeGroup(u, shorter, weighShorter(u), null)
    }
    for (let vertex = 0; vertex < heaviest.length; vertex++) heaviest[vertex] = shortlists.weightOfBest(vertex)
    return this.shortlistedEdges()
  }

  /** For each vertex, the few edges whose weight most exceeds the duals. */
  findUncovered(duals: Duals): Iterable<Edge> {
    const { bonus, dual, safeDual, shortlists } = this
    shortlists.clear()
    for (let v = 0; v < dual.length; v++) dual[v] = duals.ofVertex[v]! - bonus[v]!
    for (const sides of this.sides) this.checkSides(sides, duals)
    // A full list may have lost uncovered edges, and a blossom's dual may fall while its vertices' duals stand still.
    for (let v = 0; v < dual.length; v++)
      safeDual[v] = shortlists.isFull(v) || duals.isInBlossom(v) ? Infinity : dual[v]!
    return this.shortlistedEdges()
  }

  private checkSides({ longer, shorter, weighShorter, byDual }: Sides, duals: Duals): void {
    const { dual, safeDual, heaviest } = this
    const isUnsafe = (vertex: number) => dual[vertex]! < safeDual[vertex]!
    const unsafe = byDual.sort((u, v) => dual[u]! - dual[v]!).filter(isUnsafe)
    const many = Math.floor(shorter.length * WHOLE_GROUP_COST)
    for (const u of longer) {
      const partners = isUnsafe(u) ? byDual : unsafe
      const blossoms = duals.isInBlossom(u) ? duals : null
      const hasManyToCheck = many < partners.length && dual[u]! + dual[partners[many]!]! < heaviest[u]!
      if (hasManyToCheck) this.checkWholeGroup(u, shorter, weighShorter(u), blossoms)
      else this.checkOneByOne(u, partners, blossoms)
    }
  }

  private checkWholeGroup(u: number, group: readonly number[], weights: Int32Array, blossoms: Duals | null): void {
    const { dual } = this
    const { meritToBeat } = this.shortlists
    const ownDual = dual[u]! - MAX_JITTER
    for (let i = 0; i < group.length; i++) {
      const v = group[i]!
      const weight = weights[i]!
      const meritAtMost = weight - ownDual - dual[v]!
      if ((meritAtMost > meritToBeat[u]! || meritAtMost > meritToBeat[v]!) && weight > 0)
        this.offer(u, v, weight, blossoms)
    }
  }

  /** `partners` come in order of rising dual, so the first that covers the heaviest edge of `u` ends the search. */
  private checkOneByOne(u: number, partners: readonly number[], blossoms: Duals | null): void {
    const { graph, dual, heaviest } = this
    for (let i = 0; i < partners.length; i++) {
      const v = partners[i]!
      const covered = dual[u]! + dual[v]!
      if (covered >= heaviest[u]!) break
      if (covered >= heaviest[v]!) continue
      const needed = covered > 0 ? (covered + 1) | 0 : 1
      const weight = graph.weight(u, v, needed)
      if (weight >= needed) this.offer(u, v, weight, blossoms)
    }
  }

  /** `blossoms` is null when `u` is in none. */
  private offer(u: number, v: number, weight: number, blossoms: Duals | null): void {
    const { dual, shortlists } = this
    const merit = weight - dual[u]! - dual[v]! - (blossoms ? blossoms.sharedBy(u, v) : 0) + jitter(u, v)
    const suitsU = merit > shortlists.meritToBeat[u]!
    const suitsV = merit > shortlists.meritToBeat[v]!
    if (!(suitsU || suitsV) || this.graph.isExcluded(u, v)) return
    if (suitsU) shortlists.add(u, v, weight, merit)
    if (suitsV) shortlists.add(v, u, weight, merit)
  }

  private shortlistedEdges(): Iterable<Edge> {
    const { bonus, partnerCount } = this
    return this.shortlists.edges((u, v, weight) => {
      // The end with more partners is the scarce one, and will have the higher dual. Raising it saves a long search.
      const raised = partnerCount[u]! > partnerCount[v]! ? u : v
      return { raised, other: raised === u ? v : u, weight: weight + bonus[u]! + bonus[v]! }
    })
  }
}
