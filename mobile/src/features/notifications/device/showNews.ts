import { audienceOf, type Account } from '@tandem/domain/accounts/account'
import type { RouteOutput } from '@tandem/domain/api/routes'
import { AppState } from 'react-native'
import { notifier } from '@/services/notifier'
import { api } from '@/services/server'
import { openAccountStorage } from '@/storage/accountStorage'
import { useSessionStore } from '@/stores/session'
import { describeNotification } from '../describe'
import { partnerNamesIn } from '../hooks'

/** When the newest notification that this device knows of was made, by the server's clock. */
const KNOWN_UNTIL_KEY = 'notifications-known-until'

async function loadPartnerNames(account: Account) {
  return partnerNamesIn(audienceOf(account) === 'active' ? (await api.listMyTandems()).items : [])
}

/** Sets the badge, and shows each unread notification once, unless it arrived while the app was in view. */
export async function showNews(account: Account, { items, unread }: RouteOutput<'listNotifications'>): Promise<void> {
  const isInView = AppState.currentState === 'active'
  const storage = openAccountStorage(account.id)
  await notifier.setBadge(unread)
  if ((await notifier.permission()) !== 'granted') return
  if (isInView || unread === 0) await notifier.dismissAll()

  const knownUntil = await storage.getItem(KNOWN_UNTIL_KEY)
  const newest = items[0]?.createdAt ?? account.createdAt
  if (knownUntil !== null && newest <= knownUntil) return
  const news = items.filter(({ read, createdAt }) => !read && knownUntil !== null && createdAt > knownUntil)
  if (!isInView && news.length > 0) {
    const partnerIn = await loadPartnerNames(account)
    if (useSessionStore.getState().session?.account.id !== account.id) return
    for (const notification of news.reverse()) {
      const { text, href } = describeNotification(notification, partnerIn)
      await notifier.notify(`${notification.kind} ${href}`, text, { id: notification.id, href })
    }
  }
  await storage.setItem(KNOWN_UNTIL_KEY, newest)
}

export const clearNews = () => Promise.all([notifier.setBadge(0), notifier.dismissAll()])
