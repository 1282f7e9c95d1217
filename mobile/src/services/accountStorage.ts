import AsyncStorage from '@react-native-async-storage/async-storage'
import type { DeviceStorage } from '@tandem/client/storage'

const prefixOf = (accountId: string) => `account:${accountId}:`

/** How often each account was wiped, so that a delayed save cannot bring its data back. */
const wipes = new Map<string, number>()

async function keysStartingWith(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix))
}

export function openAccountStorage(accountId: string): DeviceStorage {
  const prefix = prefixOf(accountId)
  const wipesWhenOpened = wipes.get(accountId)
  return {
    getItem: (key) => AsyncStorage.getItem(prefix + key),
    async setItem(key, value) {
      if (wipes.get(accountId) === wipesWhenOpened) await AsyncStorage.setItem(prefix + key, value)
    },
    removeItem: (key) => AsyncStorage.removeItem(prefix + key),
    listKeys: async (start) => (await keysStartingWith(prefix + start)).map((key) => key.slice(prefix.length)),
  }
}

export async function wipeAccountStorage(accountId: string): Promise<void> {
  wipes.set(accountId, (wipes.get(accountId) ?? 0) + 1)
  const keys = await keysStartingWith(prefixOf(accountId))
  if (keys.length > 0) await AsyncStorage.multiRemove(keys)
}
