import { join } from 'node:path'
import { Refusal } from '@tandem/domain/common/refusal'
import { ConnectionError } from 'sequelize'
import { connect, disconnect } from './lib/database/connection'
import { describeError } from './lib/describe-error'
import { settings } from './lib/settings'
import { migrate } from './migrations/migrate'

export const sqliteFile = () => join(settings.DATA_DIR, 'tandem.sqlite')

/** Names the setting to look at. The URL is left out, since it holds a password. */
export function cannotOpen(error: unknown): Refusal {
  const { code, error: name } = describeError(error)
  const what = settings.DATABASE_URL
    ? 'DATABASE_URL: Cannot use this database'
    : `DATA_DIR: Cannot open ${sqliteFile()}`
  return Refusal.inWords('unavailable', `${what} (${code ?? name}).`)
}

/** Connects to the database that the settings name, and brings it up to date. */
export async function openDatabase(): Promise<void> {
  if (settings.DATABASE_URL && new URL(settings.DATABASE_URL).pathname.length <= 1)
    throw Refusal.inWords('invalid', "DATABASE_URL: End it with the database's name, such as /tandem.")
  try {
    connect(settings.DATABASE_URL ? { url: settings.DATABASE_URL } : { file: sqliteFile() })
  } catch (error) {
    throw cannotOpen(error)
  }
  await migrate().catch(async (error: unknown) => {
    await disconnect()
    throw error instanceof ConnectionError ? cannotOpen(error) : error
  })
}

export const closeDatabase = disconnect

export async function withDatabase(work: () => Promise<void>): Promise<void> {
  await openDatabase()
  await work().finally(closeDatabase)
}
