/** A browser tells the app of a new size or scheme with its next frame. */
const twoFrames = () => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn)))

/** Does `work` at another size, and puts the size back for the walk to go on. */
export async function atSize(page, viewport, work) {
  const before = page.viewportSize()
  await page.setViewportSize(viewport)
  await page.evaluate(twoFrames)
  await work()
  await page.setViewportSize(before)
  await page.evaluate(twoFrames)
}

/** Changes the language under an open screen: from another device of the account, or else from another tab. */
async function changeLocale(page, locale) {
  const token = await page.evaluate(() => localStorage.getItem('session-token'))
  if (token) {
    await page.request.put('/api/v1/me/locale', {
      data: { locale },
      headers: { authorization: `Bearer ${token}` },
      failOnStatusCode: true,
    })
  } else {
    await page.evaluate((value) => {
      localStorage.setItem('locale', value)
      dispatchEvent(new StorageEvent('storage', { key: 'locale' }))
    }, locale)
  }
  await page.locator(`html[lang=${locale}]`).waitFor({ state: 'attached' })
  await page.evaluate(twoFrames)
}

/** Does `work` in another language. The walk itself goes on in English. */
export async function inLocale(page, locale, work) {
  await changeLocale(page, locale)
  await work()
  await changeLocale(page, 'en')
}
