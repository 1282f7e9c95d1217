import { randomUUID } from 'node:crypto'
import { routes } from '@tandem/domain/api/routes'
import { DAY_MS } from '@tandem/domain/common/values'
import { expect, test, vi } from 'vitest'
import { isInTransaction } from '../../src/lib/database/transaction-scope'
import { cases, makeWorld } from '../access/world'
import { eventFields } from '../helpers/events'
import { PASSWORD } from '../helpers/people'
import { useServer } from '../helpers/server'
import { everyTable, sendWithKey } from './helpers'

// Nothing but the requests may change the database.
vi.mock('../../src/lib/jobs', () => ({ startJobs: () => async () => undefined }))

const hashing = vi.hoisted(() => ({ onStart: () => undefined as unknown }))
vi.mock('@node-rs/argon2', async (original) => {
  const argon2 = await original()
  const watched =
    (work) =>
    (...input) => (hashing.onStart(), work(...input))
  return { hash: watched(argon2.hash), verify: watched(argon2.verify) }
})

const server = useServer()
const writes = Object.keys(routes).filter((name) => routes[name].method !== 'get')

function repeatable(name, { token }, input, key: string = randomUUID()) {
  return Object.assign(() => sendWithKey(server.url(), { name, input, token, key }), { key })
}

test.each(writes)('%s acts once and gives one reply, however it is repeated', async (name) => {
  const { owner, input = () => ({}) } = cases[name]
  const world = await makeWorld(server)
  const send = repeatable(name, world[owner], await input(world, world[owner]))
  let hashedInTransaction = false
  hashing.onStart = () => (hashedInTransaction ||= !!isInTransaction())

  const [first, atOnce] = await Promise.all([send(), send()])
  expect(first).toMatchObject({ status: 200 })
  expect(atOnce).toEqual(first)
  const stored = await everyTable()
  expect(await send()).toEqual(first)
  expect(await everyTable()).toEqual(stored)

  expect(hashedInTransaction).toBe(false)
  const secrets = [PASSWORD, send.key, world[owner].token, first.body.token].filter(Boolean)
  const dump = JSON.stringify(stored)
  expect(secrets.filter((secret) => dump.includes(secret))).toEqual([])
})

test('a key serves one request of one session, and has to be random', async () => {
  const { coordinatorA, uniA } = await server.pair()
  const publish = repeatable('createEvent', coordinatorA, eventFields())
  const first = await publish()

  const changed = await repeatable('createEvent', coordinatorA, eventFields({ title: 'Quiz' }), publish.key)()
  expect(changed.body.error.message).toBe('This Idempotency-Key was used for another request.')
  const colleagues = await repeatable('createEvent', await server.coordinator(uniA), eventFields(), publish.key)()
  expect(colleagues.body.id).not.toBe(first.body.id)
  expect(await repeatable('createEvent', { token: 'none' }, eventFields(), publish.key)()).toMatchObject({
    status: 401,
  })
  expect(await repeatable('createEvent', coordinatorA, eventFields(), '1')()).toMatchObject({ status: 422 })
})

test('a refused write leaves no receipt, and can succeed later', async () => {
  const { coordinatorA, uniA } = await server.pair()
  const { id } = await server.learner(uniA, { status: 'pending' })
  const remove = repeatable('removeApplication', coordinatorA, { learnerId: id })
  expect(await remove()).toMatchObject({ status: 409 })
  await coordinatorA.api.decideOnLearners({ learnerIds: [id], decision: 'reject', reason: 'Not a student.' })
  expect(await remove()).toMatchObject({ status: 200 })
})

test('deleting an account empties the replies to it and about it', async () => {
  const { ana, coordinatorA } = await server.pair()
  const own = repeatable('editProfile', ana, { bio: 'Private' })
  const note = repeatable('addSupportNote', coordinatorA, {
    learnerId: ana.id,
    clientId: randomUUID(),
    body: 'Private',
  })
  for (const send of [own, note]) expect(await send()).toMatchObject({ status: 200 })
  await ana.api.deleteAccount({ password: PASSWORD })
  for (const send of [own, note]) expect(await send()).toMatchObject({ status: 409 })
})

test('receipts go after a day', async () => {
  const { deleteOldWriteReceipts } = await import('../../src/lib/write-receipts')
  const { ana } = await server.pair()
  await ana.api.editProfile({ bio: 'Hello' })
  await deleteOldWriteReceipts()
  expect((await everyTable())['writeReceipts']).not.toEqual([])
  await deleteOldWriteReceipts(Date.now() + DAY_MS + 1)
  expect(await everyTable()).toMatchObject({ writeReceipts: [], writeReceiptMentions: [] })
})
