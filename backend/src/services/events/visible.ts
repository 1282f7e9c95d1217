import type { Page, PageRequest } from '@tandem/domain/common/paging'
import { Refusal } from '@tandem/domain/common/refusal'
import { LISTED_AFTER_START_MS, type LearnerEvent } from '@tandem/domain/events/event'
import { literal, Op, type WhereOptions } from 'sequelize'
import type { Actor } from '../../lib/actor'
import { sequelize } from '../../lib/database/connection'
import { findPage, orderBy } from '../../lib/database/paging'
import { asFilterOnly } from '../../lib/database/sql'
import { EventRow } from '../../models/event'
import { toLearnerEvent, toLearnerEvents } from './views'

type Learner = Pick<Actor, 'id' | 'universityId'>

export const eventNotFound = () => new Refusal('not_found', 'refusals.events.notFound')

/** Their university's events, and online ones where both universities are partners. */
function openTo({ universityId }: Learner) {
  const own = sequelize.escape(universityId)
  const partners = '(SELECT id FROM universities WHERE isPartner)'
  return `(universityId = ${own} OR (online AND universityId IN ${partners} AND ${own} IN ${partners}))`
}

const joinedBy = ({ id }: Learner) => `id IN (SELECT eventId FROM registrations WHERE userId = ${sequelize.escape(id)})`

const upcomingFor = (learner: Learner, now: number) =>
  `(status = 'scheduled' AND startsAt > ${now} AND ${openTo(learner)})`

const notLongBegun = (now: number) => ({ startsAt: { [Op.gt]: now - LISTED_AFTER_START_MS } })

async function findSoonest(learner: Learner, where: WhereOptions, request: PageRequest): Promise<Page<LearnerEvent>> {
  const page = await findPage(EventRow, { where, order: orderBy('ASC', 'startsAt', 'id') }, request)
  return { ...page, items: await toLearnerEvents(learner.id, page.items) }
}

/** The events to come that are open to this learner and not cancelled, soonest first. Some may be full. */
export function findUpcomingEvents(learner: Learner, request: PageRequest): Promise<Page<LearnerEvent>> {
  const now = Date.now()
  return findSoonest(learner, { [Op.and]: [notLongBegun(now), asFilterOnly(upcomingFor(learner, now))] }, request)
}

/** The upcoming events, and with them the learner's own that are cancelled or have just begun. */
export function listEvents(learner: Learner, request: PageRequest): Promise<Page<LearnerEvent>> {
  const now = Date.now()
  const listed = asFilterOnly(`${upcomingFor(learner, now)} OR ${joinedBy(learner)}`)
  return findSoonest(learner, { [Op.and]: [notLongBegun(now), listed] }, request)
}

export async function findNextEvent(learner: Learner): Promise<LearnerEvent | null> {
  const joined = { [Op.and]: [{ status: 'scheduled', ...notLongBegun(Date.now()) }, literal(joinedBy(learner))] }
  const [own] = (await findSoonest(learner, joined, { limit: 1 })).items
  return own ?? (await findUpcomingEvents(learner, { limit: 1 })).items[0] ?? null
}

/** Past and cancelled events too, since notifications and advice link to them. */
export async function requireVisibleEvent(learner: Learner, id: string): Promise<EventRow> {
  const event = await EventRow.findOne({
    where: { id, [Op.and]: asFilterOnly(`${openTo(learner)} OR ${joinedBy(learner)}`) },
  })
  if (!event) throw eventNotFound()
  return event
}

export async function getEvent(learner: Learner, id: string): Promise<LearnerEvent> {
  return toLearnerEvent(learner.id, await requireVisibleEvent(learner, id))
}
