import { useRead } from '@/hooks/useApi'

export const useUnreadNotifications = () => useRead('listNotifications', { limit: 1 }).data?.unread ?? 0
