import AxeBuilder from '@axe-core/playwright'
import type { Page } from '@playwright/test'

/** Text that is still fading in would be judged at less than its contrast. */
const hasStoppedMoving = () =>
  document
    .getAnimations()
    .every((animation) => animation.playState !== 'running' || animation.effect?.getTiming().iterations === Infinity)

/** What axe calls serious or critical. */
export async function findAxeFaults(page: Page) {
  await page.waitForFunction(hasStoppedMoving)
  // The app has no frames, so axe need not open a second page to merge their results.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze()
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`))
}
