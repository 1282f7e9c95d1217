import { MINUTE_MS } from '@tandem/domain/common/values'
import { expect, test } from 'vitest'
import { RegistrationRow } from '../../src/models/event'
import { deleteAccount } from '../../src/services/use-cases/delete-account'
import { editUniversity } from '../../src/services/use-cases/edit-university'
import { dayIn } from '../helpers/events'
import { refusalOf, useServer } from '../helpers/server'
import { campusOn } from './campus'
import { setToday, titlesFor } from './helpers'

const server = useServer()

test('of 50 learners who register at once for 10 places, exactly 10 get one', async () => {
  const { coordinator, learner, publish } = await campusOn(server)
  const event = await publish({ capacity: 10 })
  const crowd = []
  while (crowd.length < 50) crowd.push(await learner({ level: null }))

  const outcomes = await Promise.allSettled(crowd.map(({ api }) => api.registerForEvent(event)))

  const refusals = outcomes.filter(({ status }) => status === 'rejected').map(({ reason }) => reason.message)
  expect(refusals).toEqual(Array(40).fill('This event is full.'))
  const winners = crowd.filter((_, index) => outcomes[index].status === 'fulfilled')
  const { items } = await coordinator.api.listRegistrants(event)
  expect(items.map(({ id }) => id).sort()).toEqual(winners.map(({ id }) => id).sort())
})

test('registering or cancelling twice is harmless, and a place given up goes to the next learner', async () => {
  const { learner, publish } = await campusOn(server)
  const [ana, ben, event] = [await learner(), await learner(), await publish({ capacity: 1 })]

  const replies = await Promise.all([1, 2, 3].map(() => ana.api.registerForEvent(event)))
  for (const reply of replies) expect(reply).toMatchObject({ registered: true, placesTaken: 1 })
  expect(await refusalOf(ben.api.registerForEvent(event))).toMatchObject({ code: 'conflict' })

  await ana.api.cancelRegistration(event)
  expect(await ana.api.cancelRegistration(event)).toMatchObject({ registered: false, placesTaken: 0 })
  expect(await ben.api.registerForEvent(event)).toMatchObject({ registered: true })
})

test("a learner sees their university's events and its partners' online ones, soonest first", async () => {
  const [home, partner] = [await campusOn(server), await campusOn(server)]
  const outside = await campusOn(server)
  const [ana, olga] = [await home.learner(), await outside.learner()]
  await editUniversity(outside.university.id, { isPartner: false })
  await home.publish({ title: 'At home', date: dayIn(9) })
  const online = await partner.publish({ title: 'Partner online', online: true, date: dayIn(3) })
  const hidden = [await partner.publish(), await outside.publish({ title: 'Outside online', online: true })]

  expect(await titlesFor(ana)).toEqual(['Partner online', 'At home'])
  expect(await titlesFor(olga)).toEqual(['Outside online'])
  for (const event of hidden) expect((await refusalOf(ana.api.registerForEvent(event))).code).toBe('not_found')
  const first = await ana.api.listEvents({ limit: 1 })
  expect((await ana.api.listEvents({ cursor: first.nextCursor })).items).toMatchObject([{ title: 'At home' }])

  await ana.api.registerForEvent(online)
  await editUniversity(partner.university.id, { isPartner: false })
  expect(await titlesFor(ana)).toEqual(['Partner online', 'At home'])
  expect(await titlesFor(await home.learner())).toEqual(['At home'])
})

test('how to join an online event is shown only to those registered', async () => {
  const { learner, publish, coordinator } = await campusOn(server)
  const [ana, event] = [await learner(), await publish({ online: true, location: 'https://meet.example/cafe' })]
  expect((await ana.api.getEvent(event)).location).toBeNull()
  expect((await ana.api.registerForEvent(event)).location).toBe('https://meet.example/cafe')
  expect((await ana.api.cancelRegistration(event)).location).toBeNull()
  await coordinator.api.cancelEvent(event)
})

test("the next event is the learner's own if they have one, and never a cancelled one", async () => {
  const { coordinator, learner, publish } = await campusOn(server)
  const ana = await learner()
  const next = async () => (await ana.api.getNextEvent({})).event?.title
  expect(await next()).toBeUndefined()
  await publish({ title: 'Sooner', date: dayIn(3) })
  const later = await publish({ title: 'Later' })
  expect(await next()).toBe('Sooner')
  await ana.api.registerForEvent(later)
  expect(await next()).toBe('Later')
  await coordinator.api.cancelEvent(later)
  expect(await next()).toBe('Sooner')
})

test('at its start an event closes, and stays listed a while for those registered', async () => {
  const { coordinator, learner, publish, edit } = await campusOn(server)
  const [ana, ben, event] = [await learner(), await learner(), await publish()]
  const start = Date.parse((await ana.api.registerForEvent(event)).startsAt)

  setToday(start + 10 * MINUTE_MS)
  expect([await titlesFor(ana), await titlesFor(ben)]).toEqual([['Language café'], []])
  for (const call of [
    () => ben.api.registerForEvent(event),
    () => edit(event),
    () => coordinator.api.cancelEvent(event),
  ])
    expect((await refusalOf(call())).message).toBe('This event has already started.')

  setToday(start + 121 * MINUTE_MS)
  expect(await titlesFor(ana)).toEqual([])
  expect((await coordinator.api.listOrganisedEvents({})).items).toEqual([])
  expect((await coordinator.api.listOrganisedEvents({ period: 'past' })).items).toMatchObject([{ placesTaken: 1 }])
})

test('suspension frees a place, also one asked for at that very moment, and the coordinator hears of it', async () => {
  const { coordinator, learner, publish } = await campusOn(server)
  const [ana, ben, event] = [await learner(), await learner(), await publish()]
  await ana.api.registerForEvent(event)
  const desk = await coordinator.connect()

  await Promise.all([
    ben.api.registerForEvent(event).catch((refusal) => expect(refusal.code).toBe('forbidden')),
    coordinator.api.decideOnLearners({ learnerIds: [ana.id, ben.id], decision: 'suspend', reason: 'Spam.' }),
  ])

  expect((await coordinator.api.getOrganisedEvent(event)).placesTaken).toBe(0)
  await expect.poll(() => desk.received('data:changed')).toContainEqual({ topics: ['events'] })
})

test('deleting an account removes its registrations, past ones too', async () => {
  const { learner, publish } = await campusOn(server)
  const ana = await learner()
  for (const days of [3, 9]) await ana.api.registerForEvent(await publish({ date: dayIn(days) }))
  setToday(dayIn(6))
  await deleteAccount(ana.id)
  expect(await RegistrationRow.count({ where: { userId: ana.id } })).toBe(0)
})
