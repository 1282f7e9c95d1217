/** In Chromium, NetInfo follows `navigator.connection`, which can miss the return of the network. */
export function watchNetwork(listener: (connected: boolean) => void): () => void {
  const report = () => listener(navigator.onLine)
  const watching = new AbortController()
  for (const event of ['online', 'offline']) window.addEventListener(event, report, { signal: watching.signal })
  report()
  return () => watching.abort()
}
