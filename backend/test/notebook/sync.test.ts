import { expect, test } from 'vitest'
import { NotebookItemRow } from '../../src/models/notebook'
import { eventually } from '../support/device'
import { numbered } from '../support/history'
import { refusalOf, useServer } from '../support/server'
import { openNotebook } from './device'
import { entryFields, listFields, storedItems, wordFields } from './items'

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

test('after the server is restored from a backup, the device follows it', async () => {
  const { ana, phone, entry } = await twoDevices()
  await NotebookItemRow.destroy({ where: { userId: ana.id, id: entry.id } })
  await phone.settle()
  await eventually(() => expect(phone.items().map(({ kind }) => kind)).toEqual(['list', 'word']))
})
