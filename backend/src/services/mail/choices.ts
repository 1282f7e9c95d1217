import { mailCategoriesOf, type MailCategory, type MailChoices } from '@tandem/domain/mail/contract'
import type { Actor } from '../../lib/actor'
import { announceChange, userRoom } from '../../lib/live'
import { isMailOn } from '../../lib/mail/transport'
import { MutedMailCategoryRow } from '../../models/mail'
import { getNotificationChoices } from '../notifications/choices'

/** These mails are gathered from notifications, so without those there is nothing to switch on. */
const GATHERED: MailCategory[] = ['messages', 'calls', 'support']

export async function mutedCategoriesOf(userId: string): Promise<Set<MailCategory>> {
  const rows = await MutedMailCategoryRow.findAll({ where: { userId }, raw: true })
  return new Set(rows.map(({ category }) => category))
}

export async function getMailChoices({ id, role }: Actor): Promise<MailChoices> {
  if (!isMailOn()) return { choices: [] }
  const muted = await mutedCategoriesOf(id)
  const mutedInApp: string[] = (await getNotificationChoices(id)).muted
  const isOffered = (category: MailCategory) => !(GATHERED.includes(category) && mutedInApp.includes(category))
  const offered = mailCategoriesOf[role].filter(isOffered)
  return { choices: offered.map((category) => ({ category, wanted: !muted.has(category) })) }
}

export async function setMailWanted(userId: string, categories: MailCategory[], wanted: boolean): Promise<void> {
  const rows = categories.map((category) => ({ userId, category }))
  if (wanted) await MutedMailCategoryRow.destroy({ where: { userId, category: categories } })
  else await MutedMailCategoryRow.bulkCreate(rows, { ignoreDuplicates: true })
  announceChange([userRoom(userId)], 'mail')
}
