import { findAxeFaults } from './helpers/axe'
import { DESKTOP, PHONE } from './helpers/fixtures'
import { test } from './helpers/mail'
import { coordinatorWalks, demoTest, walkAsCoordinator } from './walks/coordinator'
import { learnerWalks, walkAsLearner } from './walks/learner'
import { atSize } from './walks/looks'

/** Judges a screen in light at one size, and in dark at the other. */
const axeIn =
  (sizes) =>
  (page) =>
  async ({ isShown }) => {
    const faults = []
    for (const [colorScheme, viewport] of Object.entries(sizes)) {
      await page.emulateMedia({ colorScheme })
      const found = await atSize(page, viewport, () => isShown().then(() => findAxeFaults(page)))
      faults.push(...found.map((fault) => `in ${colorScheme}, ${fault}`))
    }
    return faults
  }

// Up to fifty passes of axe each, which a busy machine makes several times slower.
test.describe.configure({ timeout: 600_000 })
// Saving the app for offline use would only cost time here.
test.use({ serviceWorkers: 'block' })

for (const walk of learnerWalks) {
  test(`axe finds nothing serious: ${walk.name}`, ({ server, openApp }) =>
    walkAsLearner({ server, openApp }, walk, axeIn({ light: PHONE, dark: DESKTOP })))
}

for (const walk of coordinatorWalks) {
  demoTest(`axe finds nothing serious: ${walk.name}`, ({ page }) =>
    walkAsCoordinator(page, walk, axeIn({ light: walk.viewport, dark: PHONE })),
  )
}
