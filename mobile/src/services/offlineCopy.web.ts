/** Has the service worker save the files that the app has loaded. Browsers offer one only over HTTPS or on localhost. */
export async function cacheAppForOffline(): Promise<void> {
  if (__DEV__ || !('serviceWorker' in navigator)) return
  try {
    await navigator.serviceWorker.register('/service-worker.js')
    const { active } = await navigator.serviceWorker.ready
    active?.postMessage(performance.getEntriesByType('resource').map(({ name }) => name))
  } catch (error) {
    console.warn('The app could not be saved for opening offline.', error)
  }
}
