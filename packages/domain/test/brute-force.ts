export interface Outcome {
  pairs: number
  total: number
}

/** The most pairs, then the highest total, by trying every matching. A weight of 0 is no edge. */
export function bruteForce(count: number, weight: (u: number, v: number) => number): Outcome {
  const best: Outcome[] = [{ pairs: 0, total: 0 }]
  for (let set = 1; set < 1 << count; set++) {
    const u = 31 - Math.clz32(set)
    const rest = set ^ (1 << u)
    best[set] = best[rest]
    for (let v = 0; v < u; v++) {
      if (!(rest & (1 << v)) || !weight(u, v)) continue
      const { pairs, total } = best[rest ^ (1 << v)]
      const option = { pairs: pairs + 1, total: total + weight(u, v) }
      if ((option.pairs - best[set].pairs || option.total - best[set].total) > 0) best[set] = option
    }
  }
  return best[(1 << count) - 1]
}
