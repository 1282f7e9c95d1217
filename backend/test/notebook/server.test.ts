import { randomUUID } from 'node:crypto'
import { itemLimits } from '@tandem/domain/notebook/items'
import { expect, onTestFinished, test, vi } from 'vitest'
import { CallRow } from '../../src/models/call'
import { NotebookItemRow, NotebookReceiptRow } from '../../src/models/notebook'
import { writeItems } from '../../src/services/notebook/items'
import { deleteAccount } from '../../src/services/use-cases/delete-account'
import { useServer } from '../helpers/server'
import { creation, entryFields, listFields, storedItems, wordFields } from './items'

const server = useServer()
const someone = async () => server.learner(await server.university())
const send = async ({ api }, ...changes) => (await api.changeNotebook({ changes })).refused
const edit = ({ item }, fields) => ({ id: randomUUID(), action: 'edit', kind: item.kind, itemId: item.id, fields })
const deletion = ({ item }) => ({ id: randomUUID(), action: 'delete', itemId: item.id })

test('text is stored as typed, and a repeated change does not undo a later one', async () => {
  const ana = await someone()
  const odd = "$1 :name ? '; PRAGMA foreign_keys; <b>x</b> {{name}} 😀"
  const list = creation(listFields())
  const first = edit(list, { name: 'First' })
  await send(ana, list, first, first)
  await send(ana, edit(list, { name: odd }))
  expect(await send(ana, list, first)).toEqual([])
  expect(await storedItems(ana)).toEqual([{ ...list.item, name: odd }])
})

test('each bad change is refused alone, with its cause', async () => {
  const ana = await someone()
  const list = creation(listFields())
  const bad = [
    [creation(wordFields(list.item.id, ' ')), 'cannot be empty'],
    [creation(entryFields('a'.repeat(10_001))), '10,000'],
    [creation(entryFields('a\0b')), 'cannot be stored'],
    [creation({ ...entryFields('Hello'), date: '2027-02-30' }), 'Choose a day'],
    [creation({ ...entryFields('Hello'), mood: 6 }), 'how it went'],
    [{ id: randomUUID(), action: 'shred' }, 'action'],
    [creation(wordFields(randomUUID(), 'perdu')), 'Its list'],
    [edit(creation(entryFields('Unknown')), { body: 'Hello' }), 'never saved'],
  ]
  const good = creation(wordFields(list.item.id, 'école'))
  const refused = await send(ana, list, ...bad.map(([change]) => change), good)
  expect(refused).toEqual(bad.map(([{ id }, cause]) => ({ id, message: expect.stringContaining(cause) })))
  expect(await storedItems(ana)).toEqual([list.item, good.item])
})

test('a deleted list takes its words with it, and neither comes back', async () => {
  const ana = await someone()
  const list = creation(listFields())
  const [kept, fresh] = ['secret', 'nouveau'].map((term) => creation(wordFields(list.item.id, term)))
  await send(ana, list, kept)
  await send(ana, fresh, deletion(list), edit(kept, { mastered: true }))
  await send(ana, ...[list, kept, fresh].map((change) => ({ ...change, id: randomUUID() })))
  expect((await ana.api.readNotebook()).items).toEqual([{ id: list.item.id, kind: 'deleted' }])
})

test('a full notebook says so, and a deletion makes room at once', async () => {
  const ana = await someone()
  const lists = Array.from({ length: itemLimits.list - 1 }, () => creation(listFields()))
  await writeItems(
    ana.id,
    lists.map(({ item }) => item),
  )
  const [last, tooMany, fits] = ['Last', 'Too many', 'Fits'].map((name) => creation(listFields(name)))
  const refused = await send(ana, last, tooMany, deletion(lists[0]), fits)
  expect(refused).toEqual([{ id: tooMany.id, message: expect.stringContaining('at most 200 lists') }])
})

test('requests at the same moment all land, each under a revision of its own', async () => {
  const ana = await someone()
  const entries = Array.from({ length: 20 }, (_, n) => creation(entryFields(`Entry ${n}`)))
  await Promise.all([...entries, ...entries].map((entry) => send(ana, entry)))
  expect(await storedItems(ana)).toHaveLength(20)
})

test("the ids of one learner's items give another nothing to read, change or delete", async () => {
  const { ana, ben } = await server.pair()
  const [list, entry] = [creation(listFields()), creation(entryFields('Private'))]
  await send(ana, list, entry)
  const refused = await send(
    ben,
    edit(entry, { body: 'Mine' }),
    creation(wordFields(list.item.id, 'a')),
    deletion(list),
  )
  expect(refused).toHaveLength(2)
  expect(await storedItems(ben)).toEqual([])
  expect(await storedItems(ana)).toEqual([list.item, entry.item])
})

test("a linked call must be one of the author's own", async () => {
  const { ana, ben, tandem } = await server.pair()
  const call = await CallRow.create({ tandemId: tandem.id, callerId: ana.id, calleeId: ben.id, status: 'ended' })
  const linked = creation({ ...entryFields('We spoke'), callSessionId: call.id })
  expect([await send(ana, linked), await send(ben, linked)]).toEqual([[], []])

  const plain = creation(entryFields('Alone'))
  const refused = await send(await someone(), linked, plain, edit(plain, { callSessionId: call.id }))
  expect(refused.map(({ message }) => message)).toEqual(Array(2).fill('The linked call is not one of yours.'))
})

test('deleting the account removes its notebook', async () => {
  const ana = await someone()
  await send(ana, creation(entryFields('Private')))
  await deleteAccount(ana.id)
  const owned = { where: { userId: ana.id } }
  expect([await NotebookItemRow.count(owned), await NotebookReceiptRow.count(owned)]).toEqual([0, 0])
})

test('the server finds the words of a sentence without spaces', async () => {
  const text = '我喜欢学习中文'
  const { words } = await (await someone()).api.splitWords({ text })
  expect(words.map(({ start, end }) => text.slice(start, end))).toEqual(['我', '喜欢', '学习', '中文'])
})

test("a list's deletion reaches a device that has its words, though the server's clock is behind", async () => {
  const ana = await someone()
  const list = creation(listFields())
  await send(ana, list)
  const ahead = vi.spyOn(Date, 'now').mockReturnValue(Date.now() + 60_000)
  onTestFinished(() => ahead.mockRestore())
  await send(ana, creation(wordFields(list.item.id, 'chat')))
  ahead.mockRestore()
  const { revision } = await ana.api.readNotebook({})

  await send(ana, deletion(list))
  const { items } = await ana.api.readNotebook({ afterRevision: revision })
  expect(items).toEqual([{ id: list.item.id, kind: 'deleted' }])
})

test('a time of creation cannot be padded with digits', async () => {
  const ana = await someone()
  const padded = creation({ ...listFields(), createdAt: `2027-03-01T10:00:00.${'0'.repeat(500_000)}Z` })
  expect(await send(ana, padded)).toEqual([{ id: padded.id, message: expect.stringContaining('createdAt') }])
})
