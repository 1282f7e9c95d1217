import { Refusal } from '@tandem/domain/common/refusal'
import { SequelizeStorage, Umzug } from 'umzug'
import { isSqlite, sequelize } from '../lib/database/connection'
import { select } from '../lib/database/sql'
import { transaction } from '../lib/database/transaction'
import { migrations } from './index'

async function applyPending(): Promise<void> {
  const storage = new SequelizeStorage({ sequelize, tableName: 'migrations' })
  const unknown = (await storage.executed()).find((name) => !migrations.some((known) => known.name === name))
  if (unknown) {
    throw Refusal.inWords(
      'conflict',
      `This database is from a newer release (it has migration ${unknown}). Upgrade Tandem to open it.`,
    )
  }
  await new Umzug({ migrations, storage, logger: undefined }).up()
}

/** Brings the database up to date. Of several servers that start at once, one does it and the others wait. */
export function migrate(): Promise<void> {
  // On SQLite the transaction is the lock. On MySQL it only keeps to one connection, which holds a named lock.
  return transaction(async () => {
    if (isSqlite()) return applyPending()
    const lockName = "SHA2(CONCAT(DATABASE(), ':migrations'), 256)"
    const [lock] = await select<{ taken: number }>(`SELECT GET_LOCK(${lockName}, 3600) AS taken`)
    if (!lock?.taken)
      throw Refusal.inWords('unavailable', 'Another server has been migrating this database for an hour.')
    await applyPending().finally(() => select(`SELECT RELEASE_LOCK(${lockName})`))
  })
}
