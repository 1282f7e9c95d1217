/** For each vertex, the few partners with the highest merit so far. */
export class Shortlists {
  /** The merit that a partner must beat to get on a vertex's list. */
  readonly bar: Float64Array
  private readonly merits: Float64Array
  private readonly partners: Int32Array

  constructor(
    vertexCount: number,
    private readonly length: number,
  ) {
    this.bar = new Float64Array(vertexCount)
    this.merits = new Float64Array(vertexCount * length)
    this.partners = new Int32Array(vertexCount * length)
  }

  wants(vertex: number, merit: number): boolean {
    return merit > this.bar[vertex]!
  }

  offer(vertex: number, partner: number, merit: number): void {
    if (!this.wants(vertex, merit)) return
    const { merits, partners } = this
    const first = vertex * this.length
    const last = first + this.length - 1
    let place = last
    for (; place > first && merits[place - 1]! < merit; place--) {
      merits[place] = merits[place - 1]!
      partners[place] = partners[place - 1]!
    }
    merits[place] = merit
    partners[place] = partner
    this.bar[vertex] = merits[last]!
  }

  isFull(vertex: number): boolean {
    return this.bar[vertex]! > 0
  }

  bestOf(vertex: number): number | undefined {
    return this.merits[vertex * this.length]! > 0 ? this.partners[vertex * this.length] : undefined
  }

  /** Each listed pair once, even when both vertices list it. */
  pairs(): [number, number][] {
    const pairs: [number, number][] = []
    for (let place = 0; place < this.merits.length; place++) {
      if (this.merits[place] === 0) continue
      const vertex = Math.floor(place / this.length)
      const partner = this.partners[place]!
      if (vertex < partner || !this.has(partner, vertex)) pairs.push([vertex, partner])
    }
    return pairs
  }

  private has(vertex: number, partner: number): boolean {
    for (let place = vertex * this.length; place < (vertex + 1) * this.length; place++) {
      if (this.partners[place] === partner && this.merits[place]! > 0) return true
    }
    return false
  }
}
