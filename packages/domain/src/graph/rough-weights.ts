import type { DenseGraph, FacingGroups, GroupWeigher } from './dense-graph'

/** The most that is kept for a whole graph. Rows beyond it are weighed again when they are needed. */
const KEPT_BYTES = 32 * 2 ** 20

/** Weighing a whole row at once takes about as long as weighing this share of it edge by edge. */
export const WHOLE_ROW_COST = 0.4

/**
 * The weights between two facing groups as a table, each rounded up to fit one byte. That is enough to rule out most
 * edges in each round without weighing them again.
 */
export class RoughWeights {
  /** The vertices of the longer group. */
  readonly rows: readonly number[]
  readonly columns: readonly number[]
  /** A byte shifted left by this is at least the weight that it stands for. Only a missing edge has 0. */
  readonly shift: number
  /** Each column's highest byte, then a spare row, then the kept rows. */
  readonly bytes: Uint8Array
  readonly highestInRow: Uint8Array
  private readonly keptRows: number
  private readonly weigh: GroupWeigher | null

  constructor(graph: DenseGraph, { left, right }: FacingGroups, keptShare: number) {
    this.rows = left.length > right.length ? left : right
    this.columns = this.rows === left ? right : left
    this.shift = Math.max(Math.ceil(Math.log2(graph.maxWeight / 255)), 0)
    this.keptRows = Math.floor(this.rows.length * keptShare)
    this.bytes = new Uint8Array((2 + this.keptRows) * this.columns.length)
    this.highestInRow = new Uint8Array(this.rows.length)
    const weigh = graph.weigherFor(this.columns)
    for (let row = 0; row < this.rows.length; row++) this.store(row, weigh(this.rows[row]!))
    this.weigh = this.keptRows < this.rows.length ? weigh : null
  }

  /** Where a row starts in `bytes`. It stays there until the next call. */
  load(row: number): number {
    if (row >= this.keptRows) this.store(row, this.weigh!(this.rows[row]!))
    return this.startOf(row)
  }

  /** Like `load`, but never weighs: for a row that is not kept, the columns' highest bytes stand in. */
  loadIfKept(row: number): number {
    return row < this.keptRows ? this.startOf(row) : 0
  }

  private startOf(row: number): number {
    return (row < this.keptRows ? 2 + row : 1) * this.columns.length
  }

  private store(row: number, weights: Int32Array): void {
    const { bytes, shift } = this
    const start = this.startOf(row)
    const roundUp = (1 << shift) - 1
    let highest = 0
    for (let column = 0; column < weights.length; column++) {
      const byte = (weights[column]! + roundUp) >> shift
      bytes[start + column] = byte
      if (byte > bytes[column]!) bytes[column] = byte
      if (byte > highest) highest = byte
    }
    this.highestInRow[row] = highest
  }
}

export function roughWeightsOf(graph: DenseGraph, keptBytes = KEPT_BYTES): RoughWeights[] {
  const allBytes = graph.facingGroups.reduce((sum, { left, right }) => sum + left.length * right.length, 0)
  const keptShare = allBytes > keptBytes ? keptBytes / allBytes : 1
  return graph.facingGroups.map((groups) => new RoughWeights(graph, groups, keptShare))
}
