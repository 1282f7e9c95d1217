import { randomUUID } from 'node:crypto'
import type { Page } from '@playwright/test'
import { asOf } from '../../backend/src/demo/network/clock'
import type { Actor } from '../../backend/src/lib/actor'
import { appendMessages } from '../../backend/src/services/conversations/append'
import { supportThreadRules } from '../../backend/src/services/support/messages'
import { expect } from './fixtures'

export const tab = (page: Page, name: string | RegExp) => page.getByRole('tab', { name, exact: true })
export const rows = (page: Page) => page.locator('[id^="inbox-row-"]')
export const row = (page: Page, name: string) => rows(page).filter({ hasText: name })
export const bubbles = (page: Page) => page.getByTestId('bubble')
export const replyField = (page: Page) => page.getByRole('textbox', { name: /^Reply to / })
export const noteField = (page: Page) => page.getByRole('textbox', { name: 'Private note' })
export const learnerField = (page: Page) => page.getByRole('textbox', { name: 'Write to your coordinator' })
export const contextOf = (page: Page, name: string) => page.getByRole('region', { name: `About ${name}` })

export const threadOf = (learner: { id: string }) => `/coordinator/support?learner=${learner.id}`

export async function send(field: ReturnType<typeof replyField>, text: string) {
  await field.fill(text)
  await field.press('Enter')
  await expect(field).toHaveValue('')
}

type Writer = { id: string; actor: Actor }

/** Stores a support message in the past. The server's sockets do not hear of it, so call it before opening the app. */
export function writeAt(time: number, from: Writer, body: string, learner: Writer = from) {
  const message = {
    rules: supportThreadRules,
    conversationId: learner.id,
    sender: from.actor,
    clientId: randomUUID(),
    body,
  } as const
  return asOf(time, () => appendMessages([message]))
}
