import type { DenseGraph } from '../src/graph/dense-graph'

type Weight = (u: number, v: number) => number

export interface Outcome {
  pairs: number
  withPriority: number
  total: number
}

const isBetter = (a: Outcome, b: Outcome) =>
  (a.pairs - b.pairs || a.withPriority - b.withPriority || a.total - b.total) > 0

/** The most pairs, then vertices with priority, then weight, by trying every matching. A weight of 0 is no edge. */
export function bruteForce(count: number, weight: Weight, hasPriority = (_vertex: number) => false): Outcome {
  const best: Outcome[] = [{ pairs: 0, withPriority: 0, total: 0 }]
  for (let set = 1; set < 1 << count; set++) {
    const u = 31 - Math.clz32(set)
    const rest = set ^ (1 << u)
    best[set] = best[rest]
    for (let v = 0; v < u; v++) {
      if (!(rest & (1 << v)) || !weight(u, v)) continue
      const { pairs, withPriority, total } = best[rest ^ (1 << v)]
      const option = {
        pairs: pairs + 1,
        withPriority: withPriority + Number(hasPriority(u)) + Number(hasPriority(v)),
        total: total + weight(u, v),
      }
      if (isBetter(option, best[set])) best[set] = option
    }
  }
  return best[(1 << count) - 1]
}

/** A graph with no exclusions and no priorities. */
export function plainGraph(
  shape: Pick<DenseGraph, 'vertexCount' | 'facingGroups' | 'maxWeight'>,
  weight: Weight,
): DenseGraph {
  return {
    ...shape,
    weight,
    weigherFor: (group) => (u) => new Int32Array(group.map((v) => weight(u, v))),
    isExcluded: () => false,
    hasPriority: () => false,
  }
}
