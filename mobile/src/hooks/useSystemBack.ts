import { useEffect } from 'react'
import { BackHandler, Platform } from 'react-native'

/** While `onBack` is given, Android's back button calls it instead of leaving the screen. */
export function useSystemBack(onBack: (() => void) | undefined): void {
  useEffect(() => {
    if (!onBack || Platform.OS !== 'android') return
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack()
      return true
    })
    return () => listener.remove()
  }, [onBack])
}
