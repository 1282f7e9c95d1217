import { randomUUID } from 'node:crypto'
import { setTimeout as pause } from 'node:timers/promises'
import { expect, test } from 'vitest'
import { insertIntoTable } from '../../src/lib/database/bulk-write'
import { select } from '../../src/lib/database/sql'
import { transaction } from '../../src/lib/database/transaction'
import { createTable } from '../../src/migrations/schema'
import { resetCodeFor } from '../../src/services/accounts/reset-codes'
import { notify } from '../../src/services/notifications/notifier'
import { deleteAccount } from '../../src/services/use-cases/delete-account'
import { useServer } from '../helpers/server'

const server = useServer()
const rowsOf = ({ id }, table) => select(`SELECT * FROM ${table} WHERE userId = :id`, { id })

test('no row outlives a deletion that overtakes its request', async () => {
  const { ana } = await server.pair()
  let deletion
  await new Promise((erased) => {
    // The pause keeps the commit back until the requests have been admitted.
    deletion = transaction(() =>
      deleteAccount(ana.id)
        .then(erased)
        .then(() => pause(1000)),
    )
  })
  const outcomes = await Promise.allSettled([
    ana.api.chooseNotifications({ subject: 'events', wanted: false }),
    resetCodeFor(ana.email),
  ])
  await deletion
  await notify(ana.id, 'event_changed', { eventId: randomUUID(), title: 'Language café' })

  for (const table of ['mutedSubjects', 'resetCodes', 'notifications']) expect(await rowsOf(ana, table)).toEqual([])
  expect(outcomes).toMatchObject([{ reason: { code: 'unauthenticated' } }, { reason: { code: 'not_found' } }])
})

test('a deletion empties a table that it has never heard of', async () => {
  const { ana, ben } = await server.pair()
  await createTable('bookmarks', 'userId CHAR(36) PRIMARY KEY')
  await insertIntoTable('bookmarks', [{ userId: ana.id }, { userId: ben.id }])
  await deleteAccount(ana.id)
  expect(await select('SELECT userId FROM bookmarks')).toEqual([{ userId: ben.id }])
})

test('an account that had no partner and no suspension leaves no hash of its mailbox', async () => {
  const { id } = await server.learner(await server.university())
  await deleteAccount(id)
  expect(await select('SELECT mailboxHash FROM users WHERE id = :id', { id })).toEqual([{ mailboxHash: null }])
})

test('a device is told to drop an account only if the server knows it to be deleted', async () => {
  const { ana, ben } = await server.pair()
  await deleteAccount(ana.id)
  const ask = (accountId) => server.apiFor().getAccountDeletion({ accountId })
  const answers = await Promise.all([ana.id, ben.id, randomUUID()].map(ask))
  expect(answers.map(({ deleted }) => deleted)).toEqual([true, false, false])
})
