import { DEMO_PASSWORD, emailOf } from '../../backend/src/demo/network/universities'
import { scratchInstallation } from '../../backend/test/helpers/database'
import { spawnServer } from '../../backend/test/helpers/process'
import { DESKTOP, PHONE, test as base } from '../helpers/fixtures'
import { button, field } from '../helpers/locators'
import { ESCAPE, walk, type Tour } from './walk'

/** The demo has some of everything that a coordinator sees. */
export const demoTest = base.extend({
  // eslint-disable-next-line no-empty-pattern
  baseURL: async ({}, use) => {
    const installation = await scratchInstallation()
    const demo = await spawnServer(installation.environment, 'demo')
    await use(demo.url)
    await demo.stop('SIGKILL')
    await installation.remove()
  },
})

// prettier-ignore
const runningTheProgramme: Tour[] = [
  ['/coordinator', 'Dylan Price: Harassment', [/^E-mails/, 'A morning digest'], [ESCAPE],
    [/^Notifications/, 'has filed a report']],
  ['/coordinator/learners?status=pending', 'Amara Nwosu',
    [/^Select Amara/, '1 selected'], [/^Amara/, 'Availability'], ['Reject', 'The learner will read this']],
  ['/coordinator/matching', 'Ethan Cole', [/^Ethan Cole/, 'Why this pair'],
    [/^Find another partner/, 'Candidates, best first'], [/^Mathis/, 'Start this tandem']],
  ['/coordinator/matching?tab=unmatched', 'Isla MacLeod', [/^Tandems/, 'Longest silent first'],
    [/^End the tandem of/, 'Only coordinators see it'], [ESCAPE], [/^Languages/, 'Supply and demand']],
  ['/coordinator/reports', 'By Ben Carter', [/^Dylan/, 'Started the review'],
    ['Resolve', 'It closes for your university']],
  ['/coordinator/events', 'Old town walk', [/Language café/, 'Maya Okafor'], ['Edit', 'Number of places'], [ESCAPE],
    [/^Cancel event/, 'cannot be undone', { isQuestion: true }]],
  ['/coordinator/sheets', 'Draw my street', [/^Draw my street/, 'You need paper'], ['Reject', 'The author reads this']],
]

// prettier-ignore
const advising = (page): Tour[] => [
  ['/coordinator/support?filter=attention', 'Gone quiet', ['Write to all', 'Each gets it in their own'],
    [() => field(page, 'Message').fill('{{partner}}?')], ['Preview', 'left out']],
  ['/coordinator/support', 'Hannah Brooks', ['University facts', 'Drafts quote these'],
    [/^Emergency contact/, 'Give a number']],
  ['/coordinator/support', undefined, [/^Grace/, 'Clear the mark'], [/^Hannah/, 'Advice'],
    ['Advice', 'Nothing is sent by itself'], [ESCAPE], [/^Attach a sheet/, 'The dish that went wrong'], [ESCAPE],
    [/^Follow up/, 'Another day'], [ESCAPE], [/Hand over$/, 'Daniel'], [ESCAPE], [/^Note/, 'Advice'],
    ['Saved replies', 'Exam break'], ['New saved reply', 'Insert a placeholder']],
]

// prettier-ignore
const onAPhone: Tour[] = [
  ['/coordinator/support', undefined, [/^Hannah/], [/^Context/, 'About Hannah Brooks']],
  ['/coordinator', undefined, [/^More/, 'Sign out'], [/^Change password/, 'Current password']],
]

/** Together, every screen of a coordinator. */
export const coordinatorWalks = [
  { name: 'running the programme', toursOf: () => runningTheProgramme, viewport: DESKTOP },
  { name: 'advising learners', toursOf: advising, viewport: DESKTOP },
  { name: 'coordinating from a phone', toursOf: () => onAPhone, viewport: PHONE },
]

export async function walkAsCoordinator(page, { toursOf, viewport }, judgeOf) {
  const judge = await judgeOf(page)
  await page.setViewportSize(viewport)
  await page.goto('/sign-in')
  await page.getByLabel('E-mail').fill(emailOf('helen', 'harrowmere'))
  await page.getByLabel('Password', { exact: true }).fill(DEMO_PASSWORD)
  await button(page, 'Sign in').click()
  await page.waitForURL('/coordinator')
  await walk(page, toursOf(page), judge)
}
