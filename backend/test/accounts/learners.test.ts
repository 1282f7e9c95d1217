import { expect, test } from 'vitest'
import { FEW_SEATS } from '../../src/services/learners/directory'
import { readAll } from '../support-thread/helpers'
import { PASSWORD, profileFields } from '../helpers/people'
import { refusalOf, useServer } from '../helpers/server'

const server = useServer()
const names = ({ items }) => items.map(({ displayName }) => displayName)

async function campus(...learners) {
  const university = await server.university()
  const people = []
  for (const fields of learners) people.push(await server.learner(university, fields))
  const { api } = await server.coordinator(university)
  const decide = (decision, who, reason = '') =>
    api.decideOnLearners({ decision, learnerIds: who.map(({ id }) => id), reason })
  return { university, people, api, decide }
}

test('names are stored as typed, and found without case or accents', async () => {
  const typed = ['José', '李雷', "O'Neil", 'Łukasz Groß', '100% $1 :name_']
  const { api, people } = await campus(...typed.map((displayName) => ({ displayName })))
  const search = async (text) => names(await api.listLearners({ search: text }))

  expect(people.map(({ displayName }) => displayName)).toEqual(typed)
  expect(await search(' JOSE ')).toEqual(['José'])
  expect(await search('雷')).toEqual(['李雷'])
  expect(await search('o’neil')).toEqual(["O'Neil"])
  expect(await search('gross lukasz')).toEqual(['Łukasz Groß'])
  expect(await search('% $1')).toEqual([typed[4]])
  expect(await search(people[1].email)).toEqual(['李雷'])
})

test('pages repeat and skip nobody while the list changes', async () => {
  const { api, university } = await campus(...['B', 'C', 'C', 'C', 'D'].map((displayName) => ({ displayName })))
  const first = await api.listLearners({ limit: 3 })
  await server.learner(university, { displayName: 'A' })
  const second = await api.listLearners({ limit: 3, cursor: first.nextCursor })

  expect([...names(first), ...names(second)]).toEqual(['B', 'C', 'C', 'C', 'D'])
  expect(second.nextCursor).toBeNull()
  expect(await refusalOf(api.listLearners({ cursor: 'nonsense' }))).toMatchObject({ field: 'cursor' })
})

test.each([3, FEW_SEATS + 1])('the language filter finds the %i own learners of it, in order', async (count) => {
  await campus({ displayName: 'Abroad' })
  const german = { displayName: 'German', targetLanguages: ['de'] }
  const { api, university } = await campus(german)
  const expected = Array.from({ length: count }, (_, index) => `Learner ${1000 + index}`)
  for (const displayName of expected.toReversed()) await server.learner(university, { displayName })

  expect(names(await readAll(api.listLearners, { language: 'fr' }, 200))).toEqual(expected)
  expect(names(await api.listLearners({ language: 'fr', status: 'pending' }))).toEqual([])
})

test('approval opens the seats, skips those it does not apply to, and tells the learner', async () => {
  const { api, decide, people } = await campus({ status: 'pending', displayName: 'New' }, { status: 'suspended' })

  expect(await decide('approve', people)).toEqual({ changed: 1 })

  expect(names(await api.listLearners({ unmatched: true, language: 'fr' }))).toEqual(['New'])
  expect(await api.getLearnerCounts()).toEqual({ pending: 0, active: 1, rejected: 0, suspended: 1, unmatched: 1 })
  expect((await people[0].api.listNotifications()).items).toMatchObject([
    { kind: 'application_decided', payload: { status: 'active' } },
  ])
})

test("one of another university's learners in a bulk decision stops all of it", async () => {
  const { decide, people } = await campus({ status: 'pending' })
  const elsewhere = await campus({ status: 'pending' })

  expect(await refusalOf(decide('approve', [...people, ...elsewhere.people]))).toMatchObject({ code: 'not_found' })
  expect((await people[0].api.getMe()).status).toBe('pending')
})

test('a rejection needs a reason, which the learner reads; removing it frees the address', async () => {
  const { api, decide, people, university } = await campus({ status: 'pending' })
  const [{ id: learnerId, email }] = people
  expect(await refusalOf(decide('reject', people, ' '))).toMatchObject({ field: 'reason' })
  expect(await refusalOf(api.removeApplication({ learnerId }))).toMatchObject({ code: 'conflict' })

  await decide('reject', people, 'Not enrolled this term.')
  expect(await people[0].api.getMe()).toMatchObject({ status: 'rejected', statusReason: 'Not enrolled this term.' })

  await api.removeApplication({ learnerId })
  const again = await server.apiFor().signUp(profileFields({ universityId: university.id, email, password: PASSWORD }))
  expect(again.account.id).not.toBe(learnerId)
  expect(await api.getLearnerCounts()).toMatchObject({ pending: 1, rejected: 0 })
})

test('after a suspension nothing but Support reaches either of two open devices', async () => {
  const { ana, ben, coordinatorA, tandem } = await server.pair()
  const devices = [await ana.connect(), await (await server.person(ana.id)).connect()]
  const [partner, coordinator] = [await ben.connect(), await coordinatorA.connect()]
  const { seq } = await devices[0].say(tandem, 'Salut')
  const reconnected = devices.map((device) => new Promise((back) => device.onConnectionChange((up) => up && back(up))))

  await coordinatorA.api.decideOnLearners({ learnerIds: [ana.id], decision: 'suspend', reason: 'Under review.' })
  await Promise.all(reconnected)

  expect(await refusalOf(partner.say(tandem, 'Hello?'))).toMatchObject({ code: 'tandem_ended' })
  await partner.send('conversation:typing', { conversationId: tandem.id })
  await partner.send('conversation:read', { conversationId: tandem.id, seq })
  await coordinator.sayInSupport('Let us talk.', ana)
  for (const device of devices) {
    await expect.poll(() => device.received('support:new')).toMatchObject([{ body: 'Let us talk.' }])
    expect(device.frames.filter(({ payload }) => payload.conversationId === tandem.id && payload.side === 'b')).toEqual(
      [],
    )
    expect(await refusalOf(device.say(tandem, 'Hello'))).toMatchObject({ code: 'forbidden' })
  }
  expect(await refusalOf(ana.api.listMessages({ conversationId: tandem.id }))).toMatchObject({ code: 'not_found' })
  expect((await ana.api.listConversations()).items.map(({ kind }) => kind)).toEqual(['support'])
  expect(JSON.stringify([await ben.api.listMyTandems(), await ben.api.listNotifications()])).not.toMatch(
    /suspen|review/i,
  )
})
