import { expect, jest, test } from '@jest/globals'
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo'
import { screen } from '@testing-library/react-native'
import { Text } from '@/components/Text'
import { realtimeFor } from './fakeServer'
import { renderScreen } from './render'

test('going from Wi-Fi to mobile data replaces the socket at once', async () => {
  const reconnectNow = jest.spyOn(realtimeFor(), 'reconnectNow')
  renderScreen(<Text>Open</Text>)
  await screen.findByText('Open')
  function join(type: string) {
    const state = { type, isConnected: true } as NetInfoState
    for (const [listener] of jest.mocked(NetInfo.addEventListener).mock.calls) listener(state)
  }

  join('wifi')
  join('wifi')
  expect(reconnectNow).not.toHaveBeenCalled()
  join('cellular')
  expect(reconnectNow.mock.calls).toEqual([[{ evenIfConnected: true }]])
})
