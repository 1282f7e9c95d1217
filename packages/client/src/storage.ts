/** The device's storage, already narrowed to one account. */
export interface DeviceStorage {
  getItem(key: string): Promise<string | null>
  setItem(key: string, value: string): Promise<void>
  removeItem(key: string): Promise<void>
  /** The keys that start with the prefix. */
  listKeys(prefix: string): Promise<string[]>
}

/** A value that is missing or damaged reads as null, so that one bad entry never stops the app. */
export async function readJson<Value>(storage: DeviceStorage, key: string): Promise<Value | null> {
  try {
    return JSON.parse((await storage.getItem(key)) ?? 'null') as Value | null
  } catch {
    return null
  }
}
