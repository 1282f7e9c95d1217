import fc from 'fast-check'
import { expect, test } from 'vitest'
import { type Blossom, NONE, verticesOf } from './blossom'
import { Duals } from './duals'
import type { MatchingState } from './matching-state'
import { SparseMatching } from './sparse-matching'

type Edge = { raised: number; other: number; weight: number }

function solveWith(matching: SparseMatching, edges: Edge[]) {
  for (const { raised, other, weight } of edges) matching.addEdge(raised, other, weight)
  matching.solve()
}

function blossomsAround(state: MatchingState, vertex: number): Blossom[] {
  const blossoms = []
  for (let blossom = state.parentOf(vertex); blossom; blossom = blossom.parent) blossoms.push(blossom)
  return blossoms
}

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0)

/** Duals that cover every edge bound every matching's weight, so a matching that meets the bound is the best. */
function expectProofOfOptimum({ state }: SparseMatching, edges: Edge[]) {
  const duals = new Duals(state)
  const mates = [...state.mate]
  const blossoms = [...new Set(mates.flatMap((_, vertex) => blossomsAround(state, vertex)))]
  const uncovered = edges.filter(({ raised, other, weight }) => {
    const aroundOther = blossomsAround(state, other)
    const common = blossomsAround(state, raised).filter((blossom) => aroundOther.includes(blossom))
    const shared = sum(common.map((blossom) => 2 * blossom.halfDual))
    if (duals.isInBlossom(raised)) expect(duals.sharedBy(raised, other)).toBe(shared)
    return duals.ofVertex[raised] + duals.ofVertex[other] + shared < weight
  })
  expect(uncovered).toEqual([])

  const values = [...duals.ofVertex, ...blossoms.map((blossom) => blossom.halfDual)]
  expect(values.filter((value) => value < 0 || !Number.isInteger(2 * value))).toEqual([])
  expect(mates.every((mate, vertex) => mate === NONE || mates[mate] === vertex)).toBe(true)

  const matched = edges.filter(({ raised, other }) => mates[raised] === other)
  expect(2 * matched.length).toBe(mates.filter((mate) => mate !== NONE).length)
  const bound = sum([...duals.ofVertex, ...blossoms.map((blossom) => blossom.halfDual * (blossom.size - 1))])
  expect(sum(matched.map((edge) => edge.weight))).toBe(bound)
}

test.each([
  { count: 9, spread: 4, bonus: 0, numRuns: 400 },
  { count: 41, spread: 3, bonus: 1000, numRuns: 100 },
  { count: 41, spread: 1000, bonus: 0, numRuns: 100 },
  { count: 501, spread: 50, bonus: 1e10, numRuns: 10 },
])('proves its optimum after each batch of edges: %o', ({ count, spread, bonus, numRuns }) => {
  const anyEdge = fc
    .record({ raised: fc.nat(count - 1), other: fc.nat(count - 1), weight: fc.nat(spread).map((n) => 1 + n + bonus) })
    .filter(({ raised, other }) => raised !== other)
  const selector = ({ raised, other }) => Math.min(raised, other) * count + Math.max(raised, other)
  const anyEdges = fc.noBias(fc.uniqueArray(anyEdge, { selector, minLength: count, maxLength: 4 * count, size: 'max' }))
  fc.assert(
    fc.property(anyEdges, fc.integer({ min: 1, max: 6 }), (edges, batches) => {
      const matching = new SparseMatching(count)
      const step = Math.ceil(edges.length / batches)
      for (let start = 0; start < edges.length; start += step) {
        solveWith(matching, edges.slice(start, start + step))
        expectProofOfOptimum(matching, edges.slice(0, start + step))
      }
    }),
    { seed: 3, numRuns },
  )
})

test('blossoms nested 20,000 deep are built, priced and turned without recursion', () => {
  const DEPTH = 20_000
  const count = 2 * DEPTH + 1
  // Each new pair closes an odd cycle with the blossom so far, by slightly lighter edges.
  const edges = Array.from({ length: DEPTH }, (_, level) => {
    const [left, right, weight] = [2 * level + 1, 2 * level + 2, 1e6 - 2 * level]
    return [
      { raised: left, other: right, weight },
      { raised: left, other: Math.max(left - 2, 0), weight },
      { raised: right, other: right - 2, weight },
    ]
  }).flat()
  const matching = new SparseMatching(count + 1)
  solveWith(matching, edges)
  const { state } = matching
  expect(blossomsAround(state, 0).length).toBeGreaterThan(DEPTH / 2)
  expect(verticesOf(state.outermostAround(0))).toHaveLength(count)
  expect(new Duals(state).sharedBy(0, 1)).toBeGreaterThan(0)

  solveWith(matching, [{ raised: count, other: 0, weight: 1e6 }])
  expect(state.mate.every((mate, vertex) => state.mate[mate] === vertex)).toBe(true)
})
