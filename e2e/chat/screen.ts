import { expect } from '../helpers/fixtures'
import { field } from '../helpers/locators'

export const composer = (page) => field(page, 'Message')
export const log = (page) => page.getByRole('log')
export const bubbles = (page) => log(page).getByTestId('bubble')
export const bubble = (page, text: string) => bubbles(page).filter({ has: page.getByText(text, { exact: true }) })

export async function send(page, text: string) {
  await composer(page).fill(text)
  await composer(page).press('Enter')
  await expect(composer(page)).toHaveValue('')
}

export const openActions = (page, text: string) => page.getByRole('button', { name: `Actions for “${text}` }).click()

export async function toChatTab(page) {
  await page.getByRole('button', { name: 'Back' }).click()
  await page.getByRole('tab', { name: 'Chat' }).click()
}

/** Resolves once the device has stored something that holds the text. */
export const savedOnDevice = (page, key: string, text: string) =>
  page.waitForFunction(
    ([key, text]) => Object.entries(localStorage).some(([name, value]) => name.includes(key) && value.includes(text)),
    [key, text],
  )
