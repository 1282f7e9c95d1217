import { Refusal } from '@tandem/domain/common/refusal'
import { ifTaken } from '../../lib/database/errors'
import { hashPassword } from '../../lib/secrets'
import { UserRow } from '../../models/user'
import { eraseAccount } from './erase'
import { replacePassword } from './passwords'
import { nameColumns } from './users'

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
  const taken = () => new Refusal('conflict', `${fields.email} has an account already.`)
  return (await UserRow.create(row).catch(ifTaken(taken))).id
}

async function findCoordinator(email: string): Promise<UserRow> {
  const coordinator = await UserRow.findOne({ where: { email, role: 'coordinator' } })
  if (!coordinator) throw new Refusal('not_found', `There is no coordinator ${email}.`)
  return coordinator
}

export async function resetCoordinator(email: string, password: string): Promise<void> {
  await replacePassword((await findCoordinator(email)).id, await hashPassword(password))
}

export async function removeCoordinator(email: string): Promise<void> {
  await eraseAccount((await findCoordinator(email)).id)
}

export async function hasAnyCoordinator(): Promise<boolean> {
  return (await UserRow.findOne({ where: { role: 'coordinator', status: 'active' } })) !== null
}
