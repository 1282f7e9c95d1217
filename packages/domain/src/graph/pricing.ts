import type { DenseGraph } from './dense-graph'
import type { Duals } from './duals'
import { Shortlists } from './shortlists'
import type { Edge } from './sparse-matching'

const EDGES_PER_VERTEX = 6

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
  /** No edge of the vertex weighs more. */
  private readonly heaviest: Float64Array
  private readonly degree: Int32Array
  /** While two vertices both stay at or above this dual, their edge is known to be covered. */
  private readonly safeDual: Float64Array
  private isFirst = true

  constructor(private readonly graph: DenseGraph) {
    this.pairBonus = graph.maxWeight * Math.ceil(graph.vertexCount / 2)
    this.heaviest = new Float64Array(graph.vertexCount).fill(graph.maxWeight + this.pairBonus)
    this.safeDual = new Float64Array(graph.vertexCount).fill(Infinity)
    this.degree = new Int32Array(graph.vertexCount)
    for (const { left, right } of graph.bicliques) {
      for (const u of left) this.degree[u]! += right.length
      for (const v of right) this.degree[v]! += left.length
    }
  }

  /** For each vertex, the few edges that the duals miss by most. */
  findUncovered(duals: Duals): Edge[] {
    const { graph, safeDual, degree } = this
    const { ofVertex } = duals
    const shortlists = new Shortlists(graph.vertexCount, EDGES_PER_VERTEX)
    const isSuspect = (vertex: number) => ofVertex[vertex]! < safeDual[vertex]!
    for (const { left, right } of graph.bicliques) {
      const byDual = Int32Array.from(right).sort((u, v) => ofVertex[u]! - ofVertex[v]!)
      const suspects = byDual.filter(isSuspect)
      for (const u of left) this.price(u, isSuspect(u) ? byDual : suspects, duals, shortlists)
    }
    for (let v = 0; v < graph.vertexCount; v++)
      safeDual[v] = shortlists.bar[v]! > 0 || duals.isInBlossom(v) ? Infinity : ofVertex[v]!

    const edges: Edge[] = []
    if (this.isFirst) this.heaviest.fill(0)
    shortlists.forEachPair((u, v) => {
      const weight = graph.weight(u, v) + this.pairBonus
      const raiseU = degree[u]! > degree[v]!
      edges.push(raiseU ? { u, v, weight } : { u: v, v: u, weight })
      this.heaviest[u] = Math.max(this.heaviest[u]!, weight)
      this.heaviest[v] = Math.max(this.heaviest[v]!, weight)
    })
    this.isFirst = false
    return edges
  }

  /** `partners` come in order of rising dual. */
  private price(u: number, partners: Int32Array, duals: Duals, shortlists: Shortlists): void {
    const { graph, heaviest, pairBonus } = this
    const { ofVertex } = duals
    const { bar } = shortlists
    const ownDual = ofVertex[u]!
    const ownHeaviest = heaviest[u]!
    for (let i = 0; i < partners.length; i++) {
      const v = partners[i]!
      const vertexDuals = ownDual + ofVertex[v]!
      if (vertexDuals >= ownHeaviest) break
      const covered = vertexDuals + duals.sharedBy(u, v)
      if (covered >= heaviest[v]! || covered >= ownHeaviest) continue
      const weight = graph.weight(u, v)
      const shortfall = weight + pairBonus - covered
      if (shortfall <= 0 || weight === 0) continue
      const toBeat = Math.min(bar[u]!, bar[v]!)
      if (shortfall + MAX_JITTER <= toBeat) continue
      const merit = shortfall + jitter(u, v)
      if (merit <= toBeat || graph.isExcluded(u, v)) continue
      shortlists.offer(u, v, merit)
      shortlists.offer(v, u, merit)
    }
  }
}
