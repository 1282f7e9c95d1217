import AxeBuilder from '@axe-core/playwright'
import { BlockRow } from '../backend/src/models/tandem'
import { freeAt } from '../backend/test/helpers/people'
import { expect, PHONE, test } from './helpers/fixtures'
import { button, inSheet } from './helpers/locators'
import { chooseLevel, signUp } from './helpers/sign-up'

const MATCHING = '/coordinator/matching'
const row = (page, name) => page.getByRole('button', { name: new RegExp(`\\b${name}\\b.*(→|⇄|·)`) })
const tab = (page, name) => page.getByRole('tablist', { name: 'Matching views' }).getByRole('tab', { name })

async function runMatching(page) {
  await button(page, 'Run matching').click()
  await expect(page.getByText(/^Last run/).first()).toBeVisible()
}

async function campus(server) {
  const university = await server.university()
  const add = (displayName, speaks, learns, fields = {}) =>
    server.learner(university, { displayName, nativeLanguages: [speaks], targetLanguages: [learns], ...fields })
  return { university, coordinator: await server.coordinator(university), add }
}

test('acceptance 5: a fitting pair is proposed, and confirming shows the tandem on both Homes', async ({
  server,
  openApp,
}) => {
  const { university, coordinator } = await campus(server)
  const [ana, ben] = [await openApp(), await openApp()]
  const domain = university.emailDomains[0]
  await signUp(ana, university, { name: 'Ana Silva', email: `ana@${domain}` })
  await signUp(ben, university, { name: 'Ben Roux', email: `ben@${domain}`, speaks: 'French', learns: 'English' })
  await chooseLevel(ana, 'B1')
  await chooseLevel(ben, 'A2')
  for (const phone of [ana, ben]) await expect(phone.getByText('Pending approval', { exact: true })).toBeVisible()

  const desk = await openApp(coordinator, '/coordinator/learners')
  for (const name of ['Ana Silva', 'Ben Roux']) await desk.getByRole('checkbox', { name: `Select ${name}` }).click()
  await desk.getByRole('button', { name: /^Approve/ }).click()
  await desk
    .getByRole('dialog')
    .getByRole('button', { name: /^Approve/ })
    .click()
  await expect(ana.getByText('In queue', { exact: true })).toBeVisible()

  await desk.goto(MATCHING)
  await runMatching(desk)
  await expect(desk.getByText('2 of your learners get a partner, nobody is left.')).toBeVisible()
  await row(desk, 'Ana Silva').click()
  await expect(desk.getByText('Score 0.97')).toBeVisible()
  await button(desk, 'Confirm').click()

  await expect(ana.getByText('Ben Roux').first()).toBeVisible()
  await expect(ben.getByText('Ana Silva').first()).toBeVisible()
  await expect(desk.getByText('No proposals')).toBeVisible()
})

test('matching: a proposal explains itself, and all without a warning are confirmed at once', async ({
  server,
  openApp,
}) => {
  const { coordinator, add } = await campus(server)
  await add('Ana', 'en', 'fr')
  await add('Ben', 'fr', 'en', { interests: ['music', 'art'], availability: freeAt(2, 5) })
  await add('Eve', 'en', 'it', { level: 'A0' })
  await add('Gio', 'it', 'en', { level: 'A0' })
  const page = await openApp(coordinator, MATCHING)
  await runMatching(page)

  await row(page, 'Ana').click()
  for (const part of ['0.33 of 0.50', '0.10 of 0.30', '0.20 of 0.20', 'Music', 'Learning French']) {
    await expect(page.getByText(part)).toBeVisible()
  }
  await expect(page.getByRole('img', { name: 'Time in common: Monday evening and Tuesday evening' })).toBeVisible()
  expect((await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze()).violations).toEqual([])

  await button(page, 'Language: Any language').click()
  await button(page, 'Italian').click()
  await expect(row(page, 'Ana')).toBeHidden()
  await expect(row(page, 'Eve')).toContainText('Two complete beginners')
  await button(page, 'Remove Italian').click()

  await button(page, 'Confirm the one that has no warning').click()
  await inSheet(page, 'Confirm').click()
  await expect(row(page, 'Ana')).toBeHidden()
  await row(page, 'Eve').click()
  await button(page, 'Reject').click()
  await inSheet(page, 'Reject').click()
  await expect(page.getByText('No proposals')).toBeVisible()
})

test('matching: a selection is confirmed, and a pair that fails a rule is refused with the reason', async ({
  server,
  openApp,
}) => {
  const { coordinator, add } = await campus(server)
  const [ana, ben] = [await add('Ana', 'en', 'fr'), await add('Ben', 'fr', 'en')]
  await add('Eve', 'en', 'it')
  await add('Gio', 'it', 'en')
  const page = await openApp(coordinator, MATCHING, { viewport: PHONE })
  await runMatching(page)
  await expect(row(page, 'Ana')).toBeVisible()
  await page.getByRole('checkbox', { name: 'Select all shown' }).click()
  await button(page, 'Confirm 2').click()
  await BlockRow.create({ blockerId: ben.id, blockedId: ana.id })
  await inSheet(page, 'Confirm').click()

  await expect(page.getByRole('alert').filter({ hasText: 'Ana' })).toContainText('There is a block between')
  await tab(page, 'Tandems').click()
  await expect(page.getByRole('button', { name: /^End the tandem/ })).toHaveAccessibleName(/Gio/)
})

test('matching: the unmatched show their cause, and pairing by hand says what is given up', async ({
  server,
  openApp,
}) => {
  const { coordinator, add } = await campus(server)
  const uma = await add('Uma', 'en', 'ko')
  await add('Ana', 'en', 'fr')
  await add('Ben', 'fr', 'en')
  const eve = await add('Eve', 'en', 'fr', { interests: [] })
  const page = await openApp(coordinator, `${MATCHING}?tab=unmatched`)
  await runMatching(page)
  await expect(row(page, 'Uma')).toContainText('No native speakers')
  await expect(row(page, 'Eve')).toContainText('Candidates are taken')
  await tab(page, 'Languages').click()
  await expect(page.getByText('Recruit 1 speaker who wants to learn English')).toHaveCount(2)

  await page.goto(`${MATCHING}?pair=${eve.id}&language=fr`)
  await button(page, 'Try someone else').click()
  await row(page.getByRole('dialog'), 'Uma').click()
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('Their languages do not fit')
  await inSheet(page, 'Close').click()

  await row(page, 'Ben').click()
  await expect(page.getByText('Ben loses the proposal with Ana (score 1.00)')).toBeVisible()
  await inSheet(page, 'Start this tandem').click()
  await expect(row(page, 'Ana')).toContainText('Candidates are taken')

  await row(page, 'Uma').click()
  await button(page, 'Open support thread').click()
  await expect(page).toHaveURL(new RegExp(`/coordinator/support\\?learner=${uma.id}`))
})

test('matching: tandems are ended together, and the learners are asked whether to look again', async ({
  server,
  openApp,
}) => {
  const { coordinator, add } = await campus(server)
  const ana = await add('Ana', 'en', 'fr')
  const talking = await server.tandem(ana, await add('Ben', 'fr', 'en'))
  await server.tandem(await add('Eve', 'en', 'it'), await add('Gio', 'it', 'en'))
  await (await ana.connect()).say(talking, 'Salut')
  const phone = await openApp(ana)
  const page = await openApp(coordinator, `${MATCHING}?tab=tandems`)
  await expect(page.getByText(/^1 message, /)).toBeVisible()
  await expect(page.getByText('No messages yet')).toBeVisible()

  await page.getByRole('checkbox', { name: 'Select all shown' }).click()
  await button(page, 'End 2').click()
  await page.getByLabel('Note (optional)').fill('End of term')
  await inSheet(page, 'End 2 tandems').click()
  await expect(page.getByText('No active tandems')).toBeVisible()
  await expect(phone.getByRole('button', { name: /look again/i })).toBeVisible()
  await expect(phone.getByText('End of term')).toBeHidden()
})

test('matching: a waiting learner reads why, and what would help', async ({ server, openApp }) => {
  const { add } = await campus(server)
  const ana = await add('Ana', 'en', 'fr', { mode: 'in_person' })
  await add('Ben', 'fr', 'en', { mode: 'online' })
  const phone = await openApp(ana)
  await expect(phone.getByText('Meeting online too would give you one more possible partner.')).toBeVisible()
  await ana.api.editProfile({ mode: 'both' })
  await expect(phone.getByText(/^One student could suit you/)).toBeVisible()
})

test('matching: confirming all goes on past what one request takes', async ({ server, openApp }) => {
  const university = await server.university()
  for (let pair = 0; pair < 45; pair++) {
    await server.learner(university)
    await server.learner(university, { nativeLanguages: ['fr'], targetLanguages: ['en'] })
  }
  const page = await openApp(await server.coordinator(university), '/coordinator/matching')

  await page.getByRole('button', { name: 'Run matching' }).click()
  await page.getByRole('button', { name: 'Confirm all 45 that have no warning' }).click()
  await page.getByRole('dialog').getByRole('button', { name: 'Confirm', exact: true }).click()

  await expect(page.getByText(/45 tandems/)).toBeVisible()
})
