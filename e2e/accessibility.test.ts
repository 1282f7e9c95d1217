import { expectAccessible } from './helpers/axe'
import { DESKTOP, PHONE, test } from './helpers/fixtures'
import { demoTest, walkAsCoordinator } from './walks/coordinator'
import { walkAsLearner } from './walks/learner'
import { atSize } from './walks/looks'

/** Judges a screen in light at one size, and in dark at the other. */
const axeIn =
  (page, sizes) =>
  async (screen, { isShown, isPhoneOnly } = {}) => {
    for (const [colorScheme, viewport] of Object.entries(sizes)) {
      if (isPhoneOnly && viewport !== PHONE) continue
      await page.emulateMedia({ colorScheme })
      await atSize(page, viewport, async () => {
        await isShown?.()
        await expectAccessible(page, `${screen}, ${colorScheme}`)
      })
    }
  }

// About a hundred passes of axe each, which a busy machine makes several times slower.
test.describe.configure({ timeout: 600_000 })

test('axe finds nothing serious on any screen of a visitor or a learner', ({ server, openApp }) =>
  walkAsLearner({ server, openApp }, (page) => axeIn(page, { light: PHONE, dark: DESKTOP })))

demoTest("axe finds nothing serious on a coordinator's screens", ({ page }) =>
  walkAsCoordinator(page, axeIn(page, { light: DESKTOP, dark: PHONE })),
)
