import { expect } from '@playwright/test'

/** A browser tells the app of a new size or scheme with its next frame. */
const twoFrames = () => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn)))

/** Does `work` at another size, and puts the size back for the walk to go on. */
export async function atSize(page, viewport, work) {
  const before = page.viewportSize()
  await page.setViewportSize(viewport)
  await page.evaluate(twoFrames)
  try {
    return await work()
  } finally {
    await page.setViewportSize(before)
    await page.evaluate(twoFrames)
  }
}

/** Changes the language under an open screen: from another device of the account, or else from another tab. */
export async function changeLocale(page, locale) {
  const token = await page.evaluate(() => localStorage.getItem('session-token'))
  if (token) {
    const options = { headers: { authorization: `Bearer ${token}` }, failOnStatusCode: true }
    // A new account first takes its device's language.
    await expect.poll(async () => (await (await page.request.get('/api/v1/me', options)).json()).locale).toBeTruthy()
    await page.request.put('/api/v1/me/locale', { ...options, data: { locale } })
  } else {
    await page.evaluate((value) => {
      localStorage.setItem('locale', value)
      dispatchEvent(new StorageEvent('storage', { key: 'locale' }))
    }, locale)
  }
  await page.locator(`html[lang=${locale}]`).waitFor({ state: 'attached' })
  await page.evaluate(twoFrames)
}
