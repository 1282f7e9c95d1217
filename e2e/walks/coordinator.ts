import { DEMO_PASSWORD, emailOf } from '../../backend/src/demo/network/universities'
import { scratchInstallation } from '../../backend/test/helpers/database'
import { spawnServer } from '../../backend/test/helpers/process'
import { DESKTOP, expect, PHONE, test as base } from '../helpers/fixtures'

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

const ESCAPE = 'Escape'
type Step = [press: RegExp | typeof ESCAPE, shows?: string | RegExp]

/** Each section: what it shows when opened, then what to press and what that shows. */
// prettier-ignore
const tours: [path: string, shows: string, ...steps: Step[]][] = [
  ['', 'Dylan Price: Harassment'],
  ['/notifications', 'has filed a report'],
  ['/learners?status=pending', 'Amara Nwosu',
    [/^Select Amara/, '1 selected'], [/^Amara/, 'Availability'], [/^Reject$/, 'The learner will read this']],
  ['/matching', 'Ethan Cole', [/^Ethan Cole/, 'Why this pair'], [/^Find another partner/, 'Candidates, best first'],
    [/^Mathis/, 'Start this tandem']],
  ['/matching?tab=unmatched', 'Isla MacLeod', [/^Tandems/, 'Longest silent first'],
    [/^End the tandem of/, 'Only coordinators see it'], [ESCAPE], [/^Languages/, 'Supply and demand']],
  ['/support?filter=attention', 'Gone quiet', [/^Waiting|Waiting$/, 'Hannah Brooks'], [/^Hannah/, 'Suggested replies'],
    [/^Advice/, 'Nothing is sent by itself'], [ESCAPE], [/^Attach a sheet/, 'The dish that went wrong'], [ESCAPE],
    [/^Follow up/, 'Another day'], [ESCAPE], [/Hand over$/, 'Daniel'], [ESCAPE], [/^Note/, 'Advice'],
    [/^Saved replies/, 'Exam break'], [/^New saved reply/, 'Insert a placeholder']],
  ['/reports', 'By Ben Carter', [/^Dylan/, 'Started the review'], [/^Resolve$/, 'It closes for your university']],
  ['/events', 'Old town walk', [/Language café/, 'Maya Okafor'], [/^Edit$/, 'Number of places'], [ESCAPE],
    [/^Cancel event/, 'cannot be undone']],
  ['/sheets', 'Draw my street', [/^Draw my street/, 'You need paper'], [/^Reject$/, 'The author reads this']],
]

/** Goes through every screen of a coordinator in the demo, and calls `judge` on each. */
export async function walkAsCoordinator(page, judge) {
  async function check(shows: string | RegExp, options = {}) {
    const isShown = () => expect(page.getByText(shows).filter({ visible: true }).first()).toBeVisible()
    await isShown()
    await judge(String(shows), { isShown, ...options })
  }
  function press(name: RegExp) {
    const [button, tab, box] = (['button', 'tab', 'checkbox'] as const).map((role) => page.getByRole(role, { name }))
    return button.or(tab).or(box).last().click()
  }

  await page.setViewportSize(DESKTOP)
  await page.goto('/sign-in')
  await page.getByLabel('E-mail').fill(emailOf('helen', 'harrowmere'))
  await page.getByLabel('Password', { exact: true }).fill(DEMO_PASSWORD)
  await press(/^Sign in$/)
  await page.waitForURL('/coordinator')

  for (const [path, opening, ...steps] of tours) {
    await page.goto(`/coordinator${path}`)
    await check(opening)
    for (const [name, shows] of steps) {
      await (name === ESCAPE ? page.keyboard.press(name) : press(name))
      if (shows) await check(shows)
    }
  }

  await page.setViewportSize(PHONE)
  await page.goto('/coordinator/support')
  await press(/^Hannah/)
  await press(/^Context/)
  await check('About Hannah Brooks', { isPhoneOnly: true })
  await page.keyboard.press(ESCAPE)
  await press(/^More/)
  await check('Sign out', { isPhoneOnly: true })
  await press(/^Change password/)
  await check('Current password', { isPhoneOnly: true })
}
