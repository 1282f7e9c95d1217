// Long enough for a slow phone to have drawn its first screen.
const SETTLE_MS = 2500

const firstUse = () =>
  new Promise((used) => {
    for (const event of ['pointerdown', 'keydown']) addEventListener(event, used, { once: true, capture: true })
  })

/** Resolves when work that the first screen does not need is no longer in its way. */
export const afterStartUp = () => Promise.race([firstUse(), new Promise((settled) => setTimeout(settled, SETTLE_MS))])

function catalogueUrls(): string[] {
  const { catalogues = '{}' } = document.querySelector<HTMLElement>('[data-catalogues]')?.dataset ?? {}
  return Object.values<string>(JSON.parse(catalogues)).map((path) => location.origin + path)
}

/** The service worker keeps whatever is fetched through it. Without one, the browser's cache does. */
const save = (urls: string[]) =>
  Promise.all(urls.map((url) => fetch(url, { priority: 'low' }).then((file) => file.blob())))

async function startServiceWorker(): Promise<void> {
  const { serviceWorker } = navigator
  await serviceWorker.register('/service-worker.js')
  if (!serviceWorker.controller) await new Promise((ready) => serviceWorker.addEventListener('controllerchange', ready))
  await save(catalogueUrls().filter((url) => performance.getEntriesByName(url).length > 0))
}

const warn = (error: unknown) => console.warn('The app could not be saved for use offline.', error)

/**
 * Has the service worker save the app. Browsers offer one only over HTTPS or on localhost. The other languages wait for
 * the first touch or key, so that they add nothing to the start and can still be chosen offline.
 */
export async function cacheAppForOffline(): Promise<void> {
  const used = firstUse()
  await afterStartUp()
  if ('serviceWorker' in navigator) await startServiceWorker().catch(warn)
  await used
  await save(catalogueUrls()).catch(warn)
}
