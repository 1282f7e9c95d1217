import { type Blossom, type Link, NONE } from './blossom'
import type { MatchingState } from './matching-state'

const reversed = ({ from, to }: Link): Link => ({ from: to, to: from })

/** The way round a blossom's cycle from one child to the first, in an even number of links. */
export function evenPathToBase({ links }: Blossom, childIndex: number): Link[] {
  return childIndex % 2 === 0 ? links.slice(0, childIndex).reverse().map(reversed) : links.slice(childIndex)
}

/** The way from each cluster of an alternating tree back to its root. */
export class Paths {
  /** For each inner cluster, the two ends of the edge by which its tree reached it. */
  readonly enteredFrom: Int32Array
  readonly enteredAt: Int32Array

  constructor(private readonly state: MatchingState) {
    this.enteredFrom = new Int32Array(state.vertexCount)
    this.enteredAt = new Int32Array(state.vertexCount)
  }

  /** The cycle that an edge between two outer clusters of one tree closes, from where their paths to the root meet. */
  cycleThrough(closing: Link): Link[] {
    const { clusterOf } = this.state
    const paths: [Link[], Link[]] = [[reversed(closing)], [closing]]
    const visited = new Set([clusterOf[closing.from], clusterOf[closing.to]])
    // Both paths climb in turn, so the work is in proportion to the cycle and not to the tree.
    let meeting = NONE
    for (let side = 0; meeting === NONE; side = 1 - side) {
      const path = paths[side]!
      const step = this.stepTowardsRoot(path[path.length - 1]!.to)
      if (!step) continue
      path.push(...step)
      const cluster = clusterOf[step[1].to]!
      if (visited.has(cluster)) meeting = cluster
      visited.add(cluster)
    }
    const upToMeeting = (path: Link[]) => path.slice(1, path.findIndex((link) => clusterOf[link.to] === meeting) + 1)
    return [...upToMeeting(paths[0]).reverse().map(reversed), closing, ...upToMeeting(paths[1])]
  }

  /** Gives a vertex a new mate, or none, and shifts every match between it and the unmatched root of its tree. */
  flipToRoot(vertex: number, newMate: number): void {
    const { state } = this
    for (;;) {
      const inner = state.mate[state.baseAround(vertex)]!
      state.makeBase(vertex)
      state.mate[vertex] = newMate
      if (inner === NONE) return
      vertex = this.enteredFrom[state.clusterOf[inner]!]!
      newMate = this.enteredAt[state.clusterOf[inner]!]!
      state.makeBase(newMate)
      state.mate[newMate] = vertex
    }
  }

  /** The links from an outer vertex's cluster to the next outer one, or null at the root. */
  private stepTowardsRoot(vertex: number): [Link, Link] | null {
    const base = this.state.baseAround(vertex)
    const inner = this.state.mate[base]!
    if (inner === NONE) return null
    const cluster = this.state.clusterOf[inner]!
    return [
      { from: base, to: inner },
      { from: this.enteredAt[cluster]!, to: this.enteredFrom[cluster]! },
    ]
  }
}
