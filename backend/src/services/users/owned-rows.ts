import { isSqlite } from '../../lib/database/connection'
import { execute, select } from '../../lib/database/sql'
import { holdUsers } from '../../lib/database/transaction'
import { signInNeeded } from '../../lib/dispatch'

// A row with a `userId` is that user's own, and goes with the account. The tables are read from the schema, so that a
// new one cannot be forgotten.

const OWNED_TABLES = {
  sqlite: `SELECT owned.name AS tableName FROM sqlite_schema owned JOIN pragma_table_info(owned.name) field
    WHERE owned.type = 'table' AND field.name = 'userId'`,
  mysql: `SELECT table_name AS tableName FROM information_schema.columns
    WHERE table_schema = DATABASE() AND column_name = 'userId'`,
}

export async function deleteOwnedRows(userId: string): Promise<void> {
  for (const { tableName } of await select<{ tableName: string }>(OWNED_TABLES[isSqlite() ? 'sqlite' : 'mysql']))
    await execute(`DELETE FROM ${tableName} WHERE userId = :userId`, { userId })
}

/** False for an id that is unknown, as that of a newer account is after a restore. */
export async function isDeletedAccount(id: string): Promise<boolean> {
  const [user] = await select<{ status: string }>('SELECT status FROM users WHERE id = :id', { id })
  return user?.status === 'deleted'
}

/** The last step of a write: it rolls the write back if the account was deleted meanwhile. */
export async function refuseIfDeleted(userId: string): Promise<void> {
  await holdUsers([userId], 'shared')
  if (await isDeletedAccount(userId)) throw signInNeeded()
}
