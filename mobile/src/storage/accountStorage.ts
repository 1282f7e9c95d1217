import AsyncStorage from '@react-native-async-storage/async-storage'
import { accountPrefix, isCacheKey, withCacheEviction, type DeviceStorage } from '@tandem/client/storage'
import { ignore } from '@tandem/client/serial-queue'
import { deleteMediaFiles } from './mediaFiles'

const asyncStorage: DeviceStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItem: (key) => AsyncStorage.removeItem(key),
  listKeys: async (prefix) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)),
}

/** For what belongs to no account. */
export const deviceStorage = withCacheEviction(asyncStorage)

/** How often each account was deleted here, so that a delayed save cannot bring its data back. */
const deletions = new Map<string, number>()

let persistence: Promise<unknown> | undefined

/** Otherwise a browser may clear the storage. Firefox asks the user, so this waits until there is something to lose. */
function askToPersist() {
  // Phones need none, and a page without HTTPS has none.
  persistence ??= globalThis.navigator?.storage?.persist().catch(ignore)
}

export function openAccountStorage(accountId: string): DeviceStorage {
  const prefix = accountPrefix(accountId)
  const deletionsWhenOpened = deletions.get(accountId)
  const storage = withCacheEviction({
    ...asyncStorage,
    async setItem(key, value) {
      if (deletions.get(accountId) === deletionsWhenOpened) await asyncStorage.setItem(key, value)
    },
  })
  return {
    getItem: (key) => storage.getItem(prefix + key),
    setItem(key, value) {
      if (!isCacheKey(key)) askToPersist()
      return storage.setItem(prefix + key, value)
    },
    removeItem: (key) => storage.removeItem(prefix + key),
    listKeys: async (start) => (await storage.listKeys(prefix + start)).map((key) => key.slice(prefix.length)),
  }
}

export async function storedAccountIds(): Promise<string[]> {
  return [...new Set((await asyncStorage.listKeys('account:')).map((key) => key.split(':')[1]!))]
}

export async function deleteAccountStorage(accountId: string): Promise<void> {
  deletions.set(accountId, (deletions.get(accountId) ?? 0) + 1)
  const keys = await asyncStorage.listKeys(accountPrefix(accountId))
  if (keys.length > 0) await AsyncStorage.multiRemove(keys)
  await deleteMediaFiles(accountId)
}
