import { levelsNear, rankEvents, rankSheets, SUGGESTION_LIMIT } from '@tandem/domain/cards/suggestions'
import { searchable, searchFor } from '@tandem/domain/common/search'
import type { MessageExtras } from '@tandem/domain/conversations/message'
import type { Profile } from '@tandem/domain/profiles/profile'
import { Op, type WhereOptions } from 'sequelize'
import type { Actor } from '../../lib/actor'
import { byId } from '../../lib/collections'
import { matchesSearch, select } from '../../lib/database/sql'
import { SheetRow, toSkills } from '../../models/sheet'
import { findUpcomingEvents } from '../events/visible'
import { getLearner } from '../learners/directory'
import { practisesAnyOf, publishedFor } from '../sheets/browse'
import { requireUniversity } from '../universities/universities'

const MESSAGES_LOOKED_AT = 200
const EVENTS_LOOKED_AT = 60

async function findSent(learnerId: string): Promise<Set<string>> {
  const rows = await select<{ extras: string | null }>(
    `SELECT extras FROM messages WHERE conversationId = :learnerId ORDER BY seq DESC LIMIT ${MESSAGES_LOOKED_AT}`,
    { learnerId },
  )
  return new Set(rows.flatMap(({ extras }) => (JSON.parse(extras ?? '{}') as MessageExtras).attachment?.id ?? []))
}

/** The newest few sheets for each language and level, so that the work does not grow with the number of sheets. */
async function findCandidates(learnerId: string, { targets, goals }: Profile, search?: string) {
  const ways = targets.flatMap(({ language, level: own }): WhereOptions[][] =>
    search
      ? [[{ language }, matchesSearch('foldedTitle', search)]]
      : levelsNear(own).flatMap((level) => [[{ language, level }, practisesAnyOf(goals)], [{ language, level }]]),
  )
  const published = await publishedFor(learnerId)
  const found = await Promise.all(
    ways.map((way) =>
      SheetRow.findAll({
        attributes: ['id', 'authorId', 'title', 'language', 'level', 'skillBits'],
        where: { [Op.and]: [published, ...way] },
        order: [['submittedAt', 'DESC']],
        limit: 2 * SUGGESTION_LIMIT,
        raw: true,
      }),
    ),
  )
  return [...byId(found.flat()).values()]
    .filter(({ authorId }) => authorId !== learnerId)
    .map(({ id, title, language, level, skillBits }) => ({ id, title, language, level, skills: toSkills(skillBits) }))
}

export async function suggestCards(coordinator: Actor, learnerId: string, search = '') {
  const { status, profile } = await getLearner(coordinator, learnerId)
  if (status !== 'active') return { sheets: [], events: [] }
  const { id: universityId, timeZone } = await requireUniversity(coordinator.universityId)
  const advisee = { profile, timeZone, sent: await findSent(learnerId) }
  const { items } = await findUpcomingEvents({ id: learnerId, universityId }, { limit: EVENTS_LOOKED_AT })
  const isFound = searchFor(search)
  const events = items.filter(({ title }) => isFound(searchable(title)))
  return {
    sheets: rankSheets(await findCandidates(learnerId, profile, search), advisee),
    events: rankEvents(events, advisee),
  }
}
