import { deviceStorage } from './accountStorage'
import type { tokenStorage as nativeStorage } from './tokenStorage'

const KEY = 'session-token'

/** A browser has no keychain. The server's content security policy keeps foreign scripts away from this. */
export const tokenStorage: typeof nativeStorage = {
  read: async () => localStorage.getItem(KEY),
  write: (token) => deviceStorage.setItem(KEY, token),
  clear: async () => localStorage.removeItem(KEY),
  onChangeElsewhere(listener) {
    window.addEventListener('storage', ({ key }) => (key === KEY || key === null) && listener())
  },
}
