import { focusManager } from '@tanstack/react-query'
import { useIsFocused } from 'expo-router'
import { createContext, use, useSyncExternalStore } from 'react'

/** True under something that has no route of its own and hides the screen, such as a call. */
export const CoveredContext = createContext(false)

const isAppInFront = () => focusManager.isFocused()

/** Whether this screen is the one that the user can see. */
export function useInFront(): boolean {
  const appInFront = useSyncExternalStore(focusManager.subscribe, isAppInFront)
  const isCovered = use(CoveredContext)
  return useIsFocused() && appInFront && !isCovered
}
