/** Two groups of vertices. Each vertex on the left may have an edge to each vertex on the right. */
export interface FacingGroups {
  readonly left: readonly number[]
  readonly right: readonly number[]
}

/** Gives a vertex's weight to each member of one group, in the group's order. The next call overwrites the result. */
export type GroupWeigher = (vertex: number) => Int32Array

/** A graph with too many edges to store. Its vertices are numbered from 0. */
export interface DenseGraph {
  readonly vertexCount: number
  /** Every edge is in exactly one of these. No vertex is on both sides of the same one. */
  readonly facingGroups: readonly FacingGroups[]
  readonly maxWeight: number
  /** A whole number up to `maxWeight`, the same either way round, or 0 where there is no edge. */
  weight(u: number, v: number): number
  /** The same weights for a whole group at once, which is several times as fast for each edge. */
  weigherFor(group: readonly number[]): GroupWeigher
  /** Rules an edge out whatever its weight. Called only for the few edges that are about to be used. */
  isExcluded(u: number, v: number): boolean
  /** Matching one more vertex that has priority outweighs any gain in weight. */
  hasPriority(vertex: number): boolean
}
