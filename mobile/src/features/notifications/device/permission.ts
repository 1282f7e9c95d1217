import { create } from 'zustand'
import { notifier, type NotificationPermission } from '@/services/notifier'
import { startBackgroundChecks } from './backgroundCheck'

export const useNotificationPermission = create<NotificationPermission | undefined>(() => undefined)

async function follow(permission: NotificationPermission): Promise<void> {
  useNotificationPermission.setState(permission, true)
  if (permission === 'granted') await startBackgroundChecks()
}

export const readPermission = () => notifier.permission().then(follow)
export const askForPermission = () => notifier.register().then(follow)

/** The list and the badges in the app work whatever the device does. */
export const tolerate = (error: unknown) => console.warn('The device could not show notifications.', error)
