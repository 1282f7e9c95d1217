import { expect, onTestFinished, test } from 'vitest'
import { z } from 'zod'
import { closeDatabase, openDatabase } from '../../src/database'
import { sequelize } from '../../src/lib/database/connection'
import { describeError } from '../../src/lib/describe-error'
import { PASSWORD } from '../helpers/people'
import { refusalOf } from '../helpers/server'
import { installationWithPair } from './installation'

const SECRET = `l'aveu "marmalade"\n    at marmalade (marmalade.js:1:1)`

test('the fullest log names what failed, and holds no password, token, address or text', async () => {
  const { ana, serve } = await installationWithPair()
  const server = await serve({ LOG_LEVEL: 'http' })
  const signIn = (password: string) => server.apiFor().signIn({ email: ana.email, password })
  const { token } = await signIn(PASSWORD)
  await refusalOf(signIn(SECRET))
  await server.say(SECRET)
  await refusalOf(server.say(SECRET.repeat(100)))
  await refusalOf(server.api.listLearners({ search: SECRET }))
  const headers = { 'Content-Type': 'application/json' }
  await fetch(`${server.url}/api/v1/sessions`, { method: 'POST', headers, body: `{"password": ${PASSWORD}` })

  await openDatabase()
  onTestFinished(closeDatabase)
  for (const [table, column] of [
    ['messages', 'body'],
    ['profiles', 'bio'],
    ['users', 'passwordHash'],
  ])
    await sequelize.query(`ALTER TABLE ${table} RENAME COLUMN ${column} TO renamed`)
  for (const attempt of [
    () => server.say(SECRET),
    () => server.api.editProfile({ bio: SECRET }),
    () => signIn(PASSWORD),
  ])
    expect(await refusalOf(attempt())).toMatchObject({ code: 'unavailable' })
  await server.stop()

  const log = server.output()
  for (const secret of ['marmalade', PASSWORD, token, ana.token, ana.email]) expect(log).not.toContain(secret)
  expect(log).toMatch(/"detail":"[^"]*body.*"message":"message:send failed"/)
  expect(log).toMatch(/"detail":"[^"]*passwordHash.*"message":"POST \/api\/v1\/sessions failed"/)
})

function thrownBy(work: () => unknown): unknown {
  try {
    return work()
  } catch (error) {
    return error
  }
}

const fromMysql = (message: string) =>
  Object.assign(new Error(message), { parent: new Error(message), sql: `INSERT INTO users VALUES (1, '${SECRET}')` })

test.each([
  [new Error(SECRET), {}],
  [SECRET, {}],
  [
    new Error(`Migration 009-x (up) failed: ${SECRET}`, { cause: new RangeError(SECRET) }),
    { detail: 'Migration 009-x (up) failed', cause: { error: 'RangeError' } },
  ],
  [thrownBy(() => JSON.parse(SECRET.slice(8))), { error: 'SyntaxError' }],
  [thrownBy(() => new RegExp(`(${SECRET}`)), { error: 'SyntaxError' }],
  [thrownBy(() => JSON.parse('{}').user.id), { detail: "Cannot read properties of undefined (reading 'id')" }],
  [thrownBy(() => z.object({ id: z.uuid() }).parse({ id: SECRET })), { detail: 'id: invalid_format' }],
  [fromMysql(`Duplicate entry '${SECRET}' for key 'users_email'`), { detail: "key 'users_email'" }],
  [fromMysql(`Incorrect string value: '${SECRET}'`), { sql: 'INSERT INTO users VALUES (1, ' }],
])('error %# is described without the text that it quotes', (error, expected) => {
  expect(describeError(error)).toMatchObject(expected)
  expect(JSON.stringify(describeError(error))).not.toContain('marmalade')
})
