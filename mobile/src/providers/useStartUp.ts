import { focusManager, onlineManager } from '@tanstack/react-query'
import * as SplashScreen from 'expo-splash-screen'
import { useEffect, useState } from 'react'
import { AppState } from 'react-native'
import { prepareAnnouncements } from '@/services/announcements'
import { listenForArrowKeys } from '@/services/arrowKeys'
import { watchForDeletedAccounts } from '@/services/deletedAccounts'
import { useBundledFonts } from '@/services/fonts'
import { watchNetwork } from '@/services/network'
import { cacheAppForOffline } from '@/services/offlineCopy'
import { keepPageInLocale } from '@/services/pageLocale'
import { tokenStorage } from '@/storage/tokenStorage'
import { useConnectionStore } from '@/stores/connection'
import { loadSavedLocale } from '@/stores/locale'
import { loadSavedSession, useSessionStore } from '@/stores/session'

void SplashScreen.preventAutoHideAsync()
void loadSavedSession()
keepPageInLocale()
const localeLoaded = loadSavedLocale()
listenForArrowKeys()
prepareAnnouncements()
tokenStorage.onChangeElsewhere(() => void loadSavedSession())
AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'))
watchNetwork((hasNetwork) => {
  useConnectionStore.setState({ hasNetwork })
  onlineManager.setOnline(hasNetwork)
})

/** True once the fonts, the language and the saved session are there. The splash screen stays until then. */
export function useStartUp(): boolean {
  const hasFonts = useBundledFonts()
  const restored = useSessionStore((state) => state.restored)
  const [hasLocale, setHasLocale] = useState(false)
  useEffect(() => void localeLoaded.then(() => setHasLocale(true)), [])
  const ready = restored && hasLocale && hasFonts
  useEffect(() => {
    if (!ready) return
    SplashScreen.hide()
    void cacheAppForOffline()
    return watchForDeletedAccounts()
  }, [ready])
  return ready
}
