import { statSync } from 'node:fs'
import { join } from 'node:path'
import Sqlite from 'better-sqlite3'
import { expect, onTestFinished, test } from 'vitest'
import { CHECKPOINT_PAGES } from '../../src/lib/database/checkpoints'
import { createSqliteDriver } from '../../src/lib/database/sqlite-driver'
import { inScope } from '../../src/lib/database/transaction-scope'
import { scratchInstallation } from '../helpers/database'

const LOG_BYTES = CHECKPOINT_PAGES * 4096

async function openScratchFile() {
  const { environment, remove } = await scratchInstallation()
  onTestFinished(remove)
  const file = join(environment.DATA_DIR, 'checkpoints.sqlite')
  const driver = createSqliteDriver(file)

  const scope = { isOpen: true, beforeCommit: [], afterCommit: [] }
  const commit = (sql: string) => driver.transaction(() => inScope(scope, async () => void driver.prepared(sql).run()))

  await commit('CREATE TABLE blobs (content BLOB)')
  const store = (bytes: number) => commit(`INSERT INTO blobs VALUES (randomblob(${bytes}))`)
  return { file, store, close: driver.close }
}

test('a long log is copied into the file after the commit, and not by it', async () => {
  const { file, store, close } = await openScratchFile()
  await store(LOG_BYTES)
  expect(statSync(file).size).toBeLessThan(LOG_BYTES)
  await expect.poll(() => statSync(file).size).toBeGreaterThan(LOG_BYTES)
  await close()
})

test('what is written during a checkpoint is kept, also when the database is closed in the middle of it', async () => {
  const { file, store, close } = await openScratchFile()
  await store(LOG_BYTES)
  for (let row = 0; row < 20; row++) await store(100_000)
  await close()

  const reopened = new Sqlite(file)
  expect(reopened.prepare('SELECT COUNT(*) FROM blobs').pluck().get()).toBe(21)
  expect(reopened.pragma('integrity_check', { simple: true })).toBe('ok')
  reopened.close()
})
