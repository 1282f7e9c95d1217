import type { Adjacency } from './adjacency'
import { baseOf, INNER, type Label, NONE, OUTER, type Part, UNREACHED, verticesOf } from './blossom'
import type { MatchingState } from './matching-state'
import { evenPathToBase, Paths } from './paths'
import { Timeline } from './timeline'

const VISITS_ALONE = 1000

/**
 * Edmonds' primal-dual search. An alternating tree grows from each unmatched vertex with a positive dual. As time
 * passes, outer duals fall and inner ones rise. An edge is tight when its ends' duals add up to its weight. A tree is
 * done when a tight edge leads to another unmatched vertex, or when an outer dual reaches zero, so that its vertex can
 * go unmatched in place of the root.
 *
 * Each vertex sleeps until the first moment at which one of its edges could become tight. An edge can only get there
 * sooner when the label of one of its ends falls, and then that end is woken.
 */
export class Forest {
  private readonly timeline: Timeline
  private readonly paths: Paths
  /** For each cluster, the root of the tree that it is in. */
  private readonly rootOf: Int32Array
  /** For each root whose tree is not done, every cluster that has joined. Some may have left since. */
  private readonly trees: (number[] | null)[]
  private treeCount = 0

  constructor(
    private readonly state: MatchingState,
    private readonly adjacency: Adjacency,
  ) {
    this.timeline = new Timeline(state.vertexCount)
    this.paths = new Paths(state)
    this.rootOf = new Int32Array(state.vertexCount).fill(NONE)
    this.trees = new Array<number[] | null>(state.vertexCount).fill(null)
  }

  /**
   * Most roots find their way alone in a few steps, which is cheapest. The others search together, since one at a
   * time each would build and undo the same large blossoms.
   */
  search(): void {
    const unfinished: number[] = []
    for (let vertex = 0; vertex < this.state.vertexCount; vertex++) {
      if (this.needsTree(vertex) && !this.searchAlone(vertex)) unfinished.push(vertex)
    }
    this.timeline.reset()
    for (const vertex of unfinished) if (this.needsTree(vertex)) this.startTree(vertex)
    while (this.treeCount > 0) this.visitNext()
  }

  private needsTree(vertex: number): boolean {
    return this.state.mate[vertex] === NONE && this.state.dualAt(vertex) > 0
  }

  /** Returns false if it gave up. */
  private searchAlone(root: number): boolean {
    this.timeline.reset()
    this.startTree(root)
    for (let visits = 0; visits < VISITS_ALONE; visits++) {
      this.visitNext()
      if (this.treeCount === 0) return true
    }
    this.dissolveTree(root)
    return false
  }

  private startTree(root: number): void {
    this.trees[root] = []
    this.treeCount++
    // A root whose dual ends in one half starts that much later. The slack between trees is then a whole number.
    const dual = this.state.dualAt(root)
    this.timeline.wake(root, dual - Math.floor(dual))
  }

  private visitNext(): void {
    const vertex = this.timeline.next()
    const label = this.labelOf(vertex)
    if (this.trees[vertex]?.length === 0) this.addOuter(vertex, vertex)
    else if (label === INNER) this.visitInner(this.state.clusterOf[vertex]!)
    else if (label === OUTER && this.state.dualAt(vertex, this.timeline.now) === 0) this.finish(vertex, NONE)
    else this.visitEdges(vertex)
  }

  private labelOf(vertex: number): number {
    return this.state.label[this.state.clusterOf[vertex]!]!
  }

  private visitEdges(vertex: number): void {
    const isOuter = this.labelOf(vertex) === OUTER
    let place = this.findTightEdge(vertex, this.adjacency.start[vertex]!)
    for (; place !== NONE; place = this.findTightEdge(vertex, place + 1)) {
      const other = this.adjacency.neighbours[place]!
      this.follow(isOuter ? vertex : other, isOuter ? other : vertex)
      if (!isOuter || this.labelOf(vertex) !== OUTER) return this.timeline.wake(vertex, this.timeline.now)
    }
  }

  /** The next edge that a tree can follow. For the edges before it, sets the vertex's alarm. This is the hot loop. */
  private findTightEdge(vertex: number, firstPlace: number): number {
    const { now } = this.timeline
    const { neighbours, weights } = this.adjacency
    const { clusterOf, label, ownDual, sharedDual } = this.state
    const end = this.adjacency.end[vertex]!
    const ownCluster = clusterOf[vertex]!
    const ownLabel = label[ownCluster]!
    const dual = this.state.dualAt(vertex, now)
    let sleep = ownLabel === OUTER ? dual : Infinity
    let place = firstPlace
    for (; place < end; place++) {
      const other = neighbours[place]!
      const cluster = clusterOf[other]!
      const rate = ownLabel + label[cluster]!
      if (rate >= 0 || cluster === ownCluster) continue
      const slack = dual + ownDual[other]! + sharedDual[cluster]! + label[cluster]! * now - weights[place]!
      if (slack <= 0) break
      if (slack < sleep * -rate) sleep = slack / -rate
    }
    this.timeline.wake(vertex, now + sleep)
    return place < end ? place : NONE
  }

  /** Acts on a tight edge from an outer vertex. */
  private follow(from: number, to: number): void {
    const { state, rootOf } = this
    const root = rootOf[state.clusterOf[from]!]!
    const mate = state.mate[state.baseAround(to)]!
    if (rootOf[state.clusterOf[to]!] === root) {
      this.shrinkCycle(from, to, root)
    } else if (this.labelOf(to) === UNREACHED && mate !== NONE) {
      this.addInner(from, to, root)
      this.addOuter(mate, root)
    } else {
      this.finish(to, from)
      this.finish(from, to)
    }
  }

  private join(cluster: number, label: Label, root: number): void {
    this.state.relabel(cluster, label, this.timeline.now)
    this.rootOf[cluster] = root
    this.trees[root]!.push(cluster)
  }

  private leave(cluster: number): void {
    this.state.relabel(cluster, UNREACHED, this.timeline.now)
    this.rootOf[cluster] = NONE
  }

  private wakeAll(part: Part): void {
    const { timeline } = this
    if (typeof part === 'number') timeline.wake(part, timeline.now)
    else for (const vertex of verticesOf(part)) timeline.wake(vertex, timeline.now)
  }

  private addOuter(vertex: number, root: number): void {
    this.join(this.state.clusterOf[vertex]!, OUTER, root)
    this.wakeAll(this.state.outermostAround(vertex))
  }

  private addInner(from: number, to: number, root: number): void {
    const cluster = this.state.clusterOf[to]!
    const part = this.state.outermost[cluster]!
    this.paths.enteredFrom[cluster] = from
    this.paths.enteredAt[cluster] = to
    this.join(cluster, INNER, root)
    if (typeof part !== 'number') this.timeline.wake(part.base, this.timeline.now)
  }

  private shrinkCycle(from: number, to: number, root: number): void {
    const links = this.paths.cycleThrough({ from, to })
    for (const link of links) {
      if (this.labelOf(link.from) === INNER) this.wakeAll(this.state.outermostAround(link.from))
      this.leave(this.state.clusterOf[link.from]!)
    }
    this.join(this.state.shrink(links), OUTER, root)
  }

  /** Expands an inner blossom once its dual runs out. The even path from its entry to its base stays in the tree. */
  private visitInner(cluster: number): void {
    const { state, timeline } = this
    const blossom = state.outermost[cluster]!
    if (typeof blossom === 'number') return
    if (blossom.halfDual > timeline.now) return timeline.wake(blossom.base, blossom.halfDual)
    const root = this.rootOf[cluster]!
    const entry = this.paths.enteredAt[cluster]!
    this.leave(cluster)
    state.expand(blossom)
    this.addInner(this.paths.enteredFrom[cluster]!, entry, root)
    evenPathToBase(blossom, blossom.children.indexOf(state.outermostAround(entry))).forEach(({ from, to }, step) => {
      if (step % 2 === 0) this.join(state.clusterOf[to]!, OUTER, root)
      else this.addInner(from, to, root)
    })
    for (const child of blossom.children) if (this.labelOf(baseOf(child)) !== INNER) this.wakeAll(child)
  }

  /** Gives a vertex its new mate, or none, which ends the search of its tree. */
  private finish(vertex: number, mate: number): void {
    const inTree = this.rootOf[this.state.clusterOf[vertex]!]!
    // An unmatched cluster outside the trees may hold a root that has yet to start.
    const root = inTree === NONE ? this.state.baseAround(vertex) : inTree
    this.paths.flipToRoot(vertex, mate)
    if (this.trees[root]) this.dissolveTree(root)
  }

  /** Frees a tree's clusters for other trees. */
  private dissolveTree(root: number): void {
    const clusters = this.trees[root]!
    this.trees[root] = null
    this.treeCount--
    for (let i = 0; i < clusters.length; i++) {
      const cluster = clusters[i]!
      if (this.rootOf[cluster] !== root) continue
      if (this.treeCount > 0 && this.state.label[cluster] === INNER) this.wakeAll(this.state.outermost[cluster]!)
      this.leave(cluster)
    }
  }
}
