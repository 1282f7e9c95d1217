/** A cluster's place in an alternating tree, as the rate at which its vertices' duals change with time. */
export const OUTER = -1
export const UNREACHED = 0
export const INNER = 1
export type Label = typeof OUTER | typeof UNREACHED | typeof INNER

/** A field that starts at plain 0 is laid out for small integers, and V8 rebuilds each object when a dual outgrows it. */
const FLOAT_ZERO = -0

export type Part = Vertex | Blossom

export interface Tree {
  readonly root: Vertex
  /** Every cluster that has joined. Some may have left since. */
  readonly clusters: Cluster[]
}

export interface Link {
  readonly from: Vertex
  readonly to: Vertex
}

export class Vertex {
  cluster: Cluster = new Cluster(this, 0)
  /** The vertex's dual, less the share that its cluster holds. */
  ownDual = FLOAT_ZERO
  mate: Vertex | null = null
  parent: Blossom | null = null
  readonly base: Vertex = this
  readonly size = 1

  constructor(readonly id: number) {}

  /** Time only passes during a search. */
  dualAt(time = 0): number {
    return this.ownDual + this.cluster.shift + this.cluster.label * time
  }
}

/**
 * An odd cycle of parts. `links[i]` leads from `children[i]` to the next child, and the odd links are matched.
 * The first child holds the base, the only vertex that has no mate inside the blossom.
 */
export class Blossom {
  parent: Blossom | null = null
  /** Twice this counts towards covering each edge inside the blossom. */
  halfDual = FLOAT_ZERO
  base: Vertex
  readonly size: number

  constructor(
    public children: Part[],
    public links: Link[],
  ) {
    this.base = children[0]!.base
    this.size = children.reduce((sum, child) => sum + child.size, 0)
  }
}

/** The vertices of an outermost part. Their duals move together, so one number here moves them all. */
export class Cluster {
  label: Label = UNREACHED
  /** The edge by which the tree reached an inner cluster. */
  entry: Link | null = null
  tree: Tree | null = null
  /** Counts towards the dual of each of the cluster's vertices. */
  shift = FLOAT_ZERO

  constructor(
    public top: Part,
    shift: number,
  ) {
    this.shift = shift
  }

  /** Changes the rate of the duals from `time` on, and keeps their value at that time. */
  relabel(label: Label, time: number): void {
    const change = (this.label - label) * time
    this.shift += change
    if (this.top instanceof Blossom) this.top.halfDual -= change
    this.label = label
  }
}

/** Blossoms can nest thousands deep, so nothing here recurses. */
export function verticesOf(part: Part): Vertex[] {
  if (part instanceof Vertex) return [part]
  const vertices: Vertex[] = []
  const blossoms = [part]
  for (let blossom = blossoms.pop(); blossom; blossom = blossoms.pop()) {
    for (const child of blossom.children) {
      if (child instanceof Vertex) vertices.push(child)
      else blossoms.push(child)
    }
  }
  return vertices
}

// The largest child shares its cluster with the blossom, so shrinking and expanding visit only the smaller ones.
const largestOf = (parts: Part[]) => parts.reduce((largest, part) => (part.size > largest.size ? part : largest))

function moveTo(cluster: Cluster, part: Part): void {
  for (const vertex of verticesOf(part)) {
    vertex.ownDual += vertex.cluster.shift - cluster.shift
    vertex.cluster = cluster
  }
}

/** Makes a blossom of a cycle of unreached clusters. The first link starts at the one that holds the base. */
export function shrink(links: Link[]): Cluster {
  const children = links.map((link) => link.from.cluster.top)
  const largest = largestOf(children)
  const { cluster } = largest.base
  const blossom = new Blossom(children, links)
  for (const child of children) {
    child.parent = blossom
    if (child !== largest) moveTo(cluster, child)
  }
  cluster.top = blossom
  return cluster
}

/** Makes each child of an unreached outermost blossom a cluster of its own. */
export function expand(blossom: Blossom): void {
  const largest = largestOf(blossom.children)
  const { cluster } = blossom.base
  for (const child of blossom.children) {
    child.parent = null
    if (child !== largest) moveTo(new Cluster(child, cluster.shift), child)
  }
  cluster.top = largest
}

/** Matches the inside of a vertex's cluster anew, with that vertex as the base. The caller gives it its mate. */
export function makeBase(vertex: Vertex): void {
  const pending: [Part, Vertex][] = [[vertex.cluster.top, vertex]]
  for (let next = pending.pop(); next; next = pending.pop()) {
    const [outermost, base] = next
    if (outermost.base === base) continue
    for (let child: Part = base; child !== outermost; child = child.parent!) {
      const blossom: Blossom = child.parent!
      const { children, links } = blossom
      const start = children.indexOf(child)
      // Of the two ways round to the old base, the one of even length swaps its matched and unmatched links.
      const [first, end] = start % 2 === 0 ? [0, start] : [start + 1, links.length]
      for (let i = first; i < end; i += 2) {
        const { from, to } = links[i]!
        from.mate = to
        to.mate = from
        pending.push([children[i]!, from], [children[(i + 1) % children.length]!, to])
      }
      blossom.base = base
      if (start === 0) continue
      blossom.children = children.slice(start).concat(children.slice(0, start))
      blossom.links = links.slice(start).concat(links.slice(0, start))
    }
  }
}
