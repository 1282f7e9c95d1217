import { beforeEach, expect, jest, test } from '@jest/globals'
import { unreachable } from '@tandem/client/api'
import type { Notification } from '@tandem/domain/notifications/notification'
import { act, screen, waitFor } from '@testing-library/react-native'
import { AppState } from 'react-native'
import { defineBackgroundCheck } from '@/features/notifications/device/backgroundCheck'
import { NotificationsScreen } from '@/features/notifications/NotificationsScreen'
import { deleteAccountFromDevice, startSession, useSessionStore } from '@/stores/session'
import { BackgroundTaskResult, phone, tap } from './fakeNotifications'
import { server } from './fakeServer'
import { idOf, learner, pageOf, tandem } from './fixtures'
import { press, renderApp, renderScreen } from './render'

/** A locked iPhone's keychain, which gives only what was stored for that case. */
jest.mock('expo-secure-store', () => {
  const readable = new Map()
  return {
    AFTER_FIRST_UNLOCK: 0,
    getItemAsync: async (key: string) => readable.get(key) ?? null,
    setItemAsync: async (key: string, value: string, options?: { keychainAccessible: number }) =>
      void (options?.keychainAccessible === 0 && readable.set(key, value)),
    deleteItemAsync: async (key: string) => void readable.delete(key),
  }
})

const notice = (minute: number, kind: string, payload = {}) =>
  ({ id: idOf(minute), kind, payload, read: false, createdAt: `2099-01-01T10:0${minute}:00.000Z` }) as Notification
const reply = notice(1, 'support_reply')
const message = (minute: number) => notice(minute, 'new_message', { tandemId: tandem.id })
const listOf = (...items: Notification[]) => ({ ...pageOf(...items), unread: items.filter(({ read }) => !read).length })
const titles = () => [...phone.shown.values()].map(({ content }) => content.title)

beforeEach(() => {
  const permission = { granted: false, canAskAgain: true }
  Object.assign(phone, { permission, allows: true, timesAsked: 0, isTaskRegistered: false, shown: new Map() })
  AppState.currentState = 'active'
})

test('the phone asks only after a yes in the app, then checks in the background until sign-out', async () => {
  renderScreen(<NotificationsScreen />, { replies: { listNotifications: listOf(reply) } })
  await screen.findByRole('button', { name: 'Turn on' })
  expect(phone).toMatchObject({ timesAsked: 0, isTaskRegistered: false })
  await press('Turn on')
  await waitFor(() => expect(phone).toMatchObject({ timesAsked: 1, isTaskRegistered: true, badge: 1 }))
  expect(titles()).toEqual([])

  await act(() => deleteAccountFromDevice(learner.id))
  await waitFor(() => expect(phone).toMatchObject({ isTaskRegistered: false, badge: 0 }))
})

test('with permission denied, the list still shows the news, and the offer goes', async () => {
  phone.allows = false
  renderScreen(<NotificationsScreen />, { replies: { listNotifications: listOf(reply) } })
  await press('Turn on')
  await waitFor(() => expect(screen.queryByText('Turn on')).toBeNull())
  expect(await screen.findByText('Your coordinator has written to you')).toBeTruthy()
  expect(phone.isTaskRegistered).toBe(false)
})

test('a background check on a locked phone shows news once, and its tap starts the app on that screen', async () => {
  phone.permission = { granted: true, canAskAgain: false }
  AppState.currentState = 'background'
  await startSession({ token: 'token', account: learner })
  defineBackgroundCheck()
  function check(listNotifications: typeof server.replies.listNotifications) {
    useSessionStore.setState({ restored: false, session: null })
    server.replies = { listNotifications, listMyTandems: pageOf(tandem) }
    return phone.task!()
  }

  await check(listOf())
  expect(await check(() => Promise.reject(unreachable()))).toBe(BackgroundTaskResult.Failed)
  await check(listOf(message(2), reply))
  expect(await check(listOf(message(3), reply))).toBe(BackgroundTaskResult.Success)
  expect(titles()).toEqual(['Your coordinator has written to you', `New message from ${tandem.partner.displayName}`])
  expect(phone.badge).toBe(2)

  tap([...phone.shown.values()][0]!)
  phone.shown.clear()
  await check(listOf(message(3), reply))
  expect(titles()).toEqual([])

  const markNotificationsRead = jest.fn((_input: unknown) => ({ done: true as const }))
  const app = renderApp('/', { replies: { markNotificationsRead } })
  await waitFor(() => expect(app.getPathname()).toBe('/support'))
  await waitFor(() => expect(markNotificationsRead).toHaveBeenCalledWith({ ids: [reply.id] }))
  expect(phone.lastTap).toBeNull()
})
