import { expect, test } from 'vitest'
import { PASSWORD, profileFields } from '../helpers/people'
import { useServerWithMail } from '../mail/helpers'

const { server, mail, mailsFrom, pair } = await useServerWithMail()

const password = 'a brand new password'
const ask = (email) => server.apiFor().requestResetCode({ email })
const reset = (email, code) => server.apiFor().resetPassword({ email, code, password })

test("a mailed code goes to the account's address alone, works once, and ends its other sessions", async () => {
  const { ana, coordinatorA } = await pair()
  for (const { id, email, api } of [ana, coordinatorA]) {
    const mails = await mailsFrom(() => ask(` ${email.toUpperCase()}`))
    expect(mails.map(({ to, subject }) => [to, subject])).toEqual([[email, 'Reset your Tandem password']])
    expect((await api.getMe()).id).toBe(id)

    expect((await reset(email, mails[0].code)).account.id).toBe(id)
    await expect(api.getMe()).rejects.toMatchObject({ code: 'unauthenticated' })
    await expect(reset(email, mails[0].code)).rejects.toThrow('wrong, used or expired')
  }
})

test('answers and limits are the same for an address with no account', async () => {
  const { ana } = await pair()
  async function answersFor(email) {
    const answers = []
    const note = async (call) => answers.push(await call.catch(({ code }) => code))
    for (let round = 0; round < 6; round++) {
      await mailsFrom(() => note(ask(email)))
      for (const guess of ['AAAA', 'BBBB']) await note(reset(email, guess))
    }
    return answers
  }
  const answers = await answersFor(ana.email)
  expect(answers.slice(-6)).toEqual([{ done: true }, 'invalid', 'invalid', ...Array(3).fill('rate_limited')])
  expect(await answersFor(`nobody.${ana.email}`)).toEqual(answers)
  expect(mail.subjectsTo(ana.email).filter((subject) => subject.includes('Reset'))).toHaveLength(5)
  expect(mail.subjectsTo(`nobody.${ana.email}`)).toEqual([])
})

test("a reset takes an address back from a stranger's sign-up, and ends the stranger's change of address", async () => {
  const { uniA } = await pair()
  const email = `owner@${uniA.emailDomains[0]}`
  const { token } = await server.apiFor().signUp(profileFields({ universityId: uniA.id, email, password: PASSWORD }))
  await mail.next(email)
  await server.apiFor(token).changeEmail({ email: `stranger.${email}`, password: PASSWORD })

  await ask(email)
  const { account } = await reset(email, (await mail.next(email)).code)
  expect(account).toMatchObject({ emailUnconfirmed: false, pendingEmail: null })
  await expect(server.apiFor(token).getMe()).rejects.toMatchObject({ code: 'unauthenticated' })
})

test('a coordinator can ask for no reset code', async () => {
  const { ana, coordinatorA } = await pair()
  const request = { method: 'POST', headers: { Authorization: `Bearer ${coordinatorA.token}` } }
  expect((await fetch(`${server.url()}/api/v1/learners/${ana.id}/reset-code`, request)).status).toBe(404)
})
