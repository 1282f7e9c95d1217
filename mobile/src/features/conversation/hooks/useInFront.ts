import { focusManager } from '@tanstack/react-query'
import { useIsFocused } from 'expo-router'
import { useSyncExternalStore } from 'react'

const isAppInFront = () => focusManager.isFocused()

/** Whether this screen is the one that the user can see. */
export function useInFront(): boolean {
  const appInFront = useSyncExternalStore(focusManager.subscribe, isAppInFront)
  return useIsFocused() && appInFront
}
