import { PASSWORD, profileFields } from '../backend/test/helpers/people'
import { expect } from './helpers/fixtures'
import { button } from './helpers/locators'
import { test } from './helpers/mail'
import { chooseLevel, enterAccount, enterProfile, signIn, signUp } from './helpers/sign-up'

async function enterCode(page, code) {
  await page.getByLabel('Code', { exact: true }).fill(code)
  await button(page, 'Confirm address').click()
}

test("mail: from sign-up through the code and the match's mail to the chat", async ({ server, mail, openApp }) => {
  const university = await server.university()
  const coordinator = await server.coordinator(university)
  const ben = await server.learner(university, { displayName: 'Ben', nativeLanguages: ['fr'], targetLanguages: ['en'] })
  const email = `ana@${university.emailDomains[0]}`
  const phone = await openApp()
  await signUp(phone, university, { name: 'Ana', email })
  await chooseLevel(phone, 'B1')

  const desk = await openApp(coordinator, '/coordinator')
  await expect(desk.getByText('Address not confirmed')).toBeVisible()
  await button(phone, 'Enter the code').click()
  await enterCode(phone, 'AAAA-AAAA')
  await expect(phone.getByText('This code is wrong, used or expired')).toBeVisible()
  await enterCode(phone, (await mail.next(email)).code)
  await expect(phone.getByText('Your application is in')).toBeVisible()
  await expect(phone.getByText('Confirm your e-mail address')).toBeHidden()
  await expect(desk.getByText('Address not confirmed')).toBeHidden()
  await phone.close()

  await button(desk, 'Approve Ana').click()
  expect((await mail.next(email)).subject).toBe('Your application is approved')
  await desk.goto('/coordinator/matching')
  await button(desk, 'Run matching').first().click()
  await button(desk, 'Confirm the one that has no warning').click()
  await button(desk, 'Confirm').click()
  const match = await mail.next(email)
  expect(match.subject).toBe('You are matched! Say hello to Ben')

  const laptop = await openApp(undefined, match.paths[0])
  await signIn(laptop, email)
  const bensPhone = await ben.connect()
  await laptop.getByRole('textbox', { name: 'Message' }).fill('Bonjour, Ben')
  await button(laptop, 'Send').click()
  await expect.poll(() => bensPhone.received('message:new')).toMatchObject([{ body: 'Bonjour, Ben' }])
})

test('mail: a forgotten password is reset with a mailed code', async ({ server, mail, openApp }) => {
  const ana = await server.learner(await server.university(), { displayName: 'Ana' })
  const oldPhone = await openApp(ana)
  const page = await openApp(undefined, '/sign-in')
  await button(page, 'Forgot your password?').click()
  const address = page.getByRole('textbox', { name: 'University e-mail' })
  for (const email of [`nobody.${ana.email}`, ana.email]) {
    await address.fill(email)
    await address.press('Enter')
    await expect(page.getByRole('main').getByText(`If ${email} has an account, a code is on its way`)).toBeVisible()
  }
  await page.getByLabel('Code', { exact: true }).fill((await mail.next(ana.email)).code)
  await page.getByLabel('New password').fill('a brand new password')
  await button(page, 'Set password and sign in').click()
  await expect(page.getByRole('heading', { name: 'Hi, Ana' })).toBeVisible()
  expect(mail.received).toHaveLength(1)

  await expect(oldPhone.getByText('Your session has ended')).toBeVisible()
  await signIn(oldPhone, ana.email, 'a brand new password')
  await expect(oldPhone.getByRole('heading', { name: 'Hi, Ana' })).toBeVisible()
})

test('mail: an owner takes their address back from a stranger, then changes it', async ({ server, mail, openApp }) => {
  const university = await server.university()
  await server.coordinator(university)
  const email = `ana@${university.emailDomains[0]}`
  await server.apiFor().signUp(profileFields({ universityId: university.id, email, password: 'what a stranger chose' }))
  await mail.next(email)

  const page = await openApp()
  await enterAccount(page, university, { name: 'Ana', email })
  await enterProfile(page)
  await button(page, 'Send me a code').click()
  await enterCode(page, (await mail.next(email)).code)
  await chooseLevel(page, 'A0')
  await expect(page.getByRole('heading', { name: 'Hi, Ana' })).toBeVisible()
  await expect(page.getByText('Confirm your e-mail address')).toBeHidden()

  await page.goto('/settings')
  await page.getByRole('button', { name: /^E-mail address/ }).click()
  await button(page, 'Change address').click()
  await page.getByLabel('New address').fill(`new.${email}`)
  await page.getByLabel('Your password').fill(PASSWORD)
  await button(page, 'Send me a code').click()
  await enterCode(page, (await mail.next(`new.${email}`)).code)
  await expect(page.getByRole('button', { name: /^E-mail address/ })).toContainText(`new.${email}`)
})
