import type { Page, PageRequest } from '@tandem/domain/common/paging'
import { snippetOf } from '@tandem/domain/support/snippet'
import type { InboxEntry } from '@tandem/domain/support/thread'
import { Op } from 'sequelize'
import { byId } from '../../lib/collections'
import { positionOf, toPage, type Position } from '../../lib/database/paging'
import { matchesSearch, select } from '../../lib/database/sql'
import { toInstant } from '../../lib/time'
import { MessageRow } from '../../models/conversation'
import { describeThreads } from './threads'

/** A learner found by name, where `seq` is 0 and the key is the name, or by a message, where the key is its time. */
interface Hit {
  id: string
  seq: number
  sortKey: string | number
}

interface Query {
  universityId: string
  matches(column: string): string
  after: Position | undefined
  limit: number
}

function findNames({ universityId, matches, after, limit }: Query): Promise<Hit[]> {
  const [, sortKey, id] = after ?? []
  return select<Hit>(
    `SELECT id, 0 AS seq, foldedName AS sortKey FROM users
     WHERE universityId = :universityId AND role = 'learner' AND ${matches('foldedName')} AND status <> 'deleted'
       ${after ? 'AND foldedName >= :sortKey AND (foldedName > :sortKey OR id > :id)' : ''}
     ORDER BY foldedName, id LIMIT :limit`,
    { universityId, sortKey, id, limit },
  )
}

// The table is stored by university and time, so this reads one stretch of it, and stops at a full page.
function findMessages({ universityId, matches, after, limit }: Query): Promise<Hit[]> {
  const [, sortKey, id] = after ?? []
  return select<Hit>(
    `SELECT learnerId AS id, seq, sentAt AS sortKey FROM supportTexts t
     WHERE universityId = :universityId AND ${matches('folded')}
       ${after ? 'AND sentAt <= :sortKey AND (sentAt < :sortKey OR learnerId < :id)' : ''}
       AND seq = (SELECT latest.seq FROM supportTexts latest
                  WHERE latest.learnerId = t.learnerId AND ${matches('latest.folded')} ORDER BY latest.seq DESC LIMIT 1)
       AND NOT (SELECT ${matches('foldedName')} FROM users WHERE users.id = t.learnerId)
     ORDER BY sentAt DESC, learnerId DESC LIMIT :limit`,
    { universityId, sortKey, id, limit },
  )
}

async function findHits(universityId: string, search: string, { cursor, limit }: PageRequest): Promise<Page<Hit>> {
  const after = cursor ? positionOf(cursor, 3) : undefined
  const isPastNames = Boolean(after?.[0])
  const query = { universityId, matches: (column: string) => String(matchesSearch(column, search).val) }
  const hits = isPastNames ? [] : await findNames({ ...query, after, limit: limit + 1 })
  const room = limit + 1 - hits.length
  if (room > 0) hits.push(...(await findMessages({ ...query, after: isPastNames ? after : undefined, limit: room })))
  return toPage(hits, limit, ({ seq, sortKey, id }) => [seq, sortKey, id])
}

/** Each learner once: those whose name holds every word, then those with a message that does, latest first. */
export async function searchInbox(
  universityId: string,
  search: string,
  request: PageRequest,
  today: string,
): Promise<Page<InboxEntry>> {
  const page = await findHits(universityId, search, request)
  const inMessages = page.items.filter(({ seq }) => seq > 0).map(({ id, seq }) => ({ conversationId: id, seq }))
  const messages = await MessageRow.findAll({ where: { [Op.or]: inMessages }, raw: true })
  const found = byId(
    messages.map(({ conversationId: id, seq, sentAt, body }) => ({
      id,
      seq,
      sentAt: toInstant(sentAt),
      ...snippetOf(body, search),
    })),
  )
  const threads = await describeThreads(
    page.items.map(({ id }) => id),
    today,
  )
  return { ...page, items: threads.map((thread) => ({ ...thread, found: found.get(thread.learner.id) ?? null })) }
}
