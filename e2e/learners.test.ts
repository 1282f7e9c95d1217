import { expect, PHONE, test } from './helpers/fixtures'
import { button, inSheet } from './helpers/locators'
import { chooseLevel, signUp } from './helpers/sign-up'

const LEARNERS = '/coordinator/learners'
const row = (page, name) => page.getByRole('button', { name: new RegExp(`^${name}`) })
const rows = (page) => page.getByRole('checkbox', { name: /^Select / })
const show = (page, view) => page.getByRole('radio', { name: new RegExp(`^${view}`) }).click()

async function campus(server) {
  const university = await server.university()
  const coordinator = await server.coordinator(university)
  const add = (displayName, fields = {}) => server.learner(university, { displayName, ...fields })
  return { university, coordinator, add }
}

test('acceptance 4: an approved learner becomes active and joins the matching queue', async ({ server, openApp }) => {
  const { university, coordinator } = await campus(server)
  const desk = await openApp(coordinator, '/coordinator')
  await expect(desk.getByRole('link', { name: 'Pending approval: 0' })).toBeVisible()

  const phone = await openApp()
  await signUp(phone, university, { name: 'Ana Silva', email: `ana@${university.emailDomains[0]}` })
  await chooseLevel(phone, 'B1')
  await expect(phone.getByText('Pending approval', { exact: true })).toBeVisible()

  await expect(desk.getByRole('link', { name: 'Unmatched: 0' })).toBeVisible()
  await expect(desk.getByLabel('Learners, 1 new')).toBeVisible()
  await desk.getByRole('link', { name: 'Pending approval: 1' }).click()
  await row(desk, 'Ana Silva').click()
  await button(desk, 'Approve').click()

  await expect(desk.getByText('Nobody is waiting for approval')).toBeVisible()
  await expect(desk.getByText('Active', { exact: true })).toBeVisible()
  await expect(phone.getByText('In queue', { exact: true })).toBeVisible()
  await show(desk, 'Unmatched')
  await expect(row(desk, 'Ana Silva')).toContainText('Waiting')
  await desk.getByLabel(/^Matching/).click()
  await desk.getByRole('tab', { name: /^Unmatched/ }).click()
  await expect(row(desk, 'Ana Silva')).toContainText('No native speakers')
})

test('learners: search ignores case and accents, and filters are in the address', async ({ server, openApp }) => {
  const { coordinator, add } = await campus(server)
  await add('José', { targetLanguages: ['de'] })
  await add('李雷', { status: 'pending' })
  await add("O'Neil")
  await server.learner(await server.university(), { displayName: 'Jose Elsewhere' })
  const page = await openApp(coordinator, `${LEARNERS}?status=mistyped&learner=nobody`)
  await expect(rows(page)).toHaveCount(3)

  for (const [typed, name] of Object.entries({ ' jose ': 'José', 雷: '李雷', "o'NEIL": "O'Neil" })) {
    await page.getByLabel('Search by name or e-mail').fill(typed)
    await expect(row(page, name)).toBeVisible()
    await expect(rows(page)).toHaveCount(1)
  }
  await show(page, 'Pending')
  await button(page, 'Show everyone').click()
  await expect(rows(page)).toHaveCount(3)

  await show(page, 'Unmatched')
  await button(page, 'Learning: Any language').click()
  await button(page, 'German').click()
  await expect(page).toHaveURL(/status=unmatched.*&language=de/)
  await page.reload()
  await expect(row(page, 'José')).toBeVisible()
  await expect(rows(page)).toHaveCount(1)
})

test('learners: approving everyone reaches unloaded pages, and reverses no rejection', async ({ server, openApp }) => {
  const { coordinator, add } = await campus(server)
  for (let number = 0; number < 60; number++) await add(`Applicant ${number}`, { status: 'pending', level: null })
  await add('Rita Rejected', { status: 'rejected' })
  const page = await openApp(coordinator, LEARNERS)

  await button(page, 'Select all').click()
  await expect(page.getByText('61 selected')).toBeVisible()
  await button(page, 'Approve (60)').click()
  await inSheet(page, 'Approve').click()

  await expect(page.getByText('Approved 60 learners')).toBeVisible()
  await expect(page.getByText('61 selected')).toBeHidden()
  expect(await coordinator.api.getLearnerCounts()).toMatchObject({ pending: 0, active: 60, rejected: 1 })
})

test('learners: a rejection needs a reason, and can be reversed or removed', async ({ server, openApp }) => {
  const { coordinator, add } = await campus(server)
  const [ana, ben] = [await add('Ana', { status: 'pending' }), await add('Ben', { status: 'pending' })]
  const page = await openApp(coordinator, LEARNERS)
  for (const name of ['Ana', 'Ben']) await page.getByLabel(`Select ${name}`).click()
  await button(page, 'Reject (2)').click()
  await inSheet(page, 'Reject').click()
  await expect(page.getByText('Give a reason.')).toBeVisible()
  await page.getByLabel('Reason').fill('Not enrolled this term.')
  await inSheet(page, 'Close').click()
  await button(page, 'Keep editing').click()
  await inSheet(page, 'Reject').click()
  await expect(page.getByText('Rejected 2 learners')).toBeVisible()
  expect(await ana.api.getMe()).toMatchObject({ status: 'rejected', statusReason: 'Not enrolled this term.' })

  await row(page, 'Ana').click()
  await expect(page.getByText('Not enrolled this term.')).toBeVisible()
  await button(page, 'Approve after all').click()
  await expect(row(page, 'Ana')).toContainText('Waiting')

  await row(page, 'Ben').click()
  await button(page, 'Remove application').click()
  await inSheet(page, 'Remove application').click()
  await expect(rows(page)).toHaveCount(1)
  await expect(page.getByText('Choose a learner')).toBeVisible()
  expect(await add('Ben again', { email: ben.email })).toMatchObject({ email: ben.email })
})

test('learners: a suspension keeps its reason while offline, and can be lifted', async ({ server, openApp }) => {
  const { ana, ben, coordinatorA } = await server.pair()
  const phone = await openApp(ana)
  const page = await openApp(coordinatorA, `${LEARNERS}?learner=${ana.id}`)
  await button(page, 'Suspend').click()
  await page.getByLabel('Reason').fill('Please talk to us first.')

  await page.context().setOffline(true)
  await inSheet(page, 'Suspend').click()
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible()
  await page.context().setOffline(false)
  await inSheet(page, 'Suspend').click()

  await expect(phone.getByText('Please talk to us first.')).toBeVisible()
  expect((await ben.api.listMyTandems()).items).toMatchObject([{ status: 'ended' }])
  await button(page, 'Lift suspension').click()
  await expect(phone.getByText('Your account is suspended')).toBeHidden()
})

test('learners: the search is paused for all at the end of term, and resumed for one', async ({ server, openApp }) => {
  const { coordinator, add } = await campus(server)
  const ana = await add('Ana', { targetLanguages: ['fr', 'de'] })
  await add('Ben')
  const page = await openApp(coordinator, `${LEARNERS}?status=unmatched`)
  await button(page, 'Select all').click()
  await button(page, 'Pause search (2)').click()
  await inSheet(page, 'Pause search').click()
  await expect(page.getByText('Nobody is waiting for a partner')).toBeVisible()

  await show(page, 'Active')
  await row(page, 'Ana').click()
  await button(page, 'Resume search in German').click()
  await expect(button(page, 'Pause search in German')).toBeVisible()
  await expect(button(page, 'Resume search in French')).toBeVisible()
  await button(page, 'Pair by hand in German').click()
  await expect(page).toHaveURL(`/coordinator/matching?pair=${ana.id}&language=de`)
})

test('learners: a phone shows one pane at a time, and keeps the search', async ({ server, openApp }) => {
  const { coordinator, add } = await campus(server)
  const ana = await add('Ana', { status: 'pending', bio: 'I bake on Sundays.' })
  const page = await openApp(coordinator, LEARNERS, { viewport: PHONE })
  const search = page.getByLabel('Search by name or e-mail')
  await search.fill('an')
  await row(page, 'Ana').click()
  await expect(page.getByText('I bake on Sundays.')).toBeVisible()
  await expect(page.getByRole('img', { name: /^Availability: Monday evening/ })).toBeVisible()
  await expect(search).toBeHidden()

  await button(page, 'Back').click()
  await expect(search).toHaveValue('an')
  await row(page, 'Ana').click()
  await button(page, 'Support thread').click()
  await expect(page).toHaveURL(`/coordinator/support?learner=${ana.id}`)
})
