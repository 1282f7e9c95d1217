import fc from 'fast-check'
import { expect, test } from 'vitest'
import { bruteForce, plainGraph } from '../../test/brute-force'
import { bestMatching } from './best-matching'
import type { DenseGraph } from './dense-graph'

type Weight = (u: number, v: number) => number
const range = (length: number) => Array.from({ length }, (_, index) => index)

function completeGraph(vertexCount: number, maxWeight: number, weight: Weight): DenseGraph {
  const facingGroups = range(vertexCount).map((u) => ({ left: [u], right: range(u) }))
  return plainGraph({ vertexCount, maxWeight, facingGroups }, weight)
}

function solve(graph: DenseGraph) {
  let rounds = 0
  const pairs = bestMatching(graph, (done) => (rounds = done))
  const weights = pairs.map(([u, v]) => graph.weight(u, v, 0))
  expect(new Set(pairs.flat()).size).toBe(2 * pairs.length)
  expect(weights).not.toContain(0)
  const withPriority = pairs.flat().filter(graph.hasPriority).length
  return {
    outcome: { pairs: pairs.length, withPriority, total: weights.reduce((sum, weight) => sum + weight, 0) },
    rounds,
  }
}

const SIZE = 14
const anyTable = (max: number) => fc.array(fc.nat(max), { minLength: SIZE * SIZE, maxLength: SIZE * SIZE })
const cell = (table: number[], u: number, v: number) => table[Math.max(u, v) * SIZE + Math.min(u, v)]

test.each([1, 3, 1_000_000])('equals brute force on graphs with weights up to %i', (maxWeight) => {
  fc.assert(
    fc.property(fc.nat(SIZE - 2), anyTable(maxWeight), anyTable(9), fc.nat(8), (count, weights, lots, sparseness) => {
      const isExcluded = (u, v) => cell(lots, u, v) < sparseness
      const graph = { ...completeGraph(count, maxWeight, (u, v) => cell(weights, u, v)), isExcluded }
      expect(solve(graph).outcome).toEqual(bruteForce(count, (u, v) => (isExcluded(u, v) ? 0 : cell(weights, u, v))))
    }),
    { seed: 1, numRuns: 300 },
  )
})

test('equals brute force when everyone wants the same partners, so that later rounds must find the rest', () => {
  let mostRounds = 0
  fc.assert(
    fc.property(fc.constantFrom(SIZE - 1, SIZE), anyTable(12), (count, noise) => {
      const weight = (u, v) => 1 + (u + v) * 4 + cell(noise, u, v)
      const { outcome, rounds } = solve(completeGraph(count, 200, weight))
      mostRounds = Math.max(mostRounds, rounds)
      expect(outcome).toEqual(bruteForce(count, weight))
    }),
    { seed: 2, numRuns: 100 },
  )
  expect(mostRounds).toBeGreaterThan(2)
})

test.each([1, 1_000_000])('equals brute force with priorities and weights up to %i', (maxWeight) => {
  const anySubset = fc.noBias(fc.nat(2 ** SIZE - 1))
  fc.assert(
    fc.property(
      fc.nat(SIZE - 2),
      anyTable(maxWeight),
      anyTable(9),
      fc.nat(9),
      anySubset,
      (count, weights, lots, sparseness, subset) => {
        const weight = (u, v) => (cell(lots, u, v) < sparseness ? 0 : cell(weights, u, v))
        const hasPriority = (vertex) => (subset & (1 << vertex)) > 0
        const graph = { ...completeGraph(count, maxWeight, weight), hasPriority }
        expect(solve(graph).outcome).toEqual(bruteForce(count, weight, hasPriority))
      },
    ),
    { seed: 4, numRuns: 300 },
  )
})

test('two light pairs beat one heavy pair', () => {
  const path = (u, v) => (Math.abs(u - v) !== 1 ? 0 : u + v === 3 ? 1000 : 1)
  expect(bestMatching(completeGraph(4, 1000, path))).toEqual([
    [0, 1],
    [2, 3],
  ])
})

test('pairs off an odd crowd of identical vertices in a few rounds', () => {
  const { outcome, rounds } = solve(completeGraph(1501, 7, () => 7))
  expect(outcome).toEqual({ pairs: 750, withPriority: 0, total: 750 * 7 })
  expect(rounds).toBeLessThan(4)
})
