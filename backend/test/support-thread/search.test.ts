import { randomUUID } from 'node:crypto'
import { fillPlaceholders } from '@tandem/domain/support/placeholders'
import { expect, test } from 'vitest'
import { sqlite } from '../../src/lib/database/connection'
import { appendMessages } from '../../src/services/conversations/append'
import { supportThreadRules } from '../../src/services/support/messages'
import { refusalOf, useServer } from '../helpers/server'
import { onMysql } from '../operations/installation'
import { chatIn, daysAgo, namesIn, readAll, setUpSupport, writeIn } from './helpers'

const server = useServer()
const AWKWARD = "$1 :name '; PRAGMA foreign_keys; <b>x</b> {name} 100% \\ :limit ?"

test('search finds names first, then the latest matching message of each thread, at any page size', async () => {
  const { ana, learner, carla } = await setUpSupport(server)
  const [jose, bo] = [await learner('José'), await learner('Bo')]
  await learner('Maria Jose')
  await writeIn(jose, jose, 'José here', daysAgo(1))
  await writeIn(ana, ana, 'Is JOSE free?', daysAgo(5))
  await writeIn(bo, bo, 'I met José', daysAgo(4))
  await writeIn(ana, carla, 'Yes, José is free on Monday', daysAgo(3))
  await writeIn(ana, ana, 'Thanks', daysAgo(2))

  for (const limit of [1, 2, 3, 50]) {
    const page = await readAll(carla.api.listInbox, { search: ' jose ' }, limit)
    expect(namesIn(page)).toEqual(['José', 'Maria Jose', 'Ana', 'Bo'])
    expect(page.items[0].found).toBeNull()
    expect(page.items[2].found).toMatchObject({ seq: 2, before: 'Yes, ', match: 'José', after: ' is free on Monday' })
  }
  expect(namesIn(await carla.api.listInbox({ search: 'monday jose' }))).toEqual(['Ana'])
})

test("search never looks into another university's threads, nor into a tandem's chat", async () => {
  const { ana, ben, coordinatorA, tandem } = await server.pair()
  await writeIn(ben, ben, 'Quokka')
  await chatIn(tandem, ana, 'Quokka')
  for (const search of ['quokka', 'Ben']) expect(namesIn(await coordinatorA.api.listInbox({ search }))).toEqual([])
})

test('awkward text is stored and found as typed, in messages, notes and saved replies', async () => {
  const { ana, carla, aboutAna } = await setUpSupport(server)
  expect((await (await carla.connect()).sayInSupport(AWKWARD, ana)).body).toBe(AWKWARD)
  await carla.api.addSupportNote({ ...aboutAna, body: AWKWARD })
  const { id: replyId } = await carla.api.addSavedReply({ title: 'Plain', body: 'Plain' })
  await carla.api.editSavedReply({ replyId, title: AWKWARD, body: AWKWARD })

  expect((await carla.api.listSupportNotes(aboutAna)).items).toMatchObject([{ body: AWKWARD }])
  for (const search of [AWKWARD, '\\', ':limit', '%']) {
    expect((await carla.api.listInbox({ search })).items).toMatchObject([{ found: { match: search } }])
    expect((await carla.api.listSavedReplies({ search })).items).toMatchObject([{ body: AWKWARD }])
  }
  expect(namesIn(await carla.api.listInbox({ search: '1%0' }))).toEqual([])
})

test('saved replies are shared within a university, and searched by title and text', async () => {
  const { carla, dan } = await setUpSupport(server)
  const outsider = await server.coordinator(await server.university())
  const titles = async ({ api }, search?) => (await api.listSavedReplies({ search })).items.map(({ title }) => title)
  await carla.api.addSavedReply({ title: 'Rooms', body: 'Meet at the café.' })
  const { id: replyId } = await carla.api.addSavedReply({ title: 'exams', body: 'Take a break.' })

  expect(await titles(dan)).toEqual(['exams', 'Rooms'])
  expect(await titles(dan, 'CAFE room')).toEqual(['Rooms'])
  expect(await titles(outsider)).toEqual([])
  await dan.api.deleteSavedReply({ replyId })
  expect(await titles(carla)).toEqual(['Rooms'])
})

test('a saved reply that names the partner of a learner who has none cannot go out until it is filled', async () => {
  const { ana, carla, aboutAna } = await setUpSupport(server)
  const carlaLive = await carla.connect()
  const { placeholderValues } = await carla.api.getSupportThread(aboutAna)
  const text = fillPlaceholders('Hi {{learner}}, how is {{language}} with {{partner}}?', placeholderValues)

  const refusal = await refusalOf(carlaLive.sayInSupport(text, ana))
  expect(refusal).toMatchObject({ code: 'invalid', message: 'Fill in {{partner}} before sending.' })
  const sent = await carlaLive.sayInSupport(text.replace('{{partner}}', 'your class'), ana)
  expect(sent).toMatchObject({ seq: 1, body: 'Hi Ana, how is French with your class?' })
  expect((await (await ana.connect()).sayInSupport('Who is {{partner}}?')).body).toBe('Who is {{partner}}?')
})

test('a list goes on after a title that folding makes three times as long', async () => {
  const { carla } = await setUpSupport(server)
  const titles = ['한'.repeat(80), '힘']
  for (const title of titles) await carla.api.addSavedReply({ title, body: 'Hello' })
  const { nextCursor: cursor } = await carla.api.listSavedReplies({ limit: 1 })
  expect((await carla.api.listSavedReplies({ cursor })).items).toMatchObject([{ title: '힘' }])
})

test.each([
  ['מִטְבָּח', 'מטבח'],
  ['Jörg', 'joerg'],
  ['Marie Claire', 'marie-claire'],
  ['Visa', '"visa"'],
  ['علی', 'علي'],
])('every search finds %s by %s', async (text, search) => {
  const { ana, learner, carla } = await setUpSupport(server)
  await learner(text)
  await writeIn(ana, ana, `About ${text} again`)
  await carla.api.addSavedReply({ title: 'Advice', body: text })

  expect((await carla.api.listInbox({ search })).items).toMatchObject([
    { learner: { displayName: text }, found: null },
    { learner: { displayName: 'Ana' }, found: { before: 'About ' } },
  ])
  expect((await carla.api.listLearners({ search })).items).toMatchObject([{ displayName: text }])
  expect((await carla.api.listSavedReplies({ search })).items).toMatchObject([{ body: text }])
})

test('a name and a word find the thread that has both', async () => {
  const { ana, learner, carla } = await setUpSupport(server)
  const bo = await learner('Bo')
  for (const writer of [ana, bo]) await writeIn(writer, writer, 'My visa is late')
  await writeIn(ana, ana, 'Thanks')

  expect((await carla.api.listInbox({ search: 'ana visa' })).items).toMatchObject([
    { learner: { id: ana.id }, found: { seq: 1, match: 'visa' } },
  ])
})

test('a tandem is found by the names of both partners', async () => {
  const { ana, ben, coordinatorA, tandem } = await server.pair()
  const search = `${ana.displayName}, ${ben.displayName}`
  expect((await coordinatorA.api.listActiveTandems({ search })).items).toMatchObject([{ id: tandem.id }])
})

test("a note is found by its university's coordinators, until it is deleted", async () => {
  const { ana, carla, dan, aboutAna } = await setUpSupport(server)
  const outsider = await server.coordinator(await server.university())
  const found = async ({ api }, search) => (await api.listInbox({ search })).items.map((entry) => entry.found)
  await writeIn(ana, ana, 'My exam is soon', daysAgo(1))
  const { id: noteId } = await carla.api.addSupportNote({ ...aboutAna, body: 'Ask about the exam in Köln' })

  for (const search of ['koeln', 'ana köln'])
    expect(await found(dan, search)).toMatchObject([{ noteId, seq: 1, match: 'Köln' }])
  expect(await found(dan, 'exam')).toMatchObject([{ noteId }])
  expect(await found(outsider, 'koeln')).toEqual([])
  await carla.api.deleteSupportNote({ ...aboutAna, noteId })
  expect(await found(dan, 'exam')).toMatchObject([{ noteId: null, seq: 1 }])
})

test.skipIf(onMysql)('a search looks at each message of a long thread once', async () => {
  const { ana, carla } = await setUpSupport(server)
  const bodies = Array.from({ length: 400 }, (_, index) => (index < 200 ? 'visa' : 'thanks'))
  await appendMessages(
    bodies.map((body) => ({
      rules: supportThreadRules,
      conversationId: ana.id,
      sender: ana.actor,
      clientId: randomUUID(),
      body,
    })),
  )
  let looks = 0
  const { database } = sqlite.prepared('SELECT 1')
  database.function('instr', (text, part) => (looks++, text?.indexOf(part) + 1))

  expect((await carla.api.listInbox({ search: 'visa' })).items).toMatchObject([{ found: { seq: 200 } }])
  expect(looks).toBeGreaterThanOrEqual(200)
  expect(looks).toBeLessThan(2 * bodies.length)
})
