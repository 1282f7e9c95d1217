import { useEffect } from 'react'
import { Platform } from 'react-native'
import { Snackbar } from 'react-native-paper'
import { useSpokenAlert } from '@/hooks/useAnnouncement'
import { usePalette } from '@/hooks/useLook'
import { dismissToast, useToastStore } from '@/stores/toast'

export function Toast() {
  const toast = useToastStore((state) => state.toast)
  const palette = usePalette()
  // On Android a Snackbar is a live region.
  useSpokenAlert(Platform.OS === 'ios' && toast?.message)
  useEffect(() => {
    if (!toast) return
    const timer = setTimeout(dismissToast, toast.isError || toast.action ? 8000 : 3500)
    return () => clearTimeout(timer)
  }, [toast])
  if (!toast) return null

  const errorColors = { inverseSurface: palette.danger.solid, inverseOnSurface: palette.onSolid }
  return (
    <Snackbar
      visible
      role={toast.isError ? 'alert' : 'status'}
      duration={Infinity}
      onDismiss={dismissToast}
      action={toast.action}
      // It stays clear of the tab bar and of a footer's button, and lets taps through unless it has one of its own.
      wrapperStyle={{ bottom: 84, alignItems: 'center', paddingHorizontal: 16 }}
      style={{ borderRadius: 14, width: '100%', maxWidth: 480, pointerEvents: toast.action ? 'auto' : 'none' }}
      theme={toast.isError ? { colors: errorColors } : undefined}
    >
      {toast.message}
    </Snackbar>
  )
}
