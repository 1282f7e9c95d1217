import type { DenseGraph } from './dense-graph'
import { Duals } from './duals'
import { type RoughWeights, WHOLE_ROW_COST } from './rough-weights'
import { Shortlists } from './shortlists'
import type { SparseMatching } from './sparse-matching'

const EDGES_PER_VERTEX = 5

/** A first guess at a vertex's dual, as a share of its heaviest edge. It affects only the speed. */
const GUESSED_DUAL_SHARE = 0.6

/** Below one half, the step of the duals, so that it only ever breaks ties. */
const MAX_JITTER = 0.25

/** Without this, vertices that look alike would all ask for the same few partners. */
function jitter(u: number, v: number): number {
  const mixed = Math.imul(u + 1, 0x9e3779b1) ^ Math.imul(v + 1, 0x85ebca6b)
  return (Math.imul(mixed ^ (mixed >>> 15), 0x2c1b3c6d) >>> 16) * (MAX_JITTER / 2 ** 16)
}

/** Gives a matching the few edges of a dense graph that could improve it. Linear programming calls this pricing. */
export class EdgeFinder {
  /** Added to the weight of each edge of the vertex. */
  private readonly bonus: Float64Array
  private readonly partnerCount: Int32Array
  /** Each vertex's dual less its bonus, so that it compares with the graph's own weights. */
  private readonly dual: Float64Array
  /** While two vertices both stay at or above this dual, their edge is known to be covered. */
  private readonly safeDual: Float64Array
  /** Each table's columns by rising dual. They are kept between rounds, since a list nearly in order sorts fast. */
  private readonly columnOrders: number[][]
  /** An edge's merit is the amount by which its weight exceeds the duals. */
  private readonly shortlists: Shortlists

  constructor(
    private readonly graph: DenseGraph,
    private readonly tables: readonly RoughWeights[],
    private readonly matching: SparseMatching,
  ) {
    const { vertexCount } = graph
    this.dual = new Float64Array(vertexCount)
    this.safeDual = new Float64Array(vertexCount).fill(Infinity)
    this.columnOrders = tables.map(({ columns }) => [...columns.keys()])
    this.shortlists = new Shortlists(vertexCount, EDGES_PER_VERTEX)

    // A pair earns one unit, more than any gain in weight, and so does a matched vertex that has priority. The two never
    // compete, because a matching can grow to the most pairs without unmatching any vertex. So one unit serves both.
    const unit = 2 * graph.maxWeight * Math.ceil(vertexCount / 4)
    this.bonus = new Float64Array(vertexCount).fill(unit / 2)
    for (let vertex = 0; vertex < vertexCount; vertex++) if (graph.hasPriority(vertex)) this.bonus[vertex]! += unit

    this.partnerCount = new Int32Array(vertexCount)
    for (const { rows, columns } of tables) {
      rows.forEach((u) => (this.partnerCount[u]! += columns.length))
      columns.forEach((v) => (this.partnerCount[v]! += rows.length))
    }
  }

  /** Adds the edges to start from, and returns their number. Guessed duals keep all from choosing the same partners. */
  addPromising(): number {
    const { dual } = this
    const guess = (vertex: number, weight: number) =>
      (dual[vertex] = Math.max(dual[vertex]!, weight * GUESSED_DUAL_SHARE))
    for (const { rows, columns, highestInRow, bytes, shift } of this.tables) {
      rows.forEach((u, row) => guess(u, highestInRow[row]! << shift))
      columns.forEach((v, column) => guess(v, bytes[column]! << shift))
    }
    this.shortlists.clear(-Infinity)
    for (const table of this.tables) for (let row = 0; row < table.rows.length; row++) this.offerRow(table, row)
    return this.addShortlisted()
  }

  /** Adds, for each vertex, the few edges whose weight most exceeds the duals. Returns their number. */
  addUncovered(): number {
    const { bonus, dual, safeDual, shortlists } = this
    const duals = new Duals(this.matching.state)
    for (let v = 0; v < dual.length; v++) dual[v] = duals.ofVertex[v]! - bonus[v]!
    shortlists.clear(MAX_JITTER)
    this.tables.forEach((table, index) => this.checkTable(table, this.columnOrders[index]!, duals))
    // A full list may have lost uncovered edges, and a blossom's dual may fall while its vertices' duals stand still.
    for (let v = 0; v < dual.length; v++) {
      safeDual[v] = shortlists.isFull(v) || duals.isInBlossom(v) ? Infinity : dual[v]!
    }
    return this.addShortlisted()
  }

  private offerRow(table: RoughWeights, row: number): void {
    const { dual } = this
    const { meritToBeat } = this.shortlists
    const { columns, bytes, shift } = table
    const u = table.rows[row]!
    const start = table.load(row)
    const ownDual = dual[u]! - MAX_JITTER
    for (let column = 0; column < columns.length; column++) {
      const v = columns[column]!
      const weight = bytes[start + column]! << shift
      const meritAtMost = weight - ownDual - dual[v]!
      if ((meritAtMost > meritToBeat[u]! || meritAtMost > meritToBeat[v]!) && weight > 0) this.offer(u, v, weight, 0)
    }
  }

  private checkTable(table: RoughWeights, byDual: number[], duals: Duals): void {
    const { dual, safeDual } = this
    const { rows, columns } = table
    const isUnsafe = (vertex: number) => dual[vertex]! < safeDual[vertex]!
    byDual.sort((a, b) => dual[columns[a]!]! - dual[columns[b]!]!)
    const unsafe = byDual.filter((column) => isUnsafe(columns[column]!))
    for (let row = 0; row < rows.length; row++) this.checkRow(table, row, isUnsafe(rows[row]!) ? byDual : unsafe, duals)
  }

  /** `toCheck` holds columns by rising dual, so the first that covers the row's heaviest edge ends the search. */
  private checkRow(table: RoughWeights, row: number, toCheck: readonly number[], duals: Duals): void {
    const { dual } = this
    const { meritToBeat } = this.shortlists
    const { columns, bytes, shift } = table
    const u = table.rows[row]!
    const ownDual = dual[u]!
    const heaviest = table.highestInRow[row]! << shift
    const many = Math.floor(columns.length * WHOLE_ROW_COST)
    const hasManyToCheck = many < toCheck.length && ownDual + dual[columns[toCheck[many]!]!]! < heaviest
    const start = hasManyToCheck ? table.load(row) : table.loadIfKept(row)
    for (let i = 0; i < toCheck.length; i++) {
      const column = toCheck[i]!
      const v = columns[column]!
      const covered = ownDual + dual[v]!
      if (covered >= heaviest) break
      const atMost = bytes[start + column]! << shift
      if (covered >= atMost || atMost === 0) continue
      const byBlossoms = duals.isInBlossom(u) ? duals.sharedBy(u, v) : 0
      const meritAtMost = atMost - covered - byBlossoms + MAX_JITTER
      if (meritAtMost <= meritToBeat[u]! && meritAtMost <= meritToBeat[v]!) continue
      const weight = this.graph.weight(u, v)
      if (weight > 0) this.offer(u, v, weight, byBlossoms)
    }
  }

  private offer(u: number, v: number, weight: number, byBlossoms: number): void {
    const { dual, shortlists } = this
    const merit = weight - dual[u]! - dual[v]! - byBlossoms + jitter(u, v)
    const suitsU = merit > shortlists.meritToBeat[u]!
    const suitsV = merit > shortlists.meritToBeat[v]!
    if (!(suitsU || suitsV) || this.graph.isExcluded(u, v)) return
    if (suitsU) shortlists.add(u, v, merit)
    if (suitsV) shortlists.add(v, u, merit)
  }

  private addShortlisted(): number {
    const { graph, matching, bonus, partnerCount } = this
    let count = 0
    this.shortlists.forEachEdge((u, v) => {
      // The end with more partners is the scarce one, and will have the higher dual. Raising it saves a long search.
      const raised = partnerCount[u]! > partnerCount[v]! ? u : v
      matching.addEdge(raised, raised === u ? v : u, graph.weight(u, v) + bonus[u]! + bonus[v]!)
      count++
    })
    return count
  }
}
