import { focusManager } from '@tanstack/react-query'
import { useEffect, useEffectEvent, type PropsWithChildren } from 'react'
import { useAccount } from '@/hooks/useSession'
import { notifier } from '@/services/notifier'
import { useSessionStore } from '@/stores/session'
import { useLatestNotifications, useOpenNotification } from '../hooks'
import { stopBackgroundChecks } from './backgroundCheck'
import { readPermission, tolerate, useNotificationPermission } from './permission'
import { clearNews, showNews } from './showNews'

/** Android also takes the screens down while their user stays signed in. */
function clearIfSignedOut(): void {
  if (!useSessionStore.getState().session) void Promise.all([clearNews(), stopBackgroundChecks()]).catch(tolerate)
}

/** Keeps the device's notifications and badge in step with the list in the app, and opens the one that is tapped. */
export function DeviceNotifications({ children }: PropsWithChildren) {
  const account = useAccount()
  const { data, isFetchedAfterMount } = useLatestNotifications()
  const latest = isFetchedAfterMount ? data : undefined
  const isAllowed = useNotificationPermission() === 'granted'
  const open = useEffectEvent(useOpenNotification())
  const update = useEffectEvent(() => {
    void Promise.all([readPermission(), latest && showNews(account, latest)]).catch(tolerate)
  })

  useEffect(() => update(), [latest, isAllowed])
  useEffect(() => focusManager.subscribe(() => update()), [])
  useEffect(() => notifier.onTap((target) => open(target)), [])
  useEffect(() => clearIfSignedOut, [])
  return children
}
