import type { Reason } from '@tandem/domain/common/faults'
import { Refusal } from '@tandem/domain/common/refusal'
import { byId } from '../../lib/collections'
import { foldName, select } from '../../lib/database/sql'
import { holdUsers } from '../../lib/database/transaction'
import { toInstant } from '../../lib/time'
import { UserRow } from '../../models/user'
import { isEmailUnconfirmed } from './email-confirmation'

export const nameColumns = (displayName: string) => ({ displayName, foldedName: foldName(displayName) })

/**
 * Every change to a learner's status, languages, tandems or blocks takes this lock first, inside its transaction,
 * so that none of them acts on what another has just outdated.
 */
export async function lockUsers(ids: string[]): Promise<UserRow[]> {
  await holdUsers(ids, 'exclusive')
  return UserRow.findAll({ where: { id: ids }, order: ['id'] })
}

export async function lockUserWithEmail(email: string): Promise<UserRow | undefined> {
  const found = await UserRow.findOne({ where: { email }, attributes: ['id'] })
  return found ? (await lockUsers([found.id])).find((user) => user.email === email) : undefined
}

/** For a write that must not follow a suspension or a deletion which has come since the request was admitted. */
export async function lockActiveLearner(id: string, reason: Reason): Promise<void> {
  const [user] = await lockUsers([id])
  if (user?.status !== 'active') throw new Refusal('forbidden', reason)
}

interface Named {
  id: string
  displayName: string
  universityId: string
  universityName: string
}

/** By user id. It holds no e-mail, so another university may see it. */
export async function loadNames(ids: string[]): Promise<Map<string, Named>> {
  if (ids.length === 0) return new Map()
  const sql = `SELECT users.id, displayName, universityId, universities.name AS universityName
    FROM users JOIN universities ON universities.id = users.universityId WHERE users.id IN (:ids)`
  return byId(await select<Named>(sql, { ids }))
}

export async function coordinatorIdsOf(universityId: string): Promise<string[]> {
  const where = { universityId, role: 'coordinator', status: 'active' } as const
  return (await UserRow.findAll({ where, attributes: ['id'], raw: true })).map(({ id }) => id)
}

export function toAccountFields(user: UserRow) {
  const { id, status, statusReason, displayName, email, createdAt } = user
  const emailUnconfirmed = isEmailUnconfirmed(user)
  return {
    id,
    status,
    statusReason,
    displayName,
    email: email ?? '',
    createdAt: toInstant(createdAt),
    emailUnconfirmed,
  }
}
