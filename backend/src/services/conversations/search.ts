import { setImmediate as yieldToOthers } from 'node:timers/promises'
import type { Page } from '@tandem/domain/common/paging'
import { searchable, searchFor, searchTerms } from '@tandem/domain/common/search'
import type { ChatHit, ChatSearch } from '@tandem/domain/conversations/contract'
import type { MessageExtras } from '@tandem/domain/conversations/message'
import { snippetOf } from '@tandem/domain/support/snippet'
import type { Actor } from '../../lib/actor'
import { insertIntoTable } from '../../lib/database/bulk-write'
import { positionOf, toPage } from '../../lib/database/paging'
import { holdsEveryTerm, select } from '../../lib/database/sql'
import { transaction } from '../../lib/database/transaction'
import { toInstant } from '../../lib/time'
import { ConversationRow, type StoredMessage } from '../../models/conversation'
import { requireSide } from './participants'

// Sending stores nothing for the search. A job keeps a folded copy of long chats, in whole batches from their start,
// and a search folds the messages after that copy as it reads them.

export const FOLDING_BATCH = 500

type Text = Pick<StoredMessage, 'seq' | 'senderId' | 'sentAt' | 'body' | 'extras'>
const TEXTS = 'SELECT seq, senderId, sentAt, body, extras FROM messages WHERE conversationId = :id'

function textOf({ body, extras }: Text): string {
  const note = extras && (JSON.parse(extras) as MessageExtras).correction?.note
  return note ? `${body}\n${note}` : body
}

const readTexts = (id: string, after: number, last: number) =>
  select<Text>(`${TEXTS} AND seq > :after AND seq <= :last ORDER BY seq`, { id, after, last })

async function lastFoldedSeq(id: string): Promise<number> {
  const sql = 'SELECT MAX(seq) AS seq FROM foldedMessages WHERE conversationId = :id'
  return (await select<{ seq: number | null }>(sql, { id }))[0]?.seq ?? 0
}

/** False once no whole batch is left. */
function foldNextBatch(id: string): Promise<boolean> {
  return transaction(async () => {
    // The lock keeps a second server from folding the same batch.
    await ConversationRow.findByPk(id, { lock: true })
    const after = await lastFoldedSeq(id)
    const texts = await readTexts(id, after, after + FOLDING_BATCH)
    if (texts.length < FOLDING_BATCH) return false
    const rows = texts.map((text) => ({ conversationId: id, seq: text.seq, folded: searchable(textOf(text)) }))
    await insertIntoTable('foldedMessages', rows)
    return true
  })
}

/** It stops after `mostBatches`, so that a first run over old chats does not hold up a shutdown. */
export async function foldLongChats(mostBatches = 400): Promise<void> {
  const due = await select<{ id: string }>(
    `SELECT id FROM conversations c WHERE kind = 'tandem' AND lastSeq >= :batch
       AND lastSeq >= :batch + COALESCE((SELECT MAX(seq) FROM foldedMessages WHERE conversationId = c.id), 0)
     ORDER BY lastSeq DESC LIMIT :mostBatches`,
    { batch: FOLDING_BATCH, mostBatches },
  )
  let left = mostBatches
  for (const { id } of due) for (; left > 0 && (await foldNextBatch(id)); left--) await yieldToOthers()
}

/** Latest first, from `last` back. */
async function findTexts(id: string, search: string, last: number, wanted: number): Promise<Text[]> {
  const foldedSeq = await lastFoldedSeq(id)
  const matches = searchFor(search)
  const found: Text[] = []
  for (let end = last; end > foldedSeq && found.length < wanted; end -= FOLDING_BATCH) {
    const texts = await readTexts(id, Math.max(end - FOLDING_BATCH, foldedSeq), end)
    found.push(...texts.filter((text) => matches(searchable(textOf(text)))).reverse())
    await yieldToOthers()
  }
  if (foldedSeq === 0 || found.length >= wanted) return found
  const older = await select<{ seq: number }>(
    `SELECT seq FROM foldedMessages WHERE conversationId = :id AND seq <= :last AND ${holdsEveryTerm(['folded'], search)}
     ORDER BY seq DESC LIMIT :rows`,
    { id, last, rows: wanted - found.length },
  )
  if (older.length === 0) return found
  const seqs = older.map(({ seq }) => seq)
  return [...found, ...(await select<Text>(`${TEXTS} AND seq IN (:seqs) ORDER BY seq DESC`, { id, seqs }))]
}

export async function searchChat(
  actor: Actor,
  { tandemId, search, cursor, limit }: ChatSearch,
): Promise<Page<ChatHit>> {
  const { lastSeq } = (await requireSide(actor, tandemId)).conversation
  const last = cursor ? Math.min(lastSeq, (Number(positionOf(cursor, 1)[0]) || 0) - 1) : lastSeq
  const found = searchTerms(search).length > 0 ? await findTexts(tandemId, search, last, limit + 1) : []
  const page = toPage(found, limit, ({ seq }) => [seq])
  const items = page.items.map((text) => ({
    seq: text.seq,
    senderId: text.senderId,
    sentAt: toInstant(text.sentAt),
    ...snippetOf(textOf(text), search),
  }))
  return { ...page, items }
}
