import type { MailCategory } from '@tandem/domain/mail/contract'
import { transaction } from '../../lib/database/transaction'
import { seal, unseal } from '../../lib/sealing'
import { loadMailState } from '../../models/mail'
import { UserRow } from '../../models/user'
import { refuseIfDeleted } from '../users/owned-rows'
import { setMailWanted } from './choices'

/** Below /api, which the web app's offline copy leaves to the server. */
export const UNSUBSCRIBE_PATH = '/api/unsubscribe'

const TOKEN = /^[\w-]{64,400}$/

/** Its token can switch these categories off for this user, and do nothing else. Logs leave a query out. */
export async function unsubscribePath(userId: string, categories: MailCategory[]): Promise<string> {
  const sealed = seal([userId, ...categories].join(' '), (await loadMailState()).secret)
  return `${UNSUBSCRIBE_PATH}?token=${Buffer.from(sealed, 'base64').toString('base64url')}`
}

export interface Subscription {
  reader: UserRow
  categories: MailCategory[]
}

/** Gives nothing for a damaged token, or that of a deleted account. */
export async function findSubscription(token: unknown): Promise<Subscription | undefined> {
  if (typeof token !== 'string' || !TOKEN.test(token)) return undefined
  const [userId, ...categories] = unseal(token, (await loadMailState()).secret)?.split(' ') ?? []
  const reader = userId && (await UserRow.findByPk(userId))
  return reader && reader.status !== 'deleted' ? { reader, categories: categories as MailCategory[] } : undefined
}

export function unsubscribe({ reader, categories }: Subscription): Promise<void> {
  return transaction(async () => {
    await setMailWanted(reader.id, categories, false)
    await refuseIfDeleted(reader.id)
  })
}
