import { expect } from '../helpers/fixtures'
import { button } from '../helpers/locators'
import { savedOnDevice } from './screen'

export async function chooseFromMenu(page, item: string) {
  await button(page, 'Add to the chat').click()
  await button(page.getByRole('dialog'), item).click()
}

/** Opens a chat, and waits until the browser could open it again with no connection. */
export async function openChatForOffline(openApp, person, tandem, options = {}) {
  const page = await openApp(person, `/chat/${tandem.id}`, options)
  const savedFiles = () =>
    page.evaluate(async () => {
      const saved = await Promise.all((await caches.keys()).map(async (name) => (await caches.open(name)).keys()))
      return saved.flat().map(({ url }) => url)
    })
  await expect.poll(savedFiles).toContainEqual(expect.stringContaining('mediaTools'))
  await savedOnDevice(page, 'reads', 'listMyTandems')
  return page
}

export const countUnsentFiles = (page) =>
  page.evaluate(
    () =>
      new Promise((resolve) => {
        const opening = indexedDB.open('media')
        opening.onsuccess = () => {
          const counting = opening.result.transaction('unsent').objectStore('unsent').count()
          counting.onsuccess = () => resolve(counting.result)
        }
      }),
  )
