import { type Blossom, type Cluster, type Link, makeBase, type Vertex } from './blossom'

const reversed = ({ from, to }: Link): Link => ({ from: to, to: from })

/** The links from an outer cluster to the next outer one towards the root. */
function stepTowardsRoot({ top: { base } }: Cluster): [Link, Link] | null {
  return base.mate && [{ from: base, to: base.mate }, reversed(base.mate.cluster.entry!)]
}

/** The cycle that an edge between two outer clusters of one tree closes, from where their paths to the root meet. */
export function cycleThrough(closing: Link): Link[] {
  const paths: [Link[], Link[]] = [[reversed(closing)], [closing]]
  const visited = new Set([closing.from.cluster, closing.to.cluster])
  // Both paths climb in turn, so the work is in proportion to the cycle and not to the tree.
  let meeting: Cluster | undefined
  for (let side = 0; !meeting; side = 1 - side) {
    const path = paths[side]!
    const step = stepTowardsRoot(path[path.length - 1]!.to.cluster)
    if (!step) continue
    path.push(...step)
    const { cluster } = step[1].to
    if (visited.has(cluster)) meeting = cluster
    visited.add(cluster)
  }
  const upToMeeting = (path: Link[]) => path.slice(1, path.findIndex((link) => link.to.cluster === meeting) + 1)
  return [...upToMeeting(paths[0]).reverse().map(reversed), closing, ...upToMeeting(paths[1])]
}

/** The way round a blossom's cycle from one child to the first, in an even number of links. */
export function evenPathToBase({ links }: Blossom, childIndex: number): Link[] {
  return childIndex % 2 === 0 ? links.slice(0, childIndex).reverse().map(reversed) : links.slice(childIndex)
}

/** Gives a vertex a new mate, or none, and shifts every match between it and the unmatched root of its tree. */
export function flipPathToRoot(vertex: Vertex, mate: Vertex | null): void {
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
