import { execute } from '../lib/database/sql'
import { addColumn, createIndex, createTable } from './schema'

export async function up(): Promise<void> {
  await addColumn('users', 'emailProven', 'BOOLEAN NOT NULL DEFAULT FALSE')
  await addColumn('users', 'pendingEmail', 'VARCHAR(254)')
  await createTable(
    'emailCodes',
    'emailHash CHAR(64) NOT NULL PRIMARY KEY, codeHash VARCHAR(255) NOT NULL, expiresAt BIGINT NOT NULL',
  )
  await createIndex('emailCodes', ['expiresAt'])
  await createTable('mailboxLinks', 'linkedHash CHAR(64) NOT NULL PRIMARY KEY, mailboxHash CHAR(64) NOT NULL')
  await createIndex('mailboxLinks', ['mailboxHash'])
  // A coordinator has seen each of these.
  await execute('DELETE FROM resetCodes')
}
