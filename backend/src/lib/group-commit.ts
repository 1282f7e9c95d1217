interface Waiting<Item, Result> {
  item: Item
  resolve: (result: Result) => void
  reject: (error: unknown) => void
}

/**
 * Gathers the items that arrive while a group is being committed into the next group, in arrival order,
 * so that one disk sync serves them all. `commit` gives a result or an error for each item.
 */
export function groupCommit<Item, Result>(
  commit: (items: Item[]) => Promise<(Result | Error)[]>,
  largestGroup: number,
): (item: Item) => Promise<Result> {
  const waiting: Waiting<Item, Result>[] = []
  let busy = false

  async function commitNextGroup() {
    const group = waiting.splice(0, largestGroup)
    try {
      const results = await commit(group.map(({ item }) => item))
      results.forEach((result, index) => {
        if (result instanceof Error) group[index]!.reject(result)
        else group[index]!.resolve(result)
      })
    } catch (error) {
      for (const { reject } of group) reject(error)
    }
    busy = waiting.length > 0
    if (busy) setImmediate(commitNextGroup)
  }

  return (item) =>
    new Promise((resolve, reject) => {
      waiting.push({ item, resolve, reject })
      if (!busy) setImmediate(commitNextGroup)
      busy = true
    })
}
