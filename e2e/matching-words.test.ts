import { freeAt } from '../backend/test/helpers/people'
import { expect, test } from './helpers/fixtures'
import { button, inSheet } from './helpers/locators'
import { campus, runElsewhere } from './helpers/matching'

const MATCHING = '/coordinator/matching'

test('matching: the coordinator reads the real cause, and the learner what would help', async ({ server, openApp }) => {
  const { coordinator, add } = await campus(server)
  const ana = await add('Ana', 'en', ['fr', 'ko'], { level: 'A0', interests: [], availability: freeAt(0) })
  await add('Ben', 'fr', 'en', { level: 'A0', availability: freeAt(0) })
  await add('Min', 'ko', 'en', { level: 'C1' })
  await add('Eve', 'de', 'it')
  const gio = await add('Gio', 'it', 'de', { status: 'pending' })
  await coordinator.api.rejectProposals({ proposalIds: [(await runElsewhere(coordinator))[0].id] })

  const phone = await openApp(ana)
  await expect(phone.getByText('We have no native speaker of French to offer you at the moment.')).toBeVisible()
  await expect(phone.getByText('Being free on Monday evening and Tuesday evening would give you one')).toBeVisible()

  const page = await openApp(coordinator, '/coordinator')
  await expect(page.getByRole('link', { name: 'Unmatched: 4' })).toContainText('Learners waiting in a language')
  await page.goto(`${MATCHING}?tab=unmatched`)
  await expect(page.getByText('4 learners waiting for 5 partners, one for each language.')).toBeVisible()
  await expect(page.getByRole('button', { name: /Ben/ })).toContainText('The pair was rejected')
  await button(page, 'Language: Any language').click()
  await button(page, 'Spanish').click()
  await expect(page.getByText('Nobody is waiting for a partner in Spanish')).toBeVisible()
  await button(page, 'Remove Spanish').click()
  await page.getByRole('button', { name: /A speaker awaits approval/ }).click()
  await button(page, 'Open the application').click()
  await expect(page.getByText(gio.email).first()).toBeVisible()
})

test('matching: a run elsewhere is named, and "Confirm all" says what it has replaced', async ({ server, openApp }) => {
  const [here, abroad] = [await campus(server), await campus(server)]
  await here.add('Ana', 'en', 'fr')
  await abroad.add('Ben', 'fr', 'en')
  await here.add('Eve', 'de', 'it')
  await abroad.add('Gio', 'it', 'de', { interests: [] })
  await here.add('Uma', 'es', 'ko', { level: null })
  await abroad.add('Min', 'ko', 'es', { level: null })
  await runElsewhere(abroad.coordinator)

  const page = await openApp(here.coordinator, MATCHING)
  await expect(page.getByText('Your proposals so far come from a partner university’s run.')).toBeVisible()
  await page.getByRole('button', { name: /Uma and Min/ }).click()
  await expect(page.getByText('Level not set', { exact: true })).toHaveCount(4)
  await expect(page.getByText(/complete beginner/i)).toBeHidden()

  await button(page, 'Confirm all 2 that have no warning').click()
  await abroad.add('Lia', 'it', 'de')
  await runElsewhere(abroad.coordinator)
  await inSheet(page, 'Confirm').click()
  await expect(page.getByText('1 proposal changed while you were deciding')).toBeVisible()
  await expect(page.getByRole('button', { name: /Eve and Lia/ })).toBeVisible()
  expect((await here.coordinator.api.listActiveTandems()).items).toMatchObject([
    { learners: [{ displayName: 'Ana' }, { displayName: 'Ben' }] },
  ])
})
