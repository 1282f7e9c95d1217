import type { DenseGraph } from './dense-graph'
import type { Duals } from './duals'
import { Shortlists } from './shortlists'
import type { Edge } from './sparse-matching'

const EDGES_PER_VERTEX = 5

/** Below one half, the step of the duals, so that it only ever breaks ties. */
const MAX_JITTER = 0.25

/** Without this, vertices that look alike would all ask for the same few partners. */
function jitter(u: number, v: number): number {
  const mixed = Math.imul(u + 1, 0x9e3779b1) ^ Math.imul(v + 1, 0x85ebca6b)
  return (Math.imul(mixed ^ (mixed >>> 15), 0x2c1b3c6d) >>> 16) * (MAX_JITTER / 2 ** 16)
}

/** Finds edges of a dense graph that a matching's duals do not cover. Only those can improve the matching. */
export class Pricing {
  /** Added to every weight, so that one more pair outweighs any gain among the other pairs. */
  private readonly pairBonus: number
  /** How many partners the bicliques offer each vertex. */
  private readonly choice: Int32Array
  /** No edge of the vertex weighs more. */
  private heaviest: Int32Array
  /** While two vertices both stay at or above this dual, their edge is known to be covered. */
  private safeDual: Float64Array | undefined

  constructor(private readonly graph: DenseGraph) {
    this.pairBonus = graph.maxWeight * Math.ceil(graph.vertexCount / 2)
    this.heaviest = new Int32Array(graph.vertexCount).fill(graph.maxWeight)
    this.choice = new Int32Array(graph.vertexCount)
    for (const { left, right } of graph.bicliques) {
      for (const u of left) this.choice[u]! += right.length
      for (const v of right) this.choice[v]! += left.length
    }
  }

  /** For each vertex, the few edges that the duals miss by most. The first call needs duals that are all zero. */
  findUncovered(duals: Duals): Edge[] {
    const { graph, safeDual } = this
    const { ofVertex } = duals
    const shortlists = new Shortlists(graph.vertexCount, EDGES_PER_VERTEX)
    const isSuspect = (vertex: number) => !safeDual || ofVertex[vertex]! < safeDual[vertex]!
    for (const { left, right } of graph.bicliques) {
      // Sorting the shorter side is cheaper, and the early stop works either way round.
      const [longer, shorter] = left.length > right.length ? [left, right] : [right, left]
      const byDual = [...shorter].sort((u, v) => ofVertex[u]! - ofVertex[v]!)
      const suspects = byDual.filter(isSuspect)
      for (const u of longer) this.price(u, isSuspect(u) ? byDual : suspects, duals, shortlists)
    }
    // A full list may have lost uncovered edges, and a blossom's dual may fall while its vertices' duals stand still.
    this.safeDual = ofVertex.map((dual, v) => (shortlists.isFull(v) || duals.isInBlossom(v) ? Infinity : dual))
    if (!safeDual) this.heaviest = this.heaviest.map((_, v) => this.weightOfBest(v, shortlists))
    return shortlists.pairs().map(([u, v]) => this.toEdge(u, v))
  }

  /** Offers `u` its uncovered edges to `partners`, which come in order of rising dual. This is the hot loop. */
  private price(u: number, partners: readonly number[], duals: Duals, shortlists: Shortlists): void {
    const { graph, heaviest } = this
    const { ofVertex } = duals
    const { bar } = shortlists
    const ownDual = ofVertex[u]! - this.pairBonus
    const ownHeaviest = heaviest[u]!
    const isInBlossom = duals.isInBlossom(u)
    for (let i = 0; i < partners.length; i++) {
      const v = partners[i]!
      let covered = ownDual + ofVertex[v]!
      if (covered >= ownHeaviest) break
      if (isInBlossom) covered += duals.sharedBy(u, v)
      if (covered >= heaviest[v]! || covered >= ownHeaviest) continue
      const toBeat = covered + (bar[u]! < bar[v]! ? bar[u]! : bar[v]!) - MAX_JITTER
      if (toBeat >= ownHeaviest) continue
      const needed = toBeat > 0 ? (toBeat + 1) | 0 : 1
      const weight = graph.weight(u, v, needed)
      if (weight >= needed && weight > covered) this.offer(u, v, weight - covered + jitter(u, v), shortlists)
    }
  }

  private offer(u: number, v: number, merit: number, shortlists: Shortlists): void {
    if (!(shortlists.wants(u, merit) || shortlists.wants(v, merit)) || this.graph.isExcluded(u, v)) return
    shortlists.offer(u, v, merit)
    shortlists.offer(v, u, merit)
  }

  private weightOfBest(vertex: number, shortlists: Shortlists): number {
    const best = shortlists.bestOf(vertex)
    return best === undefined ? 0 : this.graph.weight(vertex, best, 0)
  }

  /** The end with more choice is the scarce one, and will have the higher dual. Raising it saves a long search. */
  private toEdge(u: number, v: number): Edge {
    const weight = this.graph.weight(u, v, 0) + this.pairBonus
    return this.choice[u]! > this.choice[v]! ? { raised: u, other: v, weight } : { raised: v, other: u, weight }
  }
}
