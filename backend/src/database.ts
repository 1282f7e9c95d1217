import { join } from 'node:path'
import { connect, disconnect } from './lib/database/connection'
import { settings } from './lib/settings'
import { migrate } from './migrations/migrate'

export const sqliteFile = () => join(settings.DATA_DIR, 'tandem.sqlite')

/** Connects to the database that the settings name, and brings it up to date. */
export async function openDatabase(): Promise<void> {
  connect(settings.DATABASE_URL ? { url: settings.DATABASE_URL } : { file: sqliteFile() })
  await migrate().catch(async (error: unknown) => {
    await disconnect()
    throw error
  })
}

export const closeDatabase = disconnect
