import Constants from 'expo-constants'

const metroHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '')

function findServerUrl(): string {
  if (process.env.EXPO_PUBLIC_SERVER_URL) return process.env.EXPO_PUBLIC_SERVER_URL.replace(/\/+$/, '')
  if (__DEV__) return `http://${metroHost ?? 'localhost'}:3000`
  throw new Error('Set EXPO_PUBLIC_SERVER_URL to the address of the server when building the app.')
}

export const serverUrl = findServerUrl()
