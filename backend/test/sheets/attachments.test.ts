import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { select } from '../../src/lib/database/sql'
import { deleteAccount } from '../../src/services/use-cases/delete-account'
import { freeAt } from '../helpers/people'
import { refusalOf, useServer } from '../helpers/server'
import { judge, publishSheet, writeSheet } from '../helpers/sheets'
import { dateIn } from '../support-thread/helpers'

const server = useServer()
const EVERY_EVENING = freeAt(2, 5, 8, 11, 14, 17, 20)

async function openCampus(language) {
  const uni = await server.university({ timeZone: 'Asia/Tokyo' })
  const carla = await server.coordinator(uni)
  const ana = await server.learner(uni, { targetLanguages: [language], availability: EVERY_EVENING })
  const author = await server.learner(uni, { displayName: 'Zebulon' })
  const desk = await carla.connect()
  return {
    uni,
    carla,
    ana,
    author,
    publish: (title, fields = {}) => publishSheet(author, carla, { title, language, ...fields }),
    plan: (title, fields = {}) =>
      carla.api.createEvent({
        title,
        date: dateIn(3),
        time: '10:00',
        online: false,
        location: 'Hall',
        capacity: 5,
        ...fields,
      }),
    suggest: (search?) => carla.api.suggestAttachments({ learnerId: ana.id, search }),
    attach: (kind, { id }, { to = ana, socket = desk } = {}) =>
      socket.send('support:send', {
        learnerId: to.id,
        clientId: randomUUID(),
        body: 'Try it.',
        attachment: { kind, id },
      }),
  }
}
const titles = (items) => items.map(({ title }) => title)

test('sheets are ranked by goal and level, and one that was sent goes last', async () => {
  const { ana, carla, author, publish, suggest, attach } = await openCampus('fi')
  const best = await publish('best', { skills: ['speaking', 'writing'] })
  await publish('easier', { level: 'A2' })
  await publish('no goal', { skills: ['reading'] })
  await publish('harder', { level: 'B2' })
  await publish('Café for experts', { level: 'C2' })
  await publish('another language', { language: 'sv' })
  await writeSheet(author, { title: 'pending', language: 'fi' })
  await publishSheet(ana, carla, { title: 'her own', language: 'fi' })

  const { sheets } = await suggest()
  expect(titles(sheets)).toEqual(['best', 'harder', 'easier', 'no goal'])
  expect(sheets[0]).toMatchObject({ goals: ['speaking'], levelGap: 0, sentBefore: false })
  expect((await suggest(' CAFE ')).sheets).toMatchObject([{ title: 'Café for experts', levelGap: 3 }])
  await attach('sheet', best)
  expect((await suggest()).sheets.at(-1)).toMatchObject({ title: 'best', sentBefore: true })
})

test('events are ranked by language and free time, without those the learner cannot attend', async () => {
  const { ana, carla, author, plan, suggest, attach } = await openCampus('de')
  await plan('morning')
  await plan('evening', { time: '18:00' })
  await plan('Stammtisch', { date: dateIn(9), description: 'Wir sprechen Deutsch.' })
  const [joined, full, cancelled] = [
    await plan('joined', { capacity: 1 }),
    await plan('full', { capacity: 1 }),
    await plan('off'),
  ]
  await ana.api.registerForEvent({ eventId: joined.id })
  await author.api.registerForEvent({ eventId: full.id })
  await carla.api.cancelEvent({ eventId: cancelled.id })
  const elsewhere = await (await openCampus('de')).plan('elsewhere')

  expect((await suggest()).events).toMatchObject([
    { title: 'Stammtisch', language: 'de' },
    { title: 'evening', free: true },
    { title: 'morning', free: false },
    { title: 'joined', registered: true },
  ])
  expect(titles((await suggest('stamm')).events)).toEqual(['Stammtisch'])
  expect(await refusalOf(attach('event', full))).toMatchObject({ message: 'The attached event is full.' })
  expect(await refusalOf(attach('event', cancelled))).toMatchObject({ message: 'The attached event is cancelled.' })
  expect(await refusalOf(attach('event', elsewhere))).toMatchObject({ code: 'not_found' })

  const attachment = { kind: 'event', id: joined.id }
  expect((await attach('event', joined)).attachment).toEqual({ ...attachment, title: 'joined' })
  await carla.api.cancelEvent({ eventId: joined.id })
  expect(await ana.api.getAttachment(attachment)).toMatchObject({ state: 'cancelled' })
})

test('only a coordinator attaches, only what is approved, and only for a learner who can open it', async () => {
  const { uni, ana, carla, author, publish, attach } = await openCampus('it')
  const sheet = await publish('good')
  const attachment = { kind: 'sheet', id: sheet.id }
  const applicant = await server.learner(uni, { status: 'pending', targetLanguages: ['it'] })
  expect(await refusalOf(attach('sheet', sheet, { socket: await ana.connect() }))).toMatchObject({ code: 'forbidden' })
  expect(await refusalOf(attach('sheet', await writeSheet(author)))).toMatchObject({ code: 'not_found' })
  expect(await refusalOf(attach('sheet', sheet, { to: applicant }))).toMatchObject({ code: 'conflict' })
  expect(await carla.api.suggestAttachments({ learnerId: applicant.id })).toEqual({ sheets: [], events: [] })
  expect(await applicant.api.getAttachment(attachment)).toEqual({ state: 'locked' })

  expect(await ana.api.getAttachment(attachment)).toMatchObject({ state: 'available', sheet: { title: 'good' } })
  await judge(carla, sheet, 'withdraw', 'Not good after all.')
  expect(await ana.api.getAttachment(attachment)).toEqual({ state: 'gone' })
})

test("deleting an account removes its sheets, and their titles from others' threads", async () => {
  const { ana, author, publish, attach } = await openCampus('nl')
  const sheet = await publish("Zebulon's kitchen", { body: 'By Zebulon.' })
  await attach('sheet', sheet)
  await deleteAccount(author.id)
  expect(await ana.api.getAttachment({ kind: 'sheet', id: sheet.id })).toEqual({ state: 'gone' })
  for (const table of ['sheets', 'messages', 'notifications', 'supportTexts'])
    expect(JSON.stringify(await select(`SELECT * FROM ${table}`))).not.toMatch(/zebulon/i)
})
