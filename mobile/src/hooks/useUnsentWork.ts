import { useEffect, useEffectEvent } from 'react'

type Counter = () => number | Promise<number>

const counters = new Set<Counter>()

/** Tells sign-out how many drafts or queued writes a feature would lose. Call it from a signed-in provider. */
export function useUnsentWork(count: Counter): void {
  const countNow = useEffectEvent(count)
  useEffect(() => {
    const counter = () => countNow()
    counters.add(counter)
    return () => void counters.delete(counter)
  }, [])
}

export async function countUnsentWork(): Promise<number> {
  const counts = await Promise.all([...counters].map((count) => count()))
  return counts.reduce((sum, count) => sum + count, 0)
}
