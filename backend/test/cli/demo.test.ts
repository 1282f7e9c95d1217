import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { createApi } from '@tandem/client/api'
import { expect, onTestFinished, test } from 'vitest'
import { spawnListener, TANDEM } from '../helpers/process'

/** Settings of a real installation, which the demo must leave alone. Nothing listens on port 1. */
function installation() {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'tandem-demo-'))
  onTestFinished(() => rmSync(DATA_DIR, { recursive: true, force: true }))
  const servers = { DATABASE_URL: 'mysql://127.0.0.1:1/real', REDIS_URL: 'redis://127.0.0.1:1' }
  const mail = { SMTP_URL: 'smtp://127.0.0.1:1', MAIL_FROM: 'tandem@uni.example', PUBLIC_URL: 'https://uni.example' }
  return { DATA_DIR, HOST: '0.0.0.0', PORT: '0', LOG_LEVEL: 'error', ...servers, ...mail }
}

async function startDemo(environment: NodeJS.ProcessEnv, ...options: string[]) {
  const demo = await spawnListener([TANDEM, 'demo', ...options], environment)
  onTestFinished(() => demo.stop('SIGKILL'))
  await expect.poll(demo.output).toContain('--reset')
  const password = demo.output().match(/password (\S+)/)![1]!
  const apiWith = (token: string | null) => createApi({ serverUrl: demo.url, getToken: () => token })
  async function signIn(email: string) {
    const { token, account } = await apiWith(null).signIn({ email, password })
    return { ...account, api: apiWith(token) }
  }
  return { ...demo, signIn, atMain: (handle: string) => signIn(`${handle}@harrowmere.example`) }
}

test('the demo keeps to loopback and its own folder, and every printed account signs in', async () => {
  const environment = installation()
  const demo = await startDemo(environment)
  expect(demo.url).toMatch(/^http:\/\/127\.0\.0\.1:/)
  expect(demo.output()).toContain('made up')
  expect(readdirSync(environment.DATA_DIR)).toEqual(['demo'])

  const accounts = await Promise.all(
    demo
      .output()
      .match(/\w+@\w+\.example/g)!
      .map(demo.signIn),
  )
  expect(new Set(accounts.map(({ role, status }) => `${status} ${role}`))).toEqual(
    new Set(['active learner', 'pending learner', 'active coordinator']),
  )
})

test('the demo has learners in every state, and one unmatched for each cause', async () => {
  const demo = await startDemo(installation())
  const counts = await (await demo.atMain('helen')).api.getLearnerCounts()
  expect(Object.values(counts)).not.toContain(0)

  const causes = {
    isla: 'no_speakers',
    arjun: 'speakers_want_other',
    freya: 'mode',
    owen: 'low_score',
    ruby: 'paired_elsewhere',
    ethan: 'awaiting_run',
  }
  for (const [handle, cause] of Object.entries(causes)) {
    expect((await (await demo.atMain(handle)).api.getMyDiagnoses()).items, handle).toMatchObject([{ cause }])
  }
})

test('the demo shows its mail on a page, and uses no mail server', async () => {
  const demo = await startDemo(installation())
  const [helen, amara] = [await demo.atMain('helen'), await demo.atMain('amara')]
  const read = async (path) => (await fetch(demo.url + path)).text()
  expect(demo.output()).toContain(`${demo.url}/api/demo/mail`)

  await helen.api.decideOnLearners({ learnerIds: [amara.id], decision: 'approve' })
  const link = /href="([^"]+)"[^>]*>amara@harrowmere.example: Your application is approved/
  await expect.poll(() => read('/api/demo/mail')).toMatch(link)
  expect(await read((await read('/api/demo/mail')).match(link)[1])).toContain('<a href="/"')
})

test('a second start keeps what was done, and --reset discards it unless the demo is running', async () => {
  const environment = installation()
  const first = await startDemo(environment)
  const [helen, amara] = [await first.atMain('helen'), await first.atMain('amara')]
  await helen.api.decideOnLearners({ learnerIds: [amara.id], decision: 'approve' })
  const onSamePort = { ...environment, PORT: new URL(first.url).port }
  await expect(startDemo(onSamePort)).rejects.toThrow(/is in use/)
  await expect(startDemo(environment, '--reset')).rejects.toThrow(/still running/)
  expect(await first.stop()).toBe(0)

  const second = await startDemo(environment)
  expect(await second.atMain('amara')).toMatchObject({ id: amara.id, status: 'active' })
  await second.stop('SIGKILL')

  const fresh = await startDemo(environment, '--reset')
  expect(await fresh.atMain('amara')).toMatchObject({ status: 'pending' })
})

test('a first start that is killed leaves no half-made demo', async () => {
  const environment = installation()
  const killed = spawn(process.execPath, [TANDEM, 'demo'], { env: { ...process.env, ...environment } })
  const exited = once(killed, 'exit')
  await expect.poll(() => existsSync(join(environment.DATA_DIR, 'demo.unfinished')), { interval: 5 }).toBe(true)
  killed.kill('SIGKILL')
  await exited

  const demo = await startDemo(environment)
  expect((await (await demo.atMain('maya')).api.listMyTandems()).items).toHaveLength(2)
  expect(readdirSync(environment.DATA_DIR)).toEqual(['demo'])
})
