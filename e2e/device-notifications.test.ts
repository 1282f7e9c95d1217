import { expect, test } from './helpers/fixtures'
import { button } from './helpers/locators'

/** A headless browser has every tab in view. */
const setHidden = (page, hidden: boolean) =>
  page.evaluate(`
    Object.defineProperty(document, 'hidden', { value: ${hidden}, configurable: true })
    Object.defineProperty(document, 'visibilityState', { value: '${hidden ? 'hidden' : 'visible'}', configurable: true })
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true }))`)

const shownOn = (page) => () =>
  page.evaluate(
    `navigator.serviceWorker.ready.then((own) => own.getNotifications()).then((all) => all.map(({ title }) => title))`,
  )

/** The worker gets a made-up click, since the system's own tray is out of reach. Only a real one may raise the tab. */
const tapNotification = (page) =>
  page.context().serviceWorkers()[0].evaluate(`registration.getNotifications().then(([notification]) => {
    const click = new NotificationEvent('notificationclick', { notification })
    dispatchEvent(Object.assign(click, { waitUntil: (work) => work.catch(() => undefined) }))
  })`)

test('a hidden tab shows a notification and a count, and a tap opens the screen', async ({ server, openApp }) => {
  const { ana, ben, coordinatorA, tandem } = await server.pair()
  await ana.api.markNotificationsRead()
  const page = await openApp(ana, '/', { permissions: ['notifications'] })
  await expect(page).toHaveTitle('Hi, Ana · Tandem')
  await expect.poll(shownOn(page)).toEqual([])

  await setHidden(page, true)
  await (await coordinatorA.connect()).sayInSupport('How is it going?', ana)
  await expect.poll(shownOn(page)).toEqual(['Your coordinator has written to you'])
  await expect(page).toHaveTitle('(1) Hi, Ana · Tandem')
  await tapNotification(page)
  await expect(page).toHaveURL('/support')
  await expect(page).toHaveTitle('Support · Tandem')

  const bensPhone = await ben.connect()
  for (const body of ['Salut', 'Ça va ?']) await bensPhone.say(tandem, body)
  await expect.poll(shownOn(page)).toEqual(['New message from Ben'])
  await expect(page).toHaveTitle('(1) Support · Tandem')
  await tapNotification(page)
  await setHidden(page, false)
  await expect(page).toHaveURL(`/chat/${tandem.id}`)
  await bensPhone.say(tandem, 'Tu es là ?')
  await expect(page.getByText('Tu es là ?').first()).toBeVisible()
  expect(await shownOn(page)()).toEqual([])
})

test('the browser is asked only after a tap, and with a no the bell still counts', async ({ server, openApp }) => {
  const { ana } = await server.pair()
  const page = await openApp(ana)
  await page.addInitScript(`
    let permission = 'default'
    Object.defineProperty(Notification, 'permission', { get: () => permission })
    Notification.requestPermission = async () => (permission = 'denied')`)
  await page.reload()
  await expect(button(page, 'Turn on')).toBeVisible()
  expect(await page.evaluate('Notification.permission')).toBe('default')
  await button(page, 'Turn on').click()
  await expect(page.getByText('Notifications on this device')).toBeHidden()
  expect(await page.evaluate('Notification.permission')).toBe('denied')
  await expect(button(page, 'Notifications, 1 new')).toBeVisible()
})

test('the browser finds the web app installable', async ({ openApp }) => {
  const page = await openApp()
  const devTools = await page.context().newCDPSession(page)
  const { errors, data } = await devTools.send('Page.getAppManifest')
  expect(errors).toEqual([])
  const { display, icons } = JSON.parse(data)
  expect(display).toBe('standalone')
  for (const { src, sizes } of icons) {
    const size = `fetch('${src}').then((reply) => reply.blob()).then(createImageBitmap).then(({ width, height }) => width + 'x' + height)`
    expect(await page.evaluate(size)).toBe(sizes)
  }
  // A test's window is a private one, from which nothing is installed.
  const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors')
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([])
})
