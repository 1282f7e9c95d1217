import type { Role, SignedIn as SignedInSession } from '@tandem/domain/accounts/account'
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client'
import { useMemo, useState, type PropsWithChildren } from 'react'
import { SessionContext } from '@/hooks/useSession'
import { createQueryClient } from '@/services/queries'
import { savedReadOptions } from '@/services/savedReads'
import { realtimeFor } from '@/services/server'
import { openAccountStorage } from '@/storage/accountStorage'
import { useSessionStore } from '@/stores/session'
import { FeatureProviders } from './FeatureProviders'
import { LiveUpdates } from './LiveUpdates'

/** Gives one role's screens their session. Each session starts afresh, so nothing passes from one account to the next. */
export function SessionProvider({ as: role, children }: PropsWithChildren<{ as: Role }>) {
  const session = useSessionStore((state) => state.session)
  if (session?.account.role !== role) return null
  return (
    <SessionScope key={session.token} {...session}>
      {children}
    </SessionScope>
  )
}

function SessionScope({ token, account, children }: PropsWithChildren<SignedInSession>) {
  const [client] = useState(createQueryClient)
  const [storage] = useState(() => openAccountStorage(account.id))
  // A coordinator's reads are other people's personal data, and stay off the disk.
  const [persistOptions] = useState(() => savedReadOptions(account.role === 'learner' ? storage : undefined))
  const realtime = realtimeFor(token)
  const session = useMemo(() => ({ account, storage, realtime }), [account, storage, realtime])

  return (
    <PersistQueryClientProvider client={client} persistOptions={persistOptions}>
      <SessionContext value={session}>
        <LiveUpdates />
        <FeatureProviders>{children}</FeatureProviders>
      </SessionContext>
    </PersistQueryClientProvider>
  )
}
