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

// Sending stores nothing for the search. A job keeps a folded copy of long chats, in batches from their start,
// and a search folds the messages after that copy as it reads them.

export const FOLDING_BATCH = 500
/** A batch of long messages, which folding can lengthen many times over, would stall the server and exceed MySQL's packet. */
const FOLDED_LENGTH_AT_ONCE = 200_000

type Text = Pick<StoredMessage, 'seq' | 'senderId' | 'sentAt' | 'body' | 'extras'>
const TEXTS = 'SELECT seq, senderId, sentAt, body, extras FROM messages WHERE conversationId = :id'

function textOf({ body, extras }: Text): string {
  const note = extras && (JSON.parse(extras) as MessageExtras).correction?.note
  return note ? `${body}\n${note}` : body
}

/** Folds the first of these texts, as many as fit in one step. */
function foldFirst(texts: Text[]): { text: Text; folded: string }[] {
  const done = []
  let length = 0
  for (const text of texts) {
    const folded = searchable(textOf(text))
    done.push({ text, folded })
    if ((length += folded.length) >= FOLDED_LENGTH_AT_ONCE) break
  }
  return done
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
    const rows = foldFirst(texts).map(({ text, folded }) => ({ conversationId: id, seq: text.seq, folded }))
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
    const unfolded = (await readTexts(id, Math.max(end - FOLDING_BATCH, foldedSeq), end)).reverse()
    while (unfolded.length > 0) {
      const step = foldFirst(unfolded)
      found.push(...step.flatMap(({ text, folded }) => (matches(folded) ? text : [])))
      unfolded.splice(0, step.length)
      await yieldToOthers()
    }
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
