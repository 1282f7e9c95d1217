import { Stack } from 'expo-router'
import { useAdmits } from '@/hooks/useAdmits'
import { AppProviders } from '@/providers/AppProviders'
import { SignedIn } from '@/providers/SignedIn'
import { useStartUp } from '@/providers/useStartUp'

// Each screen draws its own header.
const screenOptions = { headerShown: false }

export function RootLayout() {
  const admits = useAdmits()
  if (!useStartUp()) return null
  return (
    <AppProviders>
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
    </AppProviders>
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
  const admits = useAdmits()
  return (
    <SignedIn as="learner">
      <Stack screenOptions={screenOptions}>
        <Stack.Screen name="(tabs)" />
        <Stack.Protected guard={admits('pendingOrActiveLearner')}>
          <Stack.Screen name="(enrolled)" />
        </Stack.Protected>
        <Stack.Protected guard={admits('activeLearner')}>
          <Stack.Screen name="(active)" />
        </Stack.Protected>
      </Stack>
    </SignedIn>
  )
}

/** A group of routes that its parent guards. */
export function GroupLayout() {
  return <Stack screenOptions={screenOptions} />
}
