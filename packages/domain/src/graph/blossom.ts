/** In place of a vertex's number, where there is no vertex. */
export const NONE = -1

/** A cluster's place in an alternating tree, as the rate at which its vertices' duals change with time. */
export const OUTER = -1
export const UNREACHED = 0
export const INNER = 1
export type Label = typeof OUTER | typeof UNREACHED | typeof INNER

/** A vertex, by its number, or a blossom. */
export type Part = number | Blossom

export interface Link {
  readonly from: number
  readonly to: number
}

export const baseOf = (part: Part) => (typeof part === 'number' ? part : part.base)
const sizeOf = (part: Part) => (typeof part === 'number' ? 1 : part.size)
export const clusterNumberOf = (part: Part) => (typeof part === 'number' ? part : part.cluster)

/**
 * An odd cycle of parts. `links[i]` leads from `children[i]` to the next child, and the odd links are matched.
 * The first child holds the base, the only vertex that has no mate inside the blossom.
 */
export class Blossom {
  parent: Blossom | null = null
  /** Twice this counts towards covering each edge inside the blossom. */
  halfDual = 0
  base: number
  readonly size: number
  /** Its number while it is outermost. It is the largest child's, so that only smaller children are ever renumbered. */
  readonly cluster: number

  constructor(
    public children: Part[],
    public links: Link[],
  ) {
    this.base = baseOf(children[0]!)
    this.size = children.reduce<number>((sum, child) => sum + sizeOf(child), 0)
    this.cluster = clusterNumberOf(children.reduce((a, b) => (sizeOf(b) > sizeOf(a) ? b : a)))
  }
}

/** Blossoms can nest thousands deep, so nothing here recurses. */
export function verticesOf(part: Part): number[] {
  if (typeof part === 'number') return [part]
  const vertices: number[] = []
  const blossoms = [part]
  for (let blossom = blossoms.pop(); blossom; blossom = blossoms.pop()) {
    for (const child of blossom.children) {
      if (typeof child === 'number') vertices.push(child)
      else blossoms.push(child)
    }
  }
  return vertices
}
