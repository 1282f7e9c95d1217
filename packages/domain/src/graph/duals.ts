import { Blossom, NONE, type Part } from './blossom'
import type { MatchingState } from './matching-state'

/** The duals of a matching at one moment, laid out so that those of any edge add up in constant time. */
export class Duals {
  readonly ofVertex: Float64Array
  /** Vertices share a number here when they share a blossom. */
  private readonly clusterOf: Int32Array
  /** Each vertex's place in an order that keeps every blossom together. */
  private readonly placeOf: Int32Array
  /** `least[k][p]` is the total dual of the blossoms that hold all the places from p to p + 2^k. */
  private readonly least: Float64Array[]

  constructor(state: MatchingState) {
    this.ofVertex = new Float64Array(state.vertexCount)
    this.clusterOf = new Int32Array(state.vertexCount).fill(NONE)
    this.placeOf = new Int32Array(state.vertexCount)
    const outermost: Blossom[] = []
    for (let vertex = 0; vertex < state.vertexCount; vertex++) {
      this.ofVertex[vertex] = state.dualAt(vertex)
      const part = state.outermostAround(vertex)
      if (typeof part === 'number') continue
      this.clusterOf[vertex] = part.cluster
      if (part.base === vertex) outermost.push(part)
    }
    this.least = [this.placeVertices(outermost)]
    for (let span = 1; span < this.least[this.least.length - 1]!.length; span *= 2) {
      const shorter = this.least[this.least.length - 1]!
      this.least.push(shorter.subarray(span).map((dual, place) => Math.min(dual, shorter[place]!)))
    }
  }

  isInBlossom(vertex: number): boolean {
    return this.clusterOf[vertex] !== NONE
  }

  /** The total dual of the blossoms that hold both vertices, of which one must be in a blossom. */
  sharedBy(u: number, v: number): number {
    if (this.clusterOf[u] !== this.clusterOf[v]) return 0
    const first = Math.min(this.placeOf[u]!, this.placeOf[v]!)
    const last = Math.max(this.placeOf[u]!, this.placeOf[v]!)
    const level = 31 - Math.clz32(last - first)
    const least = this.least[level]!
    return Math.min(least[first]!, least[last - (1 << level)]!)
  }

  /** Returns, for each place, the total dual of the blossoms that also hold the next place. */
  private placeVertices(outermost: Part[]): Float64Array {
    const sharedWithNext: number[] = []
    const pending = outermost.map((part) => ({ part, around: 0, withNext: 0 }))
    for (let next = pending.pop(); next; next = pending.pop()) {
      const { part, withNext } = next
      if (part instanceof Blossom) {
        const around = next.around + 2 * part.halfDual
        // The first child comes off the stack last, so it borders on whatever follows the blossom.
        part.children.forEach((child, i) => pending.push({ part: child, around, withNext: i ? around : withNext }))
      } else {
        this.placeOf[part] = sharedWithNext.length
        sharedWithNext.push(withNext)
      }
    }
    return new Float64Array(sharedWithNext)
  }
}
