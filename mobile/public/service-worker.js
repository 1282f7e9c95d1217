// Lets the web app open with no connection. It keeps the app's own files and never sees a reply of the API.
const CACHE = 'app'
const PAGE = '/'
const PAGE_TIMEOUT_MS = 2000
const isBuildFile = (url) => url.origin === self.location.origin && /^\/(_expo|assets)\//.test(url.pathname)

/** Keeps exactly the page and the files that it has loaded, so that an old release is dropped. */
async function keep(urls) {
  const cache = await caches.open(CACHE)
  const wanted = new Set(urls.filter((url) => isBuildFile(new URL(url))))
  const held = (await cache.keys()).map(({ url }) => url).filter((url) => isBuildFile(new URL(url)))
  await cache.addAll([PAGE, ...[...wanted].filter((url) => !held.includes(url))])
  await Promise.all(held.filter((url) => !wanted.has(url)).map((url) => cache.delete(url)))
}

const saved = (request) => caches.match(request, { ignoreVary: true })

/** The server's page whenever it answers in time, so that a new release shows at once. */
async function openPage(request) {
  const fresh = fetch(request).catch(() => Response.error())
  const inTime = await Promise.race([fresh, new Promise((resolve) => setTimeout(resolve, PAGE_TIMEOUT_MS))])
  const unreachable = !inTime || inTime.type === 'error' || inTime.status >= 500
  return (unreachable && (await saved(PAGE))) || fresh
}

self.addEventListener('install', () => self.skipWaiting())

self.addEventListener('message', (event) => event.waitUntil(keep(event.data)))

self.addEventListener('fetch', (event) => {
  const { request } = event
  const url = new URL(request.url)
  if (request.mode === 'navigate' && !url.pathname.startsWith('/api/')) event.respondWith(openPage(request))
  // A build file's name holds its hash, so a saved one is never out of date.
  else if (isBuildFile(url)) event.respondWith(saved(request).then((file) => file ?? fetch(request)))
})
