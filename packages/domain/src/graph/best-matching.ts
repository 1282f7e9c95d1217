import type { DenseGraph } from './dense-graph'
import { Duals } from './duals'
import { Pricing } from './pricing'
import { SparseMatching } from './sparse-matching'

/**
 * The matching with the most pairs and, among those, the highest total weight.
 *
 * It solves a few edges a vertex, then adds edges that the solution's duals do not cover, until there are none. Duals
 * that cover every edge prove that the matching is the best of the whole graph.
 */
export function bestMatching(graph: DenseGraph, onRound?: (roundsDone: number) => void): [number, number][] {
  const matching = new SparseMatching(graph.vertexCount)
  const pricing = new Pricing(graph)
  for (let round = 1; ; round++) {
    const edges = pricing.findUncovered(new Duals(matching.vertices))
    if (edges.length === 0) break
    matching.addEdges(edges)
    onRound?.(round)
  }
  return matching.vertices.flatMap(({ id, mate }) => (mate && id < mate.id ? [[id, mate.id]] : []))
}
