import type { Realtime } from '@tandem/client/realtime'
import type { DeviceStorage } from '@tandem/client/storage'
import { audienceOf, type Account } from '@tandem/domain/accounts/account'
import { admits, type Access } from '@tandem/domain/api/access'
import type { ServerEventName, ServerEventPayload } from '@tandem/domain/api/events'
import { createContext, use, useEffect, useEffectEvent, type Context } from 'react'
import { useSessionStore } from '@/stores/session'

interface Session {
  account: Account
  storage: DeviceStorage
  realtime: Realtime
}

export const SessionContext = createContext<Session | null>(null)

/** The value of a context that is provided for a whole session. */
export function useSignedInContext<Value>(context: Context<Value | null>): Value {
  const value = use(context)
  if (!value) throw new Error('This hook works only on signed-in screens.')
  return value
}

const useSession = () => useSignedInContext(SessionContext)

/** The signed-in account, kept current. */
export const useAccount = () => useSession().account

/** The account's part of the device's storage. The same object for the whole session. */
export const useAccountStorage = () => useSession().storage

/** The session's socket. The same object for the whole session. */
export const useRealtime = () => useSession().realtime

export function useServerEvent<Name extends ServerEventName>(
  name: Name,
  listener: (payload: ServerEventPayload<Name>) => void,
): void {
  const realtime = useRealtime()
  const onEvent = useEffectEvent(listener)
  useEffect(() => realtime.on(name, (payload) => onEvent(payload)), [realtime, name])
}

/** Tells whether the user passes one of the server's access rules. */
export function useAccessCheck(): (access: Access) => boolean {
  const audience = useSessionStore(({ session }) => audienceOf(session?.account))
  return (access) => admits(access, audience)
}
