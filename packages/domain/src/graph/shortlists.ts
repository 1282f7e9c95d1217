/** For each vertex, the few edges with the highest merit so far, best first. */
export class Shortlists {
  readonly meritToBeat: Float64Array
  private readonly lengths: Int32Array
  private readonly merits: Float64Array
  private readonly partners: Int32Array

  constructor(
    vertexCount: number,
    private readonly capacity: number,
  ) {
    this.meritToBeat = new Float64Array(vertexCount)
    this.lengths = new Int32Array(vertexCount)
    this.merits = new Float64Array(vertexCount * capacity)
    this.partners = new Int32Array(vertexCount * capacity)
  }

  /** Empties the lists. From now on they take only merits above `floor`. */
  clear(floor: number): void {
    this.meritToBeat.fill(floor)
    this.lengths.fill(0)
  }

  /** The merit must be above the vertex's `meritToBeat`. A full list drops its last edge. */
  add(vertex: number, partner: number, merit: number): void {
    const { capacity, lengths, merits, partners } = this
    if (!this.isFull(vertex)) lengths[vertex]!++
    const first = vertex * capacity
    let place = first + lengths[vertex]! - 1
    for (; place > first && merits[place - 1]! < merit; place--) {
      merits[place] = merits[place - 1]!
      partners[place] = partners[place - 1]!
    }
    merits[place] = merit
    partners[place] = partner
    if (this.isFull(vertex)) this.meritToBeat[vertex] = merits[first + capacity - 1]!
  }

  isFull(vertex: number): boolean {
    return this.lengths[vertex] === this.capacity
  }

  /** Each listed edge once, even when both vertices list it. */
  forEachEdge(visit: (u: number, v: number) => void): void {
    const { capacity, lengths, partners } = this
    for (let vertex = 0; vertex < lengths.length; vertex++) {
      const first = vertex * capacity
      for (let place = first; place < first + lengths[vertex]!; place++) {
        const partner = partners[place]!
        if (vertex < partner || !this.has(partner, vertex)) visit(vertex, partner)
      }
    }
  }

  private has(vertex: number, partner: number): boolean {
    const first = vertex * this.capacity
    for (let place = first; place < first + this.lengths[vertex]!; place++) {
      if (this.partners[place] === partner) return true
    }
    return false
  }
}
