import type { Locator, Page } from '@playwright/test'

type Name = string | RegExp

export const button = (within: Page | Locator, name: Name) => within.getByRole('button', { name, exact: true })
export const field = (within: Page | Locator, name: Name) => within.getByRole('textbox', { name, exact: true })

/** A question lies over the sheet that asked it. */
export const topSheet = (page: Page) => page.getByRole('dialog').last()
export const inSheet = (page: Page, name: Name) => button(topSheet(page), name)
