import * as SecureStore from 'expo-secure-store'

const KEY = 'session-token'

export const tokenStorage = {
  read: () => SecureStore.getItemAsync(KEY),
  write: (token: string) => SecureStore.setItemAsync(KEY, token),
  clear: () => SecureStore.deleteItemAsync(KEY),
  /** Only a browser has other tabs that can change it. */
  onChangeElsewhere(_listener: () => void): void {},
}
