import {
  Blossom,
  type Cluster,
  expand,
  INNER,
  type Label,
  type Link,
  makeBase,
  OUTER,
  shrink,
  UNREACHED,
  type Vertex,
  verticesOf,
} from './blossom'
import { Timeline } from './timeline'

/** An edge from an outer vertex becomes tight, or an inner blossom's dual runs out. */
type TreeEvent = (Link & { time: number; weight: number }) | { time: number; blossom: Blossom }

const reversed = ({ from, to }: Link): Link => ({ from: to, to: from })

/**
 * One search of Edmonds' primal-dual method, from one unmatched vertex with a positive dual. As time passes, outer
 * duals fall and inner ones rise. The search ends when a tight edge reaches another unmatched vertex, or when an outer
 * dual reaches zero, so that its vertex can go unmatched in place of the root.
 */
export class AlternatingTree {
  private time = 0
  private readonly timeline = new Timeline<TreeEvent>()
  private readonly reached: Cluster[] = []
  /** The earliest known way to finish: at `time`, the outer `vertex` takes `mate`. */
  private end: { time: number; vertex: Vertex; mate: Vertex | null }

  constructor(private readonly root: Vertex) {
    this.end = { time: root.dualAt(), vertex: root, mate: null }
  }

  search(): void {
    this.addOuter(this.root.cluster)
    for (let event; (event = this.timeline.takeBefore(this.end.time));) {
      this.time = event.time
      if ('blossom' in event) {
        if (!event.blossom.parent) this.expandInner(event.blossom)
        continue
      }
      const { from, to, weight } = event
      const isOutdated = from.cluster === to.cluster || to.cluster.label === INNER || this.slack(from, to, weight) > 0
      if (isOutdated) continue
      if (to.cluster.label === OUTER) this.shrinkCycle(event)
      else this.addOuter(this.addInner(event))
    }
    for (const cluster of this.reached) cluster.relabel(UNREACHED, this.end.time)
    flipPathToRoot(this.end.vertex, this.end.mate)
  }

  private slack(from: Vertex, to: Vertex, weight: number): number {
    return from.dualAt(this.time) + to.dualAt(this.time) - weight
  }

  private label(cluster: Cluster, label: Label): void {
    cluster.relabel(label, this.time)
    this.reached.push(cluster)
  }

  /** Returns the cluster that the new one is matched with. */
  private addInner(entry: Link): Cluster {
    const { cluster } = entry.to
    const { top } = cluster
    if (top instanceof Blossom) this.timeline.add({ time: this.time + top.halfDual, blossom: top })
    cluster.entry = entry
    this.label(cluster, INNER)
    return top.base.mate!.cluster
  }

  private addOuter(cluster: Cluster): void {
    this.label(cluster, OUTER)
    for (const vertex of verticesOf(cluster.top)) this.watchOuter(vertex)
  }

  private watchOuter(vertex: Vertex): void {
    const zeroTime = this.time + vertex.dualAt(this.time)
    if (zeroTime < this.end.time) this.end = { time: zeroTime, vertex, mate: null }
    const { neighbours, weights } = vertex
    for (let i = 0; i < neighbours.length; i++) this.watchEdge(vertex, neighbours[i]!, weights[i]!)
  }

  private watchEdge(from: Vertex, to: Vertex, weight: number): void {
    const { cluster } = to
    if (cluster.label === INNER || cluster === from.cluster) return
    const slack = this.slack(from, to, weight)
    const time = this.time + (cluster.label === OUTER ? slack / 2 : slack)
    if (time >= this.end.time) return
    if (cluster.label === UNREACHED && !cluster.top.base.mate) this.end = { time, vertex: from, mate: to }
    else this.timeline.add({ time, from, to, weight })
  }

  private shrinkCycle(closing: Link): void {
    const links = cycleThrough(closing)
    const clusters = links.map((link) => link.from.cluster)
    const newlyOuter = clusters.filter(({ label }) => label === INNER).flatMap(({ top }) => verticesOf(top))
    for (const cluster of clusters) cluster.relabel(UNREACHED, this.time)
    this.label(shrink(links), OUTER)
    for (const vertex of newlyOuter) this.watchOuter(vertex)
  }

  /** The even path from the blossom's entry to its base stays in the tree, and the other children leave it. */
  private expandInner(blossom: Blossom): void {
    const { children, links, base } = blossom
    const entry = base.cluster.entry!
    base.cluster.relabel(UNREACHED, this.time)
    expand(blossom)
    const start = children.indexOf(entry.to.cluster.top)
    const path = start % 2 === 0 ? links.slice(0, start).reverse().map(reversed) : links.slice(start)
    const matches = [entry, ...path].filter((_, step) => step % 2 === 0).map((link) => this.addInner(link))
    const leavers = children.filter(
      (child) => child.base.cluster.label === UNREACHED && !matches.includes(child.base.cluster),
    )
    for (const vertex of leavers.flatMap(verticesOf)) {
      vertex.neighbours.forEach((neighbour, i) => {
        if (neighbour.cluster.label === OUTER) this.watchEdge(neighbour, vertex, vertex.weights[i]!)
      })
    }
    // The base's match is outer already.
    for (const cluster of matches.slice(0, -1)) this.addOuter(cluster)
  }
}

/** The links from an outer cluster to the next outer one towards the root. */
function stepTowardsRoot({ top: { base } }: Cluster): [Link, Link] | null {
  return base.mate && [{ from: base, to: base.mate }, reversed(base.mate.cluster.entry!)]
}

/** The cycle that an edge between two outer clusters closes, starting where their paths to the root meet. */
function cycleThrough(closing: Link): Link[] {
  const paths: [Link[], Link[]] = [[reversed(closing)], [closing]]
  const marked = [closing.from.cluster, closing.to.cluster]
  for (const cluster of marked) cluster.isMarked = true
  // Both paths climb in turn, so the work is in proportion to the cycle and not to the tree.
  let meeting: Cluster | undefined
  for (let side = 0; !meeting; side = 1 - side) {
    const path = paths[side]!
    const step = stepTowardsRoot(path[path.length - 1]!.to.cluster)
    if (!step) continue
    path.push(...step)
    const { cluster } = step[1].to
    if (cluster.isMarked) meeting = cluster
    cluster.isMarked = true
    marked.push(cluster)
  }
  for (const cluster of marked) cluster.isMarked = false
  const upToMeeting = (path: Link[]) => path.slice(1, path.findIndex((link) => link.to.cluster === meeting) + 1)
  return [...upToMeeting(paths[0]).reverse().map(reversed), closing, ...upToMeeting(paths[1])]
}

/** Gives an outer vertex a new mate, or none, and shifts every match between it and the root. */
function flipPathToRoot(vertex: Vertex, mate: Vertex | null): void {
  if (mate) {
    makeBase(mate)
    mate.mate = vertex
  }
  for (;;) {
    const inner = vertex.cluster.top.base.mate
    makeBase(vertex)
    vertex.mate = mate
    if (!inner) return
    const { from, to } = inner.cluster.entry!
    makeBase(to)
    to.mate = from
    vertex = from
    mate = to
  }
}
