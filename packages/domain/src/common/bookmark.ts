import { z } from 'zod'
import { fault } from './faults'
import { Refusal } from './refusal'

// How a device learns that the server was restored from a backup. A conversation and a notebook are each a history whose
// records have a position and a random id. A request that builds on the device's copy names the last record that the
// device knows of. A restored database lacks that record, however it was put back and however far it has moved on since.

export interface HistoryRecord {
  position: number
  id: string
}

export const Bookmark = z
  .string()
  .regex(/^\d{1,15}:[0-9a-f-]{36}$/, fault('rules.values.bookmark'))
  .describe('The last record that the client knows of. If the server has lost it, the refusal is `restored`.')

export const toBookmark = ({ position, id }: HistoryRecord) => `${position}:${id}`

export function fromBookmark(bookmark: string): HistoryRecord {
  const [position, id] = bookmark.split(':')
  return { position: Number(position), id: id! }
}

export const wasRestored = () => new Refusal('restored', 'refusals.request.restored')

/** `findIdAt` gives the id of the record that the server has at a position. */
export async function requireBookmark(
  bookmark: string | undefined,
  findIdAt: (position: number) => Promise<string | undefined>,
): Promise<void> {
  if (!bookmark) return
  const { position, id } = fromBookmark(bookmark)
  if ((await findIdAt(position)) !== id) throw wasRestored()
}

export const isRestore = (error: unknown) => error instanceof Refusal && error.code === 'restored'
