import { randomBytes } from 'node:crypto'
import { insertIntoTable, updateInTable } from '../lib/database/bulk-write'
import { execute, select } from '../lib/database/sql'
import { loadMailboxHasher } from '../lib/mailbox'
import { addColumn, createIndex, createTable } from './schema'

async function freezeEndedTandems(): Promise<void> {
  for (const side of ['A', 'B']) {
    await addColumn('tandems', `nameAtEnd${side}`, 'VARCHAR(60)')
    await execute(
      `UPDATE tandems SET nameAtEnd${side} =
         (SELECT displayName FROM users WHERE users.id = learner${side}Id AND users.status <> 'deleted')
       WHERE status = 'ended'`,
    )
    await addColumn('conversations', `readSeqAtEnd${side}`, 'INT')
    await execute(`UPDATE conversations SET readSeqAtEnd${side} = readSeq${side} WHERE readOnly`)
  }
}

async function hashMailboxes(): Promise<void> {
  await createTable('mailboxKey', 'secret CHAR(64) PRIMARY KEY')
  if ((await select('SELECT secret FROM mailboxKey')).length === 0)
    await insertIntoTable('mailboxKey', [{ secret: randomBytes(32).toString('hex') }])
  await addColumn('users', 'mailboxHash', 'CHAR(64)')
  await addColumn('users', 'leftSuspended', 'BOOLEAN NOT NULL DEFAULT FALSE')
  await createIndex('users', ['mailboxHash'])
  await createIndex('reports', ['reportedId'])

  // Only a report knows the address of an account that is deleted already.
  const learners = await select<{ id: string; email: string | null }>(
    `SELECT id, COALESCE(email, (SELECT MAX(reportedEmail) FROM reports WHERE reportedId = users.id)) AS email
     FROM users WHERE role = 'learner'`,
  )
  const hash = await loadMailboxHasher()
  await updateInTable(
    'users',
    learners.flatMap(({ id, email }) => (email ? { id, mailboxHash: hash(email) } : [])),
  )
}

/** For accounts that got past a block or a report with a tag in their address. A tandem that exists is left alone. */
async function blockTaggedAccounts(): Promise<void> {
  const missing = await select(
    `SELECT DISTINCT a.id AS blockerId, b.id AS blockedId
     FROM (SELECT blockerId AS byId, blockedId AS onId FROM blocks UNION SELECT reporterId, reportedId FROM reports) pairs
     JOIN users knownA ON knownA.id = byId JOIN users a ON a.mailboxHash = knownA.mailboxHash
     JOIN users knownB ON knownB.id = onId JOIN users b ON b.mailboxHash = knownB.mailboxHash
     WHERE a.status <> 'deleted' AND b.status <> 'deleted' AND a.id <> b.id
       AND NOT EXISTS (SELECT 1 FROM blocks WHERE blockerId = a.id AND blockedId = b.id)
       AND NOT EXISTS (SELECT 1 FROM tandems WHERE learnerAId = a.id AND learnerBId = b.id)
       AND NOT EXISTS (SELECT 1 FROM tandems WHERE learnerAId = b.id AND learnerBId = a.id)`,
  )
  await insertIntoTable('blocks', missing)
}

export async function up(): Promise<void> {
  await freezeEndedTandems()
  await hashMailboxes()
  await blockTaggedAccounts()
  await createTable(
    'knownDevices',
    `userId CHAR(36) NOT NULL,
     keyHash CHAR(64) NOT NULL,
     signedInAt BIGINT NOT NULL,
     PRIMARY KEY (userId, keyHash),
     FOREIGN KEY (userId) REFERENCES users (id) ON DELETE CASCADE`,
  )
  // Rows that were written while their account was being deleted.
  for (const table of ['mutedSubjects', 'notifications', 'resetCodes'])
    await execute(`DELETE FROM ${table} WHERE userId IN (SELECT id FROM users WHERE status = 'deleted')`)
}
