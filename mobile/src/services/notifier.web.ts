import { ignore } from '@tandem/client/serial-queue'
import type { NotificationPermission, NotificationTarget, Notifier } from './notifier'
import { setWindowTitle } from './windowTitle.web'

// A page without HTTPS has no service worker, and an iPhone has notifications only in the installed app.
const workers: ServiceWorkerContainer | undefined = navigator.serviceWorker

async function permission(): Promise<NotificationPermission> {
  if (!workers || !('Notification' in window)) return 'unsupported'
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission
}

async function dismiss(filter?: { tag: string }): Promise<void> {
  if ((await permission()) !== 'granted') return
  for (const shown of (await (await workers?.getRegistration())?.getNotifications(filter)) ?? []) shown.close()
}

/** Phones' browsers show a notification only through the service worker, so public/notification-clicks.js gets the taps. */
export const notifier: Notifier = {
  permission,
  register: () => Notification.requestPermission().then(permission),
  async notify(tag, text, data) {
    // One that replaces another would come without a sound.
    await dismiss({ tag })
    await (await workers?.ready)?.showNotification(text, { tag, data, icon: '/icons/192.png' })
  },
  dismissAll: () => dismiss(),
  async setBadge(unread) {
    setWindowTitle({ unread })
    await navigator.setAppBadge?.(unread).catch(ignore)
  },
  onTap(listener) {
    const open = ({ data }: MessageEvent<{ tapped?: NotificationTarget }>) => data.tapped && listener(data.tapped)
    workers?.addEventListener('message', open)
    return () => workers?.removeEventListener('message', open)
  },
}
