import { MINUTE_MS } from '@tandem/domain/common/values'
import { useEffect, useState } from 'react'

/** The time, renewed as each minute begins. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now)
  useEffect(() => {
    const timer = setTimeout(() => setNow(Date.now()), MINUTE_MS - (now % MINUTE_MS))
    return () => clearTimeout(timer)
  }, [now])
  return now
}
