import type { DenseGraph } from './dense-graph'
import { EdgeFinder } from './edge-finder'
import { roughWeightsOf } from './rough-weights'
import { SparseMatching } from './sparse-matching'

interface Options {
  onRound?: (roundsDone: number) => void
  /** The memory for remembering weights between rounds. It affects only the speed. */
  keptBytes?: number
}

/**
 * The matching with the most pairs; among those, the most vertices that have priority; then the highest total weight.
 *
 * It solves a few edges a vertex, then adds edges that the solution's duals do not cover, until there are none. Duals
 * that cover every edge prove that the matching is the best of the whole graph.
 */
export function bestMatching(graph: DenseGraph, { onRound, keptBytes }: Options = {}): [number, number][] {
  const matching = new SparseMatching(graph.vertexCount)
  const finder = new EdgeFinder(graph, roughWeightsOf(graph, keptBytes), matching)
  for (let round = 1, added = finder.addPromising(); added > 0; round++, added = finder.addUncovered()) {
    matching.solve()
    onRound?.(round)
  }
  return matching.pairs()
}
