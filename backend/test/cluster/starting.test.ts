import { expect, onTestFinished, test } from 'vitest'
import { select } from '../../src/lib/database/sql'
import { migrations } from '../../src/migrations'
import { scratchInstallation } from '../helpers/database'
import { runTandem } from '../helpers/process'
import { startCluster } from './cluster'
import { freePort, startRedis } from './programs'

test('two servers that start at once migrate once, and one that is stopped takes itself off the list', async () => {
  const { a, b, redis, environment } = await startCluster()
  expect(await select('SELECT name FROM migrations ORDER BY name')).toEqual(migrations.map(({ name }) => ({ name })))

  const third = await runTandem(['serve'], { ...environment, PORT: new URL(b.url).port })
  expect(third).toMatchObject({ code: 1, stderr: expect.stringContaining('is in use') })
  expect(await a.stop()).toBe(0)
  const client = redis.inspect()
  const [list] = await client.keys('*:servers')
  await expect.poll(() => client.zcard(list)).toBe(1)
})

test('a Redis that cannot be used stops the start, and the message holds no password', async () => {
  const { environment, remove } = await scratchInstallation()
  onTestFinished(remove)
  const port = await freePort()
  const serve = (password: string, changes = {}) =>
    runTandem(['serve'], { ...environment, REDIS_URL: `redis://:${password}@127.0.0.1:${port}`, ...changes })
  const failure = (reason: string) => ({
    code: 1,
    stderr: expect.stringMatching(
      `^error: REDIS_URL: Redis at 127.0.0.1:${port} cannot be used \\(${reason}.*\\)\\.\n$`,
    ),
  })

  expect(await serve('right')).toMatchObject(failure('ECONNREFUSED'))
  expect((await serve('right', { DATABASE_URL: '' })).stderr).toMatch(/REDIS_URL: Servers cannot share SQLite/)
  const full = await startRedis(port, '--requirepass', 'right', '--maxmemory', '1')
  onTestFinished(() => full.stop())
  const refused = await serve('mistyped')
  expect(refused).toMatchObject(failure('WRONGPASS'))
  expect(refused.stderr).not.toContain('mistyped')
  expect(await serve('right')).toMatchObject(failure('OOM'))
})
