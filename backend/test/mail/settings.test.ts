import { execFileSync } from 'node:child_process'
import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { expect, onTestFinished, test } from 'vitest'
import { loadSettings } from '../../src/lib/settings'
import { smtpRefusal, startMailServer } from '../helpers/mail-server'
import { runTandem } from '../helpers/process'
import { emptyInstallation } from '../operations/installation'

const GOOD = { SMTP_URL: 'smtp://127.0.0.1:25', MAIL_FROM: 'tandem@uni.example', PUBLIC_URL: 'https://uni.example/' }

test.each([
  ['SMTP_URL', ''],
  ['SMTP_URL', 'mail.uni.example'],
  ['SMTP_URL', 'https://tandem:hunter2@127.0.0.1'],
  ['SMTP_URL', 'smtp://tandem:hunter2%@127.0.0.1'],
  ['SMTP_URL', 'smtp://tandem:hunter2@127.0.0.1?ignoreTLS=true'],
  ['SMTP_URL', 'smtp://tandem@127.0.0.1'],
  ['MAIL_FROM', ''],
  ['MAIL_FROM', 'Language Centre'],
  ['PUBLIC_URL', ''],
  ['PUBLIC_URL', 'uni.example'],
  ['PUBLIC_URL', 'https://uni.example/tandem'],
  ['MAILS_PER_MINUTE', '0'],
])('%s=%s stops the start with its name, and no password', (name, value) => {
  loadSettings(GOOD)
  expect(() => loadSettings({ ...GOOD, [name]: value })).toThrow(new RegExp(`^${name}: (?!.*hunter2)[^\n]*$`))
})

/** A mail server that would take a password in the clear, and the test command to run against it. */
async function mailServer(options = {}) {
  const passwords = []
  const onAuth = ({ password }, _session, done) => {
    passwords.push(password)
    return password === 'p@ss' ? done(null, { user: 'tandem' }) : done(smtpRefusal(535))
  }
  const mail = await startMailServer({ allowInsecureAuth: true, onAuth, ...options })
  onTestFinished(mail.stop)
  const tryWith = (start = 'smtp://', more = {}) =>
    runTandem(['mail', 'test', 'you@uni.example'], {
      ...mail.settings,
      SMTP_URL: `${start}127.0.0.1:${mail.port}`,
      ...more,
    })
  return { mail, passwords, tryWith }
}

async function certificate() {
  const file = join((await emptyInstallation()).environment.DATA_DIR, 'mail.pem')
  const request = 'req -x509 -newkey ed25519 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1 -keyout -'
  const key = execFileSync('openssl', [...request.split(' '), '-out', file], { stdio: 'pipe' })
  return { tls: { key, cert: readFileSync(file), disabledCommands: [] }, trusted: { NODE_EXTRA_CA_CERTS: file } }
}

const failure = (words) => ({ code: 1, stderr: expect.stringMatching(words) })

test('tandem mail test sends one mail, or says why it could not', async () => {
  const { mail, tryWith } = await mailServer()
  expect(await runTandem(['mail', 'test', 'you@uni.example'], {})).toMatchObject(failure('Mail is off'))
  expect(await tryWith()).toMatchObject({ code: 0 })
  expect(mail.subjectsTo('you@uni.example')).toEqual(['A test mail from Tandem'])

  expect(await tryWith('smtps://')).toMatchObject(failure('Try smtp:// in place of smtps://'))
  mail.hooks.onRecipient = () => Promise.reject(smtpRefusal(550))
  expect(await tryWith()).toMatchObject(failure('refused the address you@uni.example.\n550'))
  await mail.stop()
  expect(await tryWith()).toMatchObject(failure('SMTP_URL: Cannot reach 127.0.0.1'))
})

test('a password does not go to a server without TLS', async () => {
  const { mail, passwords, tryWith } = await mailServer()
  expect(await tryWith('smtp://tandem:p%40ss@')).toMatchObject(failure('a password is never sent without it'))
  expect([passwords, mail.received]).toEqual([[], []])
})

test.each(['smtp', 'smtps'])('over %s a password goes only to a server with a trusted certificate', async (scheme) => {
  const { tls, trusted } = await certificate()
  const { passwords, tryWith } = await mailServer({ ...tls, secure: scheme === 'smtps' })

  expect(await tryWith(`${scheme}://tandem:p%40ss@`)).toMatchObject(failure('certificate .* is not trusted'))
  expect(passwords).toEqual([])
  expect(await tryWith(`${scheme}://tandem:wrong@`, trusted)).toMatchObject(
    failure('refused the user name or password'),
  )
  expect(await tryWith(`${scheme}://tandem:p%40ss@`, trusted)).toMatchObject({ code: 0 })
})
