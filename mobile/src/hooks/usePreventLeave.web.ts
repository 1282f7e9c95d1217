import { useNavigation } from 'expo-router'
import type { usePreventRemove } from 'expo-router/react-navigation'
import { useEffect } from 'react'

/** In place of usePreventRemove, which throws when a browser's Back button takes the held route away. */
export const usePreventLeave: typeof usePreventRemove = (held, onAttempt) => {
  const navigation = useNavigation()
  useEffect(() => {
    if (!held) return undefined
    return navigation.addListener('beforeRemove', (event) => {
      event.preventDefault()
      onAttempt({ data: event.data })
    })
  }, [held, navigation, onAttempt])
}
