import type { Adjacency } from './adjacency'
import {
  Blossom,
  type Cluster,
  expand,
  INNER,
  type Label,
  type Link,
  OUTER,
  type Part,
  shrink,
  type Tree,
  UNREACHED,
  type Vertex,
  verticesOf,
} from './blossom'
import { cycleThrough, evenPathToBase, flipPathToRoot } from './paths'
import { Timeline } from './timeline'

const VISITS_ALONE = 200

const needsTree = (vertex: Vertex) => !vertex.mate && vertex.dualAt() > 0

/**
 * Edmonds' primal-dual search. An alternating tree grows from each unmatched vertex with a positive dual. As time
 * passes, outer duals fall and inner ones rise. A tree is done when a tight edge leads to another unmatched vertex, or
 * when an outer dual reaches zero, so that its vertex can go unmatched in place of the root.
 *
 * Each vertex sleeps until the first moment at which one of its edges could become tight. An edge can only get there
 * sooner when the label of one of its ends falls, and then that end is woken.
 */
export class Forest {
  private readonly timeline: Timeline
  /** The roots of the trees that are still growing, or have yet to start. */
  private readonly roots = new Set<Vertex>()

  constructor(
    private readonly vertices: readonly Vertex[],
    private readonly adjacency: Adjacency,
  ) {
    this.timeline = new Timeline(vertices.length)
  }

  /**
   * Most roots find their way alone in a few steps, which is cheapest. The others search together, since one at a
   * time each would build and undo the same large blossoms.
   */
  search(): void {
    for (const vertex of this.vertices) if (needsTree(vertex)) this.searchAlone(vertex)
    this.plant(this.vertices.filter(needsTree))
    while (this.roots.size > 0) this.visitNext()
  }

  private searchAlone(root: Vertex): void {
    this.plant([root])
    for (let visits = 0; this.roots.size > 0 && visits < VISITS_ALONE; visits++) this.visitNext()
    if (root.cluster.tree) this.fell(root.cluster.tree)
  }

  private plant(roots: Vertex[]): void {
    this.timeline.reset()
    for (const root of roots) {
      this.roots.add(root)
      // A root with half a unit starts that much later. The slack between trees is then whole, and halves exactly.
      this.timeline.wake(root.id, root.dualAt() % 1)
    }
  }

  private visitNext(): void {
    const vertex = this.vertices[this.timeline.next()]!
    const { cluster } = vertex
    const isNewRoot = !vertex.mate && !cluster.tree && this.roots.has(vertex)
    if (isNewRoot) this.addOuter(cluster, { root: vertex, clusters: [] })
    else if (cluster.label === INNER) this.visitInner(cluster)
    else if (cluster.label === OUTER && vertex.dualAt(this.timeline.now) === 0) this.finish(vertex, null)
    else this.visitEdges(vertex)
  }

  private visitEdges(vertex: Vertex): void {
    const { now } = this.timeline
    const { start, end, neighbours, weights } = this.adjacency
    const { label } = vertex.cluster
    const dual = vertex.dualAt(now)
    let sleep = label === OUTER ? dual : Infinity
    for (let i = start[vertex.id]!, last = end[vertex.id]!; i < last; i++) {
      const other = this.vertices[neighbours[i]!]!
      const closingRate = -(label + other.cluster.label)
      if (closingRate <= 0 || other.cluster === vertex.cluster) continue
      const slack = dual + other.dualAt(now) - weights[i]!
      if (slack > 0) {
        sleep = Math.min(sleep, slack / closingRate)
        continue
      }
      this.follow(label === OUTER ? { from: vertex, to: other } : { from: other, to: vertex })
      if (label !== OUTER || vertex.cluster.label !== OUTER) return this.timeline.wake(vertex.id, now)
    }
    this.timeline.wake(vertex.id, now + sleep)
  }

  /** Acts on a tight edge from an outer vertex. */
  private follow(edge: Link): void {
    const { tree } = edge.from.cluster
    const { cluster } = edge.to
    const { mate } = cluster.top.base
    if (cluster.tree === tree) {
      this.shrinkCycle(edge)
    } else if (cluster.label === UNREACHED && mate) {
      this.addInner(edge, tree!)
      this.addOuter(mate.cluster, tree!)
    } else {
      this.roots.delete(cluster.top.base)
      this.finish(edge.from, edge.to)
      this.finish(edge.to, edge.from)
    }
  }

  private join(cluster: Cluster, label: Label, tree: Tree): void {
    cluster.relabel(label, this.timeline.now)
    cluster.tree = tree
    tree.clusters.push(cluster)
  }

  private leave(cluster: Cluster): void {
    cluster.relabel(UNREACHED, this.timeline.now)
    cluster.tree = null
  }

  private wakeAll(part: Part): void {
    for (const { id } of verticesOf(part)) this.timeline.wake(id, this.timeline.now)
  }

  private addOuter(cluster: Cluster, tree: Tree): void {
    this.join(cluster, OUTER, tree)
    this.wakeAll(cluster.top)
  }

  private addInner(entry: Link, tree: Tree): void {
    const { cluster } = entry.to
    cluster.entry = entry
    this.join(cluster, INNER, tree)
    if (cluster.top instanceof Blossom) this.timeline.wake(cluster.top.base.id, this.timeline.now)
  }

  private shrinkCycle(closing: Link): void {
    const tree = closing.from.cluster.tree!
    const links = cycleThrough(closing)
    for (const { from } of links) {
      if (from.cluster.label === INNER) this.wakeAll(from.cluster.top)
      this.leave(from.cluster)
    }
    this.join(shrink(links), OUTER, tree)
  }

  /** Expands an inner blossom once its dual runs out. The even path from its entry to its base stays in the tree. */
  private visitInner(cluster: Cluster): void {
    const { top: blossom, tree, entry } = cluster
    if (!(blossom instanceof Blossom)) return
    const halfDual = blossom.halfDual - this.timeline.now
    if (halfDual > 0) return this.timeline.wake(blossom.base.id, this.timeline.now + halfDual)
    this.leave(cluster)
    expand(blossom)
    this.addInner(entry!, tree!)
    evenPathToBase(blossom, blossom.children.indexOf(entry!.to.cluster.top)).forEach((link, step) => {
      if (step % 2 === 0) this.join(link.to.cluster, OUTER, tree!)
      else this.addInner(link, tree!)
    })
    for (const child of blossom.children) if (child.base.cluster.label !== INNER) this.wakeAll(child)
  }

  private finish(vertex: Vertex, mate: Vertex | null): void {
    const { tree } = vertex.cluster
    flipPathToRoot(vertex, mate)
    if (tree) this.fell(tree)
  }

  /** Frees a tree's clusters for other trees. */
  private fell(tree: Tree): void {
    this.roots.delete(tree.root)
    for (const cluster of tree.clusters) {
      if (cluster.tree !== tree) continue
      if (cluster.label === INNER && this.roots.size > 0) this.wakeAll(cluster.top)
      this.leave(cluster)
    }
  }
}
