import { beforeAll, expect, test } from 'vitest'
import { UserRow } from '../../src/models/user'
import { PASSWORD, profileFields } from '../helpers/people'
import { refusalOf, useServer } from '../helpers/server'

const server = useServer()
let university

beforeAll(async () => {
  university = await server.university({ emailDomains: ['uni.example'] })
})

const signUp = (fields) =>
  server.apiFor().signUp(profileFields({ universityId: university.id, password: PASSWORD, ...fields }))

test('an address is trimmed and lower-cased, and the learner starts as pending', async () => {
  const { account, token } = await signUp({ email: ' Ana@UNI.Example ' })

  expect(account).toMatchObject({ email: 'ana@uni.example', role: 'learner', status: 'pending' })
  expect(account.profile.targets).toMatchObject([
    { language: 'fr', levelSource: null, looking: true, waitingSince: null },
  ])
  expect(await server.apiFor(token).getMe()).toEqual(account)
  expect((await UserRow.findByPk(account.id)).passwordHash).toMatch(/^\$argon2id\$/)
})

test.each(['a@notuni.example', 'a@uni.example.other.test', 'uni.example@other.test', 'a@mail.uni.example'])(
  '%s gets a 422 that names the domain, and no account',
  async (email) => {
    const response = await fetch(`${server.url()}/api/v1/accounts`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(profileFields({ universityId: university.id, password: PASSWORD, email })),
    })

    expect(response.status).toBe(422)
    expect((await response.json()).error).toMatchObject({
      field: 'email',
      message: expect.stringContaining('@uni.example'),
    })
    expect(await UserRow.count({ where: { email } })).toBe(0)
  },
)

test('of two sign-ups with one address, the second is told whom to write to', async () => {
  const results = await Promise.allSettled([
    signUp({ email: 'twice@uni.example' }),
    signUp({ email: 'TWICE@uni.example' }),
  ])

  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected'])
  expect(results.find(({ reason }) => reason).reason.message).toContain('tandem@uni.example')
})

test('a university that is not a partner is not listed, and takes no sign-ups', async () => {
  const closed = await server.university({ emailDomains: ['closed.example'], isPartner: false })

  expect((await server.apiFor().listUniversities()).items.map(({ id }) => id)).not.toContain(closed.id)
  expect(await refusalOf(signUp({ universityId: closed.id, email: 'a@closed.example' }))).toMatchObject({
    field: 'universityId',
  })
})

test.each([
  [{ targetLanguages: ['fr', 'EN'] }, 'targetLanguages', /English cannot be both/],
  [{ nativeLanguages: ['xx'] }, 'nativeLanguages.0', /ISO 639-1/],
  [{ password: 'short' }, 'password', /at least 10/],
  [{ displayName: '   ' }, 'displayName', /cannot be empty/],
  [{ displayName: 'A\0B' }, 'displayName', /cannot be stored/],
  [{ bio: '😀'.repeat(301) }, 'bio', /at most 300/],
  [{ availability: [1] }, 'availability', /21 slots/],
])('bad input is refused by its field, and leaves no account: %#', async (fields, field, message) => {
  expect(await refusalOf(signUp({ email: 'bad@uni.example', ...fields }))).toEqual({
    code: 'invalid',
    field,
    message: expect.stringMatching(message),
  })
  expect(await UserRow.count({ where: { email: 'bad@uni.example' } })).toBe(0)
})

test('a role or status in the request is ignored', async () => {
  const { account } = await signUp({ email: 'eager@uni.example', role: 'coordinator', status: 'active' })

  expect(account).toMatchObject({ role: 'learner', status: 'pending' })
})

test('300 students get in from one address, and only the one who mistypes is slowed', async () => {
  const api = server.apiFor()
  const addresses = Array.from({ length: 300 }, (_, n) => `student${n}@uni.example`)
  const accounts = await Promise.all(addresses.map((email) => signUp({ email })))
  const mistakes = await Promise.all(
    Array.from({ length: 20 }, () => refusalOf(api.signIn({ email: addresses[0], password: 'a wrong one' }))),
  )
  const others = await Promise.all(addresses.slice(1, 30).map((email) => api.signIn({ email, password: PASSWORD })))

  expect(new Set([...accounts, ...others].map(({ token }) => token)).size).toBe(329)
  const slowed = mistakes.filter(({ code }) => code === 'rate_limited')
  expect(slowed).toHaveLength(10)
  expect(slowed[0].retryAfterMs).toBeLessThanOrEqual(60_000)
})
