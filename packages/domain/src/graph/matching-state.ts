import { baseOf, Blossom, clusterNumberOf, type Label, type Link, NONE, type Part, verticesOf } from './blossom'

/**
 * A matching with its blossoms and duals, in arrays, which a search reads far faster than objects.
 *
 * A cluster is an outermost blossom, or a vertex that is in none. It has the number of one of its vertices. The duals of
 * its vertices move together, so one number moves them all.
 */
export class MatchingState {
  // For each vertex.
  readonly mate: Int32Array
  readonly clusterOf: Int32Array
  /** The vertex's dual, less its cluster's `sharedDual`. */
  readonly ownDual: Float64Array
  private readonly innermostBlossom: (Blossom | null)[]

  // For each cluster.
  readonly label: Int8Array
  readonly sharedDual: Float64Array
  readonly outermost: Part[]

  constructor(readonly vertexCount: number) {
    this.mate = new Int32Array(vertexCount).fill(NONE)
    this.clusterOf = new Int32Array(vertexCount).map((_, vertex) => vertex)
    this.ownDual = new Float64Array(vertexCount)
    this.innermostBlossom = new Array<Blossom | null>(vertexCount).fill(null)
    this.label = new Int8Array(vertexCount)
    this.sharedDual = new Float64Array(vertexCount)
    this.outermost = Array.from(this.clusterOf)
  }

  /** Time only passes during a search. */
  dualAt(vertex: number, time = 0): number {
    const cluster = this.clusterOf[vertex]!
    return this.ownDual[vertex]! + this.sharedDual[cluster]! + this.label[cluster]! * time
  }

  outermostAround(vertex: number): Part {
    return this.outermost[this.clusterOf[vertex]!]!
  }

  /** The base of the vertex's cluster. */
  baseAround(vertex: number): number {
    return baseOf(this.outermostAround(vertex))
  }

  parentOf(part: Part): Blossom | null {
    return typeof part === 'number' ? this.innermostBlossom[part]! : part.parent
  }

  /** Changes the rate of a cluster's duals from `time` on, and keeps their value at that time. */
  relabel(cluster: number, label: Label, time: number): void {
    const change = (this.label[cluster]! - label) * time
    const part = this.outermost[cluster]!
    if (typeof part !== 'number') part.halfDual -= change
    this.sharedDual[cluster]! += change
    this.label[cluster] = label
  }

  unmatch(vertex: number): void {
    const { mate } = this
    if (mate[vertex] !== NONE) mate[mate[vertex]!] = NONE
    mate[vertex] = NONE
  }

  /** Makes one cluster of a cycle of unreached ones. The first link starts at the one that holds the base. */
  shrink(links: Link[]): number {
    const children = links.map((link) => this.outermostAround(link.from))
    const blossom = new Blossom(children, links)
    for (const child of children) {
      this.setParent(child, blossom)
      this.moveTo(blossom.cluster, child)
    }
    this.outermost[blossom.cluster] = blossom
    return blossom.cluster
  }

  /** Makes each child of an unreached outermost blossom a cluster of its own. */
  expand(blossom: Blossom): void {
    for (const child of blossom.children) {
      const cluster = clusterNumberOf(child)
      this.setParent(child, null)
      this.sharedDual[cluster] = this.sharedDual[blossom.cluster]!
      this.moveTo(cluster, child)
      this.outermost[cluster] = child
    }
  }

  /** Matches the inside of a vertex's cluster anew, with that vertex as the base. The caller gives it its mate. */
  makeBase(vertex: number): void {
    if (this.baseAround(vertex) === vertex) return
    const pending = [{ part: this.outermostAround(vertex), base: vertex }]
    for (let next = pending.pop(); next; next = pending.pop()) {
      const { part, base } = next
      if (baseOf(part) === base) continue
      for (let child: Part = base; child !== part; child = this.parentOf(child)!) {
        const blossom: Blossom = this.parentOf(child)!
        const { children, links } = blossom
        const start = children.indexOf(child)
        // Of the two ways round to the old base, the one of even length swaps its matched and unmatched links.
        const [first, end] = start % 2 === 0 ? [0, start] : [start + 1, links.length]
        for (let i = first; i < end; i += 2) {
          const { from, to } = links[i]!
          this.mate[from] = to
          this.mate[to] = from
          pending.push({ part: children[i]!, base: from }, { part: children[(i + 1) % children.length]!, base: to })
        }
        blossom.base = base
        if (start === 0) continue
        blossom.children = children.slice(start).concat(children.slice(0, start))
        blossom.links = links.slice(start).concat(links.slice(0, start))
      }
    }
  }

  private setParent(part: Part, parent: Blossom | null): void {
    if (typeof part === 'number') this.innermostBlossom[part] = parent
    else part.parent = parent
  }

  /** Keeps the duals of the part's vertices as they are. */
  private moveTo(cluster: number, part: Part): void {
    const previous = this.clusterOf[baseOf(part)]!
    if (previous === cluster) return
    const difference = this.sharedDual[previous]! - this.sharedDual[cluster]!
    for (const vertex of verticesOf(part)) {
      this.ownDual[vertex]! += difference
      this.clusterOf[vertex] = cluster
    }
  }
}
