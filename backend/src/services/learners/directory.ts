import type { Page } from '@tandem/domain/common/paging'
import { Refusal } from '@tandem/domain/common/refusal'
import type { Learner, LearnerFilter } from '@tandem/domain/learners/contract'
import { literal, Op, type WhereOptions } from 'sequelize'
import type { Actor } from '../../lib/actor'
import { sequelize } from '../../lib/database/connection'
import { findPage, orderBy } from '../../lib/database/paging'
import { asFilterOnly, matchesSearch, select } from '../../lib/database/sql'
import { SeatRow } from '../../models/profile'
import { UserRow } from '../../models/user'
import { loadProfiles } from '../profiles/profiles'
import { toAccountFields } from '../users/users'
import { loadConductFlags } from './conduct-flags'

export const FEW_SEATS = 200

const learnersOf = ({ universityId }: Actor) => ({ universityId, role: 'learner', status: { [Op.ne]: 'deleted' } })

/** A coordinator acts on their own university's learners only; any other is refused as if there were none. */
export async function requireOwnLearners(coordinator: Actor, ids: string[]): Promise<UserRow[]> {
  // Asked for the university too, SQLite would go through all of its learners in place of looking up each id.
  const own = (await UserRow.findAll({ where: { id: ids } })).filter(
    ({ universityId, role }) => universityId === coordinator.universityId && role === 'learner',
  )
  // An account that was deleted meanwhile holds up none of the others.
  const learners = own.filter(({ status }) => status !== 'deleted')
  if (own.length < new Set(ids).size || learners.length === 0)
    throw new Refusal('not_found', 'refusals.accounts.learnerNotFound')
  return learners
}

export async function requireOwnLearner(coordinator: Actor, id: string): Promise<UserRow> {
  const [learner] = await requireOwnLearners(coordinator, [id])
  return learner!
}

async function toLearners(users: UserRow[]): Promise<Learner[]> {
  const ids = users.map(({ id }) => id)
  const profiles = await loadProfiles(ids)
  const flagsOf = await loadConductFlags(ids)
  return users.flatMap((user) => {
    const profile = profiles.get(user.id)
    return profile ? [{ ...toAccountFields(user), profile, ...flagsOf(user.id) }] : []
  })
}

export async function getLearner(coordinator: Actor, id: string): Promise<Learner> {
  const [learner] = await toLearners([await requireOwnLearner(coordinator, id)])
  return learner!
}

/** Few seats are looked up and sorted. With many, reading the learners in order fills a page sooner. */
async function learnersWithSeat(coordinator: Actor, { language, unmatched }: LearnerFilter): Promise<WhereOptions> {
  const inLanguage = language ? `AND language = ${sequelize.escape(language)}` : ''
  const open = unmatched ? 'AND waitingSince IS NOT NULL' : ''
  const seats = `universityId = ${sequelize.escape(coordinator.universityId)} ${inLanguage} ${open}`
  const hasSeat = `users.id IN (SELECT userId FROM seats WHERE ${seats})`
  const areFew = (await SeatRow.count({ where: literal(seats) })) <= FEW_SEATS
  return areFew ? literal(hasSeat) : { [Op.and]: [learnersOf(coordinator), asFilterOnly(hasSeat)] }
}

export async function listLearners(coordinator: Actor, filter: LearnerFilter): Promise<Page<Learner>> {
  const { search, status, language, unmatched } = filter
  const conditions = [language || unmatched ? await learnersWithSeat(coordinator, filter) : learnersOf(coordinator)]
  if (status) conditions.push({ status })
  if (search) conditions.push(matchesSearch(['foldedName', 'email'], search))
  const page = await findPage(
    UserRow,
    { where: { [Op.and]: conditions }, order: orderBy('ASC', 'foldedName', 'id') },
    filter,
  )
  return { ...page, items: await toLearners(page.items) }
}

export async function countLearners({ universityId }: Actor) {
  const byStatus = await select<{ status: string; learners: number }>(
    `SELECT status, COUNT(*) AS learners FROM users WHERE universityId = :universityId AND role = 'learner' GROUP BY status`,
    { universityId },
  )
  const count = (status: string) => byStatus.find((row) => row.status === status)?.learners ?? 0
  return {
    pending: count('pending'),
    active: count('active'),
    rejected: count('rejected'),
    suspended: count('suspended'),
    unmatched: await SeatRow.count({
      where: { universityId, waitingSince: { [Op.ne]: null } },
      distinct: true,
      col: 'userId',
    }),
  }
}
