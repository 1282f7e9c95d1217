import { useEffect, useState } from 'react'

const PAUSE_MS = 250
const LONGEST_SEARCH = 100

/** A search that asks the server. `field` goes on a SearchField, and `search` is its text once the typing pauses. */
export function useSearch() {
  const [typed, setTyped] = useState('')
  const [search, setSearch] = useState('')
  const wanted = typed.trim()
  useEffect(() => {
    const timer = setTimeout(() => setSearch(wanted), PAUSE_MS)
    return () => clearTimeout(timer)
  }, [wanted])

  return {
    search,
    isSettled: search === wanted,
    clear: () => setTyped(''),
    field: { value: typed, onChange: setTyped, maxLength: LONGEST_SEARCH },
  }
}
