import type { Page, PageRequest } from '@tandem/domain/common/paging'
import { searchTerms } from '@tandem/domain/common/search'
import { snippetOf } from '@tandem/domain/support/snippet'
import type { InboxEntry } from '@tandem/domain/support/thread'
import { literal, Op } from 'sequelize'
import { positionOf, toPage, type Position } from '../../lib/database/paging'
import { holdsAnyTerm, holdsEveryTerm, select } from '../../lib/database/sql'
import { toInstant } from '../../lib/time'
import { MessageRow } from '../../models/conversation'
import { NoteRow } from '../../models/support'
import { describeThreads } from './views'

/** A learner found by name, where the key is the name, or by a message or note, where the key is its time. */
interface Hit {
  id: string
  source: 'name' | 'message' | 'note'
  seq: number
  sortKey: string | number
}

interface Query {
  universityId: string
  search: string
  after: Position | undefined
  limit: number
}

function findNames({ universityId, search, after, limit }: Query): Promise<Hit[]> {
  const [, sortKey, id] = after ?? []
  return select<Hit>(
    `SELECT id, 'name' AS source, 0 AS seq, foldedName AS sortKey FROM users
     WHERE universityId = :universityId AND role = 'learner' AND ${holdsEveryTerm(['foldedName'], search)}
       AND status <> 'deleted' ${after ? 'AND foldedName >= :sortKey AND (foldedName > :sortKey OR id > :id)' : ''}
     ORDER BY foldedName, id LIMIT :limit`,
    { universityId, sortKey, id, limit },
  )
}

// A university's texts are stored together, and each is read once. CROSS JOIN keeps SQLite to this order of tables.
function findTexts({ universityId, search, after, limit }: Query): Promise<Hit[]> {
  const [, sortKey, id] = after ?? []
  const canUseName = searchTerms(search).length > 1
  const matches = `${holdsAnyTerm('folded', search)} AND ${holdsEveryTerm(['folded', 'foldedName'], search)}`
  return select<Hit>(
    `SELECT id, CASE WHEN noteAt = sortKey THEN 'note' ELSE 'message' END AS source, seq, sortKey FROM (
       SELECT learnerId, MAX(seq) AS seq, MAX(sentAt) AS sortKey, MAX(noteAt) AS noteAt FROM (
         SELECT learnerId, seq, sentAt, NULL AS noteAt
         FROM supportTexts t ${canUseName ? 'CROSS JOIN users ON users.id = t.learnerId' : ''}
         WHERE t.universityId = :universityId AND ${canUseName ? matches : holdsAnyTerm('folded', search)}
         UNION ALL
         SELECT learnerId, 0, n.createdAt, n.createdAt FROM users CROSS JOIN supportNotes n ON n.learnerId = users.id
         WHERE users.universityId = :universityId AND role = 'learner' AND ${matches}
       ) AS texts GROUP BY learnerId
     ) AS latest CROSS JOIN users ON users.id = latest.learnerId
     WHERE NOT ${holdsEveryTerm(['foldedName'], search)} ${after ? 'AND (sortKey, id) < (:sortKey, :id)' : ''}
     ORDER BY sortKey DESC, id DESC LIMIT :limit`,
    { universityId, sortKey, id, limit },
  )
}

async function findHits(universityId: string, search: string, { cursor, limit }: PageRequest): Promise<Page<Hit>> {
  const after = cursor ? positionOf(cursor, 3) : undefined
  const isPastNames = Boolean(after?.[0])
  const query = { universityId, search }
  const hits = isPastNames ? [] : await findNames({ ...query, after, limit: limit + 1 })
  const room = limit + 1 - hits.length
  if (room > 0) hits.push(...(await findTexts({ ...query, after: isPastNames ? after : undefined, limit: room })))
  return toPage(hits, limit, ({ source, sortKey, id }) => [source !== 'name', sortKey, id])
}

/** The message or note of each hit, by learner. */
async function quoteHits(hits: Hit[], search: string): Promise<Map<string, InboxEntry['found']>> {
  const from = (source: Hit['source']) => hits.filter((hit) => hit.source === source)
  const messages = await MessageRow.findAll({
    where: { [Op.or]: from('message').map(({ id, seq }) => ({ conversationId: id, seq })) },
    raw: true,
  })
  const notes = await NoteRow.findAll({
    where: {
      [Op.or]: from('note').map(({ id, sortKey }) => ({ learnerId: id, createdAt: sortKey })),
      [Op.and]: literal(holdsAnyTerm('folded', search)),
    },
    raw: true,
  })
  const quote = (body: string, seq: number, at: number, noteId: string | null = null) => ({
    ...snippetOf(body, search),
    seq,
    sentAt: toInstant(at),
    noteId,
  })
  return new Map([
    ...messages.map((row) => [row.conversationId, quote(row.body, row.seq, row.sentAt)] as const),
    ...notes.map((row) => [row.learnerId, quote(row.body, row.afterSeq, row.createdAt, row.id)] as const),
  ])
}

/**
 * Each learner once: those whose name holds every word, then those with a message or note that holds the words which
 * their name lacks, latest first.
 */
export async function searchInbox(
  universityId: string,
  search: string,
  request: PageRequest,
  today: string,
): Promise<Page<InboxEntry>> {
  const page = await findHits(universityId, search, request)
  const found = await quoteHits(page.items, search)
  const threads = await describeThreads(
    page.items.map(({ id }) => id),
    today,
  )
  return { ...page, items: threads.map((thread) => ({ ...thread, found: found.get(thread.learner.id) ?? null })) }
}
