import { expect, test } from 'vitest'
import { EmailCodeRow, UserRow } from '../../src/models/user'
import { PASSWORD, profileFields } from '../helpers/people'
import { queueEmpties, useServerWithMail } from '../mail/helpers'

const { server, mail, mailsFrom } = await useServerWithMail()

async function campus() {
  const university = await server.university()
  const coordinator = await server.coordinator(university)
  const addressOf = (name) => `${name}@${university.emailDomains[0]}`
  async function signUp(name, fields = {}) {
    const application = { universityId: university.id, email: addressOf(name), password: PASSWORD, ...fields }
    const { token, account } = await server.apiFor().signUp(profileFields(application))
    return { ...account, api: server.apiFor(token) }
  }
  const decide = (decision, ...learners) =>
    coordinator.api.decideOnLearners({ learnerIds: learners.map(({ id }) => id), decision, reason: 'Not enrolled' })
  return { coordinator, addressOf, signUp, decide }
}

const asksForCode = { code: 'invalid', details: { field: 'code' } }

test('a new learner sets their level at once, and confirms with the mailed code however it is typed', async () => {
  const { signUp, coordinator } = await campus()
  const ana = await signUp('ana')
  const seenByCoordinator = () => coordinator.api.getLearner({ learnerId: ana.id })
  await ana.api.setLevel({ language: 'fr', level: 'A2' })
  expect([ana.emailUnconfirmed, (await seenByCoordinator()).emailUnconfirmed]).toEqual([true, true])

  const { code } = await mail.next(ana.email)
  await expect(ana.api.confirmEmail({ code: 'AAAA-AAAA' })).rejects.toMatchObject(asksForCode)
  const confirmed = await ana.api.confirmEmail({ code: ` ${code.toLowerCase().replace('-', ' ')}\n` })
  expect([confirmed.emailUnconfirmed, (await seenByCoordinator()).emailUnconfirmed]).toEqual([false, false])
  // As from a second device that still shows the form.
  expect(await ana.api.confirmEmail({ code })).toEqual(confirmed)
})

test("only an address's newest code works, until it expires, and mails and guesses are limited", async () => {
  const { signUp } = await campus()
  const [ana, ben] = [await signUp('ana'), await signUp('ben')]
  const codes = [(await mail.next(ben.email)).code, (await mail.next(ana.email)).code]
  while (codes.length < 6)
    codes.push(await ana.api.resendEmailCode().then(async () => (await mail.next(ana.email)).code))
  await expect(ana.api.resendEmailCode()).rejects.toMatchObject({ code: 'rate_limited' })

  const newest = codes.pop()
  for (const code of codes) await expect(ana.api.confirmEmail({ code })).rejects.toMatchObject(asksForCode)
  await EmailCodeRow.update({ expiresAt: Date.now() - 1 }, { where: {} })
  for (let guess = 0; guess < 5; guess++)
    await expect(ana.api.confirmEmail({ code: newest })).rejects.toMatchObject(asksForCode)
  await expect(ana.api.confirmEmail({ code: newest })).rejects.toMatchObject({ code: 'rate_limited' })
})

test('an unconfirmed address gets no other mail, is left out of a crowd, and can be approved alone', async () => {
  const { signUp, decide } = await campus()
  const [ana, ben, cleo] = [await signUp('ana'), await signUp('ben'), await signUp('cleo')]
  await ana.api.confirmEmail(await mail.next(ana.email).then(({ code }) => ({ code })))
  await queueEmpties()
  const mailedBy = async (work) => (await mailsFrom(work)).map(({ to }) => to)

  expect(await decide('approve', ben, cleo)).toEqual({ changed: 0 })
  expect(await mailedBy(() => decide('approve', ana, ben))).toEqual([ana.email])
  expect(await mailedBy(() => decide('reject', cleo))).toEqual([])
  expect(await mailedBy(() => decide('approve', ben))).toEqual([ben.email])
  expect(await ben.api.getMe()).toMatchObject({ status: 'active', emailUnconfirmed: false })
})

test("an address's owner signs up in place of a stranger, and a stranger cannot do so in the owner's", async () => {
  const { signUp } = await campus()
  const stranger = await signUp('ana', { password: 'what the stranger chose' })
  const { email } = stranger
  await mail.next(email)
  for (const code of [undefined, 'AAAA-AAAA']) await expect(signUp('ana', { code })).rejects.toMatchObject(asksForCode)
  expect(await stranger.api.getMe()).toMatchObject({ status: 'pending' })

  await server.apiFor().requestSignUpCode({ email })
  const { code } = await mail.next(email)
  const owner = await signUp('ana', { code })
  expect(owner.emailUnconfirmed).toBe(false)
  await expect(stranger.api.getMe()).rejects.toMatchObject({ code: 'unauthenticated' })
  expect((await server.apiFor().signIn({ email, password: PASSWORD })).account.id).toBe(owner.id)

  expect(await mailsFrom(() => server.apiFor().requestSignUpCode({ email }))).toEqual([])
  await expect(signUp('ana', { code })).rejects.toThrow('This address has an account already')
})

test('a stranger who uses up the mails and the guesses, then starts over, still leaves the owner a code', async () => {
  const { signUp } = await campus()
  const stranger = await signUp('ana')
  let { code } = await mail.next(stranger.email)
  for (let sent = 1; sent < 5; sent++)
    ({ code } = await stranger.api.resendEmailCode().then(() => mail.next(stranger.email)))
  for (let guess = 0; guess < 11; guess++) await stranger.api.confirmEmail({ code: 'AAAA' }).catch(() => undefined)
  await stranger.api.deleteAccount({ password: PASSWORD })
  const again = await signUp('ana')

  expect(await signUp('ana', { code })).toMatchObject({ emailUnconfirmed: false })
  expect((await UserRow.findByPk(again.id)).status).toBe('deleted')
})
