import { Blossom, expand, Vertex } from './blossom'
import { Forest } from './forest'

export interface Edge {
  /** The end whose dual rises to cover the edge. Either end gives the same result, though not as fast. */
  readonly raised: number
  readonly other: number
  readonly weight: number
}

/**
 * A matching of maximum weight in a graph that gains edges, with the duals that prove it: no dual is negative, the
 * duals cover every edge's weight and meet it exactly on matched edges, and an unmatched vertex has a dual of zero.
 * Whole weights keep every dual a multiple of one half, so the arithmetic is exact.
 */
export class SparseMatching {
  readonly vertices: readonly Vertex[]

  constructor(vertexCount: number) {
    this.vertices = Array.from({ length: vertexCount }, (_, id) => new Vertex(id))
  }

  /** Adds edges and makes the matching the best again. The parts of it that they do not disturb are kept. */
  addEdges(edges: readonly Edge[]): void {
    for (const edge of edges) {
      const [raised, other] = [this.vertices[edge.raised]!, this.vertices[edge.other]!]
      connect(raised, other, edge.weight)
      connect(other, raised, edge.weight)
      cover(raised, other, edge.weight)
    }
    new Forest(this.vertices).search()
  }
}

function connect(from: Vertex, to: Vertex, weight: number): void {
  from.neighbours.push(to)
  from.weights.push(weight)
}

/** Raises a vertex's dual until the edge is covered, and undoes the matches that this makes slack. */
function cover(vertex: Vertex, other: Vertex, weight: number): void {
  const shortfall = () => weight - vertex.dualAt() - other.dualAt()
  while (shortfall() > 0) {
    const { cluster } = vertex
    const { top } = cluster
    if (top instanceof Blossom) {
      // Handing a blossom's dual to its vertices leaves the edges inside it as tight as they were.
      if (top.halfDual > 0) unmatch(top.base)
      cluster.shift += top.halfDual
      expand(top)
    } else {
      unmatch(vertex)
      vertex.ownDual += shortfall()
    }
  }
}

function unmatch(vertex: Vertex): void {
  if (vertex.mate) vertex.mate.mate = null
  vertex.mate = null
}
