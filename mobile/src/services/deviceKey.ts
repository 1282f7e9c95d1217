import { deviceStorage } from '@/storage/accountStorage'
import { newId } from './ids'

const KEY = 'device-key'

async function readOrMake(): Promise<string> {
  const stored = await deviceStorage.getItem(KEY)
  if (stored) return stored
  const made = newId()
  await deviceStorage.setItem(KEY, made)
  return made
}

/**
 * Adds the secret by which the server knows a device that has signed in before, and which outlives every session.
 * It opens no account. Where storage is full or locked, the device signs in as a stranger would.
 */
export async function withDeviceKey<Input extends object>(input: Input) {
  return { ...input, deviceKey: await readOrMake().catch(() => undefined) }
}
