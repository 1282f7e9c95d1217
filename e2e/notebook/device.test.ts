import { randomUUID } from 'node:crypto'
import { writeItems } from '../../backend/src/services/notebook/items'
import { creation, entryFields, listFields, storedItems, textsOf, wordFields } from '../../backend/test/notebook/items'
import { numbered, storedMessages } from '../../backend/test/helpers/history'
import { composer, savedOnDevice, send } from '../chat/screen'
import { expect, test } from '../helpers/fixtures'
import { button, field } from '../helpers/locators'
import { deleteWith } from './screen'

test("in a full browser another account's copies give way to a draft and a message, as far as needed", async ({
  server,
  openApp,
}) => {
  const { ana, ben, tandem } = await server.pair()
  const page = await openApp(ana, `/chat/${tandem.id}`)
  await savedOnDevice(page, 'notebook:copy:f', 'items')
  const bensKeys = () => page.evaluate((id) => Object.keys(localStorage).filter((key) => key.includes(id)), ben.id)
  await page.evaluate((id) => {
    navigator.storage.persist = async () => Boolean((document.body.dataset.persisted = 'asked'))
    localStorage.setItem(`account:${id}:draft:journal:new`, 'Only here')
    for (const part of '0123456789abcdef')
      localStorage.setItem(`account:${id}:notebook:copy:${part}`, 'x'.repeat(200_000))
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.setItem(`filler-${size}`, 'x'.repeat(size))
      } catch {
        // Half of it may fit.
      }
    }
  }, ben.id)

  const text = 'word '.repeat(380).trim()
  await composer(page).fill(text)
  await expect.poll(bensKeys).toHaveLength(16)
  await expect(page.locator('body')).toHaveAttribute('data-persisted', 'asked')
  await page.reload()
  await expect(composer(page)).toHaveValue(text)
  await send(page, text)
  await expect.poll(() => storedMessages(ben, tandem)).toMatchObject([{ body: text }])
  expect(await bensKeys()).toContain(`account:${ben.id}:draft:journal:new`)
})

test('a journal that cannot be fetched says so, and an entry that the device has no room for still opens', async ({
  server,
  openApp,
}) => {
  const ana = await server.learner(await server.university())
  const page = await openApp(ana, '/journal', { serviceWorkers: 'block' })
  await expect(page.getByText('No journal entries yet')).toBeVisible()
  // Their ids begin alike, so that they overfill one part of the saved copy.
  const entries = numbered(30, 'Entry').map(
    (title) => creation({ ...entryFields(`${title}: ${'word '.repeat(1970)}`), id: `0${randomUUID().slice(1)}` }).item,
  )
  await writeItems(ana.id, entries)
  let pagesLeft = 0
  await page.route('**/me/notebook?*', (route) => (pagesLeft-- > 0 ? route.continue() : route.abort()))
  await page.reload()
  await expect(page.getByText('The server could not be reached')).toBeVisible()
  await expect(page.getByText('No journal entries yet')).toHaveCount(0)

  pagesLeft = 1
  await button(page, 'Try again').click()
  await expect(page.getByText('This may be incomplete')).toBeVisible()
  await expect(button(page, /Entry 1:/)).toBeAttached()

  pagesLeft = Infinity
  await savedOnDevice(page, 'notebook:copy:0', 'Entry 30:')
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Entry 1:')
  await page.goto(`/journal/${entries[0].id}`)
  await expect(page.getByText(/^Entry 1:/)).toBeVisible()
})

test('after working offline, the learner settles each clash with another device in one tap', async ({
  server,
  openApp,
}) => {
  const ana = await server.learner(await server.university())
  const [travel, food] = ['Travel', 'Food'].map((name) => creation(listFields(name)))
  const [train, bike] = ['le train', 'le vélo'].map((term) => creation(wordFields(travel.item.id, term)))
  await ana.api.changeNotebook({ changes: [travel, food, train, bike] })
  const page = await openApp(ana, '/vocabulary')
  await button(page, /^Travel/).click()
  await page.context().setOffline(true)
  await button(page, /^le train/).click()
  await field(page, 'Translation').fill('tram')
  await button(page, 'Save').click()
  await button(page, /^le vélo/).click()
  await deleteWith(page, 'Delete word')
  await button(page, 'Back').click()
  await button(page, /^Food/).click()
  for (const term of ['le pain', 'le sel']) {
    await button(page, 'Add a word').click()
    await field(page, 'Word or phrase').fill(term)
    await button(page, 'Save').click()
  }
  await button(page, 'Back').click()

  const translate = ({ item }, translation) => ({
    action: 'edit',
    kind: 'word',
    itemId: item.id,
    fields: { translation },
  })
  const elsewhere = [translate(train, 'train'), translate(bike, 'bicycle'), { action: 'delete', itemId: food.item.id }]
  await ana.api.changeNotebook({ changes: elsewhere.map((change) => ({ id: randomUUID(), ...change })) })
  await page.context().setOffline(false)
  for (const answer of ['Keep the saved one', 'Keep it', 'Keep the list']) await button(page, answer).first().click()
  await expect(button(page, /^Food.*2 words/)).toBeVisible()
  await expect(page.getByText(/not saved/i)).toHaveCount(0)
  await expect
    .poll(async () => textsOf(await storedItems(ana)))
    .toEqual(['Food', 'Travel', 'le pain', 'le sel', 'le train', 'le vélo'])
  expect(await storedItems(ana)).toContainEqual({ ...train.item, translation: 'train' })
})
