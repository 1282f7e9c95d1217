import { BULK_LIMIT } from '@tandem/domain/common/values'
import { useState } from 'react'

const byId = <Item extends { id: string }>(items: readonly Item[]) => new Map(items.map((item) => [item.id, item]))

/**
 * The ticked rows of a list. A row that leaves the list leaves the selection, and a new `scope`, such as a filter,
 * empties it, so that nothing unseen is acted on. `listed` must keep its identity between renders.
 */
export function useSelection<Item extends { id: string }>(listed: readonly Item[], scope = '') {
  const [state, setState] = useState({ listed, scope, ticked: byId<Item>([]) })
  const { ticked } = state
  if (state.listed !== listed || state.scope !== scope) {
    const wasListed = byId(state.listed)
    const onLaterPages = [...ticked.values()].filter(({ id }) => !wasListed.has(id))
    const kept = state.scope === scope ? [...onLaterPages, ...listed.filter(({ id }) => ticked.has(id))] : []
    setState({ listed, scope, ticked: byId(kept) })
  }

  const items = [...ticked.values()]
  const selectable = listed.slice(0, BULK_LIMIT)
  const select = (chosen: readonly Item[]) =>
    setState((now) => (now.scope === scope ? { ...now, ticked: byId(chosen) } : now))

  return {
    items,
    isEverything: items.length > 0 && items.length >= selectable.length,
    has: ({ id }: Item) => ticked.has(id),
    toggle: (item: Item) => select(ticked.has(item.id) ? items.filter(({ id }) => id !== item.id) : [...items, item]),
    tickAll: (isTicked: boolean) => select(isTicked ? selectable : []),
    /** These may be on pages that are not loaded. */
    select,
  }
}
export type Selection<Item extends { id: string }> = ReturnType<typeof useSelection<Item>>
