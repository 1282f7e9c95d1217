import { QueryClientProvider } from '@tanstack/react-query'
import { StatusBar } from 'expo-status-bar'
import { useState, type PropsWithChildren } from 'react'
import { I18nextProvider } from 'react-i18next'
import { View } from 'react-native'
import { Overlays } from '@/components/Dialog'
import { DenseContext } from '@/hooks/useLook'
import { i18n } from '@/i18n'
import { createQueryClient } from '@/services/queries'
import { useSessionStore } from '@/stores/session'
import { LookProvider } from './LookProvider'

/** What every screen needs, signed in or not. Signed-in screens get a query client of their own from SessionProvider. */
export function RootProviders({ children }: PropsWithChildren) {
  const [publicClient] = useState(createQueryClient)
  const isCoordinator = useSessionStore(({ session }) => session?.account.role === 'coordinator')
  return (
    <View style={{ flex: 1 }}>
      <I18nextProvider i18n={i18n}>
        <LookProvider>
          <QueryClientProvider client={publicClient}>{children}</QueryClientProvider>
          <DenseContext value={isCoordinator}>
            <Overlays />
          </DenseContext>
          <StatusBar style="auto" />
        </LookProvider>
      </I18nextProvider>
    </View>
  )
}
