// Stands in for expo-notifications, expo-background-task and expo-task-manager.

type Request = { identifier: string; content: { title: string; data: object } }
type Response = { notification: { request: Request } }

export const phone = {
  permission: { granted: false, canAskAgain: false },
  /** What the user answers when asked. */
  allows: true,
  timesAsked: 0,
  badge: 0,
  shown: new Map<string, Request>(),
  lastTap: null as Response | null,
  tapListeners: new Set<(response: Response) => void>(),
  task: undefined as (() => Promise<unknown>) | undefined,
  isTaskRegistered: false,
}

export function tap(request: Request): void {
  const response = (phone.lastTap = { notification: { request } })
  phone.tapListeners.forEach((listener) => listener(response))
}

export const AndroidImportance = { HIGH: 6 }
export const setNotificationChannelAsync = async () => null
export const getPermissionsAsync = async () => phone.permission
export async function requestPermissionsAsync() {
  phone.timesAsked++
  return (phone.permission = { granted: phone.allows, canAskAgain: false })
}
export const scheduleNotificationAsync = async (request: Request) => void phone.shown.set(request.identifier, request)
export const dismissAllNotificationsAsync = async () => phone.shown.clear()
export const setBadgeCountAsync = async (count: number) => void (phone.badge = count)
export const getLastNotificationResponse = () => phone.lastTap
export const clearLastNotificationResponse = () => void (phone.lastTap = null)
export function addNotificationResponseReceivedListener(listener: (response: Response) => void) {
  phone.tapListeners.add(listener)
  return { remove: () => phone.tapListeners.delete(listener) }
}

export const BackgroundTaskResult = { Success: 1, Failed: 2 }
export const defineTask = (_name: string, task: () => Promise<unknown>) => void (phone.task = task)
export const isTaskRegisteredAsync = async () => phone.isTaskRegistered
export const registerTaskAsync = async () => void (phone.isTaskRegistered = true)
export const unregisterTaskAsync = async () => void (phone.isTaskRegistered = false)
