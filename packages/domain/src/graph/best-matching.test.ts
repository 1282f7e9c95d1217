import fc from 'fast-check'
import { expect, test } from 'vitest'
import { bruteForce, plainGraph } from '../../test/brute-force'
import { bestMatching } from './best-matching'
import type { DenseGraph, FacingGroups } from './dense-graph'

type Weight = (u: number, v: number) => number
const range = (length: number) => Array.from({ length }, (_, index) => index)

/** Every two vertices face each other once: the halves of the list, then the halves of each half. */
function halves(vertices: number[]): FacingGroups[] {
  if (vertices.length < 2) return []
  const [left, right] = [vertices.slice(0, vertices.length >> 1), vertices.slice(vertices.length >> 1)]
  return [{ left, right }, ...halves(left), ...halves(right)]
}

const completeGraph = (vertexCount: number, maxWeight: number, weight: Weight) =>
  plainGraph({ vertexCount, maxWeight, facingGroups: halves(range(vertexCount)) }, weight)

function solve(graph: DenseGraph, keptBytes?: number) {
  let rounds = 0
  const pairs = bestMatching(graph, { keptBytes, onRound: (done) => (rounds = done) })
  const weights = pairs.map(([u, v]) => graph.weight(u, v))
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

test('the result is as good when few or no weights are kept between rounds', () => {
  const COUNT = 121
  const anyNumbers = fc.noBias(fc.array(fc.nat(999), { minLength: COUNT, maxLength: COUNT }))
  fc.assert(
    fc.property(anyNumbers, (numbers) => {
      const weight = (u, v) => ((numbers[u] ^ numbers[v]) % 3 ? numbers[u] * numbers[v] : 0)
      const graph = { ...completeGraph(COUNT, 1_000_000, weight), hasPriority: (vertex) => vertex % 3 === 0 }
      const { outcome } = solve(graph)
      expect([solve(graph, 0).outcome, solve(graph, 3000).outcome]).toEqual([outcome, outcome])
    }),
    { seed: 5, numRuns: 5 },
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
