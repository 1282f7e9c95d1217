import { expect, test } from 'vitest'
import { writeItems } from '../../src/services/notebook/items'
import { eventually } from '../helpers/device'
import { numbered } from '../helpers/history'
import { refusalOf, useServer } from '../helpers/server'
import { openNotebook } from './device'
import { creation, entryFields, listFields, storedItems, textsOf, wordFields } from './items'

const server = useServer()

/** Two devices of one learner, both offline and both with the same list, word and journal entry. */
async function twoDevices() {
  const ana = await server.learner(await server.university())
  const [phone, laptop] = [await openNotebook(server.url(), ana), await openNotebook(server.url(), ana)]
  await phone.client.create(wordFields(await phone.client.create(listFields()), 'école'))
  await phone.client.create(entryFields('First draft'))
  await phone.settle()
  await eventually(() => expect(laptop.items()).toHaveLength(3))
  const [list, word, entry] = phone.items()
  for (const { link } of [phone, laptop]) link.goDown()
  async function syncInTurn() {
    await phone.settle()
    await laptop.settle()
    await eventually(() => expect(phone.items()).toEqual(laptop.items()))
  }
  return { ana, phone, laptop, list, word, entry, syncInTurn }
}

test('what was synced and what was not both survive a restart offline', async () => {
  const { phone, list } = await twoDevices()
  await phone.client.create(wordFields(list.id, 'peut-être'))
  const before = phone.items()
  await phone.restart()
  expect(phone.items()).toEqual(before)
  expect(await phone.client.countUnsent()).toBe(1)
})

test('edits of different fields on two devices both hold', async () => {
  const { phone, laptop, word, syncInTurn } = await twoDevices()
  await phone.client.edit(word, { term: word.term, translation: 'school' })
  await laptop.client.edit(word, { translation: word.translation, mastered: true })
  await syncInTurn()
  expect(phone.state().words).toMatchObject([{ translation: 'school', mastered: true }])
})

test('a journal entry edited on two devices loses neither text', async () => {
  const { phone, laptop, entry, syncInTurn } = await twoDevices()
  await phone.client.edit(entry, { body: 'From the phone' })
  await laptop.client.edit(entry, { body: 'From the laptop' })
  await laptop.client.edit(laptop.state().journal[0], { body: 'From the laptop, longer' })
  await syncInTurn()
  const versions = phone.state().journal.map(({ body, isOtherVersion = false }) => [body, isOtherVersion])
  expect(Object.fromEntries(versions)).toEqual({ 'From the phone': true, 'From the laptop, longer': false })
})

test('what one device deleted stays deleted, and the text that the other typed is shown as refused', async () => {
  const { phone, laptop, list, word, entry, syncInTurn } = await twoDevices()
  await phone.client.remove(list.id)
  await phone.client.remove(entry.id)
  await laptop.client.edit(word, { mastered: true })
  await laptop.client.edit(entry, { body: 'Too late' })
  await laptop.client.create(entryFields('Held up by nothing'))
  await syncInTurn()
  expect(laptop.items()).toMatchObject([{ body: 'Held up by nothing' }])
  expect([...laptop.disk.values()].join()).not.toContain('école')

  await laptop.restart()
  const { refused } = laptop.state()
  expect(refused).toMatchObject([
    { change: { fields: { body: 'Too late' } }, refusal: expect.stringMatching('deleted') },
  ])
  await laptop.client.discard(refused[0])
  expect(await laptop.client.countUnsent()).toBe(0)
})

test('a change whose reply was lost does not undo what the other device did since', async () => {
  const { phone, laptop, word, syncInTurn } = await twoDevices()
  phone.loseNextReply()
  await phone.client.edit(word, { translation: 'scool' })
  phone.link.comeUp()
  await laptop.settle()
  await eventually(() => expect(laptop.state().words[0].translation).toBe('scool'))
  await laptop.client.edit(laptop.state().words[0], { translation: 'school' })
  await laptop.settle()
  await syncInTurn()
  expect(phone.state().words[0].translation).toBe('school')
})

test('two tabs queue more than a request or a page holds, and the one left open sends it all', async () => {
  const { ana, phone, laptop, list } = await twoDevices()
  const tab = await openNotebook(server.url(), ana, phone.disk)
  tab.link.goDown()
  const words = numbered(110).flatMap((term) =>
    [phone, tab].map(({ client }) => client.create(wordFields(list.id, term))),
  )
  const entries = numbered(40).map(() => tab.client.create(entryFields('学'.repeat(10_000))))
  await Promise.all([...words, ...entries])
  tab.close()
  await Promise.all([phone.settle(), eventually(async () => expect(await storedItems(ana)).toHaveLength(263))])
  await laptop.settle()
  await eventually(() => expect(laptop.items()).toHaveLength(263))
})

test('on a full device the saved copy gives way, and after that saving says so', async () => {
  const { phone, list } = await twoDevices()
  phone.disk.capacity = phone.disk.used
  await phone.client.create(wordFields(list.id, 'tient'))
  phone.disk.capacity = 0
  expect((await refusalOf(phone.client.create(wordFields(list.id, 'trop')))).message).toContain('no room')

  phone.disk.capacity = Infinity
  await phone.restart()
  await phone.settle()
  expect(phone.state().words.map(({ term }) => term)).toEqual(['tient', 'école'])
})

test('an offline edit of a word leaves a newer text in place, and is kept until the learner chooses', async () => {
  const { ana, phone, laptop, word } = await twoDevices()
  await phone.client.edit(word, { translation: 'older', example: 'À l’école' })
  await laptop.client.edit(word, { translation: 'newer' })
  await laptop.settle()
  phone.loseNextReply()
  await phone.settle()
  expect(await storedItems(ana)).toContainEqual({ ...word, translation: 'newer', example: 'À l’école' })

  await phone.restart()
  expect(phone.state().refused.map(({ change }) => change.fields)).toEqual([{ translation: 'older' }])
  await phone.client.insist(phone.state().refused[0])
  await phone.settle()
  expect(await storedItems(ana)).toContainEqual({ ...word, translation: 'older', example: 'À l’école' })
  expect(await phone.client.countUnsent()).toBe(0)
})

test("a device's own edits stand in the way of neither its next edit nor its deletion", async () => {
  const { ana, phone, list, word } = await twoDevices()
  await phone.client.edit(word, { translation: 'scool' })
  await phone.client.edit(phone.state().words[0], { translation: 'school' })
  await phone.client.create(wordFields(list.id, 'vélo'))
  await phone.client.remove(list.id)
  await phone.settle()
  expect(phone.state().refused).toEqual([])
  expect(await storedItems(ana)).toMatchObject([{ kind: 'journal' }])
})

test('a deletion takes nothing that another device has written since, until the learner insists', async () => {
  const { ana, phone, laptop, list, entry, syncInTurn } = await twoDevices()
  await phone.client.create(wordFields(list.id, 'vélo'))
  await phone.client.edit(entry, { body: 'An hour of work' })
  await laptop.client.remove(list.id)
  await laptop.client.remove(entry.id)
  await syncInTurn()
  expect(textsOf(await storedItems(ana))).toEqual(['An hour of work', 'Words', 'vélo', 'école'])

  const [ofList, ofEntry] = laptop.state().refused
  await laptop.client.insist(ofList)
  await laptop.client.discard(ofEntry)
  await laptop.settle()
  expect(textsOf(await storedItems(ana))).toEqual(['An hour of work'])
})

test('work on a list or an entry that another device has deleted is kept in one step each', async () => {
  const { ana, phone, laptop, list, word, entry, syncInTurn } = await twoDevices()
  await phone.client.remove(list.id)
  await phone.client.remove(entry.id)
  await laptop.client.edit(word, { translation: 'school' })
  for (const term of ['vélo', 'train']) await laptop.client.create(wordFields(list.id, term))
  await laptop.client.edit(
    laptop.state().words.find(({ term }) => term === 'train'),
    { term: 'le train' },
  )
  await laptop.client.edit(entry, { body: 'An hour of work' })
  await syncInTurn()

  await laptop.restart()
  const { refused } = laptop.state()
  await Promise.all([refused[0], refused[0], refused.at(-1)].map(laptop.client.insist))
  await laptop.settle()
  expect(await laptop.client.countUnsent()).toBe(0)
  const stored = await storedItems(ana)
  expect(textsOf(stored)).toEqual(['An hour of work', 'Words', 'le train', 'vélo', 'école'])
  expect(stored).toContainEqual(expect.objectContaining({ term: 'école', translation: 'school' }))
})

test('a long journal comes in small pages, and a later start fetches entries only when they are wanted', async () => {
  const ana = await server.learner(await server.university())
  const entries = numbered(500, 'word '.repeat(1975)).map((body) => creation(entryFields(body)).item)
  await writeItems(ana.id, entries)
  const phone = await openNotebook(server.url(), ana)
  await phone.settle()
  expect(phone.state().journal).toHaveLength(500)
  expect.soft(Math.max(...phone.pageBytes)).toBeLessThan(110_000)

  phone.link.goDown()
  await phone.restart()
  phone.pageBytes.length = 0
  phone.link.comeUp()
  await eventually(() => expect(phone.pageBytes).not.toEqual([]))
  expect(Math.max(...phone.pageBytes)).toBeLessThan(1000)

  const { notLoaded, journal } = phone.state()
  phone.client.loadEntries([notLoaded.at(-1)])
  await eventually(() => expect(phone.state().journal).toHaveLength(journal.length + 1))
  phone.client.loadEntries(notLoaded)
  await eventually(() => expect(phone.state().journal.length).toBe(500))
  expect(textsOf(phone.items())).toEqual(textsOf(entries))
})

test('the saved copy is limited in bytes, whatever the script', async () => {
  const ana = await server.learner(await server.university())
  await writeItems(
    ana.id,
    numbered(250, '学'.repeat(9900)).map((body) => creation(entryFields(body)).item),
  )
  const phone = await openNotebook(server.url(), ana)
  await phone.settle()
  expect(Buffer.byteLength([...phone.disk.values()].join())).toBeLessThan(2_700_000)
})
