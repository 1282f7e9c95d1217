import { smtpRefusal } from '../backend/test/helpers/mail-server'
import { PASSWORD } from '../backend/test/helpers/people'
import { expect } from './helpers/fixtures'
import { test } from './helpers/mail'

async function signInFromWelcome(page, { email }) {
  await page.getByRole('button', { name: 'Sign in' }).click()
  await page.getByLabel('E-mail').fill(email)
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD)
  await page.getByLabel('Password', { exact: true }).press('Enter')
}

test('mail: a link opens its chat or report through sign-in', async ({ server, mail, openApp }) => {
  const { ana, tandem, coordinatorB } = await server.pair()
  const anas = await openApp(undefined, (await mail.next(ana.email)).paths[0])
  await signInFromWelcome(anas, ana)
  await expect(anas).toHaveURL(`/chat/${tandem.id}`)
  await expect(anas.getByRole('textbox', { name: 'Message' })).toBeVisible()

  await ana.api.fileReport({ tandemId: tandem.id, reason: 'harassment', description: 'He keeps asking.' })
  const desk = await openApp(undefined, (await mail.next(coordinatorB.email)).paths[0])
  await signInFromWelcome(desk, coordinatorB)
  await expect(desk).toHaveURL(/coordinator\/reports\?report=/)
  await expect(desk.getByText('He keeps asking.')).toBeVisible()
})

test('mail: unsubscribing takes a tap, and Settings shows and undoes it', async ({ server, mail, openApp }) => {
  const { ana, tandem } = await server.pair()
  const settings = await openApp(ana, '/settings')
  const tandems = settings.getByRole('switch', { name: 'A tandem starts or ends' })
  const page = await settings.context().newPage()
  await page.goto((await mail.next(ana.email)).unsubscribeUrl.replace(mail.settings.PUBLIC_URL, ''))
  await expect(page.getByText('This stops e-mails about tandems that start or end.')).toBeVisible()
  await expect(tandems).toBeChecked()

  await page.getByRole('button', { name: 'Unsubscribe' }).click()
  await expect(page.getByRole('heading', { name: 'You are unsubscribed' })).toBeVisible()
  await expect(tandems).not.toBeChecked()

  await Promise.all([settings.waitForResponse(/mail-choices\/tandems/), tandems.click()])
  await ana.api.leaveTandem({ tandemId: tandem.id })
  expect((await mail.next(ana.email)).subject).toBe('Your tandem for French has ended')
})

test('mail: an open dashboard shows that mail fails, and a coordinator chooses theirs', async ({
  server,
  mail,
  openApp,
}) => {
  const university = await server.university()
  const coordinator = await server.coordinator(university)
  const { id } = await server.learner(university, { status: 'pending', displayName: 'Amara' })
  const desk = await openApp(coordinator, '/coordinator')
  await desk.getByRole('button', { name: 'E-mails' }).click()
  await desk.getByRole('switch', { name: 'A morning digest' }).click()
  await expect
    .poll(async () => (await coordinator.api.getMailChoices()).choices)
    .toContainEqual({ category: 'digest', wanted: false })
  await desk.keyboard.press('Escape')

  await mail.stop()
  await coordinator.api.decideOnLearners({ learnerIds: [id], decision: 'approve' })
  await expect(desk.getByText('1 e-mail to your university is waiting.')).toBeVisible()

  mail.hooks.onRecipient = () => Promise.reject(smtpRefusal(550))
  await mail.start()
  await expect(desk.getByText('The mail server refused the last e-mail to Amara.')).toBeVisible({ timeout: 30_000 })
  await expect(desk.getByText('E-mail is not getting through')).toBeHidden()
})
