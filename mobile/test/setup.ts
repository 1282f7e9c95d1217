import { afterEach, beforeEach, jest } from '@jest/globals'
import { configure } from '@testing-library/react-native'
import 'react-native-gesture-handler/jestSetup'

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'))
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default)
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'))
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}))
jest.mock('expo-camera', () => require('./fakeMedia'))
jest.mock('expo-video', () => require('./fakeMedia'))
jest.mock('expo-audio', () => require('./fakeSound'))
jest.mock('expo-file-system', () => require('./fakeFiles'))
jest.mock('expo-notifications', () => require('./fakeNotifications'))
jest.mock('expo-background-task', () => require('./fakeNotifications'))
jest.mock('expo-task-manager', () => require('./fakeNotifications'))
jest.mock('expo-crypto', () => ({ getRandomBytes: require('node:crypto').randomBytes }))
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB' }],
  useCalendars: () => [{ timeZone: 'Europe/Paris' }],
}))
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }))
jest.mock('@/services/server', () => require('./fakeServer'))
// Starting up would read the device's storage over the session that each test arranges.
jest.mock('@/providers/useStartUp', () => ({ useStartUp: () => true }))
jest.mock('../global.css', () => ({}))

configure({ asyncUtilTimeout: 10_000 })
beforeEach(() => require('@/i18n').showLocale('en'))
afterEach(() => require('@react-native-async-storage/async-storage').clear())
