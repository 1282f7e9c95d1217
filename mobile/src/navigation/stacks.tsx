import { Stack } from 'expo-router'
import { useAccessCheck } from '@/hooks/useSession'
import { RootProviders } from '@/providers/RootProviders'
import { SessionProvider } from '@/providers/SessionProvider'
import { useStartUp } from '@/providers/useStartUp'
import { LinkAfterSignIn } from './LinkAfterSignIn'
import { usePreloadedScreens } from './lazyScreen'

// Each screen draws its own header.
const screenOptions = { headerShown: false }

export function RootStack() {
  const admits = useAccessCheck()
  usePreloadedScreens()
  if (!useStartUp()) return null
  return (
    <RootProviders>
      <Stack screenOptions={screenOptions}>
        <Stack.Protected guard={admits('anyLearner')}>
          <Stack.Screen name="(learner)" />
        </Stack.Protected>
        <Stack.Protected guard={admits('coordinator')}>
          <Stack.Screen name="coordinator" />
        </Stack.Protected>
        <Stack.Protected guard={!admits('signedIn')}>
          <Stack.Screen name="(public)" />
        </Stack.Protected>
      </Stack>
      <LinkAfterSignIn />
    </RootProviders>
  )
}

export function PublicLayout() {
  return (
    <Stack screenOptions={screenOptions}>
      <Stack.Screen name="welcome" />
    </Stack>
  )
}

export function LearnerLayout() {
  const admits = useAccessCheck()
  return (
    <SessionProvider as="learner">
      <Stack screenOptions={screenOptions}>
        <Stack.Screen name="(tabs)" />
        <Stack.Protected guard={admits('pendingOrActiveLearner')}>
          <Stack.Screen name="(enrolled)" />
        </Stack.Protected>
        <Stack.Protected guard={admits('activeLearner')}>
          <Stack.Screen name="(active)" />
        </Stack.Protected>
      </Stack>
    </SessionProvider>
  )
}

/** A group of routes that its parent guards. */
export function GroupLayout() {
  return <Stack screenOptions={screenOptions} />
}
