import { expect, jest, test } from '@jest/globals'
import { waitFor } from '@testing-library/react-native'
import { MarkMissedCallsRead } from '@/features/notifications/components/MarkMissedCallsRead'
import { idOf, pageOf, tandem } from './fixtures'
import { renderScreen } from './render'

test('opening a chat reads its missed calls, once', async () => {
  const payload = { tandemId: tandem.id }
  const missed = { id: idOf(1), kind: 'missed_call', payload, read: false, createdAt: tandem.startedAt } as const
  const listNotifications = jest.fn(() => ({ ...pageOf(missed), unread: 1 }))
  const markNotificationsRead = jest.fn((_input: unknown) => ({ done: true as const }))
  renderScreen(<MarkMissedCallsRead {...payload} />, { replies: { listNotifications, markNotificationsRead } })

  await waitFor(() => expect(listNotifications).toHaveBeenCalledTimes(2))
  expect(markNotificationsRead.mock.calls).toEqual([[{ missedCallsIn: tandem.id }]])
})
