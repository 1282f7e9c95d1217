import { randomBytes } from 'node:crypto'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { createConnection } from 'mysql2/promise'

async function onDatabaseServer(sql: string) {
  const connection = await createConnection(process.env.DATABASE_URL!)
  await connection.query(sql).finally(() => connection.end())
}

/** Settings for an empty installation: a SQLite file, or with DATABASE_URL a database of its own on that server. */
export async function scratchInstallation() {
  const folder = mkdtempSync(join(tmpdir(), 'tandem-test-'))
  const name = `tandem_test_${randomBytes(6).toString('hex')}`
  const url = process.env.DATABASE_URL && Object.assign(new URL(process.env.DATABASE_URL), { pathname: name }).href
  if (url) await onDatabaseServer(`CREATE DATABASE ${name}`)
  return {
    environment: {
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'error',
      DATA_DIR: folder,
      DATABASE_URL: url ?? '',
      REDIS_URL: '',
    },
    async remove() {
      if (url) await onDatabaseServer(`DROP DATABASE ${name}`)
      rmSync(folder, { recursive: true, force: true })
    },
  }
}
