import { createApi } from '@tandem/client/api'
import { connectRealtime, type Realtime } from '@tandem/client/realtime'
import { currentLocale } from '@/i18n'
import { openAccountStorage } from '@/storage/accountStorage'
import { markSessionExpired, useSessionStore } from '@/stores/session'
import { newId } from './ids'
import { serverUrl } from './serverUrl'

export const api = createApi({
  serverUrl,
  getToken: () => useSessionStore.getState().session?.token ?? null,
  getLocale: currentLocale,
  onUnauthenticated: markSessionExpired,
  newId,
  openStorage() {
    const { session } = useSessionStore.getState()
    return session ? openAccountStorage(session.account.id) : undefined
  },
})

let open: { token: string; realtime: Realtime } | undefined

/** The session's one socket, opened on first use and closed with the session. Features get it from `useRealtime`. */
export function realtimeFor(token: string): Realtime {
  open ??= {
    token,
    realtime: connectRealtime({ serverUrl, token, getLocale: currentLocale, onUnauthenticated: markSessionExpired }),
  }
  return open.realtime
}

useSessionStore.subscribe(({ session }) => {
  if (session?.token === open?.token) return
  open?.realtime.close()
  open = undefined
})
