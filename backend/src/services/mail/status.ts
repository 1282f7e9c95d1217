import { DAY_MS } from '@tandem/domain/common/values'
import type { MailStatus } from '@tandem/domain/mail/contract'
import { Op } from 'sequelize'
import type { Actor } from '../../lib/actor'
import { select } from '../../lib/database/sql'
import { announceChange, coordinatorsRoom } from '../../lib/live'
import { log } from '../../lib/log'
import { isMailOn } from '../../lib/mail/transport'
import { toInstant } from '../../lib/time'
import { loadMailState, MailRefusalRow, QueuedMailRow } from '../../models/mail'
import { allUniversities } from '../universities/universities'

const REFUSAL_SHOWN_MS = 3 * DAY_MS
const NAMES_SHOWN = 3

export function announceMailStatus(universities: { id: string }[]): void {
  announceChange(
    universities.map(({ id }) => coordinatorsRoom(id)),
    'mail',
  )
}

/** Call this before the server takes requests. Nothing is mailed about what happened while mail was off. */
export async function noteWhetherMailIsOn(): Promise<void> {
  const state = await loadMailState()
  await state.update({ switchedOnAt: isMailOn() ? (state.switchedOnAt ?? Date.now()) : null })
}

/** Gives since when. */
export async function noteMailServerAway(): Promise<number> {
  const state = await loadMailState()
  await state.update({ failingSince: state.failingSince ?? Date.now() })
  announceMailStatus(await allUniversities())
  return state.failingSince!
}

export async function noteMailServerBack(): Promise<void> {
  const state = await loadMailState()
  if (state.failingSince === null) return
  await state.update({ failingSince: null })
  log.info('the mail server is back')
  announceMailStatus(await allUniversities())
}

export async function getMailStatus({ universityId }: Actor): Promise<MailStatus> {
  if (!isMailOn()) return { failingSince: null, waiting: 0, refused: { count: 0, names: [] } }
  // CROSS makes SQLite start from these tables, which are mostly empty, and not from the university's users.
  const ofUniversity = 'CROSS JOIN users ON users.id = userId WHERE universityId = :universityId'
  const [queue] = await select<{ waiting: number; deferredSince: number | null }>(
    `SELECT COUNT(*) AS waiting, MIN(CASE WHEN deferrals > 0 THEN queuedMails.createdAt END) AS deferredSince
     FROM queuedMails ${ofUniversity}`,
    { universityId },
  )
  const refused = await select<{ displayName: string }>(
    `SELECT displayName FROM mailRefusals ${ofUniversity} ORDER BY refusedAt DESC`,
    { universityId },
  )
  // With an empty queue nothing is tried, so nobody knows whether the mail server is still away.
  const awaySince = (await QueuedMailRow.findOne()) && (await loadMailState()).failingSince
  return {
    failingSince: toInstant(awaySince ?? queue!.deferredSince),
    waiting: queue!.waiting,
    refused: { count: refused.length, names: refused.slice(0, NAMES_SHOWN).map(({ displayName }) => displayName) },
  }
}

export async function deleteExpiredMail(): Promise<void> {
  const count = await QueuedMailRow.destroy({ where: { expiresAt: { [Op.lte]: Date.now() } } })
  if (count > 0) log.warn('gave up on mails', { count })
  await MailRefusalRow.destroy({ where: { refusedAt: { [Op.lt]: Date.now() - REFUSAL_SHOWN_MS } } })
}
