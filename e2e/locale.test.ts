import { localeCodes } from '@tandem/i18n/locales'
import { say } from '@tandem/i18n/server'
import { PASSWORD } from '../backend/test/helpers/people'
import { expect, test } from './helpers/fixtures'
import { button, field } from './helpers/locators'

const [fr, de, es] = ['fr', 'de', 'es'].map((locale) => (key, facts?) => say(locale, { key, facts }))
const expectLocale = (page, locale) => expect(page.locator('html')).toHaveAttribute('lang', locale)
const expectText = (page, text) => expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible()

async function pickLocale(page, from, to) {
  await page.getByRole('button', { name: from }).click()
  await page.getByRole('radio', { name: to }).click()
}

test('a learner goes from Welcome to a chat and Support in Spanish', async ({ server, openApp }) => {
  test.slow()
  const university = await server.university({ emailDomains: ['uni.example'] })
  const coordinator = await server.coordinator(university)
  const ben = await server.learner(university, { displayName: 'Ben', nativeLanguages: ['en'], targetLanguages: ['es'] })
  const page = await openApp(undefined, '/', { locale: 'es-MX' })
  const press = (key) => button(page, es(key)).click()
  const type = (key, text) => page.getByLabel(es(key), { exact: true }).fill(text)
  async function addLanguage(key, search, name) {
    await button(page, `${es(key)}: ${es('common.languages.add')}`).click()
    await type('common.languages.search', search)
    await button(page, name).click()
  }

  await expectLocale(page, 'es')
  await page.getByRole('radio', { name: university.name }).click()
  await press('auth.createAccount')
  await type('onboarding.fields.displayName', 'María Dolores Ruiz')
  await type('onboarding.fields.preferredName', 'Lola')
  await type('auth.email', ben.email)
  await type('auth.password', PASSWORD)
  await press('common.continue')
  await addLanguage('onboarding.fields.nativeLanguages', 'espanol', 'Español')
  await addLanguage('onboarding.fields.targetLanguages', 'ingles', 'Inglés')
  await press('common.continue')
  await page.getByRole('checkbox', { name: es('names.skill.speaking') }).click()
  await press('common.continue')
  await page.getByRole('checkbox', { name: es('common.week.anyTime') }).click()
  await press('common.continue')
  await press('auth.createAccount')
  await expectText(page, es('refusals.accounts.addressTaken', { contact: university.contactEmail }))
  await type('auth.email', 'lola@uni.example')
  for (let number = 2; number <= 5; number++) {
    await press('common.continue')
    await expectText(page, es('onboarding.step', { number, total: 5 }))
  }
  await press('auth.createAccount')

  await press('placement.start')
  for (let number = 1; number <= 20; number++) {
    await expectText(page, es('placement.progress', { number, total: 20 }))
    await page.getByRole('radio').first().click()
    await press(number < 20 ? 'placement.next' : 'placement.finish')
  }
  await expectText(page, 'Tu nivel de inglés')
  await press('common.continue')
  await expectText(page, es('home.greeting', { name: 'Lola' }))

  const { account: lola } = await server.apiFor(null).signIn({ email: 'lola@uni.example', password: PASSWORD })
  expect(lola.locale).toBe('es')
  await coordinator.api.decideOnLearners({ learnerIds: [lola.id], decision: 'approve' })
  await coordinator.api.pairByHand({ learnerId: lola.id, language: 'en', partnerId: ben.id, partnerLanguage: 'es' })
  await press('home.tandem.message')
  await page.getByRole('button', { name: /Lola.*inglés.*español/ }).click()
  await press('conversation.send')
  await expect(page.getByRole('img', { name: es('conversation.delivery.sent') })).toBeVisible()

  await page.goto('/support')
  await page.getByRole('button', { name: es('support.topics.my_level.title') }).click()
  await field(page, es('support.composer')).press('Enter')
  await expect(page.getByRole('log')).toContainText(es('support.topics.my_level.opening'))

  await page.goto('/notifications')
  await expectText(page, es('notifications.tandem_started', { name: 'Ben' }))
  await (await server.person(lola.id)).api.setLocale({ locale: 'de' })
  await expectText(page, de('notifications.tandem_started', { name: 'Ben' }))
})

test('Welcome loads one language, and a choice made there lasts and goes to the account', async ({
  server,
  openApp,
}) => {
  const ana = await server.learner(await server.university(), { locale: 'es' })
  const page = await openApp(undefined, '/', { locale: 'fr-CA' })
  await expectText(page, fr('auth.welcome.title'))
  const files = await page.evaluate(() => performance.getEntriesByType('resource').map((entry) => entry.toJSON()))
  expect(files.filter(({ name }) => /\/index-\w+\.js/.test(name))).toMatchObject([{ initiatorType: 'link' }])

  await pickLocale(page, 'Français', 'Deutsch')
  await expectLocale(page, 'de')
  await page.reload()
  await pickLocale(page, 'Deutsch', 'Français')
  await button(page, fr('auth.signIn')).click()
  await page.getByLabel(fr('auth.email')).fill(ana.email)
  await page.getByLabel(fr('auth.password'), { exact: true }).fill(PASSWORD)
  await page.keyboard.press('Enter')
  await expect.poll(async () => (await ana.api.getMe()).locale).toBe('fr')
  await expectLocale(page, 'fr')
})

test("an account takes its device's language, and a change made offline reaches its other device", async ({
  server,
  openApp,
}) => {
  const { ana } = await server.pair()
  const phone = await openApp(ana, '/settings')
  await expect.poll(async () => (await ana.api.getMe()).locale).toBe('en')
  const laptop = await openApp(ana)
  await phone.getByRole('heading', { name: 'Settings' }).click()
  const savedFiles = () =>
    phone.evaluate(async () => (await (await caches.open('on-demand')).keys()).map(({ url }) => url))
  await expect
    .poll(async () => (await savedFiles()).filter((url) => url.includes('/index-')).length)
    .toBe(localeCodes.length)

  await phone.context().setOffline(true)
  await pickLocale(phone, 'English', 'Deutsch')
  await expectText(phone, de('settings.notifications.title'))
  await phone.reload()
  await expectText(phone, de('settings.notifications.title'))
  await expectLocale(laptop, 'en')

  await phone.context().setOffline(false)
  await expectText(laptop, de('home.greeting', { name: 'Ana' }))
  await expectLocale(phone, 'de')
})

test('a coordinator changes the language beside a reply, which stays as typed', async ({ server, openApp }) => {
  const { ana, coordinatorA } = await server.pair()
  const page = await openApp(coordinatorA, `/coordinator/support?learner=${ana.id}`)
  await field(page, 'Reply to Ana').fill('Half a thought')
  await pickLocale(page, 'App language', 'Français')
  await expect(field(page, fr('inbox.compose.replyTo', { name: 'Ana' }))).toHaveValue('Half a thought')
})
