import { randomUUID } from 'node:crypto'
import { creation, listFields, storedItems } from '../../backend/test/notebook/items'
import { writeHistory } from '../../backend/test/helpers/history'
import { bubbles } from '../chat/screen'
import { DESKTOP, expect, test } from '../helpers/fixtures'
import { button, field } from '../helpers/locators'
import { deleteWith, holdWithFinger, holdWithMouse, wordSheet } from './screen'

const term = (page) => field(page, 'Word or phrase')

async function expectOffer(page, word: string, example: string) {
  await expect(term(page)).toHaveValue(word)
  await expect(field(page, 'Example')).toHaveValue(example)
}

test('acceptance 9: a long-pressed word goes into a new list, where it is edited and deleted', async ({
  server,
  openApp,
}) => {
  const { ana, ben, tandem } = await server.pair()
  await writeHistory(tandem, [ben], ["Salut ! Je vais à l'école à vélo. Et toi ?"])
  const page = await openApp(ana, `/chat/${tandem.id}`, { hasTouch: true, isMobile: true })
  await holdWithFinger(page, 'cole')
  await expectOffer(page, "l'école", "Je vais à l'école à vélo.")
  await term(page).fill('une école')
  await field(page, 'List name').fill('From Ben')
  await button(page, 'Save').click()
  await expect(page.getByText('“une école” is in From Ben')).toBeVisible()

  await holdWithFinger(page, 'vélo')
  await expect(page.getByRole('radio', { name: 'From Ben' })).toBeChecked()
  await button(page, 'Close').click()
  await page.goto('/')
  await page.getByRole('tab', { name: 'Learn' }).click()
  await button(page, /Vocabulary.*collected/).click()
  await button(page, /From Ben.*French · 1 word/).click()
  await button(page, /une école.*Je vais à l'école à vélo\./).click()
  await field(page, 'Translation').fill('a school')
  await button(page, 'Save').click()
  await page.getByRole('checkbox', { name: 'Mastered: une école' }).click()
  await expect
    .poll(() => storedItems(ana))
    .toMatchObject([
      { name: 'From Ben', language: 'fr' },
      { term: 'une école', translation: 'a school', mastered: true },
    ])

  await button(page, /une école.*a school/).click()
  await deleteWith(page, 'Delete word')
  await expect(page.getByText('No words yet')).toBeVisible()
  await button(page, 'Edit list').click()
  await deleteWith(page, 'Delete list')
  await expect(page.getByText('No vocabulary lists yet')).toBeVisible()
  await expect.poll(() => storedItems(ana)).toEqual([])
})

test('a word comes without its punctuation in any script, from a correction, and by keyboard', async ({
  server,
  openApp,
}) => {
  const { ana, ben, tandem } = await server.pair()
  await writeHistory(tandem, [ana], ['Hier je vais à le parc'])
  const bens = await ben.connect()
  const correction = { ofSeq: 1, note: '' }
  await bens.send('message:send', {
    tandemId: tandem.id,
    clientId: randomUUID(),
    body: 'Hier je vais au parc',
    correction,
  })
  await writeHistory(tandem, [ben], ['Oui, peut-être.', '¿Qué? https://a.example nada', '我喜欢学习中文', 'نلتقي غدًا!'])
  const page = await openApp(ana, `/chat/${tandem.id}`, { viewport: DESKTOP })
  await expect(bubbles(page)).toHaveCount(6)

  for (const [letters, word, example] of [
    ['peut', 'peut-être', 'Oui, peut-être.'],
    ['¿', 'Qué', '¿Qué?'],
    ['nada', 'nada', 'https://a.example nada'],
    ['习', '学习', '我喜欢学习中文'],
    ['غد', 'غدًا', 'نلتقي غدًا!'],
    ['au', 'au', 'Hier je vais au parc'],
    ['à le', 'au', 'Hier je vais au parc'],
  ]) {
    await holdWithMouse(page, letters)
    await expectOffer(page, word, example)
    await page.keyboard.press('Escape')
    await expect(wordSheet(page)).toBeHidden()
  }

  await button(page, /Actions for “¿Qué/).press('Enter')
  await button(page, 'Add to vocabulary').press('Enter')
  await button(page, 'Next sentence').press('Enter')
  await page.getByRole('checkbox', { name: 'nada' }).press('Space')
  await field(page, 'Translation').pressSequentially('nothing')
  await page.keyboard.press('Escape')
  await button(page, 'Keep editing').press('Enter')
  await field(page, 'Translation').press('Enter')
  await expect
    .poll(() => storedItems(ana))
    .toMatchObject([{ name: 'French' }, { term: 'nada', translation: 'nothing', example: 'https://a.example nada' }])
})

test('with no dictionary, as on a phone, the server finds a Chinese word, and offline the learner does', async ({
  server,
  openApp,
}) => {
  const { ana, ben, tandem } = await server.pair()
  const list = creation(listFields('Old words'))
  await ana.api.changeNotebook({ changes: [list] })
  await writeHistory(tandem, [ben], ['我喜欢学习中文', '明天见'])
  const page = await openApp(ana, `/chat/${tandem.id}`)
  await expect(bubbles(page)).toHaveCount(2)
  await page.evaluate(() => Reflect.deleteProperty(Intl, 'Segmenter'))
  await holdWithMouse(page, '欢')
  await expect(term(page)).toHaveValue('喜欢')
  await expect(page.getByRole('radio', { name: 'Old words' })).toBeChecked()
  await button(page, 'Close').click()

  await page.context().setOffline(true)
  await holdWithMouse(page, '天')
  await expect(term(page)).toHaveValue('天')
  await page.getByRole('checkbox', { name: '明' }).click()
  await expectOffer(page, '明天', '明天见')
  await button(page, 'Save').click()
  await button(page, 'Open').click()
  await expect(button(page, /明天.*Saved on this device only/)).toBeVisible()

  await ana.api.changeNotebook({ changes: [{ id: randomUUID(), action: 'delete', itemId: list.item.id }] })
  await page.context().setOffline(false)
  await expect(page.getByText('It may have been deleted on another device.')).toBeVisible()
  await expect(page.getByRole('alert').filter({ hasText: 'Its list has been deleted' })).toContainText('明天见')
  await button(page, 'Discard').click()
  await expect(page.getByText('A change was not saved')).toBeHidden()
})
