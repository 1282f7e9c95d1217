import type { MyTandem } from '@tandem/domain/tandems/contract'
import { useRouter } from 'expo-router'
import { usePagedRead, useRead, useWrite } from '@/hooks/useApi'
import { useAccessCheck } from '@/hooks/useSession'
import { i18n } from '@/i18n'
import type { NotificationTarget } from '@/services/notifier'

/** More than one, because a single action can cause several notifications. */
export const useLatestNotifications = () => useRead('listNotifications', { limit: 3 })

export const useUnreadNotifications = () => useLatestNotifications().data?.unread ?? 0

export const partnerNamesIn = (tandems: MyTandem[]) => (tandemId: string) =>
  tandems.find(({ id }) => id === tandemId)?.partner.displayName ?? i18n.t('notifications.yourPartner')

/** Looks up the names that payloads leave out. */
export function usePartnerNames() {
  const { items, isFetching } = usePagedRead('listMyTandems', {}, { enabled: useAccessCheck()('activeLearner') })
  return { partnerIn: partnerNamesIn(items), isFetching }
}

/** Marks a notification as read and opens its screen. Chats, events and sheets are closed to a suspended learner. */
export function useOpenNotification() {
  const router = useRouter()
  const admits = useAccessCheck()
  // If this fails the entry stays unread, which is no reason to interrupt the screen that it opened.
  const markRead = useWrite('markNotificationsRead', { quiet: true })
  return ({ id, href, read }: NotificationTarget & { read?: boolean }) => {
    if (!read) markRead.mutate({ ids: [id] })
    const screen = href === '/support' || admits('activeLearnerOrCoordinator') ? href : '/'
    const isTab = screen === '/' || screen === '/support'
    if (isTab && router.canDismiss()) router.dismissTo(screen)
    else router.navigate(screen)
  }
}
