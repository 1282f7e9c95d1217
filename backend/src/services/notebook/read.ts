import { requireBookmark, toBookmark, type HistoryRecord } from '@tandem/domain/common/bookmark'
import { firstThatFit, PAGE_BYTES } from '@tandem/domain/common/bytes'
import type { NotebookPage, NotebookRange } from '@tandem/domain/notebook/contract'
import { select } from '../../lib/database/sql'
import { NotebookWriteRow } from '../../models/notebook'
import { latestRevision, toItem } from './items'

export const requireNotebookBookmark = (userId: string, bookmark: string | undefined) =>
  requireBookmark(bookmark, async (revision) => (await NotebookWriteRow.findOne({ where: { userId, revision } }))?.id)

async function latestBookmark(userId: string): Promise<string | undefined> {
  const [write] = await select<HistoryRecord>(
    'SELECT revision AS position, id FROM notebookWrites WHERE userId = :userId ORDER BY revision DESC LIMIT 1',
    { userId },
  )
  return write && toBookmark(write)
}

export async function readNotebook(userId: string, range: NotebookRange): Promise<NotebookPage> {
  const { afterRevision, limit, ids } = range
  const inRange = `FROM notebookItems WHERE userId = :userId AND revision > :afterRevision ${ids ? 'AND id IN (:ids)' : ''}`
  const values = { userId, afterRevision, ids }
  // Sizes come first, so that long entries which will not fit are not loaded.
  const sizes = await select<{ revision: number; bytes: number }>(
    `SELECT revision, OCTET_LENGTH(content) AS bytes ${inRange} ORDER BY revision LIMIT :most`,
    { ...values, most: limit + 1 },
  )
  const fitting = firstThatFit(sizes.slice(0, limit), PAGE_BYTES, ({ bytes }) => bytes)
  const last = fitting.at(-1)?.revision
  const rows = last
    ? await select<{ revision: number; content: string }>(
        `SELECT revision, content ${inRange} AND revision <= :last ORDER BY revision`,
        { ...values, last },
      )
    : []
  // The new bookmark is read after the items, so that it covers them, and the old one is checked last of all.
  const bookmark = await latestBookmark(userId)
  if (bookmark !== range.bookmark) await requireNotebookBookmark(userId, range.bookmark)
  return {
    items: rows.map(toItem),
    itemRevisions: rows.map(({ revision }) => revision),
    revision: last ?? Math.min(afterRevision, await latestRevision(userId)),
    bookmark,
    hasMore: sizes.length > fitting.length,
  }
}
