import { randomBytes } from 'node:crypto'
import type { Account, SignedIn } from '@tandem/domain/accounts/account'
import { DAY_MS } from '@tandem/domain/common/values'
import { Op } from 'sequelize'
import type { Actor } from '../../lib/actor'
import { inBatches } from '../../lib/collections'
import { select } from '../../lib/database/sql'
import { dropSockets, sessionRoom } from '../../lib/live'
import { isMailOn } from '../../lib/mail/transport'
import { digest } from '../../lib/secrets'
import { SessionRow, UserRow } from '../../models/user'
import { loadProfiles } from '../profiles/profiles'
import { requireUniversity } from '../universities/universities'
import { noteVisit } from '../users/last-seen'
import { toAccountFields } from '../users/users'
import { rememberDevice } from './known-devices'

/** A session ends this long after its last use. */
const IDLE_LIFETIME_MS = 90 * DAY_MS

export async function startSession(userId: string, deviceKey?: string): Promise<SignedIn> {
  if (deviceKey) await rememberDevice(userId, deviceKey)
  const token = randomBytes(32).toString('base64url')
  await SessionRow.create({ id: digest(token), userId, expiresAt: Date.now() + IDLE_LIFETIME_MS })
  return { token, account: await getAccount(userId) }
}

/** The users of these sessions, without expired sessions and deleted accounts. */
export async function actorsOfSessions(sessionIds: string[]) {
  const sql = `SELECT users.id, role, status, universityId, displayName, lastSeenAt, sessions.id AS sessionId, expiresAt
    FROM sessions JOIN users ON users.id = sessions.userId WHERE sessions.id IN (:ids)`
  const batches = await inBatches(sessionIds, 500, (ids) =>
    select<Actor & { expiresAt: number; lastSeenAt: number }>(sql, { ids }),
  )
  return batches.flat().filter(({ status, expiresAt }) => status !== 'deleted' && expiresAt > Date.now())
}

export async function authenticate(token: unknown): Promise<Actor | undefined> {
  if (typeof token !== 'string') return undefined
  const [actor] = await actorsOfSessions([digest(token)])
  if (actor) noteVisit(actor)
  const expiresAt = Date.now() + IDLE_LIFETIME_MS
  // Renewed at most once a week, so that reading does not write.
  if (actor && expiresAt - actor.expiresAt > 7 * DAY_MS) {
    await SessionRow.update({ expiresAt }, { where: { id: actor.sessionId } })
  }
  return actor
}

async function endSessions(ids: string[]): Promise<void> {
  await SessionRow.destroy({ where: { id: ids } })
  dropSockets(ids.map(sessionRoom))
}

export const signOut = (actor: Actor) => endSessions([actor.sessionId])

export async function signOutEverywhere(userId: string, exceptSessionId?: string): Promise<void> {
  const sessions = await SessionRow.findAll({ where: { userId } })
  await endSessions(sessions.map(({ id }) => id).filter((id) => id !== exceptSessionId))
}

export async function deleteExpiredSessions(): Promise<void> {
  await SessionRow.destroy({ where: { expiresAt: { [Op.lt]: Date.now() } } })
}

export async function getAccount(userId: string): Promise<Account> {
  const user = await UserRow.findByPk(userId, { rejectOnEmpty: true })
  return {
    ...toAccountFields(user),
    role: user.role,
    preferredName: user.preferredName,
    locale: user.locale,
    pendingEmail: isMailOn() ? user.pendingEmail : null,
    university: await requireUniversity(user.universityId),
    profile: (await loadProfiles([userId])).get(userId) ?? null,
  }
}
