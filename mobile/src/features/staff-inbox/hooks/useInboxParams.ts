import { useLocalSearchParams, useRouter } from 'expo-router'
import { useWide } from '@/hooks/useLook'
import { useSystemBack } from '@/hooks/useSystemBack'

/** The inbox's filters and Needs attention, in the order shown. */
export const inboxViews = ['waiting', 'attention', 'follow_up', 'mine', 'resolved', 'all'] as const
export type InboxView = (typeof inboxViews)[number]

/** The view and the open thread live in the URL, so that other screens can link to them and a reload keeps them. */
export function useInboxParams() {
  const router = useRouter()
  const { filter, learner } = useLocalSearchParams<{ filter?: string; learner?: string }>()
  const close = () => router.setParams({ learner: undefined })
  const wide = useWide()
  useSystemBack(learner && !wide ? close : undefined)

  return {
    view: inboxViews.find((view) => view === filter) ?? 'waiting',
    learnerId: learner?.toLowerCase() || undefined,
    show: (view: InboxView) => router.setParams({ filter: view }),
    open: (learnerId: string) => router.setParams({ learner: learnerId }),
    close,
  }
}
