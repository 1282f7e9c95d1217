import { useNavigation } from 'expo-router'
import { useEffect, useRef } from 'react'
import { warnBeforeClosing } from '@/services/tabClosing'
import { confirmDiscard } from '@/stores/confirm'
import { usePreventLeave } from './usePreventLeave'

/**
 * Asks before leaving a screen with unsaved changes. Returns the function to call once they are saved.
 * A browser's own Back button is not caught, so long text needs a draft as well.
 */
export function useLeaveGuard(hasChanges: boolean, onLeave?: () => void): () => void {
  const navigation = useNavigation()
  const saved = useRef(false)
  usePreventLeave(hasChanges, async ({ data }) => {
    if (!saved.current && !(await confirmDiscard())) return
    onLeave?.()
    navigation.dispatch(data.action)
  })
  useEffect(() => (hasChanges ? warnBeforeClosing() : undefined), [hasChanges])
  return () => {
    saved.current = true
  }
}
