import { Refusal } from '@tandem/domain/common/refusal'
import { ifTaken } from '../../lib/database/errors'
import { select } from '../../lib/database/sql'
import { transaction } from '../../lib/database/transaction'
import { hashPassword } from '../../lib/secrets'
import { UserRow } from '../../models/user'
import { findUniversity } from '../universities/universities'
import { eraseAccount } from './erase'
import { replacePassword } from './passwords'
import { coordinatorIdsOf, lockUsers, nameColumns } from './users'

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

/** Says whether that was the university's last coordinator. */
export function removeCoordinator(email: string, { evenIfLast = false } = {}): Promise<{ wasLast: boolean }> {
  return transaction(async () => {
    const { id, universityId } = await findCoordinator(email)
    // Of two who are removed at once, the second must see that the first is gone.
    const colleagues = await lockUsers(await coordinatorIdsOf(universityId))
    const wasLast = !colleagues.some((colleague) => colleague.id !== id && colleague.status === 'active')
    if (wasLast && !evenIfLast) {
      const { name } = await findUniversity(universityId)
      throw new Refusal(
        'conflict',
        `${email} is the last coordinator of ${name}, so nobody would see its reports or support requests. ` +
          'Add another first, or repeat this with --even-if-last.',
      )
    }
    await eraseAccount(id)
    return { wasLast }
  })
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
