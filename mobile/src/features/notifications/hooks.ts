import { useTranslation } from 'react-i18next'
import { usePagedRead, useRead } from '@/hooks/useApi'
import { useAccessCheck } from '@/hooks/useSession'

/** More than one, because a single action can cause several notifications. */
export const useLatestNotifications = () => useRead('listNotifications', { limit: 3 })

export const useUnreadNotifications = () => useLatestNotifications().data?.unread ?? 0

/** Looks up the names that payloads leave out. */
export function usePartnerNames() {
  const { t } = useTranslation()
  const { items, isFetching } = usePagedRead('listMyTandems', {}, { enabled: useAccessCheck()('activeLearner') })
  const partnerIn = (tandemId: string) =>
    items.find(({ id }) => id === tandemId)?.partner.displayName ?? t('notifications.yourPartner')
  return { partnerIn, isFetching }
}
