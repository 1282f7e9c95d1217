import { Adjacency } from './adjacency'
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
  private readonly adjacency: Adjacency
  private readonly forest: Forest

  constructor(vertexCount: number) {
    this.vertices = Array.from({ length: vertexCount }, (_, id) => new Vertex(id))
    this.adjacency = new Adjacency(vertexCount)
    this.forest = new Forest(this.vertices, this.adjacency)
  }

  /** Adds edges and makes the matching the best again, keeping what they do not disturb. Returns their number. */
  addEdges(edges: Iterable<Edge>): number {
    let count = 0
    for (const edge of edges) {
      this.addEdge(edge)
      count++
    }
    if (count > 0) this.forest.search()
    return count
  }

  private addEdge({ raised, other, weight }: Edge): void {
    this.adjacency.add(raised, other, weight)
    this.adjacency.add(other, raised, weight)
    cover(this.vertices[raised]!, this.vertices[other]!, weight)
  }
}

/** Raises a vertex's dual until the edge is covered, and undoes the matches that this makes slack. */
function cover(vertex: Vertex, other: Vertex, weight: number): void {
  while (vertex.dualAt() + other.dualAt() < weight) {
    const { cluster } = vertex
    const { top } = cluster
    if (top instanceof Blossom) {
      // Handing a blossom's dual to its vertices leaves the edges inside it as tight as they were.
      if (top.halfDual > 0) unmatch(top.base)
      cluster.shift += top.halfDual
      expand(top)
    } else {
      unmatch(vertex)
      vertex.ownDual += weight - vertex.dualAt() - other.dualAt()
    }
  }
}

function unmatch(vertex: Vertex): void {
  if (vertex.mate) vertex.mate.mate = null
  vertex.mate = null
}
