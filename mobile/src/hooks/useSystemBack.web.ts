import { useEffect, useEffectEvent } from 'react'

/** The part of the Navigation API that is used here. In a browser without it, Back leaves the screen. */
interface Navigation extends EventTarget {
  currentEntry: { index: number }
}
interface NavigateEvent extends Event {
  navigationType: string
  userInitiated: boolean
  destination: { index: number }
}

/** What was opened last is closed first. */
const handlers: (() => void)[] = []

const { navigation } = globalThis as unknown as { navigation?: Navigation }
navigation?.addEventListener('navigate', (event) => {
  const { navigationType, userInitiated, destination } = event as NavigateEvent
  const isBack =
    navigationType === 'traverse' && userInitiated && destination.index === navigation.currentEntry.index - 1
  const handler = handlers.at(-1)
  // A browser lets a page hold Back only within the page's own history, and once for each tap or key press.
  if (!isBack || !handler || !event.cancelable) return
  event.preventDefault()
  handler()
})

/** While `onBack` is given, the browser's Back calls it instead of leaving the screen. */
export function useSystemBack(onBack: (() => void) | undefined): void {
  const isGiven = onBack !== undefined
  const callLatest = useEffectEvent(() => onBack?.())
  useEffect(() => {
    if (!isGiven) return undefined
    const handler = () => callLatest()
    handlers.push(handler)
    return () => void handlers.splice(handlers.indexOf(handler), 1)
  }, [isGiven])
}
