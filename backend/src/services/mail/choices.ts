import { mailCategoriesOf, type MailCategory, type MailChoices } from '@tandem/domain/mail/contract'
import type { Actor } from '../../lib/actor'
import { announceChange, userRoom } from '../../lib/live'
import { isMailOn } from '../../lib/mail/transport'
import { MutedMailCategoryRow } from '../../models/mail'

export async function mutedCategoriesOf(userId: string): Promise<Set<MailCategory>> {
  const rows = await MutedMailCategoryRow.findAll({ where: { userId }, raw: true })
  return new Set(rows.map(({ category }) => category))
}

export async function getMailChoices({ id, role }: Actor): Promise<MailChoices> {
  if (!isMailOn()) return { choices: [] }
  const muted = await mutedCategoriesOf(id)
  return { choices: mailCategoriesOf[role].map((category) => ({ category, wanted: !muted.has(category) })) }
}

export async function setMailWanted(userId: string, categories: MailCategory[], wanted: boolean): Promise<void> {
  const rows = categories.map((category) => ({ userId, category }))
  if (wanted) await MutedMailCategoryRow.destroy({ where: { userId, category: categories } })
  else await MutedMailCategoryRow.bulkCreate(rows, { ignoreDuplicates: true })
  announceChange([userRoom(userId)], 'mail')
}
