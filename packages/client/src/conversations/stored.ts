import type { DeviceStorage } from '../storage'

/** A value that is missing or damaged reads as null, so that one bad entry never stops the app. */
export async function readJson<Value>(storage: DeviceStorage, key: string): Promise<Value | null> {
  try {
    return JSON.parse((await storage.getItem(key)) ?? 'null') as Value | null
  } catch {
    return null
  }
}

/** Runs the tasks given to it one after another. */
export function createSerialQueue() {
  let last: Promise<unknown> = Promise.resolve()
  return <Result>(task: () => Promise<Result>): Promise<Result> => {
    const result = last.then(task)
    last = result.catch(ignore)
    return result
  }
}

export function ignore() {}
