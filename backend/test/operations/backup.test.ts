import { copyFileSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { describe, expect, test } from 'vitest'
import { runTandem } from '../helpers/process'
import { emptyInstallation, installationWithPair, keepSending, onMysql } from './installation'

describe.skipIf(onMysql)('on SQLite', () => {
  test('a backup made under steady writes restores with all that was acknowledged before it began', async () => {
    const { environment, file, serve } = await installationWithPair()
    const backup = join(environment.DATA_DIR, "it's a backup.sqlite")
    const sending = keepSending(await serve({ RATE_LIMIT_SCALE: '1000' }), 2)
    await expect.poll(() => sending.acks.length).toBeGreaterThan(20)

    const before = sending.acks.length
    expect(await runTandem(['backup', backup], environment)).toMatchObject({ code: 0 })
    const acks = await sending.stop()
    expect(acks.length).toBeGreaterThan(before)
    for (const path of [backup, file]) expect(statSync(path).mode & 0o777).toBe(0o600)

    const DATA_DIR = join(environment.DATA_DIR, 'restored')
    mkdirSync(DATA_DIR)
    copyFileSync(backup, join(DATA_DIR, 'tandem.sqlite'))
    const restored = await serve({ DATA_DIR })
    const messages = await restored.storedMessages()
    expect(messages.length).toBeGreaterThanOrEqual(before)
    expect(messages).toEqual(acks.slice(0, messages.length))
    expect(await restored.say('Back again')).toMatchObject({ seq: messages.length + 1 })
  })

  test('a backup that cannot be made says why, and leaves no file and harms none', async () => {
    const { environment, file } = await emptyInstallation()
    const [earlier, fresh] = ['earlier', 'fresh'].map((name) => join(environment.DATA_DIR, name))
    const failureOf = async (target: string, settings = {}) => {
      const { code, stderr } = await runTandem(['backup', target], { ...environment, ...settings })
      expect(code).toBe(1)
      return stderr
    }

    expect(await failureOf(fresh, { DATABASE_URL: 'mysql://127.0.0.1/tandem' })).toContain('mysqldump')
    expect(await failureOf(fresh)).toContain('There is no database')
    writeFileSync(file, 'Not a database, but long enough for SQLite to say so.'.repeat(100))
    writeFileSync(earlier, 'An earlier backup')
    expect(await failureOf(earlier)).toContain('exists already')
    expect(await failureOf(fresh)).toContain('not a database')

    expect(readdirSync(environment.DATA_DIR).sort()).toEqual(['earlier', 'tandem.sqlite'])
    expect(readFileSync(earlier, 'utf8')).toBe('An earlier backup')
  })
})
