import { digest } from '../../lib/secrets'
import { KnownDeviceRow } from '../../models/user'

// Each known device may try its own number of wrong passwords, so the devices are limited too.
const DEVICES_PER_ACCOUNT = 10

// With the account's id in it, the hash does not show which accounts share a device.
const hashOf = (userId: string, deviceKey: string) => digest(`${userId} ${deviceKey}`)

export async function rememberDevice(userId: string, deviceKey: string): Promise<void> {
  const keyHash = hashOf(userId, deviceKey)
  await KnownDeviceRow.destroy({ where: { userId, keyHash } })
  const others = await KnownDeviceRow.findAll({ where: { userId }, order: [['signedInAt', 'DESC']] })
  for (const oldest of others.slice(DEVICES_PER_ACCOUNT - 1)) await oldest.destroy()
  await KnownDeviceRow.create({ userId, keyHash })
}

/** A name for the device, if it has signed in to this account before. It takes as long when there is no account. */
export async function findKnownDevice(userId = '', deviceKey?: string): Promise<string | undefined> {
  if (!deviceKey) return undefined
  return (await KnownDeviceRow.findOne({ where: { userId, keyHash: hashOf(userId, deviceKey) } }))?.keyHash
}
