import { ignore } from '@tandem/client/serial-queue'
import { useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'
import { QueryState } from '@/components/QueryState'
import { Screen } from '@/components/Screen'
import { afterStartUp } from '@/services/offlineCopy.web'
import type * as Screens from './lazyScreens'

let screens: typeof Screens | undefined
const loadScreens = async () => (screens = await import('./lazyScreens'))

/** Fetches the other screens once the first is there, so that they open at once, also after the server is upgraded. */
export function usePreloadedScreens(): void {
  useEffect(() => void afterStartUp().then(loadScreens).catch(ignore), [])
}

export const lazyScreen = (name: keyof typeof Screens) =>
  function LazyScreen() {
    const query = useQuery({
      queryKey: ['screen', name],
      queryFn: async () => ({ Loaded: (await loadScreens())[name] }),
      initialData: screens && { Loaded: screens[name] },
      staleTime: 'static',
      networkMode: 'offlineFirst',
    })
    if (query.data) return <query.data.Loaded />
    return (
      <Screen>
        <QueryState query={query}>{() => null}</QueryState>
      </Screen>
    )
  }
