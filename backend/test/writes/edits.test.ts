import { describe, expect, test } from 'vitest'
import { eventFields } from '../helpers/events'
import { PASSWORD } from '../helpers/people'
import { refusalOf, useServer } from '../helpers/server'
import { publishSheet, sheetFields, writeSheet } from '../helpers/sheets'

const server = useServer()

// Each makes a record whose two text fields hold "First" and "Second".
const records = {
  async event({ coordinatorA: { api } }) {
    const { id: eventId } = await api.createEvent(eventFields({ title: 'First', description: 'Second' }))
    const edit = (changes) => api.editEvent({ eventId, ...changes })
    return { fields: ['title', 'description'], edit, read: () => api.getOrganisedEvent({ eventId }) }
  },
  async 'saved reply'({ coordinatorA: { api } }) {
    const { id: replyId } = await api.addSavedReply({ title: 'First', body: 'Second' })
    const edit = (changes) => api.editSavedReply({ replyId, ...changes })
    return { fields: ['title', 'body'], edit, read: async () => (await api.listSavedReplies()).items[0] }
  },
  async sheet({ ana }) {
    const { id: sheetId } = await writeSheet(ana, { title: 'First', body: 'Second' })
    const edit = (changes) => ana.api.saveSheet({ sheetId, ...changes })
    return { fields: ['title', 'body'], edit, read: () => ana.api.getSheet({ sheetId }) }
  },
  async profile({ ana: { api } }) {
    await api.editProfile({ displayName: 'First', bio: 'Second' })
    const read = () => api.getMe().then(({ displayName, profile }) => ({ displayName, ...profile }))
    return { fields: ['displayName', 'bio'], edit: api.editProfile, read }
  },
}

describe.each(Object.keys(records))('two edits of one %s', (kind) => {
  async function open() {
    const { fields, edit, read } = await records[kind](await server.pair())
    const change = (field, from, to) => edit({ [field]: to, seen: { [field]: from } })
    return { one: fields[0], other: fields[1], change, edit, read }
  }

  test('merge when they change different fields', async () => {
    const { one, other, change, read } = await open()
    await Promise.all([change(one, 'First', 'Mine'), change(other, 'Second', 'Theirs')])
    expect(await read()).toMatchObject({ [one]: 'Mine', [other]: 'Theirs' })
  })

  test('replace a field only once its new value has been seen', async () => {
    const { one, other, change, edit, read } = await open()
    await change(one, 'First', 'Theirs')
    await change(one, 'First', 'Theirs')
    const late = edit({ [one]: 'Mine', [other]: 'Mine too', seen: { [one]: 'First', [other]: 'Second' } })
    const { code, current } = await refusalOf(late)
    expect({ code, current }).toEqual({ code: 'conflict', current: { [one]: 'Theirs' } })
    expect(await read()).toMatchObject({ [one]: 'Theirs', [other]: 'Second' })

    await change(one, 'Theirs', 'Mine')
    expect(await read()).toMatchObject({ [one]: 'Mine', [other]: 'Second' })
  })

  test('have one winner when they change a field at once', async () => {
    const { one, change, read } = await open()
    const texts = ['A', 'B', 'C', 'D']
    const outcomes = await Promise.allSettled(texts.map((text) => change(one, 'First', text)))
    expect(texts.filter((_, n) => outcomes[n].status === 'fulfilled')).toEqual([(await read())[one]])
  })
})

test('two edits of an event cannot add up to one without a place', async () => {
  const { api } = (await server.pair()).coordinatorA
  const { id: eventId } = await api.createEvent(eventFields({ online: true }))
  await api.editEvent({ eventId, location: '', seen: { location: 'Room 12' } })
  const inPerson = api.editEvent({ eventId, online: false, seen: { online: true } })
  expect(await refusalOf(inPerson)).toMatchObject({ field: 'location', message: 'Say where to meet.' })
})

test('a draft that began blank does not replace the sheet that it has become', async () => {
  const { ana, coordinatorA } = await server.pair()
  const { id: sheetId, body } = await publishSheet(ana, coordinatorA)
  const draft = { sheetId, ...sheetFields({ body: 'Another activity.' }), seen: { title: '', body: '' } }
  expect(await refusalOf(ana.api.saveSheet(draft))).toMatchObject({ code: 'conflict', current: { body } })
  expect(await ana.api.getSheet({ sheetId })).toMatchObject({ status: 'approved', body })
})

test('approving several reverses no rejection, and a deleted applicant holds up nobody', async () => {
  const { uniA, coordinatorA } = await server.pair()
  const apply = (status = 'pending') => server.learner(uniA, { status })
  const [waiting, later, rejected, gone] = [await apply(), await apply(), await apply('rejected'), await apply()]
  const approve = (learners, seenStatus?) =>
    coordinatorA.api.decideOnLearners({ learnerIds: learners.map(({ id }) => id), decision: 'approve', seenStatus })

  expect(await approve([waiting, rejected])).toEqual({ changed: 1 })
  await gone.api.deleteAccount({ password: PASSWORD })
  expect(await approve([later, gone])).toEqual({ changed: 1 })
  expect(await approve([rejected], 'pending')).toEqual({ changed: 0 })
  expect(await approve([rejected, waiting], 'rejected')).toEqual({ changed: 1 })
})

test('a cancellation reaches a learner who muted events', async () => {
  const { ana, coordinatorA } = await server.pair()
  const event = { eventId: (await coordinatorA.api.createEvent(eventFields())).id }
  await ana.api.registerForEvent(event)
  await ana.api.chooseNotifications({ subject: 'events', wanted: false })
  await coordinatorA.api.editEvent(eventFields({ ...event, time: '19:00' }))
  await coordinatorA.api.cancelEvent(event)
  const kinds = (await ana.api.listNotifications()).items.map(({ kind }) => kind)
  expect(kinds.filter((kind) => kind.startsWith('event'))).toEqual(['event_cancelled'])
})
