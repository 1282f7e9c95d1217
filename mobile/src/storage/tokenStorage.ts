import * as SecureStore from 'expo-secure-store'

const KEY = 'session-token'

export const tokenStorage = {
  read: () => SecureStore.getItemAsync(KEY),
  /** The background check reads it while the phone is locked. The keychain takes that setting only for a new item. */
  async write(token: string) {
    await SecureStore.deleteItemAsync(KEY)
    await SecureStore.setItemAsync(KEY, token, { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK })
  },
  clear: () => SecureStore.deleteItemAsync(KEY),
  /** Only a browser has other tabs that can change it. */
  onChangeElsewhere(_listener: () => void): void {},
}
