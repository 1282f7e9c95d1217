import { useNavigation, useRouter, type Href } from 'expo-router'

/** For navigating after a save. It does nothing once the user is on another screen, which it would take them off. */
export function useIfFocused<Args extends unknown[]>(navigate: (...args: Args) => void): (...args: Args) => void {
  const navigation = useNavigation()
  return (...args) => {
    if (navigation.isFocused()) navigate(...args)
  }
}

/** Leaves this screen if it is still in front: back, or to `fallback` when it was opened from a link. */
export function useGoBack(fallback: Href = '/'): () => void {
  const router = useRouter()
  return useIfFocused(() => (router.canGoBack() ? router.back() : router.replace(fallback)))
}
