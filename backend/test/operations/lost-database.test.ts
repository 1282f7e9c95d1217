import { execFileSync, spawnSync } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import { copyFileSync, renameSync, rmSync, statSync } from 'node:fs'
import { describe, expect, onTestFinished, test } from 'vitest'
import { openLink } from '../helpers/link'
import { runTandem } from '../helpers/process'
import { refusalOf } from '../helpers/server'
import { installationWithPair, onMysql } from './installation'

const hasPrlimit = !spawnSync('prlimit', ['--version']).error

describe.skipIf(onMysql)('on SQLite', () => {
  test('a deleted database acknowledges nothing more, and the server saves what it held and exits', async () => {
    const { file, serve } = await installationWithPair()
    const server = await serve()
    const acknowledged = await server.say('Before')

    for (const suffix of ['', '-wal', '-shm']) rmSync(file + suffix)
    expect(await refusalOf(server.say('After'))).toMatchObject({ code: 'unavailable' })
    expect(await server.health().catch(() => 503)).toBe(503)
    expect(await server.exitCode()).toBe(1)

    renameSync(server.output().match(/deleted, moved or replaced .* saved to (\S+),/)[1], file)
    expect((await (await serve()).storedMessages())[0]).toEqual(acknowledged)
  })

  test.each([
    ['moved', renameSync],
    ['copied', copyFileSync],
  ])('a backup that is %s over a database in use stops the server, and is left whole', async (_how, replace) => {
    const { environment, file, serve } = await installationWithPair()
    const server = await serve()
    const inBackup = await server.say('In the backup')
    await runTandem(['backup', `${file}.backup`], environment)
    await server.say('Since the backup')

    replace(`${file}.backup`, file)
    expect(await refusalOf(server.say('After'))).toMatchObject({ code: 'unavailable' })
    expect(await server.exitCode()).toBe(1)
    expect(server.output()).toContain('while the server ran')
    expect(await (await serve()).storedMessages()).toEqual([inBackup])
  })

  test.runIf(hasPrlimit)('a full disk gives errors and bad health, and no ack is lost once there is room', async () => {
    const { file, serve } = await installationWithPair()
    const server = await serve()
    const limitFiles = (bytes: unknown) => execFileSync('prlimit', [`--pid=${server.pid}`, `--fsize=${bytes}:`])
    const acks = [await server.say('Before')]
    expect(await server.health()).toBe(200)

    limitFiles(statSync(`${file}-wal`).size)
    const clientId = randomUUID()
    expect(await refusalOf(server.say('No room', clientId))).toMatchObject({ code: 'unavailable' })
    expect(await server.health()).toBe(503)
    expect(await refusalOf(server.api.editProfile({ bio: 'No room' }))).toMatchObject({ code: 'unavailable' })
    expect(await server.storedMessages()).toEqual(acks)

    limitFiles('unlimited')
    acks.push(await server.say('No room', clientId))
    await expect.poll(server.health, { interval: 500 }).toBe(200)
    await server.stop('SIGKILL')
    expect(await (await serve()).storedMessages()).toEqual(acks)
  })
})

test.runIf(onMysql)('while MySQL is away sends fail and health is bad, and the server recovers by itself', async () => {
  const { environment, serve } = await installationWithPair()
  const link = await openLink(environment.DATABASE_URL)
  onTestFinished(link.close)
  const throughLink = Object.assign(new URL(environment.DATABASE_URL), { host: new URL(link.url).host })
  const server = await serve({ DATABASE_URL: throughLink.href })
  const acks = [await server.say('Before')]

  link.goDown()
  const clientId = randomUUID()
  expect(await refusalOf(server.say('Meanwhile', clientId))).toMatchObject({ code: 'unavailable' })
  expect(await refusalOf(server.api.getMe())).toMatchObject({ code: 'unavailable' })
  expect(await server.health()).toBe(503)

  link.comeUp()
  await expect.poll(server.health).toBe(200)
  acks.push(await server.say('Meanwhile', clientId))
  expect(await server.storedMessages()).toEqual(acks)
})
