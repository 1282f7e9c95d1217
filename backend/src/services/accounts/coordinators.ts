import { Refusal } from '@tandem/domain/common/refusal'
import { ifTaken } from '../../lib/database/errors'
import { select } from '../../lib/database/sql'
import { hashPassword } from '../../lib/secrets'
import { UserRow } from '../../models/user'
import { nameColumns } from '../users/users'
import { replacePassword } from './passwords'

interface NewCoordinator {
  universityId: string
  email: string
  displayName: string
}

export async function addCoordinator(
  { displayName, ...fields }: NewCoordinator,
  passwordHash: string,
): Promise<string> {
  const row = { ...fields, ...nameColumns(displayName), passwordHash, role: 'coordinator', status: 'active' } as const
  const taken = () => Refusal.inWords('conflict', `${fields.email} has an account already.`)
  return (await UserRow.create(row).catch(ifTaken(taken))).id
}

export async function findCoordinator(email: string): Promise<UserRow> {
  const coordinator = await UserRow.findOne({ where: { email, role: 'coordinator' } })
  if (!coordinator) throw Refusal.inWords('not_found', `There is no coordinator ${email}.`)
  return coordinator
}

export async function resetCoordinator(email: string, password: string): Promise<void> {
  await replacePassword((await findCoordinator(email)).id, await hashPassword(password))
}

export const allCoordinators = () =>
  select<NewCoordinator & { universityName: string }>(
    `SELECT email, displayName, universityId, name AS universityName
     FROM universities JOIN users ON users.universityId = universities.id
     WHERE role = 'coordinator' AND status = 'active' ORDER BY universities.foldedName, users.foldedName`,
  )

export async function hasAnyCoordinator(): Promise<boolean> {
  return (await UserRow.findOne({ where: { role: 'coordinator', status: 'active' } })) !== null
}
