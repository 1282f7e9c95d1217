import { bubbles } from '../chat/screen'
import { expect } from '../helpers/fixtures'
import { button } from '../helpers/locators'

export const wordSheet = (page) => page.getByRole('dialog', { name: 'Add to vocabulary' })

/** The middle of these letters, in the last bubble that shows them. */
export async function pointAt(page, letters: string) {
  // Unlike a click, a press at a point does not wait for the cover that paces clicks.
  await expect(page.locator('click-cover')).toHaveCount(0)
  const bubble = bubbles(page).filter({ hasText: letters }).last()
  return bubble.evaluate(async (element, letters) => {
    await document.fonts.ready
    const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT)
    while (walker.nextNode() && !walker.currentNode.nodeValue.includes(letters));
    const start = walker.currentNode.nodeValue.indexOf(letters)
    const range = new Range()
    range.setStart(walker.currentNode, start)
    range.setEnd(walker.currentNode, start + letters.length)
    const { x, y, width, height } = range.getBoundingClientRect()
    return { x: x + width / 2, y: y + height / 2 }
  }, letters)
}

/** Holds a mouse button on the letters until the sheet opens. */
export async function holdWithMouse(page, letters: string) {
  const { x, y } = await pointAt(page, letters)
  await page.mouse.move(x, y)
  await page.mouse.down()
  await expect(wordSheet(page)).toBeVisible()
  await page.mouse.up()
}

/** The same with a finger, on a page that has touch. */
export async function holdWithFinger(page, letters: string) {
  const browser = await page.context().newCDPSession(page)
  await browser.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [await pointAt(page, letters)] })
  await expect(wordSheet(page)).toBeVisible()
  await browser.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] })
}

/** Presses a button, then Delete in the question that follows. */
export async function deleteWith(page, name: string) {
  await button(page, name).click()
  await button(page, 'Delete').click()
}
