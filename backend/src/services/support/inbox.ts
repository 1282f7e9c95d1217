import type { Page, PageRequest } from '@tandem/domain/common/paging'
import { DAY_MS } from '@tandem/domain/common/values'
import type { InboxRequest, SupportFigures } from '@tandem/domain/support/contract'
import { replySample, usualReplyMs } from '@tandem/domain/support/reply-time'
import { inboxFilters, type InboxEntry, type InboxFilter, type Person } from '@tandem/domain/support/thread'
import { Op } from 'sequelize'
import type { Actor } from '../../lib/actor'
import { findPage, orderBy } from '../../lib/database/paging'
import { toInstant } from '../../lib/time'
import { FirstReplyRow, ThreadRow } from '../../models/support'
import { UserRow } from '../../models/user'
import { todayAt } from './calendar'
import { searchInbox } from './search'
import { describeThreads } from './views'

function conditionsOf({ id, universityId }: Actor, today: string) {
  return {
    // Includes colleagues' threads, since they may be away.
    waiting: { universityId, state: 'waiting' },
    mine: { coordinatorId: id, state: { [Op.ne]: 'resolved' } },
    follow_up: { universityId, followUpOn: { [Op.lte]: today } },
    resolved: { universityId, state: 'resolved' },
    all: { universityId },
  } satisfies Record<InboxFilter, object>
}

export async function listInbox(coordinator: Actor, request: InboxRequest): Promise<Page<InboxEntry>> {
  const { filter, search } = request
  const today = await todayAt(coordinator.universityId)
  if (search) return searchInbox(coordinator.universityId, search, request, today)
  const page = await findPage(
    ThreadRow,
    {
      where: conditionsOf(coordinator, today)[filter],
      order: orderBy('ASC', filter === 'follow_up' ? 'followUpOn' : 'place', 'learnerId'),
    },
    request,
  )
  const threads = await describeThreads(
    page.items.map(({ learnerId }) => learnerId),
    today,
  )
  return { ...page, items: threads.map((thread) => ({ ...thread, found: null })) }
}

export async function usualReplyMsAt(universityId: string): Promise<number | null> {
  const replies = await FirstReplyRow.findAll({
    where: { universityId, sentAt: { [Op.gte]: Date.now() - replySample.days * DAY_MS } },
    order: [['sentAt', 'DESC']],
    limit: replySample.most,
    raw: true,
  })
  return usualReplyMs(replies.map(({ waitedMs }) => waitedMs))
}

export async function getSupportFigures(coordinator: Actor): Promise<SupportFigures> {
  const conditions = conditionsOf(coordinator, await todayAt(coordinator.universityId))
  const counts = {} as SupportFigures['counts']
  for (const filter of inboxFilters) counts[filter] = await ThreadRow.count({ where: conditions[filter] })
  const longestSince: number | null = await ThreadRow.min('waitingSince', { where: conditions.waiting })
  return {
    counts,
    longestWaitingSince: toInstant(longestSince),
    medianFirstReplyMs: await usualReplyMsAt(coordinator.universityId),
  }
}

export function listColleagues({ universityId }: Actor, request: PageRequest): Promise<Page<Person>> {
  return findPage(
    UserRow,
    { where: { universityId, role: 'coordinator', status: 'active' }, order: orderBy('ASC', 'foldedName', 'id') },
    request,
  )
}
