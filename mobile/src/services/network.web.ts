/** In Chromium, NetInfo follows `navigator.connection`, which can miss the return of the network. */
export function watchNetwork(listener: (connected: boolean, kind: string) => void): () => void {
  // Only some browsers, such as Chrome on Android, tell Wi-Fi from mobile data.
  const { connection } = navigator as { connection?: EventTarget & { type?: string } }
  const report = () => listener(navigator.onLine, navigator.onLine ? (connection?.type ?? 'unknown') : 'none')
  const watching = new AbortController()
  for (const event of ['online', 'offline']) window.addEventListener(event, report, { signal: watching.signal })
  connection?.addEventListener('change', report, { signal: watching.signal })
  report()
  return () => watching.abort()
}
