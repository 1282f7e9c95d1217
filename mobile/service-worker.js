/* global PRECACHE */
// Lets the web app open with no connection. It keeps the app's own files and never sees a reply of the API.
import { ExpirationPlugin } from 'workbox-expiration'
import { matchPrecache, precacheAndRoute } from 'workbox-precaching'
import { NavigationRoute, registerRoute } from 'workbox-routing'
import { CacheFirst, NetworkOnly } from 'workbox-strategies'

self.importScripts('/notification-clicks.js')

const savedPage = () => matchPrecache('/index.html')

const orSavedPage = {
  fetchDidSucceed: async ({ response }) => (response.status >= 500 && (await savedPage())) || response,
  handlerDidError: savedPage,
}

// The server's page whenever it answers in time, so that a new release shows at once.
const openPage = new NetworkOnly({ networkTimeoutSeconds: 2, plugins: [orSavedPage] })
registerRoute(new NavigationRoute(openPage, { denylist: [/^\/api\//] }))

// Chromium compiles a script that is saved during the install, which the next start then need not do.
precacheAndRoute(PRECACHE)

// What only some people need: the other languages, fonts and lazy scripts. It outlasts a release, for tabs that stay open.
registerRoute(
  ({ sameOrigin, url }) => sameOrigin && /^\/(_expo|assets)\//.test(url.pathname),
  new CacheFirst({
    cacheName: 'on-demand',
    matchOptions: { ignoreVary: true },
    plugins: [new ExpirationPlugin({ maxEntries: 60, matchOptions: { ignoreVary: true } })],
  }),
)

self.addEventListener('install', () => self.skipWaiting())
self.addEventListener('activate', (event) => {
  // Release 0.1.0 kept its files under this name.
  event.waitUntil(Promise.all([self.clients.claim(), self.caches.delete('app')]))
})
