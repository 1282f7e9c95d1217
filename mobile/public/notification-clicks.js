// Part of the service worker. A tap on a notification opens its screen, in a tab of the app if one is open.
async function openTarget(target) {
  const [tab] = await self.clients.matchAll({ type: 'window', includeUncontrolled: true })
  if (!tab) return self.clients.openWindow(target.href)
  tab.postMessage({ tapped: target })
  return tab.focus()
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close()
  event.waitUntil(openTarget(event.notification.data))
})
