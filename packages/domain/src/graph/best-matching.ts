import type { DenseGraph } from './dense-graph'
import { Duals } from './duals'
import { EdgeFinder } from './edge-finder'
import { SparseMatching } from './sparse-matching'

/**
 * The matching with the most pairs; among those, the most vertices that have priority; then the highest total weight.
 *
 * It solves a few edges a vertex, then adds edges that the solution's duals do not cover, until there are none. Duals
 * that cover every edge prove that the matching is the best of the whole graph.
 */
export function bestMatching(graph: DenseGraph, onRound?: (roundsDone: number) => void): [number, number][] {
  const matching = new SparseMatching(graph.vertexCount)
  const finder = new EdgeFinder(graph)
  let edges = finder.findHeaviest()
  for (let round = 1; matching.addEdges(edges) > 0; round++) {
    onRound?.(round)
    edges = finder.findUncovered(new Duals(matching.vertices))
  }
  return matching.vertices.filter(({ id, mate }) => mate && id < mate.id).map(({ id, mate }) => [id, mate!.id])
}
