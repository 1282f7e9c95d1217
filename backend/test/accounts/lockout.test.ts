import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { resetCoordinator } from '../../src/services/accounts/coordinators'
import { resetCodeFor } from '../../src/services/accounts/reset-codes'
import { PASSWORD } from '../helpers/people'
import { useServer } from '../helpers/server'

// Two wrong passwords a minute from one address, and twenty an hour in all.
const server = useServer({ RATE_LIMIT_SCALE: '0.2' })
const NEW_PASSWORD = 'another long password'
const CAMPUS = '192.0.2.1'

/** The status of a request that a proxy has passed on from this address. */
async function post(path, body, from = CAMPUS) {
  const headers = { 'Content-Type': 'application/json', 'X-Forwarded-For': from }
  return (await fetch(`${server.url()}/api/v1${path}`, { method: 'POST', headers, body: JSON.stringify(body) })).status
}

const signIn = ({ email }, fields = {}, from?) => post('/sessions', { email, password: PASSWORD, ...fields }, from)

async function guessFromEverywhere(guess) {
  for (let count = 0; count < 22; count++) await guess(`192.0.2.${1 + (count % 11)}`)
}

async function lockOut(owner) {
  await guessFromEverywhere((from) => signIn(owner, { password: 'a guess', deviceKey: randomUUID() }, from))
  expect(await signIn(owner, {}, '192.0.2.99')).toBe(429)
}

test('strangers cannot lock out a device that has signed in before, even from its own address', async () => {
  const { coordinatorA: owner, ana } = await server.pair()
  const [own, anas] = [{ deviceKey: randomUUID() }, { deviceKey: randomUUID() }]
  await signIn(owner, own)
  await signIn(ana, anas)
  await lockOut(owner)

  expect(await signIn(owner, own)).toBe(200)
  // The owner's sign-in gives the strangers no new guesses, and another account's device is a stranger.
  expect(await signIn(owner, anas, '192.0.2.98')).toBe(429)
  const mistype = () => signIn(owner, { ...own, password: 'a typo' })
  expect([await mistype(), await mistype(), await mistype()]).toEqual([422, 422, 429])
})

test('an owner who is signed in can still change the password', async () => {
  const { ana } = await server.pair()
  await lockOut(ana)
  await ana.api.changePassword({ password: PASSWORD, newPassword: NEW_PASSWORD })
  expect(await signIn(ana, { password: NEW_PASSWORD })).toBe(200)
})

test("a coordinator's reset clears the count", async () => {
  const { coordinatorA: owner } = await server.pair()
  await lockOut(owner)
  await resetCoordinator(owner.email, NEW_PASSWORD)
  expect(await signIn(owner, { password: NEW_PASSWORD })).toBe(200)
})

test('wrong codes do not spoil a reset code, and using it clears the count', async () => {
  const { ana } = await server.pair()
  const { code, email } = await resetCodeFor(ana.email)
  const reset = (typed, from) => post('/password-resets', { email, code: typed, password: NEW_PASSWORD }, from)
  await lockOut(ana)
  await guessFromEverywhere((from) => reset('AAAA-AAAA-AAAA', from))

  expect(await reset(code, '192.0.2.97')).toBe(200)
  expect(await signIn(ana, { password: NEW_PASSWORD })).toBe(200)
})
