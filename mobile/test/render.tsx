import { jest } from '@jest/globals'
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import type { Account } from '@tandem/domain/accounts/account'
import { fireEventAsync, screen } from '@testing-library/react-native'
import { Slot } from 'expo-router'
import { renderRouter } from 'expo-router/testing-library'
import type { ReactElement } from 'react'
import { Platform } from 'react-native'
import type { DateMode } from '@/components/dateValue'
import { DenseContext } from '@/hooks/useLook'
import { RootProviders } from '@/providers/RootProviders'
import { SessionProvider } from '@/providers/SessionProvider'
import { useSessionStore } from '@/stores/session'
import { server, type Replies } from './fakeServer'
import { learner } from './fixtures'

interface RenderOptions {
  /** An active learner unless told; null is signed out. */
  account?: Account | null
  replies?: Replies
}

function arrange({ account = learner, replies }: RenderOptions): void {
  server.replies = { getMe: account ?? undefined, ...replies }
  useSessionStore.setState({ restored: true, expired: false, session: account && { token: 'token', account } })
}

/** Renders one screen inside the app's providers. Its data arrives a moment later, so query with `findBy…`. */
export function renderScreen(element: ReactElement, options: RenderOptions & { params?: Record<string, string> } = {}) {
  const { account = learner, params } = options
  arrange(options)
  const Layout = () => (
    <RootProviders>
      <DenseContext value={account?.role === 'coordinator'}>
        {account ? (
          <SessionProvider as={account.role}>
            <Slot />
          </SessionProvider>
        ) : (
          <Slot />
        )}
      </DenseContext>
    </RootProviders>
  )
  const routes = { _layout: Layout, index: () => null, screen: () => element }
  return renderRouter(routes, { initialUrl: `/screen?${new URLSearchParams(params)}` })
}

/** Renders the whole app, with its real routes and guards. */
export function renderApp(path: string, options: RenderOptions = {}) {
  arrange(options)
  return renderRouter('./app', { initialUrl: path })
}

export async function press(name: string | RegExp, role = 'button') {
  await fireEventAsync.press(await screen.findByRole(role, { name }))
}

/** The props of the date or time picker that was opened last, on either platform. */
export function openPicker(mode: DateMode) {
  return Platform.OS === 'android'
    ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0]
    : screen.UNSAFE_getByProps({ mode, display: mode === 'date' ? 'inline' : 'spinner', themeVariant: 'light' }).props
}

export async function typeInto(label: string, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text)
}
