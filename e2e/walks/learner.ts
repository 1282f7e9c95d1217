import { bubbles, openActions } from '../chat/screen'
import { holdWithMouse } from '../notebook/screen'
import { expect } from '../helpers/fixtures'
import { enrol, FRENCH, makePeople } from '../helpers/learner-world'
import { button } from '../helpers/locators'
import { storeSession } from '../helpers/session'
import { addLanguage, enterAccount, nextStep } from '../helpers/sign-up'

function toursOf(page, judge) {
  /** Judges the screen, once it shows `text`. */
  async function check(screen: string, text: string | RegExp) {
    await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible()
    await judge(screen)
  }
  async function visit(path: string, text: string | RegExp) {
    await page.goto(path)
    await check(path, text)
  }
  async function press(name: string | RegExp, text: string | RegExp) {
    await button(page, name).first().click()
    await check(`after ${name}`, text)
  }
  const close = () => button(page, 'Close').click()

  async function signedOut({ university }) {
    await visit('/sign-in', 'Forgot your password?')
    await visit('/reset-password', 'one-time code')
    await visit('/welcome', university.name)
    await enterAccount(page, university, { name: 'Eve', email: 'eve@elsewhere.example' })
    await check('sign-up, refused', 'Step 1 of 5')
    await page.getByLabel('University e-mail').fill(`eve@${university.emailDomains[0]}`)
    await nextStep(page)
    await press('I speak natively: Add a language', 'Arabic')
    await close()
    await addLanguage(page, 'I speak natively', 'English')
    await addLanguage(page, 'I want to learn', 'French')
    await check('sign-up, languages', 'Step 2 of 5')
    await nextStep(page)
    for (const name of ['Speaking', 'Music']) await page.getByRole('checkbox', { name }).click()
    await check('sign-up, goals', 'Step 3 of 5')
    await nextStep(page)
    await page.getByRole('checkbox', { name: 'Monday evening', exact: true }).click()
    await check('sign-up, free time', 'Step 4 of 5')
    await press('Continue', 'Step 5 of 5')
  }

  async function applicant({ ana }) {
    await check('awaiting a match', 'Pending approval')
    await visit('/support', 'How can we help?')
    await visit('/preferences', 'Goals and interests')
    await visit('/level/fr', 'Take the placement test')
    await press('Take the placement test', 'Question 1 of 20')
    let { attempt } = await ana.api.getPlacement({ language: 'fr' })
    while (attempt.question) {
      const answer = { attemptId: attempt.id, number: attempt.question.number, choice: 0 }
      attempt = await ana.api.answerPlacement({ language: 'fr', ...answer })
    }
    await visit('/placement/fr', /of 20 right/)
  }

  async function talking({ tandem, bensDevice }) {
    await visit('/', 'Next event')
    await visit('/notifications', 'You are matched')
    await visit('/chat', FRENCH)
    await visit(`/partner/${tandem.id}`, 'You called')
    await visit(`/chat/${tandem.id}`, 'Aller takes être.')
    await bubbles(page).last().scrollIntoViewIfNeeded()
    await holdWithMouse(page, 'Germain')
    await check('a held word', 'Save in')
    await close()
    await openActions(page, 'Hier je suis allée au marché de')
    await check('message actions', 'Report this message')
    await press('Correct', 'How you would say it')
    await close()
    await bensDevice.ring(tandem)
    await check('an incoming call', 'is calling you')
    await press('Accept', 'No picture or sound is carried')
    await press('Hang up', /Call (lasted|ended)/)
    await visit('/support', '图书馆')
    await press('What your coordinator sees', 'Joined')
    await visit(`/report/${tandem.id}`, 'What happened?')
    await press('Attach messages', FRENCH)
    await close()
    await page.getByRole('radio', { name: /No-show/ }).click()
    await page.getByLabel('What happened?').fill('We had agreed on Tuesday.')
    await press('Send report', 'Your report has been sent')
    await visit('/reports', 'Escalated')
  }

  async function studying({ sheet, event, list, entry }) {
    await visit('/learn', 'Between conversations')
    await visit('/sheets', 'My sheets')
    await visit(`/sheets/${sheet.id}`, 'Avant de commencer')
    await visit('/sheets/new', 'Instructions')
    await visit('/vocabulary', '2 words')
    await press('New list', 'List name')
    await visit(`/vocabulary/${list.id}`, 'tomorrow')
    await press('Add a word', 'Word or phrase')
    await visit('/journal', 'Avant de commencer')
    await visit(`/journal/${entry.id}`, 'Avant de commencer')
    await visit('/journal/write', 'How did it go?')
    await visit('/events', 'Room 12')
    await visit(`/events/${event.id}`, 'Organised by')
  }

  async function account() {
    await visit('/me', 'Sign out')
    await visit('/settings', 'Notify me of')
    await press(/^Change password/, 'Current password')
    await close()
    await press(/^End tandem with/, 'Only coordinators see this.')
    await close()
    await press(/^Delete account/, 'Your password')
    await visit('/nowhere', 'There is nothing here')
  }

  return { signedOut, applicant, talking, studying, account }
}

/** Goes through every screen of a visitor and a learner. `judgeOf(page)` gives what to do on each. */
export async function walkAsLearner({ server, openApp }, judgeOf) {
  const people = await makePeople(server)
  const page = await openApp(undefined, '/', { permissions: ['camera', 'microphone'] })
  const tours = toursOf(page, await judgeOf(page))
  await tours.signedOut(people)
  await storeSession(page, people.ana)
  await tours.applicant(people)
  const world = await enrol(server, people)
  await tours.talking(world)
  await tours.studying(world)
  await tours.account()
}
