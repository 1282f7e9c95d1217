import { expect, test } from '@playwright/test'

type Name = string | RegExp
type Step = [action: Name | (() => Promise<unknown>), shows?: Name, traits?: { isQuestion: boolean }]

/** An address and what it shows, then what to press or do there and what that shows. */
export type Tour = [path: string, shows: Name | undefined, ...steps: Step[]]

export const ESCAPE = 'Escape'

function act(page, action: Step[0]) {
  if (typeof action === 'function') return action()
  if (action === ESCAPE) return page.keyboard.press(ESCAPE)
  const [button, tab, box] = ['button', 'tab', 'checkbox'].map((role) =>
    page.getByRole(role, { name: action, exact: true }),
  )
  // A dialog comes after the screen that it covers.
  return button.or(tab).or(box).last().click()
}

/**
 * Takes each tour and has `judge` list the faults of every screen on it. Fails at the end, with all of them: a tour
 * that loses its way is one more fault, and the next tour still starts.
 */
export async function walk(page, tours: Tour[], judge: (screen) => Promise<string[]>) {
  const faults = []
  for (const [path, opening, ...steps] of tours) {
    try {
      for (const [action, shows, traits] of [[() => page.goto(path), opening], ...steps] as Step[]) {
        await act(page, action)
        if (!shows) continue
        const isShown = () => expect(page.getByText(shows).filter({ visible: true }).first()).toBeVisible()
        await isShown()
        faults.push(...(await judge({ isShown, ...traits })).map((fault) => `${path}, at “${shows}”: ${fault}`))
      }
    } catch (error) {
      faults.push(`${path}: ${error.message}`)
      await page.screenshot({ path: test.info().outputPath(`lost-${faults.length}.png`) })
    }
  }
  expect(faults).toEqual([])
}
