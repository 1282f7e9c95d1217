import type { ComponentType, PropsWithChildren } from 'react'
import { CallsProvider } from '@/features/calls/CallsProvider'
import { ConversationsProvider } from '@/features/conversation/ConversationsProvider'
import { NotebookProvider } from '@/features/notebook/NotebookProvider'
import { NotificationAnnouncer } from '@/features/notifications/NotificationAnnouncer'
import { DeviceNotifications } from '@/features/notifications/device/DeviceNotifications'

/** What features keep running for a whole session, for both roles. Outermost first. */
const providers: ComponentType<PropsWithChildren>[] = [
  ConversationsProvider,
  NotebookProvider,
  CallsProvider,
  NotificationAnnouncer,
  DeviceNotifications,
]

export function FeatureProviders({ children }: PropsWithChildren) {
  return providers.reduceRight((inner, Provider) => <Provider>{inner}</Provider>, children)
}
