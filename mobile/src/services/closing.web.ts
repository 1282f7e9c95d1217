/** Has the browser ask before the tab is closed or reloaded. Returns the function that stops it. */
export function warnBeforeClosing(): () => void {
  const ask = (event: Event) => event.preventDefault()
  window.addEventListener('beforeunload', ask)
  return () => window.removeEventListener('beforeunload', ask)
}
