import { expect, test } from 'vitest'
import { dayIn } from '../helpers/events'
import { refusalOf, useServer } from '../helpers/server'
import { campusOn } from './campus'
import { eventNoticesOf, setToday, titlesFor } from './helpers'

const server = useServer()

test("a start is entered on the university's clock, and one that it skips or repeats is not guessed", async () => {
  setToday('2027-03-01')
  const { coordinator, publish } = await campusOn(server, { timeZone: 'Europe/Paris' })
  const published = async (start) => coordinator.api.getOrganisedEvent(await publish(start))

  expect(await published({ date: '2027-03-28', time: '18:00' })).toMatchObject({
    startsAt: '2027-03-28T16:00:00.000Z',
    organiser: { utcOffset: '+02:00' },
  })
  expect(await refusalOf(publish({ date: '2027-03-28', time: '02:30' }))).toEqual({
    code: 'invalid',
    field: 'time',
    message: '02:30 does not exist in Paris on that day, because the clocks go forward.',
  })
  const twice = { date: '2027-10-31', time: '02:30' }
  expect(await refusalOf(publish(twice))).toMatchObject({ field: 'occurrence' })
  const start = { ...twice, occurrence: 'second' }
  expect(await published(start)).toMatchObject({ startsAt: '2027-10-31T01:30:00.000Z', start })
})

test.each([
  ['title', { title: '  ' }],
  ['date', { date: '2027-02-30' }],
  ['date', { date: dayIn(-2) }],
  ['time', { time: '24:00' }],
  ['location', { location: '' }],
  ['capacity', { capacity: 0 }],
  ['capacity', { capacity: 2.5 }],
  ['capacity', { capacity: 'many' }],
])('a bad %s is refused by name (case %#)', async (field, fields) => {
  const { publish } = await campusOn(server)
  expect(await refusalOf(publish(fields))).toMatchObject({ code: 'invalid', field })
})

test('text is stored as typed, when made and when edited', async () => {
  const { coordinator, publish, edit } = await campusOn(server)
  const text = "$1 :name '; PRAGMA foreign_keys; <b>x</b> {{name}} 😀"
  const event = await publish({ title: text })
  await edit(event, { title: text, description: text, location: text })
  expect(await coordinator.api.getOrganisedEvent(event)).toMatchObject({
    title: text,
    description: text,
    location: text,
  })
})

test('a new time or place notifies those registered, and other edits do not', async () => {
  const { learner, publish, edit } = await campusOn(server)
  const date = dayIn(7)
  const [ana, ben, event] = [await learner(), await learner(), await publish({ date })]
  await ana.api.registerForEvent(event)
  const phone = await ana.connect()

  await edit(event, { date, title: 'Games night', description: 'Bring a game.', capacity: 30 })
  await expect.poll(() => phone.received('data:changed')).toContainEqual({ topics: ['events'] })
  expect(await eventNoticesOf(ana)).toEqual([])

  await edit(event, { date, time: '19:00' })
  await edit(event, { date, time: '19:00', location: 'Room 14' })
  expect(await eventNoticesOf(ana)).toEqual(Array(2).fill({ kind: 'event_changed', title: 'Language café', ...event }))
  expect(await eventNoticesOf(ben)).toEqual([])
})

test('cancelling notifies those registered once, who alone still see the event listed', async () => {
  const { coordinator, learner, publish, edit } = await campusOn(server)
  const [ana, ben, event] = [await learner(), await learner(), await publish()]
  await ana.api.registerForEvent(event)

  await Promise.all([coordinator.api.cancelEvent(event), coordinator.api.cancelEvent(event)])

  expect(await eventNoticesOf(ana)).toEqual([{ kind: 'event_cancelled', title: 'Language café', ...event }])
  expect((await ana.api.listEvents({})).items).toMatchObject([{ status: 'cancelled' }])
  expect([await titlesFor(ben), await eventNoticesOf(ben)]).toEqual([[], []])
  expect((await refusalOf(ben.api.registerForEvent(event))).message).toBe('This event is cancelled.')
  expect((await refusalOf(edit(event))).message).toBe('This event is cancelled.')
})

test("no edit takes a place away, and another university's learner is listed without an address", async () => {
  const [home, partner] = [await campusOn(server), await campusOn(server)]
  const [ana, ben] = [await home.learner({ displayName: 'Ana' }), await partner.learner({ displayName: 'Ben' })]
  const event = await home.publish({ online: true })
  for (const { api } of [ana, ben]) await api.registerForEvent(event)

  expect(await refusalOf(home.edit(event, { online: true, capacity: 1 }))).toMatchObject({ field: 'capacity' })
  expect(await refusalOf(home.edit(event, { online: false }))).toMatchObject({ field: 'online' })
  expect(await home.edit(event, { online: true, capacity: 2 })).toMatchObject({ capacity: 2, placesTaken: 2 })

  const first = await home.coordinator.api.listRegistrants({ ...event, limit: 1 })
  const second = await home.coordinator.api.listRegistrants({ ...event, cursor: first.nextCursor })
  expect([...first.items, ...second.items].sort((a, b) => a.displayName.localeCompare(b.displayName))).toMatchObject([
    { displayName: 'Ana', email: ana.email },
    { displayName: 'Ben', email: null, universityName: partner.university.name },
  ])
  await home.coordinator.api.cancelEvent(event)
})

test('lowering the capacity while learners register never leaves more of them than places', async () => {
  const { coordinator, learner, publish, edit } = await campusOn(server)
  const event = await publish({ capacity: 8 })
  const crowd = []
  while (crowd.length < 8) crowd.push(await learner({ level: null }))

  await Promise.allSettled([edit(event, { capacity: 3 }), ...crowd.map(({ api }) => api.registerForEvent(event))])

  const { capacity, placesTaken } = await coordinator.api.getOrganisedEvent(event)
  expect(placesTaken).toBe(capacity)
})
