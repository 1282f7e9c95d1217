import * as Notifications from 'expo-notifications'
import { i18n } from '@/i18n'

export type NotificationPermission = 'granted' | 'denied' | 'undetermined' | 'unsupported'

/** The in-app notification that one on the device stands for, and the screen that it leads to. */
export type NotificationTarget = { id: string; href: string }

/** Shows news outside the app. It is all local: no push token is ever asked for. */
export interface Notifier {
  permission(): Promise<NotificationPermission>
  /** Asks for permission. Call it from a tap, without which a browser does not ask. */
  register(): Promise<NotificationPermission>
  /** Replaces an earlier notification with the same tag. */
  notify(tag: string, text: string, target: NotificationTarget): Promise<void>
  dismissAll(): Promise<void>
  setBadge(count: number): Promise<void>
  /** Also tells of the tap that started the app. */
  onTap(listener: (target: NotificationTarget) => void): () => void
}

const CHANNEL = 'news'

/** Android needs one to show a notification, and to ask for permission. Elsewhere this does nothing. */
const createChannel = () =>
  Notifications.setNotificationChannelAsync(CHANNEL, {
    name: i18n.t('navigation.notifications'),
    importance: Notifications.AndroidImportance.HIGH,
  })

// Android says "denied" before it has asked, too.
const permissionIn = ({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus) =>
  granted ? 'granted' : canAskAgain ? 'undetermined' : 'denied'

export const notifier: Notifier = {
  permission: async () => permissionIn(await Notifications.getPermissionsAsync()),
  async register() {
    await createChannel()
    return permissionIn(await Notifications.requestPermissionsAsync())
  },
  async notify(identifier, title, data) {
    await createChannel()
    const content = { title, data, sound: true }
    await Notifications.scheduleNotificationAsync({ identifier, content, trigger: { channelId: CHANNEL } })
  },
  dismissAll: () => Notifications.dismissAllNotificationsAsync(),
  setBadge: async (count) => void (await Notifications.setBadgeCountAsync(count)),
  onTap(listener) {
    function open(response: Notifications.NotificationResponse | null) {
      const target = response?.notification.request.content.data
      if (!target?.href) return
      Notifications.clearLastNotificationResponse()
      listener(target as NotificationTarget)
    }
    open(Notifications.getLastNotificationResponse())
    const subscription = Notifications.addNotificationResponseReceivedListener(open)
    return () => subscription.remove()
  },
}
