import fc from 'fast-check'
import { expect, test } from 'vitest'
import type { Blossom } from './blossom'
import { type Part, verticesOf } from './blossom'
import { Duals } from './duals'
import { type Edge, SparseMatching } from './sparse-matching'

function blossomsAround(part: Part): Blossom[] {
  const blossoms = []
  for (let blossom = part.parent; blossom; blossom = blossom.parent) blossoms.push(blossom)
  return blossoms
}

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0)

/** Duals that cover every edge bound every matching's weight, so a matching that meets the bound is the best. */
function expectProofOfOptimum({ vertices }: SparseMatching, edges: Edge[]) {
  const duals = new Duals(vertices)
  const blossoms = [...new Set(vertices.flatMap(blossomsAround))]
  const uncovered = edges.filter(({ raised, other, weight }) => {
    const aroundOther = blossomsAround(vertices[other])
    const common = blossomsAround(vertices[raised]).filter((blossom) => aroundOther.includes(blossom))
    const shared = sum(common.map((blossom) => 2 * blossom.halfDual))
    if (duals.isInBlossom(raised)) expect(duals.sharedBy(raised, other)).toBe(shared)
    return duals.ofVertex[raised] + duals.ofVertex[other] + shared < weight
  })
  expect(uncovered).toEqual([])

  const values = [...duals.ofVertex, ...blossoms.map((blossom) => blossom.halfDual)]
  expect(values.filter((value) => value < 0 || !Number.isInteger(2 * value))).toEqual([])
  expect(vertices.every((vertex) => !vertex.mate || vertex.mate.mate === vertex)).toBe(true)

  const matched = edges.filter(({ raised, other }) => vertices[raised].mate === vertices[other])
  expect(2 * matched.length).toBe(vertices.filter((vertex) => vertex.mate).length)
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
        matching.addEdges(edges.slice(start, start + step))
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
  matching.addEdges(edges)
  const { vertices } = matching
  expect(blossomsAround(vertices[0]).length).toBeGreaterThan(DEPTH / 2)
  expect(verticesOf(vertices[0].cluster.top)).toHaveLength(count)
  expect(new Duals(vertices).sharedBy(0, 1)).toBeGreaterThan(0)

  matching.addEdges([{ raised: count, other: 0, weight: 1e6 }])
  expect(vertices.every((vertex) => vertex.mate?.mate === vertex)).toBe(true)
})
