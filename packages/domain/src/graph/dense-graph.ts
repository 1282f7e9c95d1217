/** Each vertex on the left may have an edge to each vertex on the right. */
export interface Biclique {
  readonly left: readonly number[]
  readonly right: readonly number[]
}

/** A graph with too many edges to store. Its vertices are numbered from 0. */
export interface DenseGraph {
  readonly vertexCount: number
  /** Every edge is in one of these. No vertex is on both sides of the same one. */
  readonly bicliques: readonly Biclique[]
  readonly maxWeight: number
  /**
   * A whole number up to `maxWeight`, the same either way round, or 0 where there is no edge. Called very often, so it
   * may give 0 as soon as it sees that the weight is below `needed`.
   */
  weight(u: number, v: number, needed: number): number
  /** Rules an edge out whatever its weight. Called only for the few edges that are about to be used. */
  isExcluded(u: number, v: number): boolean
}
