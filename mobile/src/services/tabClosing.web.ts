/** Has the browser ask before the tab is closed or reloaded. Returns the function that stops it. */
export function warnBeforeClosing(): () => void {
  const ask = (event: Event) => event.preventDefault()
  window.addEventListener('beforeunload', ask)
  return () => window.removeEventListener('beforeunload', ask)
}

/** Calls the listener as the tab is closed or reloaded. Returns the function that stops it. */
export function onClosing(listener: () => void): () => void {
  window.addEventListener('pagehide', listener)
  return () => window.removeEventListener('pagehide', listener)
}
