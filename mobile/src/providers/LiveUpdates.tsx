import type { Realtime } from '@tandem/client/realtime'
import { topics } from '@tandem/domain/api/declare'
import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query'
import { useEffect } from 'react'
import { useAccountLocale } from '@/features/locale/useAccountLocale'
import { useRead } from '@/hooks/useApi'
import { useRealtime, useServerEvent } from '@/hooks/useSession'
import { watchNetwork } from '@/services/network'
import { reloadTopics } from '@/services/queries'
import { useConnectionStore } from '@/stores/connection'
import { updateAccount } from '@/stores/session'

// A socket that comes straight back is not worth a banner.
const GRACE_MS = 4000

/** After a change of network the socket is dead, but looks open until its heartbeat has failed for 45 seconds. */
function reconnectOnNewNetwork(realtime: Realtime): () => void {
  let lastKind: string | undefined
  return watchNetwork((connected, kind) => {
    if (connected && lastKind && kind !== lastKind) realtime.reconnectNow({ evenIfConnected: true })
    lastKind = kind
  })
}

function useConnectionWatch() {
  const realtime = useRealtime()
  const client = useQueryClient()
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined
    function follow(connected: boolean) {
      clearTimeout(timer)
      if (connected) {
        useConnectionStore.setState({ serverLost: false })
        reloadTopics(client, topics)
      } else {
        timer = setTimeout(() => useConnectionStore.setState({ serverLost: true }), GRACE_MS)
      }
    }
    follow(realtime.connected)
    const reconnectIf = (cameBack: boolean) => cameBack && realtime.reconnectNow()
    const stops = [
      realtime.onConnectionChange(follow),
      onlineManager.subscribe(reconnectIf),
      focusManager.subscribe(reconnectIf),
      reconnectOnNewNetwork(realtime),
    ]
    return () => {
      stops.forEach((stop) => stop())
      clearTimeout(timer)
      useConnectionStore.setState({ serverLost: false })
    }
  }, [realtime, client])
}

/** Keeps the account and every read in step with the server. */
export function LiveUpdates() {
  const client = useQueryClient()
  useServerEvent('data:changed', (changed) => reloadTopics(client, changed.topics))
  useConnectionWatch()
  useAccountLocale()

  const { data: account } = useRead('getMe')
  useEffect(() => {
    if (account) updateAccount(account)
  }, [account])
  return null
}
