// Keeps a small database of this release, which the tests of every later one must open: npm run fixture
// Run it before each release that adds a migration, and commit the file. An argument names another build's tandem.js.
import { execFileSync } from 'node:child_process'
import { readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { brotliCompressSync } from 'node:zlib'
import { createApi } from '@tandem/client/api'
import Sqlite from 'better-sqlite3'
import { DEMO_PASSWORD, emailOf } from '../backend/src/demo/network/universities'
import { scratchInstallation } from '../backend/test/helpers/database'
import { spawnListener, TANDEM } from '../backend/test/helpers/process'

const { environment, remove } = await scratchInstallation()
try {
  const demo = await spawnListener([process.argv[2] ?? TANDEM, 'demo'], environment)
  await createApi({ serverUrl: demo.url, getToken: () => null })
    .signIn({ email: emailOf('maya', 'harrowmere'), password: DEMO_PASSWORD })
    .finally(demo.stop)

  const copy = join(environment.DATA_DIR, 'copy.sqlite')
  const env = { ...process.env, DATA_DIR: join(environment.DATA_DIR, 'demo'), DATABASE_URL: '' }
  execFileSync(process.execPath, [TANDEM, 'backup', copy], { env })
  const database = new Sqlite(copy)
  const lastMigration = database.prepare('SELECT MAX(name) FROM migrations').pluck().get()
  database.close()

  const fixture = `backend/test/operations/releases/${lastMigration}.sqlite.br`
  // A released fixture never changes.
  writeFileSync(fixture, brotliCompressSync(readFileSync(copy)), { flag: 'wx' })
  console.log(`Wrote ${fixture}`)
} finally {
  await remove()
}
