import { spawnSync } from 'node:child_process'
import { readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs'
import { homedir } from 'node:os'
import { join } from 'node:path'
import dotenv from 'dotenv'
import { expect, test } from 'vitest'
import { loadSettings, settings, Settings } from '../../src/lib/settings'
import { openLink } from '../helpers/link'
import { runTandem, TANDEM } from '../helpers/process'
import { emptyInstallation } from './installation'

test('.env.example lists every setting and no other, each with a value that is accepted', () => {
  const examples = dotenv.parse(readFileSync('.env.example', 'utf8').replace(/^# (?=[A-Z_]+=)/gm, ''))
  expect(Object.keys(examples).sort()).toEqual(Object.keys(Settings.shape).sort())

  loadSettings(examples)
  expect(settings.DATA_DIR).toBe(join(homedir(), '.local/share/tandem'))
})

test.each([
  ['HOST', 'http://localhost'],
  ['PORT', '70000'],
  ['DATABASE_URL', 'postgres://tandem:hunter2@127.0.0.1/tandem'],
  ['DATABASE_URL', 'tandem:hunter2'],
  ['TRUST_PROXY', 'loopback, true'],
  ['TRUST_PROXY', '0.0.0.0/0'],
  ['LOG_LEVEL', 'verbose'],
  ['RATE_LIMIT_SCALE', '-3'],
])('%s=%s is refused by its name, and not repeated', (name, value) => {
  expect(() => loadSettings({ [name]: value })).toThrow(new RegExp(`^${name}: (?!.*(hunter2|${value}))`))
})

test('a .env file in the working folder is read, and one that cannot be read stops the start', async () => {
  const cwd = (await emptyInstallation()).environment.DATA_DIR
  const envFile = join(cwd, '.env')
  const complaint = () => spawnSync(process.execPath, [TANDEM, '--help'], { cwd, env: {}, encoding: 'utf8' }).stderr

  writeFileSync(envFile, 'PORT=eighty')
  expect(complaint()).toMatch(/^error: PORT: /)
  // A link to itself, since permissions would not stop root.
  rmSync(envFile)
  symlinkSync(envFile, envFile)
  expect(complaint()).toMatch(/^error: Cannot read .*\.env/)
})

test('a setting that fails only when it is used also stops the start with its name', async () => {
  const { environment, file } = await emptyInstallation()
  writeFileSync(`${file}.txt`, 'A file, where a folder is needed')
  const deadEnd = await openLink('')
  deadEnd.goDown()
  const databaseServer = `mysql://tandem:hunter2@${new URL(deadEnd.url).host}`
  const mistakes = [
    ['DATA_DIR: Cannot open', { DATA_DIR: `${file}.txt`, DATABASE_URL: '' }],
    ['DATABASE_URL: Cannot use', { DATABASE_URL: `${databaseServer}/tandem` }],
    ['DATABASE_URL: End it with', { DATABASE_URL: databaseServer }],
  ]

  for (const [advice, mistake] of mistakes) {
    const { code, stderr } = await runTandem(['serve'], { ...environment, ...mistake })
    expect([code, stderr]).toEqual([1, expect.stringMatching(`^error: ${advice}(?!.*hunter2).*\n$`)])
  }
  deadEnd.close()
})
