import { mkdirSync } from 'node:fs'
import { join } from 'node:path'
import { Refusal } from '@tandem/domain/common/refusal'
import Sqlite from 'better-sqlite3'
import { cannotOpen } from '../database'
import { settings } from '../lib/settings'

/** The lock is the system's, on an empty database, so it ends with the process however that ends. */
function lockDataFolder(): Sqlite.Database {
  try {
    mkdirSync(settings.DATA_DIR, { recursive: true, mode: 0o700 })
    return new Sqlite(join(settings.DATA_DIR, 'serve.lock'), { timeout: 0 }).exec(
      'PRAGMA journal_mode = MEMORY; BEGIN EXCLUSIVE',
    )
  } catch (error) {
    if (!(error instanceof Sqlite.SqliteError && error.code === 'SQLITE_BUSY')) throw cannotOpen(error)
    throw Refusal.inWords(
      'conflict',
      `DATA_DIR: Another server is using ${settings.DATA_DIR}. Stop it first. Several servers need DATABASE_URL and REDIS_URL.`,
    )
  }
}

/** Two servers on one SQLite file would each tell only their own users of what happens. */
export async function asOnlyServer(serve: () => Promise<void>): Promise<void> {
  const lock = settings.DATABASE_URL ? undefined : lockDataFolder()
  await serve().finally(() => lock?.close())
}
