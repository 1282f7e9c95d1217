import { Refusal } from '@tandem/domain/common/refusal'
import { DAY_MS } from '@tandem/domain/common/values'
import { inBatches } from './collections'
import { insertIntoTable, updateInTable } from './database/bulk-write'
import { execute, select } from './database/sql'
import { DONE } from './dispatch'
import { seal, unseal } from './sealing'
import { digest } from './secrets'

// A receipt says that a write was made, and holds its reply for a repeat. A reply can hold a session's token,
// so it is encrypted with the request's key and token, neither of which the server stores.

const KEPT_MS = DAY_MS
const DELETION_BATCH = 200
const UUIDS = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g

interface KeyedWrite {
  key: string
  token: string | undefined
  actorId: string | undefined
}

export function receiptFor({ key, token = '', actorId = '' }: KeyedWrite) {
  const id = digest(`id ${key} ${token}`)
  const secretFor = (request: string) => `reply ${key} ${token} ${request}`

  return {
    async find() {
      const [row] = await select<{ sealedReply: string | null }>(
        'SELECT sealedReply FROM writeReceipts WHERE id = :id',
        { id },
      )
      return row && { replyTo: (request: string) => openReply(row.sealedReply, secretFor(request)) }
    },

    /** Makes the write and stores its receipt, inside the caller's transaction. */
    async storeWith(request: string, write: () => Promise<unknown>): Promise<unknown> {
      // Inserted first, so that a repeat which arrives meanwhile waits on this key and then fails, having done nothing.
      await insertIntoTable('writeReceipts', [{ id, createdAt: Date.now() }])
      const reply = await write()
      const text = JSON.stringify(reply)
      await updateInTable('writeReceipts', [{ id, sealedReply: seal(text, secretFor(request)) }])
      const mentioned = text === JSON.stringify(DONE) ? [] : `${actorId} ${request} ${text}`.match(UUIDS)
      const mentions = [...new Set(mentioned)].map((mentionedId) => ({ receiptId: id, mentionedId }))
      await insertIntoTable('writeReceiptMentions', mentions)
      return reply
    },
  }
}
export type Receipt = ReturnType<typeof receiptFor>

function openReply(sealedReply: string | null, secret: string): unknown {
  if (sealedReply === null) throw new Refusal('conflict', 'refusals.request.doneThenDeleted')
  const text = unseal(sealedReply, secret)
  if (text === undefined) throw new Refusal('invalid', 'refusals.request.keyReused')
  return JSON.parse(text)
}

/** Empties the replies to and about this user. Their receipts stay, so that a repeat still does nothing. */
export async function deleteStoredRepliesAbout(userId: string): Promise<void> {
  const rows = await select<{ id: string }>(
    'SELECT receiptId AS id FROM writeReceiptMentions WHERE mentionedId = :userId',
    { userId },
  )
  await updateInTable(
    'writeReceipts',
    rows.map(({ id }) => ({ id, sealedReply: null })),
  )
  await execute('DELETE FROM writeReceiptMentions WHERE mentionedId = :userId', { userId })
}

export async function deleteOldWriteReceipts(now = Date.now()): Promise<void> {
  const old = await select<{ id: string }>('SELECT id FROM writeReceipts WHERE createdAt < :before', {
    before: now - KEPT_MS,
  })
  await inBatches(old, DELETION_BATCH, (batch) =>
    execute('DELETE FROM writeReceipts WHERE id IN (:ids)', { ids: batch.map(({ id }) => id) }),
  )
}
