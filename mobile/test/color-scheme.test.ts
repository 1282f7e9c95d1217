import { expect, jest, test } from '@jest/globals'
import { act, renderHook } from '@testing-library/react-native'
import { AppState, DeviceEventEmitter, type AppStateStatus } from 'react-native'
import { useScheme } from '@/hooks/useLook'

jest.mock('react-native/Libraries/Utilities/NativeAppearance', () => ({
  default: { getColorScheme: () => 'light', addListener() {}, removeListeners() {} },
}))

const report = (colorScheme: string) => act(() => DeviceEventEmitter.emit('appearanceChanged', { colorScheme }))

function moveTo(state: AppStateStatus) {
  AppState.currentState = state
  act(() => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(state)))
}

test('the palette stays dark through "unspecified", and takes a change made in the background on return', () => {
  const { result } = renderHook(useScheme)
  moveTo('active')
  report('dark')
  expect(result.current).toBe('dark')
  report('unspecified')
  expect(result.current).toBe('dark')

  moveTo('background')
  report('light')
  expect(result.current).toBe('dark')
  moveTo('active')
  expect(result.current).toBe('light')
})
