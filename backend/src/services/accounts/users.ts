import type { Account } from '@tandem/domain/accounts/account'
import { toInstant } from '../../lib/time'
import { UserRow } from '../../models/user'
import { loadProfiles } from '../profiles/profiles'
import { findUniversity, foldName } from '../universities/universities'

export const nameColumns = (displayName: string) => ({ displayName, foldedName: foldName(displayName) })

/**
 * Every change to a learner's status, languages, tandems or blocks takes this lock first, inside its transaction,
 * so that none of them acts on what another has just outdated.
 */
export function lockUsers(ids: string[]): Promise<UserRow[]> {
  return UserRow.findAll({ where: { id: ids }, order: ['id'], lock: true })
}

export async function coordinatorIdsOf(universityId: string): Promise<string[]> {
  const where = { universityId, role: 'coordinator', status: 'active' } as const
  return (await UserRow.findAll({ where, attributes: ['id'], raw: true })).map(({ id }) => id)
}

export function toAccountFields({ id, status, statusReason, displayName, email, createdAt }: UserRow) {
  return { id, status, statusReason, displayName, email: email ?? '', createdAt: toInstant(createdAt) }
}

export async function getAccount(userId: string): Promise<Account> {
  const user = await UserRow.findByPk(userId, { rejectOnEmpty: true })
  return {
    ...toAccountFields(user),
    role: user.role,
    university: await findUniversity(user.universityId),
    profile: (await loadProfiles([userId])).get(userId) ?? null,
  }
}
