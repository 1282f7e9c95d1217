import { existsSync, statSync } from 'node:fs'
import { resolve } from 'node:path'
import { Refusal } from '@tandem/domain/common/refusal'
import Sqlite from 'better-sqlite3'
import type { Command } from 'commander'
import { sqliteFile } from '../database'
import { snapshot } from '../lib/database/snapshot'
import { settings } from '../lib/settings'

/** Only reads, and does not migrate: a backup made just before an upgrade still suits the release before. */
function backUp(target: string): void {
  if (settings.DATABASE_URL) {
    throw Refusal.inWords(
      'invalid',
      'DATABASE_URL is set, and this command copies only SQLite. For MySQL or MariaDB use: mysqldump --single-transaction DATABASE',
    )
  }
  const source = sqliteFile()
  if (!existsSync(source)) throw Refusal.inWords('not_found', `There is no database at ${source}. Check DATA_DIR.`)

  let database: Sqlite.Database | undefined
  try {
    database = new Sqlite(source, { fileMustExist: true })
    snapshot(database, target)
  } catch (error) {
    if (error instanceof Refusal) throw error
    throw Refusal.inWords('unavailable', `No backup was written to ${target}: ${(error as Error).message}`)
  } finally {
    database?.close()
  }
  console.log(`Copied ${source} to ${target} (${(statSync(target).size / 1e6).toFixed(1)} MB).`)
}

export function registerBackup(program: Command): void {
  program
    .command('backup')
    .description('copy the SQLite database to a new file; the server may be running')
    .argument('<file>', 'must not exist yet')
    .action((file: string) => backUp(resolve(file)))
}
