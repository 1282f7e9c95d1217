import { expect } from '../support/fixtures'

export const composer = (page) => page.getByRole('textbox', { name: 'Message', exact: true })
export const log = (page) => page.getByRole('log')
export const bubbles = (page) => log(page).getByTestId('bubble')
export const bubble = (page, text: string) => bubbles(page).filter({ has: page.getByText(text, { exact: true }) })

export async function send(page, text: string) {
  await composer(page).fill(text)
  await composer(page).press('Enter')
  await expect(composer(page)).toHaveValue('')
}

export const openActions = (page, text: string) => page.getByRole('button', { name: `Actions for “${text}` }).click()

/** Cuts the page off from the server, though its own files still load, as an installed app's do. */
export async function withoutServer(page) {
  let reachable = true
  const sockets = new Set()
  await page.route('**/api/**', (route) => (reachable ? route.continue() : route.abort()))
  await page.routeWebSocket(/socket\.io/, (socket) => {
    if (!reachable) return void socket.close()
    sockets.add(socket).add(socket.connectToServer())
  })
  await page.reload()
  return {
    async cut() {
      reachable = false
      await Promise.all([...sockets].map((socket) => socket.close()))
    },
    restore() {
      reachable = true
    },
  }
}

/** Resolves once the device has stored something that holds the text. */
export const savedOnDevice = (page, key: string, text: string) =>
  page.waitForFunction(
    ([key, text]) => Object.entries(localStorage).some(([name, value]) => name.includes(key) && value.includes(text)),
    [key, text],
  )
