import { useNavigation } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'
import { useRef } from 'react'
import { confirmDiscard } from '@/stores/confirm'

/** Asks before leaving a screen with unsaved changes. Returns the function to call once they are saved. */
export function useLeaveGuard(hasChanges: boolean): () => void {
  const navigation = useNavigation()
  const saved = useRef(false)
  usePreventRemove(hasChanges, async ({ data }) => {
    if (saved.current || (await confirmDiscard())) navigation.dispatch(data.action)
  })
  return () => {
    saved.current = true
  }
}
