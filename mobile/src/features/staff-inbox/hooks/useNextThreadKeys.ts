import { useEffect, useRef } from 'react'
import { focusById } from '../keyboard'
import { useShortcuts } from './useShortcuts'

export const rowIdOf = (learnerId: string) => `inbox-row-${learnerId}`

/** The next and previous keys. Once the open thread has left the list, "next" is the one that took its place. */
export function useNextThreadKeys(ids: string[], openId: string | undefined, onOpen: (id: string) => void): void {
  const index = openId ? ids.indexOf(openId) : -1
  const lastPlace = useRef({ openId, index })
  useEffect(() => {
    if (index >= 0) lastPlace.current = { openId, index }
  }, [openId, index])

  function step(by: 1 | -1) {
    const vacated = lastPlace.current.openId === openId ? lastPlace.current.index : 0
    const wanted = index >= 0 ? index + by : vacated + Math.min(by, 0)
    const id = ids[Math.max(0, Math.min(wanted, ids.length - 1))]
    if (!id || id === openId) return
    onOpen(id)
    focusById(rowIdOf(id))
  }

  useShortcuts({ next: () => step(1), previous: () => step(-1) })
}
