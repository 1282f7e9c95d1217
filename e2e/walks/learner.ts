import { makePhoto } from '../../backend/test/helpers/media'
import { bubbles, openActions } from '../chat/screen'
import { addMeetingsAndMedia, enrol, FRENCH, makePeople } from '../helpers/learner-world'
import { button } from '../helpers/locators'
import { addLanguage, enterAccount } from '../helpers/sign-up'
import { holdWithMouse } from '../notebook/screen'
import { ESCAPE, walk, type Tour } from './walk'

const CHAT_MENU = 'Add to the chat'

async function answerAllQuestions(learner) {
  let { attempt } = await learner.api.getPlacement({ language: 'fr' })
  while (attempt.question) {
    const answer = { attemptId: attempt.id, number: attempt.question.number, choice: 0 }
    attempt = await learner.api.answerPlacement({ language: 'fr', ...answer })
  }
}

async function choosePhoto(page) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Choose a photo').click()])
  await chooser.setFiles({ name: 'menu.jpg', mimeType: 'image/jpeg', buffer: await makePhoto() })
}

// prettier-ignore
const visiting = (page, { university }): Tour[] => [
  ['/sign-in', 'Forgot your password?'],
  ['/nowhere', 'There is nothing here'],
  ['/reset-password', 'one-time code'],
  ['/welcome', university.name,
    [() => enterAccount(page, university, { name: 'Eve', email: 'eve@elsewhere.example' }), 'Step 1 of 5'],
    [() => page.getByLabel('University e-mail').fill(`eve@${university.emailDomains[0]}`)], ['Continue'],
    ['I speak natively: Add a language', 'Arabic'], ['Close'],
    [() => addLanguage(page, 'I speak natively', 'English')],
    [() => addLanguage(page, 'I want to learn', 'French'), 'Step 2 of 5'],
    ['Continue'], [/Speaking/], [/Music/, 'Step 3 of 5'],
    ['Continue'], ['Monday evening', 'Step 4 of 5'],
    ['Continue', 'Step 5 of 5']],
]

// prettier-ignore
const applying = (page, { ana }): Tour[] => [
  ['/', 'Pending approval', [/^Support/, 'How can we help?']],
  ['/preferences', 'Goals and interests'],
  ['/level/fr', 'Take the placement test', ['Take the placement test', 'Question 1 of 20'],
    [() => answerAllQuestions(ana)]],
  ['/placement/fr', /of 20 right/],
  ['/email', 'You sign in with this address', ['Change address', 'New address']],
]

// prettier-ignore
const talking = (page, { tandem, ben, bensDevice }): Tour[] => [
  ['/', 'Next event', [/^My own partner/, 'Give a code'], ['Make a code', 'Works until'], ['Close'], [/^Chat/, FRENCH]],
  [`/partner/${tandem.id}`, 'You called'],
  [`/chat/${tandem.id}`, 'Aller takes être.',
    [() => bubbles(page).last().scrollIntoViewIfNeeded()], [() => holdWithMouse(page, 'Germain'), 'Save in'], ['Close'],
    [() => openActions(page, 'Hier je suis allée au marché de'), 'Report this message'],
    ['Correct', 'How you would say it'], ['Close'],
    [() => bensDevice.ring(tandem), 'is calling you'], ['Accept', 'No picture or sound is carried'],
    ['Hang up', /Call (lasted|ended)/]],
  [`/chat/${tandem.id}`, undefined, [CHAT_MENU, 'Search this chat'],
    ['Search this chat'], [() => page.getByLabel('Words to find').fill('Hier'), 'Search this chat'], ['Close'],
    [CHAT_MENU], ['Send an activity sheet', 'في السوق'], ['Close'],
    [CHAT_MENU], ['Propose a meeting', 'Send proposal'], ['Close'],
    [CHAT_MENU], ['Photo', 'Choose a photo'], [() => choosePhoto(page), 'Caption (optional)']],
  [`/chat/${tandem.id}`, undefined, [() => addMeetingsAndMedia(ben, tandem)], [() => page.reload(), 'Add to calendar'],
    [CHAT_MENU], ['Meetings and hours', 'Calls with picture or sound count'], ['Close'],
    ['Open the photo', 'La carte'], [ESCAPE],
    [CHAT_MENU], ['Voice note', /^(?!0:0[01])\d:\d\d \/ 3:00/], ['Stop recording'],
    [() => button(page, 'Play the voice note').nth(1).waitFor(), 'La carte']],
]

// prettier-ignore
const askingForHelp = (page, { tandem }): Tour[] => [
  ['/notifications', 'You are matched'],
  ['/support', '图书馆', ['What your coordinator sees', 'Joined'], ['Close'],
    ['This is urgent', 'Your coordinators have been alerted']],
  [`/report/${tandem.id}`, 'What happened?', ['Attach messages', FRENCH], ['Close'],
    [() => page.getByRole('radio', { name: /No-show/ }).click()],
    [() => page.getByLabel('What happened?').fill('We had agreed on Tuesday.')],
    ['Send report', 'Your report has been sent']],
  ['/reports', 'Escalated'],
  ['/me', 'Sign out'],
  ['/settings', 'A tandem starts or ends', [/^App language/, 'Español'], ['Close'],
    [/^Change password/, 'Current password'], ['Close'],
    [/^End tandem with/, 'Only coordinators see this.'], ['Close'],
    [/^Delete account/, 'Your password']],
]

const studying = (page, { sheet, event, list, entry }): Tour[] => [
  ['/learn', 'Between conversations'],
  ['/sheets', 'My sheets'],
  [`/sheets/${sheet.id}`, 'Avant de commencer'],
  ['/sheets/new', 'Instructions'],
  ['/vocabulary', '2 words', ['New list', 'List name']],
  [`/vocabulary/${list.id}`, 'tomorrow', ['Add a word', 'Word or phrase']],
  ['/journal', 'Avant de commencer'],
  [`/journal/${entry.id}`, 'Avant de commencer'],
  ['/journal/write', 'How did it go?'],
  ['/events', 'Room 12'],
  [`/events/${event.id}`, 'Organised by'],
]

/** Together, every screen of a visitor and a learner. */
export const learnerWalks = [
  { name: 'signing up', toursOf: visiting, as: 'visitor' },
  { name: 'applying', toursOf: applying, as: 'applicant' },
  { name: 'talking to a partner', toursOf: talking, as: 'learner' },
  { name: 'help and settings', toursOf: askingForHelp, as: 'learner' },
  { name: 'studying', toursOf: studying, as: 'learner' },
]

export async function walkAsLearner({ server, openApp }, { toursOf, as }, judgeOf) {
  const people = await makePeople(server)
  // Otherwise the device sends its own language, which could cross a judge's change.
  await people.ana.api.setLocale({ locale: 'en' })
  const world = as === 'learner' ? await enrol(server, people) : {}
  const device = { permissions: ['camera', 'microphone'] }
  // The judge must be there before the app asks for anything.
  const page = await openApp(as === 'visitor' ? undefined : people.ana, 'about:blank', device)
  await walk(page, toursOf(page, { ...people, ...world }), await judgeOf(page))
}
