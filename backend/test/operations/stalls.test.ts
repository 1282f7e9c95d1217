import { expect, test } from 'vitest'
import { select } from '../../src/lib/database/sql'
import { transaction } from '../../src/lib/database/transaction'
import { EventRow } from '../../src/models/event'
import { lockUsers } from '../../src/services/users/users'
import { campusOn } from '../events/campus'
import { PASSWORD, profileFields } from '../helpers/people'
import { refusalOf, useServer } from '../helpers/server'
import { onMysql } from './installation'

const server = useServer()

function signal() {
  let give
  const given = new Promise((resolve) => (give = resolve))
  return { give, given }
}

test('a huge list is refused for its length, before any of its items is looked at', async () => {
  const { id, emailDomains } = await server.university()
  const application = { universityId: id, email: `ana@${emailDomains[0]}`, password: PASSWORD }
  const interests = Array(490_000).fill(0)
  expect(await refusalOf(server.apiFor().signUp({ ...application, ...profileFields({ interests }) }))).toMatchObject({
    code: 'invalid',
    field: 'interests',
    message: 'A list can have at most 1,000 items.',
  })
})

test('the socket refuses too many values, and nesting that is too deep', async () => {
  const { ana, tandem } = await server.pair()
  const socket = await ana.connect()
  const many = Array(30).fill(Array(900).fill(0))
  const deep = Array(20)
    .fill(0)
    .reduce((inner) => [inner], [])
  for (const body of [many, deep])
    expect((await refusalOf(socket.say(tandem, body))).message).toMatch(/at most 20,000 values/)
})

test('a cursor that holds NUL is refused as a bad cursor', async () => {
  const { coordinatorA } = await server.pair()
  for (const position of [['\0'], ['\0', '\0']]) {
    const cursor = Buffer.from(JSON.stringify(position)).toString('base64url')
    for (const list of [coordinatorA.api.listUniversities, coordinatorA.api.listLearners])
      expect(await refusalOf(list({ cursor }))).toMatchObject({ code: 'invalid', field: 'cursor' })
  }
})

test.each([
  ['application/x-www-form-urlencoded', 'bio=Hello', 400],
  ['text/plain', '{"bio":"Hello"}', 400],
  ['application/json', '[{"bio":"Hello"}]', 422],
])('a body of %s that is no JSON object is refused, not ignored', async (type, body, status) => {
  const ana = await server.learner(await server.university())
  const response = await fetch(`${server.url()}/api/v1/me/profile`, {
    method: 'PATCH',
    headers: { 'Content-Type': type, Authorization: `Bearer ${ana.token}` },
    body,
  })
  expect(response.status).toBe(status)
  expect((await response.json()).error.message).toMatch(/application\/json/)
})

test.runIf(onMysql)('transactions that ask for two users in opposite orders do not deadlock', async () => {
  const { ana, ben } = await server.pair()
  const holding = [signal(), signal()]
  const errors = []
  const lockBoth = ([first, second], index) =>
    transaction(async () => {
      await lockUsers([first.id])
      holding[index].give()
      await holding[1 - index].given
      return lockUsers([second.id]).catch((error) => {
        errors.push(error.parent?.code)
        throw error
      })
    })
  const results = await Promise.all(
    [
      [ana, ben],
      [ben, ana],
    ].map(lockBoth),
  )
  expect(results.map(([{ id }]) => id)).toEqual([ben.id, ana.id])
  expect(errors).not.toContain('ER_LOCK_DEADLOCK')
})

test.runIf(onMysql)('a send waits for its sender without holding the chat, which a suspension needs next', async () => {
  const { ana, tandem } = await server.pair()
  const socket = await ana.connect()
  const holding = signal()
  const sent = holding.given.then(() => socket.say(tandem, 'Hello'))
  await transaction(async () => {
    await lockUsers([ana.id])
    holding.give()
    const waiting = 'SELECT id FROM information_schema.processlist WHERE id <> CONNECTION_ID() AND info LIKE :ana'
    const asking = `${waiting} AND (info LIKE 'INSERT%' OR info LIKE '%SHARE */')`
    await expect.poll(() => select(asking, { ana: `%${ana.id}%` })).toHaveLength(1)
    await select('SELECT id FROM conversations WHERE id = :id FOR UPDATE NOWAIT', { id: tandem.id })
  })
  expect(await sent).toMatchObject({ seq: 1 })
})

test('a learner who is sending can be suspended, or delete the account', async () => {
  for (let round = 0; round < 6; round++) {
    const { ana, ben, coordinatorA, tandem } = await server.pair()
    const sockets = [await ana.connect(), await ben.connect()]
    const underWay = signal()
    for (const socket of [...sockets, ...sockets]) {
      const sendOn = () =>
        socket
          .say(tandem, 'Hello')
          .then(underWay.give)
          .then(sendOn, () => undefined)
      void sendOn()
    }
    await underWay.given
    if (round % 2) await ana.api.deleteAccount({ password: PASSWORD })
    else await coordinatorA.api.decideOnLearners({ learnerIds: [ana.id], decision: 'suspend', reason: 'Conduct' })
    expect(await ben.api.getMyTandem({ tandemId: tandem.id })).toMatchObject({ status: 'ended' })
  }
})

test.runIf(onMysql)('a rush on one event leaves the database free for an unrelated message', async () => {
  const { ana, tandem } = await server.pair()
  const socket = await ana.connect()
  const { learner, publish } = await campusOn(server)
  const event = await publish({ capacity: 100 })
  const crowd = []
  while (crowd.length < 30) crowd.push(await learner({ level: null }))

  const [holding, delivered] = [signal(), signal()]
  const slowHolder = transaction(async () => {
    await EventRow.findByPk(event.eventId, { lock: true })
    holding.give()
    await delivered.given
  })
  await holding.given
  const rush = Promise.all(crowd.map(({ api }) => api.registerForEvent(event)))
  try {
    for (let seq = 1; seq <= 20; seq++) expect(await socket.say(tandem, 'Hello')).toMatchObject({ seq })
  } finally {
    delivered.give()
  }
  await slowHolder
  expect((await rush).every(({ registered }) => registered)).toBe(true)
})
