import NetInfo from '@react-native-community/netinfo'

// NetInfo would otherwise probe a Google URL. Our own socket tells whether the server can be reached.
NetInfo.configure({ reachabilityShouldRun: () => false })

/** Reports whether the device has a network, and of which kind, at once and on each change. Returns the function that stops it. */
export function watchNetwork(listener: (connected: boolean, kind: string) => void): () => void {
  return NetInfo.addEventListener(({ isConnected, type }) => listener(isConnected !== false, type))
}
