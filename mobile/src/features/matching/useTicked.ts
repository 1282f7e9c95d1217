import { BULK_LIMIT } from '@tandem/domain/common/values'
import { useState } from 'react'

/** The ticked rows of a list. A row that has left the list no longer counts, so nothing unseen is acted on. */
export function useTicked<Item extends { id: string }>(listed: readonly Item[]) {
  const [ids, setIds] = useState<ReadonlySet<string>>(new Set())
  const items = listed.filter(({ id }) => ids.has(id))
  const selectable = listed.slice(0, BULK_LIMIT)
  return {
    items,
    isEverything: items.length > 0 && items.length >= selectable.length,
    has: ({ id }: Item) => ids.has(id),
    toggle({ id }: Item) {
      const next = new Set(ids)
      if (!next.delete(id)) next.add(id)
      setIds(next)
    },
    tickAll: (ticked: boolean) => setIds(new Set(ticked ? selectable.map(({ id }) => id) : [])),
  }
}
export type Ticked<Item extends { id: string }> = ReturnType<typeof useTicked<Item>>
