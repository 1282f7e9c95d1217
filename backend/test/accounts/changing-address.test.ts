import { expect, test } from 'vitest'
import { BlockRow } from '../../src/models/tandem'
import { MailboxLinkRow, UserRow } from '../../src/models/user'
import { resetCodeFor } from '../../src/services/accounts/reset-codes'
import { PASSWORD as password } from '../helpers/people'
import { queueEmpties, useServerWithMail } from '../mail/helpers'

const { server, mailsFrom, pair } = await useServerWithMail()

async function startChange({ api }, email) {
  await queueEmpties()
  const [{ to, code }] = await mailsFrom(() => api.changeEmail({ email, password }))
  expect(to).toBe(email)
  return code
}
const moveTo = async (learner, email) => learner.api.confirmEmail({ code: await startChange(learner, email) })
const signIn = (email) => server.apiFor().signIn({ email, password })
const isBlocked = async (blocker, blocked) =>
  (await BlockRow.count({ where: { blockerId: blocker.id, blockedId: blocked.id } })) > 0
const report = ({ api }, tandem) =>
  api.fileReport({ tandemId: tandem.id, reason: 'harassment', description: 'Threats' })

async function unconfirmed(university, fields = {}) {
  const learner = await server.learner(university, { status: 'pending', ...fields })
  await UserRow.update({ emailProven: false }, { where: { id: learner.id } })
  return learner
}

test('an address changes once its code is entered, and a reset code for the old one is void', async () => {
  const { ana } = await pair()
  const email = `new.${ana.email}`
  const oldReset = await resetCodeFor(ana.email)
  const code = await startChange(ana, email)
  expect((await signIn(ana.email)).account).toMatchObject({ email: ana.email, pendingEmail: email })
  await expect(signIn(email)).rejects.toThrow('is wrong')

  expect(await ana.api.confirmEmail({ code })).toMatchObject({ email, pendingEmail: null, status: 'active' })
  expect((await signIn(email)).account.id).toBe(ana.id)
  await expect(signIn(ana.email)).rejects.toThrow('is wrong')
  await expect(server.apiFor().resetPassword({ email, code: oldReset.code, password })).rejects.toThrow('is wrong')
})

test("a change needs the password, and a free address in the university's domains", async () => {
  const { ana, ben, coordinatorA } = await pair()
  const refused = (fields) => expect(ana.api.changeEmail({ email: `new.${ana.email}`, password, ...fields })).rejects
  await refused({ password: 'a guess' }).toThrow('not your current password')
  await refused({ email: `new.${ben.email}` }).toThrow(ana.university.emailDomains[0])
  await refused({ email: coordinatorA.email }).toThrow('has an account already')
  await refused({ email: ana.email.toUpperCase() }).toThrow('your address already')
  expect((await ana.api.getMe()).pendingEmail).toBeNull()
})

test('a change that was given up, or whose address was taken meanwhile, changes nothing', async () => {
  const { ana, uniA } = await pair()
  const email = `new.${ana.email}`
  const givenUp = await startChange(ana, email)
  await ana.api.cancelEmailChange()
  expect((await ana.api.confirmEmail({ code: givenUp })).email).toBe(ana.email)

  const code = await startChange(ana, email)
  await server.learner(uniA, { email })
  await expect(ana.api.confirmEmail({ code })).rejects.toThrow('has an account already')
  expect((await ana.api.getMe()).email).toBe(ana.email)
})

test("a stranger's unconfirmed sign-up gives way, and an account with no history leaves no link behind", async () => {
  const { uniA } = await pair()
  const [stranger, cleo] = [await unconfirmed(uniA), await server.learner(uniA)]
  const links = await MailboxLinkRow.count()
  expect((await moveTo(cleo, stranger.email)).email).toBe(stranger.email)
  await expect(stranger.api.getMe()).rejects.toMatchObject({ code: 'unauthenticated' })
  await cleo.api.deleteAccount({ password })
  expect(await MailboxLinkRow.count()).toBe(links)
})

test('a report and a block follow every address that the learner has had', async () => {
  const { ana, ben, uniB, coordinatorB, tandem } = await pair()
  const addresses = [ben.email, `second.${ben.email}`, `third.${ben.email}`]
  await moveTo(ben, addresses[1])
  await report(ana, tandem)
  await ana.api.blockPartner({ tandemId: tandem.id })
  await moveTo(ben, addresses[2])
  expect(await coordinatorB.api.getLearner({ learnerId: ben.id })).toMatchObject({ openReports: 1 })
  await ben.api.deleteAccount({ password })

  for (const email of addresses) {
    const returned = await server.learner(uniB, { email, status: 'pending' })
    const flags = await coordinatorB.api.getLearner({ learnerId: returned.id })
    expect(flags).toMatchObject({ earlierReports: 1, blockedBefore: true })
    expect(await isBlocked(ana, returned)).toBe(true)
  }
})

test('moving to a blocked address, or from one before confirming it, sheds nothing', async () => {
  const { ana, ben, uniB, coordinatorB, tandem } = await pair()
  await ana.api.blockPartner({ tandemId: tandem.id })
  await ben.api.deleteAccount({ password })
  const leaving = await unconfirmed(uniB, { email: ben.email })
  await moveTo(leaving, `alias.${ben.email}`)
  const arriving = await server.learner(uniB)
  await moveTo(arriving, ben.email)

  for (const learner of [leaving, arriving]) {
    expect((await coordinatorB.api.getLearner({ learnerId: learner.id })).blockedBefore).toBe(true)
    expect(await isBlocked(ana, learner)).toBe(true)
  }
})

test('a change blocks no partner who has only reported', async () => {
  const { ana, ben, uniB, tandem } = await pair()
  await server.learner(uniB, { email: ben.email.replace('@', '+2@') })
  await report(ana, tandem)
  await moveTo(ben, `new.${ben.email}`)
  expect(await isBlocked(ana, ben)).toBe(false)
})

test('the owner of a mistyped address does not answer for whoever typed it', async () => {
  const { uniA, coordinatorA } = await pair()
  const typist = await unconfirmed(uniA)
  expect((await moveTo(typist, `right.${typist.email}`)).emailUnconfirmed).toBe(false)
  for (const decision of ['approve', 'suspend'])
    await coordinatorA.api.decideOnLearners({ learnerIds: [typist.id], decision, reason: 'Threats' })

  const owner = await server.learner(uniA, { email: typist.email, status: 'pending' })
  expect((await coordinatorA.api.getLearner({ learnerId: owner.id })).suspendedBefore).toBe(false)
})

test('a stranger who borrows the address of a reported learner ties nothing to them by moving on', async () => {
  const { ana, ben, uniB, coordinatorB, tandem } = await pair()
  await report(ana, tandem)
  const stranger = await unconfirmed(uniB, { email: ben.email.replace('@', '+x@') })
  await moveTo(stranger, `stranger.${ben.email}`)
  for (const decision of ['approve', 'suspend'])
    await coordinatorB.api.decideOnLearners({ learnerIds: [stranger.id], decision, reason: 'Threats' })

  const flags = await coordinatorB.api.getLearner({ learnerId: ben.id })
  expect(flags).toMatchObject({ suspendedBefore: false, openReports: 1 })
  expect(await isBlocked(ana, stranger)).toBe(true)
})
