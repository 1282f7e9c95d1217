import AxeBuilder from '@axe-core/playwright'
import { expect, type Page } from '@playwright/test'

/** Text that is still fading in would be judged at less than its contrast. */
const hasStoppedMoving = () =>
  document
    .getAnimations()
    .every((animation) => animation.playState !== 'running' || animation.effect?.getTiming().iterations === Infinity)

/** Fails on what axe calls serious or critical, but lets the test go on, so that one run lists every screen at fault. */
export async function expectAccessible(page: Page, screen: string) {
  await page.waitForFunction(hasStoppedMoving)
  // The app has no frames, so axe need not open a second page to merge their results.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze()
  const faults = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`))
  expect.soft(faults, screen).toEqual([])
}
