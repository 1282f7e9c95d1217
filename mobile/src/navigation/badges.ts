import { useUnreadMessages } from '@/features/home/hooks'
import { useUnreadNotifications } from '@/features/notifications/hooks'
import { useSheetsWaiting } from '@/features/sheets/hooks'
import { useThreadsWaiting } from '@/features/staff-inbox/hooks/useSupportFigures'
import { usePendingCount } from '@/features/staff-learners/hooks'
import { useOpenReportCount } from '@/features/staff-reports/hooks'
import type { Destination } from './destinations'

type Badges = Partial<Record<Destination['name'], number>>

export function useLearnerBadges(): Badges {
  const unread = useUnreadMessages()
  return { chat: unread.chat, support: unread.support }
}

export function useCoordinatorBadges(): Badges {
  return {
    learners: usePendingCount(),
    support: useThreadsWaiting(),
    reports: useOpenReportCount(),
    sheets: useSheetsWaiting(),
    notifications: useUnreadNotifications(),
  }
}
