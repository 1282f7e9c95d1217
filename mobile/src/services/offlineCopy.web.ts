const hasServiceWorker = () => 'serviceWorker' in navigator

/** The service worker keeps these files and the ones that the app has loaded, and drops any other. */
async function keepFiles(files: string[]): Promise<void> {
  const { active } = await navigator.serviceWorker.ready
  active?.postMessage([...performance.getEntriesByType('resource').map(({ name }) => name), ...files])
}

function catalogueUrls(): string[] {
  const { catalogues = '{}' } = document.querySelector<HTMLElement>('[data-catalogues]')?.dataset ?? {}
  return Object.values<string>(JSON.parse(catalogues)).map((path) => location.origin + path)
}

async function saveCatalogues(): Promise<void> {
  await Promise.all(catalogueUrls().map((url) => fetch(url, { priority: 'low' }).then((file) => file.blob())))
  if (hasServiceWorker()) await keepFiles(catalogueUrls())
}

async function saveApp(): Promise<void> {
  await navigator.serviceWorker.register('/service-worker.js')
  const saved = await Promise.all(catalogueUrls().map((url) => caches.match(url, { ignoreVary: true })))
  await keepFiles(saved.flatMap((file) => file?.url ?? []))
}

const warn = (error: unknown) => console.warn('The app could not be saved for use offline.', error)

/**
 * Has the service worker save the app. Browsers offer one only over HTTPS or on localhost. The other languages wait for
 * the first touch or key, so that they add nothing to the start and can still be chosen offline.
 */
export async function cacheAppForOffline(): Promise<void> {
  if (__DEV__) return
  const firstUse = new Promise((used) => {
    for (const event of ['pointerdown', 'keydown']) addEventListener(event, used, { once: true, capture: true })
  })
  if (hasServiceWorker()) await saveApp().catch(warn)
  await firstUse
  await saveCatalogues().catch(warn)
}
