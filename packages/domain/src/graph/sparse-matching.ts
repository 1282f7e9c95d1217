import { Adjacency } from './adjacency'
import { Forest } from './forest'
import { MatchingState } from './matching-state'

/**
 * A matching of maximum weight in a graph that gains edges, with the duals that prove it. A dual is a number on a vertex
 * or a blossom, and duals cover an edge when those that hold it add up to its weight or more. No dual is negative, every
 * edge is covered and matched ones exactly, and an unmatched vertex has a dual of zero.
 *
 * Whole weights keep every dual a multiple of one half, so the arithmetic is exact.
 */
export class SparseMatching {
  readonly state: MatchingState
  private readonly adjacency: Adjacency
  private readonly forest: Forest

  constructor(vertexCount: number) {
    this.state = new MatchingState(vertexCount)
    this.adjacency = new Adjacency(vertexCount)
    this.forest = new Forest(this.state, this.adjacency)
  }

  /** The dual of `raised` rises to cover the edge. Either end gives the same result, though not as fast. */
  addEdge(raised: number, other: number, weight: number): void {
    this.adjacency.add(raised, other, weight)
    this.adjacency.add(other, raised, weight)
    this.cover(raised, other, weight)
  }

  /** Makes the matching the best again after new edges. The parts of it that they do not disturb are kept. */
  solve(): void {
    this.forest.search()
  }

  pairs(): [number, number][] {
    const pairs: [number, number][] = []
    this.state.mate.forEach((mate, vertex) => {
      if (vertex < mate) pairs.push([vertex, mate])
    })
    return pairs
  }

  /** Raises a vertex's dual until the edge is covered, and undoes the matches that are then more than covered. */
  private cover(vertex: number, other: number, weight: number): void {
    const { state } = this
    while (state.dualAt(vertex) + state.dualAt(other) < weight) {
      const part = state.outermostAround(vertex)
      if (typeof part === 'number') {
        state.unmatch(vertex)
        state.ownDual[vertex]! += weight - state.dualAt(vertex) - state.dualAt(other)
      } else {
        // Handing a blossom's dual to its vertices leaves the edges inside it covered as they were.
        if (part.halfDual > 0) state.unmatch(part.base)
        state.sharedDual[part.cluster]! += part.halfDual
        state.expand(part)
      }
    }
  }
}
