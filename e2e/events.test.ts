import { campusOn } from '../backend/test/events/campus'
import { expect, PHONE, test } from './helpers/fixtures'
import { button } from './helpers/locators'

const card = (page, title) => page.getByRole('button', { name: new RegExp(title) })
const field = (page, label) => page.getByLabel(label, { exact: true })

/** The next of that month's last Sundays that is a week or more away. Clocks in Paris change on those of March and October. */
function nextLastSunday(month) {
  for (let year = new Date().getUTCFullYear(); ; year++) {
    const day = new Date(Date.UTC(year, month, 0))
    day.setUTCDate(day.getUTCDate() - day.getUTCDay())
    if (day.getTime() > Date.now() + 7 * 86_400_000) return day.toISOString().slice(0, 10)
  }
}

test('acceptance 11: at capacity, Register is disabled and shows "Full"', async ({ server, openApp }) => {
  const { learner, publish } = await campusOn(server)
  const [ana, ben] = [await learner(), await learner()]
  const anaPhone = await openApp(ana)
  await card(anaPhone, 'Events').click()
  await expect(anaPhone.getByText("Your university's events appear here")).toBeVisible()

  const { eventId } = await publish({ capacity: 1 })
  const benPhone = await openApp(ben, `/events/${eventId}`)
  await expect(button(benPhone, 'Register')).toBeEnabled()
  await button(anaPhone, 'Back').click()
  await expect(anaPhone.getByRole('heading', { name: 'Next event' })).toBeVisible()
  await card(anaPhone, 'Language café.*1 place left').click()
  await button(anaPhone, 'Register').click()
  await expect(anaPhone.getByText('1 of 1 place taken')).toBeVisible()

  await button(benPhone, 'Register').click()
  await expect(benPhone.getByText('This event is full.')).toBeVisible()
  await expect(button(benPhone, 'Full')).toBeDisabled()
  await benPhone.goto('/events')
  await card(benPhone, 'Language café.*Full').click()
  await expect(button(benPhone, 'Full')).toBeDisabled()
  await expect(button(benPhone, 'Register')).toHaveCount(0)

  await button(anaPhone, 'Cancel registration').click()
  await button(anaPhone, 'Give it up').click()
  await expect(anaPhone.getByText('0 of 1 place taken')).toBeVisible()
  await benPhone.reload()
  await button(benPhone, 'Register').click()
  await expect(button(benPhone, 'Cancel registration')).toBeVisible()
})

test('Paris publishes, moves and cancels an event, and Tokyo sees each on its own clock', async ({
  server,
  openApp,
}) => {
  const [paris, tokyo] = [await campusOn(server), await campusOn(server, { timeZone: 'Asia/Tokyo' })]
  const yui = await tokyo.learner({ displayName: 'Yui' })
  const desk = await openApp(paris.coordinator, '/coordinator', { timezoneId: 'Europe/Paris' })
  await desk.getByLabel('Events', { exact: true }).click()
  await button(desk, 'New event').click()
  await field(desk, 'Title').fill('Film club')
  await desk.keyboard.press('Escape')
  await button(desk, 'Keep editing').click()
  await desk.getByRole('radio', { name: 'Online' }).click()
  await field(desk, 'How to join').fill('https://meet.example/films')
  await field(desk, 'Day').fill(nextLastSunday(3))
  await field(desk, 'Start time').fill('02:30')
  await button(desk, 'Publish').click()
  await expect(desk.getByText('02:30 does not exist in Paris on that day')).toBeVisible()
  await field(desk, 'Start time').fill('18:00')
  await button(desk, 'Publish').click()
  await expect(desk.getByText('Nobody is registered.')).toBeVisible()

  const phone = await openApp(yui, '/', { timezoneId: 'Asia/Tokyo' })
  await button(phone, 'All events').click()
  await card(phone, 'Film club.*Mon .*, 01:00 your time').click()
  await expect(phone.getByText('Sun 18:00 in Paris')).toBeVisible()
  await expect(phone.getByText('Register to see how to join.')).toBeVisible()
  await button(phone, 'Register').click()
  await expect(phone.getByRole('link', { name: 'https://meet.example/films' })).toBeVisible()
  await expect(desk.getByText(tokyo.university.name)).toBeVisible()
  await expect(desk.getByText(yui.email)).toHaveCount(0)

  await desk.setViewportSize(PHONE)
  await button(desk, 'Edit').click()
  await field(desk, 'Day').fill(nextLastSunday(10))
  await field(desk, 'Start time').fill('02:30')
  await button(desk, 'Save').click()
  await desk.getByRole('radio', { name: 'After they go back' }).click()
  await button(desk, 'Save').click()
  await expect(phone.getByText(/, 10:30 your time/).last()).toBeVisible()
  await button(desk, 'Edit').click()
  await expect(desk.getByRole('radio', { name: 'After they go back' })).toBeChecked()
  await button(desk.getByRole('dialog'), 'Close').click()

  await button(desk, 'Cancel event').click()
  await button(desk.getByRole('dialog'), 'Cancel event').click()
  await phone.goto('/notifications')
  await expect(phone.getByText('“Film club” has a new time or place')).toBeVisible()
  await phone.getByText('“Film club” is cancelled').click()
  await expect(phone.getByText('Cancelled', { exact: true })).toBeVisible()
  await expect(button(phone, 'Cancel registration')).toHaveCount(0)
})

test("the browser's Back closes a phone's open event, and loses nothing typed", async ({ server, openApp }) => {
  const { coordinator, publish } = await campusOn(server)
  await publish()
  const phone = await openApp(coordinator, '/coordinator', { viewport: PHONE })
  await phone.getByRole('tab', { name: 'More' }).click()
  await button(phone, 'Events').click()
  // A Back that the page holds never ends in a navigation, which goBack would wait for.
  const pressBack = () => void phone.goBack().catch(() => undefined)

  await card(phone, 'Language café').click()
  await expect(phone.getByText('Nobody is registered.')).toBeVisible()
  pressBack()
  await button(phone, 'New event').click()
  await field(phone, 'Title').fill('Film club')
  pressBack()
  await button(phone, 'Keep editing').click()

  await phone.reload()
  await button(phone, 'New event').click()
  await expect(field(phone, 'Title')).toHaveValue('Film club')
  await phone.keyboard.press('Escape')
  await button(phone, 'Discard').click()
  await button(phone, 'New event').click()
  await expect(field(phone, 'Title')).toHaveValue('')
})
