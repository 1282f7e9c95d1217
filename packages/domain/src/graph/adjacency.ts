const FIRST_CAPACITY = 8

const isPowerOfTwo = (count: number) => (count & (count - 1)) === 0

/**
 * Each vertex's edges, at the places from `start[vertex]` up to `end[vertex]` in two arrays that all vertices share.
 * Arrays for each vertex would keep the garbage collector busy.
 */
export class Adjacency {
  readonly start: Int32Array
  readonly end: Int32Array
  neighbours: Int32Array
  weights: Float64Array
  private used: number

  constructor(vertexCount: number) {
    this.start = new Int32Array(vertexCount).map((_, vertex) => vertex * FIRST_CAPACITY)
    this.end = this.start.slice()
    this.used = vertexCount * FIRST_CAPACITY
    this.neighbours = new Int32Array(4 * this.used)
    this.weights = new Float64Array(4 * this.used)
  }

  add(vertex: number, neighbour: number, weight: number): void {
    const count = this.end[vertex]! - this.start[vertex]!
    if (count >= FIRST_CAPACITY && isPowerOfTwo(count)) this.doubleCapacity(vertex, count)
    const place = this.end[vertex]!++
    this.neighbours[place] = neighbour
    this.weights[place] = weight
  }

  /** Moves a full list behind all the others. */
  private doubleCapacity(vertex: number, count: number): void {
    if (this.used + 2 * count > this.neighbours.length) this.grow()
    const { neighbours, weights, used } = this
    const from = this.start[vertex]!
    for (let i = 0; i < count; i++) {
      neighbours[used + i] = neighbours[from + i]!
      weights[used + i] = weights[from + i]!
    }
    this.start[vertex] = used
    this.end[vertex] = used + count
    this.used += 2 * count
  }

  private grow(): void {
    const { neighbours, weights } = this
    this.neighbours = new Int32Array(3 * neighbours.length)
    this.weights = new Float64Array(3 * weights.length)
    this.neighbours.set(neighbours)
    this.weights.set(weights)
  }
}
