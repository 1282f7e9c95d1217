/** The device's storage, already narrowed to one account. */
export interface DeviceStorage {
  getItem(key: string): Promise<string | null>
  setItem(key: string, value: string): Promise<void>
  removeItem(key: string): Promise<void>
  /** The keys that start with the prefix. */
  listKeys(prefix: string): Promise<string[]>
}
